import { StyleSheet, View } from 'react-native';

import { CLASSIC_CHARACTERS } from '@/components/ClassicBadge';
import { useCorpus } from '@/corpus/corpus-context';
import { CARD_COLORS } from '@/theme/card-colors';

import type { CardContent } from '../card-content';
import { CARD_INNER_WIDTH, CARD_MIN_HEIGHT, CARD_PADDING, COLUMN_WIDTH, layOutColumns } from '../card-layout';
import { Citation, Column, Glyph, hasTranslation, Translations } from './CardParts';

/** Vertical text on rice paper, with the classic's character as a seal. */
export function PaperCard({ content }: { content: CardContent }) {
  const { script } = useCorpus();
  const area = { width: CARD_INNER_WIDTH, height: hasTranslation(content) ? 420 : 535 };
  const layout = layOutColumns(content.cells, content.hasPinyin, area);
  return (
    <View style={styles.card}>
      <View style={styles.columns}>
        {layout.columns.map((cells, index) => (
          <View key={index} style={[styles.column, { width: layout.fontSize * COLUMN_WIDTH }]}>
            <Column cells={cells} layout={layout} hasPinyin={content.hasPinyin} />
          </View>
        ))}
      </View>
      <Translations content={content} color={CARD_COLORS.inkSecondary} />
      <View style={styles.footer}>
        <View style={styles.seal}>
          <Glyph
            text={CLASSIC_CHARACTERS[script][content.classicId]}
            fontSize={36}
            color={CARD_COLORS.onCinnabar}
          />
        </View>
        <Citation content={content} color={CARD_COLORS.inkSecondary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_MIN_HEIGHT, gap: 24, padding: CARD_PADDING, backgroundColor: CARD_COLORS.paper },
  columns: { flexGrow: 1, flexDirection: 'row-reverse' },
  column: { alignItems: 'center' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  seal: {
    width: 56,
    height: 56,
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: CARD_COLORS.cinnabar,
  },
});
