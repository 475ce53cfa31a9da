import type { Point, Stroke } from '../../src/services/handwriting-recognizer';
import { calculateDistance, calculateLength, simplifyStroke } from '../../src/services/handwriting/geometry';

/** Returns a number from 0 up to 1. */
export type Random = () => number;

const MAX_HOOK_LENGTH = 0.2;
const HOOK_OMISSION_RATE = 0.5;
const MAX_REVERSIBLE_LENGTH = 0.45;
const REVERSAL_RATE = 0.05;

/** Returns a bell-shaped deviate with mean 0. */
function drawDeviate(random: Random, standardDeviation: number): number {
  return (random() + random() + random() - 1.5) * 2 * standardDeviation;
}

/** Returns a random linear map about `center`, followed by a random shift. */
function createAffineMap(random: Random, center: Point, skew: number, scale: number, shift: number) {
  const scaleX = 1 + drawDeviate(random, scale);
  const scaleY = 1 + drawDeviate(random, scale);
  const skewX = drawDeviate(random, skew);
  const skewY = drawDeviate(random, skew);
  const originX = center[0] + drawDeviate(random, shift);
  const originY = center[1] + drawDeviate(random, shift);
  return (point: Point): Point => {
    const x = point[0] - center[0];
    const y = point[1] - center[1];
    return [originX + scaleX * x + skewX * y, originY + skewY * x + scaleY * y];
  };
}

/** Returns a smooth map that changes the proportions between the components of a character. */
function createWarp(random: Random) {
  const [stretchX = 0, stretchY = 0, taperX = 0, taperY = 0] = [0.04, 0.04, 0.14, 0.14].map((deviation) =>
    drawDeviate(random, deviation),
  );
  return ([x, y]: Point): Point => {
    const taper = (x - 0.5) * (y - 0.5);
    return [
      x + stretchX * Math.sin(Math.PI * x) + taperX * taper,
      y + stretchY * Math.sin(Math.PI * y) + taperY * taper,
    ];
  };
}

function rotatePoint(point: Point, center: Point, angle: number): Point {
  const x = point[0] - center[0];
  const y = point[1] - center[1];
  return [
    center[0] + x * Math.cos(angle) - y * Math.sin(angle),
    center[1] + x * Math.sin(angle) + y * Math.cos(angle),
  ];
}

/** Straightens a stroke, sometimes drops its hook or reverses it, and moves it relative to the other strokes. */
function distortStroke(stroke: Stroke, random: Random): Stroke {
  const corners = simplifyStroke(stroke, 0.02 + 0.06 * random());
  const first = corners[0]!;
  const last = corners.at(-1)!;
  const hasHook = corners.length > 2 && calculateDistance(corners.at(-2)!, last) < MAX_HOOK_LENGTH;
  const center: Point = [(first[0] + last[0]) / 2, (first[1] + last[1]) / 2];
  const length = calculateLength(corners);
  // The shorter a stroke, the more its direction varies: a dot may be written flat or upright.
  const angle = drawDeviate(random, 0.1 / (length + 0.1));
  const points = hasHook && random() < HOOK_OMISSION_RATE ? corners.slice(0, -1) : [...corners];
  if (length < MAX_REVERSIBLE_LENGTH && random() < REVERSAL_RATE) points.reverse();
  return points
    .map((point) => rotatePoint(point, center, angle))
    .map(createAffineMap(random, center, 0.08, 0.16, 0.022))
    .map(([x, y]) => [x + drawDeviate(random, 0.01), y + drawDeviate(random, 0.01)]);
}

/** Moves and resizes the first strokes against the rest, as a radical varies against its neighbor. */
function distortComponents(strokes: readonly Stroke[], random: Random): Stroke[] {
  const splitIndex = Math.round(strokes.length * (0.2 + 0.6 * random()));
  return [strokes.slice(0, splitIndex), strokes.slice(splitIndex)].flatMap((component) => {
    const points = component.flat();
    const calculateCenter = (axis: 0 | 1) =>
      points.reduce((sum, point) => sum + point[axis], 0) / points.length;
    const moveComponent = createAffineMap(
      random,
      [calculateCenter(0), calculateCenter(1)],
      0.06,
      0.14,
      0.035,
    );
    return component.map((stroke) => stroke.map(moveComponent));
  });
}

function swapStrokes(strokes: readonly Stroke[], swapRate: number, random: Random): Stroke[] {
  const swappedStrokes: Stroke[] = [];
  for (const stroke of strokes) {
    swappedStrokes.splice(random() < swapRate ? -1 : swappedStrokes.length, 0, stroke);
  }
  return swappedStrokes;
}

function joinStrokes(strokes: readonly Stroke[], joinRate: number, random: Random): Stroke[] {
  const joinedStrokes: Stroke[] = [];
  for (const stroke of strokes) {
    const previousStroke = random() < joinRate ? joinedStrokes.pop() : undefined;
    joinedStrokes.push(previousStroke ? [...previousStroke, ...stroke] : stroke);
  }
  return joinedStrokes;
}

/** Imitates one handwritten instance of a character whose `strokes` are on the unit square. */
export function distortStrokes(strokes: readonly Stroke[], random: Random): Stroke[] {
  const warp = createWarp(random);
  const slant = createAffineMap(random, [0.5, 0.5], 0.08, 0.12, 0);
  const distortedStrokes = distortComponents(strokes, random).map((stroke) =>
    distortStroke(stroke, random).map(warp).map(slant),
  );
  const swapRate = random() < 0.5 ? 0.2 : 0;
  const joinRate = random() < 0.5 ? 0.6 * random() : 0;
  return joinStrokes(swapStrokes(distortedStrokes, swapRate, random), joinRate, random);
}
