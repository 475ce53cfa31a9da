import { z } from 'zod';

import { listNameSchema } from './lists';
import { MAX_MASTERY_LEVEL, WHOLE_PASSAGE } from './mastery';
import { noteBodySchema } from './notes';
import { settingsSchema } from './settings';
import { traceStrokesSchema } from './trace-drafts';
import type { UserTable } from './user-database';

/** The last millisecond of the year 9999. */
const MAX_TIMESTAMP = 253_402_300_799_999;
/** With the `u` flag this matches only unpaired surrogates, which SQLite cannot store. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

const text = z.string().refine((value) => !LONE_SURROGATE.test(value));
const id = text.min(1);
const count = z.int().nonnegative();
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
const updatedAt = timestampSchema;

/** A kind of record that backups hold. Each field is stored in the column with its snake_case name. */
export interface Collection {
  table: UserTable;
  keyFields: string[];
  /** The field whose column holds JSON text. */
  jsonField?: string;
  schema: z.ZodObject;
}

/** Lists precede their items, which is the order in which they must be inserted. */
export const COLLECTIONS = {
  settings: {
    table: 'setting',
    keyFields: ['key'],
    jsonField: 'value',
    // The value of a setting that this build lacks is accepted and kept.
    schema: z
      .object({ key: id, value: z.json(), updatedAt })
      .refine(({ key, value }) => settingsSchema.safeParse({ [key]: value }).success, { path: ['value'] }),
  },
  favorites: {
    table: 'favorite',
    keyFields: ['passageId'],
    schema: z.object({ passageId: id, createdAt: timestampSchema, updatedAt }),
  },
  lists: {
    table: 'list',
    keyFields: ['id'],
    schema: z.object({
      id,
      name: text.pipe(listNameSchema),
      sortOrder: z.int(),
      createdAt: timestampSchema,
      updatedAt,
    }),
  },
  listItems: {
    table: 'list_item',
    keyFields: ['listId', 'passageId'],
    schema: z.object({ listId: id, passageId: id, sortOrder: z.int(), updatedAt }),
  },
  history: {
    table: 'history_entry',
    keyFields: ['passageId'],
    schema: z.object({ passageId: id, openedAt: timestampSchema, scrollLine: count, updatedAt }),
  },
  notes: {
    table: 'note',
    keyFields: ['id'],
    schema: z.object({
      id,
      passageId: id,
      lineIndex: count.nullable(),
      body: text.pipe(noteBodySchema),
      updatedAt,
    }),
  },
  noteDrafts: {
    table: 'note_draft',
    keyFields: ['key'],
    schema: z.object({ key: id, body: text, updatedAt }),
  },
  mastery: {
    table: 'mastery',
    keyFields: ['passageId', 'paragraphIndex'],
    schema: z.object({
      passageId: id,
      paragraphIndex: z.int().min(WHOLE_PASSAGE),
      level: count.max(MAX_MASTERY_LEVEL),
      lastStudied: timestampSchema,
      correctCount: count,
      totalCount: count,
      updatedAt,
    }),
  },
  traceDrafts: {
    table: 'trace_draft',
    keyFields: ['passageId'],
    jsonField: 'strokes',
    schema: z.object({ passageId: id, strokes: traceStrokesSchema, updatedAt }),
  },
  streak: {
    table: 'streak',
    keyFields: ['id'],
    schema: z.object({ id: z.literal(1), current: count, best: count, lastDay: z.iso.date(), updatedAt }),
  },
  queues: {
    table: 'queue',
    keyFields: ['kind'],
    jsonField: 'passageIds',
    schema: z.object({
      kind: z.enum(['reading', 'recitation']),
      passageIds: z.array(id),
      position: count,
      updatedAt,
    }),
  },
  recentQueries: {
    table: 'recent_query',
    keyFields: ['query'],
    schema: z.object({ query: text, updatedAt }),
  },
} satisfies Record<string, Collection>;

export type CollectionName = keyof typeof COLLECTIONS;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** All of a learner's data. */
export type UserRecords = { [Name in CollectionName]: z.infer<(typeof COLLECTIONS)[Name]['schema']>[] };

export function getFields(collection: Collection): string[] {
  return Object.keys(collection.schema.shape);
}

export function countRecords(records: UserRecords): number {
  return COLLECTION_NAMES.reduce((total, name) => total + records[name].length, 0);
}
