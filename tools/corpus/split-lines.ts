import { containsHanCharacter, getHanCharacters } from '../../src/text/han';

export const MAX_LINE_LENGTH = 32;
const MIN_CLAUSE_LENGTH = 6;

/** A terminal mark with all closing punctuation after it. */
const SENTENCE_END = /[。！？][。！？」』》…，；、]*/g;
/** Clause boundaries, strongest first. */
const CLAUSE_ENDS = [/；[」』]*/g, /，[」』]*/g, /[：、][」』]*/g];

function countHanCharacters(text: string): number {
  return getHanCharacters(text).length;
}

function findEndOffsets(text: string, pattern: RegExp): number[] {
  return Array.from(text.matchAll(pattern), (match) => match.index + match[0].length);
}

/** Splits `sentence` recursively at the strongest clause boundary that is nearest to its middle. */
function splitLongSentence(sentence: string): string[] {
  const length = countHanCharacters(sentence);
  if (length <= MAX_LINE_LENGTH) return [sentence];
  for (const pattern of CLAUSE_ENDS) {
    const [boundary] = findEndOffsets(sentence, pattern)
      .map((offset) => {
        const leftLength = countHanCharacters(sentence.slice(0, offset));
        return { offset, shorterLength: Math.min(leftLength, length - leftLength) };
      })
      .filter(({ shorterLength }) => shorterLength >= MIN_CLAUSE_LENGTH)
      .sort((left, right) => right.shorterLength - left.shorterLength);
    if (boundary) {
      return [sentence.slice(0, boundary.offset), sentence.slice(boundary.offset)].flatMap(splitLongSentence);
    }
  }
  return [sentence];
}

/** Splits prose into lines whose concatenation is `text`. */
export function splitProseLines(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const end of findEndOffsets(text, SENTENCE_END)) {
    if (containsHanCharacter(text.slice(start, end)) && containsHanCharacter(text.slice(end))) {
      sentences.push(text.slice(start, end));
      start = end;
    }
  }
  return [...sentences, text.slice(start)].flatMap(splitLongSentence);
}
