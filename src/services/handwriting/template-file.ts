import { FEATURE_COUNT, VECTOR_LENGTH } from './direction-features';

/** Each template stroke is stored as this many equidistant points. */
export const STROKE_POINT_COUNT = 5;
export const STROKE_BYTE_COUNT = STROKE_POINT_COUNT * 2;

/** Returns the byte for a coordinate. The unit square takes the middle 160 values. */
export function quantizeCoordinate(coordinate: number): number {
  return Math.min(255, Math.max(0, Math.round(48 + coordinate * 160)));
}

/** The fields are in file order, after a header of three uint32: the template, stroke and cluster counts. */
export interface Templates {
  codePoints: Uint32Array;
  /** Template N has the strokes from `strokeOffsets[N]` up to `strokeOffsets[N + 1]`. */
  strokeOffsets: Uint32Array;
  /** Cluster N has the templates from `clusterOffsets[N]` up to `clusterOffsets[N + 1]`. */
  clusterOffsets: Uint32Array;
  projection: Float32Array;
  /** Subtracted from a projected vector to bring it into the range of `vectors`. */
  meanVector: Float32Array;
  vectors: Int8Array;
  /** The mean of each cluster's vectors. */
  centroids: Int8Array;
  /** Quantized x and y of each point of each stroke. */
  strokePoints: Uint8Array;
}

const HEADER_BYTE_COUNT = 12;

interface ArrayType<Values> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Values;
  BYTES_PER_ELEMENT: number;
}

/** Returns views into `buffer`; nothing is parsed or copied. Throws RangeError if it is truncated. */
export function decodeTemplates(buffer: ArrayBuffer): Templates {
  const [templateCount = 0, strokeCount = 0, clusterCount = 0] = new Uint32Array(buffer, 0, 3);
  let byteOffset = HEADER_BYTE_COUNT;

  function readArray<Values>(Type: ArrayType<Values>, length: number): Values {
    const values = new Type(buffer, byteOffset, length);
    byteOffset += length * Type.BYTES_PER_ELEMENT;
    return values;
  }

  return {
    codePoints: readArray(Uint32Array, templateCount),
    strokeOffsets: readArray(Uint32Array, templateCount + 1),
    clusterOffsets: readArray(Uint32Array, clusterCount + 1),
    projection: readArray(Float32Array, FEATURE_COUNT * VECTOR_LENGTH),
    meanVector: readArray(Float32Array, VECTOR_LENGTH),
    vectors: readArray(Int8Array, templateCount * VECTOR_LENGTH),
    centroids: readArray(Int8Array, clusterCount * VECTOR_LENGTH),
    strokePoints: readArray(Uint8Array, strokeCount * STROKE_BYTE_COUNT),
  };
}
