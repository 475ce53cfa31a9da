import * as Haptics from 'expo-haptics';
import { useCallback, useContext } from 'react';

import { SettingsContext } from '@/user-data/settings-store';

const HAPTIC_EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Returns a function that plays a haptic effect. It is silent when switched off and before settings load. */
export function useHaptics() {
  const settingsStore = useContext(SettingsContext);
  return useCallback(
    (effect: keyof typeof HAPTIC_EFFECTS) => {
      if (settingsStore?.getState().settings.hapticsOn) void HAPTIC_EFFECTS[effect]();
    },
    [settingsStore],
  );
}
