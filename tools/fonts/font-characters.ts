import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { getHanCharacters } from '../../src/text/han';
import { listFiles } from '../corpus/files';
import type { FontWeight } from './source-fonts';

const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
const PUNCTUATION = '，。！？；：、「」『』《》〈〉（）【】“”‘’—–…·～％〇○□\u3000';

/** The tables or columns that each weight displays. `*` is the whole table. */
const DISPLAYED_COLUMNS: Record<FontWeight, Record<string, string>> = {
  Regular: {
    classic: '*',
    section: '*',
    passage: '*',
    paragraph: 'vernacular, vernacular_simplified, english',
    line: 'text_traditional, text_simplified',
    reading_reason: '*',
    witness: '*',
    variant: '*',
    famous_line: '*',
    gloss: '*',
    occasion: '*',
  },
  SemiBold: {
    classic: '*',
    section: '*',
    passage: 'title_zh, title_zh_simplified, subtitle_zh, subtitle_zh_simplified, author, author_simplified',
    witness: '*',
    variant: 'lemma, variant_text',
    gloss: 'head, head_simplified',
    occasion: '*',
  },
};

function joinDistinctCharacters(texts: Iterable<string>): string {
  const characters = new Set<string>();
  for (const text of texts) for (const character of text) characters.add(character);
  return [...characters].sort().join('');
}

/** Returns the characters of the message catalogs, and the Han characters in the app's code. */
export function collectInterfaceCharacters(sourceDirectory: string): string {
  const readText = (filePath: string) => fs.readFileSync(filePath, 'utf8');
  const catalogs = listFiles(path.join(sourceDirectory, 'i18n/locales'), /\.po$/).map(readText);
  const code = listFiles(sourceDirectory, /(?<!\.test)\.tsx?$/).map(readText);
  return joinDistinctCharacters([
    PRINTABLE_ASCII,
    PUNCTUATION,
    ...catalogs,
    ...getHanCharacters(code.join('')),
  ]);
}

export function collectCorpusCharacters(databasePath: string, weight: FontWeight): string {
  const database = new Database(databasePath, { readonly: true });
  try {
    const texts = Object.entries(DISPLAYED_COLUMNS[weight]).flatMap(([table, columns]) =>
      database
        .prepare<[], unknown[]>(`SELECT ${columns} FROM ${table}`)
        .raw()
        .all()
        .map((row) => row.join('')),
    );
    return joinDistinctCharacters(texts);
  } finally {
    database.close();
  }
}
