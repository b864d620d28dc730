import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MS_PER_MINUTE } from '@/components/ride/units';
import { useEpochMs } from '@/hooks/useEpochMs';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

import { WarningIcons } from './WarningIcons';

const TALL_SCREEN_HEIGHT = 440;

export function HomeClock() {
  const { formatTimeParts, formatDate } = useTranslator();
  const { isCompact, scale } = useTheme();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const epochMs = useEpochMs(MS_PER_MINUTE);
  const { digits, dayPeriod } = formatTimeParts(epochMs);

  function getClockSize() {
    if (isCompact) return 88;
    return height >= scale(TALL_SCREEN_HEIGHT) ? 124 : 100;
  }

  return (
    <View style={styles.clock}>
      <View style={styles.time}>
        <AppText variant="liveValue" size={getClockSize()}>
          {digits}
        </AppText>
        {dayPeriod && (
          <AppText variant="unit" size={24} isSecondary>
            {dayPeriod}
          </AppText>
        )}
      </View>
      <View style={styles.dateLine}>
        <AppText isSecondary style={styles.date}>
          {formatDate(epochMs)}
        </AppText>
        <WarningIcons />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  clock: { flexGrow: 1, alignItems: 'flex-start' },
  dateLine: { flexDirection: 'row', alignItems: 'center', gap: scale(8), maxWidth: '100%' },
  date: { flexShrink: 1 },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: scale(6) },
}));
