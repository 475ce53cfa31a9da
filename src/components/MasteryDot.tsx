import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/theme-context';
import { MAX_MASTERY_LEVEL } from '@/user-data/mastery';

const PIE_RADIUS = 3.25;
const PIE_CIRCUMFERENCE = 2 * Math.PI * PIE_RADIUS;

/** A pie filled by one fifth for each mastery level. The row that holds it speaks the level. */
export function MasteryDot({ level, size = 14 }: { level: number; size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 14 14">
      <Circle
        cx={7}
        cy={7}
        r={6.4}
        fill="none"
        stroke={level > 0 ? colors.accent : colors.outline}
        strokeWidth={1.2}
      />
      {/* A stroke twice as wide as the radius fills the disc, and the dash cuts a sector from it. */}
      <Circle
        cx={7}
        cy={7}
        r={PIE_RADIUS}
        fill="none"
        stroke={colors.accent}
        strokeWidth={PIE_RADIUS * 2}
        strokeDasharray={[(PIE_CIRCUMFERENCE * level) / MAX_MASTERY_LEVEL, PIE_CIRCUMFERENCE]}
        transform="rotate(-90 7 7)"
      />
    </Svg>
  );
}
