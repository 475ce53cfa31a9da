import fs from 'node:fs';

import { failEachStatement } from '../../test/support/faulty-database';
import { createTestStorage, serializeDatabase } from '../../test/support/storage';
import { DATABASE_FIXTURE_PATH, FIXTURE_RECORDS, openDatabaseFixture } from '../../test/support/user-records';
import { createTestServices } from '../../test/support/test-services';
import { openNodeDatabase } from '../../tools/node-database';
import { DamagedDatabaseError } from './integrity';
import { maintainUserData } from './maintenance';
import { getDatabaseVersion, MIGRATIONS, NewerDatabaseError } from './migrations';
import { openUserData } from './open-user-data';
import { getRecords } from './records';
import { getSnapshots, readSnapshot, takeSnapshot } from './snapshots';

const PAGE_SIZE = 4096;
const LATER_MIGRATIONS = [...MIGRATIONS, "UPDATE note SET body = 'migrated'", 'DELETE FROM favorite'];

function createServices(userDatabase = openDatabaseFixture()) {
  return createTestServices({ storage: createTestStorage({ userDatabase }) });
}

/** Opens the fixture with the root page of `table` overwritten. */
async function openFixtureWithDamagedTable(table) {
  const { rootpage } = await openDatabaseFixture().getFirstAsync(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    [table],
  );
  const bytes = fs.readFileSync(DATABASE_FIXTURE_PATH);
  return openNodeDatabase(bytes.fill(1, (rootpage - 1) * PAGE_SIZE, rootpage * PAGE_SIZE));
}

async function launchAndMaintain(services) {
  await maintainUserData(services, await openUserData(services));
}

function setTime(services, time) {
  services.clock.now = () => new Date(time);
}

async function getSchema(database) {
  const rows = await database.read((sql) =>
    sql.getAllAsync('SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name', []),
  );
  return rows.map((row) => row.sql.replace(/\s+/g, ' '));
}

describe('the version 1 database', () => {
  test('opens with all its records', async () => {
    expect(await getRecords(await openUserData(createServices()))).toEqual(FIXTURE_RECORDS);
  });

  test('migrates to the schema of a new installation', async () => {
    const newDatabase = await openUserData(createServices(openNodeDatabase(':memory:')));

    expect(await getSchema(await openUserData(createServices()))).toEqual(await getSchema(newDatabase));
  });
});

describe('a migration', () => {
  test('follows a snapshot of the old data', async () => {
    const services = createServices();

    await openUserData(services, LATER_MIGRATIONS);

    const [snapshot] = await getSnapshots(services);
    expect(snapshot.reason).toBe('migration');
    expect(await readSnapshot(services, snapshot.name)).toEqual(FIXTURE_RECORDS);
  });

  test('does not begin if the snapshot fails', async () => {
    const sql = openDatabaseFixture();
    const services = createServices(sql);
    services.storage.snapshots.save = () => Promise.reject(new Error('disk is full'));

    await expect(openUserData(services, LATER_MIGRATIONS)).rejects.toThrow('disk is full');

    expect(await getDatabaseVersion(sql)).toBe(1);
  });

  test('leaves the database wholly old or wholly new, whichever statement fails', async () => {
    const oldBytes = await serializeDatabase(openDatabaseFixture());

    const faultCount = await failEachStatement(async (createFaultyDatabase) => {
      const sql = openDatabaseFixture();
      const database = await openUserData(createServices(createFaultyDatabase(sql)), LATER_MIGRATIONS).catch(
        () => null,
      );

      if (database)
        expect(await getRecords(await openUserData(createServices(sql), LATER_MIGRATIONS))).toMatchObject({
          favorites: [],
          notes: [{ body: 'migrated' }, { body: 'migrated' }],
        });
      else expect((await serializeDatabase(sql)).equals(oldBytes)).toBe(true);
    });

    expect(faultCount).toBeGreaterThan(LATER_MIGRATIONS.length);
  });

  test('of a new installation can be repeated, whichever statement fails', () =>
    failEachStatement(async (createFaultyDatabase) => {
      const sql = openNodeDatabase(':memory:');
      await openUserData(createServices(createFaultyDatabase(sql))).catch(() => null);

      await openUserData(createServices(sql));

      expect(await getDatabaseVersion(sql)).toBe(MIGRATIONS.length);
    }));
});

test('a database from a newer version is refused and left untouched', async () => {
  const sql = openDatabaseFixture();
  await sql.execAsync('PRAGMA user_version = 999');
  const originalBytes = await serializeDatabase(sql);

  await expect(openUserData(createServices(sql))).rejects.toThrow(NewerDatabaseError);

  expect((await serializeDatabase(sql)).equals(originalBytes)).toBe(true);
});

test.each([
  ['an overwritten header', (bytes) => bytes.fill(1, 0, 100)],
  ['a missing end', (bytes) => bytes.subarray(0, 5 * PAGE_SIZE)],
])('a database with %s is reported as damaged', async (_, damageBytes) => {
  const sql = openNodeDatabase(damageBytes(fs.readFileSync(DATABASE_FIXTURE_PATH)));

  await expect(openUserData(createServices(sql))).rejects.toThrow(DamagedDatabaseError);
});

test('damaged settings are reported at launch', async () => {
  const services = createServices(await openFixtureWithDamagedTable('setting'));

  await expect(openUserData(services)).rejects.toThrow(DamagedDatabaseError);
});

test('damaged notes are reported at the launch after maintenance', async () => {
  const services = createServices(await openFixtureWithDamagedTable('note'));

  await launchAndMaintain(services);

  await expect(openUserData(services)).rejects.toThrow(DamagedDatabaseError);
});

test('a damaged database is not migrated', async () => {
  const services = createServices(await openFixtureWithDamagedTable('favorite'));

  await expect(openUserData(services, LATER_MIGRATIONS)).rejects.toThrow(DamagedDatabaseError);
});

test('a locked database is not reported as damaged', async () => {
  const error = new Error('database is locked');
  const sql = { ...openDatabaseFixture(), getFirstAsync: () => Promise.reject(error) };

  await expect(openUserData(createServices(sql))).rejects.toBe(error);
});

describe('daily snapshots', () => {
  test('are taken once a day', async () => {
    const services = createServices();

    for (const time of ['2027-01-11T09:00', '2027-01-11T23:00', '2027-01-12T07:00']) {
      setTime(services, time);
      await launchAndMaintain(services);
    }

    expect((await getSnapshots(services)).map(({ createdAt }) => new Date(createdAt).getHours())).toEqual([
      7, 9,
    ]);
  });

  test('are limited to three, and do not displace the one taken before a Replace', async () => {
    const services = createServices();
    setTime(services, '2027-01-11T09:00');
    await takeSnapshot(services, 'replace');

    for (const day of [12, 13, 14, 15, 16]) {
      setTime(services, `2027-01-${day}T09:00`);
      await launchAndMaintain(services);
    }

    expect((await getSnapshots(services)).map(({ reason }) => reason)).toEqual([
      'daily',
      'daily',
      'daily',
      'replace',
    ]);
  });

  test('are not taken of a damaged database', async () => {
    const services = createServices(await openFixtureWithDamagedTable('note'));
    const saveSnapshot = jest.spyOn(services.storage.snapshots, 'save');

    await launchAndMaintain(services);

    expect(saveSnapshot).not.toHaveBeenCalled();
  });
});
