import { type OffsetRange, unfoldRanges } from '@/text/search-folding';

import { findOffsets, mergeRanges } from './layer-match';
import type { SearchHit } from './search-hits';

const ELLIPSIS = '…';
/** How many code units stay before the match, so that it is within the first row or two. */
const LEAD_LENGTH = { chinese: 10, english: 28 };
/** What a snippet must not start with: the rest of a word, half a surrogate pair, or punctuation. */
const PARTIAL_START = /^([a-z'’]+|[\udc00-\udfff])?[\s,.;:!?，。；：！？、」』）》]*/i;

export interface Snippet {
  text: string;
  ranges: OffsetRange[];
}

function findHighlights({ text, foldedRanges }: SearchHit, query: string): OffsetRange[] {
  if (foldedRanges.length > 0) return mergeRanges(unfoldRanges(text, mergeRanges(foldedRanges)));
  const literal = query.trim();
  return mergeRanges(findOffsets(text, literal).map((start) => ({ start, end: start + literal.length })));
}

/** Returns the text of `hit` from shortly before its match, with the ranges to highlight. */
export function createSnippet(hit: SearchHit, query: string): Snippet {
  const text = hit.text.replace(/\n/g, ' ');
  const ranges = findHighlights(hit, query);
  const matchStart = ranges[0]?.start ?? 0;
  const leadLength = hit.field === 'english' ? LEAD_LENGTH.english : LEAD_LENGTH.chinese;
  const isLabel = !['text', 'vernacular', 'english'].includes(hit.field);
  if (isLabel || matchStart <= 1.5 * leadLength) return { text, ranges };

  const lead = text.slice(matchStart - leadLength, matchStart).replace(PARTIAL_START, '');
  const shift = ELLIPSIS.length + lead.length - matchStart;
  return {
    text: ELLIPSIS + lead + text.slice(matchStart),
    ranges: ranges.map(({ start, end }) => ({ start: start + shift, end: end + shift })),
  };
}
