import type { SqlDatabase } from '@/services/sql-database';

import { runTransaction } from './transaction';

/**
 * Part of migration 1. Returns the triggers that queue each change to `table` in `sync_entry`, under
 * `keyPrefix` and the JSON array of `keyColumns`. ROW in `condition` stands for the changed row.
 *
 * A version is normally the record's `updated_at`. It always exceeds the entry's previous version,
 * so an edit wins over what this device has seen even if its clock is behind. A deletion, and the
 * return of a deleted record, take the time of the write.
 */
function createSyncTriggers(table: string, keyPrefix: string, keyColumns: string[], condition = 'true') {
  const key = `'${keyPrefix}' || json_array(${keyColumns.map((column) => `ROW.${column}`).join(', ')})`;
  const writeTime = '(SELECT timestamp FROM write_clock)';
  const events = [
    { event: 'insert', row: 'NEW', version: 'NEW.updated_at', isDeleted: 0 },
    { event: 'update', row: 'NEW', version: 'NEW.updated_at', isDeleted: 0 },
    { event: 'delete', row: 'OLD', version: writeTime, isDeleted: 1 },
  ];
  const triggers = events.map(({ event, row, version, isDeleted }) =>
    `CREATE TRIGGER ${table}_after_${event} AFTER ${event} ON ${table} WHEN ${condition} BEGIN
       INSERT INTO sync_entry (key, version, is_deleted, is_queued) VALUES (${key}, ${version}, ${isDeleted}, 1)
       ON CONFLICT DO UPDATE SET
         version = max(excluded.version, version + 1, iif(is_deleted, ${writeTime}, 0)),
         is_deleted = excluded.is_deleted, is_queued = 1;
     END;`.replaceAll('ROW', row),
  );
  return triggers.join('\n');
}

/**
 * Entry N upgrades a database from `user_version` N to N + 1. A released entry is never edited.
 * Timestamps are milliseconds since the epoch. `passage_id` has no foreign key, so a record outlives
 * a corpus that lacks its passage.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE setting (key TEXT PRIMARY KEY, value TEXT NOT NULL, updated_at INTEGER NOT NULL);
  CREATE TABLE favorite (passage_id TEXT PRIMARY KEY, created_at INTEGER NOT NULL, updated_at INTEGER NOT NULL);
  CREATE TABLE list (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, sort_order INTEGER NOT NULL,
    created_at INTEGER NOT NULL, updated_at INTEGER NOT NULL
  );
  CREATE TABLE list_item (
    list_id TEXT NOT NULL REFERENCES list ON DELETE CASCADE, passage_id TEXT NOT NULL,
    sort_order INTEGER NOT NULL, updated_at INTEGER NOT NULL,
    PRIMARY KEY (list_id, passage_id)
  );
  CREATE TABLE history_entry (
    passage_id TEXT PRIMARY KEY, opened_at INTEGER NOT NULL, scroll_line INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE INDEX history_entry_by_opened_at ON history_entry (opened_at);
  CREATE TABLE note (
    id TEXT PRIMARY KEY, passage_id TEXT NOT NULL, line_index INTEGER, body TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE INDEX note_by_passage ON note (passage_id, line_index);
  CREATE INDEX note_by_updated_at ON note (updated_at, id);
  CREATE TABLE note_draft (key TEXT PRIMARY KEY, body TEXT NOT NULL, updated_at INTEGER NOT NULL);
  -- paragraph_index is -1 for the whole passage.
  CREATE TABLE mastery (
    passage_id TEXT NOT NULL, paragraph_index INTEGER NOT NULL,
    level INTEGER NOT NULL CHECK (level BETWEEN 0 AND 5), last_studied INTEGER NOT NULL,
    correct_count INTEGER NOT NULL, total_count INTEGER NOT NULL, updated_at INTEGER NOT NULL,
    PRIMARY KEY (passage_id, paragraph_index)
  );
  CREATE TABLE trace_draft (passage_id TEXT PRIMARY KEY, strokes TEXT NOT NULL, updated_at INTEGER NOT NULL);
  CREATE TABLE streak (
    id INTEGER PRIMARY KEY CHECK (id = 1), current INTEGER NOT NULL, best INTEGER NOT NULL,
    last_day TEXT NOT NULL, updated_at INTEGER NOT NULL
  );
  CREATE TABLE queue (
    kind TEXT PRIMARY KEY CHECK (kind IN ('reading', 'recitation')),
    passage_ids TEXT NOT NULL, position INTEGER NOT NULL, updated_at INTEGER NOT NULL
  );
  CREATE TABLE recent_query (query TEXT PRIMARY KEY, updated_at INTEGER NOT NULL);

  -- The app's clock at the start of the current write, for triggers.
  CREATE TABLE write_clock (timestamp INTEGER NOT NULL);
  INSERT INTO write_clock VALUES (0);
  -- One row for each synced record, present or deleted.
  CREATE TABLE sync_entry (
    key TEXT PRIMARY KEY, version INTEGER NOT NULL, is_deleted INTEGER NOT NULL, is_queued INTEGER NOT NULL
  ) WITHOUT ROWID;
  ${createSyncTriggers('setting', 's', ['key'], "ROW.key NOT IN ('voiceId', 'icon', 'syncOn')")}
  ${createSyncTriggers('favorite', 'f', ['passage_id'])}
  ${createSyncTriggers('list', 'l', ['id'])}
  ${createSyncTriggers('list_item', 'i', ['list_id', 'passage_id'])}
  ${createSyncTriggers('note', 'n', ['id'])}
  ${createSyncTriggers('mastery', 'm', ['passage_id', 'paragraph_index'])}
  `,
];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`user database has user_version=${version}; this build supports up to ${supportedVersion}`);
  }
}

export async function getDatabaseVersion(sql: SqlDatabase): Promise<number> {
  const row = await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Applies all pending migrations in one transaction. A newer database is left untouched. */
export async function migrateDatabase(sql: SqlDatabase, migrations = MIGRATIONS): Promise<void> {
  const version = await getDatabaseVersion(sql);
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);
  if (version === migrations.length) return;
  await runTransaction(sql, async () => {
    for (const migration of migrations.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
