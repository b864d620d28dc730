import { useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { AltitudeChart } from '@/components/ride/AltitudeChart';
import { QuantityText } from '@/components/ride/QuantityText';
import { useMaximaStats, type Stat } from '@/components/ride/useMaximaStats';
import { useRideFormat } from '@/components/ride/useRideFormat';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { MAX_FONT_SCALE } from '@/theme/metrics';
import type { Trip } from '@/types/ride';

import { useTripProfile } from './useTripProfile';

function StatColumn({ stats }: { stats: Stat[] }) {
  const { colors, isCompact } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.column}>
      {stats.map(({ label, quantity, accent }) => (
        <View key={label} accessible testID={`stat-${label}`} style={styles.stat}>
          <AppText
            variant="caption"
            size={13}
            isSecondary
            maxFontSizeMultiplier={isCompact ? 1 : MAX_FONT_SCALE}
          >
            {label}
          </AppText>
          <QuantityText quantity={quantity} size={26} color={accent && colors[accent].text} />
        </View>
      ))}
    </View>
  );
}

type Props = { trip: Trip };

export function TripDetails({ trip }: Props) {
  const { ride } = useServices();
  const { t, formatDateTime } = useTranslator();
  const { colors, isCompact } = useTheme();
  const { formatDistance, formatDuration, formatSpeed } = useRideFormat();
  const styles = useStyles();
  const { speed, lean, gForce, altitude } = useMaximaStats(trip);
  const profile = useTripProfile(trip);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const averageSpeed: Stat = {
    label: t('trips.averageSpeed'),
    quantity: formatSpeed(trip.durationS > 0 ? trip.distanceM / trip.durationS : 0),
  };
  const headlineSize = isCompact ? 38 : 48;

  return (
    <ScrollView testID="trip-details" contentContainerStyle={styles.details}>
      <View style={styles.header}>
        <View style={styles.headline}>
          <QuantityText quantity={formatDistance(trip.distanceM)} size={headlineSize} />
          <QuantityText quantity={formatDuration(trip.durationS / 60)} size={headlineSize} />
        </View>
        {trip.endedAt !== null && (
          <IconButton
            testID="delete-trip"
            icon="trash-can-outline"
            accent="red"
            label={t('trips.deleteTrip')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </View>
      <View style={styles.chart}>
        {profile ? (
          <AltitudeChart
            profile={profile}
            isLive={trip.endedAt === null}
            emptyMessage={t('trips.noProfile')}
          />
        ) : (
          <ActivityIndicator aria-label={t('dashboard.profile')} color={colors.blue.text} />
        )}
      </View>
      <Card style={styles.stats}>
        <StatColumn stats={[...speed, averageSpeed]} />
        <StatColumn stats={lean} />
        <StatColumn stats={gForce} />
        <StatColumn stats={altitude} />
      </Card>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('trips.deleteTitle')}
          message={t('trips.deleteMessage', { date: formatDateTime(Date.parse(trip.startedAt)) })}
          confirmLabel={t('trips.delete')}
          onConfirm={() => ride.deleteTrip(trip.id)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  details: { flexGrow: 1, gap: scale(6) },
  header: { minHeight: scale(72), flexDirection: 'row', alignItems: 'center', gap: scale(8) },
  headline: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: scale(22) },
  chart: { flexGrow: 1, minHeight: scale(96), justifyContent: 'center' },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: scale(8),
    paddingVertical: scale(12),
  },
  column: { gap: scale(6) },
  stat: { alignItems: 'flex-start' },
}));
