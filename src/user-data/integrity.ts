import type { SqlDatabase } from '@/services/sql-database';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB; the bindings expose no common error code. */
const CORRUPTION_MESSAGE = /malformed|not a database/;

export class DamagedDatabaseError extends Error {
  constructor(finding: string | undefined) {
    super(`user database failed PRAGMA quick_check: ${finding}`);
  }
}

/** Throws `DamagedDatabaseError` if the file is corrupt. Any other error, such as a lock, passes through. */
export async function checkIntegrity(sql: SqlDatabase): Promise<void> {
  const row = await sql
    .getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)', [])
    .catch((error: Error) => {
      throw CORRUPTION_MESSAGE.test(error.message) ? new DamagedDatabaseError(error.message) : error;
    });
  if (row?.quick_check !== 'ok') throw new DamagedDatabaseError(row?.quick_check);
}
