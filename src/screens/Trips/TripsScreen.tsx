import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusMessage } from '@/components/StatusMessage';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { RootScreenProps } from '@/navigation/types';
import { MAX_STORED_TRIP_COUNT } from '@/services/ride/rideConstants';
import { createStylesHook } from '@/theme/createStylesHook';

import { TripDetails } from './TripDetails';
import { TripRow } from './TripRow';

export function TripsScreen({ navigation }: RootScreenProps<'Trips'>) {
  const { ride } = useServices();
  const { t } = useTranslator();
  const styles = useStyles();
  const currentTrip = useStore(ride.currentTrip, (state) => state.trip);
  const finishedTrips = useStore(ride.tripHistory, (state) => state.trips);
  const [selectedId, setSelectedId] = useState<string>();

  const trips = currentTrip ? [currentTrip, ...finishedTrips] : finishedTrips;
  const selectedTrip = trips.find((trip) => trip.id === selectedId) ?? trips[0];
  const header = <ScreenHeader title={t('trips.title')} onBack={navigation.goBack} />;
  const retentionNote = (
    <AppText variant="caption" size={13} isSecondary isCentered>
      {t('trips.retention', { count: MAX_STORED_TRIP_COUNT })}
    </AppText>
  );

  if (!selectedTrip) {
    return (
      <Screen>
        {header}
        <StatusMessage
          icon="map-marker-path"
          accent="blue"
          title={t('trips.emptyTitle')}
          message={t('trips.emptyMessage')}
        />
        {retentionNote}
      </Screen>
    );
  }

  return (
    <Screen style={styles.screen}>
      <View style={styles.listColumn}>
        {header}
        <FlatList
          role="tablist"
          data={trips}
          contentContainerStyle={styles.list}
          renderItem={({ item: trip }) => (
            <TripRow
              trip={trip}
              isSelected={trip.id === selectedTrip.id}
              onPress={() => setSelectedId(trip.id)}
            />
          )}
        />
        {retentionNote}
      </View>
      <View style={styles.detailsColumn}>
        <TripDetails key={selectedTrip.id} trip={selectedTrip} />
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale, isCompact, isPortrait }) => ({
  screen: { flexDirection: isPortrait ? 'column' : 'row', gap: scale(isCompact ? 12 : 20) },
  listColumn: {
    gap: scale(8),
    ...(isPortrait ? { flex: 1 } : { width: scale(isCompact ? 208 : 248) }),
  },
  list: { gap: scale(8) },
  detailsColumn: { flex: 1 },
}));
