import type { ComponentProps } from 'react';

import type { PillButtonProps } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { useConnectionSummary } from '@/hooks/useConnectionSummary';
import { useEpochMs } from '@/hooks/useEpochMs';
import { useRemedyAction } from '@/hooks/useRemedyAction';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { openMainScreen } from '@/navigation/navigationRef';

type Status = Omit<ComponentProps<typeof StatusMessage>, 'actions'> & { action?: PillButtonProps };

/** Covers the video while there is none, and says why. */
export function ProjectionStatus() {
  const { connection } = useServices();
  const { t } = useTranslator();
  const summary = useConnectionSummary();
  const { phone, status, stage, errorCode, nextRetryAtEpochMs } = summary;
  const remedyAction = useRemedyAction(errorCode);
  const epochMs = useEpochMs(1000);

  function getProgressMessage(name: string) {
    if (stage) return t(`connection.stages.${stage}`);
    if (nextRetryAtEpochMs === null) return undefined;
    const seconds = Math.max(1, Math.floor((nextRetryAtEpochMs - epochMs) / 1000));
    return t('projection.retryMessage', { name, seconds });
  }

  function getStatus(): Status {
    if (!phone) {
      return {
        icon: 'cellphone-link',
        accent: 'green',
        title: t('home.noPhone'),
        message: t('projection.noPhoneMessage'),
        action: {
          label: t('common.pairPhone'),
          icon: 'plus',
          onPress: () => openMainScreen('Pairing'),
        },
      };
    }
    const { name } = phone;
    if (summary.hasSession) {
      return {
        icon: 'near-me',
        accent: 'green',
        title: t('projection.waitingForVideo'),
        isBusy: true,
      };
    }
    if (summary.wasSessionLost && !summary.needsUserAction) {
      const message = getProgressMessage(name);
      return { icon: 'wifi-sync', accent: 'amber', title: t('projection.lostTitle'), message };
    }
    if (errorCode && remedyAction && status !== 'connecting') {
      return {
        icon: 'alert',
        accent: 'amber',
        title: t(`connection.errors.${errorCode}.title`),
        message: t(`connection.errors.${errorCode}.remedy`),
        action: remedyAction,
      };
    }
    if (status === 'idle') {
      return {
        icon: 'cellphone-link-off',
        accent: 'green',
        title: t('projection.idleTitle'),
        message: t('projection.idleMessage', { name }),
        action: {
          label: t('home.connect'),
          icon: 'link-variant',
          onPress: () => connection.connect(),
        },
      };
    }
    return {
      icon: 'cellphone-wireless',
      accent: 'green',
      title: t(
        status === 'connecting' ? 'projection.connectingTitle' : 'projection.searchingTitle',
        { name },
      ),
      message: getProgressMessage(name),
      isBusy: true,
    };
  }

  const { action, ...message } = getStatus();
  return (
    <Screen>
      <StatusMessage
        {...message}
        actions={[
          {
            label: t('common.home'),
            icon: 'home',
            variant: 'outlined',
            onPress: () => openMainScreen('Home'),
          },
          action ?? {
            label: t('common.dashboard'),
            icon: 'speedometer',
            onPress: () => openMainScreen('Dashboard'),
          },
        ]}
      />
    </Screen>
  );
}
