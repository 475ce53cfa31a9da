import type { StrokePair } from './stroke-matching';
import { STROKE_BYTE_COUNT } from './template-file';

/** Ridge regularization. Without it, a character of few strokes could be bent into another. */
const STIFFNESS = 12_000;

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function multiplyVectors(left: number[], right: number[]): number {
  return left.reduce((sum, value, index) => sum + value * right[index]!, 0);
}

/** Returns `templatePoints` under the affine map that brings its strokes closest to their fragments. */
export function fitTemplate(templatePoints: Uint8Array, pairs: readonly StrokePair[]): Uint8Array {
  if (pairs.length === 0) return templatePoints;
  const samples = { x: [] as number[], y: [] as number[], shiftX: [] as number[], shiftY: [] as number[] };
  for (const { strokeIndex, points } of pairs) {
    for (let offset = 0; offset < STROKE_BYTE_COUNT; offset += 2) {
      const x = templatePoints[strokeIndex * STROKE_BYTE_COUNT + offset]!;
      const y = templatePoints[strokeIndex * STROKE_BYTE_COUNT + offset + 1]!;
      samples.x.push(x);
      samples.y.push(y);
      samples.shiftX.push(points[offset]! - x);
      samples.shiftY.push(points[offset + 1]! - y);
    }
  }
  const centerX = calculateMean(samples.x);
  const centerY = calculateMean(samples.y);
  const centeredX = samples.x.map((x) => x - centerX);
  const centeredY = samples.y.map((y) => y - centerY);
  const sumXX = multiplyVectors(centeredX, centeredX) + STIFFNESS;
  const sumYY = multiplyVectors(centeredY, centeredY) + STIFFNESS;
  const sumXY = multiplyVectors(centeredX, centeredY);
  const determinant = sumXX * sumYY - sumXY * sumXY;

  const fittedPoints = new Uint8ClampedArray(templatePoints.length);
  [samples.shiftX, samples.shiftY].forEach((shifts, axis) => {
    const meanShift = calculateMean(shifts);
    const alongX = multiplyVectors(centeredX, shifts);
    const alongY = multiplyVectors(centeredY, shifts);
    const slopeX = (alongX * sumYY - alongY * sumXY) / determinant;
    const slopeY = (alongY * sumXX - alongX * sumXY) / determinant;
    for (let offset = 0; offset < templatePoints.length; offset += 2) {
      const shift =
        slopeX * (templatePoints[offset]! - centerX) + slopeY * (templatePoints[offset + 1]! - centerY);
      fittedPoints[offset + axis] = templatePoints[offset + axis]! + meanShift + shift;
    }
  });
  return new Uint8Array(fittedPoints.buffer);
}
