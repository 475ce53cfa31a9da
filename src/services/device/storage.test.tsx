import { getDocumentAsync } from 'expo-document-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { contents, Directory, File } from '../../../test/support/mock-file-system';
import { createDeviceStorage } from './storage';

jest.mock('expo-file-system', () => require('../../../test/support/mock-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getSharedPayloads: jest.fn(),
  shareAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ closeAsync: jest.fn() }),
  deserializeDatabaseAsync: jest.fn(),
}));
jest.mock('expo-sqlite/kv-store', () => ({ SQLiteStorage: class {} }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const DATABASE_URI = 'file:///documents/SQLite/user.db';
const BACKUP_FILE = { name: 'backup.json', bytes: 'content' };
const storage = createDeviceStorage();

File.prototype.moveSync = function moveSync(destination) {
  destination.write(contents.get(this.uri));
  this.delete();
};

beforeEach(() => {
  jest.clearAllMocks();
  contents.clear();
});

describe('the user database', () => {
  test('is set aside with its journal', async () => {
    contents.set(DATABASE_URI, 'pages').set(`${DATABASE_URI}-journal`, 'journal');

    await storage.setAsideUserDatabase('damaged.db');

    expect(Object.fromEntries(contents)).toEqual({
      'file:///documents/SQLite/damaged.db': 'pages',
      'file:///documents/SQLite/damaged.db-journal': 'journal',
    });
  });

  test('is closed when it is set aside, and opened anew', async () => {
    const connection = await storage.openUserDatabase();

    await storage.setAsideUserDatabase('damaged.db');

    expect(connection.closeAsync).toHaveBeenCalled();
    expect(await storage.openUserDatabase()).not.toBe(connection);
  });
});

describe('a snapshot', () => {
  test('opens as the database was when it was saved', async () => {
    contents.set(DATABASE_URI, 'old pages');
    await storage.snapshots.save('daily-1');
    contents.set(DATABASE_URI, 'new pages');

    await storage.snapshots.open((await storage.snapshots.list())[0]);

    expect(deserializeDatabaseAsync).toHaveBeenCalledWith('old pages');
  });

  test('is not listed if its copy was interrupted', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
      destination.write('half');
      throw new Error('disk is full');
    });

    await expect(storage.snapshots.save('daily-1')).rejects.toThrow('disk is full');

    expect(await storage.snapshots.list()).toEqual([]);
  });
});

describe('files', () => {
  test('the picker accepts a backup typed application/octet-stream', async () => {
    contents.set('file:///cache/backup', 'content');
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///cache/backup', mimeType: 'application/octet-stream' }],
    });

    const file = await storage.files.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
    expect(await file.readBytes()).toBe('content');
  });

  test('a shared file is taken once', async () => {
    contents.set('content://mail/backup', 'content');
    getSharedPayloads.mockReturnValue([{ shareType: 'file', value: 'content://mail/backup' }]);

    expect(await storage.files.takeSharedFile().readBytes()).toBe('content');
    expect(clearSharedPayloads).toHaveBeenCalled();
  });

  test('a shared file is readable after the library has deleted its own copy', async () => {
    const uri = 'file:///app-group/backup.json';
    contents.set(uri, 'content');
    getSharedPayloads.mockReturnValue([{ shareType: 'file', value: uri }]);
    clearSharedPayloads.mockImplementationOnce(() => contents.delete(uri));

    expect(await storage.files.takeSharedFile().readBytes()).toBe('content');
  });

  test('shared text is read as the content of a file', async () => {
    getSharedPayloads.mockReturnValue([{ shareType: 'text', value: '"仁"' }]);

    expect(Buffer.from(await storage.files.takeSharedFile().readBytes()).toString()).toBe('"仁"');
  });

  test('an export is written to the picked directory', async () => {
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://downloads'));

    await storage.files.saveFiles([BACKUP_FILE]);

    expect(contents.get('content://downloads/backup.json')).toBe('content');
  });

  test('dismissing the directory picker is not an error', async () => {
    const code = Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' });
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));

    expect(await storage.files.saveFiles([BACKUP_FILE])).toBe('canceled');
  });

  test('an export is shared as JSON', async () => {
    await storage.files.shareFile(BACKUP_FILE);

    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/backup.json',
      expect.objectContaining({ mimeType: 'application/json' }),
    );
  });
});

describe('images', () => {
  function setSystemVersion(version) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  }

  test('a capture has a file URI', async () => {
    captureRef.mockResolvedValue(Platform.select({ ios: '/tmp/card.png', android: 'file:///tmp/card.png' }));

    expect(await storage.images.captureView({})).toBe('file:///tmp/card.png');
  });

  test('saving asks for write-only permission', async () => {
    setSystemVersion(29);
    requestPermissionsAsync.mockResolvedValue({ granted: true });

    await storage.images.saveToPhotos('file:///card.png');

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(Asset.create).toHaveBeenCalledWith('file:///card.png');
  });

  test('a refused permission denies saving, except from Android 11', async () => {
    setSystemVersion(30);
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await storage.images.saveToPhotos('file:///card.png')).toBe(
      Platform.select({ ios: 'denied', android: 'saved' }),
    );
  });
});
