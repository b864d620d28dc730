import type { Clock } from '@/types/clock';
import type { SessionEnd, SessionProfile, TouchChange } from '@/types/projection';
import type { ProjectionTransport, TransportEvent, TransportMessage } from '@/types/transport';

import { createChannelRouter } from './channelRouter';
import { createAudioFocusController } from './channels/audioFocus';
import { CHANNEL_IDS } from './channels/channel';
import { createControlHandlers } from './channels/controlChannel';
import type { VehicleState } from './channels/sensorChannel';
import { MalformedMessageError } from './messageCodec';
import type { ProjectionStatus } from './projectionStatus';
import { ControlMessageId, DiscoveryResponseSchema } from './proto';
import { addServiceChannels, type ServiceChannels } from './serviceChannels';
import { createDiscoveryResponse, createMediaRoutes } from './serviceDiscovery';
import { createShutdownExchange } from './shutdownExchange';

type Dependencies = {
  transport: ProjectionTransport;
  clock: Clock;
  status: ProjectionStatus;
  getProfile(): SessionProfile;
  getVehicleState(): VehicleState;
  isPaused(): boolean;
  onDiscoveryRequest(request: { phoneName: string | null }): void;
  onReady(): void;
  onPauseRequest(): void;
  onWarning(warning: string): void;
};

export type ProjectionConnection = {
  /** Null before service discovery. */
  getChannels(): ServiceChannels | null;
  handleEvent(event: TransportEvent): void;
  sendTouch(change: TouchChange): void;
  sendKey(keyCode: number, isPressed: boolean): void;
  shutdown(): Promise<void>;
  /** Releases everything after the transport has closed. */
  end(): SessionEnd;
};

/** The state of one authenticated connection. */
export function createProjectionConnection(dependencies: Dependencies): ProjectionConnection {
  const { transport, clock, status, onWarning } = dependencies;
  let profile: SessionProfile | null = null;
  let channels: ServiceChannels | null = null;
  let isReady = false;

  const router = createChannelRouter(transport);
  const send = router.createSender(CHANNEL_IDS.control);
  const shutdown = createShutdownExchange(transport, clock);
  const audioFocus = createAudioFocusController({
    send,
    transport,
    isPlayingOnDevice: () => profile?.audioOutput === 'device',
    onWarning,
  });

  function handleVideoSetup() {
    if (isReady) return;
    isReady = true;
    dependencies.onReady();
  }

  function handleDiscoveryRequest(phoneName: string | null) {
    if (!profile) {
      profile = dependencies.getProfile();
      channels = addServiceChannels(profile, {
        ...dependencies,
        router,
        audioFocus,
        onVideoSetup: handleVideoSetup,
      });
      transport.setMediaRoutes(createMediaRoutes(profile));
      dependencies.onDiscoveryRequest({ phoneName });
    }
    const response = createDiscoveryResponse(profile);
    send(ControlMessageId.DISCOVERY_RESPONSE, DiscoveryResponseSchema, response);
  }

  function handleMessage(message: TransportMessage) {
    try {
      router.routeMessage(message);
    } catch (error) {
      if (!(error instanceof MalformedMessageError)) throw error;
      onWarning(`${error.message} dropped on channelId=${message.channelId}`);
    }
  }

  router.addChannel(CHANNEL_IDS.control, {
    handlers: createControlHandlers({
      send,
      onDiscoveryRequest: handleDiscoveryRequest,
      onAudioFocusRequest: audioFocus.handlePhoneRequest,
      onShutdownRequest: shutdown.handleRequest,
      onShutdownResponse: shutdown.handleResponse,
      onWarning,
    }),
    reset: shutdown.handleClosed,
  });

  return {
    getChannels: () => channels,
    handleEvent(event) {
      switch (event.type) {
        case 'message':
          return handleMessage(event);
        case 'firstFrame':
          return channels?.video.handleFirstFrame();
        case 'keyFrameNeeded':
          return channels?.video.handleKeyFrameNeeded(event.cause);
        case 'surfaceChanged':
          return channels?.video.handleSurfaceChange();
        case 'audioFocusChanged':
          return audioFocus.handleAndroidChange(event.change);
      }
    },
    sendTouch(change) {
      const { videoGeometry } = status.observers.getProjectionState();
      if (videoGeometry && channels?.video.hasFocus() && router.isOpen(CHANNEL_IDS.input)) {
        channels.input.sendTouch(change, videoGeometry.content);
      }
    },
    sendKey(keyCode, isPressed) {
      if (router.isOpen(CHANNEL_IDS.input)) channels?.input.sendKey(keyCode, isPressed);
    },
    shutdown: shutdown.requestShutdown,
    end() {
      router.closeAllChannels();
      status.reset();
      return {
        initiator: shutdown.getInitiator(),
        wasReady: isReady,
        hasShownFrame: channels?.video.hasShownFrame() ?? false,
      };
    },
  };
}
