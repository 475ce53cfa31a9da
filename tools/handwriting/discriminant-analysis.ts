import { CholeskyDecomposition, EigenvalueDecomposition, inverse, Matrix } from 'ml-matrix';

/** Added to the within-class variances, as a share of their mean: real writing varies in more ways. */
const REGULARIZATION = 2;

export function calculateMean(vectors: readonly Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) {
    for (let index = 0; index < mean.length; index += 1) mean[index]! += vector[index]! / vectors.length;
  }
  return mean;
}

export function subtractVector(vector: Float32Array, subtrahend: Float32Array): Float32Array {
  return vector.map((value, index) => value - subtrahend[index]!);
}

function calculateCovariance(deviations: readonly Float32Array[]): Matrix {
  const size = deviations[0]?.length ?? 0;
  const columns = Array.from({ length: size }, () => new Float32Array(deviations.length));
  deviations.forEach((deviation, row) =>
    deviation.forEach((value, column) => (columns[column]![row] = value)),
  );

  const covariance = new Matrix(size, size);
  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column <= row; column += 1) {
      const left = columns[row]!;
      const right = columns[column]!;
      let sum = 0;
      for (let index = 0; index < left.length; index += 1) sum += left[index]! * right[index]!;
      covariance.set(row, column, sum / left.length).set(column, row, sum / left.length);
    }
  }
  return covariance;
}

/**
 * Linear discriminant analysis. `deviations` are samples minus the mean of their class.
 * Returns a row-major matrix with one row per feature and the most discriminant column first.
 */
export function trainProjection(
  classMeans: readonly Float32Array[],
  deviations: readonly Float32Array[],
  dimensionCount: number,
): Float32Array {
  const overallMean = calculateMean(classMeans);
  const between = calculateCovariance(classMeans.map((mean) => subtractVector(mean, overallMean)));
  const within = calculateCovariance(deviations);
  const size = within.rows;
  within.add(Matrix.eye(size, size, (REGULARIZATION * within.trace()) / size));

  const whitening = inverse(new CholeskyDecomposition(within).lowerTriangularMatrix);
  const { eigenvectorMatrix } = new EigenvalueDecomposition(
    whitening.mmul(between).mmul(whitening.transpose()),
    { assumeSymmetric: true },
  );
  // The eigenvalues are in ascending order.
  const leadingVectors = eigenvectorMatrix.subMatrix(0, size - 1, size - dimensionCount, size - 1).flipRows();
  return Float32Array.from(whitening.transpose().mmul(leadingVectors).to1DArray());
}
