import type { Point, Stroke } from '../handwriting-recognizer';
import { calculateDistance, calculateLength, resampleStroke } from './geometry';
import { quantizeCoordinate, STROKE_POINT_COUNT } from './template-file';

const MAX_FRAGMENT_SEGMENT_COUNT = 4;

/** Costs are in the units of quantized coordinates. They were fitted on half of the development samples. */
const EXTRA_STROKE_COST = 41;
const EXTRA_LENGTH_COST = 17;
const CUT_COST = 1.4;
/** The share of a segment's cost that rewards covering it. An inner segment may be only a join. */
const COVERAGE_SHARE = { outer: 0.55, inner: 0.15 };

/** The straight part of a drawn stroke between two corners. */
export interface Segment {
  /** The cost of leaving it unmatched. */
  cost: number;
  /** True unless it is the first or last of its stroke. */
  isInner: boolean;
}

/** A run of segments that may be one stroke of the character: a whole drawn stroke, or a part of one. */
export interface Fragment {
  startSegmentIndex: number;
  endSegmentIndex: number;
  /** Quantized x and y of STROKE_POINT_COUNT points. */
  points: number[];
  reversedPoints: number[];
  middleX: number;
  middleY: number;
  /** The unit vector from its first point to its last. */
  directionX: number;
  directionY: number;
  /** The cost of cutting it out of a longer stroke. */
  cutCost: number;
  coverage: number;
}

export interface Drawing {
  segments: Segment[];
  fragments: Fragment[];
}

function listSegments(stroke: Stroke): Segment[] {
  const strokeLength = calculateLength(stroke);
  return stroke.slice(1).map((point, index) => {
    const length = calculateDistance(stroke[index]!, point);
    const strokeShare = strokeLength > 0 ? length / strokeLength : 1;
    return {
      cost: EXTRA_STROKE_COST * strokeShare + EXTRA_LENGTH_COST * length,
      isInner: index > 0 && index < stroke.length - 2,
    };
  });
}

function describeShape(corners: Stroke) {
  const samples = resampleStroke(corners, STROKE_POINT_COUNT).map((point): Point => [
    quantizeCoordinate(point[0]),
    quantizeCoordinate(point[1]),
  ]);
  const first = samples[0]!;
  const middle = samples[samples.length >> 1]!;
  const last = samples[samples.length - 1]!;
  const chordLength = calculateDistance(first, last) || 1;
  return {
    points: samples.flat(),
    reversedPoints: [...samples].reverse().flat(),
    middleX: middle[0],
    middleY: middle[1],
    directionX: (last[0] - first[0]) / chordLength,
    directionY: (last[1] - first[1]) / chordLength,
  };
}

function calculateCoverage(segments: Segment[]): number {
  return segments.reduce(
    (sum, { cost, isInner }) => sum + cost * COVERAGE_SHARE[isInner ? 'inner' : 'outer'],
    0,
  );
}

/** Lists every way to cut prepared strokes at their corners, since the writer may have joined several. */
export function analyzeDrawing(strokes: readonly Stroke[]): Drawing {
  const drawing: Drawing = { segments: [], fragments: [] };
  for (const stroke of strokes) {
    const segments = listSegments(stroke);
    for (let start = 0; start < segments.length; start += 1) {
      for (let end = start + 1; end <= segments.length; end += 1) {
        const cutCount = Number(start > 0) + Number(end < segments.length);
        if (cutCount > 0 && end - start > MAX_FRAGMENT_SEGMENT_COUNT) continue;
        drawing.fragments.push({
          startSegmentIndex: drawing.segments.length + start,
          endSegmentIndex: drawing.segments.length + end,
          ...describeShape(stroke.slice(start, end + 1)),
          cutCost: cutCount * CUT_COST,
          coverage: calculateCoverage(segments.slice(start, end)),
        });
      }
    }
    drawing.segments.push(...segments);
  }
  return drawing;
}
