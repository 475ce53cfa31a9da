import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';

interface HexagramProps {
  /** Six digits from the bottom line up; 1 is unbroken. */
  digits: string;
  size: number;
  color?: ColorRole;
}

/** Draws the six lines, since the bundled font has no hexagram symbols. */
export function Hexagram({ digits, size, color = 'text' }: HexagramProps) {
  const { colors } = useTheme();
  const path = Array.from(digits, (digit, index) => {
    const y = 55 - index * 10;
    return digit === '1' ? `M0 ${y}H60` : `M0 ${y}H25M35 ${y}H60`;
  }).join('');
  return (
    <Svg width={size} height={size} viewBox="0 0 60 60">
      <Path d={path} stroke={colors[color]} strokeWidth={5.5} />
    </Svg>
  );
}
