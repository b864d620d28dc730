import type { SettingsStore } from '@/store/settingsStore';
import type { ProjectionControls } from '@/types/projection';
import type { RideService } from '@/types/ride';

import { isProjectionNight } from './ride/sunTracker';

type Dependencies = {
  peerLink: ProjectionControls;
  ride: RideService;
  settingsStore: SettingsStore;
};

/** Keeps the phone informed of night mode, driving status and position. */
export function forwardVehicleState({ peerLink, ride, settingsStore }: Dependencies) {
  function sendNightMode() {
    const { projectionNight } = settingsStore.getState();
    peerLink.setNightMode(isProjectionNight(projectionNight, ride.sun.getState()));
  }

  sendNightMode();
  settingsStore.subscribe(sendNightMode);
  ride.sun.subscribe(sendNightMode);
  ride.speedLock.subscribe(({ isLocked }) => peerLink.setDriving(isLocked));
  ride.onFix(peerLink.sendLocation);
}
