import { type SearchLayer, UNIT_SEPARATOR } from '@/corpus/search-index';

import { type Alignment, alignTokens, ERROR_COST, type QueryToken } from './align-tokens';
import { findOffsets, findUnitIndex, type LayerMatch } from './layer-match';

const MIN_TOKEN_COUNT = 2;
const MAX_SEED_COUNT = 12;
/** A pair of sounds is weaker evidence than a pair of characters that is equally rare. */
const SOUND_SEED_WEIGHT = 0.5;
/** How far missing and extra characters can shift one part of a quotation against another. */
const MAX_SHIFT = 2;
/** Candidates with a smaller share of the best candidate's votes are not aligned. */
const MIN_VOTE_SHARE = 0.35;
/** Bounds the work of alignment, in cells of the edit distance matrices. */
const CELL_BUDGET = 24_000;
const MIN_CANDIDATE_COUNT = 3;
/** Matches that cost this much more than the best one are noise beside it. */
const MAX_COST_SPREAD = 1.4 * ERROR_COST;
const FAMOUS_LINE_BONUS = 2;
const MIN_SIMILAR_SHARE = 0.6;

/** A location at which the query may start. */
interface Candidate {
  layer: SearchLayer;
  minStart: number;
  maxStart: number;
  votes: number;
}

/**
 * Each adjacent pair of tokens votes for the offsets at which the query would start if the pair were
 * right, with more weight the rarer it is. Two errors leave at least one pair of a six-character line.
 */
function collectVotes(layer: SearchLayer, tokens: readonly QueryToken[]): Map<number, number> {
  const votesByStart = new Map<number, number>();

  function addVotes(text: string, seed: string, tokenIndex: number, weight: number): void {
    const offsets = seed.length === 2 ? findOffsets(text, seed) : [];
    const votes = weight * Math.log(text.length / offsets.length);
    for (const offset of offsets) {
      votesByStart.set(offset - tokenIndex, (votesByStart.get(offset - tokenIndex) ?? 0) + votes);
    }
  }

  const step = Math.ceil((tokens.length - 1) / MAX_SEED_COUNT);
  for (let index = 0; index < tokens.length - 1; index += step) {
    const pair = tokens.slice(index, index + 2);
    addVotes(layer.text, pair.map(({ character }) => character ?? '').join(''), index, 1);
    addVotes(layer.sounds, pair.map(({ sound }) => sound).join(''), index, SOUND_SEED_WEIGHT);
  }
  return votesByStart;
}

/** Pools the votes of nearby offsets. */
function listCandidates(layer: SearchLayer, votesByStart: Map<number, number>): Candidate[] {
  const candidates: Candidate[] = [];
  let candidate: Candidate | undefined;
  for (const start of Int32Array.from(votesByStart.keys()).sort()) {
    if (!candidate || start - candidate.minStart > 2 * MAX_SHIFT) {
      candidate = { layer, minStart: start, maxStart: start, votes: 0 };
      candidates.push(candidate);
    }
    candidate.maxStart = start;
    candidate.votes += votesByStart.get(start)!;
  }
  return candidates;
}

/** Allows two errors, or a third of a long query. Three characters or fewer allow only homophones. */
function isCloseEnough({ errorCost, similarCount }: Alignment, tokenCount: number): boolean {
  if (tokenCount <= 3) return errorCost < ERROR_COST;
  return (
    errorCost <= Math.max(2, tokenCount / 3) * ERROR_COST && similarCount >= MIN_SIMILAR_SHARE * tokenCount
  );
}

/** Returns the text from `start` to `end`, cut to the passage or label that its middle is in. */
function getWindow({ text }: SearchLayer, start: number, end: number) {
  const middle = Math.max(0, (start + end) >> 1);
  const before = text.slice(Math.max(0, start), middle).split(UNIT_SEPARATOR).at(-1)!;
  const after = text.slice(middle, end).split(UNIT_SEPARATOR)[0]!;
  return { windowStart: middle - before.length, windowText: before + after };
}

function matchCandidate(layer: SearchLayer, tokens: readonly QueryToken[], start: number, margin: number) {
  const { windowStart, windowText } = getWindow(layer, start - margin, start + tokens.length + margin);
  const windowEnd = windowStart + windowText.length;
  const lineBoundaries = layer.text[windowEnd] === UNIT_SEPARATOR ? [windowText.length] : [];
  for (let index = findUnitIndex(layer, windowStart); layer.offsets[index]! <= windowEnd; index += 1) {
    if (layer.offsets[index]! >= windowStart) lineBoundaries.push(layer.offsets[index]! - windowStart);
  }
  const alignment = alignTokens(tokens, windowText, lineBoundaries);
  if (!isCloseEnough(alignment, tokens.length)) return undefined;

  // Where only the sounds agree, the whole aligned text is highlighted.
  const { equalOffsets, cost } = alignment;
  const windowRanges =
    equalOffsets.length > 0 ? equalOffsets.map((at) => ({ start: at, end: at + 1 })) : [alignment];
  const ranges = windowRanges.map((range) => ({
    start: windowStart + range.start,
    end: windowStart + range.end,
  }));
  const unitIndex = findUnitIndex(layer, ranges[0]!.start);
  const rank = layer.famousUnitIndexes.has(unitIndex) ? cost - FAMOUS_LINE_BONUS : cost;
  return { layer, unitIndex, ranges, rank, isPinyin: tokens[0]?.character === undefined };
}

/** Returns the units that differ from `tokens` by a few wrong, missing, extra or same-sounding characters. */
export function findCloseMatches(
  layers: readonly SearchLayer[],
  tokens: readonly QueryToken[],
): LayerMatch[] {
  if (tokens.length < MIN_TOKEN_COUNT) return [];
  const margin = MAX_SHIFT + Math.floor(tokens.length / 8);
  const cellCount = tokens.length * (tokens.length + 2 * margin);
  const candidates = layers.flatMap((layer) => listCandidates(layer, collectVotes(layer, tokens)));
  const maxVotes = candidates.reduce((max, { votes }) => Math.max(max, votes), 0);

  const matches = candidates
    .filter(({ votes }) => votes >= MIN_VOTE_SHARE * maxVotes)
    .sort((left, right) => right.votes - left.votes)
    .slice(0, Math.max(MIN_CANDIDATE_COUNT, CELL_BUDGET / cellCount))
    .flatMap(
      ({ layer, minStart, maxStart }) =>
        matchCandidate(layer, tokens, (minStart + maxStart) >> 1, margin) ?? [],
    )
    .sort((left, right) => left.rank - right.rank);
  return matches.filter(({ rank }) => rank <= matches[0]!.rank + MAX_COST_SPREAD);
}
