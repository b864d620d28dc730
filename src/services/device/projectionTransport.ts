import type { ProjectionTransport, TransportEvent } from '@/types/transport';
import { createEmitter } from '@/utils/createEmitter';

import type { ProjectionModule } from '../../../modules/projection';

import { logRejection } from './nativeSupport';

/** Call it once: it is the only consumer of the native event queue. */
export function createProjectionTransport(nativeProjection: ProjectionModule): ProjectionTransport {
  const events = createEmitter<TransportEvent>();
  // Follows the events. The native value can be ahead of them: the session would take video focus
  // for a new surface, and then cycle it when the event for that same surface arrives.
  let isSurfaceAvailable = false;

  function dispatchEvents() {
    for (const event of nativeProjection.takeEvents()) {
      if (event.type === 'surfaceChanged') isSurfaceAvailable = event.available;
      try {
        events.emit(event);
      } catch (error) {
        // The remaining events have left the native queue, and one of them can be `closed`.
        console.error(`A listener of the transport event "${event.type}" failed`, error);
      }
    }
  }

  nativeProjection.addListener('onEventsAvailable', dispatchEvents);
  // The queue notifies only when it stops being empty, so it has to start empty.
  dispatchEvents();

  return {
    listen: ({ address, port, credential: { certificateChain, privateKeyPkcs8 }, singleSession }) =>
      nativeProjection.listen(address, port, certificateChain, privateKeyPkcs8, singleSession),
    stopListening: () => logRejection('Projection.stopListening', nativeProjection.stopListening()),
    connect: ({ address, port, credential: { certificateChain, privateKeyPkcs8 }, timeoutMs }) =>
      nativeProjection.connect(address, port, certificateChain, privateKeyPkcs8, timeoutMs),
    close: () => nativeProjection.close(),
    send: ({ channelId, messageId, payload, control = false, urgent = false }) =>
      logRejection(
        'Projection.send',
        nativeProjection.send(channelId, messageId, payload, control, urgent),
      ),
    setMediaRoutes: (routes) =>
      logRejection('Projection.setMediaRoutes', nativeProjection.setMediaRoutes(routes)),
    setChannelVolume: (channelId, volume) =>
      logRejection(
        'Projection.setChannelVolume',
        nativeProjection.setChannelVolume(channelId, volume),
      ),
    requestAudioFocus: (gain) => nativeProjection.requestAudioFocus(gain),
    abandonAudioFocus: () =>
      logRejection('Projection.abandonAudioFocus', nativeProjection.abandonAudioFocus()),
    startMicrophone: ({ channelId, sampleRateHz, maxUnacked }) =>
      nativeProjection.startMicrophone(channelId, sampleRateHz, maxUnacked),
    stopMicrophone: () =>
      logRejection('Projection.stopMicrophone', nativeProjection.stopMicrophone()),
    getStatistics: () => nativeProjection.getStatistics(),
    isSurfaceAvailable: () => isSurfaceAvailable,
    subscribe: events.subscribe,
  };
}
