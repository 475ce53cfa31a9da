import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';

interface SliderRowProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  step: number;
  formatValue(value: number): string;
  /** Called when the thumb is released, and for each step made with a screen reader. */
  onChange(value: number): void;
}

export function SliderRow({ label, value, range, step, formatValue, onChange }: SliderRowProps) {
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const valueText = formatValue(draggedValue ?? value);
  const isDragging = useRef(false);

  function commitValue(nextValue: number) {
    isDragging.current = false;
    setDraggedValue(null);
    // The native slider reports single-precision floats: 0.8 arrives as 0.800000011.
    onChange(Number(nextValue.toFixed(2)));
  }

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labels}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="button" color="accent">
          {valueText}
        </AppText>
      </View>
      <Slider
        aria-label={label}
        aria-valuetext={valueText}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        onSlidingStart={() => void (isDragging.current = true)}
        // A screen reader changes the value without onSlidingStart or onSlidingComplete.
        onValueChange={(nextValue) =>
          isDragging.current ? setDraggedValue(nextValue) : commitValue(nextValue)
        }
        onSlidingComplete={commitValue}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 12 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
