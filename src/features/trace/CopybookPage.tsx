import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PracticeGrid } from '@/components/PracticeGrid';
import type { LineCell } from '@/text/line-cells';

import { getCellOrigin, PINYIN_HEIGHT, type TracePage } from './trace-layout';

interface CopybookPageProps {
  page: TracePage;
  /** The cells of this page only. */
  cells: LineCell[];
  isGuideShown: boolean;
}

/** The grid under the canvas: each character faint in its square, with its pinyin above. */
export function CopybookPage({ page, cells, isGuideShown }: CopybookPageProps) {
  const { cellSize } = page;
  return cells.map((cell, index) => {
    const [left, top] = getCellOrigin(page, page.startIndex + index);
    return (
      <View key={index} aria-hidden style={[styles.cell, { left, top: top - PINYIN_HEIGHT }]}>
        <AppText
          variant="caption"
          color="textSecondary"
          fontSize={13}
          align="center"
          isFixedSize
          style={styles.pinyin}
        >
          {cell.pinyin}
        </AppText>
        <PracticeGrid size={cellSize}>
          {isGuideShown && (
            <AppText variant="verse" fontSize={cellSize * 0.78} isFixedSize style={styles.guide}>
              {cell.character}
            </AppText>
          )}
        </PracticeGrid>
        <AppText variant="verse" color="accent" fontSize={18} isFixedSize style={styles.punctuation}>
          {cell.trailingPunctuation.slice(0, 1)}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  pinyin: { height: PINYIN_HEIGHT, paddingTop: 4 },
  // The line box is taller than the square, and must not be squeezed into it.
  guide: { position: 'absolute', opacity: 0.18 },
  punctuation: { position: 'absolute', right: -2, bottom: 0 },
});
