import type { SearchField, SearchLayer } from '@/corpus/search-index';
import { getUnitTexts, type UnitText } from '@/corpus/search-texts';
import type { BilingualText, Corpus, LineReference } from '@/corpus/types';
import type { OffsetRange } from '@/text/search-folding';

import { findUnitIndex, getPassageId, type LayerMatch } from './layer-match';

export interface SearchHit extends LineReference {
  field: SearchField;
  /** The matched line, paragraph or label in the learner's script, with any that the match runs into. */
  text: string;
  /** Offsets in the folded form of `text`. Empty for a literal match, which folding would erase. */
  foldedRanges: OffsetRange[];
  /** The reading of `text`, for a gloss and for a match by pinyin. */
  pinyin?: string;
  meaning?: BilingualText;
}

/** Returns the match's own unit and those that it runs into. */
function listUnitIndexes({ layer, unitIndex, ranges }: LayerMatch): number[] {
  const end = ranges[ranges.length - 1]!.end;
  if (end <= layer.offsets[unitIndex + 1]!) return [unitIndex];
  const unitCount = findUnitIndex(layer, end - 1) - unitIndex + 1;
  return Array.from({ length: unitCount }, (_, index) => unitIndex + index);
}

function createHit(match: LayerMatch, unitTexts: UnitText[]): SearchHit {
  const { layer, unitIndex, ranges, isPinyin } = match;
  const unitStart = layer.offsets[unitIndex]!;
  const { meaningZh, meaningEn } = unitTexts[0]!;
  const meaning = meaningZh && meaningEn ? { zh: meaningZh, en: meaningEn } : undefined;
  return {
    field: layer.field,
    passageId: getPassageId(match),
    lineIndex: layer.lineIndexes[unitIndex]!,
    text: unitTexts.map(({ text }) => text).join(layer.language === 'en' ? ' ' : ''),
    foldedRanges: ranges.map(({ start, end }) => ({ start: start - unitStart, end: end - unitStart })),
    pinyin: isPinyin || meaning ? unitTexts.map(({ pinyin }) => pinyin).join(' ') : undefined,
    meaning,
  };
}

/** Reads the displayed text of `matches`, with one query for each layer. */
export async function loadHits(corpus: Corpus, matches: readonly LayerMatch[]): Promise<SearchHit[]> {
  const remainingTexts = new Map<SearchLayer, UnitText[]>();
  for (const layer of new Set(matches.map((match) => match.layer))) {
    const unitIndexes = matches.filter((match) => match.layer === layer).flatMap(listUnitIndexes);
    remainingTexts.set(layer, await getUnitTexts(corpus, layer, unitIndexes));
  }
  return matches.map((match) =>
    createHit(match, remainingTexts.get(match.layer)!.splice(0, listUnitIndexes(match).length)),
  );
}
