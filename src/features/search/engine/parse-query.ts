import {
  getChineseLayers,
  getEnglishLayers,
  getPhoneticLayers,
  getSearchCharacters,
  getSyllabary,
  type SearchLayer,
  type Syllabary,
} from '@/corpus/search-index';
import type { SqlDatabase } from '@/services/sql-database';
import { isHanCharacter } from '@/text/han';
import { foldSearchText, normalizeSearchText } from '@/text/search-folding';

import type { QueryToken } from './align-tokens';
import { divideIntoSounds, parsePinyinQuery, type PinyinQuery } from './pinyin-matches';

export const MAX_QUERY_LENGTH = 200;
/** Shorter pinyin with an error resembles too many lines. */
const MIN_CLOSE_PINYIN_LENGTH = 4;

export function truncateQuery(query: string): string {
  return Array.from(query).slice(0, MAX_QUERY_LENGTH).join('');
}

export interface ParsedQuery {
  foldedText: string;
  /** The parts of the query between spaces. */
  foldedTerms: string[];
  /** The layers in the query's language. */
  layers: SearchLayer[];
  /** The layers that have readings. */
  phoneticLayers: SearchLayer[];
  pinyin?: PinyinQuery;
  /** The input of close matching; empty for English. */
  tokens: QueryToken[];
}

function createToken({ homophonesBySound }: Syllabary, sounds: string, character?: string): QueryToken {
  const homophones = Array.from(sounds, (sound) => homophonesBySound.get(sound)).join('');
  return { character, sound: sounds.charAt(0), homophones };
}

async function parseChineseQuery(database: SqlDatabase, hanCharacters: string[]) {
  const syllabary = await getSyllabary(database);
  const rows = await getSearchCharacters(database, hanCharacters);
  const hanFolding = new Map(rows.map(({ character, folded }) => [character, folded]));
  const soundsByCharacter = new Map(rows.map(({ character, sounds }) => [character, sounds]));
  const tokens = hanCharacters.map((character) =>
    createToken(syllabary, soundsByCharacter.get(character) ?? '', foldSearchText(character, hanFolding)),
  );
  return { hanFolding, tokens, layers: await getChineseLayers(database) };
}

async function parseLatinQuery(database: SqlDatabase, query: string) {
  const pinyin = parsePinyinQuery(query, await getSyllabary(database));
  const sounds = divideIntoSounds(pinyin) ?? '';
  const tokens =
    sounds.length < MIN_CLOSE_PINYIN_LENGTH ? [] : Array.from(sounds, (sound) => createToken(pinyin, sound));
  return { hanFolding: new Map<string, string>(), tokens, pinyin, layers: await getEnglishLayers(database) };
}

/** A query with a Han character is Chinese; any other may be English or pinyin. */
export async function parseQuery(database: SqlDatabase, query: string): Promise<ParsedQuery> {
  const hanCharacters = normalizeSearchText(query).filter(isHanCharacter);
  const { hanFolding, ...parsedQuery } =
    hanCharacters.length > 0
      ? await parseChineseQuery(database, hanCharacters)
      : await parseLatinQuery(database, query);
  const foldedTerms = query.split(/\s+/).map((term) => foldSearchText(term, hanFolding));
  return {
    ...parsedQuery,
    foldedText: foldedTerms.join(''),
    foldedTerms: [...new Set(foldedTerms)].filter((term) => term !== ''),
    phoneticLayers: await getPhoneticLayers(database),
  };
}
