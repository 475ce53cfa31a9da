import fs from 'node:fs';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin, type XcodeProject } from 'expo/config-plugins';

import { writeFile } from './files';
import {
  createControlsSource,
  createIntentsSource,
  createLocalizableStrings,
  createShortcutsSource,
  createShortcutStrings,
  insertControls,
} from './ios-sources';
import { LOCALES } from './native-texts';

export const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
const PENDING_URL_STORE_PATH = path.join(__dirname, '../modules/system-surfaces/ios/PendingUrlStore.swift');

/** File contents by path, relative to their target's directory. */
type Files = Record<string, string>;

function createLocalizedFiles(fileName: string, createContent: typeof createLocalizableStrings): Files {
  return Object.fromEntries(LOCALES.map((locale) => [`${locale}.lproj/${fileName}`, createContent(locale)]));
}

function findTargetUuid(project: XcodeProject, targetName: string): string {
  const uuid: string | null = project.findTargetKey(targetName) ?? project.findTargetKey(`"${targetName}"`);
  if (!uuid) throw new Error(`no Xcode target named ${targetName}: list this plugin before expo-widgets`);
  return uuid;
}

/** Without a phase of its own, the xcode package would add a target's resources to the app. */
function ensureResourcesPhase(project: XcodeProject, targetUuid: string): void {
  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
}

function addTargetFiles(project: XcodeProject, iosDirectory: string, targetName: string, files: Files): void {
  const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } = IOSConfig.XcodeUtils;
  const targetUuid = findTargetUuid(project, targetName);
  ensureResourcesPhase(project, targetUuid);
  for (const [relativePath, content] of Object.entries(files)) {
    const filepath = `Actions/${targetName}/${relativePath}`;
    writeFile(path.join(iosDirectory, filepath), content);
    // Groups are looked up by name across the whole project, so each needs a unique one.
    const groupName = `Actions/${path.posix.dirname(filepath).replaceAll('/', '-')}`;
    ensureGroupRecursively(project, groupName);
    const options = { filepath, groupName, project, targetUuid };
    if (filepath.endsWith('.swift')) addBuildSourceFileToGroup(options);
    else addResourceFileToGroup({ ...options, isBuildFile: true });
  }
}

/** Generates the intents, App Shortcuts and controls of the ten actions, with their translations. */
export const withIosActions: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectRoot } = mod.modRequest;
    const appTargetName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const sharedFiles = {
      'PendingUrlStore.swift': fs.readFileSync(PENDING_URL_STORE_PATH, 'utf8'),
      'ActionIntents.swift': createIntentsSource(),
      ...createLocalizedFiles('Localizable.strings', createLocalizableStrings),
    };
    addTargetFiles(mod.modResults, platformProjectRoot, appTargetName, {
      ...sharedFiles,
      'ActionShortcuts.swift': createShortcutsSource(),
      ...createLocalizedFiles('AppShortcuts.strings', createShortcutStrings),
    });
    addTargetFiles(mod.modResults, platformProjectRoot, WIDGET_TARGET_NAME, {
      ...sharedFiles,
      'ActionControls.swift': createControlsSource(),
      // The extension reads UserDefaults too, so it needs the same declaration.
      'PrivacyInfo.xcprivacy': fs.readFileSync(
        path.join(platformProjectRoot, appTargetName, 'PrivacyInfo.xcprivacy'),
        'utf8',
      ),
    });
    LOCALES.forEach((locale) => mod.modResults.addKnownRegion(locale === 'en' ? locale : `"${locale}"`));

    const bundlePath = path.join(platformProjectRoot, WIDGET_TARGET_NAME, 'index.swift');
    writeFile(bundlePath, insertControls(fs.readFileSync(bundlePath, 'utf8')));
    return mod;
  });
