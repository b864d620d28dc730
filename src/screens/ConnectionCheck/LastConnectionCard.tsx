import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { createStylesHook } from '@/theme/createStylesHook';

export function LastConnectionCard() {
  const { t, formatNumber } = useTranslator();
  const styles = useStyles();
  const { stageDurations, framesPerSecond, roundTripMs } = useStore(
    useServices().connection.diagnostics,
  );

  const measurements = stageDurations.map(({ stage, durationMs }) => ({
    label: t(`connection.stages.${stage}`),
    value: t('check.seconds', { value: formatNumber(durationMs / 1000, 1) }),
  }));
  if (framesPerSecond !== null) {
    measurements.push({
      label: t('check.frameRate'),
      value: t('check.framesPerSecond', { value: framesPerSecond }),
    });
  }
  if (roundTripMs !== null) {
    measurements.push({
      label: t('check.roundTrip'),
      value: t('check.milliseconds', { value: roundTripMs }),
    });
  }

  return (
    <Card style={styles.card}>
      <AppText variant="label" isSecondary>
        {t('check.lastConnection')}
      </AppText>
      {measurements.length === 0 && <AppText variant="caption">{t('check.noConnection')}</AppText>}
      {measurements.map(({ label, value }, index) => (
        <View key={index} accessible style={styles.measurement}>
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="captionStrong">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  card: { gap: scale(6) },
  measurement: { flexDirection: 'row', justifyContent: 'space-between', gap: scale(8) },
  label: { flexShrink: 1 },
}));
