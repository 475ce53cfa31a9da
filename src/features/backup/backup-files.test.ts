import fc from 'fast-check';

import { COLLECTION_NAMES } from '@/user-data/collections';
import { MAX_NOTE_LENGTH } from '@/user-data/notes';
import { getRecords, mergeRecords, replaceRecords } from '@/user-data/records';

import { createIncomingFile } from '../../../test/support/storage';
import { openTestDatabase } from '../../../test/support/test-services';
import {
  createNotes,
  createRecords,
  FIXTURE_RECORDS,
  recordsArbitrary,
} from '../../../test/support/user-records';
import { createBackupFiles } from './backup-files';
import { readBackup } from './backup-format';

const EXPORT_TIME = new Date('2027-01-11T09:30:05');

async function readRecords({ bytes }) {
  return (await readBackup(createIncomingFile(bytes))).records;
}

function convertToSets(records) {
  return COLLECTION_NAMES.map((name) => new Set(records[name]));
}

test('export then Replace is the identity', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (records, otherRecords) => {
      const [source, target] = [await openTestDatabase(), await openTestDatabase()];
      await replaceRecords(source, records);
      await replaceRecords(target, otherRecords);

      const [file] = createBackupFiles(await getRecords(source), EXPORT_TIME);
      await replaceRecords(target, await readRecords(file));

      expect(convertToSets(await getRecords(target))).toEqual(convertToSets(records));
    }),
    { seed: 1, numRuns: 200 },
  ));

test('names the file by the local time of the export', () => {
  expect(createBackupFiles(FIXTURE_RECORDS, EXPORT_TIME)).toMatchObject([
    { name: 'weibian-2027-01-11-093005.json' },
  ]);
});

test('50,000 notes of 200 Chinese characters fit in one file', () => {
  const records = createRecords({ notes: createNotes(50_000, { body: '字'.repeat(200) }) });

  expect(createBackupFiles(records, EXPORT_TIME)).toHaveLength(1);
});

test('data over the import limit is exported in parts that each pass the importer', async () => {
  const records = createRecords({ notes: createNotes(4000, { body: '字'.repeat(MAX_NOTE_LENGTH) }) });

  const parts = await Promise.all(createBackupFiles(records, EXPORT_TIME).map(readRecords));

  expect(parts.map((part) => part.notes.length)).toEqual([2000, 2000]);
});

test('merging every part restores all the data', async () => {
  const records = { ...FIXTURE_RECORDS, notes: createNotes(100) };
  const files = createBackupFiles(records, EXPORT_TIME, 5000);
  const database = await openTestDatabase();

  for (const file of files) await mergeRecords(database, await readRecords(file));

  expect(files.length).toBeGreaterThan(2);
  expect(convertToSets(await getRecords(database))).toEqual(convertToSets(records));
});
