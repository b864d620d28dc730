import { ActivityIndicator, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PairingCode } from '@/components/PairingCode';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import type { PairingNotice, PairingState } from '@/types/pairing';
import { isolateText } from '@/utils/isolateText';

const NOTICE_ICONS: Record<PairingNotice, IconName> = {
  stillWaiting: 'timer-sand',
  wrongCode: 'alert',
  codeReplaced: 'alert',
  requestWithdrawn: 'cellphone-off',
};

/** Without an icon the status shows a progress indicator. */
type Status = { text: string; icon?: IconName; accent: Accent };

type Props = { state: PairingState };

export function CodePanel({ state }: Props) {
  const { step, notice, peerName, code, phoneName } = state;
  const { t } = useTranslator();
  const { colors, isCompact } = useTheme();
  const styles = useStyles();

  function getStatus(): Status {
    if (phoneName !== null) {
      const text = t('pairing.request', { name: isolateText(phoneName) });
      return { text, icon: 'cellphone-wireless', accent: 'green' };
    }
    if (notice) {
      return { text: t(`pairing.notices.${notice}`), icon: NOTICE_ICONS[notice], accent: 'amber' };
    }
    return {
      text: t(step === 'waiting' ? 'pairing.waiting' : 'connection.stages.group'),
      accent: 'green',
    };
  }
  const status = getStatus();
  const statusColor = colors[status.accent].text;

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <AppText variant="strong" isSecondary isCentered>
        {peerName}
      </AppText>
      <PairingCode code={code} size={isCompact ? 88 : 112} isInactive={step === 'starting'} />
      <View aria-live="polite" style={styles.status}>
        {status.icon ? (
          <Icon name={status.icon} color={statusColor} />
        ) : (
          <ActivityIndicator aria-hidden color={statusColor} />
        )}
        <AppText variant="strong" style={styles.statusText}>
          {status.text}
        </AppText>
      </View>
      {notice === 'stillWaiting' && (
        <AppText variant="caption" isSecondary isCentered>
          {t('pairing.stillWaitingHint')}
        </AppText>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  panel: { flexGrow: 1, justifyContent: 'center', gap: scale(4) },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: scale(10) },
  statusText: { flexShrink: 1 },
}));
