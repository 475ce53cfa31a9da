import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { createHandwritingRecognizer } from '@/services/device/handwriting';
import type { Services } from '@/services/services';
import type { SqlDatabase } from '@/services/sql-database';

import corpusAsset from '../../assets/generated/corpus.db';
import { createFakeOnDeviceModel } from '../fakes/on-device-model';
import { createFakeSystem } from '../fakes/system';
import { createBrowserAudio } from './audio';
import type { PreviewOptions } from './preview-options';
import { createBrowserStorage } from './storage';

async function loadCorpusDatabase(): Promise<SqlDatabase> {
  const response = await fetch(Asset.fromModule(corpusAsset).uri);
  return deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
}

function createFaultyDatabase(fault: 'pending' | 'failing'): SqlDatabase {
  const runQuery = () =>
    new Promise<never>((_, reject) => fault === 'failing' && reject(new Error('disk I/O error')));
  return {
    execAsync: runQuery,
    runAsync: runQuery,
    getAllAsync: runQuery,
    getFirstAsync: runQuery,
    closeAsync: runQuery,
  };
}

export function createBrowserServices(options: PreviewOptions): Services {
  const clockOffsetMs = options.now ? Date.parse(options.now) - Date.now() : 0;
  return {
    isDesktop: options.isDesktop ?? false,
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    flagStore: AsyncStorage,
    createId: randomUUID,
    openCorpusDatabase: async () =>
      options.corpus ? createFaultyDatabase(options.corpus) : loadCorpusDatabase(),
    storage: createBrowserStorage(),
    audio: createBrowserAudio(),
    system: createFakeSystem(options.faults),
    handwritingRecognizer: createHandwritingRecognizer(async (uri) => (await fetch(uri)).arrayBuffer()),
    onDeviceModel: createFakeOnDeviceModel(options.model),
  };
}
