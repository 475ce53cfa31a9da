import type { SqlDatabase } from './sql-database';

export interface StorageServices {
  openUserDatabase(): Promise<SqlDatabase>;
}
