import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import * as QuickActions from 'expo-quick-actions';
import { AppState, Platform } from 'react-native';

import { ACCENT_NAMES, type AccentName } from '@/theme/colors';

import type { LauncherService } from '../system';
import { DEFAULT_ICON, getLauncherAlias, NATIVE_ICON_NAMES } from './system-icon-names';
import { systemModule } from './system-module';

async function setIosIcon(icon: AccentName): Promise<void> {
  const iconName = icon === DEFAULT_ICON ? null : NATIVE_ICON_NAMES[icon];
  // iOS shows an alert for each call.
  if (getAppIconName() !== iconName) await setAlternateAppIcon(iconName);
}

/** The library would disable MainActivity, which receives links, shared files and quick actions. */
function setAndroidIcon(icon: AccentName): Promise<void> {
  const otherIcons = ACCENT_NAMES.filter((name) => name !== icon);
  return systemModule.setLauncherAlias(getLauncherAlias(icon), otherIcons.map(getLauncherAlias));
}

export const deviceLauncher: LauncherService = {
  setIcon: Platform.OS === 'ios' ? setIosIcon : setAndroidIcon,
  setQuickActions: (actions) =>
    QuickActions.setItems(
      actions.map(({ id, title, url, symbolName, drawableName }) => ({
        id,
        title,
        icon: Platform.OS === 'ios' ? `symbol:${symbolName}` : drawableName,
        params: { url },
      })),
    ),
};

/** Reports the links of quick actions and, on iOS, of controls, App Shortcuts and Spotlight results. */
export function subscribeToLauncherUrls(listener: (url: string) => void): () => void {
  function reportUrl(url: unknown) {
    if (typeof url === 'string') listener(url);
  }
  const reportPendingUrl = () => reportUrl(systemModule.takePendingUrl());

  const subscriptions =
    Platform.OS === 'ios'
      ? [
          systemModule.addListener('onPendingUrl', reportPendingUrl),
          // An intent that runs in the widget extension cannot send the event.
          AppState.addEventListener('change', (state) => state === 'active' && reportPendingUrl()),
        ]
      : [QuickActions.addListener((action) => reportUrl(action.params?.url))];
  reportPendingUrl();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
