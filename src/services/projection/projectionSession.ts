import type { Clock } from '@/types/clock';
import type { ProjectionSession, SessionEnd, SessionProfile } from '@/types/projection';
import type { ProjectionTransport } from '@/types/transport';
import { createEmitter } from '@/utils/createEmitter';

import type { VehicleState } from './channels/sensorChannel';
import { createProjectionConnection, type ProjectionConnection } from './projectionConnection';
import { createProjectionStatus } from './projectionStatus';

type Dependencies = { transport: ProjectionTransport; clock: Clock };

export function createProjectionSession({ transport, clock }: Dependencies): ProjectionSession {
  const status = createProjectionStatus();
  const discoveryRequests = createEmitter<{ phoneName: string | null }>();
  const readyEvents = createEmitter();
  const pauseRequests = createEmitter();
  const endEvents = createEmitter<SessionEnd>();
  const warnings = createEmitter<string>();

  const vehicleState: VehicleState = { isNight: false, isDriving: false };
  let isPaused = false;
  let profile: SessionProfile | null = null;
  let connection: ProjectionConnection | null = null;

  function setPaused(nextIsPaused: boolean) {
    isPaused = nextIsPaused;
    connection?.getChannels()?.video.updateFocus();
  }

  function startConnection() {
    connection = createProjectionConnection({
      transport,
      clock,
      status,
      getProfile() {
        if (!profile) throw new Error('setProfile must be called before a phone connects');
        return profile;
      },
      getVehicleState: () => vehicleState,
      isPaused: () => isPaused,
      onDiscoveryRequest: discoveryRequests.emit,
      onReady: readyEvents.emit,
      onPauseRequest() {
        setPaused(true);
        pauseRequests.emit();
      },
      onWarning: warnings.emit,
    });
  }

  function endConnection() {
    const endedConnection = connection;
    connection = null;
    if (endedConnection) endEvents.emit(endedConnection.end());
  }

  transport.subscribe((event) => {
    if (event.type === 'secured') startConnection();
    else if (event.type === 'closed') endConnection();
    else connection?.handleEvent(event);
  });

  return {
    ...status.observers,
    setProfile(nextProfile) {
      profile = nextProfile;
    },
    isPaused: () => isPaused,
    pauseProjection: () => setPaused(true),
    resumeProjection: () => setPaused(false),
    sendTouch: (change) => connection?.sendTouch(change),
    sendKey: (keyCode, isPressed) => connection?.sendKey(keyCode, isPressed),
    sendLocation: (fix) => connection?.getChannels()?.sensor.sendLocation(fix),
    setNightMode(isNight) {
      if (isNight === vehicleState.isNight) return;
      vehicleState.isNight = isNight;
      connection?.getChannels()?.sensor.sendNightMode();
    },
    setDriving(isDriving) {
      if (isDriving === vehicleState.isDriving) return;
      vehicleState.isDriving = isDriving;
      connection?.getChannels()?.sensor.sendDrivingStatus();
    },
    // Before authentication nothing can be sent, but a handshake may be in progress.
    shutdown: () => connection?.shutdown() ?? transport.close(),
    onDiscoveryRequest: discoveryRequests.subscribe,
    onReady: readyEvents.subscribe,
    onPauseRequest: pauseRequests.subscribe,
    onEnd: endEvents.subscribe,
    onWarning: warnings.subscribe,
  };
}
