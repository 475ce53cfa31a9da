import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { COLLECTION_NAMES } from '@/user-data/collections';

import { openNodeDatabase } from '../../tools/node-database';

export const BACKUP_FIXTURE_PATH = path.join(__dirname, '../fixtures/backup-v1.json');
export const DATABASE_FIXTURE_PATH = path.join(__dirname, '../fixtures/user-v1.db');
export const BACKUP_FIXTURE_TEXT = fs.readFileSync(BACKUP_FIXTURE_PATH, 'utf8');

/** Returns every collection: those in `collections`, and the others empty. */
export function createRecords(collections = {}) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, collections[name] ?? []]));
}

/** The records that both fixtures hold. */
export const FIXTURE_RECORDS = createRecords(JSON.parse(BACKUP_FIXTURE_TEXT));

/** Opens an in-memory copy of the version 1 database. */
export function openDatabaseFixture() {
  return openNodeDatabase(fs.readFileSync(DATABASE_FIXTURE_PATH));
}

export function createNote(fields = {}) {
  return {
    id: 'note-1',
    passageId: 'shijing-001',
    lineIndex: null,
    body: 'A note',
    updatedAt: 1000,
    ...fields,
  };
}

export function createNotes(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => createNote({ id: `note-${index}`, ...fields }));
}

const awkwardCharacter = fc.constantFrom(
  '"',
  "'",
  '\\',
  '\n',
  '\r',
  '\0',
  '\u2028',
  '\ufeff',
  '%',
  '?',
  '😀',
  '𠀀',
  '仁',
);
const character = fc.oneof(awkwardCharacter, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }));
const text = fc.string({ unit: character, minLength: 1, maxLength: 30 });
// A few ids recur, so that two sets of records overlap. `007` must not be stored as a number.
const id = fc.oneof(fc.constantFrom('shijing-001', 'zuo-001', '007'), text);
const count = fc.nat();
const updatedAt = fc.oneof(fc.constantFrom(0, 1000), fc.integer({ min: 0, max: 2_000_000_000_000 }));
const coordinate = fc
  .double({ noNaN: true, noDefaultInfinity: true })
  .filter((value) => !Object.is(value, -0));

function arrayOf(fields, ...keyFields) {
  const selector = (record) => JSON.stringify(keyFields.map((field) => record[field]));
  return fc.uniqueArray(fc.record({ ...fields, updatedAt }), { selector, maxLength: 5 });
}

const listName = text.map((name) => name.trim()).filter(Boolean);
const stroke = fc.record({ characterIndex: count, points: fc.array(fc.tuple(coordinate, coordinate)) });

/** Any valid user data. */
export const recordsArbitrary = arrayOf(
  { id, name: listName, sortOrder: count, createdAt: updatedAt },
  'id',
).chain((lists) =>
  fc.record({
    settings: arrayOf(
      { key: fc.constantFrom('voiceId', 'widgetListId', 'laterSetting'), value: fc.option(text) },
      'key',
    ),
    favorites: arrayOf({ passageId: id, createdAt: updatedAt }, 'passageId'),
    lists: fc.constant(lists),
    listItems:
      lists.length === 0
        ? fc.constant([])
        : arrayOf(
            { listId: fc.constantFrom(...lists.map((list) => list.id)), passageId: id, sortOrder: count },
            'listId',
            'passageId',
          ),
    history: arrayOf({ passageId: id, openedAt: updatedAt, scrollLine: count }, 'passageId'),
    notes: arrayOf({ id, passageId: id, lineIndex: fc.option(count), body: text }, 'id'),
    noteDrafts: arrayOf({ key: id, body: fc.oneof(text, fc.constant('')) }, 'key'),
    mastery: arrayOf(
      {
        passageId: id,
        paragraphIndex: fc.integer({ min: -1, max: 3 }),
        level: fc.nat(5),
        lastStudied: updatedAt,
        correctCount: count,
        totalCount: count,
      },
      'passageId',
      'paragraphIndex',
    ),
    traceDrafts: arrayOf({ passageId: id, strokes: fc.array(stroke, { maxLength: 3 }) }, 'passageId'),
    streak: arrayOf(
      {
        id: fc.constant(1),
        current: count,
        best: count,
        lastDay: fc.constantFrom('2027-01-10', '2028-02-29'),
      },
      'id',
    ),
    queues: arrayOf(
      { kind: fc.constantFrom('reading', 'recitation'), passageIds: fc.array(id), position: count },
      'kind',
    ),
    recentQueries: arrayOf({ query: text }, 'query'),
  }),
);
