import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Omitted where neighbouring text gives the same figure; the bar is then hidden from screen readers. */
  label?: string;
  height?: number;
}

export function ProgressBar({ progress, label, height = 4 }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { height }]}
    >
      {progress > 0 && <View style={[styles.fill, { width: `${percentage}%`, minWidth: height }]} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
