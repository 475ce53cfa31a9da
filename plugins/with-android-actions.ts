import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

import {
  createActionDrawable,
  createAndroidStrings,
  createTilesSource,
  getTileClassName,
} from './android-sources';
import { writeFile } from './files';
import { nativeTables } from './native-texts';

const { SYSTEM_ACTIONS, getDrawableName } = nativeTables;

const withTileServices: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const tiles = SYSTEM_ACTIONS.map((action) => ({
      $: {
        'android:name': `.${getTileClassName(action)}`,
        'android:label': `@string/${getDrawableName(action)}`,
        'android:icon': `@drawable/${getDrawableName(action)}`,
        'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
        'android:exported': 'true' as const,
      },
      'intent-filter': [
        { action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] },
      ],
    }));
    const otherServices = application.service?.filter(({ $ }) => !$['android:name'].endsWith('TileService'));
    application.service = [...(otherServices ?? []), ...tiles];
    return mod;
  });

const withTileFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const packageName = mod.android?.package;
      if (!packageName) throw new Error('android.package is not set in the app config');
      const mainDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main');
      writeFile(
        path.join(mainDirectory, 'java', ...packageName.split('.'), 'ActionTiles.kt'),
        createTilesSource(packageName),
      );
      for (const action of SYSTEM_ACTIONS) {
        writeFile(
          path.join(mainDirectory, `res/drawable/${getDrawableName(action)}.xml`),
          createActionDrawable(action),
        );
      }
      return mod;
    },
  ]);

/** Also replaces the widget descriptions, which their library marks as untranslatable. */
const withEnglishStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    for (const [name, value] of Object.entries(createAndroidStrings('en'))) {
      AndroidConfig.Strings.removeStringItem(name, mod.modResults);
      AndroidConfig.Strings.setStringItem(
        [AndroidConfig.Resources.buildResourceItem({ name, value })],
        mod.modResults,
      );
    }
    return mod;
  });

/** Generates the quick-settings tiles of the ten actions, and the icons that quick actions share with them. */
export const withAndroidActions: ConfigPlugin = (config) =>
  withPlugins(config, [withTileServices, withTileFiles, withEnglishStrings]);
