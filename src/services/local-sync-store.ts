import { CapExceeded, SYNC_CAP_BYTES, type SyncStore } from './sync-store';

/** The part of expo-sqlite's key-value storage that the store uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const encoder = new TextEncoder();

function countEntryBytes(key: string, value: string | undefined): number {
  return value === undefined ? 0 : encoder.encode(key + value).length;
}

/** A `SyncStore` on this device. It must be the only writer of `storage`, which it reads once. */
export function createLocalSyncStore(storage: KeyValueStorage, capBytes = SYNC_CAP_BYTES): SyncStore {
  const values = new Map<string, string>();
  let byteCount = 0;
  let isLoaded = false;

  function calculateByteCountAfter(key: string, value: string | undefined): number {
    return byteCount - countEntryBytes(key, values.get(key)) + countEntryBytes(key, value);
  }

  function cacheValue(key: string, value: string | undefined) {
    byteCount = calculateByteCountAfter(key, value);
    if (value === undefined) values.delete(key);
    else values.set(key, value);
  }

  async function loadValues() {
    if (isLoaded) return;
    for (const key of await storage.getAllKeys()) cacheValue(key, (await storage.getItem(key)) ?? undefined);
    isLoaded = true;
  }

  return {
    async get(key) {
      await loadValues();
      return values.get(key) ?? null;
    },
    async set(key, value) {
      await loadValues();
      const newByteCount = calculateByteCountAfter(key, value);
      if (newByteCount > capBytes) throw new CapExceeded(newByteCount, capBytes);
      await storage.setItem(key, value);
      cacheValue(key, value);
    },
    async list() {
      await loadValues();
      return new Map(values);
    },
    async delete(key) {
      await loadValues();
      await storage.removeItem(key);
      cacheValue(key, undefined);
    },
  };
}
