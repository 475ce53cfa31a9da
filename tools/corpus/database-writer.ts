import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

export type Row = Record<string, string | number | boolean | undefined>;

/** Inserts `row` and returns its rowid. undefined is stored as NULL, and a boolean as 0 or 1. */
export type InsertRow = (table: string, row: Row) => number;

/** Creates the schema in memory, runs `insertRows` in one transaction and returns the vacuumed file. */
export function createDatabaseFile(insertRows: (insertRow: InsertRow) => void): Buffer {
  const database = new Database(':memory:');
  const statements = new Map<string, Database.Statement>();
  const insertRow: InsertRow = (table, row) => {
    const columns = Object.keys(row);
    const sql = `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`;
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    const values = Object.values(row).map((value) =>
      typeof value === 'boolean' ? Number(value) : (value ?? null),
    );
    return Number(statement.run(values).lastInsertRowid);
  };
  try {
    database.pragma('foreign_keys = ON');
    database.exec(fs.readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));
    database.transaction(insertRows)(insertRow);
    database.exec('VACUUM');
    return database.serialize();
  } finally {
    database.close();
  }
}
