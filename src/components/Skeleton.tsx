import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '@/theme/theme-context';
import { DURATION_MS, PAGE_COLUMN, RADIUS } from '@/theme/tokens';

const BAR_WIDTHS = ['92%', '72%', '84%'] as const;

export function Skeleton({ groupCount = 3 }: { groupCount?: number }) {
  const styles = useStyles();
  const { t } = useLingui();
  const opacity = useSharedValue(0.55);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: DURATION_MS.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t`Loading`}
      style={[styles.skeleton, pulseStyle]}
    >
      {Array.from({ length: groupCount }, (_, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  skeleton: { ...PAGE_COLUMN, gap: 32, paddingVertical: 24 },
  group: { gap: 12 },
  bar: { height: 13, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
}));
