import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { DeviceType, deviceType } from 'expo-device';

import corpusManifest from '../../../assets/generated/corpus-manifest.json';
import corpusAsset from '../../../assets/generated/corpus.db';
import type { Services } from '../services';
import { createDeviceAudio } from './audio';
import { openCorpusFile } from './corpus-file';
import { createHandwritingRecognizer } from './handwriting';
import { createDeviceStorage } from './storage';

/** The real services whose native modules are part of Expo Go. */
export function createExpoServices(): Omit<Services, 'system' | 'onDeviceModel'> {
  return {
    isDesktop: deviceType === DeviceType.DESKTOP,
    clock: { now: () => new Date() },
    flagStore: AsyncStorage,
    createId: randomUUID,
    openCorpusDatabase: () => openCorpusFile(corpusAsset, corpusManifest.hash),
    storage: createDeviceStorage(),
    audio: createDeviceAudio(),
    handwritingRecognizer: createHandwritingRecognizer(),
  };
}
