import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createColors } from './src/theme/colors';

const APPLICATION_ID = 'app.weibian';
const ICON_DIRECTORY = './assets/generated/icons';

const lightColors = createColors('light', 'cinnabar');

const config: ExpoConfig = {
  name: 'Weibian',
  slug: 'weibian',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  scheme: ['app', 'weibian'],
  userInterfaceStyle: 'automatic',
  icon: `${ICON_DIRECTORY}/cinnabar.png`,
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
      monochromeImage: `${ICON_DIRECTORY}/adaptive-monochrome.png`,
      backgroundColor: lightColors.accent,
    },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans', 'zh-Hant'] }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: `${ICON_DIRECTORY}/splash.png`,
        imageWidth: 200,
        backgroundColor: lightColors.background,
        dark: { backgroundColor: createColors('dark', 'cinnabar').background },
      },
    ],
  ],
};

export default config;
