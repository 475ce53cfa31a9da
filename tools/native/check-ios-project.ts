import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { CHINESE_LOCALES, LOCALES, nativeTables } from '../../plugins/native-texts';
import { WIDGET_TARGET_NAME } from '../../plugins/with-ios-actions';
import { createAppUrl } from '../../src/services/app-url';
import { WIDGET_NAMES } from '../../src/services/widgets';

const { SYSTEM_ACTIONS } = nativeTables;
const APP_TARGET_NAME = 'Weibian';
const SHARE_TARGET_NAME = 'expo-sharing-extension';

type ReadFile = (relativePath: string) => string;
type Reference = { value: string };

/** Returns, by target name, the paths of the files in its build phases. */
function listTargetFiles(projectRoot: string): Map<string, string[]> {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const { objects } = project.hash.project;
  const phases = { ...objects.PBXSourcesBuildPhase, ...objects.PBXResourcesBuildPhase };
  const getPath = ({ value }: Reference) =>
    objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path;
  return new Map(
    IOSConfig.Target.getNativeTargets(project).map(([, target]) => [
      IOSConfig.XcodeUtils.unquote(target.name),
      (target.buildPhases as Reference[])
        .flatMap(({ value }) => phases[value]?.files ?? [])
        .map((file) => IOSConfig.XcodeUtils.unquote(getPath(file))),
    ]),
  );
}

function checkTargets(projectRoot: string): void {
  const filesByTarget = listTargetFiles(projectRoot);
  assert.deepEqual([...filesByTarget.keys()].sort(), [
    WIDGET_TARGET_NAME,
    APP_TARGET_NAME,
    SHARE_TARGET_NAME,
  ]);

  const localize = (fileName: string) => LOCALES.map((locale) => `${locale}.lproj/${fileName}`);
  const sharedFiles = [
    'ActionIntents.swift',
    'PendingUrlStore.swift',
    'PrivacyInfo.xcprivacy',
    ...localize('Localizable.strings'),
  ];
  const expectedFiles = {
    [APP_TARGET_NAME]: [...sharedFiles, 'ActionShortcuts.swift', ...localize('AppShortcuts.strings')],
    [WIDGET_TARGET_NAME]: [
      ...sharedFiles,
      'ActionControls.swift',
      ...WIDGET_NAMES.map((name) => `${name}.swift`),
    ],
  };
  for (const [targetName, fileNames] of Object.entries(expectedFiles)) {
    for (const fileName of fileNames) {
      const matches = filesByTarget.get(targetName)?.filter((filePath) => filePath.endsWith(fileName));
      assert.equal(matches?.length, 1, `target ${targetName} must build ${fileName} exactly once`);
    }
  }
}

function checkWidgetsAndActions(readFile: ReadFile): void {
  const bundle = readFile(`${WIDGET_TARGET_NAME}/index.swift`);
  for (const member of [...WIDGET_NAMES, 'WidgetLiveActivity', 'ActionControls']) {
    assert.ok(bundle.includes(`${member}()`), `the widget bundle lacks ${member}`);
  }
  for (const name of WIDGET_NAMES) {
    assert.match(readFile(`${WIDGET_TARGET_NAME}/${name}.swift`), /\.systemSmall.*\.accessoryRectangular/);
  }

  const listMatches = (filePath: string, pattern: RegExp) =>
    [...readFile(`Actions/${filePath}`).matchAll(pattern)].map((match) => match[1]);
  const intentsPath = `${APP_TARGET_NAME}/ActionIntents.swift`;
  const intentNames = listMatches(intentsPath, /struct (\w+): AppIntent/g);
  assert.deepEqual(
    listMatches(intentsPath, /save\("(.+)"\)/g),
    SYSTEM_ACTIONS.map(({ route }) => createAppUrl(route)),
  );
  assert.deepEqual(listMatches(`${APP_TARGET_NAME}/ActionShortcuts.swift`, /intent: (\w+)\(/g), intentNames);
  assert.deepEqual(
    listMatches(`${WIDGET_TARGET_NAME}/ActionControls.swift`, /action: (\w+)\(/g),
    intentNames,
  );
}

function checkTranslations(readFile: ReadFile): void {
  for (const locale of CHINESE_LOCALES) {
    const readLines = (filePath: string) => readFile(filePath).trim().split('\n');
    const phrases = readLines(`Actions/${APP_TARGET_NAME}/${locale}.lproj/AppShortcuts.strings`);
    const lines = [
      ...phrases,
      ...readLines(`Actions/${WIDGET_TARGET_NAME}/${locale}.lproj/Localizable.strings`),
      ...readLines(`${APP_TARGET_NAME}/Supporting/${locale}.lproj/InfoPlist.strings`),
    ];
    assert.deepEqual(
      lines.filter((line) => !/\p{Script=Han}/u.test(line)),
      [],
      `${locale}: untranslated iOS strings`,
    );
    phrases.forEach((line) => assert.match(line, /= ".*\$\{applicationName\}/));
  }
}

function checkPrivacy(readFile: ReadFile): void {
  for (const targetName of [APP_TARGET_NAME, WIDGET_TARGET_NAME, SHARE_TARGET_NAME]) {
    assert.deepEqual(
      { ...plist.parse(readFile(`${targetName}/${targetName}.entitlements`)) },
      { 'com.apple.security.application-groups': ['group.app.weibian'] },
      `target ${targetName} must have the app group as its only entitlement`,
    );
  }
  const info = plist.parse(readFile(`${APP_TARGET_NAME}/Info.plist`));
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ['NSPhotoLibraryAddUsageDescription'],
  );
  assert.deepEqual(info.UIBackgroundModes, ['audio']);

  const manifest = plist.parse(readFile(`${APP_TARGET_NAME}/PrivacyInfo.xcprivacy`));
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
}

function checkAppSettings(readFile: ReadFile): void {
  const info = plist.parse(readFile(`${APP_TARGET_NAME}/Info.plist`));
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes.slice(0, 2), ['weibian', 'app']);
  assert.equal(info.NSSupportsLiveActivities, true);
  assert.ok(info.UIApplicationSceneManifest, 'Info.plist lacks the scene manifest');
  assert.equal(plist.parse(readFile(`${SHARE_TARGET_NAME}/Info.plist`)).MainTargetUrlScheme, 'weibian');
  assert.match(
    readFile(`${APP_TARGET_NAME}.xcodeproj/project.pbxproj`),
    /ALTERNATE_APPICON_NAMES = \(\s*Leather,\s*Jade,\s*Indigo,\s*Plum,/,
  );
}

export function checkIosProject(projectRoot: string): void {
  const readFile: ReadFile = (relativePath) =>
    fs.readFileSync(path.join(projectRoot, 'ios', relativePath), 'utf8');
  checkTargets(projectRoot);
  checkWidgetsAndActions(readFile);
  checkPrivacy(readFile);
  checkAppSettings(readFile);
  checkTranslations(readFile);
}
