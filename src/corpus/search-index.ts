import type { SqlDatabase } from '@/services/sql-database';

export const SEARCH_FIELDS = ['title', 'text', 'vernacular', 'english', 'author', 'alias', 'gloss'] as const;
export type SearchField = (typeof SEARCH_FIELDS)[number];
export type SearchLanguage = 'zh' | 'en';

/** Separates the texts that a phrase must not join. No folded query contains it. */
export const UNIT_SEPARATOR = '\n';

/** Parallel arrays with one element per unit: a line, a paragraph, or a label such as a title. */
export interface SearchUnits {
  /** Where each unit starts in the layer's text, followed by the length of that text. */
  offsets: number[];
  /** Indexes into `passageIds`. */
  passageIndexes: number[];
  lineIndexes: number[];
  passageIds: string[];
  famousUnitIndexes: number[];
}

/** One field of the whole corpus in one language, as a single folded string. */
export interface SearchLayer extends Omit<SearchUnits, 'famousUnitIndexes'> {
  id: number;
  field: SearchField;
  language: SearchLanguage;
  text: string;
  /** `text` with the first letter of each word in upper case. */
  casedText: string;
  /** The sound code of each character of `text`; empty where the layer has no readings. */
  sounds: string;
  famousUnitIndexes: ReadonlySet<number>;
}

export interface SearchCharacter {
  character: string;
  folded: string;
  /** The sound code of each of its readings, the most usual first. */
  sounds: string;
}

/** A sound code is one code unit that stands for a syllable without its tone. */
export interface Syllabary {
  soundsBySpelling: ReadonlyMap<string, string>;
  spellingsBySound: ReadonlyMap<string, string>;
  /** The folded characters of the corpus that have the sound in any of their readings. */
  homophonesBySound: ReadonlyMap<string, string>;
}

/** Keeps what `read` returns for as long as its database lives. A failed read is not kept. */
function cacheByDatabase<Value>(read: (database: SqlDatabase) => Promise<Value>) {
  const values = new WeakMap<SqlDatabase, Promise<Value>>();
  return (database: SqlDatabase): Promise<Value> => {
    const value = values.get(database) ?? read(database);
    values.set(database, value);
    value.catch(() => values.delete(database));
    return value;
  };
}

async function readLayers(
  database: SqlDatabase,
  language: SearchLanguage,
  hasSounds: boolean,
): Promise<SearchLayer[]> {
  const rows = await database.getAllAsync<
    Pick<SearchLayer, 'id' | 'field' | 'casedText' | 'sounds'> & { units: string }
  >(
    `SELECT id, field, folded_text AS casedText, sounds, units FROM search_layer
     WHERE language = ? AND (octet_length(sounds) > 0) = ?`,
    [language, Number(hasSounds)],
  );
  return rows.map(({ units, ...layer }) => {
    const { famousUnitIndexes, ...unitArrays } = JSON.parse(units) as SearchUnits;
    const text = language === 'en' ? layer.casedText.toLowerCase() : layer.casedText;
    return { ...layer, ...unitArrays, language, text, famousUnitIndexes: new Set(famousUnitIndexes) };
  });
}

/** The Chinese layers that have readings, which is all that a pinyin query needs. */
export const getPhoneticLayers = cacheByDatabase((database) => readLayers(database, 'zh', true));
export const getChineseLayers = cacheByDatabase(async (database) => [
  ...(await getPhoneticLayers(database)),
  ...(await readLayers(database, 'zh', false)),
]);
export const getEnglishLayers = cacheByDatabase((database) => readLayers(database, 'en', false));

export const getSyllabary = cacheByDatabase(async (database): Promise<Syllabary> => {
  const rows = await database.getAllAsync<{ spelling: string; sound: string; homophones: string }>(
    'SELECT spelling, sound, homophones FROM search_syllable',
    [],
  );
  return {
    soundsBySpelling: new Map(rows.map(({ spelling, sound }) => [spelling, sound])),
    spellingsBySound: new Map(rows.map(({ spelling, sound }) => [sound, spelling])),
    homophonesBySound: new Map(rows.map(({ homophones, sound }) => [sound, homophones])),
  };
});

/** Loads the index ahead of the first query. A failure is left for that query to report. */
export function preloadSearchIndex(database: SqlDatabase): void {
  void Promise.allSettled([getSyllabary(database), getChineseLayers(database), getEnglishLayers(database)]);
}

export function getSearchCharacters(
  database: SqlDatabase,
  characters: readonly string[],
): Promise<SearchCharacter[]> {
  return database.getAllAsync<SearchCharacter>(
    'SELECT character, folded, sounds FROM search_character WHERE character IN (SELECT value FROM json_each(?))',
    [JSON.stringify(characters)],
  );
}

/** Returns every character of the classical text, in both scripts. */
export const getClassicalCharacters = cacheByDatabase(async (database): Promise<ReadonlySet<string>> => {
  const row = await database.getFirstAsync<{ characters: string | null }>(
    "SELECT group_concat(character, '') AS characters FROM search_character WHERE is_classical",
    [],
  );
  return new Set(row?.characters ?? '');
});
