import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE, RADIUS, SHADOW } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useHaptics } from './use-haptics';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Keeps the labels unscaled, for a control that shares an app bar with buttons. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                isFixedSize={isCompact}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 4, paddingHorizontal: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: RADIUS.pill },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOW.card },
}));
