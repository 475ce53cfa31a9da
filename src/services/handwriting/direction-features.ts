import type { Point, Stroke } from '../handwriting-recognizer';
import { calculateDistance } from './geometry';

const GRID_SIZE = 8;
const DIRECTION_COUNT = 8;
export const FEATURE_COUNT = GRID_SIZE * GRID_SIZE * DIRECTION_COUNT;

/** Moves between strokes count as faint ink, so joined and separate strokes have similar features. */
const PEN_UP_WEIGHT = 0.35;
const SAMPLES_PER_CELL = 2;

function getGridPosition(coordinate: number): number {
  return Math.min(GRID_SIZE - 1.0001, Math.max(0, coordinate * GRID_SIZE - 0.5));
}

/** Spreads the segment's length over its two nearest directions and the cells around it. */
function addSegment(features: Float32Array, from: Point, to: Point, weight: number): void {
  const length = calculateDistance(from, to);
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  const direction = (Math.atan2(deltaY, deltaX) / (2 * Math.PI) + 1) * DIRECTION_COUNT;
  const lowerDirection = Math.floor(direction) % DIRECTION_COUNT;
  const upperDirection = (lowerDirection + 1) % DIRECTION_COUNT;
  const upperShare = direction % 1;
  const sampleCount = Math.ceil(length * GRID_SIZE * SAMPLES_PER_CELL);

  const sampleWeight = (weight * length) / sampleCount;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const fraction = (sampleIndex + 0.5) / sampleCount;
    const column = getGridPosition(from[0] + fraction * deltaX);
    const row = getGridPosition(from[1] + fraction * deltaY);
    const left = Math.floor(column);
    const top = Math.floor(row);
    for (let y = top; y <= top + 1; y += 1) {
      for (let x = left; x <= left + 1; x += 1) {
        const amount = sampleWeight * (1 - Math.abs(column - x)) * (1 - Math.abs(row - y));
        const cellOffset = (y * GRID_SIZE + x) * DIRECTION_COUNT;
        features[cellOffset + lowerDirection]! += amount * (1 - upperShare);
        features[cellOffset + upperDirection]! += amount * upperShare;
      }
    }
  }
}

/** Returns the square root of the ink in each direction of each grid cell, for prepared strokes. */
export function extractDirectionFeatures(strokes: readonly Stroke[]): Float32Array {
  const features = new Float32Array(FEATURE_COUNT);
  let previousPoint: Point | undefined;
  for (const stroke of strokes) {
    stroke.forEach((point, index) => {
      if (previousPoint) addSegment(features, previousPoint, point, index === 0 ? PEN_UP_WEIGHT : 1);
      previousPoint = point;
    });
  }
  for (let index = 0; index < FEATURE_COUNT; index += 1) features[index] = Math.sqrt(features[index]!);
  return features;
}

export const VECTOR_LENGTH = 96;

/** Multiplies `features` by `projection`, which has VECTOR_LENGTH weights for each feature. */
export function projectFeatures(features: Float32Array, projection: Float32Array): Float32Array {
  const vector = new Float32Array(VECTOR_LENGTH);
  for (let featureIndex = 0; featureIndex < FEATURE_COUNT; featureIndex += 1) {
    const feature = features[featureIndex]!;
    if (feature === 0) continue;
    const rowOffset = featureIndex * VECTOR_LENGTH;
    for (let index = 0; index < VECTOR_LENGTH; index += 1) {
      vector[index]! += feature * projection[rowOffset + index]!;
    }
  }
  return vector;
}
