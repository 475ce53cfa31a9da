import { z } from 'zod';

import type { UserDatabase } from './user-database';

export const traceStrokesSchema = z.array(
  z.object({
    /** Counts the Han characters of the whole passage. */
    characterIndex: z.int().nonnegative(),
    /** Relative to that character's cell, whose corners are (0, 0) and (1, 1). */
    points: z.array(z.tuple([z.number(), z.number()])),
  }),
);

export type TraceStroke = z.infer<typeof traceStrokesSchema>[number];

/** Returns the draft's strokes in drawing order. A draft in an unknown format reads as empty. */
export async function getTraceDraft(database: UserDatabase, passageId: string): Promise<TraceStroke[]> {
  const row = await database.read((sql) =>
    sql.getFirstAsync<{ strokes: string }>(
      'SELECT strokes FROM trace_draft WHERE passage_id = ? AND json_valid(strokes)',
      [passageId],
    ),
  );
  return row ? (traceStrokesSchema.safeParse(JSON.parse(row.strokes)).data ?? []) : [];
}

/** Replaces the passage's draft. Empty `strokes` delete it. */
export async function saveTraceDraft(
  database: UserDatabase,
  passageId: string,
  strokes: TraceStroke[],
): Promise<void> {
  await database.write(['trace_draft'], (sql, timestamp) =>
    strokes.length === 0
      ? sql.runAsync('DELETE FROM trace_draft WHERE passage_id = ?', [passageId])
      : sql.runAsync(
          'INSERT OR REPLACE INTO trace_draft (passage_id, strokes, updated_at) VALUES (?, ?, ?)',
          [passageId, JSON.stringify(strokes), timestamp],
        ),
  );
}
