import { useStore } from 'zustand';

import { useRideFormat } from '@/components/ride/useRideFormat';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';

import { LocationGate } from '../LocationGate';
import { TabLayout } from '../TabLayout';
import { SpeedGauge } from '../gauges/SpeedGauge';
import { useMaximaGroup } from '../useMaximaGroup';

export function SpeedTab() {
  const { t } = useTranslator();
  const { formatDistance } = useRideFormat();
  const { maxima, stats, resetAction } = useMaximaGroup('speed');
  const distanceM = useStore(useServices().ride.currentTrip, ({ trip }) => trip?.distanceM ?? 0);
  const tripStat = { label: t('dashboard.trip'), quantity: formatDistance(distanceM) };

  return (
    <TabLayout stats={[...stats, tripStat]} action={resetAction}>
      <LocationGate>
        <SpeedGauge maxSpeedMps={maxima.maxSpeedMs} />
      </LocationGate>
    </TabLayout>
  );
}
