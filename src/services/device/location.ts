import * as Location from 'expo-location';

import type { LocationFix, LocationService } from '@/types/sensors';

import { logRejection } from './nativeSupport';

const WATCH_OPTIONS: Location.LocationOptions = {
  // The only accuracy without a distance filter, so fixes continue while the vehicle is parked.
  accuracy: Location.Accuracy.BestForNavigation,
  mayShowUserSettingsDialog: false,
};

/** expo-location reports a missing field as 0. */
function toFix({ coords }: Location.LocationObject): LocationFix {
  const ellipsoidAltitudeM = coords.altitude || null;
  // A speed of 0 is also a real value, but only in a satellite fix, which always has an altitude.
  const hasSpeed = coords.speed !== 0 || ellipsoidAltitudeM !== null;
  return {
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    accuracyM: coords.accuracy || null,
    speedMps: hasSpeed ? coords.speed : null,
    ellipsoidAltitudeM,
    verticalAccuracyM: coords.altitudeAccuracy || null,
  };
}

export function createLocationService(): LocationService {
  return {
    watchFixes(listener) {
      let isActive = true;
      let subscription: Location.LocationSubscription | undefined;

      async function startWatch() {
        subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
          if (isActive) listener(toFix(location));
        });
        if (!isActive) subscription.remove();
      }

      logRejection('watchPositionAsync', startWatch());
      return () => {
        isActive = false;
        subscription?.remove();
      };
    },
    async getLastKnownFix() {
      // Rejects without the permission or without Google Play services.
      const location = await Location.getLastKnownPositionAsync().catch(() => null);
      return location && toFix(location);
    },
    isEnabled: Location.hasServicesEnabledAsync,
  };
}
