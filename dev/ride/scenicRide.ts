import { PARKED_COMMAND, type RideCommand } from './simulatedVehicle';

export type RideSegment = Partial<RideCommand> & { durationS: number };

/** A pass road. It climbs and descends about equally, so that it can repeat. */
const SCENIC_SEGMENTS: RideSegment[] = [
  { durationS: 5, speedKmh: 72 },
  { durationS: 5, speedKmh: 72, leanDeg: 24, gradePercent: 4 },
  { durationS: 5, speedKmh: 68, leanDeg: -31, gradePercent: 7 },
  { durationS: 6, speedKmh: 94, gradePercent: 9 },
  { durationS: 3, speedKmh: 46, gradePercent: 8 },
  { durationS: 6, speedKmh: 46, leanDeg: 38, gradePercent: 8 },
  { durationS: 6, speedKmh: 81, leanDeg: -12, gradePercent: 6 },
  { durationS: 6, speedKmh: 76, leanDeg: -35, gradePercent: 2 },
  { durationS: 7, speedKmh: 103, gradePercent: -4 },
  { durationS: 6, speedKmh: 88, leanDeg: 27, gradePercent: -8 },
  { durationS: 3, speedKmh: 54, gradePercent: -9 },
  { durationS: 6, speedKmh: 54, leanDeg: -28, gradePercent: -8 },
  { durationS: 8, speedKmh: 70, leanDeg: 16, gradePercent: -5 },
];

export function getDurationS(segments: RideSegment[]): number {
  return segments.reduce((totalS, segment) => totalS + segment.durationS, 0);
}

/** Values that the segment at `timeS` omits are those of a parked vehicle. */
export function getCommandAt(segments: RideSegment[], timeS: number): RideCommand {
  let endS = 0;
  const segment = segments.find(({ durationS }) => {
    endS += durationS;
    return timeS < endS;
  });
  return { ...PARKED_COMMAND, ...segment };
}

export function getScenicCommand(timeS: number): RideCommand {
  return getCommandAt(SCENIC_SEGMENTS, timeS % getDurationS(SCENIC_SEGMENTS));
}
