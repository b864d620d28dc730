import { useStore } from 'zustand';

import { useMaximaStats } from '@/components/ride/useMaximaStats';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { MaximaGroup } from '@/types/ride';

import type { TabAction } from './TabActionButton';

/** Returns the maxima, the cards of `group`, and the button that clears that group. */
export function useMaximaGroup(group: MaximaGroup) {
  const { ride } = useServices();
  const { t } = useTranslator();
  const maxima = useStore(ride.maxima);
  const stats = useMaximaStats(maxima)[group];
  const resetAction: TabAction = {
    label: t('dashboard.reset'),
    icon: 'restore',
    onPress: () => ride.resetMaxima(group),
  };
  return { maxima, stats, resetAction };
}
