import type { UserDatabase } from './user-database';

export interface HistoryEntry {
  passageId: string;
  openedAt: number;
  scrollLine: number;
}

/** Returns the most recently opened passages first. A negative `limit` returns all of them. */
export function getHistory(database: UserDatabase, limit = -1): Promise<HistoryEntry[]> {
  return database.read((sql) =>
    sql.getAllAsync<HistoryEntry>(
      `SELECT passage_id AS passageId, opened_at AS openedAt, scroll_line AS scrollLine
       FROM history_entry ORDER BY opened_at DESC, rowid DESC LIMIT ?`,
      [limit],
    ),
  );
}

/** Records that the passage is open at `scrollLine`. `openedAt` defaults to the present. */
export async function saveHistoryEntry(
  database: UserDatabase,
  entry: Omit<HistoryEntry, 'openedAt'> & { openedAt?: number },
): Promise<void> {
  await database.write(['history_entry'], (sql, timestamp) =>
    sql.runAsync(
      'INSERT OR REPLACE INTO history_entry (passage_id, opened_at, scroll_line, updated_at) VALUES (?, ?, ?, ?)',
      [entry.passageId, entry.openedAt ?? timestamp, entry.scrollLine, timestamp],
    ),
  );
}

export async function deleteHistoryEntry(database: UserDatabase, passageId: string): Promise<void> {
  await database.write(['history_entry'], (sql) =>
    sql.runAsync('DELETE FROM history_entry WHERE passage_id = ?', [passageId]),
  );
}

export async function clearHistory(database: UserDatabase): Promise<void> {
  await database.write(['history_entry'], (sql) => sql.runAsync('DELETE FROM history_entry', []));
}
