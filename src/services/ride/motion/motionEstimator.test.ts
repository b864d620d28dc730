import * as fc from 'fast-check';

import { getFuzzRunCount } from '../../../../test/fuzz';

import { createMotionEstimator, type MotionEstimator } from './motionEstimator';

const component = fc.oneof(fc.integer({ min: -80, max: 80 }), fc.double());
const vector = fc.record({ x: component, y: component, z: component });
const burst = fc.record({
  stepS: fc.constantFrom(0.02, 0.02, 0.001, 0.4, 0, -5, 3600),
  sampleCount: fc.integer({ min: 1, max: 40 }),
  force: vector,
  rate: vector,
  speedMps: fc.option(fc.integer({ min: 0, max: 100 })),
});

function addRest(estimator: MotionEstimator, startS: number, durationS: number) {
  for (let index = 0; index < durationS * 50; index++) {
    const timeS = startS + index / 50;
    if (index % 50 === 0) estimator.addSpeed(0);
    estimator.addGyroscopeSample({ timeS, x: 0, y: 0, z: 0 });
    estimator.addAccelerometerSample({ timeS, x: 9.81, y: 0, z: 0 });
  }
}

describe('createMotionEstimator', () => {
  it('stays finite on any input and reads upright again at rest', () => {
    fc.assert(
      fc.property(fc.array(burst, { maxLength: 12 }), (bursts) => {
        const estimator = createMotionEstimator();
        estimator.setCalibration({ rollOffsetDeg: 0, pitchOffsetDeg: 0, mount: 'motorcycle' });
        let timeS = 0;
        for (const { stepS, sampleCount, force, rate, speedMps } of bursts) {
          if (speedMps !== null) estimator.addSpeed(speedMps);
          for (let index = 0; index < sampleCount; index++) {
            timeS += stepS;
            estimator.addGyroscopeSample({ timeS, ...rate });
            estimator.addAccelerometerSample({ timeS, ...force });
          }
          const { leanDeg, longitudinalG, heldG } = estimator.estimate;
          expect(Number.isFinite(leanDeg + longitudinalG + heldG)).toBe(true);
        }
        addRest(estimator, timeS + 0.02, 12);
        expect(Math.abs(estimator.estimate.leanDeg)).toBeLessThan(2);
      }),
      { seed: 1, numRuns: getFuzzRunCount(100) },
    );
  });
});
