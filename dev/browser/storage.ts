import {
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { StorageServices } from '@/services/storage';

import { createFakeSyncServer, createFakeSyncStore } from '../fakes/sync-store';
import { readPreviewOptions } from './preview-options';
import { browserFiles, createBrowserImages } from './storage-exchange';

const USER_DATABASE_NAME = 'user.db';
const SLOW_LATENCY_MS = 3000;
const SMALL_CAP_BYTES = 2800;

function createSyncStore(faults: string[]) {
  const store = createFakeSyncStore(
    createFakeSyncServer(faults.includes('sync-over-cap') ? SMALL_CAP_BYTES : undefined),
  );
  if (faults.includes('sync-slow')) store.latencyMs = SLOW_LATENCY_MS;
  if (faults.includes('sync-unreachable')) store.remainingCallCount = 0;
  return store;
}

async function openNewerDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(':memory:');
  await database.execAsync('PRAGMA user_version = 999');
  return database;
}

/**
 * Snapshots and the sync copy last until the page is reloaded. The faults are `sync-slow`,
 * `sync-unreachable`, `sync-over-cap`, `photos-denied`, `database-newer` and `database-damaged`.
 * The last two spare the first open, with which the preview seeds the database before launch.
 */
export function createBrowserStorage(): StorageServices {
  const { faults = [] } = readPreviewOptions();
  const snapshotBytes = new Map<string, Uint8Array>();
  let connection: SQLiteDatabase | undefined;
  let isDamaged = faults.includes('database-damaged');

  async function getConnection() {
    connection ??= await openDatabaseAsync(USER_DATABASE_NAME);
    return connection;
  }

  async function saveSnapshot(name: string) {
    snapshotBytes.set(name, await (await getConnection()).serializeAsync());
  }

  return {
    async openUserDatabase() {
      if (connection && faults.includes('database-newer')) return openNewerDatabase();
      if (connection && isDamaged) {
        await saveSnapshot(`daily-${Date.now()}`);
        return deserializeDatabaseAsync(new Uint8Array(4096).fill(1));
      }
      return getConnection();
    },
    async setAsideUserDatabase() {
      await connection?.closeAsync();
      await deleteDatabaseAsync(USER_DATABASE_NAME);
      connection = undefined;
      isDamaged = false;
    },
    snapshots: {
      list: async () => [...snapshotBytes.keys()],
      save: saveSnapshot,
      async open(name) {
        const bytes = snapshotBytes.get(name);
        if (!bytes) throw new Error(`no snapshot has name=${name}`);
        return deserializeDatabaseAsync(bytes.slice());
      },
      delete: async (name) => void snapshotBytes.delete(name),
    },
    files: browserFiles,
    images: createBrowserImages(faults.includes('photos-denied')),
    syncStore: createSyncStore(faults),
  };
}
