const CAPACITY = 128;

type SampleWindow = {
  addSample(timeS: number, value: number): void;
  /** `fraction` 0 is the minimum, 0.5 the median and 1 the maximum. */
  getQuantile(fraction: number): number;
};

/**
 * The newest samples that together span `durationS`, by their timestamps. It starts with one
 * sample of 0, so a value counts as held only once it fills the window.
 */
export function createSampleWindow(durationS: number): SampleWindow {
  const timesS = new Float64Array(CAPACITY).fill(-Infinity);
  const values = new Float64Array(CAPACITY);
  const sortedValues = new Float64Array(CAPACITY);
  let oldestIndex = 0;
  let sampleCount = 1;

  function removeOldest() {
    sampleCount -= 1;
    for (let rank = sortedValues.indexOf(values[oldestIndex]!); rank < sampleCount; rank++) {
      sortedValues[rank] = sortedValues[rank + 1]!;
    }
    oldestIndex = (oldestIndex + 1) % CAPACITY;
  }

  return {
    addSample(timeS, value) {
      if (sampleCount === CAPACITY) removeOldest();
      const index = (oldestIndex + sampleCount) % CAPACITY;
      timesS[index] = timeS;
      values[index] = value;
      let rank = sampleCount;
      for (; rank > 0 && sortedValues[rank - 1]! > value; rank--) {
        sortedValues[rank] = sortedValues[rank - 1]!;
      }
      sortedValues[rank] = value;
      sampleCount += 1;
      while (timeS - timesS[(oldestIndex + 1) % CAPACITY]! >= durationS) removeOldest();
    },
    getQuantile: (fraction) => sortedValues[Math.round((sampleCount - 1) * fraction)]!,
  };
}
