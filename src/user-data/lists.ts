import { z } from 'zod';

import type { SqlDatabase } from '@/services/sql-database';

import type { UserDatabase } from './user-database';

export const MAX_LIST_NAME_LENGTH = 40;

export const listNameSchema = z
  .string()
  .trim()
  .min(1)
  .refine((name) => Array.from(name).length <= MAX_LIST_NAME_LENGTH);

export interface ListSummary {
  id: string;
  name: string;
  itemCount: number;
}

export interface PassageList {
  id: string;
  name: string;
  sortOrder: number;
  createdAt: number;
  passageIds: string[];
}

export function getListSummaries(database: UserDatabase): Promise<ListSummary[]> {
  return database.read((sql) =>
    sql.getAllAsync<ListSummary>(
      `SELECT id, name, (SELECT count(*) FROM list_item WHERE list_id = list.id) AS itemCount
       FROM list ORDER BY sort_order, created_at, id`,
      [],
    ),
  );
}

export function getList(database: UserDatabase, listId: string): Promise<PassageList | null> {
  return database.read(async (sql) => {
    const list = await sql.getFirstAsync<Omit<PassageList, 'passageIds'>>(
      'SELECT id, name, sort_order AS sortOrder, created_at AS createdAt FROM list WHERE id = ?',
      [listId],
    );
    if (!list) return null;
    const items = await sql.getAllAsync<{ passageId: string }>(
      'SELECT passage_id AS passageId FROM list_item WHERE list_id = ? ORDER BY sort_order, passage_id',
      [listId],
    );
    return { ...list, passageIds: items.map((item) => item.passageId) };
  });
}

export async function getListIdsContaining(database: UserDatabase, passageId: string): Promise<string[]> {
  const rows = await database.read((sql) =>
    sql.getAllAsync<{ listId: string }>('SELECT list_id AS listId FROM list_item WHERE passage_id = ?', [
      passageId,
    ]),
  );
  return rows.map((row) => row.listId);
}

async function appendListItems(sql: SqlDatabase, listId: string, passageIds: string[], timestamp: number) {
  await sql.runAsync(
    `INSERT OR IGNORE INTO list_item (list_id, passage_id, sort_order, updated_at)
     SELECT ?, value, key + (SELECT coalesce(max(sort_order) + 1, 0) FROM list_item WHERE list_id = ?), ?
     FROM json_each(?)`,
    [listId, listId, timestamp, JSON.stringify(passageIds)],
  );
}

/** Creates a list at the end. Passing a deleted `PassageList` restores it at its old position. */
export function createList(
  database: UserDatabase,
  list: Pick<PassageList, 'id' | 'name'> & Partial<PassageList>,
): Promise<void> {
  return database.write(['list', 'list_item'], async (sql, timestamp) => {
    await sql.runAsync(
      `INSERT INTO list (id, name, sort_order, created_at, updated_at)
       VALUES (?, ?, coalesce(?, (SELECT max(sort_order) + 1 FROM list), 0), ?, ?)`,
      [
        list.id,
        listNameSchema.parse(list.name),
        list.sortOrder ?? null,
        list.createdAt ?? timestamp,
        timestamp,
      ],
    );
    await appendListItems(sql, list.id, list.passageIds ?? [], timestamp);
  });
}

export async function renameList(database: UserDatabase, listId: string, name: string): Promise<void> {
  await database.write(['list'], (sql, timestamp) =>
    sql.runAsync('UPDATE list SET name = ?, updated_at = ? WHERE id = ?', [
      listNameSchema.parse(name),
      timestamp,
      listId,
    ]),
  );
}

export async function deleteList(database: UserDatabase, listId: string): Promise<void> {
  await database.write(['list', 'list_item'], (sql) =>
    sql.runAsync('DELETE FROM list WHERE id = ?', [listId]),
  );
}

export async function reorderLists(database: UserDatabase, listIds: string[]): Promise<void> {
  await database.write(['list'], (sql, timestamp) =>
    sql.runAsync(
      `UPDATE list SET sort_order = ordered.key, updated_at = ? FROM json_each(?) AS ordered
       WHERE list.id = ordered.value AND sort_order != ordered.key`,
      [timestamp, JSON.stringify(listIds)],
    ),
  );
}

export function addListItem(database: UserDatabase, listId: string, passageId: string): Promise<void> {
  return database.write(['list_item'], (sql, timestamp) =>
    appendListItems(sql, listId, [passageId], timestamp),
  );
}

export async function removeListItem(
  database: UserDatabase,
  listId: string,
  passageId: string,
): Promise<void> {
  await database.write(['list_item'], (sql) =>
    sql.runAsync('DELETE FROM list_item WHERE list_id = ? AND passage_id = ?', [listId, passageId]),
  );
}

/** Gives the list's items the order of `passageIds`, adding those that it lacks. */
export async function setListItems(
  database: UserDatabase,
  listId: string,
  passageIds: string[],
): Promise<void> {
  await database.write(['list_item'], (sql, timestamp) =>
    sql.runAsync(
      `INSERT INTO list_item (list_id, passage_id, sort_order, updated_at)
       SELECT ?, value, key, ? FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET sort_order = excluded.sort_order, updated_at = excluded.updated_at
       WHERE sort_order != excluded.sort_order`,
      [listId, timestamp, JSON.stringify(passageIds)],
    ),
  );
}
