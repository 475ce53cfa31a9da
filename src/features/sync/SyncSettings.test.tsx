import { screen } from '@testing-library/react-native';

import { mergeRecords } from '@/user-data/records';

import { createFakeSyncServer, createFakeSyncStore } from '../../../dev/fakes/sync-store';
import { advanceTime, press, renderApp, setAppState } from '../../../test/support/render-app';
import { createTestStorage } from '../../../test/support/storage';
import { createTestServices } from '../../../test/support/test-services';
import { createNotes, createRecords } from '../../../test/support/user-records';

function openSettings(syncStore, syncOn = true) {
  return renderApp({
    url: '/settings',
    services: createTestServices({ storage: createTestStorage({ syncStore }) }),
    settings: { syncOn },
    seed: (database) => mergeRecords(database, createRecords({ notes: createNotes(2) })),
  });
}

test('says where the sync copy lives', async () => {
  await openSettings(createFakeSyncStore(), false);

  expect(screen.getByText(/the sync copy stays on this device/)).toBeOnTheScreen();
});

test('copies nothing while sync is off', async () => {
  const store = createFakeSyncStore();
  await openSettings(store, false);

  await advanceTime(10_000);

  expect((await store.list()).size).toBe(0);
});

test('syncs when it is switched on', async () => {
  await openSettings(createFakeSyncStore(), false);

  await press(/^Sync,/, 'switch');

  expect(screen.getByText(/^Synced at 9:00/)).toBeOnTheScreen();
});

test('counts the waiting changes while the store is unreachable', async () => {
  await openSettings(Object.assign(createFakeSyncStore(), { remainingCallCount: 0 }));

  expect(screen.getByText(/2 changes are waiting/)).toBeOnTheScreen();
});

test('warns when notes are left out', async () => {
  await openSettings(createFakeSyncStore(createFakeSyncServer(10)));

  expect(screen.getByRole('alert')).toHaveTextContent(/notes are left out/);
});

test("applies another device's setting on returning to the app", async () => {
  const store = createFakeSyncStore();
  await openSettings(store);
  await setAppState('background');
  await store.set('s["todaySeason"]', '[1000,true,1000]');

  await setAppState('active');

  expect(screen.getByRole('switch', { name: /^Follow the seasons/ })).toBeChecked();
});
