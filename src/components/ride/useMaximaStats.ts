import { useTranslator } from '@/i18n/TranslatorContext';
import type { Accent } from '@/theme/colors';
import type { MaximaGroup, RideMaxima } from '@/types/ride';

import { LEAN_ACCENTS } from './leanSide';
import type { Quantity } from './rideFormat';
import { useRideFormat } from './useRideFormat';

/** A labelled figure. `accent` matches its marker on the gauge. */
export type Stat = { label: string; quantity: Quantity; accent?: Accent };

/** Labels and formats `maxima`, grouped by dashboard tab. */
export function useMaximaStats(maxima: RideMaxima): Record<MaximaGroup, Stat[]> {
  const { t } = useTranslator();
  const { formatSpeed, formatLean, formatGForce, formatAltitude } = useRideFormat();

  return {
    speed: [{ label: t('dashboard.topSpeed'), quantity: formatSpeed(maxima.maxSpeedMs) }],
    lean: [
      {
        label: t('dashboard.maxLeft'),
        quantity: formatLean(maxima.maxLeanLeftDeg),
        accent: LEAN_ACCENTS.left,
      },
      {
        label: t('dashboard.maxRight'),
        quantity: formatLean(maxima.maxLeanRightDeg),
        accent: LEAN_ACCENTS.right,
      },
    ],
    gForce: [
      {
        label: t('dashboard.maxAcceleration'),
        quantity: formatGForce(maxima.maxAccelG),
        accent: 'green',
      },
      { label: t('dashboard.maxBraking'), quantity: formatGForce(maxima.maxBrakeG), accent: 'red' },
    ],
    altitude: [
      { label: t('dashboard.highest'), quantity: formatAltitude(maxima.maxAltitudeM) },
      { label: t('dashboard.climbed'), quantity: formatAltitude(maxima.climbM) },
    ],
  };
}
