import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme-context';

/** The navigator of the root and of each tab that has several screens. */
export function AppStack() {
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The native container shows this background around a screen in transition.
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // From iOS 26 any rightward drag goes back by default, which competes with sliders and brush strokes.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      />
    </ThemeProvider>
  );
}
