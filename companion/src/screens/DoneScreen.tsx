import { HeadUnitServerSteps } from '@/components/HeadUnitServerSteps';
import { ListRow } from '@/components/ListRow';
import { useTranslator } from '@/i18n/TranslatorContext';

import { SetupPage } from '../components/SetupPage';

import type { SetupScreenProps } from './screenProps';

export function DoneScreen({ flow, state }: SetupScreenProps) {
  const { peerName, bssidStatus, hasBluetoothBond } = state;
  const { t } = useTranslator();
  // The Wi-Fi-only route does not use the BSSID.
  const isStillNeeded =
    hasBluetoothBond && (bssidStatus === 'unstable' || bssidStatus === 'unknown');

  return (
    <SetupPage
      illustration={{ icon: 'check-bold', accent: 'green' }}
      title={t('setup.done.title')}
      message={
        hasBluetoothBond ? t('setup.done.message', { name: peerName }) : t('pairing.wifiOnly')
      }
      actions={[
        {
          testID: 'pair-another',
          label: t('setup.done.pairAnother'),
          variant: 'outlined',
          onPress: flow.start,
        },
      ]}
    >
      {!hasBluetoothBond && <HeadUnitServerSteps />}
      {isStillNeeded ? (
        <ListRow icon="alert" accent="amber" title={t('setup.done.keep')} />
      ) : (
        <ListRow icon="delete-outline" title={t('setup.done.uninstall')} />
      )}
    </SetupPage>
  );
}
