import { useStore } from 'zustand';

import { useConnectionSummary } from '@/hooks/useConnectionSummary';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { findDeniedPermission } from '@/services/wireless/prerequisites';
import type { ConnectionErrorCode } from '@/types/connection';

type CheckName =
  'wifi' | 'bluetooth' | 'permissions' | 'certificate' | 'bond' | 'group' | 'bssid' | 'lastAttempt';

export type CheckResult = {
  name: CheckName;
  /** The failure, or null if the check has passed or cannot run yet. */
  errorCode: ConnectionErrorCode | null;
  /** Null if the check cannot run yet. */
  detail: string | null;
};

/** Returns the live result of every check, failures first. */
export function useCheckResults(): CheckResult[] {
  const { connection, device, permissionStore } = useServices();
  const { t } = useTranslator();
  const { errorCode, phone, hasSession } = useConnectionSummary();
  const { isWifiOn, isBluetoothOn, bondedPhoneIds, group, lastStage } = useStore(
    connection.diagnostics,
  );
  const permissions = useStore(permissionStore);

  const matchError = (...codes: ConnectionErrorCode[]) =>
    codes.find((code) => code === errorCode) ?? null;
  const bluetoothError = permissions.bluetooth === 'granted' ? null : 'bluetoothDenied';
  // Android lists no bonds while Bluetooth is off or not permitted.
  const canReadBonds = isBluetoothOn && !bluetoothError;
  const isBonded = phone !== undefined && bondedPhoneIds.includes(phone.id);
  const bandText = {
    '5GHz': t('check.band5'),
    '2.4GHz': t('check.band24'),
    unknown: t('check.on'),
  };

  const results: CheckResult[] = [
    { name: 'wifi', errorCode: isWifiOn ? null : 'wifiOff', detail: t('check.on') },
    {
      name: 'bluetooth',
      errorCode: isBluetoothOn ? matchError('bluetoothFailed') : 'bluetoothOff',
      detail: t('check.on'),
    },
    {
      name: 'permissions',
      errorCode: findDeniedPermission(device.buildInfo.apiLevel, permissions) ?? bluetoothError,
      detail: t('check.allowed'),
    },
    {
      name: 'certificate',
      errorCode: matchError('certificateMissing', 'certificateRejected'),
      detail: t('check.imported'),
    },
    {
      name: 'bond',
      errorCode: canReadBonds && !isBonded ? 'notBonded' : null,
      detail: isBonded ? phone.name : null,
    },
    {
      name: 'group',
      errorCode: matchError('groupFailed', 'groupBusy', 'wifiDirectUnsupported', 'locationOff'),
      detail: group && bandText[group.band],
    },
    {
      name: 'bssid',
      errorCode: matchError('bssidUnknown'),
      detail: group?.bssidSource
        ? t(group.bssidSource === 'companion' ? 'check.bssidCompanion' : 'check.bssidLocal')
        : null,
    },
  ];

  const isErrorListed = results.some((result) => result.errorCode === errorCode);
  const lastStageText = lastStage && t(`connection.stages.${lastStage}`);
  results.push({
    name: 'lastAttempt',
    errorCode: isErrorListed ? null : errorCode,
    detail: hasSession ? t('connection.status.connected') : lastStageText,
  });

  return [
    ...results.filter((result) => result.errorCode),
    ...results.filter((result) => !result.errorCode),
  ];
}
