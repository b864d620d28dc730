import {
  type AudioFormat,
  AudioStream,
  Codec,
  type DiscoveryResponse,
  Resolution,
  SensorType,
  type Service,
  VehicleType,
  type VideoFormat,
} from '@/services/projection/proto';
import type { Size } from '@/types/projection';

import { checkRule } from './strictDecoding';

const FRAME_SIZES: Partial<Record<number, Size>> = {
  [Resolution.LANDSCAPE_480P]: { width: 800, height: 480 },
  [Resolution.LANDSCAPE_720P]: { width: 1280, height: 720 },
  [Resolution.LANDSCAPE_1080P]: { width: 1920, height: 1080 },
};

const IDENTITY_FIELDS = [
  'make',
  'model',
  'year',
  'vehicleId',
  'unitMake',
  'unitModel',
  'softwareBuild',
  'softwareVersion',
] as const;

function getFrameSize({ resolution }: VideoFormat): Size {
  const frameSize = FRAME_SIZES[resolution];
  checkRule(frameSize, `Unsupported resolution=${resolution}`);
  return frameSize;
}

export function getContentSize(format: VideoFormat): Size {
  const { width, height } = getFrameSize(format);
  return { width: width - format.marginWidth, height: height - format.marginHeight };
}

function findAudioSink({ services }: DiscoveryResponse, audioStream: AudioStream) {
  return services.find((service) => service.mediaSink?.audioStream === audioStream);
}

function isSpeechFormat(format: AudioFormat | undefined) {
  return format?.sampleRate === 16_000 && format.bitDepth === 16 && format.channelCount === 1;
}

function checkService({ $typeName, channelId, ...descriptors }: Service) {
  checkRule(channelId >= 1 && channelId <= 255, `channelId=${channelId} is outside 1 to 255`);
  const descriptorCount = Object.values(descriptors).filter(Boolean).length;
  checkRule(descriptorCount === 1, `channelId=${channelId} has ${descriptorCount} descriptors`);
}

function checkVideoFormat(format: VideoFormat) {
  checkRule(
    format.marginWidth % 4 === 0 && format.marginHeight % 4 === 0,
    'A video margin is not a multiple of 4',
  );
  const { width, height } = getContentSize(format);
  const dpPerPixel = 160 / format.density;
  checkRule(
    Math.round(width * dpPerPixel) >= 748 && Math.round(height * dpPerPixel) >= 450,
    `Content of ${width}x${height} px at density=${format.density} is below 748x450 dp`,
  );
}

function checkDisplay({ services }: DiscoveryResponse) {
  const videoSink = services.find((service) => service.mediaSink?.codec === Codec.H264_BASELINE);
  const formats = videoSink?.mediaSink?.videoFormats ?? [];
  checkRule(formats[0], 'No H.264 video sink');
  formats.forEach(checkVideoFormat);

  const frame = getFrameSize(formats[0]);
  const touchScreen = services.find((service) => service.inputSource)?.inputSource?.touchScreens[0];
  checkRule(
    touchScreen?.width === frame.width && touchScreen.height === frame.height,
    'No touch screen of the video frame size',
  );
}

function checkAudio(discovery: DiscoveryResponse) {
  const systemSink = findAudioSink(discovery, AudioStream.SYSTEM)?.mediaSink;
  checkRule(isSpeechFormat(systemSink?.audioFormats[0]), 'No system sink of 16 kHz, 16 bit, mono');
  checkRule(!findAudioSink(discovery, AudioStream.TELEPHONY), 'A telephony sink is advertised');

  const microphone = discovery.services.find((service) => service.microphoneSource);
  checkRule(
    isSpeechFormat(microphone?.microphoneSource?.audioFormat) ||
      (!microphone && discovery.identity?.vehicleType === VehicleType.MOTORCYCLE),
    'No microphone of 16 kHz, 16 bit, mono, although the vehicle is not a motorcycle',
  );
}

/** Throws for a service list that a phone would refuse. */
export function checkDiscoveryResponse(discovery: DiscoveryResponse) {
  const { services, identity } = discovery;
  services.forEach(checkService);
  const channelIds = new Set(services.map((service) => service.channelId));
  checkRule(channelIds.size === services.length, 'Channel ids are not unique');

  for (const field of IDENTITY_FIELDS) {
    checkRule(
      discovery[field] && discovery[field] === identity?.[field],
      `Identity field ${field} is empty or differs between its two forms`,
    );
  }

  const sensors = services.flatMap((service) => service.sensorSource?.sensors ?? []);
  checkRule(
    sensors.some(({ sensorType }) => sensorType === SensorType.DRIVING_STATUS),
    'No driving status sensor',
  );
  checkDisplay(discovery);
  checkAudio(discovery);
}
