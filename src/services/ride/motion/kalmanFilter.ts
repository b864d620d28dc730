/** One row of a Jacobian: its non-zero derivatives, with the state index of each. */
export type SparseRow = { indices: readonly number[]; values: Float64Array };

export function createSparseRow(indices: readonly number[]): SparseRow {
  return { indices, values: new Float64Array(indices.length) };
}

export type KalmanFilter = {
  state: Float64Array;
  getVariance(index: number): number;
  addVariance(index: number, variance: number): void;
  /** Sets one state and makes it independent of the others. */
  resetState(index: number, value: number, deviation: number): void;
  /** `jacobian[i]` is the derivative of the rate of state i. Later states are constant. */
  propagateCovariance(jacobian: readonly SparseRow[], stepS: number): void;
  /** Adds a noise source of `variance` that acts on several states at once. */
  addCorrelatedNoise(effect: SparseRow, variance: number): void;
  /** Applies one scalar measurement, unless its innovation exceeds `maxDeviations`. */
  applyMeasurement(
    sensitivity: SparseRow,
    innovation: number,
    variance: number,
    maxDeviations: number,
  ): boolean;
};

/** The covariance algebra of an extended Kalman filter. No method allocates. */
export function createKalmanFilter(size: number): KalmanFilter {
  const state = new Float64Array(size);
  const covariance = new Float64Array(size * size);
  const product = new Float64Array(size * size);

  /** Writes `row` times the covariance to `product`, starting at `offset`. */
  function multiplyRow({ indices, values }: SparseRow, offset: number) {
    product.fill(0, offset, offset + size);
    for (let term = 0; term < indices.length; term++) {
      const value = values[term]!;
      const sourceOffset = indices[term]! * size;
      for (let column = 0; column < size; column++) {
        product[offset + column]! += value * covariance[sourceOffset + column]!;
      }
    }
  }

  function multiplyProduct({ indices, values }: SparseRow, offset: number) {
    let sum = 0;
    for (let term = 0; term < indices.length; term++) {
      sum += values[term]! * product[offset + indices[term]!]!;
    }
    return sum;
  }

  return {
    state,
    getVariance: (index) => covariance[index * size + index]!,
    addVariance(index, variance) {
      covariance[index * size + index]! += variance;
    },
    resetState(index, value, deviation) {
      state[index] = value;
      for (let other = 0; other < size; other++) {
        covariance[index * size + other] = 0;
        covariance[other * size + index] = 0;
      }
      covariance[index * size + index] = deviation * deviation;
    },
    // P += (F P + P Fᵀ) dt + F P Fᵀ dt², which is (I + F dt) P (I + F dt)ᵀ.
    propagateCovariance(jacobian, stepS) {
      for (let row = 0; row < jacobian.length; row++) multiplyRow(jacobian[row]!, row * size);
      for (let row = 0; row < jacobian.length; row++) {
        for (let column = 0; column < size; column++) {
          let change = product[row * size + column]! * stepS;
          if (column < jacobian.length) {
            change += (multiplyProduct(jacobian[column]!, row * size) * stepS * stepS) / 2;
          }
          covariance[row * size + column]! += change;
          covariance[column * size + row]! += change;
        }
      }
    },
    addCorrelatedNoise({ indices, values }, variance) {
      for (let row = 0; row < indices.length; row++) {
        for (let column = 0; column < indices.length; column++) {
          covariance[indices[row]! * size + indices[column]!]! +=
            values[row]! * values[column]! * variance;
        }
      }
    },
    applyMeasurement(sensitivity, innovation, variance, maxDeviations) {
      multiplyRow(sensitivity, 0);
      const innovationVariance = multiplyProduct(sensitivity, 0) + variance;
      const isPlausible = innovation ** 2 <= maxDeviations ** 2 * innovationVariance;
      if (!isPlausible) return false;
      for (let row = 0; row < size; row++) {
        const gain = product[row]! / innovationVariance;
        state[row]! += gain * innovation;
        for (let column = row; column < size; column++) {
          const value = covariance[row * size + column]! - gain * product[column]!;
          covariance[row * size + column] = value;
          covariance[column * size + row] = value;
        }
      }
      return true;
    },
  };
}
