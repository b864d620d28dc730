import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@/components/Icon';
import { showToast } from '@/components/ToastHost';
import { useIsBatteryLow, useIsOverheating } from '@/hooks/useDeviceHealth';
import { useServices } from '@/hooks/useServices';
import type { TranslationKey } from '@/i18n/translator';
import { useTranslator } from '@/i18n/TranslatorContext';

function useWarningToast(isActive: boolean, icon: IconName, messageKey: TranslationKey) {
  const { t } = useTranslator();
  const showWarning = useEffectEvent(() =>
    showToast({ icon, accent: 'amber', message: t(messageKey) }),
  );

  useEffect(() => {
    if (isActive) showWarning();
  }, [isActive]);
}

/** Shows each warning once when its condition begins, on whichever screen is in front. */
export function useWarningToasts() {
  const storageStatus = useStore(useServices().storage.status);

  useWarningToast(useIsOverheating(), 'thermometer-alert', 'shell.overheating');
  useWarningToast(useIsBatteryLow(), 'battery-alert-variant-outline', 'shell.lowBattery');
  useWarningToast(storageStatus.hasWriteFailure, 'content-save-alert', 'shell.writeFailed');
  useWarningToast(
    storageStatus.unreadableKeys.length > 0,
    'database-alert',
    'shell.recordSetAside',
  );
}
