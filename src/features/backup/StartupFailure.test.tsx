import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { openUserData } from '@/user-data/open-user-data';
import { getRecords } from '@/user-data/records';

import { press, renderApp } from '../../../test/support/render-app';
import { createTestStorage } from '../../../test/support/storage';
import { createTestServices } from '../../../test/support/test-services';
import {
  DATABASE_FIXTURE_PATH,
  FIXTURE_RECORDS,
  openDatabaseFixture,
} from '../../../test/support/user-records';
import { openNodeDatabase } from '../../../tools/node-database';

const DAMAGED_BYTES = Buffer.alloc(4096, 1);
const FIXTURE_BYTES = fs.readFileSync(DATABASE_FIXTURE_PATH);

function launchApp(userDatabase, snapshots = {}) {
  const storage = createTestStorage({ userDatabase, snapshotBytes: new Map(Object.entries(snapshots)) });
  // The first call is renderApp's own, before the launch.
  jest.spyOn(storage, 'openUserDatabase').mockResolvedValueOnce(openNodeDatabase(':memory:'));
  return renderApp({ url: '/settings', services: createTestServices({ storage }) });
}

describe('a damaged database', () => {
  test('gives way to the last snapshot that is whole', async () => {
    const { services } = await launchApp(openNodeDatabase(DAMAGED_BYTES), {
      'daily-1000': FIXTURE_BYTES,
      'daily-2000': DAMAGED_BYTES,
    });

    await press('Restore the snapshot');

    expect(await getRecords(await openUserData(services))).toEqual(FIXTURE_RECORDS);
  });

  test('is set aside', async () => {
    const damagedDatabase = openNodeDatabase(DAMAGED_BYTES);
    const { services } = await launchApp(damagedDatabase, { 'daily-1000': FIXTURE_BYTES });

    await press('Restore the snapshot');

    expect(services.storage.setAsideDatabases).toEqual([damagedDatabase]);
  });

  test('without a snapshot lets the learner start again', async () => {
    await launchApp(openNodeDatabase(DAMAGED_BYTES));

    await press('Start with no data');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('with a snapshot asks before starting again', async () => {
    const { services } = await launchApp(openNodeDatabase(DAMAGED_BYTES), { 'daily-1000': FIXTURE_BYTES });

    await press('Start with no data');
    await press('Cancel');

    expect(services.storage.setAsideDatabases).toEqual([]);
  });

  test('reports a recovery that fails', async () => {
    const { services } = await launchApp(openNodeDatabase(DAMAGED_BYTES));
    services.storage.setAsideUserDatabase = () => Promise.reject(new Error('read-only file system'));

    await press('Start with no data');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  });
});

test('a database from a newer version asks for an update', async () => {
  const newerDatabase = openDatabaseFixture();
  await newerDatabase.execAsync('PRAGMA user_version = 999');

  await launchApp(newerDatabase);

  expect(screen.getByText('Update Weibian to continue')).toBeOnTheScreen();
});
