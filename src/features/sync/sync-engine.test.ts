import { setFavorite } from '@/user-data/favorites';
import { saveHistoryEntry } from '@/user-data/history';
import { openUserData } from '@/user-data/open-user-data';

import { createFakeSyncServer, createFakeSyncStore } from '../../../dev/fakes/sync-store';
import { createTestServices } from '../../../test/support/test-services';
import { createSyncEngine } from './sync-engine';

const FAVORITE_KEY = 'f["zuo-001"]';

let server;
let store;
let services;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  server = createFakeSyncServer();
  store = createFakeSyncStore(server);
  services = createTestServices();
});
afterEach(() => jest.useRealTimers());

async function launchEngine() {
  const database = await openUserData(services);
  const engine = createSyncEngine(database, store, services.clock);
  const stopEngine = engine.start();
  await jest.advanceTimersByTimeAsync(0);
  return { database, stopEngine, getState: engine.state.getState };
}

test('uploads a change two seconds after it is made', async () => {
  const { database } = await launchEngine();

  await setFavorite(database, 'zuo-001', true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(await server.get(FAVORITE_KEY)).not.toBeNull();
});

test('a steady run of changes does not postpone the upload', async () => {
  const { database } = await launchEngine();

  for (const passageId of ['zuo-001', 'zuo-002', 'zuo-003']) {
    await setFavorite(database, passageId, true);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(await server.get(FAVORITE_KEY)).not.toBeNull();
});

test('starts no round for data that is not synced', async () => {
  const { database } = await launchEngine();
  const listValues = jest.spyOn(store, 'list');

  await saveHistoryEntry(database, { passageId: 'zuo-001', scrollLine: 0 });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listValues).not.toHaveBeenCalled();
});

test('doubles the delay after each failure, up to five minutes', async () => {
  const attemptSeconds = [];
  store.list = () => {
    attemptSeconds.push(Date.now() / 1000);
    return Promise.reject(new Error('unreachable'));
  };
  await launchEngine();

  await jest.advanceTimersByTimeAsync(1_000_000);

  expect(attemptSeconds).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

test('gives up a call after ten seconds', async () => {
  store.latencyMs = 60_000;
  const { getState } = await launchEngine();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getState().status).toBe('retrying');
});

test('uploads a change that was made while a slow round ran', async () => {
  store.latencyMs = 3000;
  const { database } = await launchEngine();

  await setFavorite(database, 'zuo-001', true);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await server.get(FAVORITE_KEY)).not.toBeNull();
});

test('uploads after a restart what was queued during an outage', async () => {
  store.remainingCallCount = 0;
  const { database, stopEngine } = await launchEngine();
  await setFavorite(database, 'zuo-001', true);
  await jest.advanceTimersByTimeAsync(60_000);
  stopEngine();
  store.remainingCallCount = Infinity;

  await launchEngine();

  expect(await server.get(FAVORITE_KEY)).not.toBeNull();
});

test('uploads nothing more once it is stopped in the middle of a round', async () => {
  store.latencyMs = 3000;
  const { database, stopEngine } = await launchEngine();
  await setFavorite(database, 'zuo-001', true);

  stopEngine();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await server.list()).toEqual(new Map());
});
