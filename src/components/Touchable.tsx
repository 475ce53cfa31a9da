import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useHaptics } from './use-haptics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export const LONG_PRESS_DELAY_MS = 300;

/** The base of every control: a button role, a pressed state and a haptic on long-press. */
export function Touchable({ style, onLongPress, disabled, ...pressableProps }: TouchableProps) {
  const playHaptic = useHaptics();
  return (
    <Pressable
      role="button"
      delayLongPress={LONG_PRESS_DELAY_MS}
      disabled={disabled}
      onLongPress={
        onLongPress &&
        ((event) => {
          playHaptic('longPress');
          onLongPress(event);
        })
      }
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
