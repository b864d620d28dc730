import { AppText } from '@/components/AppText';
import { useTranslator } from '@/i18n/TranslatorContext';

import { SetupPage } from '../components/SetupPage';

import type { SetupScreenProps } from './screenProps';
import { useSkipAction } from './useSkipAction';

export function BondScreen({ flow, state, header }: SetupScreenProps) {
  const { t } = useTranslator();
  const skipAction = useSkipAction(flow);

  if (state.hasBondFailed) {
    return (
      <SetupPage
        header={header}
        illustration={{ icon: 'bluetooth-off', accent: 'red' }}
        title={t('setup.bond.failedTitle')}
        message={t('setup.bond.failedMessage')}
        actions={[
          skipAction,
          { testID: 'retry', label: t('common.retry'), icon: 'refresh', onPress: flow.retryBond },
        ]}
      />
    );
  }

  return (
    <SetupPage
      header={header}
      illustration={{ icon: 'bluetooth', accent: 'blue', isBusy: true }}
      title={t('pairing.steps.bond')}
      message={t('pairing.bondHint')}
      actions={[skipAction]}
    >
      <AppText isSecondary>{t('pairing.bluetoothHint')}</AppText>
    </SetupPage>
  );
}
