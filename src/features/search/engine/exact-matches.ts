import { type SearchLayer, UNIT_SEPARATOR } from '@/corpus/search-index';
import type { OffsetRange } from '@/text/search-folding';

import { findOffsets, findUnitIndex, type LayerMatch, RANK } from './layer-match';

/** Chinese has no word boundaries, so every offset in it counts as one. */
function isWordBoundary({ language, casedText }: SearchLayer, offset: number): boolean {
  const character = casedText.charAt(offset);
  return language === 'zh' || character < 'a' || character > 'z';
}

function rankRange(layer: SearchLayer, unitIndex: number, { start, end }: OffsetRange): number {
  if (!isWordBoundary(layer, start) || !isWordBoundary(layer, end)) return RANK.partOfWord;
  const isWholeUnit =
    start === layer.offsets[unitIndex] &&
    (end === layer.offsets[unitIndex + 1] || layer.text[end] === UNIT_SEPARATOR);
  if (isWholeUnit) return RANK.wholeUnit;
  return layer.famousUnitIndexes.has(unitIndex) ? RANK.famousLine : RANK.wholeWords;
}

/** Returns one match for each unit in which one of the sorted `ranges` starts. */
export function groupRangesByUnit(layer: SearchLayer, ranges: readonly OffsetRange[]): LayerMatch[] {
  const matches: LayerMatch[] = [];
  let match: LayerMatch | undefined;
  for (const range of ranges) {
    if (!match || range.start >= layer.offsets[match.unitIndex + 1]!) {
      match = { layer, unitIndex: findUnitIndex(layer, range.start), ranges: [], rank: Infinity };
      matches.push(match);
    }
    const rank = rankRange(layer, match.unitIndex, range);
    // Where "art" is a word of the unit, the "art" in "heart" is not highlighted.
    if (rank < match.rank) {
      match.rank = rank;
      match.ranges = [];
    }
    if (rank === match.rank) match.ranges.push(range);
  }
  return matches;
}

export function findExactMatches(layer: SearchLayer, foldedQuery: string): LayerMatch[] {
  const ranges = findOffsets(layer.text, foldedQuery).map((start) => ({
    start,
    end: start + foldedQuery.length,
  }));
  return groupRangesByUnit(layer, ranges);
}

/** Returns the units that have every one of `foldedTerms` at the start of a word, in any order. */
export function findScatteredMatches(layer: SearchLayer, foldedTerms: readonly string[]): LayerMatch[] {
  // The longest term is likely the rarest, so the others are looked for only in its units.
  const [longestTerm = '', ...otherTerms] = [...foldedTerms].sort(
    (left, right) => right.length - left.length,
  );
  return findExactMatches(layer, longestTerm).flatMap(({ unitIndex }) => {
    const unitStart = layer.offsets[unitIndex]!;
    const unitText = layer.text.slice(unitStart, layer.offsets[unitIndex + 1]);
    const ranges: OffsetRange[] = [];
    for (const term of [longestTerm, ...otherTerms]) {
      const offset = findOffsets(unitText, term).find((start) => isWordBoundary(layer, unitStart + start));
      if (offset === undefined) return [];
      ranges.push({ start: unitStart + offset, end: unitStart + offset + term.length });
    }
    // The shorter the unit, the closer together the terms are.
    return { layer, unitIndex, ranges, rank: unitText.length };
  });
}
