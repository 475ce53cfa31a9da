import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createFakeSyncStore } from '../../dev/fakes/sync-store';
import { openNodeDatabase } from '../../tools/node-database';

export function createIncomingFile(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

/** Returns the bytes of the database file that `sql` would be on a phone. */
export async function serializeDatabase(sql) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'weibian-'));
  const filePath = path.join(directory, 'copy.db');
  try {
    await sql.runAsync('VACUUM INTO ?', [filePath]);
    return fs.readFileSync(filePath);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

/** A test sets `fileToPick` or `incomingShare`, and reads `savedFiles` and `sharedFiles`. */
function createFakeFiles() {
  const files = {
    fileToPick: null,
    incomingShare: null,
    savedFiles: [],
    sharedFiles: [],
    pickFile: async () => files.fileToPick,
    takeSharedFile() {
      const file = files.incomingShare;
      files.incomingShare = null;
      return file;
    },
    async saveFiles(outgoingFiles) {
      files.savedFiles.push(...outgoingFiles);
      return 'saved';
    },
    shareFile: async (file) => void files.sharedFiles.push(file),
  };
  return files;
}

function createFakeImages() {
  const images = {
    isPermissionGranted: true,
    savedUris: [],
    sharedUris: [],
    captureView: async () => 'file:///card.png',
    async saveToPhotos(uri) {
      if (!images.isPermissionGranted) return 'denied';
      images.savedUris.push(uri);
      return 'saved';
    },
    shareImage: async (uri) => void images.sharedUris.push(uri),
  };
  return images;
}

/**
 * Storage that outlives a render, so that a test can restart the app on the same data.
 * `userDatabase` is the connection that the first launch finds.
 */
export function createTestStorage({
  userDatabase = openNodeDatabase(':memory:'),
  snapshotBytes = new Map(),
  syncStore = createFakeSyncStore(),
} = {}) {
  let connection = userDatabase;
  const setAsideDatabases = [];
  return {
    setAsideDatabases,
    openUserDatabase: async () => connection,
    async setAsideUserDatabase() {
      setAsideDatabases.push(connection);
      connection = openNodeDatabase(':memory:');
    },
    snapshots: {
      list: async () => [...snapshotBytes.keys()],
      save: async (name) => void snapshotBytes.set(name, await serializeDatabase(connection)),
      open: async (name) => openNodeDatabase(snapshotBytes.get(name)),
      delete: async (name) => void snapshotBytes.delete(name),
    },
    files: createFakeFiles(),
    images: createFakeImages(),
    syncStore,
  };
}
