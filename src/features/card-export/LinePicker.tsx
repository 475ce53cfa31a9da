import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Line } from '@/corpus/types';
import { createStylesHook } from '@/theme/theme-context';
import { PAGE_COLUMN, RADIUS } from '@/theme/tokens';

import {
  isWithinCardLimit,
  MAX_CARD_CHARACTER_COUNT,
  selectFamousLine,
  toggleLine,
  type CardSelection,
  type CardSource,
} from './card-selection';
import { PickerModal } from './PickerModal';

/** The lines that show above the selection when the picker opens. */
const CONTEXT_LINE_COUNT = 2;

interface LinePickerProps {
  source: CardSource;
  selection: CardSelection;
  onChange(selection: CardSelection): void;
  onClose(): void;
}

export function LinePicker({
  source: { lines, famousLines },
  selection,
  onChange,
  onClose,
}: LinePickerProps) {
  const styles = useStyles();
  const { t } = useLingui();
  const [initialScrollIndex] = useState(Math.max(0, selection.range.start - CONTEXT_LINE_COUNT));

  function renderLine({ item: line }: { item: Line }) {
    const isSelected = line.lineIndex >= selection.range.start && line.lineIndex < selection.range.end;
    const [lineNumber, lineText] = [line.lineIndex + 1, line.text];
    const toggledRange = toggleLine(selection.range, line.lineIndex);
    return (
      <Touchable
        role="checkbox"
        aria-label={t`Line ${lineNumber}: ${lineText}`}
        aria-checked={isSelected}
        disabled={!isWithinCardLimit(lines, toggledRange)}
        onPress={() => onChange({ range: toggledRange })}
        style={[styles.line, isSelected && styles.selectedLine]}
      >
        <AppText variant="excerpt" fontSize={18} style={styles.lineText}>
          {line.text}
        </AppText>
        <Icon
          name={isSelected ? 'check-box' : 'check-box-outline-blank'}
          color={isSelected ? 'accent' : 'outlineStrong'}
        />
      </Touchable>
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText variant="supporting" color="textSecondary" style={styles.hint}>
        {t`Tap a line, then its neighbors to add them. A card holds up to ${MAX_CARD_CHARACTER_COUNT} characters.`}
      </AppText>
      {famousLines.length > 0 && (
        <ChipRow>
          {famousLines.map((famousLine) => (
            <Chip
              key={famousLine.id}
              icon="format-quote"
              label={famousLine.text}
              isSelected={famousLine.id === selection.famousLine?.id}
              onPress={() => onChange(selectFamousLine(lines, famousLine))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  return (
    <PickerModal title={t`Choose lines`} onClose={onClose} header={header}>
      <FlashList
        data={lines}
        extraData={selection}
        initialScrollIndex={initialScrollIndex}
        keyExtractor={(line) => String(line.lineIndex)}
        renderItem={renderLine}
      />
    </PickerModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: 4, paddingBottom: 8 },
  hint: PAGE_COLUMN,
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 8,
    marginVertical: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.row,
  },
  selectedLine: { backgroundColor: colors.accentContainer },
  lineText: { flex: 1 },
}));
