import type { SqlDatabase } from '@/services/sql-database';

import type { UserDatabase } from './user-database';

export const MAX_MASTERY_LEVEL = 5;

/** The stored `paragraph_index` of a record for the whole passage. */
export const WHOLE_PASSAGE = -1;

/** Returns the whole-passage level of each studied passage. */
export async function getMasteryLevels(database: UserDatabase): Promise<Map<string, number>> {
  const rows = await database.read((sql) =>
    sql.getAllAsync<{ passageId: string; level: number }>(
      'SELECT passage_id AS passageId, level FROM mastery WHERE paragraph_index = ?',
      [WHOLE_PASSAGE],
    ),
  );
  return new Map(rows.map((row) => [row.passageId, row.level]));
}

export interface MasteryRecord {
  passageId: string;
  /** A paragraph of the passage, or `WHOLE_PASSAGE`. */
  paragraphIndex: number;
  level: number;
  lastStudied: number;
  /** The score of the latest session. */
  correctCount: number;
  totalCount: number;
}

function selectMasteryRecords(sql: SqlDatabase): Promise<MasteryRecord[]> {
  return sql.getAllAsync<MasteryRecord>(
    `SELECT passage_id AS passageId, paragraph_index AS paragraphIndex, level, last_studied AS lastStudied,
       correct_count AS correctCount, total_count AS totalCount
     FROM mastery ORDER BY passage_id, paragraph_index`,
    [],
  );
}

export function getMasteryRecords(database: UserDatabase): Promise<MasteryRecord[]> {
  return database.read(selectMasteryRecords);
}

/** Stores the records that `getChanges` derives from the current ones, in one transaction. */
export function updateMasteryRecords(
  database: UserDatabase,
  getChanges: (records: MasteryRecord[], timestamp: number) => MasteryRecord[],
): Promise<{ previousRecords: MasteryRecord[]; changedRecords: MasteryRecord[] }> {
  return database.write(['mastery'], async (sql, timestamp) => {
    const previousRecords = await selectMasteryRecords(sql);
    const changedRecords = getChanges(previousRecords, timestamp);
    await sql.runAsync(
      `INSERT OR REPLACE INTO mastery
         (passage_id, paragraph_index, level, last_studied, correct_count, total_count, updated_at)
       SELECT value ->> 'passageId', value ->> 'paragraphIndex', value ->> 'level', value ->> 'lastStudied',
         value ->> 'correctCount', value ->> 'totalCount', ?
       FROM json_each(?)`,
      [timestamp, JSON.stringify(changedRecords)],
    );
    return { previousRecords, changedRecords };
  });
}
