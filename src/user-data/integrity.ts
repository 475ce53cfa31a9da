import type { SqlDatabase } from '@/services/sql-database';

import type { UserTable } from './user-database';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB; the bindings expose no common error code. */
const CORRUPTION_MESSAGE = /malformed|not a database/;

export class DamagedDatabaseError extends Error {
  constructor(finding: string | undefined) {
    super(`user database failed PRAGMA quick_check: ${finding}`);
  }
}

/**
 * Checks `table`, or else the whole file, and throws `DamagedDatabaseError` if it is corrupt.
 * Any other error, such as a lock, passes through.
 */
export async function checkIntegrity(sql: SqlDatabase, table?: UserTable | 'sqlite_schema'): Promise<void> {
  const row = await sql
    .getFirstAsync<{ quick_check: string }>(table ? `PRAGMA quick_check(${table})` : 'PRAGMA quick_check', [])
    .catch((error: Error) => {
      throw CORRUPTION_MESSAGE.test(error.message) ? new DamagedDatabaseError(error.message) : error;
    });
  if (row?.quick_check !== 'ok') throw new DamagedDatabaseError(row?.quick_check);
}
