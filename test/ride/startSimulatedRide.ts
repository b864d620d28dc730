import type { Mount } from '@/types/ride';
import type { PermissionStatus } from '@/types/system';

import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createSimulatedClock } from '../../dev/fakes/simulatedClock';
import { startRideHarness } from '../../dev/ride/rideHarness';
import { createRideSimulator, type RideSimulator } from '../../dev/ride/rideSimulator';
import type { RideCommand } from '../../dev/ride/simulatedVehicle';

type Options = {
  epochMs?: number;
  storedItems?: Record<string, string>;
  locationPermission?: PermissionStatus;
  prepareSimulator?(simulator: RideSimulator): void;
};

/** Starts the ride service on a parked simulator and waits for the first fix. */
export async function startSimulatedRide(options: Options = {}) {
  const clock = createSimulatedClock(options.epochMs);
  const backend = createMemoryStorage(options.storedItems);
  const simulator = createRideSimulator(clock);
  options.prepareSimulator?.(simulator);
  const harness = await startRideHarness({ ...simulator, ...options, clock, backend });
  const waitSeconds = (durationS: number) => clock.advanceBy(durationS * 1000);
  await waitSeconds(3);

  return {
    ...harness,
    clock,
    backend,
    simulator,
    waitSeconds,
    getReadings: harness.ride.readings.getState,
    getMaxima: harness.ride.maxima.getState,
    getTrip: () => harness.ride.currentTrip.getState().trip,
    getHistory: () => harness.ride.tripHistory.getState().trips,
    async rideFor(durationS: number, command: Partial<RideCommand>) {
      simulator.setRide(command);
      await waitSeconds(durationS);
    },
    async calibrate(mount: Mount = 'motorcycle') {
      const result = harness.ride.calibrate(mount);
      await waitSeconds(3);
      return result;
    },
    /** The initial state of a new process if this one is killed now and started `delayS` later. */
    getKilledState: (delayS = 0) => ({
      storedItems: Object.fromEntries(backend.items),
      epochMs: clock.getEpochMs() + delayS * 1000,
    }),
  };
}
