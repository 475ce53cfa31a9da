import type { SqlDatabase } from '@/services/sql-database';

import { getFields, type Collection } from './collections';

// Records cross to and from SQLite as JSON arrays, so a statement handles any number of them.

export function getColumn(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns the SQL expression of `field` as an argument of `json_object` or `json_array`. */
export function getJsonArgument({ table, jsonField }: Collection, field: string): string {
  const column = `${table}.${getColumn(field)}`;
  return field === jsonField ? `json(${column})` : column;
}

function listColumns(fields: string[]): string {
  return fields.map(getColumn).join(', ');
}

function listRecordValues({ jsonField }: Collection, fields: string[]): string {
  return fields.map((field) => `record.value ${field === jsonField ? '->' : '->>'} '${field}'`).join(', ');
}

/** Returns every record of `collection` in the order of its key. */
export async function selectRecords(sql: SqlDatabase, collection: Collection): Promise<unknown[]> {
  const members = getFields(collection).map((field) => `'${field}', ${getJsonArgument(collection, field)}`);
  const rows = await sql.getAllAsync<{ record: string }>(
    `SELECT json_object(${members.join(', ')}) AS record
     FROM ${collection.table} ORDER BY ${listColumns(collection.keyFields)}`,
    [],
  );
  return rows.map((row): unknown => JSON.parse(row.record));
}

/** Inserts `records`; one whose key exists replaces it as `overwrite` says. Returns how many were written. */
export async function upsertRecords(
  sql: SqlDatabase,
  collection: Collection,
  records: object[],
  overwrite: 'always' | 'ifNewer',
): Promise<number> {
  const fields = getFields(collection);
  const assignments = fields
    .filter((field) => !collection.keyFields.includes(field))
    .map((field) => `${getColumn(field)} = excluded.${getColumn(field)}`);
  const { changes } = await sql.runAsync(
    `INSERT INTO ${collection.table} (${listColumns(fields)})
     SELECT ${listRecordValues(collection, fields)} FROM json_each(?) AS record WHERE true
     ON CONFLICT DO UPDATE SET ${assignments.join(', ')}
     ${overwrite === 'ifNewer' ? 'WHERE excluded.updated_at > updated_at' : ''}`,
    [JSON.stringify(records)],
  );
  return changes;
}

/** Deletes the records that have the key fields of one of `keys`. */
export async function deleteRecords(sql: SqlDatabase, collection: Collection, keys: object[]): Promise<void> {
  await sql.runAsync(
    `DELETE FROM ${collection.table} WHERE (${listColumns(collection.keyFields)}) IN
       (SELECT ${listRecordValues(collection, collection.keyFields)} FROM json_each(?) AS record)`,
    [JSON.stringify(keys)],
  );
}
