import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { DEFAULT_ICON, getLauncherAlias } from '../src/services/device/system-icon-names';

const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';

/**
 * Moves the launcher entry from MainActivity to an alias. Changing the icon then switches aliases only,
 * and MainActivity stays enabled for links, shared files and quick actions.
 */
export const withLauncherAliases: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    mainActivity['intent-filter'] = mainActivity['intent-filter']?.filter(
      ({ category }) => !category?.some(({ $ }) => $['android:name'] === LAUNCHER_CATEGORY),
    );

    const defaultAlias = {
      $: { 'android:name': getLauncherAlias(DEFAULT_ICON), 'android:enabled': 'true' as const },
    };
    const alternateAliases = (application['activity-alias'] ?? []).filter(
      ({ $ }) => $?.['android:name'] !== getLauncherAlias(DEFAULT_ICON),
    );
    // expo-alternate-app-icons copies the share filters too, which would list the app twice in the share sheet.
    application['activity-alias'] = [defaultAlias, ...alternateAliases].map(({ $ }) => ({
      $: {
        ...$,
        'android:name': $?.['android:name'] ?? '',
        'android:exported': 'true',
        'android:targetActivity': '.MainActivity',
      },
      'intent-filter': [
        {
          action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
          category: [{ $: { 'android:name': LAUNCHER_CATEGORY } }],
        },
      ],
    }));
    return mod;
  });
