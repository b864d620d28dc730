import type { PermissionStore } from '@/store/permissionStore';
import type { Clock } from '@/types/clock';
import type { LocationStatus } from '@/types/ride';
import type { LocationFix, LocationService } from '@/types/sensors';
import type { Unsubscribe } from '@/utils/createEmitter';

import { getGeoidHeightM } from './geoid';
import { MAX_FIX_AGE_MS, MPS_PER_KMH } from './rideConstants';
import type { Coordinates } from './solarPosition';

const MAX_ACCURACY_M = 25;
const MAX_VERTICAL_ACCURACY_M = 30;
const ZERO_SPEED_MPS = 1 * MPS_PER_KMH;

/** A fix that is accurate enough to show and record. `altitudeM` is above sea level. */
export type AccurateFix = Coordinates & {
  monotonicMs: number;
  speedMps: number;
  altitudeM: number | null;
};

type Dependencies = { clock: Clock; location: LocationService; permissionStore: PermissionStore };

type Listeners = {
  /** Any position, however old or coarse. */
  onPosition(coordinates: Coordinates): void;
  onAccurateFix(fix: AccurateFix, source: LocationFix): void;
};

type LocationTracker = {
  /** The receiver runs only if the permission allows it too. Call again when that changes. */
  setActive(isActive: boolean): void;
  /** Android reports no change of the location switch, so it is polled while fixes are absent. */
  pollLocationSwitch(): Promise<void>;
  getStatus(): LocationStatus;
  /** Null unless the status is `ok`. */
  getFreshFix(): AccurateFix | null;
};

function getAltitudeM(fix: LocationFix) {
  // Android 7 reports no vertical accuracy.
  const isAccurate = (fix.verticalAccuracyM ?? 0) <= MAX_VERTICAL_ACCURACY_M;
  if (fix.ellipsoidAltitudeM === null || !isAccurate) return null;
  return fix.ellipsoidAltitudeM - getGeoidHeightM(fix.latitudeDeg, fix.longitudeDeg);
}

function getAccurateFix(fix: LocationFix, monotonicMs: number): AccurateFix | null {
  const { accuracyM, speedMps } = fix;
  if (speedMps === null || accuracyM === null || accuracyM > MAX_ACCURACY_M) return null;
  return {
    latitudeDeg: fix.latitudeDeg,
    longitudeDeg: fix.longitudeDeg,
    monotonicMs,
    speedMps: speedMps >= ZERO_SPEED_MPS ? speedMps : 0,
    altitudeM: getAltitudeM(fix),
  };
}

export function createLocationTracker(
  { clock, location, permissionStore }: Dependencies,
  { onPosition, onAccurateFix }: Listeners,
): LocationTracker {
  let unsubscribe: Unsubscribe | null = null;
  let isSwitchedOn = true;
  let lastFixMs: number | null = null;
  let accurateFix: AccurateFix | null = null;

  function handleFix(fix: LocationFix) {
    isSwitchedOn = true;
    lastFixMs = clock.getMonotonicMs();
    accurateFix = getAccurateFix(fix, lastFixMs);
    onPosition(fix);
    if (accurateFix) onAccurateFix(accurateFix, fix);
  }

  async function readLastKnownPosition() {
    const fix = await location.getLastKnownFix().catch(() => null);
    if (fix && lastFixMs === null) onPosition(fix);
  }

  function hasRecentFix() {
    return lastFixMs !== null && clock.getMonotonicMs() - lastFixMs <= MAX_FIX_AGE_MS;
  }

  async function pollLocationSwitch() {
    if (!unsubscribe || hasRecentFix()) return;
    const wasSwitchedOn = isSwitchedOn;
    isSwitchedOn = await location.isEnabled().catch(() => wasSwitchedOn);
    if (!unsubscribe || wasSwitchedOn || !isSwitchedOn) return;
    // A watch that was requested while location was off may have failed.
    setActive(false);
    setActive(true);
  }

  function setActive(isActive: boolean) {
    const permission = permissionStore.getState().location;
    const shouldWatch = isActive && (permission === 'granted' || permission === 'approximate');
    if (shouldWatch && !unsubscribe) {
      unsubscribe = location.watchFixes(handleFix);
      void readLastKnownPosition();
      void pollLocationSwitch();
    } else if (!shouldWatch && unsubscribe) {
      unsubscribe();
      unsubscribe = null;
      lastFixMs = null;
    }
  }

  function getStatus(): LocationStatus {
    const permission = permissionStore.getState().location;
    if (permission === 'approximate') return 'approximateOnly';
    if (permission !== 'granted') return 'permissionDenied';
    if (!isSwitchedOn) return 'locationOff';
    if (lastFixMs === null) return 'noFix';
    if (!hasRecentFix()) return 'stale';
    return accurateFix ? 'ok' : 'inaccurate';
  }

  return {
    setActive,
    pollLocationSwitch,
    getStatus,
    getFreshFix: () => (getStatus() === 'ok' ? accurateFix : null),
  };
}
