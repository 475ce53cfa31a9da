import { SEARCH_FIELDS, type SearchField } from '@/corpus/search-index';
import { findLiteralMatches } from '@/corpus/search-texts';
import type { Corpus } from '@/corpus/types';
import { normalizeSearchText } from '@/text/search-folding';

import { findCloseMatches } from './close-matches';
import { findExactMatches, findScatteredMatches } from './exact-matches';
import { getPassageId, type LayerMatch, RANK } from './layer-match';
import { type ParsedQuery, parseQuery, truncateQuery } from './parse-query';
import { findPinyinMatches } from './pinyin-matches';
import { loadHits, type SearchHit } from './search-hits';

export const PAGE_SIZE = 200;
/** With this many exact matches or more, close ones are not looked for. */
const ENOUGH_MATCH_COUNT = 5;
const MAX_CLOSE_MATCH_COUNT = 20;

const FIELD_ORDER: Record<SearchField, number> = {
  title: 0,
  alias: 1,
  author: 2,
  gloss: 3,
  text: 4,
  vernacular: 5,
  english: 6,
};

export interface SearchRequest {
  query: string;
  /** Undefined for all fields. */
  field?: SearchField;
  limit?: number;
}

export interface SearchResult {
  /** The first `limit` exact matches. */
  hits: SearchHit[];
  matchCount: number;
  closeHits: SearchHit[];
  /** The distinct passages of all exact matches and then of the close ones, in the order shown. */
  passageIds: string[];
}

/** Titles come first. After them, a doubtful match in any field follows the sure ones of every field. */
function sortMatches(matches: LayerMatch[]): LayerMatch[] {
  const isDoubtful = ({ layer, rank }: LayerMatch) => layer.field !== 'title' && rank >= RANK.ambiguousPinyin;
  const compareMatches = (left: LayerMatch, right: LayerMatch) =>
    FIELD_ORDER[left.layer.field] - FIELD_ORDER[right.layer.field] || left.rank - right.rank;
  return [
    ...matches.filter((match) => !isDoubtful(match)).sort(compareMatches),
    ...matches.filter(isDoubtful).sort(compareMatches),
  ];
}

function findMatches({ foldedText, layers, phoneticLayers, pinyin }: ParsedQuery): LayerMatch[] {
  return sortMatches([
    ...layers.flatMap((layer) => findExactMatches(layer, foldedText)),
    ...(pinyin ? phoneticLayers.flatMap((layer) => findPinyinMatches(layer, pinyin)) : []),
  ]);
}

function getUnitKey({ layer, unitIndex }: LayerMatch): string {
  return `${layer.id} ${unitIndex}`;
}

function findApproximateMatches(query: ParsedQuery, exactMatches: LayerMatch[]): LayerMatch[] {
  const { foldedTerms, layers, phoneticLayers, tokens } = query;
  const closeMatches = findCloseMatches(
    phoneticLayers.filter(({ field }) => field === 'text' || field === 'title'),
    tokens,
  );
  // The spaces of pinyin separate syllables, which are not English words to look for.
  const isPinyin = [...exactMatches, ...closeMatches].some((match) => match.isPinyin);
  const scatteredMatches =
    foldedTerms.length > 1 && !isPinyin
      ? layers.flatMap((layer) => findScatteredMatches(layer, foldedTerms))
      : [];
  scatteredMatches.sort((left, right) => left.rank - right.rank);

  const shownUnits = new Set(exactMatches.map(getUnitKey));
  return [...scatteredMatches, ...closeMatches]
    .filter((match) => {
      const isShown = shownUnits.has(getUnitKey(match));
      shownUnits.add(getUnitKey(match));
      return !isShown;
    })
    .slice(0, MAX_CLOSE_MATCH_COUNT);
}

async function searchLiterally(
  corpus: Corpus,
  query: string,
  fields: readonly SearchField[],
  limit: number,
): Promise<SearchResult> {
  const matches = query === '' ? [] : await findLiteralMatches(corpus, query, fields, limit);
  return {
    hits: matches.map((match) => ({ ...match, foldedRanges: [] })),
    matchCount: matches[0]?.matchCount ?? 0,
    closeHits: [],
    passageIds: [...new Set(matches.map(({ passageId }) => passageId))],
  };
}

export async function searchCorpus(corpus: Corpus, request: SearchRequest): Promise<SearchResult> {
  const { field, limit = PAGE_SIZE } = request;
  const query = truncateQuery(request.query).trim();
  const fields = field ? [field] : SEARCH_FIELDS;
  if (normalizeSearchText(query).length === 0) return searchLiterally(corpus, query, fields, limit);

  const parsedQuery = await parseQuery(corpus.database, query);
  const filteredQuery = {
    ...parsedQuery,
    layers: parsedQuery.layers.filter((layer) => fields.includes(layer.field)),
    phoneticLayers: parsedQuery.phoneticLayers.filter((layer) => fields.includes(layer.field)),
  };
  const matches = findMatches(filteredQuery);
  const closeMatches =
    matches.length < ENOUGH_MATCH_COUNT ? findApproximateMatches(filteredQuery, matches) : [];
  return {
    hits: await loadHits(corpus, matches.slice(0, limit)),
    matchCount: matches.length,
    closeHits: await loadHits(corpus, closeMatches),
    passageIds: [...new Set([...matches, ...closeMatches].map(getPassageId))],
  };
}
