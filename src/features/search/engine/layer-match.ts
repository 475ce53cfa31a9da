import type { SearchLayer } from '@/corpus/search-index';
import type { OffsetRange } from '@/text/search-folding';

/** A match in one unit of a layer, which may run on into the following units. */
export interface LayerMatch {
  layer: SearchLayer;
  unitIndex: number;
  /** Sorted offsets in the layer's text. */
  ranges: OffsetRange[];
  /** Lower is shown first among the matches of a field. */
  rank: number;
  isPinyin?: boolean;
}

/** The ranks of matches without errors. */
export const RANK = {
  wholeUnit: 0,
  famousLine: 1,
  wholeWords: 2,
  /** One syllable of pinyin, or pinyin whose last syllable is incomplete; it may well be English. */
  ambiguousPinyin: 3,
  partOfWord: 4,
} as const;

/** Returns the unit that contains `offset`, by binary search. */
export function findUnitIndex({ offsets }: SearchLayer, offset: number): number {
  let low = 0;
  let high = offsets.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (offsets[middle]! <= offset) low = middle;
    else high = middle;
  }
  return low;
}

export function getPassageId({ layer, unitIndex }: LayerMatch): string {
  return layer.passageIds[layer.passageIndexes[unitIndex]!]!;
}

/** Returns the start of each occurrence of `substring`, including those that overlap. */
export function findOffsets(text: string, substring: string): number[] {
  const offsets: number[] = [];
  for (let offset = text.indexOf(substring); offset >= 0; offset = text.indexOf(substring, offset + 1)) {
    offsets.push(offset);
  }
  return offsets;
}

/** Sorts `ranges` and joins those that overlap or touch. */
export function mergeRanges(ranges: readonly OffsetRange[]): OffsetRange[] {
  const mergedRanges: OffsetRange[] = [];
  for (const { start, end } of [...ranges].sort((left, right) => left.start - right.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange.end) previousRange.end = Math.max(previousRange.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}
