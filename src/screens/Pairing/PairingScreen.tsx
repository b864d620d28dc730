import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { HeadUnitServerSteps } from '@/components/HeadUnitServerSteps';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SpeedLockBanner } from '@/components/SpeedLockBanner';
import { StepList } from '@/components/StepList';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { openMainScreen } from '@/navigation/navigationRef';
import type { RootScreenProps } from '@/navigation/types';
import { createStylesHook } from '@/theme/createStylesHook';
import type { PairingStep } from '@/types/pairing';

import { PairingActions } from './PairingActions';
import { PairingPanel } from './PairingPanel';

const INSTRUCTION_NAMES = ['open', 'code', 'accept', 'bond'] as const;

const INSTRUCTION_INDEX_BY_STEP: Record<PairingStep, number> = {
  closed: 0,
  starting: 0,
  waiting: 0,
  request: 2,
  accepted: 2,
  checkingBssid: 3,
  bonding: 3,
  paired: 4,
};

export function PairingScreen({ navigation }: RootScreenProps<'Pairing'>) {
  const { pairing } = useServices();
  const { t } = useTranslator();
  const styles = useStyles();
  const state = useStore(pairing.store);
  const isLocked = useIsSpeedLocked();
  const isPaired = state.step === 'paired';
  const hasWrongCode = state.notice === 'wrongCode' || state.notice === 'codeReplaced';

  useKeepAwake('pairing');
  useFocusEffect(
    useCallback(() => {
      pairing.open();
      return pairing.close;
    }, [pairing]),
  );
  useEffect(() => {
    if (isPaired && state.hasBluetoothBond) openMainScreen('Home');
  }, [isPaired, state.hasBluetoothBond]);

  return (
    <Screen style={styles.screen}>
      <View style={styles.instructions}>
        <ScreenHeader title={t('common.pairPhone')} onBack={navigation.goBack} />
        <ScrollView>
          {isPaired && !state.hasBluetoothBond ? (
            <HeadUnitServerSteps />
          ) : (
            <StepList
              steps={INSTRUCTION_NAMES.map((name) => t(`pairing.steps.${name}`))}
              currentIndex={hasWrongCode ? 1 : INSTRUCTION_INDEX_BY_STEP[state.step]}
            />
          )}
        </ScrollView>
      </View>
      <View style={styles.main}>
        {isLocked && <SpeedLockBanner />}
        <Card style={styles.card}>
          <PairingPanel state={state} />
        </Card>
        <PairingActions state={state} isLocked={isLocked} onLeave={navigation.goBack} />
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale, isPortrait }) => ({
  screen: { flexDirection: isPortrait ? 'column' : 'row', gap: scale(16) },
  instructions: { gap: scale(16), ...(isPortrait ? { maxHeight: '48%' } : { width: '40%' }) },
  main: { flex: 1, gap: scale(12) },
  card: { flex: 1, paddingVertical: scale(8) },
}));
