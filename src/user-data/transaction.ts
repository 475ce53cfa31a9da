import type { SqlDatabase } from '@/services/sql-database';

export async function runTransaction<Result>(sql: SqlDatabase, task: () => Promise<Result>): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
