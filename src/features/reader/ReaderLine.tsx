import { useLingui } from '@lingui/react/macro';
import { memo, useRef } from 'react';
import { Pressable, type AccessibilityActionEvent } from 'react-native';

import { LONG_PRESS_DELAY_MS } from '@/components/Touchable';
import { useHaptics } from '@/components/use-haptics';
import { selectVariantsAt } from '@/corpus/annotations';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';
import { useSetting } from '@/user-data/settings-store';

import { LineCells } from './LineCells';
import { QuotationLinks } from './QuotationLinks';
import type { AnnotatedLine } from './reader-page';
import type { OpenSheet } from './reader-sheet';

interface ReaderLineProps {
  line: AnnotatedLine;
  isVerse: boolean;
  isHighlighted: boolean;
  openSheet: OpenSheet;
}

/** One element for a screen reader. A tap opens the line's actions or a marked variant; a long-press, a gloss. */
export const ReaderLine = memo(function ReaderLine({
  line,
  isVerse,
  isHighlighted,
  openSheet,
}: ReaderLineProps) {
  const styles = useStyles();
  const { t } = useLingui();
  const playHaptic = useHaptics();
  const showVariants = useSetting('showVariants');
  const touchedIndex = useRef<number | null>(null);
  const { passageId, lineIndex, variants, endingQuotations } = line;

  function openGloss(characterIndex: number) {
    openSheet({ kind: 'gloss', target: { passageId, lineIndex, characterIndex } });
  }

  function handlePress() {
    const characterIndex = touchedIndex.current;
    const markedVariants =
      showVariants && characterIndex !== null ? selectVariantsAt(variants, characterIndex) : [];
    playHaptic('selection');
    openSheet(
      markedVariants.length > 0 ? { kind: 'variants', variants: markedVariants } : { kind: 'line', line },
    );
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'gloss') openGloss(0);
    if (nativeEvent.actionName === 'variants') openSheet({ kind: 'variants', variants });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={line.text}
        aria-selected={isHighlighted}
        accessibilityLanguage="zh"
        accessibilityActions={[
          { name: 'gloss', label: t`Glosses` },
          ...(variants.length > 0 ? [{ name: 'variants', label: t`Variants` }] : []),
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onStartShouldSetResponderCapture={() => {
          touchedIndex.current = null;
          return false;
        }}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={handlePress}
        onLongPress={() => {
          playHaptic('longPress');
          openGloss(touchedIndex.current ?? 0);
        }}
        style={({ pressed }) => [
          styles.line,
          pressed && styles.pressedLine,
          isHighlighted && styles.highlightedLine,
        ]}
      >
        <LineCells
          line={line}
          isVerse={isVerse}
          onTouchCharacter={(index) => void (touchedIndex.current = index)}
        />
      </Pressable>
      {endingQuotations.length > 0 && <QuotationLinks quotations={endingQuotations} isCentered={isVerse} />}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  line: {
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.row,
    backgroundColor: colors.background,
    userSelect: 'none',
  },
  pressedLine: { backgroundColor: colors.surfaceVariant },
  highlightedLine: { backgroundColor: colors.accentContainer },
}));
