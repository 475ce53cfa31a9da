import { getHanCharacters } from '../../src/text/han';
import type { Locator } from './content-schema';
import { ContentError } from './findings';

/** A range of Han characters; punctuation is not counted. */
export interface HanRange {
  start: number;
  length: number;
}

/** Returns each index at which `needle` starts in `characters`, overlapping matches included. */
export function findOccurrences(characters: string[], needle: string[]): number[] {
  const indexes: number[] = [];
  for (let start = 0; start + needle.length <= characters.length; start += 1) {
    if (needle.every((character, offset) => characters[start + offset] === character)) indexes.push(start);
  }
  return indexes;
}

function selectOccurrence(indexes: number[], description: string, occurrence?: number): number {
  if (indexes.length === 0) throw new ContentError(`${description} not found`);
  if (indexes.length > 1 && occurrence === undefined) {
    throw new ContentError(`${description} is ambiguous: it occurs ${indexes.length} times`);
  }
  const index = indexes[(occurrence ?? 1) - 1];
  if (index === undefined) {
    throw new ContentError(`${description} occurs ${indexes.length} times, but occurrence=${occurrence}`);
  }
  return index;
}

/** Finds `lemma` among the Han characters of `text`. With `context`, `occurrence` counts inside it. */
export function locateLemma(text: string, { lemma, context, occurrence }: Locator): HanRange {
  const characters = getHanCharacters(text);
  const lemmaCharacters = getHanCharacters(lemma);
  const length = lemmaCharacters.length;
  if (length === 0) throw new ContentError(`lemma "${lemma}" has no Han character`);
  if (context === undefined) {
    const indexes = findOccurrences(characters, lemmaCharacters);
    return { start: selectOccurrence(indexes, `lemma "${lemma}"`, occurrence), length };
  }
  const contextCharacters = getHanCharacters(context);
  const contextStart = selectOccurrence(
    findOccurrences(characters, contextCharacters),
    `context "${context}"`,
  );
  const offsets = findOccurrences(contextCharacters, lemmaCharacters);
  const offset = selectOccurrence(offsets, `lemma "${lemma}" in context "${context}"`, occurrence);
  return { start: contextStart + offset, length };
}
