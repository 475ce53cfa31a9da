import Database from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '../src/services/sql-database';

/** Opens a database with the app's `SqlDatabase` interface, for tests, benchmarks and commands. */
export function openNodeDatabase(source: string | Buffer, options?: Database.Options): SqlDatabase {
  const database = new Database(source, options);
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.prepare(sql).run(parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.prepare(sql).all(parameters) as Row[],
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      (database.prepare(sql).get(parameters) as Row | undefined) ?? null,
    closeAsync: async () => void database.close(),
  };
}
