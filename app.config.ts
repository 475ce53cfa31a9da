import 'tsx/cjs';

import fs from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { createAndroidStrings } from './plugins/android-sources';
import { CHINESE_LOCALES, LOCALES, nativeTables, translateMessage } from './plugins/native-texts';
import { ANDROID_WIDGET_OPTIONS, IOS_WIDGETS } from './plugins/widget-options';
import { DEFAULT_ICON, NATIVE_ICON_NAMES } from './src/services/device/system-icon-names';
import { ACCENT_NAMES, createColors, type AccentName } from './src/theme/colors';

const APPLICATION_ID = 'app.weibian';
const APP_GROUP_ID = `group.${APPLICATION_ID}`;
const ICON_DIRECTORY = './assets/generated/icons';
const CHINESE_APP_NAMES = { 'zh-Hans': '韦编', 'zh-Hant': '韋編' };

const lightColors = createColors('light', DEFAULT_ICON);

function assertFullCorpus(): void {
  const manifestPath = path.join(__dirname, 'assets/generated/corpus-manifest.json');
  if (!fs.existsSync(manifestPath) || JSON.parse(fs.readFileSync(manifestPath, 'utf8')).isSample) {
    throw new Error('A production build needs the full corpus, not the sample: run `npm run build`.');
  }
}

function createAdaptiveIcon(icon: AccentName) {
  return {
    foregroundImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
    monochromeImage: `${ICON_DIRECTORY}/adaptive-monochrome.png`,
    backgroundColor: createColors('light', icon).accent,
  };
}

const alternateIcons = ACCENT_NAMES.filter((icon) => icon !== DEFAULT_ICON).map((icon) => ({
  name: NATIVE_ICON_NAMES[icon],
  ios: `${ICON_DIRECTORY}/${icon}.png`,
  android: createAdaptiveIcon(icon),
}));

const locales = CHINESE_LOCALES.map((locale) => [
  locale,
  {
    ios: {
      CFBundleDisplayName: CHINESE_APP_NAMES[locale],
      NSPhotoLibraryAddUsageDescription: translateMessage(nativeTables.SAVE_PHOTOS_REASON, locale),
    },
    android: { app_name: CHINESE_APP_NAMES[locale], ...createAndroidStrings(locale) },
  },
]);

/** Apple's reason codes for the APIs that React Native, Expo and the app group call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Weibian',
  slug: 'weibian',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // expo-sharing needs one string here, so each platform adds the second scheme.
  scheme: 'weibian',
  userInterfaceStyle: 'automatic',
  icon: `${ICON_DIRECTORY}/${DEFAULT_ICON}.png`,
  locales: Object.fromEntries(locales),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    scheme: 'app',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    scheme: 'app',
    adaptiveIcon: createAdaptiveIcon(DEFAULT_ICON),
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/with-system-surfaces.ts',
    'expo-router',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: [...LOCALES] }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: `${ICON_DIRECTORY}/splash.png`,
        imageWidth: 200,
        backgroundColor: lightColors.background,
        dark: { backgroundColor: createColors('dark', DEFAULT_ICON).background },
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-notifications', { icon: `${ICON_DIRECTORY}/notification.png`, color: lightColors.accent }],
    [
      'expo-sharing',
      {
        ios: { enabled: true, appGroupId: APP_GROUP_ID, activationRule: { supportsFileWithMaxCount: 1 } },
        android: { enabled: true, singleShareMimeTypes: ['application/json', 'application/octet-stream'] },
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: translateMessage(nativeTables.SAVE_PHOTOS_REASON, 'en'),
        granularPermissions: [],
      },
    ],
    ['expo-alternate-app-icons', alternateIcons],
    [
      'expo-widgets',
      { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: APP_GROUP_ID, widgets: IOS_WIDGETS },
    ],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
};

/** Expo CLI loads this file once, before it sets NODE_ENV for an export, but calls this function again afterwards. */
export default function getAppConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') assertFullCorpus();
  return config;
}
