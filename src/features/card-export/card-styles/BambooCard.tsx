import { StyleSheet, View } from 'react-native';

import { CARD_COLORS } from '@/theme/card-colors';
import { BAMBOO_COLORS } from '@/theme/colors';

import type { CardContent } from '../card-content';
import { CARD_MIN_HEIGHT, CARD_PADDING, CARD_WIDTH, layOutColumns } from '../card-layout';
import { Column, Glyph, hasTranslation, Translations } from './CardParts';

const MIN_SLIP_COUNT = 5;
/** The first slip is blank and the last holds the citation. */
const MARGIN_SLIP_COUNT = 2;
/** Small enough that the margin slips never make a slip narrower than its characters. */
const TEXT_WIDTH = 420;
const CORD_INSET = 56;
const TEXT_INSET = 84;

/** Vertical text on bamboo slips that two cords bind. Translations go on paper beneath. */
export function BambooCard({ content }: { content: CardContent }) {
  const area = {
    width: TEXT_WIDTH,
    height: hasTranslation(content) ? 400 : CARD_MIN_HEIGHT - 2 * TEXT_INSET,
  };
  const layout = layOutColumns(content.cells, content.hasPinyin, area);
  const slipCount = Math.max(MIN_SLIP_COUNT, layout.columns.length + MARGIN_SLIP_COUNT);
  const firstTextIndex = Math.floor((slipCount - layout.columns.length) / 2);
  const citationFontSize = Math.min(20, CARD_WIDTH / slipCount / 2);

  return (
    <View style={styles.card}>
      <View style={styles.slips}>
        {Array.from({ length: slipCount }, (_, index) => {
          const cells = layout.columns[index - firstTextIndex];
          return (
            <View key={index} style={[styles.slip, index % 2 === 0 && styles.shadedSlip]}>
              {cells && <Column cells={cells} layout={layout} hasPinyin={content.hasPinyin} />}
              {index === slipCount - 1 && (
                <View style={styles.citation}>
                  {content.citation.map((name, nameIndex) => (
                    <Glyph
                      key={nameIndex}
                      text={Array.from(name).join('\n')}
                      fontSize={citationFontSize}
                      color={CARD_COLORS.ink}
                    />
                  ))}
                </View>
              )}
            </View>
          );
        })}
        <View style={[styles.cord, { top: CORD_INSET }]} />
        <View style={[styles.cord, { bottom: CORD_INSET }]} />
      </View>
      {hasTranslation(content) && (
        <View style={styles.translations}>
          <Translations content={content} color={CARD_COLORS.inkSecondary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_MIN_HEIGHT },
  slips: { flexGrow: 1, flexDirection: 'row-reverse', columnGap: 3, backgroundColor: CARD_COLORS.slipGap },
  slip: { flex: 1, alignItems: 'center', paddingVertical: TEXT_INSET, backgroundColor: BAMBOO_COLORS.slip },
  shadedSlip: { backgroundColor: BAMBOO_COLORS.slipShaded },
  citation: { marginTop: 'auto', gap: 12 },
  cord: { position: 'absolute', left: 0, right: 0, height: 5, backgroundColor: CARD_COLORS.cinnabar },
  translations: { paddingHorizontal: CARD_PADDING, paddingVertical: 36, backgroundColor: CARD_COLORS.paper },
});
