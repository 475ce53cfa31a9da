import type { UserDatabase } from './user-database';

export const MAX_RECENT_QUERY_COUNT = 10;

const RECENT_QUERIES_SQL = `SELECT query FROM recent_query
  ORDER BY updated_at DESC, rowid DESC LIMIT ${MAX_RECENT_QUERY_COUNT}`;

/** Returns the most recent query first. */
export async function getRecentQueries(database: UserDatabase): Promise<string[]> {
  const rows = await database.read((sql) => sql.getAllAsync<{ query: string }>(RECENT_QUERIES_SQL, []));
  return rows.map(({ query }) => query);
}

/** Moves `queries`, most recent first, to the top of the list, and drops what no longer fits. */
export async function saveRecentQueries(database: UserDatabase, queries: readonly string[]): Promise<void> {
  await database.write(['recent_query'], async (sql, timestamp) => {
    for (const query of [...queries].reverse()) {
      await sql.runAsync('INSERT OR REPLACE INTO recent_query (query, updated_at) VALUES (?, ?)', [
        query,
        timestamp,
      ]);
    }
    await sql.runAsync(`DELETE FROM recent_query WHERE query NOT IN (${RECENT_QUERIES_SQL})`, []);
  });
}

export async function deleteRecentQuery(database: UserDatabase, query: string): Promise<void> {
  await database.write(['recent_query'], (sql) =>
    sql.runAsync('DELETE FROM recent_query WHERE query = ?', [query]),
  );
}

export async function clearRecentQueries(database: UserDatabase): Promise<void> {
  await database.write(['recent_query'], (sql) => sql.runAsync('DELETE FROM recent_query', []));
}
