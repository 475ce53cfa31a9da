import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme-context';

/** The navigator of the root and of each tab that has several screens. */
export function AppStack() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
