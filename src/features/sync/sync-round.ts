import { CapExceeded, SYNC_CAP_BYTES, type SyncStore } from '@/services/sync-store';
import { isNewerValue, NOTE_KEY_PREFIX } from '@/user-data/sync-encoding';
import {
  applyRemoteValues,
  countPayloadBytes,
  dequeueEntries,
  getQueuedEntries,
  reconcileQueue,
  removeExpiredDeletions,
} from '@/user-data/sync-entries';
import type { UserDatabase } from '@/user-data/user-database';

const BATCH_SIZE = 200;
/** Deletions count toward the cap, so they expire. A device that is away longer brings the record back. */
const DELETION_MAX_AGE_MS = 180 * 24 * 60 * 60 * 1000;

/** How much of the learner's data the store has room for. */
export type SyncCoverage = 'everything' | 'withoutNotes' | 'incomplete';

/** Uploads the queue of `scope`. Returns false if the store refused an entry for its cap. */
async function uploadQueue(
  database: UserDatabase,
  store: SyncStore,
  scope: 'notes' | 'others',
): Promise<boolean> {
  for (;;) {
    const entries = await getQueuedEntries(database, scope, BATCH_SIZE);
    if (entries.length === 0) return true;
    try {
      for (const { key, value } of entries) {
        // Another device may have written since this round listed the store.
        if (isNewerValue(value, await store.get(key))) await store.set(key, value);
      }
    } catch (error) {
      if (error instanceof CapExceeded) return false;
      throw error;
    }
    await dequeueEntries(database, entries);
  }
}

/** Frees the space of the notes. An absent key is not a deletion, so every device keeps its own. */
async function evictNotes(store: SyncStore) {
  for (const key of (await store.list()).keys()) {
    if (key.startsWith(NOTE_KEY_PREFIX)) await store.delete(key);
  }
}

async function uploadChanges(database: UserDatabase, store: SyncStore): Promise<SyncCoverage> {
  if (await uploadQueue(database, store, 'others')) {
    if ((await countPayloadBytes(database)) > SYNC_CAP_BYTES) return 'withoutNotes';
    if (await uploadQueue(database, store, 'notes')) return 'everything';
  }
  await evictNotes(store);
  return (await uploadQueue(database, store, 'others')) ? 'withoutNotes' : 'incomplete';
}

async function purgeExpiredDeletions(database: UserDatabase, store: SyncStore) {
  for (const { key, value } of await removeExpiredDeletions(database, DELETION_MAX_AGE_MS)) {
    if ((await store.get(key)) === value) await store.delete(key);
  }
}

/** Downloads newer entries, then uploads the queue. A round may fail at any call and be run again. */
export async function runSyncRound(database: UserDatabase, store: SyncStore): Promise<SyncCoverage> {
  const remoteValues = await store.list();
  await applyRemoteValues(database, remoteValues);
  await reconcileQueue(database, remoteValues);
  const coverage = await uploadChanges(database, store);
  await purgeExpiredDeletions(database, store);
  return coverage;
}
