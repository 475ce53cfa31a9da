import fs from 'node:fs';
import path from 'node:path';

import { screen, within } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { openCorpusFile } from '@/services/device/corpus-file';
import { saveNote } from '@/user-data/notes';

import { openNodeDatabase } from '../../tools/node-database';
import { queryLine } from '../support/reader';
import { renderApp } from '../support/render-app';
import { SAMPLE_DATABASE_PATH } from '../support/sample-corpus';
import { createTestServices } from '../support/test-services';

jest.mock('expo-file-system', () => require('../support/expo-file-system-mock'));
// The asset "module" is the path of the bundled file.
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (localUri) => ({ downloadAsync: async () => ({ localUri }) }) },
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async (name, _, directory) =>
    require('../../tools/node-database').openNodeDatabase(`${directory}/${name}`, { fileMustExist: true }),
}));

const INSTALL_DIRECTORY = path.join(Paths.cache.uri, 'corpus');

async function createUpdatedCorpus() {
  const filePath = path.join(Paths.cache.uri, 'updated.db');
  fs.copyFileSync(SAMPLE_DATABASE_PATH, filePath);
  await openNodeDatabase(filePath).execAsync(
    "UPDATE line SET text_traditional = replace(text_traditional, '好逑', '好仇')",
  );
  return filePath;
}

afterEach(() => fs.rmSync(INSTALL_DIRECTORY, { recursive: true, force: true }));
afterAll(() => Paths.cache.delete());

test('an updated corpus shows its new text, and a note stays on its line', async () => {
  await openCorpusFile(SAMPLE_DATABASE_PATH, 'old');
  const updatedPath = await createUpdatedCorpus();

  await renderApp({
    url: '/passage/shijing-001',
    services: createTestServices({ openCorpusDatabase: () => openCorpusFile(updatedPath, 'new') }),
    seed: (database) =>
      saveNote(database, { id: 'note', passageId: 'shijing-001', lineIndex: 1, body: 'Kept' }),
  });

  expect(queryLine('窈窕淑女，君子好仇')).toBeOnTheScreen();
  expect(within(screen.getByTestId('line-1')).getByText('Kept')).toBeOnTheScreen();
});

test('an update removes the previous corpus file', async () => {
  await openCorpusFile(SAMPLE_DATABASE_PATH, 'old');

  await openCorpusFile(await createUpdatedCorpus(), 'new');

  expect(fs.readdirSync(INSTALL_DIRECTORY)).toEqual(['corpus-new.db']);
});

test('an installed corpus is not copied again', async () => {
  await openCorpusFile(SAMPLE_DATABASE_PATH, 'same');

  await expect(openCorpusFile('/missing-asset.db', 'same')).resolves.toBeDefined();
});

test('an interrupted copy is redone on the next launch', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    fs.writeFileSync(destination.uri, 'SQLite form');
    throw new Error('interrupted');
  });
  await expect(openCorpusFile(SAMPLE_DATABASE_PATH, 'hash')).rejects.toThrow('interrupted');

  const database = await openCorpusFile(SAMPLE_DATABASE_PATH, 'hash');

  expect(await database.getFirstAsync('PRAGMA quick_check', [])).toEqual({ quick_check: 'ok' });
});
