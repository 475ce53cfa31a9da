import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CARD_COLORS } from '@/theme/card-colors';

import type { CardContent } from '../card-content';
import {
  CARD_INNER_WIDTH,
  CARD_MIN_HEIGHT,
  CARD_PADDING,
  chunkCells,
  countGridColumns,
  GRID_ROW_GAP,
} from '../card-layout';
import { Citation, Glyph, hasTranslation, Syllable, Translations } from './CardParts';

const LINE_WIDTH = 1.5;
const CHARACTER_FRACTION = 0.68;

/** One row of practice squares, each with a dashed cross. */
function Squares({ columnCount }: { columnCount: number }) {
  const size = CARD_INNER_WIDTH / columnCount;
  const offsets = Array.from({ length: columnCount }, (_, index) => index * size);
  const borders = offsets.map((x) => `M${x} 0h${size}v${size}h${-size}Z`).join('');
  const crosses = offsets.map((x) => `M${x + size / 2} 0v${size}M${x} ${size / 2}h${size}`).join('');
  const [width, height] = [CARD_INNER_WIDTH + 2 * LINE_WIDTH, size + 2 * LINE_WIDTH];
  return (
    <View style={styles.squares}>
      <Svg width={width} height={height} viewBox={`${-LINE_WIDTH} ${-LINE_WIDTH} ${width} ${height}`}>
        <Path d={crosses} stroke={CARD_COLORS.gridLine} strokeDasharray="5 4" />
        <Path d={borders} stroke={CARD_COLORS.gridLine} strokeWidth={LINE_WIDTH} fill="none" />
      </Svg>
    </View>
  );
}

/** A character in each square of a handwriting copybook. */
export function CopybookCard({ content }: { content: CardContent }) {
  const columnCount = countGridColumns(content.cells.length, hasTranslation(content) ? 410 : 540);
  const size = CARD_INNER_WIDTH / columnCount;
  const fontSize = size * CHARACTER_FRACTION;
  return (
    <View style={styles.card}>
      <View style={styles.rows}>
        {chunkCells(content.cells, columnCount).map((cells, index) => (
          <View key={index} style={styles.row}>
            <Squares columnCount={columnCount} />
            {cells.map((cell) => (
              <View key={cell.characterIndex} style={{ width: size }}>
                <View style={[styles.centered, { height: size * GRID_ROW_GAP, paddingTop: size * 0.08 }]}>
                  {content.hasPinyin && (
                    <Syllable text={cell.pinyin} fontSize={fontSize} color={CARD_COLORS.inkSecondary} />
                  )}
                </View>
                <View style={[styles.centered, { height: size }]}>
                  <Glyph text={cell.character} fontSize={fontSize} color={CARD_COLORS.ink} />
                </View>
              </View>
            ))}
          </View>
        ))}
      </View>
      <Translations content={content} color={CARD_COLORS.inkSecondary} />
      <Citation content={content} color={CARD_COLORS.inkSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_MIN_HEIGHT,
    gap: 24,
    padding: CARD_PADDING,
    paddingTop: 32,
    backgroundColor: CARD_COLORS.copybookPaper,
  },
  rows: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  squares: { position: 'absolute', left: -LINE_WIDTH, bottom: -LINE_WIDTH },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
