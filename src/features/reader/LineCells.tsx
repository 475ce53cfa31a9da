import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Line as SvgLine } from 'react-native-svg';

import { selectVariantsAt } from '@/corpus/annotations';
import { groupCellsByClause, splitLineCells, type LineCell } from '@/text/line-cells';
import { useTheme, type Theme } from '@/theme/theme-context';
import { createTextStyle } from '@/theme/typography';
import { useSetting } from '@/user-data/settings-store';

import type { AnnotatedLine } from './reader-page';

/** Cell widths as multiples of the font size. With pinyin, a cell fits a five-letter syllable. */
const CELL_WIDTH_EM = { plain: 1.08, verseWithPinyin: 1.34, proseWithPinyin: 1.42 };
/** These marks have ink only in the left half of their em square. */
const NARROW_PUNCTUATION = /^[，。、；：！？]$/;
const NARROW_PUNCTUATION_WIDTH_EM = 0.62;

function createCellStyles({ colors, textScales }: Theme, isVerse: boolean, showPinyin: boolean) {
  const characterStyle = createTextStyle(isVerse ? 'verse' : 'prose', textScales);
  const { fontSize } = characterStyle;
  const widthEm = CELL_WIDTH_EM[showPinyin ? (isVerse ? 'verseWithPinyin' : 'proseWithPinyin') : 'plain'];
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      maxWidth: '100%',
      justifyContent: isVerse ? 'center' : 'flex-start',
    },
    punctuatedCell: { flexDirection: 'row', alignItems: 'flex-end' },
    cell: { minWidth: fontSize * widthEm, alignItems: 'center' },
    character: { ...characterStyle, color: colors.text, includeFontPadding: false },
    specialCharacter: { color: colors.accent },
    narrowPunctuation: { marginRight: fontSize * (NARROW_PUNCTUATION_WIDTH_EM - 1) },
    pinyin: {
      ...createTextStyle('pinyin', textScales),
      color: colors.textSecondary,
      paddingHorizontal: 1.5,
      marginTop: 4,
      marginBottom: -3,
    },
    specialPinyin: { ...createTextStyle('specialPinyin', textScales), color: colors.accent },
    variantMarker: { position: 'absolute', bottom: 0, width: fontSize, height: 4 },
  });
}

interface LineCellsProps {
  line: AnnotatedLine;
  isVerse: boolean;
  /** Reports the character under a new touch. The line's own Pressable handles the gesture. */
  onTouchCharacter(characterIndex: number): void;
}

/**
 * React Native has no ruby text, so each character is a cell in a wrapping row. A page has hundreds
 * of cells: they are plain views and share one set of styles.
 */
export function LineCells({ line, isVerse, onTouchCharacter }: LineCellsProps) {
  const theme = useTheme();
  const showPinyin = useSetting('showPinyin');
  const showSpecialReadings = useSetting('showSpecialReadings');
  const showVariants = useSetting('showVariants');
  const styles = useMemo(() => createCellStyles(theme, isVerse, showPinyin), [theme, isVerse, showPinyin]);
  const cells = splitLineCells(line.text, line.pinyin);

  function renderPunctuation(punctuation: string) {
    return (
      <Text
        allowFontScaling={false}
        style={[styles.character, NARROW_PUNCTUATION.test(punctuation) && styles.narrowPunctuation]}
      >
        {punctuation}
      </Text>
    );
  }

  function renderCell({
    characterIndex,
    character,
    pinyin,
    leadingPunctuation,
    trailingPunctuation,
  }: LineCell) {
    const isSpecial =
      showSpecialReadings &&
      line.specialReadings.some((reading) => reading.characterIndex === characterIndex);
    const hasVariant = showVariants && selectVariantsAt(line.variants, characterIndex).length > 0;
    const cell = (
      <View
        key={characterIndex}
        style={styles.cell}
        onStartShouldSetResponder={() => {
          onTouchCharacter(characterIndex);
          return false;
        }}
      >
        {showPinyin && (
          <Text allowFontScaling={false} style={[styles.pinyin, isSpecial && styles.specialPinyin]}>
            {pinyin}
          </Text>
        )}
        <Text
          allowFontScaling={false}
          style={[styles.character, isSpecial && !showPinyin && styles.specialCharacter]}
        >
          {character}
        </Text>
        {hasVariant && (
          <Svg style={styles.variantMarker} testID="variant-marker">
            <SvgLine
              x1={1}
              x2="100%"
              y1={2}
              y2={2}
              stroke={theme.colors.accent}
              strokeWidth={2}
              strokeDasharray="2 2.4"
            />
          </Svg>
        )}
      </View>
    );
    if (!leadingPunctuation && !trailingPunctuation) return cell;
    return (
      <View key={characterIndex} style={styles.punctuatedCell}>
        {leadingPunctuation !== '' && renderPunctuation(leadingPunctuation)}
        {cell}
        {trailingPunctuation !== '' && renderPunctuation(trailingPunctuation)}
      </View>
    );
  }

  // Verse wraps between clauses where it can; prose wraps at any character.
  return (
    <View aria-hidden style={styles.row}>
      {isVerse
        ? groupCellsByClause(cells).map((clause, index) => (
            <View key={index} style={styles.row}>
              {clause.map(renderCell)}
            </View>
          ))
        : cells.map(renderCell)}
    </View>
  );
}
