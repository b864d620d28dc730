import { useNavigation } from '@react-navigation/native';

import { PillButton, type PillButtonProps } from '@/components/PillButton';
import type { ConnectionSummary } from '@/hooks/useConnectionSummary';
import { useRemedyAction } from '@/hooks/useRemedyAction';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { openMainScreen } from '@/navigation/navigationRef';

type Props = { summary: ConnectionSummary };

/** Home's main action: the next step towards a projection. */
export function ConnectionButton({ summary }: Props) {
  const navigation = useNavigation();
  const { connection } = useServices();
  const { t } = useTranslator();
  const remedyAction = useRemedyAction(summary.needsUserAction ? summary.errorCode : null);

  function getAction(): PillButtonProps {
    if (!summary.phone) {
      return {
        label: t('common.pairPhone'),
        icon: 'plus',
        onPress: () => openMainScreen('Pairing'),
      };
    }
    if (summary.hasSession) {
      const label = t(summary.status === 'paused' ? 'home.resume' : 'home.open');
      return { label, icon: 'play', onPress: () => openMainScreen('Projection') };
    }
    if (remedyAction) return remedyAction;
    if (summary.status === 'idle') {
      return {
        label: t('home.connect'),
        icon: 'link-variant',
        onPress: () => connection.connect(),
      };
    }
    return {
      label: t('home.notConnecting'),
      icon: 'help-circle-outline',
      variant: 'outlined',
      onPress: () => navigation.navigate('ConnectionCheck'),
    };
  }

  return <PillButton {...getAction()} />;
}
