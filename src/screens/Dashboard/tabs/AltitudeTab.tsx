import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AltitudeChart } from '@/components/ride/AltitudeChart';
import { QuantityText } from '@/components/ride/QuantityText';
import { useLayoutSize } from '@/components/ride/useLayoutSize';
import { useRideFormat } from '@/components/ride/useRideFormat';
import { useRideReading } from '@/components/ride/useRideReading';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';

import { LocationGate } from '../LocationGate';
import { StatusLine } from '../StatusLine';
import { TabLayout } from '../TabLayout';
import { getReadoutSize } from '../dashboardMetrics';
import { useMaximaGroup } from '../useMaximaGroup';

function AltitudeInstrument() {
  const { t } = useTranslator();
  const { formatAltitude } = useRideFormat();
  const { size, onLayout } = useLayoutSize();
  const profile = useStore(useServices().ride.currentTrip, (state) => state.profile);
  const altitudeM = useRideReading((readings) => readings.altitudeM);
  const hasFix = useRideReading((readings) => readings.locationStatus === 'ok');

  return (
    <View onLayout={onLayout} style={styles.instrument}>
      <View style={styles.readout}>
        <QuantityText
          testID="live-altitude"
          quantity={formatAltitude(altitudeM)}
          size={getReadoutSize(size)}
        />
      </View>
      <AltitudeChart profile={profile} isLive emptyMessage={t('dashboard.noProfile')} />
      {/* A fix can be accurate enough for speed and still too inaccurate vertically. */}
      {hasFix && altitudeM === null && (
        <StatusLine icon="satellite-variant" message={t('dashboard.location.inaccurate')} />
      )}
    </View>
  );
}

export function AltitudeTab() {
  const { stats, resetAction } = useMaximaGroup('altitude');

  return (
    <TabLayout stats={stats} action={resetAction}>
      <LocationGate>
        <AltitudeInstrument />
      </LocationGate>
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  instrument: { flex: 1 },
  readout: { alignItems: 'flex-start' },
});
