import type { SystemServices } from '../system';
import { deviceLauncher, subscribeToLauncherUrls } from './system-launcher';
import { createPlatformSurfaces } from './system-platform';
import { createDeviceReminders, subscribeToReminderUrls } from './system-reminders';

/** Call this from the entry file: on Android it registers the headless task that draws the widgets. */
export function createDeviceSystem(): SystemServices {
  return {
    ...createPlatformSurfaces(),
    reminders: createDeviceReminders(),
    launcher: deviceLauncher,
    subscribeToUrls(listener) {
      const unsubscribers = [subscribeToReminderUrls(listener), subscribeToLauncherUrls(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
