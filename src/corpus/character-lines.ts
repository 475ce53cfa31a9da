import type { Corpus, LineReference } from './types';

export interface CharacterLine extends LineReference {
  traditionalText: string;
  /** Has one code point for each code point of `traditionalText`. */
  simplifiedText: string;
}

/**
 * Returns `character` itself if the classical text has it in either script, and otherwise the
 * variant forms of it that the text has: 爲 gives 為 and 为.
 */
export async function getClassicalForms({ database }: Corpus, character: string): Promise<string[]> {
  const rows = await database.getAllAsync<{ form: string }>(
    `SELECT character AS form FROM search_character
     WHERE is_classical AND folded = (SELECT folded FROM search_character WHERE character = ?)`,
    [character],
  );
  const forms = rows.map(({ form }) => form);
  return forms.includes(character) ? [character] : forms;
}

/** Returns, in reading order, the lines that have one of `characters` in either script. */
export async function getCharacterLines(
  { database }: Corpus,
  characters: string[],
): Promise<CharacterLine[]> {
  if (characters.length === 0) return [];
  const condition = characters.map(() => 'instr(text_traditional || text_simplified, ?)').join(' OR ');
  return database.getAllAsync<CharacterLine>(
    `SELECT passage_id AS passageId, line_index AS lineIndex,
       text_traditional AS traditionalText, text_simplified AS simplifiedText
     FROM passage CROSS JOIN line ON line.passage_id = passage.id
     WHERE ${condition} ORDER BY sort_order, line_index`,
    characters,
  );
}
