import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/theme/theme-context';
import { CONTENT_MAX_WIDTH, GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useHaptics } from './use-haptics';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Defined for a toggle; undefined for a chip that runs an action. */
  isSelected?: boolean;
  icon?: IconName;
  hasCheckMark?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, hasCheckMark = true, disabled }: ChipProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const color = isSelected ? 'accent' : 'textSecondary';
  const shownIcon = isSelected && hasCheckMark ? 'check' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {shownIcon && <Icon name={shownIcon} color={color} size={16} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One row of chips that scrolls to the screen's edges. Its parent must have no horizontal padding. */
export function ChipRow({ children, isCentered }: { children: ReactNode; isCentered?: boolean }) {
  const styles = useStyles();
  // On a wide screen the first chip lines up with the page column.
  const inset = GUTTER + Math.max(0, (useWindowDimensions().width - CONTENT_MAX_WIDTH) / 2);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[
        styles.rowContent,
        { paddingHorizontal: inset },
        isCentered && styles.centeredRowContent,
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further rows. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedChip: { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8 },
  centeredRowContent: { flexGrow: 1, justifyContent: 'center' },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
}));
