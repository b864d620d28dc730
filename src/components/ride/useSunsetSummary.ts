import { useStore } from 'zustand';

import { useEpochMs } from '@/hooks/useEpochMs';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';

import { MS_PER_MINUTE } from './units';
import { useRideFormat } from './useRideFormat';

type Sunset = { isNight: boolean; sunsetEpochMs: number };

/** Returns the key of the sentence and the minutes for its `duration` placeholder. */
export function getSunsetCountdown({ isNight, sunsetEpochMs }: Sunset, nowEpochMs: number) {
  const remainingMin = (sunsetEpochMs - nowEpochMs) / MS_PER_MINUTE;
  return isNight
    ? ({ key: 'dashboard.sun.sunsetAgo', durationMin: Math.max(0, -remainingMin) } as const)
    : ({ key: 'dashboard.sun.sunsetIn', durationMin: Math.max(1, remainingMin) } as const);
}

/** Returns a sentence such as "Sunset in 1 h 12 min", or null while the position is unknown. */
export function useSunsetSummary(): string | null {
  const { t } = useTranslator();
  const { formatDuration, formatText } = useRideFormat();
  const sun = useStore(useServices().ride.sun);
  const nowEpochMs = useEpochMs(MS_PER_MINUTE);

  if (sun.status === 'waiting') return null;
  if (sun.status !== 'normal') return t('dashboard.sun.noSunset');
  const { key, durationMin } = getSunsetCountdown(sun, nowEpochMs);
  return t(key, { duration: formatText(formatDuration(durationMin)) });
}
