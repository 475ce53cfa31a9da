import type { UserDatabase } from './user-database';

export type QueueKind = 'reading' | 'recitation';

export interface Queue {
  passageIds: string[];
  position: number;
}

export async function getQueue(database: UserDatabase, kind: QueueKind): Promise<Queue | null> {
  const row = await database.read((sql) =>
    sql.getFirstAsync<{ passageIds: string; position: number }>(
      'SELECT passage_ids AS passageIds, position FROM queue WHERE kind = ?',
      [kind],
    ),
  );
  return row && { passageIds: JSON.parse(row.passageIds) as string[], position: row.position };
}

export async function saveQueue(database: UserDatabase, kind: QueueKind, queue: Queue): Promise<void> {
  await database.write(['queue'], (sql, timestamp) =>
    sql.runAsync(
      'INSERT OR REPLACE INTO queue (kind, passage_ids, position, updated_at) VALUES (?, ?, ?, ?)',
      [kind, JSON.stringify(queue.passageIds), queue.position, timestamp],
    ),
  );
}

export async function deleteQueue(database: UserDatabase, kind: QueueKind): Promise<void> {
  await database.write(['queue'], (sql) => sql.runAsync('DELETE FROM queue WHERE kind = ?', [kind]));
}
