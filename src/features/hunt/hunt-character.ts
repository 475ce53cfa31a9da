import { type CharacterLine, getCharacterLines, getClassicalForms } from '@/corpus/character-lines';
import type { Corpus, Script } from '@/corpus/types';
import { isHanCharacter } from '@/text/han';
import type { OffsetRange } from '@/text/search-folding';

export interface HuntResult {
  /** The forms of the character that the lines have. */
  forms: string[];
  lines: CharacterLine[];
}

/** Returns the character if `text` is exactly one Han code point, apart from surrounding spaces. */
export function parseHuntCharacter(text: string): string | undefined {
  // NFC turns a compatibility ideograph into the character that it duplicates.
  const character = text.trim().normalize('NFC');
  return isHanCharacter(character) ? character : undefined;
}

export async function huntCharacter(corpus: Corpus, character: string): Promise<HuntResult> {
  const forms = await getClassicalForms(corpus, character);
  return { forms, lines: await getCharacterLines(corpus, forms) };
}

/** Returns the line in `script`, with the range of each character that is one of `forms` in either script. */
export function highlightLine(line: CharacterLine, forms: readonly string[], script: Script) {
  const text = script === 'traditional' ? line.traditionalText : line.simplifiedText;
  const otherCharacters = Array.from(script === 'traditional' ? line.simplifiedText : line.traditionalText);
  const ranges: OffsetRange[] = [];
  let start = 0;
  Array.from(text).forEach((character, index) => {
    const end = start + character.length;
    if (forms.some((form) => form === character || form === otherCharacters[index]))
      ranges.push({ start, end });
    start = end;
  });
  return { text, ranges };
}
