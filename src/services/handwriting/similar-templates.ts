import type { Stroke } from '../handwriting-recognizer';
import { extractDirectionFeatures, projectFeatures, VECTOR_LENGTH } from './direction-features';
import type { Templates } from './template-file';

/**
 * Each stage keeps fewer vectors and reads more of their dimensions; the leading ones separate best.
 * `dimensionCount` must be a multiple of 4.
 */
const CLUSTER_STAGE = { dimensionCount: 32, keptCount: 48 };
const COARSE_STAGE = { dimensionCount: 24, keptCount: 400 };
const FINE_STAGE = { dimensionCount: VECTOR_LENGTH, keptCount: 80 };

export interface Neighbor {
  index: number;
  squaredDistance: number;
}

function keepNearest(neighbors: Neighbor[], count: number): Neighbor[] {
  return neighbors.sort((left, right) => left.squaredDistance - right.squaredDistance).slice(0, count);
}

/** Returns the rows of `vectors` among `indexes` that are nearest to `target`, the nearest first. */
function findNeighbors(
  vectors: Int8Array,
  indexes: number[],
  target: number[],
  { dimensionCount, keptCount }: typeof FINE_STAGE,
): Neighbor[] {
  const rowLength = target.length;
  let neighbors: Neighbor[] = [];
  let maxSquaredDistance = Infinity;
  for (let position = 0; position < indexes.length; position += 1) {
    const index = indexes[position]!;
    let offset = index * rowLength;
    let squaredDistance = 0;
    // Four dimensions per iteration: in an interpreter, the loop's tests cost as much as the arithmetic.
    for (
      let dimension = 0;
      dimension < dimensionCount && squaredDistance < maxSquaredDistance;
      dimension += 4
    ) {
      const first = target[dimension]! - vectors[offset]!;
      const second = target[dimension + 1]! - vectors[offset + 1]!;
      const third = target[dimension + 2]! - vectors[offset + 2]!;
      const fourth = target[dimension + 3]! - vectors[offset + 3]!;
      squaredDistance += first * first + second * second + third * third + fourth * fourth;
      offset += 4;
    }
    if (squaredDistance >= maxSquaredDistance) continue;
    neighbors.push({ index, squaredDistance });
    if (neighbors.length === 2 * keptCount) {
      neighbors = keepNearest(neighbors, keptCount);
      maxSquaredDistance = neighbors[keptCount - 1]!.squaredDistance;
    }
  }
  return keepNearest(neighbors, keptCount);
}

/** Returns the templates whose ink runs most like that of the prepared `strokes`, the most similar first. */
export function findSimilarTemplates(templates: Templates, strokes: readonly Stroke[]): Neighbor[] {
  const { projection, meanVector, vectors, centroids, clusterOffsets } = templates;
  const target = Array.from(projectFeatures(extractDirectionFeatures(strokes), projection), (value, index) =>
    Math.round(value - meanVector[index]!),
  );
  const clusterIndexes = Array.from({ length: clusterOffsets.length - 1 }, (_, index) => index);
  const memberIndexes: number[] = [];
  for (const { index } of findNeighbors(centroids, clusterIndexes, target, CLUSTER_STAGE)) {
    const end = clusterOffsets[index + 1]!;
    for (let member = clusterOffsets[index]!; member < end; member += 1) memberIndexes.push(member);
  }
  const coarseIndexes = findNeighbors(vectors, memberIndexes, target, COARSE_STAGE).map(({ index }) => index);
  return findNeighbors(vectors, coarseIndexes, target, FINE_STAGE);
}
