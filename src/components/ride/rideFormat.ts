import type { Translator } from '@/i18n/translator';
import type { Settings } from '@/store/settingsStore';

import { convertLength, convertSpeed, ROAD_UNITS, type LengthUnit } from './units';

export const MISSING_VALUE = '--';

/** A nearer turn is given in metres or feet. */
const MAX_SHORT_TURN_DISTANCE = 1000;
const TURN_DISTANCE_STEP = 10;

/** Localised digits and their unit, kept apart because they are set in different sizes. */
export type Quantity = { value: string; unit?: string };

type Units = Pick<Settings, 'speedUnit' | 'altUnit'>;

export function createRideFormat({ t, formatNumber }: Translator, { speedUnit, altUnit }: Units) {
  const roadUnits = ROAD_UNITS[speedUnit];

  function formatLength(lengthM: number | null, unit: LengthUnit, fractionDigits = 0): Quantity {
    return {
      value:
        lengthM === null
          ? MISSING_VALUE
          : formatNumber(convertLength(lengthM, unit), fractionDigits),
      unit: t(`units.${unit}`),
    };
  }

  function formatTurnDistance(distanceM: number): Quantity {
    const stepCount = Math.round(convertLength(distanceM, roadUnits.short) / TURN_DISTANCE_STEP);
    const shortDistance = stepCount * TURN_DISTANCE_STEP;
    return shortDistance < MAX_SHORT_TURN_DISTANCE
      ? { value: formatNumber(shortDistance), unit: t(`units.${roadUnits.short}`) }
      : formatLength(distanceM, roadUnits.long, 1);
  }

  /** Returns the minutes, preceded by the hours if there are any. */
  function formatDuration(durationMin: number): Quantity[] {
    const totalMinutes = Math.round(durationMin);
    const hours = { value: formatNumber(Math.floor(totalMinutes / 60)), unit: t('units.hour') };
    const minutes = { value: formatNumber(totalMinutes % 60), unit: t('units.minute') };
    return totalMinutes < 60 ? [minutes] : [hours, minutes];
  }

  /** Joins one quantity, or the result of `formatDuration`, into running text. */
  function formatText(quantity: Quantity | Quantity[]): string {
    const [first = '', second] = [quantity]
      .flat()
      .map(({ value, unit }) => (unit ? t('units.quantity', { value, unit }) : value));
    return second ? t('units.hoursAndMinutes', { hours: first, minutes: second }) : first;
  }

  return {
    formatSpeed: (speedMps: number | null): Quantity => ({
      value: speedMps === null ? MISSING_VALUE : formatNumber(convertSpeed(speedMps, speedUnit)),
      unit: t(`units.${speedUnit}`),
    }),
    formatDistance: (distanceM: number | null) => formatLength(distanceM, roadUnits.long, 1),
    formatAltitude: (altitudeM: number | null) => formatLength(altitudeM, altUnit),
    /** The magnitude only: a label gives the side. */
    formatLean: (leanDeg: number): Quantity => ({ value: `${formatNumber(Math.abs(leanDeg))}°` }),
    /** The magnitude only: a label gives the direction. */
    formatGForce: (forceG: number): Quantity => ({
      value: formatNumber(Math.abs(forceG), 2),
      unit: t('units.g'),
    }),
    formatTurnDistance,
    formatDuration,
    formatText,
  };
}
