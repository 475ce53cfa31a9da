import type { SqlDatabase } from '@/services/sql-database';

import { deleteRecords, upsertRecords } from './collection-sql';
import { COLLECTIONS, type Collection } from './collections';
import {
  decodeEntry,
  ENTRY_VALUE,
  isNewerValue,
  NOTE_KEY_PREFIX,
  SYNCED_COLLECTIONS,
  type DecodedEntry,
  type SyncEntry,
} from './sync-encoding';
import type { UserDatabase } from './user-database';

export const SYNCED_TABLES = Object.values(SYNCED_COLLECTIONS).map((collection) => collection.table);

const IS_IN_KEYS = 'sync_entry.key IN (SELECT value FROM json_each(?))';

/** The values in the sync store, by key. */
type RemoteValues = ReadonlyMap<string, string>;

async function selectLocalValues(sql: SqlDatabase, keys: string[]): Promise<Map<string, string>> {
  const entries = await sql.getAllAsync<SyncEntry>(
    `SELECT key, ${ENTRY_VALUE} AS value FROM sync_entry WHERE ${IS_IN_KEYS}`,
    [JSON.stringify(keys)],
  );
  return new Map(entries.map(({ key, value }) => [key, value]));
}

async function selectNewerEntries(sql: SqlDatabase, remoteValues: RemoteValues): Promise<DecodedEntry[]> {
  const localValues = await selectLocalValues(sql, [...remoteValues.keys()]);
  return [...remoteValues]
    .filter(([key, value]) => isNewerValue(value, localValues.get(key)))
    .flatMap(([key, value]) => decodeEntry({ key, value }) ?? []);
}

/** An item whose list is absent waits in the store, and is applied if the list arrives. */
async function dropItemsOfAbsentLists(sql: SqlDatabase, entries: DecodedEntry[]): Promise<DecodedEntry[]> {
  const lists = await sql.getAllAsync<{ id: string }>('SELECT id FROM list', []);
  const listIds = new Set<unknown>(lists.map((list) => list.id));
  return entries.filter(({ isDeleted, record }) => isDeleted || listIds.has(record.listId));
}

async function writeEntries(sql: SqlDatabase, collection: Collection, entries: DecodedEntry[]) {
  const deletedRecords = entries.filter((entry) => entry.isDeleted).map((entry) => entry.record);
  const presentRecords = entries.filter((entry) => !entry.isDeleted).map((entry) => entry.record);
  await deleteRecords(sql, collection, deletedRecords);
  await upsertRecords(sql, collection, presentRecords, 'always');
  // The triggers have queued these writes as local changes; they keep their remote versions instead.
  await sql.runAsync(
    `INSERT OR REPLACE INTO sync_entry (key, version, is_deleted, is_queued)
     SELECT value ->> 0, value ->> 1, value ->> 2, 0 FROM json_each(?)`,
    [JSON.stringify(entries.map(({ key, version, isDeleted }) => [key, version, isDeleted]))],
  );
}

/** Stores, in one transaction, each remote entry that is newer than the local one. */
export async function applyRemoteValues(database: UserDatabase, remoteValues: RemoteValues): Promise<void> {
  // Most rounds bring nothing, and a write would make every screen repeat its queries.
  if ((await database.read((sql) => selectNewerEntries(sql, remoteValues))).length === 0) return;
  await database.write(SYNCED_TABLES, async (sql) => {
    const newerEntries = await selectNewerEntries(sql, remoteValues);
    for (const collection of Object.values(SYNCED_COLLECTIONS)) {
      const entries = newerEntries.filter((entry) => entry.collection === collection);
      const isListItems = collection === COLLECTIONS.listItems;
      await writeEntries(sql, collection, isListItems ? await dropItemsOfAbsentLists(sql, entries) : entries);
    }
  });
}

/** Queues exactly the entries that the store lacks or holds in an older version. */
export function reconcileQueue(database: UserDatabase, remoteValues: RemoteValues): Promise<void> {
  return database.write([], async (sql) => {
    const localValues = await selectLocalValues(sql, [...remoteValues.keys()]);
    const storedKeys = [...localValues]
      .filter(([key, value]) => !isNewerValue(value, remoteValues.get(key)))
      .map(([key]) => key);
    await sql.runAsync(`UPDATE sync_entry SET is_queued = NOT is_queued WHERE is_queued = (${IS_IN_KEYS})`, [
      JSON.stringify(storedKeys),
    ]);
  });
}

/** Returns up to `limit` queued entries, either of notes or of everything else, deletions first. */
export function getQueuedEntries(
  database: UserDatabase,
  scope: 'notes' | 'others',
  limit: number,
): Promise<SyncEntry[]> {
  return database.read((sql) =>
    sql.getAllAsync<SyncEntry>(
      `SELECT key, ${ENTRY_VALUE} AS value FROM sync_entry
       WHERE is_queued AND key ${scope === 'notes' ? 'GLOB' : 'NOT GLOB'} '${NOTE_KEY_PREFIX}*'
       ORDER BY is_deleted DESC, key LIMIT ?`,
      [limit],
    ),
  );
}

/** Takes `entries` off the queue, except those that have changed since they were read. */
export async function dequeueEntries(database: UserDatabase, entries: SyncEntry[]): Promise<void> {
  await database.write([], (sql) =>
    sql.runAsync(
      `UPDATE sync_entry SET is_queued = 0
       WHERE (key, version) IN (SELECT value ->> 'key', value ->> 'value' ->> 0 FROM json_each(?))`,
      [JSON.stringify(entries)],
    ),
  );
}

export async function countQueuedEntries(database: UserDatabase): Promise<number> {
  const row = await database.read((sql) =>
    sql.getFirstAsync<{ entryCount: number }>(
      'SELECT count(*) AS entryCount FROM sync_entry WHERE is_queued',
      [],
    ),
  );
  return row?.entryCount ?? 0;
}

/** Returns the UTF-8 size that all entries, with the notes, would have in the store. */
export async function countPayloadBytes(database: UserDatabase): Promise<number> {
  const row = await database.read((sql) =>
    sql.getFirstAsync<{ byteCount: number }>(
      `SELECT total(length(CAST(key || ${ENTRY_VALUE} AS BLOB))) AS byteCount FROM sync_entry`,
      [],
    ),
  );
  return row?.byteCount ?? 0;
}

/** Removes the deletion entries that are older than `maxAgeMs`, and returns them. */
export function removeExpiredDeletions(database: UserDatabase, maxAgeMs: number): Promise<SyncEntry[]> {
  return database.write([], (sql, timestamp) =>
    sql.getAllAsync<SyncEntry>(
      'DELETE FROM sync_entry WHERE is_deleted AND version < ? RETURNING key, json_array(version) AS value',
      [timestamp - maxAgeMs],
    ),
  );
}
