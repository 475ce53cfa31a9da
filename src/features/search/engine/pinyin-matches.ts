import type { SearchLayer, Syllabary } from '@/corpus/search-index';
import { normalizeSyllable, spellPinyin } from '@/text/pinyin-spelling';
import type { OffsetRange } from '@/text/search-folding';

import { groupRangesByUnit } from './exact-matches';
import { findOffsets, type LayerMatch, RANK } from './layer-match';

const MAX_SYLLABLE_LENGTH = 'zhuang'.length;
const ANCHOR_SYLLABLE_COUNT = 2;

/** Unspaced pinyin has several readings (`xian`, `xi an`), so the corpus decides how it divides. */
export interface PinyinQuery extends Syllabary {
  letters: string;
  /** For each offset of `letters`, the end of its word. No syllable crosses a typed separator. */
  wordEnds: number[];
}

export function parsePinyinQuery(query: string, syllabary: Syllabary): PinyinQuery {
  let letters = '';
  const wordEnds: number[] = [];
  for (const word of spellPinyin(query).match(/[a-z]+/g) ?? []) {
    letters += word;
    wordEnds.push(...Array.from(word, () => letters.length));
  }
  return { ...syllabary, letters, wordEnds };
}

/** Returns the syllables that can start at `offset`, the longest first. */
function listSyllables({ letters, wordEnds, soundsBySpelling }: PinyinQuery, offset: number) {
  const syllables: { sound: string; end: number }[] = [];
  for (let end = Math.min(wordEnds[offset] ?? 0, offset + MAX_SYLLABLE_LENGTH); end > offset; end -= 1) {
    const sound = soundsBySpelling.get(normalizeSyllable(letters.slice(offset, end)));
    if (sound) syllables.push({ sound, end });
  }
  return syllables;
}

/** Returns the sound codes of the division into the fewest syllables; undefined if there is none. */
export function divideIntoSounds(query: PinyinQuery): string | undefined {
  const soundsByOffset = new Map([[query.letters.length, '']]);
  for (let offset = query.letters.length - 1; offset >= 0; offset -= 1) {
    for (const { sound, end } of listSyllables(query, offset)) {
      const remainder = soundsByOffset.get(end);
      const bestLength = soundsByOffset.get(offset)?.length ?? Infinity;
      if (remainder !== undefined && remainder.length + 1 < bestLength) {
        soundsByOffset.set(offset, sound + remainder);
      }
    }
  }
  return soundsByOffset.get(0);
}

/** Returns the sound codes with which a match can begin. */
function listAnchors(query: PinyinQuery, offset = 0, anchor = ''): string[] {
  if (anchor.length === ANCHOR_SYLLABLE_COUNT || offset === query.letters.length) return [anchor];
  return listSyllables(query, offset).flatMap(({ sound, end }) => listAnchors(query, end, anchor + sound));
}

/** Reads `sounds` from `start` for as long as they spell the query. */
function matchSounds(query: PinyinQuery, sounds: string, start: number) {
  const { letters, wordEnds, spellingsBySound } = query;
  let offset = 0;
  for (let end = start + 1; ; end += 1) {
    const spelling = spellingsBySound.get(sounds.charAt(end - 1));
    if (!spelling) return undefined;
    const typedSpelling = normalizeSyllable(
      letters.slice(offset, Math.min(wordEnds[offset]!, offset + spelling.length)),
    );
    offset += typedSpelling.length;
    const isComplete = typedSpelling === spelling;
    if (offset === letters.length && spelling.startsWith(typedSpelling)) return { start, end, isComplete };
    if (!isComplete) return undefined;
  }
}

function createMatches(layer: SearchLayer, ranges: OffsetRange[], minRank: number): LayerMatch[] {
  ranges.sort((left, right) => left.start - right.start);
  const matches = groupRangesByUnit(layer, ranges);
  for (const match of matches) {
    match.isPinyin = true;
    // The fraction keeps whole and famous lines first among the demoted matches.
    if (minRank > 0) match.rank = minRank + match.rank / RANK.partOfWord;
  }
  return matches;
}

/** A last syllable that is still being typed matches only where no complete reading does. */
export function findPinyinMatches(layer: SearchLayer, query: PinyinQuery): LayerMatch[] {
  if (query.letters === '') return [];
  const anchors = listAnchors(query);
  const ranges = anchors
    .flatMap((anchor) => findOffsets(layer.sounds, anchor))
    .flatMap((start) => matchSounds(query, layer.sounds, start) ?? []);
  const completeRanges = ranges.filter(({ isComplete }) => isComplete);
  if (completeRanges.length === 0) return createMatches(layer, ranges, RANK.ambiguousPinyin);

  // `xian` is first of all one syllable, though it also matches `xi an`.
  const isOneSyllable = anchors.some((anchor) => anchor.length === 1);
  return createMatches(layer, completeRanges, isOneSyllable ? RANK.ambiguousPinyin : 0);
}
