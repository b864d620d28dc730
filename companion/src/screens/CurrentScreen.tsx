import { useEffect, type ComponentType } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import type { SetupFlow, SetupStep } from '../types/setup';

import { BondScreen } from './BondScreen';
import { CodeScreen } from './CodeScreen';
import { DoneScreen } from './DoneScreen';
import { FailureScreen } from './FailureScreen';
import { ProgressScreen } from './ProgressScreen';
import { RequirementScreen } from './RequirementScreen';
import { SearchScreen } from './SearchScreen';
import { WelcomeScreen } from './WelcomeScreen';
import type { SetupScreenProps } from './screenProps';

const SCREENS: Record<Exclude<SetupStep, 'failed'>, ComponentType<SetupScreenProps>> = {
  welcome: WelcomeScreen,
  searching: SearchScreen,
  code: CodeScreen,
  connecting: ProgressScreen,
  awaitingAccept: ProgressScreen,
  checkingBssid: ProgressScreen,
  bonding: BondScreen,
  done: DoneScreen,
};

/** The first and the last screen have no number and no way back. */
const STEP_NUMBERS: Partial<Record<SetupStep, number>> = {
  searching: 1,
  code: 2,
  connecting: 3,
  awaitingAccept: 3,
  checkingBssid: 3,
  failed: 3,
  bonding: 4,
};

type Props = { flow: SetupFlow };

/** The head unit's replies decide which screen follows, so the flow's state selects it. */
export function CurrentScreen({ flow }: Props) {
  const state = useStore(flow.store);
  const stepNumber = STEP_NUMBERS[state.step];
  const header = stepNumber ? { stepNumber, onBack: flow.goBack } : undefined;
  const props = { flow, state, header };

  useEffect(() => {
    if (!stepNumber) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      flow.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [flow, stepNumber]);

  if (state.requirement) return <RequirementScreen {...props} requirement={state.requirement} />;
  if (state.step === 'failed')
    return <FailureScreen {...props} failure={state.failure ?? 'connectionLost'} />;
  const StepScreen = SCREENS[state.step];
  return <StepScreen {...props} />;
}
