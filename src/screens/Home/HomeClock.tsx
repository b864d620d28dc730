import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useEpochMs } from '@/hooks/useEpochMs';
import { useTranslator } from '@/i18n/TranslatorContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/ThemeProvider';

const MINUTE_MS = 60_000;

export function HomeClock() {
  const { formatTimeParts, formatDate } = useTranslator();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const epochMs = useEpochMs(MINUTE_MS);
  const { digits, dayPeriod } = formatTimeParts(epochMs);

  return (
    <View style={styles.clock}>
      <View style={styles.time}>
        <AppText variant="liveValue" size={isCompact ? 88 : 100}>
          {digits}
        </AppText>
        {dayPeriod && (
          <AppText variant="unit" size={24} isSecondary>
            {dayPeriod}
          </AppText>
        )}
      </View>
      <AppText isSecondary>{formatDate(epochMs)}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  clock: { flexGrow: 1, alignItems: 'flex-start' },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: scale(6) },
}));
