import type { UserDatabase } from './user-database';

/** Returns the favorite passage ids, newest first. */
export async function getFavoriteIds(database: UserDatabase): Promise<string[]> {
  const rows = await database.read((sql) =>
    sql.getAllAsync<{ passageId: string }>(
      'SELECT passage_id AS passageId FROM favorite ORDER BY created_at DESC, rowid DESC',
      [],
    ),
  );
  return rows.map((row) => row.passageId);
}

export async function setFavorite(database: UserDatabase, passageId: string, isFavorite: boolean) {
  await database.write(['favorite'], (sql, timestamp) =>
    isFavorite
      ? sql.runAsync('INSERT OR IGNORE INTO favorite (passage_id, created_at, updated_at) VALUES (?, ?, ?)', [
          passageId,
          timestamp,
          timestamp,
        ])
      : sql.runAsync('DELETE FROM favorite WHERE passage_id = ?', [passageId]),
  );
}
