import { Directory, File, Paths } from 'expo-file-system';
import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { SQLiteStorage } from 'expo-sqlite/kv-store';

import { createLocalSyncStore } from '../local-sync-store';
import type { SnapshotStore, StorageServices } from '../storage';
import { deviceFiles } from './storage-files';
import { deviceImages } from './storage-images';

const USER_DATABASE_NAME = 'user.db';
const SNAPSHOT_EXTENSION = '.db';

function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

function createSnapshotStore(): SnapshotStore {
  const directory = new Directory(Paths.document, 'snapshots');
  const getSnapshotFile = (name: string) => new File(directory, name + SNAPSHOT_EXTENSION);
  return {
    async list() {
      const fileNames = directory.exists ? directory.list().map((file) => file.name) : [];
      return fileNames
        .filter((fileName) => fileName.endsWith(SNAPSHOT_EXTENSION))
        .map((fileName) => fileName.slice(0, -SNAPSHOT_EXTENSION.length));
    },
    async save(name) {
      directory.create({ idempotent: true });
      // With the default rollback journal the file is complete between transactions.
      // The copy is not atomic; the rename is.
      const temporaryFile = new File(directory, 'snapshot.partial');
      await new File(getDatabaseDirectory(), USER_DATABASE_NAME).copy(temporaryFile, { overwrite: true });
      await temporaryFile.move(getSnapshotFile(name), { overwrite: true });
    },
    open: async (name) => deserializeDatabaseAsync(await getSnapshotFile(name).bytes()),
    delete: async (name) => getSnapshotFile(name).delete(),
  };
}

export function createDeviceStorage(): StorageServices {
  let connection: SQLiteDatabase | undefined;
  return {
    async openUserDatabase() {
      connection ??= await openDatabaseAsync(USER_DATABASE_NAME, {}, getDatabaseDirectory().uri);
      return connection;
    },
    async setAsideUserDatabase(newName) {
      await connection?.closeAsync();
      connection = undefined;
      // A journal left behind would be needed to repair the database, so it is renamed too.
      for (const suffix of ['-journal', '']) {
        const file = new File(getDatabaseDirectory(), USER_DATABASE_NAME + suffix);
        if (file.exists) file.rename(newName + suffix);
      }
    },
    snapshots: createSnapshotStore(),
    files: deviceFiles,
    images: deviceImages,
    syncStore: createLocalSyncStore(new SQLiteStorage('sync-copy.db')),
  };
}
