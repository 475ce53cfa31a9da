import { createLocalSyncStore, type KeyValueStorage } from '@/services/local-sync-store';
import type { SyncStore } from '@/services/sync-store';

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** The state that several fake devices share. A small `capBytes` makes it refuse writes. */
export function createFakeSyncServer(capBytes?: number): SyncStore {
  return createLocalSyncStore(createMemoryKeyValueStorage(), capBytes);
}

export interface FakeSyncStore extends SyncStore {
  latencyMs: number;
  /** Calls reject once this many further ones have been made. Zero is unreachable. */
  remainingCallCount: number;
}

/** One device's connection to `server`, which can be made slow or unreachable at any time. */
export function createFakeSyncStore(server = createFakeSyncServer()): FakeSyncStore {
  async function callServer<Result>(call: () => Promise<Result>): Promise<Result> {
    if (store.remainingCallCount <= 0) throw new Error('sync store is unreachable');
    store.remainingCallCount -= 1;
    if (store.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, store.latencyMs));
    return call();
  }

  const store: FakeSyncStore = {
    latencyMs: 0,
    remainingCallCount: Infinity,
    get: (key) => callServer(() => server.get(key)),
    set: (key, value) => callServer(() => server.set(key, value)),
    list: () => callServer(() => server.list()),
    delete: (key) => callServer(() => server.delete(key)),
  };
  return store;
}
