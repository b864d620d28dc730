import { Card } from '@/components/Card';
import { PairingCode } from '@/components/PairingCode';
import type { PillButtonProps } from '@/components/PillButton';
import { useTranslator } from '@/i18n/TranslatorContext';

import { SetupPage } from '../components/SetupPage';

import type { SetupScreenProps } from './screenProps';

/** The steps between the code and the bond, in which the user acts on the head unit. */
export function ProgressScreen({ flow, state, header }: SetupScreenProps) {
  const { t } = useTranslator();
  const actions: PillButtonProps[] = [
    { testID: 'cancel', label: t('common.cancel'), variant: 'outlined', onPress: flow.goBack },
  ];

  if (state.step === 'awaitingAccept') {
    return (
      <SetupPage
        header={header}
        illustration={{ icon: 'gesture-tap', accent: 'green', isBusy: true }}
        title={t('setup.awaitingAccept.title')}
        message={t('setup.awaitingAccept.message')}
        actions={actions}
      >
        <Card>
          <PairingCode code={state.code} size={64} />
        </Card>
      </SetupPage>
    );
  }

  const isChecking = state.step === 'checkingBssid';
  return (
    <SetupPage
      header={header}
      illustration={{ icon: isChecking ? 'wifi-sync' : 'wifi', accent: 'green', isBusy: true }}
      title={
        isChecking ? t('pairing.checking') : t('setup.connecting.title', { name: state.peerName })
      }
      message={t(isChecking ? 'pairing.checkingHint' : 'setup.connecting.message')}
      actions={actions}
    />
  );
}
