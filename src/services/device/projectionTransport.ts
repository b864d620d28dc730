import type { ProjectionTransport, TransportEvent } from '@/types/transport';
import { createEmitter } from '@/utils/createEmitter';

import { nativeProjection } from '../../../modules/projection';

/** Call it once: it is the only consumer of the native event queue. */
export function createProjectionTransport(): ProjectionTransport {
  const events = createEmitter<TransportEvent>();

  function dispatchEvents() {
    for (const event of nativeProjection.takeEvents()) events.emit(event);
  }

  nativeProjection.addListener('onEventsAvailable', dispatchEvents);
  // The queue notifies only when it stops being empty, so it has to start empty.
  dispatchEvents();

  return {
    listen: ({ address, port, credential: { certificateChain, privateKeyPkcs8 }, singleSession }) =>
      nativeProjection.listen(address, port, certificateChain, privateKeyPkcs8, singleSession),
    stopListening: () => void nativeProjection.stopListening(),
    connect: ({ address, port, credential: { certificateChain, privateKeyPkcs8 }, timeoutMs }) =>
      nativeProjection.connect(address, port, certificateChain, privateKeyPkcs8, timeoutMs),
    close: () => nativeProjection.close(),
    send: ({ channelId, messageId, payload, control = false, urgent = false }) =>
      void nativeProjection.send(channelId, messageId, payload, control, urgent),
    setMediaRoutes: (routes) => void nativeProjection.setMediaRoutes(routes),
    setChannelVolume: (channelId, volume) =>
      void nativeProjection.setChannelVolume(channelId, volume),
    requestAudioFocus: (gain) => nativeProjection.requestAudioFocus(gain),
    abandonAudioFocus: () => void nativeProjection.abandonAudioFocus(),
    startMicrophone: ({ channelId, sampleRateHz, maxUnacked }) =>
      nativeProjection.startMicrophone(channelId, sampleRateHz, maxUnacked),
    stopMicrophone: () => void nativeProjection.stopMicrophone(),
    getStatistics: () => nativeProjection.getStatistics(),
    isSurfaceAvailable: () => nativeProjection.isSurfaceAvailable(),
    subscribe: events.subscribe,
  };
}
