import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageExport } from '../storage';

const ANDROID_11_API_LEVEL = 30;

/** Loaded on use: the import throws without its native module, which some Android builds of Expo Go lack. */
function loadMediaLibrary(): typeof import('expo-media-library') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
  return require('expo-media-library');
}

/** From Android 11 an app adds photos without any permission. */
function isWritePermissionRequired(): boolean {
  return Platform.OS !== 'android' || Platform.Version < ANDROID_11_API_LEVEL;
}

export const deviceImages: ImageExport = {
  async captureView(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a path, Android a URI.
    return Platform.OS === 'ios' ? `file://${location}` : location;
  },

  async saveToPhotos(uri) {
    const { Asset, requestPermissionsAsync } = loadMediaLibrary();
    const isWriteOnly = true;
    if (isWritePermissionRequired() && !(await requestPermissionsAsync(isWriteOnly)).granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },

  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
