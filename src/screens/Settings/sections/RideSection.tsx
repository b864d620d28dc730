import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';

import { LinkRow } from '../controls/LinkRow';

import { SunsetReminderStepper } from './SunsetReminderStepper';

export function RideSection() {
  const { ride } = useServices();
  const { t } = useTranslator();
  const navigation = useNavigation();
  const mount = useStore(ride.calibration, (state) => state.calibration?.mount);

  return (
    <>
      <SunsetReminderStepper />
      <LinkRow
        icon={mount === 'car' ? 'car-side' : 'motorbike'}
        title={t('settings.mount.title')}
        subtitle={t(`settings.mount.${mount ?? 'none'}`)}
        onPress={() => navigation.navigate('Calibration')}
      />
      <LinkRow
        icon="history"
        title={t('settings.trips.title')}
        subtitle={t('settings.trips.hint')}
        onPress={() => navigation.navigate('Trips')}
      />
    </>
  );
}
