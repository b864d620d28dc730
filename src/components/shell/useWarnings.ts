import { useStore } from 'zustand';

import type { Notice } from '@/components/NoticeBanner';
import { useIsBatteryLow, useIsOverheating } from '@/hooks/useDeviceHealth';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';

/** Returns the device's current problems, the most urgent last. */
export function useWarnings(): Notice[] {
  const { t } = useTranslator();
  const { hasWriteFailure, unreadableKeys } = useStore(useServices().storage.status);

  const warnings = [
    { isActive: unreadableKeys.length > 0, icon: 'database-alert', key: 'shell.recordSetAside' },
    { isActive: hasWriteFailure, icon: 'content-save-alert', key: 'shell.writeFailed' },
    { isActive: useIsBatteryLow(), icon: 'battery-alert-variant-outline', key: 'shell.lowBattery' },
    { isActive: useIsOverheating(), icon: 'thermometer-alert', key: 'shell.overheating' },
  ] as const;

  return warnings
    .filter(({ isActive }) => isActive)
    .map(({ icon, key }) => ({ icon, accent: 'amber', message: t(key) }));
}
