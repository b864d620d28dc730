import { createRandom, generateRide, type RideConditions } from './generateRide';
import { measureAccuracy, type Accuracy } from './measureAccuracy';
import { replayRideLog } from './replayRideLog';
import type { RideSegment } from './scenicRide';

const CORNER_COUNT = 8;

/** Each scenario changes the default conditions of `generateRide` in one way. */
export const ACCURACY_SCENARIOS: Record<string, RideConditions> = {
  'upright landscape': {},
  'reverse landscape': { pose: { reclineDeg: 15, rotationDeg: 180, yawDeg: 0 } },
  'crooked mount': { pose: { reclineDeg: 50, rotationDeg: 14, yawDeg: 0 } },
  'mount yawed by 25 degrees': { pose: { reclineDeg: 20, rotationDeg: 0, yawDeg: 25 } },
  'face-up mount': { pose: { reclineDeg: 85, rotationDeg: 0, yawDeg: 0 } },
  'face-up mount tilted away': { pose: { reclineDeg: 97, rotationDeg: 180, yawDeg: 0 } },
  'samples at 25 Hz': { sampleRateHz: 25 },
  'samples at 200 Hz': { sampleRateHz: 200 },
  'vibration of 0.3 g': { vibrationG: 0.3, rateNoiseRadps: 0.04 },
  'bias that changes when riding': { ridingBiasRadps: 0.01 },
  'device 0.8 m above the roll axis': { mountHeightM: 0.8 },
  'fixes 0.1 s late': { fixLatencyS: 0.1 },
  'fixes 1.1 s late': { fixLatencyS: 1.1 },
  'fix gap of 15 s': { fixGaps: [[40, 55]] },
  'sensor pause of 5 s': { sensorPauses: [[45, 50]] },
  'speed bumps': { bumpTimesS: [12, 25, 38, 51, 64] },
};

/** A launch, corners to both sides on grades of up to 10 %, and an emergency stop. */
export function createRandomRoute(seed: number): RideSegment[] {
  const getRandom = createRandom(seed + 1000);
  const getBetween = (minimum: number, maximum: number) =>
    minimum + (maximum - minimum) * getRandom();
  const corners = Array.from({ length: CORNER_COUNT }, (_, index) => {
    const road = { speedKmh: getBetween(35, 130), gradePercent: getBetween(-10, 10) };
    const leanDeg = getBetween(15, 48) * (index % 2 === 0 ? 1 : -1);
    return [
      { ...road, durationS: getBetween(1, 6) },
      { ...road, durationS: getBetween(3, 10), leanDeg },
    ];
  });
  return [
    { durationS: 6, speedKmh: 60 },
    ...corners.flat(),
    { durationS: 6, speedKmh: 90 },
    { durationS: 6, longitudinalG: -getBetween(0.55, 0.9) },
  ];
}

export async function measureScenario(conditions: RideConditions, seed: number): Promise<Accuracy> {
  const rows = generateRide(createRandomRoute(seed), { ...conditions, seed });
  return measureAccuracy(rows, await replayRideLog(rows));
}
