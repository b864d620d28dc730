import { createMaximaRecorder, EMPTY_MAXIMA } from '@/services/ride/maximaRecorder';
import { MPS_PER_KMH } from '@/services/ride/rideConstants';
import { calibrationRecord, maximaRecord, type StoredSample } from '@/services/ride/rideRecords';
import { createTripHistory } from '@/services/ride/tripHistory';
import type { RecordStorage } from '@/services/storage/recordStorage';
import type { Mount, Trip } from '@/types/ride';

import { DEFAULT_MOUNT_POSE } from './rideSimulator';

const HOUR_MS = 3_600_000;
const SAMPLE_COUNT = 300;

type Route = {
  ageHours: number;
  durationMin: number;
  distanceKm: number;
  maxSpeedKmh: number;
  leanDeg: [left: number, right: number];
  forceG: [acceleration: number, braking: number];
  /** Equally spaced along the route. */
  altitudesM: number[];
};

/** Oldest first. */
const ROUTES: Route[] = [
  {
    ageHours: 340,
    durationMin: 252,
    distanceKm: 286.4,
    maxSpeedKmh: 132,
    leanDeg: [33, 36],
    forceG: [0.48, 0.66],
    altitudesM: [520, 610, 580, 790, 1180, 940, 660, 720, 1370, 980, 590],
  },
  {
    ageHours: 171,
    durationMin: 167,
    distanceKm: 138.2,
    maxSpeedKmh: 108,
    leanDeg: [41, 38],
    forceG: [0.52, 0.74],
    altitudesM: [640, 910, 1540, 2090, 1420, 1260, 1830, 2470, 1690, 930],
  },
  {
    ageHours: 76,
    durationMin: 24,
    distanceKm: 14.7,
    maxSpeedKmh: 71,
    leanDeg: [19, 23],
    forceG: [0.34, 0.45],
    altitudesM: [512, 524, 519, 548, 566, 541],
  },
  {
    ageHours: 19,
    durationMin: 78,
    distanceKm: 82.5,
    maxSpeedKmh: 117,
    leanDeg: [34, 31],
    forceG: [0.44, 0.58],
    altitudesM: [540, 600, 760, 850, 700, 810, 620, 545],
  },
];

function createProfile({ altitudesM, durationMin, distanceKm }: Route): StoredSample[] {
  const reliefM = Math.max(...altitudesM) - Math.min(...altitudesM);
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const progress = index / (SAMPLE_COUNT - 1);
    const position = progress * (altitudesM.length - 1);
    const fromM = altitudesM[Math.floor(position)]!;
    const toM = altitudesM[Math.ceil(position)]!;
    const weight = (1 - Math.cos((position % 1) * Math.PI)) / 2;
    const roughnessM = reliefM * (0.015 * Math.sin(index / 3.1) + 0.006 * Math.sin(index / 0.9));
    return [
      Math.round(progress * durationMin * 60),
      Math.round(fromM + (toM - fromM) * weight + roughnessM),
      Math.round(progress * distanceKm * 1000),
    ];
  });
}

function createTrip(route: Route, profile: StoredSample[], nowEpochMs: number): Trip {
  const recorder = createMaximaRecorder({
    ...EMPTY_MAXIMA,
    maxLeanLeftDeg: route.leanDeg[0],
    maxLeanRightDeg: route.leanDeg[1],
    maxAccelG: route.forceG[0],
    maxBrakeG: route.forceG[1],
  });
  for (const [, altitudeM] of profile) {
    recorder.addFix({ speedMps: route.maxSpeedKmh * MPS_PER_KMH, altitudeM });
  }
  const startMs = nowEpochMs - route.ageHours * HOUR_MS;
  return {
    ...recorder.getMaxima(),
    id: `seeded-trip-${route.ageHours}`,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + route.durationMin * 60_000).toISOString(),
    durationS: route.durationMin * 60,
    distanceM: route.distanceKm * 1000,
    headlightReminderShown: false,
  };
}

/** Stores four finished trips, and the newest one's maxima. Call before `RideService.load`. */
export function seedRideHistory(storage: RecordStorage, nowEpochMs: number): void {
  const history = createTripHistory(storage);
  for (const route of ROUTES) {
    const profile = createProfile(route);
    const trip = createTrip(route, profile, nowEpochMs);
    history.addTrip(trip, profile);
    storage.writeRecord(maximaRecord, maximaRecord.schema.parse(trip));
  }
}

/** Stores the calibration of the simulator's default mount. */
export function seedCalibration(storage: RecordStorage, mount: Mount): void {
  storage.writeRecord(calibrationRecord, {
    calibration: { rollOffsetDeg: 0, pitchOffsetDeg: DEFAULT_MOUNT_POSE.reclineDeg, mount },
  });
}
