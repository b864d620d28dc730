import type { Clock } from '@/types/clock';
import type { SessionProfile } from '@/types/projection';
import type { ProjectionTransport } from '@/types/transport';

import type { ChannelRouter } from './channelRouter';
import { createAudioChannel } from './channels/audioChannel';
import type { AudioFocusController } from './channels/audioFocus';
import { CHANNEL_IDS } from './channels/channel';
import { createInputChannel, type InputChannel } from './channels/inputChannel';
import { createMicrophoneChannel } from './channels/microphoneChannel';
import { createNavigationChannel } from './channels/navigationChannel';
import { createPlaybackChannel } from './channels/playbackChannel';
import {
  createSensorChannel,
  type SensorChannel,
  type VehicleState,
} from './channels/sensorChannel';
import { createVideoChannel, type VideoChannel } from './channels/videoChannel';
import type { ProjectionStatus } from './projectionStatus';
import {
  hasMicrophone,
  listAudioChannels,
  listSensorTypes,
  listVideoGeometries,
} from './serviceDiscovery';

type Dependencies = {
  transport: ProjectionTransport;
  clock: Clock;
  status: ProjectionStatus;
  router: ChannelRouter;
  audioFocus: AudioFocusController;
  isPaused(): boolean;
  getVehicleState(): VehicleState;
  onVideoSetup(): void;
  onPauseRequest(): void;
};

/** The channels that also act on the head unit's initiative. */
export type ServiceChannels = { video: VideoChannel; input: InputChannel; sensor: SensorChannel };

/** Creates a handler for each service that `profile` advertises, and adds it to `router`. */
export function addServiceChannels(
  profile: SessionProfile,
  { transport, clock, status, router, audioFocus, ...session }: Dependencies,
): ServiceChannels {
  const geometries = listVideoGeometries(profile);
  status.update({ videoGeometry: geometries[0] });

  const input = createInputChannel(router.createSender(CHANNEL_IDS.input), clock);
  const video = createVideoChannel({
    send: router.createSender(CHANNEL_IDS.video),
    clock,
    status,
    geometries,
    canShowVideo: () => !session.isPaused() && transport.isSurfaceAvailable(),
    onSetup: session.onVideoSetup,
    onFocusRelease: input.releasePointers,
    onPauseRequest: session.onPauseRequest,
  });
  const sensor = createSensorChannel({
    send: router.createSender(CHANNEL_IDS.sensor),
    clock,
    advertisedTypes: listSensorTypes(profile),
    getVehicleState: session.getVehicleState,
  });
  router.addChannel(CHANNEL_IDS.input, input);
  router.addChannel(CHANNEL_IDS.video, video);
  router.addChannel(CHANNEL_IDS.sensor, sensor);
  router.addChannel(CHANNEL_IDS.navigation, createNavigationChannel(status));
  router.addChannel(CHANNEL_IDS.playback, createPlaybackChannel(status));

  for (const channel of listAudioChannels(profile)) {
    const audio = createAudioChannel(router.createSender(CHANNEL_IDS[channel]), (isActive) => {
      audioFocus.handleActiveChange(channel, isActive);
      status.setAudioActive(channel, isActive);
    });
    router.addChannel(CHANNEL_IDS[channel], audio);
  }
  if (hasMicrophone(profile)) {
    const send = router.createSender(CHANNEL_IDS.microphone);
    router.addChannel(CHANNEL_IDS.microphone, createMicrophoneChannel(send, transport));
  }

  return { video, input, sensor };
}
