import { z } from 'zod';

import { getColumn, getJsonArgument } from './collection-sql';
import { COLLECTIONS, getFields, type Collection } from './collections';

// A key is a prefix and the JSON array of the record's key fields: f["zuo-001"]. A value is the JSON
// array of the entry's version and the record's other fields. A version alone marks a deletion.

/** By the key prefixes of the triggers in migrations.ts. Lists precede their items. */
export const SYNCED_COLLECTIONS: Record<string, Collection> = {
  s: COLLECTIONS.settings,
  f: COLLECTIONS.favorites,
  l: COLLECTIONS.lists,
  i: COLLECTIONS.listItems,
  m: COLLECTIONS.mastery,
  n: COLLECTIONS.notes,
};

export const NOTE_KEY_PREFIX = 'n';

export interface SyncEntry {
  key: string;
  value: string;
}

export interface DecodedEntry {
  key: string;
  version: number;
  collection: Collection;
  isDeleted: boolean;
  /** Only the key fields if `isDeleted`. */
  record: Record<string, unknown>;
}

const keySchema = z.array(z.union([z.string(), z.int()]));
const valueSchema = z.tuple([z.int().nonnegative()], z.unknown());

function getValueFields(collection: Collection): string[] {
  return getFields(collection).filter((field) => !collection.keyFields.includes(field));
}

function createValueQuery(collection: Collection): string {
  const values = getValueFields(collection).map((field) => getJsonArgument(collection, field));
  const conditions = collection.keyFields.map(
    (field, index) => `${collection.table}.${getColumn(field)} = substr(sync_entry.key, 2) ->> ${index}`,
  );
  return `SELECT json_array(sync_entry.version, ${values.join(', ')})
    FROM ${collection.table} WHERE ${conditions.join(' AND ')}`;
}

const valueCases = Object.entries(SYNCED_COLLECTIONS).map(
  ([prefix, collection]) => `WHEN '${prefix}' THEN (${createValueQuery(collection)})`,
);

/** The SQL expression of the encoded value of a `sync_entry` row. */
export const ENTRY_VALUE = `coalesce(
  CASE substr(sync_entry.key, 1, 1) ${valueCases.join(' ')} END, json_array(sync_entry.version))`;

function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

function getVersion(value: string): number {
  return parseJson(valueSchema, value)?.[0] ?? -1;
}

/** The higher version wins. A tie goes to the greater text, so that every device picks the same value. */
export function isNewerValue(value: string, otherValue: string | null | undefined): boolean {
  if (otherValue === null || otherValue === undefined) return true;
  if (value === otherValue) return false;
  const difference = getVersion(value) - getVersion(otherValue);
  return difference === 0 ? value > otherValue : difference > 0;
}

function zipFields(fields: string[], values: unknown[]) {
  return Object.fromEntries(fields.map((field, index) => [field, values[index]]));
}

/** Returns null for an entry that this build cannot read: a damaged one, or one from a later release. */
export function decodeEntry({ key, value }: SyncEntry): DecodedEntry | null {
  const collection = SYNCED_COLLECTIONS[key.charAt(0)];
  const keyValues = parseJson(keySchema, key.slice(1));
  const parsedValue = parseJson(valueSchema, value);
  if (!collection || !parsedValue || keyValues?.length !== collection.keyFields.length) return null;

  const [version, ...values] = parsedValue;
  const keyRecord = zipFields(collection.keyFields, keyValues);
  if (values.length === 0) return { key, version, collection, isDeleted: true, record: keyRecord };
  const record = collection.schema.safeParse({
    ...keyRecord,
    ...zipFields(getValueFields(collection), values),
  }).data;
  return record ? { key, version, collection, isDeleted: false, record } : null;
}
