import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { QuantityText } from '@/components/ride/QuantityText';
import { MS_PER_MINUTE } from '@/components/ride/units';
import { useLayoutSize } from '@/components/ride/useLayoutSize';
import { useRideFormat } from '@/components/ride/useRideFormat';
import { getSunsetCountdown } from '@/components/ride/useSunsetSummary';
import { useEpochMs } from '@/hooks/useEpochMs';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { SunState } from '@/types/ride';

import { getReadoutSize } from '../dashboardMetrics';

import { SunArc } from './SunArc';

/** Marks where a language puts the duration in its sentence, so that it can be set in large digits. */
const DURATION_MARKER = '\n';

type Props = {
  sun: Extract<
    SunState,
    { status: 'normal' }
  >; /** Puts the countdown beside the arc instead of below it. */
  isRow?: boolean;
};

export function SunsetCountdown({ sun, isRow }: Props) {
  const { t } = useTranslator();
  const { formatDuration, formatText } = useRideFormat();
  const { size, onLayout } = useLayoutSize();
  const nowEpochMs = useEpochMs(MS_PER_MINUTE);

  const { key, durationMin } = getSunsetCountdown(sun, nowEpochMs);
  const duration = formatDuration(durationMin);
  const [textBefore, textAfter] = t(key, { duration: DURATION_MARKER })
    .split(DURATION_MARKER)
    .map((text) => text.trim());
  const startEpochMs = Math.min(sun.sunriseEpochMs, sun.sunsetEpochMs);
  const progress = (nowEpochMs - startEpochMs) / Math.abs(sun.sunsetEpochMs - sun.sunriseEpochMs);

  return (
    <View onLayout={onLayout} style={[styles.countdown, isRow && styles.row]}>
      <SunArc progress={progress} isNight={sun.isNight} />
      <View
        accessible
        role="timer"
        aria-label={t(key, { duration: formatText(duration) })}
        style={[styles.sentence, isRow && styles.rowSentence]}
      >
        {!!textBefore && (
          <AppText variant="label" size={15} isSecondary isCentered>
            {textBefore}
          </AppText>
        )}
        <QuantityText quantity={duration} size={getReadoutSize(size)} />
        {!!textAfter && (
          <AppText variant="label" size={15} isSecondary isCentered>
            {textAfter}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flex: 1 },
  row: { flexDirection: 'row-reverse' },
  sentence: { alignItems: 'center' },
  rowSentence: { flex: 1, justifyContent: 'center' },
});
