import { useTranslator } from '@/i18n/TranslatorContext';
import type { PermissionName, SystemSettingsPage } from '@/types/system';
import { showErrorToast } from '@/utils/showToast';

import { useServices } from './useServices';

export function useSystemActions() {
  const { device, permissionStore } = useServices();
  const { t } = useTranslator();

  function openSystemSettings(page: SystemSettingsPage) {
    device.system.openSettings(page).catch(() => showErrorToast(t('common.settingsUnavailable')));
  }

  /** Shows Android's prompt, or the app's settings page once the prompt is blocked. */
  async function requestPermission(name: PermissionName) {
    if (permissionStore.getState()[name] === 'blocked') openSystemSettings('app');
    else await permissionStore.request(name);
  }

  return { openSystemSettings, requestPermission };
}
