import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

export function Icon({ name, color = 'text', size = 24 }: IconProps) {
  const { colors } = useTheme();
  return <MaterialIcons name={name} size={size} color={colors[color]} allowFontScaling={false} aria-hidden />;
}
