import { createAccelerationHold } from './heldAcceleration';

/** The value of largest magnitude that a clean pulse produces. */
function getPeakG(pulseG: number, pulseS: number, sampleRateHz: number) {
  const holdAcceleration = createAccelerationHold({
    forceVariance: 0,
    rateVariance: 0,
    noiseMps2: 0,
  });
  const valuesG = Array.from({ length: 2 * sampleRateHz }, (_, index) => {
    const timeS = index / sampleRateHz - 0.5;
    return holdAcceleration(1 / sampleRateHz, timeS >= 0 && timeS < pulseS ? pulseG : 0);
  });
  return Math.max(...valuesG) + Math.min(...valuesG);
}

describe.each([25, 50, 200])('createAccelerationHold at %d Hz', (sampleRateHz) => {
  it('ignores a pulse of 120 ms', () => {
    expect(getPeakG(1, 0.12, sampleRateHz)).toBe(0);
  });

  it.each([0.6, -0.6])('passes a pulse of %d g and 200 ms in full', (pulseG) => {
    expect(getPeakG(pulseG, 0.2, sampleRateHz)).toBeCloseTo(pulseG);
  });
});
