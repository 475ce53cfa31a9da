import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageExport } from '../storage';

const ANDROID_11_API_LEVEL = 30;

/** Asks for write-only access. From Android 11 an app adds photos without any permission. */
async function requestWritePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  return (await requestPermissionsAsync(true)).granted;
}

export const deviceImages: ImageExport = {
  async captureView(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a path, Android a URI.
    return Platform.OS === 'ios' ? `file://${location}` : location;
  },

  async saveToPhotos(uri) {
    if (!(await requestWritePermission())) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },

  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
