import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import type { PillButtonProps } from '@/components/PillButton';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { TranslationKey } from '@/i18n/translator';
import { showErrorToast } from '@/utils/showToast';

import { SetupPage } from '../components/SetupPage';
import { isPermissionRequirement } from '../services/requirements';
import type { Requirement, RequirementName } from '../types/setup';

import type { SetupScreenProps } from './screenProps';
import { useSkipAction } from './useSkipAction';

const EXPLANATIONS: Record<RequirementName, { icon: IconName; messageKey: TranslationKey }> = {
  androidAutoMissing: { icon: 'download', messageKey: 'setup.requirements.androidAutoMessage' },
  nearbyWifiDenied: {
    icon: 'shield-lock',
    messageKey: 'connection.errors.nearbyWifiDenied.remedy',
  },
  locationDenied: { icon: 'shield-lock', messageKey: 'setup.requirements.location' },
  bluetoothDenied: { icon: 'shield-lock', messageKey: 'pairing.bluetoothHint' },
  wifiOff: { icon: 'wifi-off', messageKey: 'connection.errors.wifiOff.remedy' },
  locationOff: { icon: 'map-marker-off', messageKey: 'setup.requirements.location' },
  bluetoothOff: { icon: 'bluetooth-off', messageKey: 'pairing.bluetoothHint' },
};

type Props = SetupScreenProps & { requirement: Requirement };

export function RequirementScreen({ flow, state, header, requirement }: Props) {
  const { name, isBlocked } = requirement;
  const { t } = useTranslator();
  const skipAction = useSkipAction(flow);
  const isAppMissing = name === 'androidAutoMissing';

  function getActionKey(): TranslationKey {
    if (isAppMissing) return 'setup.requirements.getAndroidAuto';
    return isPermissionRequirement(requirement) && !isBlocked
      ? 'common.allow'
      : 'common.openSettings';
  }

  function resolveRequirement() {
    const errorKey = isAppMissing
      ? 'setup.requirements.storeUnavailable'
      : 'common.settingsUnavailable';
    flow.resolveRequirement().catch(() => showErrorToast(t(errorKey)));
  }

  const action: PillButtonProps = {
    testID: 'resolve',
    label: t(getActionKey()),
    onPress: resolveRequirement,
  };

  return (
    <SetupPage
      header={header}
      illustration={{ icon: EXPLANATIONS[name].icon, accent: 'amber' }}
      title={t(
        isAppMissing ? 'setup.requirements.androidAutoTitle' : `connection.errors.${name}.title`,
      )}
      message={t(EXPLANATIONS[name].messageKey)}
      actions={state.step === 'bonding' ? [skipAction, action] : [action]}
    >
      {isBlocked && <AppText variant="strong">{t('pairing.permissionBlocked')}</AppText>}
    </SetupPage>
  );
}
