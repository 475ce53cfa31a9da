import { isHanCharacter } from './han';

/** Symbols that are not sentence punctuation stay, so `a%b` and `a&b` differ from `ab`. */
const SIGNIFICANT_CHARACTER = /[a-z0-9%_\\&*#@+=$^|]/;
/** Stands for a supplementary Han character that has no folded form. No indexed text contains it. */
const UNKNOWN_CHARACTER = '\ufffd';

/** Maps a Han character to the one UTF-16 code unit that stands for all its scripts and variant forms. */
export type HanFolding = ReadonlyMap<string, string>;

/** Offsets from `start` up to and excluding `end`. */
export interface OffsetRange {
  start: number;
  end: number;
}

const normalizedForms = new Map<string, string[]>();

function normalizeCharacter(character: string): string[] {
  // normalize() calls into the platform on Hermes, which is too slow to repeat for every character.
  let form = normalizedForms.get(character);
  if (!form) {
    form = Array.from(character.normalize('NFKD').toLowerCase()).filter(
      (part) => SIGNIFICANT_CHARACTER.test(part) || isHanCharacter(part),
    );
    normalizedForms.set(character, form);
  }
  return form;
}

/** Returns the code points of `text` without case, width, diacritics, spaces and punctuation. */
export function normalizeSearchText(text: string): string[] {
  return Array.from(text).flatMap(normalizeCharacter);
}

/** Returns one code unit for each element of `normalizeSearchText(text)`. */
export function foldSearchText(text: string, hanFolding: HanFolding): string {
  return normalizeSearchText(text)
    .map((character) => hanFolding.get(character) ?? (character.length === 1 ? character : UNKNOWN_CHARACTER))
    .join('');
}

/** Converts sorted ranges of the folded form of `text` into UTF-16 ranges of `text`. */
export function unfoldRanges(text: string, foldedRanges: readonly OffsetRange[]): OffsetRange[] {
  const foldedEnd = foldedRanges.at(-1)?.end ?? 0;
  const sourceRanges: OffsetRange[] = [];
  let offset = 0;
  for (const character of text) {
    if (sourceRanges.length >= foldedEnd) break;
    const range = { start: offset, end: offset + character.length };
    sourceRanges.push(...normalizeCharacter(character).map(() => range));
    offset = range.end;
  }
  return foldedRanges.flatMap(({ start, end }) => {
    const first = sourceRanges[start];
    const last = sourceRanges[end - 1];
    return first && last ? { start: first.start, end: last.end } : [];
  });
}
