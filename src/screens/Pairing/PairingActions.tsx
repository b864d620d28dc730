import { ButtonRow } from '@/components/ButtonRow';
import { PillButton, type PillButtonProps } from '@/components/PillButton';
import { useRemedyAction } from '@/hooks/useRemedyAction';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { openMainScreen } from '@/navigation/navigationRef';
import { ERROR_REMEDIES } from '@/services/connection/errorRemedies';
import { useTheme } from '@/theme/ThemeProvider';
import type { PairingState } from '@/types/pairing';

import { useIsPermissionBlocked } from './useIsPermissionBlocked';

type Props = { state: PairingState; isLocked: boolean; onLeave(): void };

/** The speed lock disables every action except those that leave the screen. */
export function PairingActions({ state, isLocked, onLeave }: Props) {
  const { step, errorCode, notice } = state;
  const { pairing } = useServices();
  const { t } = useTranslator();
  const { isCompact } = useTheme();
  const remedyAction = useRemedyAction(errorCode);
  const isBlocked = useIsPermissionBlocked(errorCode);

  function createAction(testID: string, props: PillButtonProps): PillButtonProps {
    return { testID, disabled: isLocked, ...props };
  }

  const leave: PillButtonProps = {
    testID: 'pairing-not-now',
    label: t('common.notNow'),
    variant: 'outlined',
    onPress: onLeave,
  };
  const skip = createAction('pairing-skip', {
    label: t('pairing.skip'),
    variant: 'outlined',
    onPress: pairing.skipBond,
  });
  const retry = createAction('pairing-retry', {
    label: t('common.retry'),
    icon: 'refresh',
    onPress: pairing.retry,
  });

  function getActions(): PillButtonProps[] {
    if (errorCode) {
      const needsRetryOnly = !remedyAction || ERROR_REMEDIES[errorCode].action === 'retry';
      const remedy = needsRetryOnly ? retry : createAction('pairing-remedy', remedyAction);
      const mainAction: PillButtonProps = isBlocked
        ? { ...remedy, label: t('common.openSettings'), icon: 'cog' }
        : remedy;
      return [step === 'bonding' ? skip : leave, mainAction];
    }
    if (step === 'request' || step === 'accepted') {
      return [
        createAction('pairing-decline', {
          label: t('pairing.decline'),
          variant: 'outlined',
          onPress: pairing.declineRequest,
        }),
        createAction('pairing-accept', {
          label: t('pairing.accept'),
          icon: 'check',
          onPress: pairing.acceptRequest,
        }),
      ];
    }
    if (step === 'bonding') return [skip, { ...retry, variant: 'outlined' }];
    if (step === 'paired') {
      const openHome = () => openMainScreen('Home');
      return [
        { testID: 'pairing-done', label: t('pairing.done'), icon: 'check', onPress: openHome },
      ];
    }
    if (notice !== 'stillWaiting') return [leave];
    return [
      leave,
      createAction('pairing-new-code', {
        label: t('pairing.newCode'),
        icon: 'refresh',
        onPress: pairing.regenerateCode,
      }),
    ];
  }

  // Without their icons, two buttons still share a row on a narrow screen.
  const actions = getActions().map((action) =>
    isCompact ? { ...action, icon: undefined } : action,
  );
  const onlyAction = actions.length === 1 ? actions[0] : undefined;
  // A single button spans the card above it.
  return onlyAction ? <PillButton {...onlyAction} /> : <ButtonRow actions={actions} />;
}
