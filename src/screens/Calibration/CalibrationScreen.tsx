import { useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { NoticeCard } from '@/components/ride/NoticeCard';
import { useIsMoving } from '@/components/ride/useIsMoving';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { RootScreenProps } from '@/navigation/types';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import type { CalibrationResult, Mount } from '@/types/ride';

import { AudioOutputPrompt } from './AudioOutputPrompt';
import { MountIllustration } from './MountIllustration';

const MOUNTS: Mount[] = ['car', 'motorcycle'];

type Phase = 'ready' | 'measuring' | CalibrationResult;
type CalibrationNotice = { icon: IconName; accent: Accent; title: string; message: string };

function useNotice(phase: Phase, mount: Mount, isMoving: boolean): CalibrationNotice {
  const { t } = useTranslator();
  const message = t(`calibration.${mount}Message`);

  if (isMoving && phase !== 'calibrated') {
    return { icon: 'hand-back-right', accent: 'amber', title: t('calibration.stopFirst'), message };
  }
  if (phase === 'ready') {
    return {
      icon: 'angle-acute',
      accent: 'orange',
      title: t(`calibration.${mount}Title`),
      message,
    };
  }
  if (phase === 'measuring') {
    return { icon: 'timer-sand', accent: 'orange', title: t('calibration.measuring'), message };
  }
  const resultText = {
    title: t(`calibration.${phase}`),
    message: t(`calibration.${phase}Message`),
  };
  return phase === 'calibrated'
    ? { icon: 'check-bold', accent: 'green', ...resultText }
    : { icon: 'alert-circle', accent: 'red', ...resultText };
}

export function CalibrationScreen({ navigation }: RootScreenProps<'Calibration'>) {
  const { ride } = useServices();
  const { t } = useTranslator();
  const styles = useStyles();
  const isMoving = useIsMoving();
  const wasAudioOutputPrompted = useSetting('audioOutputPrompted');
  const [mount, setMount] = useState(() => ride.calibration.getState().calibration?.mount ?? 'car');
  const [phase, setPhase] = useState<Phase>('ready');
  const notice = useNotice(phase, mount, isMoving);
  useKeepAwake('calibration');

  const isMeasuring = phase === 'measuring';
  const isDisabled = isMoving || isMeasuring;

  function selectMount(nextMount: Mount) {
    setMount(nextMount);
    setPhase('ready');
  }

  async function startCalibration() {
    setPhase('measuring');
    setPhase(await ride.calibrate(mount));
  }

  return (
    <Screen style={styles.screen}>
      <View style={styles.illustrationColumn}>
        <ScreenHeader title={t('calibration.title')} onBack={navigation.goBack} />
        <MountIllustration
          mount={mount}
          isMeasuring={isMeasuring}
          isCalibrated={phase === 'calibrated'}
        />
      </View>
      <View style={styles.controlColumn}>
        <SegmentedControl
          label={t('calibration.mount')}
          options={MOUNTS.map((value) => ({ value, label: t(`calibration.${value}`) }))}
          value={mount}
          onChange={selectMount}
          disabled={isDisabled}
        />
        <NoticeCard {...notice} testID={`calibration-${phase}`} />
        {phase === 'calibrated' ? (
          <PillButton label={t('calibration.done')} icon="check" onPress={navigation.goBack} />
        ) : (
          <PillButton
            testID="calibrate"
            label={t(phase === 'ready' || isMeasuring ? 'calibration.start' : 'common.retry')}
            disabled={isDisabled}
            onPress={() => void startCalibration()}
          />
        )}
      </View>
      {mount === 'motorcycle' && !wasAudioOutputPrompted && !isMoving && <AudioOutputPrompt />}
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale, isPortrait }) => ({
  screen: { flexDirection: isPortrait ? 'column' : 'row', gap: scale(20) },
  illustrationColumn: { flex: isPortrait ? 6 : 4, gap: scale(12) },
  controlColumn: { flex: 5, gap: scale(8) },
}));
