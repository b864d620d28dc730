import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { AltitudeSample, Trip } from '@/types/ride';

/** Returns the altitude profile of `trip`, or null while it is read from storage. */
export function useTripProfile({ id, endedAt }: Trip): readonly AltitudeSample[] | null {
  const { ride } = useServices();
  const isInProgress = endedAt === null;
  const liveProfile = useStore(ride.currentTrip, ({ profile }) => (isInProgress ? profile : null));
  const [stored, setStored] = useState<{ tripId: string; profile: AltitudeSample[] }>();

  useEffect(() => {
    if (isInProgress) return;
    let isCancelled = false;
    void ride.loadTripProfile(id).then((profile) => {
      if (!isCancelled) setStored({ tripId: id, profile });
    });
    return () => {
      isCancelled = true;
    };
  }, [ride, id, isInProgress]);

  return liveProfile ?? (stored?.tripId === id ? stored.profile : null);
}
