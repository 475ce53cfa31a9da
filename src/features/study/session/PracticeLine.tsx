import { useLingui } from '@lingui/react/macro';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { Line } from '@/corpus/types';
import { groupCellsByClause, splitLineCells, type LineCell } from '@/text/line-cells';
import { createStylesHook, useTheme } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const CELL_WIDTH_PER_FONT_SIZE = 1.16;

/** A line with some characters hidden, or shown in `revealColor` once that is set. */
export interface MaskedLine {
  line: Line;
  hiddenIndexes?: readonly number[];
  revealColor?: 'accent' | 'success' | 'error';
}

export function isCharacterHidden(
  { hiddenIndexes, revealColor }: MaskedLine,
  characterIndex: number,
): boolean {
  return !revealColor && (hiddenIndexes?.includes(characterIndex) ?? false);
}

interface PracticeLineProps extends MaskedLine {
  fontSize: number;
  isCentered: boolean;
  action?: { hint: string; onPress(): void };
  onOpenGloss?(characterIndex: number): void;
}

export function PracticeLine({
  fontSize,
  isCentered,
  action,
  onOpenGloss,
  ...maskedLine
}: PracticeLineProps) {
  const styles = useStyles();
  const { t } = useLingui();
  const { line, hiddenIndexes, revealColor } = maskedLine;
  const cellWidth = Math.round(fontSize * useTheme().textScales.reading * CELL_WIDTH_PER_FONT_SIZE);
  const cells = splitLineCells(line.text);
  const blankLabel = t({ message: 'blank', comment: 'Spoken in place of a hidden character' });
  const label = cells
    .map(({ character, characterIndex, leadingPunctuation, trailingPunctuation }) => {
      const spokenText = isCharacterHidden(maskedLine, characterIndex) ? ` (${blankLabel}) ` : character;
      return leadingPunctuation + spokenText + trailingPunctuation;
    })
    .join('');

  function renderPunctuation(punctuation: string) {
    return (
      punctuation !== '' && (
        <AppText variant="verse" fontSize={fontSize}>
          {punctuation}
        </AppText>
      )
    );
  }

  function renderCell({ character, characterIndex, leadingPunctuation, trailingPunctuation }: LineCell) {
    const isHidden = isCharacterHidden(maskedLine, characterIndex);
    return (
      <Touchable
        key={characterIndex}
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={action?.onPress}
        onLongPress={isHidden || !onOpenGloss ? undefined : () => onOpenGloss(characterIndex)}
        style={styles.cell}
      >
        {renderPunctuation(leadingPunctuation)}
        <View style={[styles.square, { width: cellWidth }]}>
          {isHidden && <View style={[styles.blank, { height: cellWidth - 2 }]} />}
          <AppText
            variant="verse"
            fontSize={fontSize}
            color={hiddenIndexes?.includes(characterIndex) ? revealColor : 'text'}
          >
            {/* An ideographic space keeps the row's height. */}
            {isHidden ? '\u3000' : character}
          </AppText>
        </View>
        {renderPunctuation(trailingPunctuation)}
      </Touchable>
    );
  }

  return (
    <Pressable
      role={action ? 'button' : 'group'}
      aria-label={label}
      accessibilityHint={action?.hint}
      accessibilityLanguage="zh"
      onPress={action?.onPress}
      style={[styles.line, isCentered && styles.centeredLine]}
    >
      {groupCellsByClause(cells).map((clause, index) => (
        <View key={index} aria-hidden style={styles.clause}>
          {clause.map(renderCell)}
        </View>
      ))}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center' },
  centeredLine: { justifyContent: 'center' },
  clause: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexDirection: 'row' },
  square: { alignItems: 'center', justifyContent: 'center' },
  blank: {
    position: 'absolute',
    left: 1,
    right: 1,
    borderRadius: 6,
    borderBottomWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
}));
