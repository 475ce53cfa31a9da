import { kmeans } from 'ml-kmeans';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Stroke } from '../../src/services/handwriting-recognizer';
import {
  extractDirectionFeatures,
  projectFeatures,
  VECTOR_LENGTH,
} from '../../src/services/handwriting/direction-features';
import { prepareStrokes, resampleStroke } from '../../src/services/handwriting/geometry';
import {
  quantizeCoordinate,
  STROKE_BYTE_COUNT,
  STROKE_POINT_COUNT,
  type Templates,
} from '../../src/services/handwriting/template-file';
import { calculateMean, subtractVector, trainProjection } from './discriminant-analysis';
import { distortStrokes } from './distort-strokes';
import { readMedians } from './stroke-data';

const RANDOM_SEED = 1;
const SAMPLES_PER_CHARACTER = 20;
const DEVIATIONS_PER_CHARACTER = 2;
const TEMPLATES_PER_CLUSTER = 48;
const CLUSTERING_ITERATION_COUNT = 8;
const MAX_INT8 = 127;

function sampleFeatures(glyphs: readonly Stroke[][]) {
  const generator = xoroshiro128plus(RANDOM_SEED);
  const random = () => uniformFloat64(generator);
  const deviations: Float32Array[] = [];
  const classMeans = glyphs.map((strokes) => {
    const samples = Array.from({ length: SAMPLES_PER_CHARACTER }, () =>
      extractDirectionFeatures(prepareStrokes(distortStrokes(strokes, random))),
    );
    const mean = calculateMean(samples);
    deviations.push(
      ...samples.slice(0, DEVIATIONS_PER_CHARACTER).map((sample) => subtractVector(sample, mean)),
    );
    return mean;
  });
  return { classMeans, deviations };
}

/** Projects `classMeans`, and scales the projection so that every vector fits int8. */
function quantizeVectors(classMeans: readonly Float32Array[], projection: Float32Array) {
  const projectedMeans = classMeans.map((mean) => projectFeatures(mean, projection));
  const meanVector = calculateMean(projectedMeans);
  const vectors = projectedMeans.map((vector) => [...subtractVector(vector, meanVector)]);
  const scale = MAX_INT8 / vectors.flat().reduce((max, value) => Math.max(max, Math.abs(value)), 0);
  return {
    projection: projection.map((weight) => weight * scale),
    meanVector: meanVector.map((value) => value * scale),
    vectors: vectors.map((vector) => vector.map((value) => Math.round(value * scale))),
  };
}

/** Returns where each group starts in the concatenation of `groups`, followed by its length. */
function calculateOffsets(groups: readonly (readonly unknown[])[]): Uint32Array {
  const offsets = new Uint32Array(groups.length + 1);
  groups.forEach((group, index) => (offsets[index + 1] = offsets[index]! + group.length));
  return offsets;
}

/** The result depends only on `characters` and the version of hanzi-writer-data. */
export function trainTemplates(characters: readonly string[]): Templates {
  const glyphs = characters.map((character) => prepareStrokes(readMedians(character)));
  const { classMeans, deviations } = sampleFeatures(glyphs);
  const { vectors, ...transform } = quantizeVectors(
    classMeans,
    trainProjection(classMeans, deviations, VECTOR_LENGTH),
  );
  const { clusters, centroids } = kmeans(vectors, Math.ceil(vectors.length / TEMPLATES_PER_CLUSTER), {
    initialization: 'random',
    seed: RANDOM_SEED,
    maxIterations: CLUSTERING_ITERATION_COUNT,
  });
  const clusterMembers = centroids.map((_, clusterIndex) =>
    [...characters.keys()].filter((index) => clusters[index] === clusterIndex),
  );
  const order = clusterMembers.flat();
  const orderedGlyphs = order.map((index) => glyphs[index]!);
  const coordinates = orderedGlyphs
    .flat()
    .flatMap((stroke) => resampleStroke(stroke, STROKE_POINT_COUNT).flat());
  return {
    ...transform,
    codePoints: Uint32Array.from(order, (index) => characters[index]!.codePointAt(0)!),
    strokeOffsets: calculateOffsets(orderedGlyphs),
    clusterOffsets: calculateOffsets(clusterMembers),
    vectors: Int8Array.from(order.flatMap((index) => vectors[index]!)),
    centroids: Int8Array.from(centroids.flat(), Math.round),
    strokePoints: Uint8Array.from(coordinates, quantizeCoordinate),
  };
}

/** Writes the layout that `decodeTemplates` reads, followed by `notice`, which it ignores. */
export function encodeTemplates(templates: Templates, notice: string): Uint8Array<ArrayBuffer> {
  const {
    codePoints,
    strokeOffsets,
    clusterOffsets,
    projection,
    meanVector,
    vectors,
    centroids,
    strokePoints,
  } = templates;
  const header = Uint32Array.of(
    codePoints.length,
    strokePoints.length / STROKE_BYTE_COUNT,
    clusterOffsets.length - 1,
  );
  const arrays = [
    header,
    codePoints,
    strokeOffsets,
    clusterOffsets,
    projection,
    meanVector,
    vectors,
    centroids,
    strokePoints,
  ];
  return new Uint8Array(
    Buffer.concat([...arrays.map((array) => new Uint8Array(array.buffer)), Buffer.from(`\n${notice}\n`)]),
  );
}
