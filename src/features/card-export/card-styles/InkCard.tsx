import { StyleSheet, View } from 'react-native';

import { HeroSurface } from '@/components/HeroSurface';
import { useTheme } from '@/theme/theme-context';

import type { CardContent } from '../card-content';
import { CARD_MIN_HEIGHT, CARD_PADDING, getCharacterWidth, layOutRows, ROW_GAP } from '../card-layout';
import { Citation, Glyph, hasTranslation, Syllable, Translations } from './CardParts';

/** Horizontal, punctuated text on the classic's color. */
export function InkCard({ content }: { content: CardContent }) {
  const { onHero, onHeroSecondary } = useTheme().colors;
  const { fontSize, groups } = layOutRows(
    content.cells,
    content.hasPinyin,
    hasTranslation(content) ? 380 : 520,
  );
  const characterStyle = [styles.character, { width: fontSize * getCharacterWidth(content.hasPinyin) }];
  const rowGap = fontSize * ROW_GAP;
  const renderGlyph = (text: string) =>
    text !== '' && <Glyph text={text} fontSize={fontSize} color={onHero} />;

  return (
    <HeroSurface classicId={content.classicId} style={styles.card}>
      <View style={styles.body}>
        <View style={{ rowGap }}>
          {groups.map((cells, index) => (
            <View key={index} style={[styles.row, { rowGap }]}>
              {cells.map((cell) => (
                <View key={cell.characterIndex} style={styles.cell}>
                  {renderGlyph(cell.leadingPunctuation)}
                  <View style={characterStyle}>
                    {content.hasPinyin && (
                      <Syllable text={cell.pinyin} fontSize={fontSize} color={onHeroSecondary} />
                    )}
                    {renderGlyph(cell.character)}
                  </View>
                  {renderGlyph(cell.trailingPunctuation)}
                </View>
              ))}
            </View>
          ))}
        </View>
        <Translations content={content} color={onHero} />
      </View>
      <Citation content={content} color={onHeroSecondary} />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_MIN_HEIGHT, gap: 28, padding: CARD_PADDING, borderRadius: 0 },
  body: { flexGrow: 1, justifyContent: 'center', gap: 30 },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexDirection: 'row', alignItems: 'flex-end' },
  character: { alignItems: 'center' },
});
