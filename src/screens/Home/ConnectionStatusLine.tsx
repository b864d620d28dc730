import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ConnectionSummary } from '@/hooks/useConnectionSummary';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

type Props = { status: ConnectionSummary['status']; phoneName?: string };

export function ConnectionStatusLine({ status, phoneName }: Props) {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const dotColor = {
    idle: colors.secondaryText,
    searching: colors.amber.solid,
    connecting: colors.blue.solid,
    connected: colors.green.solid,
    paused: colors.green.solid,
  }[status];

  return (
    <View aria-live="polite" style={styles.line}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <AppText variant="captionStrong">{t(`connection.status.${status}`)}</AppText>
      {phoneName && (
        <AppText variant="caption" isSecondary numberOfLines={1} style={styles.phoneName}>
          {phoneName}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: scale(7) },
  dot: { width: scale(10), height: scale(10), borderRadius: scale(5) },
  phoneName: { flexShrink: 1 },
}));
