import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  filled: { background: 'accent', content: 'onAccent' },
  tonal: { background: 'surfaceVariant', content: 'text' },
  danger: { background: 'errorContainer', content: 'error' },
  text: { background: null, content: 'accent' },
} satisfies Record<string, { background: ColorRole | null; content: ColorRole }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailingIcon,
  disabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} color={content} size={20} />}
      <AppText variant="button" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={content} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
