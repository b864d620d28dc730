import { StatusMessage } from '@/components/StatusMessage';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { TranslationKey } from '@/i18n/translator';
import { ERROR_REMEDIES } from '@/services/connection/errorRemedies';
import type { ConnectionErrorCode } from '@/types/connection';
import type { PairingState } from '@/types/pairing';
import { isolateText } from '@/utils/isolateText';

import { CodePanel } from './CodePanel';
import { useIsPermissionBlocked } from './useIsPermissionBlocked';

function ErrorPanel({ errorCode }: { errorCode: ConnectionErrorCode }) {
  const { t } = useTranslator();
  const remedy = ERROR_REMEDIES[errorCode];
  const isBlocked = useIsPermissionBlocked(errorCode);

  function getMessageKey(): TranslationKey {
    if (isBlocked) return 'pairing.permissionBlocked';
    if (errorCode === 'bluetoothOff') return 'pairing.bluetoothHint';
    return `connection.errors.${errorCode}.remedy`;
  }

  function getIcon() {
    if (remedy.action === 'requestPermission') return 'shield-lock';
    if (errorCode === 'locationOff') return 'map-marker-off';
    return errorCode.startsWith('bluetooth') ? 'bluetooth-off' : 'wifi-off';
  }

  return (
    <StatusMessage
      isInline
      icon={getIcon()}
      accent="amber"
      title={t(`connection.errors.${errorCode}.title`)}
      message={t(getMessageKey())}
    />
  );
}

/** The content of the card: the code, or what the current step is waiting for. */
export function PairingPanel({ state }: { state: PairingState }) {
  const { t } = useTranslator();
  if (state.errorCode) return <ErrorPanel errorCode={state.errorCode} />;

  switch (state.step) {
    case 'checkingBssid':
      return (
        <StatusMessage
          isInline
          isBusy
          icon="wifi-sync"
          accent="green"
          title={t('pairing.checking')}
          message={t('pairing.checkingHint')}
        />
      );
    case 'bonding':
      return (
        <StatusMessage
          isInline
          isBusy
          icon="bluetooth-connect"
          accent="blue"
          title={t('pairing.steps.bond')}
          message={t('pairing.bondHint')}
        />
      );
    case 'paired':
      return (
        <StatusMessage
          isInline
          icon="check-bold"
          accent="green"
          title={t('pairing.paired', { name: isolateText(state.phoneName ?? '') })}
          message={state.hasBluetoothBond ? undefined : t('pairing.wifiOnly')}
        />
      );
    default:
      return <CodePanel state={state} />;
  }
}
