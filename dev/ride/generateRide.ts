import { GRAVITY_MPS2 } from '@/services/ride/rideConstants';

import type { RideLogRow } from './rideLog';
import { DEFAULT_MOUNT_POSE } from './rideSimulator';
import { getCommandAt, getDurationS, type RideSegment } from './scenicRide';
import { advanceVehicle, createParkedVehicle } from './simulatedVehicle';
import {
  convertToDeviceAxes,
  getInertialReading,
  type MountPose,
  type Triple,
} from './vehicleModel';

const STEP_S = 0.002;
const REST_SEGMENT = { durationS: 4 };
const IDLE_VIBRATION_FRACTION = 0.25;
const BUMP_DURATION_S = 0.1;
const AXLE_DELAY_S = 0.2;

type Interval = [startS: number, endS: number];

const DEFAULT_CONDITIONS = {
  seed: 1,
  pose: DEFAULT_MOUNT_POSE as MountPose,
  sampleRateHz: 50,
  /** Standard deviations on each axis while riding. */
  vibrationG: 0.15,
  rateNoiseRadps: 0.02,
  rateBiasRadps: 0.01,
  /** The standard deviation of the bias that appears only while riding. */
  ridingBiasRadps: 0,
  forceBiasMps2: 0.05,
  /** The standard deviation of each axis's scale factor. */
  scaleError: 0.005,
  /** The device's height above the roll axis. */
  mountHeightM: 0,
  hasGyroscope: true,
  fixLatencyS: 0.6,
  speedNoiseMps: 0.12,
  fixGaps: [] as Interval[],
  sensorPauses: [] as Interval[],
  bumpTimesS: [] as number[],
};

export type RideConditions = Partial<typeof DEFAULT_CONDITIONS>;

/** A linear congruential generator of values in (0, 1). */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return (state + 0.5) / 2 ** 32;
  };
}

function isWithin(timeS: number, intervals: Interval[]) {
  return intervals.some(([startS, endS]) => timeS >= startS && timeS < endS);
}

/** Each axle is jolted backwards by 1 g and thrown up and down by 2 g. */
function getBumpForce(timeS: number, bumpTimesS: number[]): Triple {
  const phase = bumpTimesS
    .flatMap((startS) => [startS, startS + AXLE_DELAY_S])
    .map((startS) => (timeS - startS) / BUMP_DURATION_S)
    .find((candidate) => candidate >= 0 && candidate < 1);
  if (phase === undefined) return [0, 0, 0];
  const wave = GRAVITY_MPS2 * Math.sin(2 * Math.PI * phase);
  return [-wave, 0, 2 * wave];
}

/** A log of `segments`, after a few seconds at rest, as imperfect sensors would record it. */
export function generateRide(segments: RideSegment[], overrides: RideConditions): RideLogRow[] {
  const conditions = { ...DEFAULT_CONDITIONS, ...overrides };
  const getRandom = createRandom(conditions.seed);
  const getNoise = (deviation: number) =>
    deviation * Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());

  function createSensor(biasDeviation: number, ridingBiasDeviation: number) {
    const axes = [0, 1, 2].map(() => ({
      scale: 1 + getNoise(conditions.scaleError),
      bias: getNoise(biasDeviation),
      ridingBias: getNoise(ridingBiasDeviation),
    }));
    return (value: Triple, noiseDeviation: number, isRiding: boolean) => {
      const [x, y, z] = convertToDeviceAxes(value, conditions.pose).map((component, axis) => {
        const { scale, bias, ridingBias } = axes[axis]!;
        const noise = getNoise(noiseDeviation * (isRiding ? 1 : IDLE_VIBRATION_FRACTION));
        return component * scale + bias + (isRiding ? ridingBias : 0) + noise;
      }) as Triple;
      return { x, y, z };
    };
  }

  const readAccelerometer = createSensor(conditions.forceBiasMps2, 0);
  const readGyroscope = createSensor(conditions.rateBiasRadps, conditions.ridingBiasRadps);
  const route = [REST_SEGMENT, ...segments];
  const vehicle = createParkedVehicle();
  const speedsMps: number[] = [];
  const rows: RideLogRow[] = [];
  let nextSampleS = 0;
  let nextFixS = 0;

  function readFix(timeS: number) {
    if (timeS < nextFixS) return null;
    nextFixS = Math.floor(timeS) + 1;
    if (isWithin(timeS, conditions.fixGaps)) return null;
    const speedMps = speedsMps[Math.round((timeS - conditions.fixLatencyS) / STEP_S)] ?? 0;
    return { speedMps: Math.abs(speedMps + getNoise(conditions.speedNoiseMps)), accuracyM: 5 };
  }

  for (let step = 0; step < getDurationS(route) / STEP_S; step++) {
    const timeS = step * STEP_S;
    const previousLeanRate = vehicle.leanRateRadps;
    advanceVehicle(vehicle, getCommandAt(route, timeS), STEP_S);
    speedsMps.push(vehicle.speedMps);
    if (timeS < nextSampleS) continue;
    nextSampleS += 1 / conditions.sampleRateHz;
    if (isWithin(timeS, conditions.sensorPauses)) continue;

    const { force, rate } = getInertialReading(vehicle);
    const bumpForce = getBumpForce(timeS, conditions.bumpTimesS);
    force[0] += bumpForce[0];
    force[1] -= (conditions.mountHeightM * (vehicle.leanRateRadps - previousLeanRate)) / STEP_S;
    force[2] += bumpForce[2] - conditions.mountHeightM * vehicle.leanRateRadps ** 2;
    const isRiding = vehicle.speedMps > 0.5;
    rows.push({
      timeS,
      accelerometer: readAccelerometer(force, conditions.vibrationG * GRAVITY_MPS2, isRiding),
      gyroscope: conditions.hasGyroscope
        ? readGyroscope(rate, conditions.rateNoiseRadps, isRiding)
        : null,
      fix: readFix(timeS),
      expected: {
        leanDeg: (vehicle.leanRad * 180) / Math.PI,
        longitudinalG: vehicle.accelerationMps2 / GRAVITY_MPS2,
      },
    });
  }
  return rows;
}
