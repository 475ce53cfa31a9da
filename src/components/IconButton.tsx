import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorRole;
  background?: ColorRole;
  size?: number;
  isSelected?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  size = MIN_TOUCH_SIZE,
  isSelected,
  disabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={color} size={Math.max(24, size / 2)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
