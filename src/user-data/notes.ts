import { z } from 'zod';

import type { UserDatabase } from './user-database';

export const MAX_NOTE_LENGTH = 5000;

export const noteBodySchema = z
  .string()
  .min(1)
  .refine((body) => body.length <= MAX_NOTE_LENGTH || Array.from(body).length <= MAX_NOTE_LENGTH);

export interface Note {
  id: string;
  passageId: string;
  /** Null for a note on the whole passage. */
  lineIndex: number | null;
  body: string;
  updatedAt: number;
}

/** An existing note, or the position of a new one. */
export type NoteTarget = Pick<Note, 'passageId' | 'lineIndex'> & Partial<Pick<Note, 'id' | 'body'>>;

const SELECT_NOTES =
  'SELECT id, passage_id AS passageId, line_index AS lineIndex, body, updated_at AS updatedAt FROM note';

export function getPassageNotes(database: UserDatabase, passageId: string): Promise<Note[]> {
  return database.read((sql) =>
    sql.getAllAsync<Note>(`${SELECT_NOTES} WHERE passage_id = ? ORDER BY line_index, updated_at`, [
      passageId,
    ]),
  );
}

/** Returns `limit` notes from `offset`, the most recently edited first. */
export function getRecentNotes(database: UserDatabase, offset: number, limit: number): Promise<Note[]> {
  return database.read((sql) =>
    sql.getAllAsync<Note>(`${SELECT_NOTES} ORDER BY updated_at DESC, id DESC LIMIT ? OFFSET ?`, [
      limit,
      offset,
    ]),
  );
}

export async function getNotedPassageIds(database: UserDatabase): Promise<string[]> {
  const rows = await database.read((sql) =>
    sql.getAllAsync<{ passageId: string }>('SELECT DISTINCT passage_id AS passageId FROM note', []),
  );
  return rows.map((row) => row.passageId);
}

function getDraftKey({ id, passageId, lineIndex }: NoteTarget): string {
  return id ?? `${passageId}:${lineIndex ?? ''}`;
}

/** Stores `note` and discards the draft of `draftTarget` in the same transaction. */
export function saveNote(
  database: UserDatabase,
  note: Omit<Note, 'updatedAt'>,
  draftTarget: NoteTarget = note,
): Promise<void> {
  return database.write(['note', 'note_draft'], async (sql, timestamp) => {
    await sql.runAsync(
      `INSERT INTO note (id, passage_id, line_index, body, updated_at) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET body = excluded.body, updated_at = excluded.updated_at`,
      [note.id, note.passageId, note.lineIndex, noteBodySchema.parse(note.body), timestamp],
    );
    await sql.runAsync('DELETE FROM note_draft WHERE key = ?', [getDraftKey(draftTarget)]);
  });
}

export function deleteNote(database: UserDatabase, noteId: string): Promise<void> {
  return database.write(['note', 'note_draft'], async (sql) => {
    await sql.runAsync('DELETE FROM note WHERE id = ?', [noteId]);
    await sql.runAsync('DELETE FROM note_draft WHERE key = ?', [noteId]);
  });
}

export async function getNoteDraft(database: UserDatabase, target: NoteTarget): Promise<string | null> {
  const row = await database.read((sql) =>
    sql.getFirstAsync<{ body: string }>('SELECT body FROM note_draft WHERE key = ?', [getDraftKey(target)]),
  );
  return row?.body ?? null;
}

/** Stores unsaved text. A `body` equal to the saved note's removes the draft. */
export async function saveNoteDraft(database: UserDatabase, target: NoteTarget, body: string): Promise<void> {
  const key = getDraftKey(target);
  await database.write(['note_draft'], (sql, timestamp) =>
    body === (target.body ?? '')
      ? sql.runAsync('DELETE FROM note_draft WHERE key = ?', [key])
      : sql.runAsync('INSERT OR REPLACE INTO note_draft (key, body, updated_at) VALUES (?, ?, ?)', [
          key,
          body,
          timestamp,
        ]),
  );
}
