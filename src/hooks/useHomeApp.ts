import { useEffect, useState } from 'react';

import { useTranslator } from '@/i18n/TranslatorContext';
import { showErrorToast } from '@/utils/showToast';

import { useServices } from './useServices';

/** Whether this app is the device's home app, and the chooser that changes it. */
export function useHomeApp() {
  const { launcher, lifecycle } = useServices().device;
  const { t } = useTranslator();
  const [isDefaultHome, setIsDefaultHome] = useState(false);

  useEffect(() => {
    const refreshStatus = () => void launcher.isDefaultHome().then(setIsDefaultHome);
    refreshStatus();
    return lifecycle.onForegroundChange(refreshStatus);
  }, [launcher, lifecycle]);

  async function openHomeChooser() {
    try {
      await launcher.openHomeChooser();
      setIsDefaultHome(await launcher.isDefaultHome());
    } catch {
      showErrorToast(t('common.settingsUnavailable'));
    }
  }

  return { isDefaultHome, openHomeChooser };
}
