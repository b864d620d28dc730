import { createMaximaRecorder, EMPTY_MAXIMA, getLeanReadoutDeg } from './maximaRecorder';
import type { MotionEstimate } from './motion/motionEstimator';

function createEstimate(leanDeg: number): MotionEstimate {
  return {
    leanDeg,
    leanNoiseDeg: 0.6,
    longitudinalG: 0,
    heldG: 0,
    speedMps: 20,
    isMoving: true,
    isSettled: true,
  };
}

describe('getLeanReadoutDeg', () => {
  it.each([
    [32, 'maxLeanRightDeg'],
    [-32, 'maxLeanLeftDeg'],
  ] as const)('equals the maximum that a lean of %d degrees sets', (leanDeg, name) => {
    const recorder = createMaximaRecorder(EMPTY_MAXIMA);
    const estimate = createEstimate(leanDeg);
    recorder.addMotion(estimate, estimate.speedMps);
    const maxima = recorder.getMaxima();
    expect(Math.abs(getLeanReadoutDeg(estimate, maxima))).toBe(maxima[name]);
  });

  it('is the estimate while that is below the maximum', () => {
    const maxima = { ...EMPTY_MAXIMA, maxLeanRightDeg: 40 };
    expect(getLeanReadoutDeg(createEstimate(32), maxima)).toBe(32);
  });

  it('follows a lean that is not being recorded', () => {
    expect(getLeanReadoutDeg(createEstimate(-32), EMPTY_MAXIMA)).toBeCloseTo(-31.4);
  });
});
