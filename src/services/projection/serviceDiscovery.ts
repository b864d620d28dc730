import type { MessageInitShape } from '@bufbuild/protobuf';

import type {
  AudioChannel,
  SessionProfile,
  VideoGeometry,
  VideoResolution,
} from '@/types/projection';
import type { MediaRoute } from '@/types/transport';

import { CHANNEL_IDS } from './channels/channel';
import { ADVERTISED_KEY_CODES } from './channels/keyCodes';
import { MICROPHONE_SAMPLE_RATE_HZ } from './channels/microphoneChannel';
import {
  AudioStream,
  Codec,
  type DiscoveryResponseSchema,
  DriverPosition,
  NavigationFormat,
  SensorType,
  type ServiceSchema,
} from './proto';
import { createUnitIdentity } from './unitIdentity';
import { computeVideoGeometry, createVideoFormat } from './videoFormat';

type ServiceFields = MessageInitShape<typeof ServiceSchema>;

const PCM_BIT_DEPTH = 16;
const NAVIGATION_INTERVAL_MS = 1000;

const AUDIO_SINKS = {
  guidance: { audioStream: AudioStream.GUIDANCE, sampleRate: 16_000, channelCount: 1 },
  system: { audioStream: AudioStream.SYSTEM, sampleRate: 16_000, channelCount: 1 },
  media: { audioStream: AudioStream.MEDIA, sampleRate: 48_000, channelCount: 2 },
};

/** A phone can refuse 1080p, so 720p is offered after it. */
function listResolutions({ resolution }: SessionProfile): VideoResolution[] {
  return resolution === '1080p' ? ['1080p', '720p'] : [resolution];
}

export function listVideoGeometries(profile: SessionProfile): VideoGeometry[] {
  return listResolutions(profile).map((resolution) =>
    computeVideoGeometry(profile.screenSizePx, resolution),
  );
}

/** The phone plays omitted streams itself, but it aborts without the system sink. */
export function listAudioChannels({ audioOutput }: SessionProfile): AudioChannel[] {
  return audioOutput === 'device' ? ['guidance', 'system', 'media'] : ['system'];
}

export function listSensorTypes({ isLocationAvailable }: SessionProfile): SensorType[] {
  const sensorTypes = [SensorType.DRIVING_STATUS, SensorType.NIGHT_MODE];
  return isLocationAvailable ? [...sensorTypes, SensorType.LOCATION] : sensorTypes;
}

export function hasMicrophone({ audioOutput }: SessionProfile): boolean {
  return audioOutput === 'device';
}

function describeAudioSink(channel: AudioChannel): ServiceFields {
  const { audioStream, ...format } = AUDIO_SINKS[channel];
  const audioFormats = [{ ...format, bitDepth: PCM_BIT_DEPTH }];
  return {
    channelId: CHANNEL_IDS[channel],
    mediaSink: { codec: Codec.PCM, audioStream, audioFormats },
  };
}

function describeServices(profile: SessionProfile): ServiceFields[] {
  const { screenSizePx, controlSize } = profile;
  const { frame } = computeVideoGeometry(screenSizePx, profile.resolution);
  const videoFormats = listResolutions(profile).map((resolution) =>
    createVideoFormat(screenSizePx, resolution, controlSize),
  );
  const microphone: ServiceFields = {
    channelId: CHANNEL_IDS.microphone,
    microphoneSource: {
      codec: Codec.PCM,
      audioFormat: {
        sampleRate: MICROPHONE_SAMPLE_RATE_HZ,
        bitDepth: PCM_BIT_DEPTH,
        channelCount: 1,
      },
    },
  };

  return [
    {
      channelId: CHANNEL_IDS.sensor,
      sensorSource: { sensors: listSensorTypes(profile).map((sensorType) => ({ sensorType })) },
    },
    {
      channelId: CHANNEL_IDS.video,
      mediaSink: { codec: Codec.H264_BASELINE, videoFormats, availableInCall: true },
    },
    {
      channelId: CHANNEL_IDS.input,
      inputSource: { keyCodes: [...ADVERTISED_KEY_CODES], touchScreens: [frame] },
    },
    ...listAudioChannels(profile).map(describeAudioSink),
    ...(hasMicrophone(profile) ? [microphone] : []),
    { channelId: CHANNEL_IDS.playback, playbackStatus: {} },
    {
      channelId: CHANNEL_IDS.navigation,
      navigationStatus: {
        minIntervalMs: NAVIGATION_INTERVAL_MS,
        format: NavigationFormat.ENUMERATED_TURNS,
      },
    },
  ];
}

export function createDiscoveryResponse(
  profile: SessionProfile,
): MessageInitShape<typeof DiscoveryResponseSchema> {
  const identity = createUnitIdentity(profile);
  return {
    services: describeServices(profile),
    identity,
    // Older phones read the identity from these fields.
    make: identity.make,
    model: identity.model,
    year: identity.year,
    vehicleId: identity.vehicleId,
    unitMake: identity.unitMake,
    unitModel: identity.unitModel,
    softwareBuild: identity.softwareBuild,
    softwareVersion: identity.softwareVersion,
    driverPosition: profile.audioOutput === 'phone' ? DriverPosition.CENTER : DriverPosition.LEFT,
    nativeMediaDuringVoice: false,
    displayName: profile.identity.displayName,
  };
}

export function createMediaRoutes(profile: SessionProfile): MediaRoute[] {
  const { frame } = computeVideoGeometry(profile.screenSizePx, profile.resolution);
  const audioRoutes = listAudioChannels(profile).map((channel): MediaRoute => ({
    kind: 'audio',
    channelId: CHANNEL_IDS[channel],
    usage: channel,
    sampleRateHz: AUDIO_SINKS[channel].sampleRate,
    channelCount: AUDIO_SINKS[channel].channelCount,
  }));
  return [{ kind: 'video', channelId: CHANNEL_IDS.video, ...frame }, ...audioRoutes];
}
