import { useNavigation } from '@react-navigation/native';

import type { PillButtonProps } from '@/components/PillButton';
import { useTranslator } from '@/i18n/TranslatorContext';
import { ERROR_REMEDIES, type ErrorRemedy } from '@/services/connection/errorRemedies';
import type { ConnectionErrorCode } from '@/types/connection';

import { useServices } from './useServices';
import { useSystemActions } from './useSystemActions';

const REMEDY_ICONS = {
  openSettings: 'cog',
  requestPermission: 'shield-check',
  importCertificate: 'certificate',
  pairAgain: 'link-variant',
  retry: 'refresh',
} as const;

/** Returns the button that fixes `errorCode`, or null without an error. */
export function useRemedyAction(errorCode: ConnectionErrorCode | null): PillButtonProps | null {
  const navigation = useNavigation();
  const { connection } = useServices();
  const { t } = useTranslator();
  const { openSystemSettings, requestPermission } = useSystemActions();

  function applyRemedy(remedy: ErrorRemedy) {
    switch (remedy.action) {
      case 'openSettings':
        return openSystemSettings(remedy.page);
      case 'requestPermission':
        return requestPermission(remedy.permission);
      case 'importCertificate':
        return navigation.navigate('Settings', { section: 'certificate' });
      case 'pairAgain':
        return navigation.navigate('Pairing');
      case 'retry':
        return connection.connect();
    }
  }

  if (!errorCode) return null;
  const remedy = ERROR_REMEDIES[errorCode];
  return {
    label: t(`connection.actions.${remedy.action}`),
    icon: REMEDY_ICONS[remedy.action],
    onPress: () => void applyRemedy(remedy),
  };
}
