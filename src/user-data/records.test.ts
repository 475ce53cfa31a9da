import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { failEachStatement } from '../../test/support/faulty-database';
import { openTestDatabase } from '../../test/support/test-services';
import {
  createNote,
  createNotes,
  createRecords,
  DATABASE_FIXTURE_PATH,
  FIXTURE_RECORDS,
  openDatabaseFixture,
  recordsArbitrary,
} from '../../test/support/user-records';
import { openNodeDatabase } from '../../tools/node-database';
import { COLLECTIONS, getFields } from './collections';
import { deleteList } from './lists';
import { getRecords, mergeRecords, replaceRecords } from './records';
import { UserDatabase } from './user-database';

const NOW = 1_800_000_000_000;
const clock = { now: () => new Date(NOW) };
const IMPORTS = [
  ['merge', mergeRecords],
  ['replace', replaceRecords],
];

async function openDatabaseWith(collections) {
  const database = await openTestDatabase(clock);
  await replaceRecords(database, createRecords(collections));
  return database;
}

test('the collections cover every column that holds user data', async () => {
  const database = await openTestDatabase();

  const tables = await database.read((sql) =>
    sql.getAllAsync(
      "SELECT name, ncol FROM pragma_table_list WHERE name NOT GLOB 'sqlite_*' AND name NOT IN ('sync_entry', 'write_clock')",
      [],
    ),
  );

  expect(Object.fromEntries(tables.map(({ name, ncol }) => [name, ncol]))).toEqual(
    Object.fromEntries(
      Object.values(COLLECTIONS).map((collection) => [collection.table, getFields(collection).length]),
    ),
  );
});

describe('mergeRecords', () => {
  test.each([
    ['a newer record replaces the stored one', 2001, 'imported'],
    ['an older record is ignored', 1999, 'stored'],
    ['a tie keeps the stored record', 2000, 'stored'],
  ])('%s', async (_, updatedAt, expectedBody) => {
    const database = await openDatabaseWith({ notes: [createNote({ body: 'stored', updatedAt: 2000 })] });

    await mergeRecords(database, createRecords({ notes: [createNote({ body: 'imported', updatedAt })] }));

    expect((await getRecords(database)).notes).toMatchObject([{ body: expectedBody }]);
  });

  test('keeps the records that the file lacks', async () => {
    const database = await openDatabaseWith(FIXTURE_RECORDS);

    await mergeRecords(database, createRecords());

    expect(await getRecords(database)).toEqual(FIXTURE_RECORDS);
  });

  test('keeps the items of a list that it renames', async () => {
    const database = await openDatabaseWith(FIXTURE_RECORDS);
    const lists = FIXTURE_RECORDS.lists.map((list) => ({ ...list, name: 'Renamed', updatedAt: NOW }));

    await mergeRecords(database, createRecords({ lists }));

    expect((await getRecords(database)).listItems).toEqual(FIXTURE_RECORDS.listItems);
  });

  test('restores a list that was deleted here with a new updatedAt', async () => {
    const database = await openDatabaseWith(FIXTURE_RECORDS);
    const [keptList, deletedList] = FIXTURE_RECORDS.lists;
    await deleteList(database, deletedList.id);

    await mergeRecords(database, FIXTURE_RECORDS);

    expect((await getRecords(database)).lists).toEqual([keptList, { ...deletedList, updatedAt: NOW }]);
  });

  test('changes nothing the second time', () =>
    fc.assert(
      fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (storedRecords, importedRecords) => {
        // The lists of the file count as deleted here, unless `storedRecords` has them too.
        const database = await openDatabaseWith(importedRecords);
        await replaceRecords(database, storedRecords);
        await mergeRecords(database, importedRecords);
        const mergedRecords = await getRecords(database);

        expect(await mergeRecords(database, importedRecords)).toBe(0);
        expect(await getRecords(database)).toEqual(mergedRecords);
      }),
      { seed: 1 },
    ));

  test('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await mergeRecords(await openTestDatabase(), createRecords({ notes: createNotes(2500) }), onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  });
});

test('replaceRecords removes every record that the file lacks', async () => {
  const database = await openDatabaseWith(FIXTURE_RECORDS);
  const records = createRecords({ notes: [createNote()] });

  await replaceRecords(database, records);

  expect(await getRecords(database)).toEqual(records);
});

test.each(IMPORTS)(
  '%s leaves the data wholly old or wholly new, whichever statement fails',
  async (_, importRecords) => {
    const newerRecords = Object.entries(FIXTURE_RECORDS).map(([name, records]) => [
      name,
      records.map((record) => ({ ...record, updatedAt: NOW })),
    ]);
    const newRecords = Object.fromEntries(newerRecords);

    const faultCount = await failEachStatement(async (createFaultyDatabase) => {
      const sql = openDatabaseFixture();
      const isImported = await UserDatabase.open(createFaultyDatabase(sql), clock)
        .then((database) => importRecords(database, newRecords))
        .then(
          () => true,
          () => false,
        );

      expect(await getRecords(await UserDatabase.open(sql, clock))).toEqual(
        isImported ? newRecords : FIXTURE_RECORDS,
      );
    });

    expect(faultCount).toBeGreaterThan(Object.keys(COLLECTIONS).length);
  },
);

describe('a process that is killed during an import', () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'weibian-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));

  test.each(['merge', 'replace'])('leaves the old data after %s', async (mode) => {
    const databasePath = path.join(directory, `${mode}.db`);
    fs.copyFileSync(DATABASE_FIXTURE_PATH, databasePath);
    const scriptPath = require.resolve('../../test/support/import-and-crash');

    const { signal } = spawnSync(process.execPath, ['--import', 'tsx', scriptPath, databasePath, mode]);

    expect(signal).toBe('SIGKILL');
    // Uncommitted pages reached the file, so only the journal can restore it.
    expect(fs.statSync(databasePath).size).toBeGreaterThan(fs.statSync(DATABASE_FIXTURE_PATH).size);
    expect(await getRecords(await UserDatabase.open(openNodeDatabase(databasePath), clock))).toEqual(
      FIXTURE_RECORDS,
    );
  });
});
