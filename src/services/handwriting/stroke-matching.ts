import type { Drawing, Fragment, Segment } from './stroke-fragments';
import { STROKE_BYTE_COUNT, STROKE_POINT_COUNT } from './template-file';

/** Costs are in the units of quantized coordinates. They were fitted on half of the development samples. */
const POSITION_WEIGHT = 0.48;
const SHAPE_WEIGHT = 1.2;
const DIRECTION_WEIGHT = 11;
const REVERSAL_COST = 14;
const MISSING_STROKE_COST = 31;
const MISSING_LENGTH_COST = 0.04;
const OUT_OF_ORDER_COST = 2.2;
/** At this stroke length a difference in shape counts half; long strokes vary more. */
const HALF_SHAPE_LENGTH = 330;
/** At this stroke length a difference in direction counts half; a dot has hardly any direction. */
const HALF_DIRECTION_LENGTH = 38;

/** Strokes whose middles are farther apart, or whose directions agree less, are not compared. */
const MAX_MIDDLE_DISTANCE = 56;
const MIN_DIRECTION_COSINE = 0;
/** Below this cosine, an uncut stroke is compared as if drawn backward. */
const REVERSAL_COSINE = -0.6;

const MIDDLE_OFFSET = STROKE_POINT_COUNT - 1;
const LAST_OFFSET = STROKE_BYTE_COUNT - 2;

export interface StrokePair {
  strokeIndex: number;
  fragment: Fragment;
  /** The fragment's points in the direction of the template stroke. */
  points: number[];
  cost: number;
  /** Roughly what the pair saves against leaving both sides unmatched. */
  gain: number;
}

export interface StrokeMatch {
  cost: number;
  pairs: StrokePair[];
}

/** Appends the plausible pairs of one template stroke to `pairs`, and returns the cost of its absence. */
function collectPairs(
  pairs: StrokePair[],
  fragments: Fragment[],
  stroke: Uint8Array,
  strokeIndex: number,
): number {
  const pointCount = stroke.length / 2;
  const chordX = stroke[LAST_OFFSET]! - stroke[0]!;
  const chordY = stroke[LAST_OFFSET + 1]! - stroke[1]!;
  const length = Math.sqrt(chordX * chordX + chordY * chordY) || 1;
  const middleX = stroke[MIDDLE_OFFSET]!;
  const middleY = stroke[MIDDLE_OFFSET + 1]!;
  const maxSquaredGap = MAX_MIDDLE_DISTANCE ** 2;
  const missingCost = MISSING_STROKE_COST + MISSING_LENGTH_COST * length;
  const shapeWeight = SHAPE_WEIGHT / (1 + length / HALF_SHAPE_LENGTH);
  const directionWeight = DIRECTION_WEIGHT / (1 + HALF_DIRECTION_LENGTH / length);

  for (let fragmentIndex = 0; fragmentIndex < fragments.length; fragmentIndex += 1) {
    const fragment = fragments[fragmentIndex]!;
    const gapX = fragment.middleX - middleX;
    const gapY = fragment.middleY - middleY;
    if (gapX * gapX + gapY * gapY > maxSquaredGap) continue;
    const cosine = (fragment.directionX * chordX + fragment.directionY * chordY) / length;
    const isReversed = cosine < REVERSAL_COSINE && fragment.cutCost === 0;
    if (!isReversed && cosine < MIN_DIRECTION_COSINE) continue;
    const agreement = isReversed ? -cosine : cosine;

    // The mean displacement of the points is the error in position, and their spread the error in shape.
    const points = isReversed ? fragment.reversedPoints : fragment.points;
    let sumX = 0;
    let sumY = 0;
    let squareSum = 0;
    for (let offset = 0; offset <= LAST_OFFSET; offset += 2) {
      const deltaX = points[offset]! - stroke[offset]!;
      const deltaY = points[offset + 1]! - stroke[offset + 1]!;
      sumX += deltaX;
      sumY += deltaY;
      squareSum += deltaX * deltaX + deltaY * deltaY;
    }
    const squaredShift = sumX * sumX + sumY * sumY;
    const positionError = Math.sqrt(squaredShift) / pointCount;
    const shapeError = Math.sqrt(pointCount * squareSum - squaredShift) / pointCount;
    const directionCost = directionWeight * (1 - agreement) + (isReversed ? REVERSAL_COST : 0);
    const cost =
      POSITION_WEIGHT * positionError + shapeWeight * shapeError + directionCost + fragment.cutCost;
    const gain = missingCost + fragment.coverage - cost;
    if (gain > 0) pairs.push({ strokeIndex, fragment, points, cost, gain });
  }
  return missingCost;
}

/** Takes `sortedPairs` greedily, using each template stroke and each drawn segment at most once. */
function assignPairs(sortedPairs: StrokePair[], missingCosts: number[], segments: Segment[]): StrokeMatch {
  const isStrokeUsed = missingCosts.map(() => false);
  const isSegmentUsed = segments.map(() => false);
  const pairs: StrokePair[] = [];
  for (let index = 0; index < sortedPairs.length && pairs.length < missingCosts.length; index += 1) {
    const pair = sortedPairs[index]!;
    if (isStrokeUsed[pair.strokeIndex]) continue;
    const { startSegmentIndex, endSegmentIndex } = pair.fragment;
    const usedIndex = isSegmentUsed.indexOf(true, startSegmentIndex);
    if (usedIndex >= 0 && usedIndex < endSegmentIndex) continue;
    isStrokeUsed[pair.strokeIndex] = true;
    isSegmentUsed.fill(true, startSegmentIndex, endSegmentIndex);
    pairs.push(pair);
  }

  let cost = 0;
  pairs.sort((left, right) => left.fragment.startSegmentIndex - right.fragment.startSegmentIndex);
  pairs.forEach((pair, index) => {
    const isInOrder = index === 0 || pair.strokeIndex === pairs[index - 1]!.strokeIndex + 1;
    cost += isInOrder ? pair.cost : pair.cost + OUT_OF_ORDER_COST;
  });
  missingCosts.forEach((missingCost, index) => {
    if (!isStrokeUsed[index]) cost += missingCost;
  });
  segments.forEach((segment, index) => {
    // One segment between two matched fragments is the pen's path from one stroke to the next.
    const isJoin = segment.isInner && isSegmentUsed[index - 1] && isSegmentUsed[index + 1];
    if (!isSegmentUsed[index] && !isJoin) cost += segment.cost;
  });
  return { cost: cost / Math.sqrt(missingCosts.length), pairs };
}

/** Pairs the strokes of one template with fragments of the drawing, in any order. */
export function matchStrokes({ fragments, segments }: Drawing, templatePoints: Uint8Array): StrokeMatch {
  const pairs: StrokePair[] = [];
  const missingCosts: number[] = [];
  for (let offset = 0; offset < templatePoints.length; offset += STROKE_BYTE_COUNT) {
    const stroke = templatePoints.subarray(offset, offset + STROKE_BYTE_COUNT);
    missingCosts.push(collectPairs(pairs, fragments, stroke, missingCosts.length));
  }
  // The first order favors long fragments and the second accurate ones; each repairs errors of the other.
  const byGain = assignPairs(
    pairs.sort((left, right) => right.gain - left.gain),
    missingCosts,
    segments,
  );
  const byCost = assignPairs(
    pairs.sort((left, right) => left.cost - right.cost),
    missingCosts,
    segments,
  );
  return byGain.cost <= byCost.cost ? byGain : byCost;
}
