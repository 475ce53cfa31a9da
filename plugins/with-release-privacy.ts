import path from 'node:path';

import { withDangerousMod, withEntitlementsPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { GENERATED_NOTICE, writeFile } from './files';

/** Debug builds need these for Metro and the developer menu, so `blockedPermissions` cannot remove them. */
const DEBUG_ONLY_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

const RELEASE_MANIFEST = `<!-- ${GENERATED_NOTICE} -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${DEBUG_ONLY_PERMISSIONS.map((name) => `  <uses-permission android:name="${name}" tools:node="remove"/>`).join('\n')}
</manifest>
`;

const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      writeFile(
        path.join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        RELEASE_MANIFEST,
      );
      return mod;
    },
  ]);

/** expo-notifications and expo-widgets both add the entitlement; local notifications do not need it. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export const withReleasePrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withReleaseManifest, withoutPushEntitlement]);
