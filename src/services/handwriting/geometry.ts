import type { Point, Stroke } from '../handwriting-recognizer';

/** The side of the unit square, in standard deviations of the ink. */
const SQUARE_DEVIATIONS = 4;
/** The share of the wider axis in the scale of each axis. It keeps 一 flat and 日 narrower than 曰. */
const ASPECT_RETENTION = 0.2;

export function calculateDistance(from: Point, to: Point): number {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function calculateLength(stroke: Stroke): number {
  let length = 0;
  for (let index = 1; index < stroke.length; index += 1) {
    length += calculateDistance(stroke[index - 1]!, stroke[index]!);
  }
  return length;
}

/** Returns the mean and variance of one coordinate, integrated along the strokes. */
function calculateMoments(strokes: readonly Stroke[], axis: 0 | 1) {
  let totalLength = 0;
  let sum = 0;
  let squareSum = 0;
  for (const stroke of strokes) {
    for (let index = 1; index < stroke.length; index += 1) {
      const length = calculateDistance(stroke[index - 1]!, stroke[index]!);
      const from = stroke[index - 1]![axis];
      const to = stroke[index]![axis];
      totalLength += length;
      sum += (length * (from + to)) / 2;
      squareSum += (length * (from * from + from * to + to * to)) / 3;
    }
  }
  const mean = sum / totalLength;
  return { mean, variance: Math.max(0, squareSum / totalLength - mean * mean) };
}

/** Centers and scales the ink on the unit square by its moments. Ink without extent gives no strokes. */
export function normalizeStrokes(strokes: readonly Stroke[]): Stroke[] {
  const horizontal = calculateMoments(strokes, 0);
  const vertical = calculateMoments(strokes, 1);
  const maxVariance = Math.max(horizontal.variance, vertical.variance);
  if (!(maxVariance > 0 && Number.isFinite(maxVariance))) return [];

  const calculateSize = (variance: number) =>
    SQUARE_DEVIATIONS * Math.sqrt((1 - ASPECT_RETENTION) * variance + ASPECT_RETENTION * maxVariance);
  const width = calculateSize(horizontal.variance);
  const height = calculateSize(vertical.variance);
  return strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) =>
      stroke.map((point): Point => [
        0.5 + (point[0] - horizontal.mean) / width,
        0.5 + (point[1] - vertical.mean) / height,
      ]),
    );
}

function calculateSegmentDistance(point: Point, from: Point, to: Point): number {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  const projection =
    ((point[0] - from[0]) * deltaX + (point[1] - from[1]) * deltaY) /
    (deltaX * deltaX + deltaY * deltaY || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return calculateDistance(point, [from[0] + fraction * deltaX, from[1] + fraction * deltaY]);
}

/** Douglas-Peucker: keeps both ends, and the corners that lie more than `tolerance` off the line. */
export function simplifyStroke(stroke: Stroke, tolerance: number): Stroke {
  const first = stroke[0]!;
  const last = stroke[stroke.length - 1]!;
  let cornerIndex = 0;
  let maxDistance = tolerance;
  for (let index = 1; index < stroke.length - 1; index += 1) {
    const distance = calculateSegmentDistance(stroke[index]!, first, last);
    if (distance > maxDistance) {
      cornerIndex = index;
      maxDistance = distance;
    }
  }
  if (cornerIndex === 0) return [first, last];
  return [
    ...simplifyStroke(stroke.slice(0, cornerIndex + 1), tolerance),
    ...simplifyStroke(stroke.slice(cornerIndex), tolerance).slice(1),
  ];
}

/** Returns `pointCount` points at equal distances along `stroke`, which has two points or more. */
export function resampleStroke(stroke: Stroke, pointCount: number): Stroke {
  const step = calculateLength(stroke) / (pointCount - 1);
  const points: Point[] = [];
  let segmentEnd = 1;
  let segmentOffset = 0;
  let segmentLength = calculateDistance(stroke[0]!, stroke[1]!);
  for (let index = 0; index < pointCount; index += 1) {
    while (segmentOffset + segmentLength < index * step && segmentEnd < stroke.length - 1) {
      segmentOffset += segmentLength;
      segmentEnd += 1;
      segmentLength = calculateDistance(stroke[segmentEnd - 1]!, stroke[segmentEnd]!);
    }
    const from = stroke[segmentEnd - 1]!;
    const to = stroke[segmentEnd]!;
    const fraction = (index * step - segmentOffset) / (segmentLength || 1);
    points.push([from[0] + fraction * (to[0] - from[0]), from[1] + fraction * (to[1] - from[1])]);
  }
  return points;
}

const SIMPLIFICATION_TOLERANCE = 0.025;

/** Normalizes twice, because a trembling line weighs more in the moments than its simplified form. */
export function prepareStrokes(strokes: readonly Stroke[]): Stroke[] {
  return normalizeStrokes(
    normalizeStrokes(strokes).map((stroke) => simplifyStroke(stroke, SIMPLIFICATION_TOLERANCE)),
  );
}
