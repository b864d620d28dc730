import { MPS_PER_KMH } from '@/services/ride/rideConstants';
import type { Settings } from '@/store/settingsStore';

const METERS_PER_MILE = 1609.344;
const SECONDS_PER_HOUR = 3600;

export const MS_PER_MINUTE = 60_000;

export type LengthUnit = 'm' | 'ft' | 'km' | 'mi';

const METERS_PER_UNIT: Record<LengthUnit, number> = {
  m: 1,
  ft: 0.3048,
  km: 1000,
  mi: METERS_PER_MILE,
};

const MPS_PER_UNIT: Record<Settings['speedUnit'], number> = {
  kmh: MPS_PER_KMH,
  mph: METERS_PER_MILE / SECONDS_PER_HOUR,
};

/** Distances follow the speed unit, as they do on road signs. */
export const ROAD_UNITS = {
  kmh: { long: 'km', short: 'm' },
  mph: { long: 'mi', short: 'ft' },
} as const;

export function convertSpeed(speedMps: number, unit: Settings['speedUnit']): number {
  return speedMps / MPS_PER_UNIT[unit];
}

export function convertLength(lengthM: number, unit: LengthUnit): number {
  return lengthM / METERS_PER_UNIT[unit];
}
