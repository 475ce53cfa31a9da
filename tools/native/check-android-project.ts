import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { getTileClassName } from '../../plugins/android-sources';
import { CHINESE_LOCALES, nativeTables } from '../../plugins/native-texts';
import { createAppUrl } from '../../src/services/app-url';
import { DEFAULT_ICON, getLauncherAlias } from '../../src/services/device/system-icon-names';
import { WIDGET_NAMES } from '../../src/services/widgets';
import { ACCENT_NAMES } from '../../src/theme/colors';
import { listFiles } from '../corpus/files';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** The permissions that the app's own manifests leave in a release build. Libraries merge in further ones. */
const RELEASE_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const REMOVED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'com.google.android.c2dm.permission.RECEIVE',
];

function checkPermissions(manifests: Manifest[]): void {
  const permissions = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const removedNames = permissions
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const keptNames = permissions
    .map((entry) => entry['android:name'])
    .filter((name) => !removedNames.includes(name));
  assert.deepEqual(keptNames.sort(), RELEASE_PERMISSIONS);
  assert.deepEqual(
    REMOVED_PERMISSIONS.filter((name) => !removedNames.includes(name)),
    [],
    'a library could merge in these permissions',
  );
}

function checkWidgetsAndTiles(manifest: Manifest, mainDirectory: string): void {
  const { receiver = [], service = [] } = getMainApplicationOrThrow(manifest);
  assert.deepEqual(
    receiver.map(({ $ }) => $['android:name']),
    WIDGET_NAMES.map((name) => `.widget.${name}`),
  );

  const tiles = service.filter(
    ({ $ }) => $['android:permission'] === 'android.permission.BIND_QUICK_SETTINGS_TILE',
  );
  const { SYSTEM_ACTIONS } = nativeTables;
  assert.deepEqual(
    tiles.map(({ $ }) => $['android:name']),
    SYSTEM_ACTIONS.map((action) => `.${getTileClassName(action)}`),
  );
  const tilesSource = fs.readFileSync(path.join(mainDirectory, 'java/app/weibian/ActionTiles.kt'), 'utf8');
  for (const action of SYSTEM_ACTIONS) {
    const declaration = `class ${getTileClassName(action)} : ActionTileService("${createAppUrl(action.route)}")`;
    assert.ok(tilesSource.includes(declaration), `ActionTiles.kt lacks: ${declaration}`);
  }
}

function checkLauncher(manifest: Manifest): void {
  const mainFilters = JSON.stringify(getMainActivityOrThrow(manifest)['intent-filter']);
  for (const value of ['"weibian"', '"app"', '"android.intent.action.SEND"', '"application/json"']) {
    assert.ok(mainFilters.includes(value), `MainActivity has no intent filter with ${value}`);
  }
  assert.doesNotMatch(mainFilters, /LAUNCHER/);

  const aliases = getMainApplicationOrThrow(manifest)['activity-alias'] ?? [];
  assert.deepEqual(
    aliases.map(({ $ }) => [$?.['android:name'], $?.['android:enabled']]),
    ACCENT_NAMES.map((icon) => [getLauncherAlias(icon), String(icon === DEFAULT_ICON)]),
  );
  aliases.forEach((alias) => assert.match(JSON.stringify(alias), /LAUNCHER/));
}

function checkResources(mainDirectory: string): void {
  const readFile = (relativePath: string) => fs.readFileSync(path.join(mainDirectory, relativePath), 'utf8');
  const resourcePaths = listFiles(path.join(mainDirectory, 'res'), /\.\w+$/);
  const defaultStrings = readFile('res/values/strings.xml');
  for (const [reference, type, name] of readFile('AndroidManifest.xml').matchAll(
    /@(string|drawable|mipmap|xml)\/(\w+)/g,
  )) {
    const isDefined =
      type === 'string'
        ? defaultStrings.includes(`name="${name}"`)
        : resourcePaths.some((filePath) => path.parse(filePath).name === name);
    assert.ok(isDefined, `the manifest refers to the undefined resource ${reference}`);
  }

  const translatableNames = [...defaultStrings.matchAll(/<string name="(\w+)">/g)].map(([, name]) => name);
  for (const locale of CHINESE_LOCALES) {
    const strings = readFile(`res/values-b+${locale.replace('-', '+')}/strings.xml`);
    const translatedNames = [...strings.matchAll(/name="(\w+)">[^<]*\p{Script=Han}/gu)].map(
      ([, name]) => name,
    );
    assert.deepEqual(
      translatedNames.sort(),
      translatableNames.sort(),
      `${locale}: untranslated Android strings`,
    );
  }
}

export async function checkAndroidProject(projectRoot: string): Promise<void> {
  const sourceDirectory = path.join(projectRoot, 'android/app/src');
  const mainDirectory = path.join(sourceDirectory, 'main');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const releaseManifest = await readAndroidManifestAsync(
    path.join(sourceDirectory, 'release/AndroidManifest.xml'),
  );
  checkPermissions([manifest, releaseManifest]);
  checkWidgetsAndTiles(manifest, mainDirectory);
  checkLauncher(manifest);
  checkResources(mainDirectory);
}
