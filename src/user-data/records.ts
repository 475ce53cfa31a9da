import type { SqlDatabase } from '@/services/sql-database';

import { selectRecords, upsertRecords } from './collection-sql';
import { COLLECTION_NAMES, COLLECTIONS, countRecords, type UserRecords } from './collections';
import type { UserDatabase } from './user-database';

const BATCH_SIZE = 1000;
const ALL_TABLES = COLLECTION_NAMES.map((name) => COLLECTIONS[name].table);

/** Receives the fraction of the records that is written, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Returns a consistent copy of all user data, with each collection in the order of its key. */
export function getRecords(database: UserDatabase): Promise<UserRecords> {
  return database.read(async (sql) => {
    const records: Record<string, unknown[]> = {};
    for (const name of COLLECTION_NAMES) records[name] = await selectRecords(sql, COLLECTIONS[name]);
    return records as UserRecords;
  });
}

async function writeRecords(sql: SqlDatabase, records: UserRecords, onProgress?: ProgressListener) {
  const totalCount = countRecords(records);
  let processedCount = 0;
  let changedCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (let start = 0; start < records[name].length; start += BATCH_SIZE) {
      const batch = records[name].slice(start, start + BATCH_SIZE);
      changedCount += await upsertRecords(sql, COLLECTIONS[name], batch, 'ifNewer');
      processedCount += batch.length;
      onProgress?.(processedCount / totalCount);
    }
  }
  return changedCount;
}

async function getDeletedListIds(sql: SqlDatabase): Promise<Set<string>> {
  const rows = await sql.getAllAsync<{ id: string }>(
    "SELECT substr(key, 2) ->> 0 AS id FROM sync_entry WHERE key GLOB 'l*' AND is_deleted",
    [],
  );
  return new Set(rows.map((row) => row.id));
}

/**
 * Joins `records` by key in one transaction; the newer `updatedAt` wins and a tie keeps the stored
 * record. A list that was deleted here returns with a new `updatedAt`. Returns how many records changed.
 */
export function mergeRecords(
  database: UserDatabase,
  records: UserRecords,
  onProgress?: ProgressListener,
): Promise<number> {
  return database.write(ALL_TABLES, async (sql, timestamp) => {
    const deletedListIds = await getDeletedListIds(sql);
    const lists = records.lists.map((list) =>
      deletedListIds.has(list.id) ? { ...list, updatedAt: Math.max(list.updatedAt, timestamp) } : list,
    );
    return writeRecords(sql, { ...records, lists }, onProgress);
  });
}

/** Makes `records` the only user data, in one transaction. Returns how many records were written. */
export function replaceRecords(
  database: UserDatabase,
  records: UserRecords,
  onProgress?: ProgressListener,
): Promise<number> {
  return database.write(ALL_TABLES, async (sql) => {
    for (const table of ALL_TABLES) await sql.runAsync(`DELETE FROM ${table}`, []);
    return writeRecords(sql, records, onProgress);
  });
}
