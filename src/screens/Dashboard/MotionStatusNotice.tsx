import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { PillButton } from '@/components/PillButton';
import { useIsMoving } from '@/components/ride/useIsMoving';
import { useRideReading } from '@/components/ride/useRideReading';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';

import { StatusLine } from './StatusLine';

/** Offers the first calibration at a stop. Otherwise says why lean and g are approximate, if they are. */
export function MotionStatusNotice() {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const status = useRideReading((readings) => readings.motionStatus);
  const isCalibrated = useStore(
    useServices().ride.calibration,
    (state) => state.calibration !== null,
  );
  const isMoving = useIsMoving();

  if (!isCalibrated && !isMoving) {
    return (
      <PillButton
        label={t('calibration.title')}
        icon="angle-acute"
        onPress={() => navigation.navigate('Calibration')}
      />
    );
  }
  if (status === 'ok') return null;
  return <StatusLine icon="approximately-equal" message={t(`dashboard.motion.${status}`)} />;
}
