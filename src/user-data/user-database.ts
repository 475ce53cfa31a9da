import { Mutex } from 'async-mutex';

import type { Clock } from '@/services/services';
import type { SqlDatabase } from '@/services/sql-database';

import { migrateDatabase, MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

export type UserTable =
  | 'setting'
  | 'favorite'
  | 'list'
  | 'list_item'
  | 'history_entry'
  | 'note'
  | 'note_draft'
  | 'mastery'
  | 'trace_draft'
  | 'streak'
  | 'queue'
  | 'recent_query';

type ChangeListener = (changedTables: readonly UserTable[]) => void;

/**
 * The learner's data on one connection. A mutex serializes every operation, because any statement
 * on a shared connection would otherwise join whichever transaction is open.
 */
export class UserDatabase {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  private constructor(
    private readonly sql: SqlDatabase,
    private readonly clock: Clock,
  ) {}

  static async open(sql: SqlDatabase, clock: Clock, migrations = MIGRATIONS): Promise<UserDatabase> {
    await sql.execAsync('PRAGMA foreign_keys = ON');
    await migrateDatabase(sql, migrations);
    return new UserDatabase(sql, clock);
  }

  read<Result>(task: (sql: SqlDatabase) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => task(this.sql));
  }

  /** Runs `task` in one transaction, then reports `changedTables`. `timestamp` is for `updated_at`. */
  async write<Result>(
    changedTables: readonly UserTable[],
    task: (sql: SqlDatabase, timestamp: number) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.mutex.runExclusive(() =>
      runTransaction(this.sql, async () => {
        const timestamp = this.clock.now().getTime();
        await this.sql.runAsync('UPDATE write_clock SET timestamp = ?', [timestamp]);
        return task(this.sql, timestamp);
      }),
    );
    this.listeners.forEach((listener) => listener(changedTables));
    return result;
  }

  /** Calls `listener` after each committed write. Returns the function that unsubscribes it. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
