import { execFileSync } from 'node:child_process';

import { findOnPath } from '../../native/tools';
import type { MediaClip } from '../types';

export const VIDEO_FRAME_RATE = 30;

const START_CODE = Buffer.of(0, 0, 1);
const NAL_TYPE_MASK = 0x1f;
const NAL_TYPES = { sequenceParameterSet: 7, pictureParameterSet: 8, accessUnitDelimiter: 9 };
const MAX_OUTPUT_SIZE = 64 * 1024 * 1024;
const BYTES_PER_SAMPLE = 2;
const SAMPLE_FRAMES_PER_PACKET = 2048;

function runFfmpeg(commandLine: string, input?: Uint8Array) {
  const parameters = ['-v', 'error', ...commandLine.split(' ')];
  return execFileSync(findOnPath('ffmpeg'), parameters, { input, maxBuffer: MAX_OUTPUT_SIZE });
}

/** Splits an Annex B stream. Each unit keeps its start code of 3 or 4 bytes. */
function splitNalUnits(stream: Buffer) {
  const units: { type: number; offset: number }[] = [];
  let index = stream.indexOf(START_CODE);
  while (index !== -1) {
    const headerIndex = index + START_CODE.length;
    const offset = stream[index - 1] === 0 ? index - 1 : index;
    units.push({ type: stream.readUInt8(headerIndex) & NAL_TYPE_MASK, offset });
    index = stream.indexOf(START_CODE, headerIndex);
  }
  return units.map(({ type, offset }, unitIndex) => ({
    type,
    bytes: stream.subarray(offset, units[unitIndex + 1]?.offset),
  }));
}

/** A moving 720p H.264 baseline test pattern. Only its first frame is a key frame. */
export function generateVideoClip(durationS: number, bitRateKbps = 4000): MediaClip {
  const stream = runFfmpeg(
    `-f lavfi -i testsrc2=size=1280x720:rate=${VIDEO_FRAME_RATE}:duration=${durationS} ` +
      `-c:v libx264 -preset ultrafast -profile:v baseline -b:v ${bitRateKbps}k ` +
      '-x264-params aud=1:keyint=infinite:scenecut=0 -f h264 -',
  );
  const parameterSets: Buffer[] = [];
  const accessUnits: Buffer[][] = [];
  for (const { type, bytes } of splitNalUnits(stream)) {
    if (type === NAL_TYPES.accessUnitDelimiter) accessUnits.push([]);
    else if (type === NAL_TYPES.sequenceParameterSet || type === NAL_TYPES.pictureParameterSet) {
      parameterSets.push(bytes);
    } else accessUnits.at(-1)?.push(bytes);
  }
  return {
    codecConfig: Buffer.concat(parameterSets),
    packets: accessUnits.map((units) => Buffer.concat(units)),
    intervalMs: 1000 / VIDEO_FRAME_RATE,
  };
}

/** Decodes H.264 and returns its number of frames. Throws on any decoding error. */
export function countDecodedFrames(stream: Uint8Array) {
  const checksums = runFfmpeg('-xerror -err_detect explode -f h264 -i - -f framecrc -', stream);
  return String(checksums).match(/^0,/gm)?.length ?? 0;
}

type AudioClipOptions = { sampleRateHz: number; channelCount: number; durationS: number };

/** A 16-bit PCM sweep. No two packets are equal, so a lost or reordered one changes the bytes. */
export function generateAudioClip(options: AudioClipOptions): MediaClip {
  const { sampleRateHz, channelCount, durationS } = options;
  const pcm = runFfmpeg(
    `-f lavfi -i aevalsrc=sin(2*PI*t*(220+97*t)):sample_rate=${sampleRateHz}:duration=${durationS} ` +
      `-ac ${channelCount} -f s16le -`,
  );
  const packetSize = SAMPLE_FRAMES_PER_PACKET * channelCount * BYTES_PER_SAMPLE;
  const packets = Array.from({ length: Math.ceil(pcm.length / packetSize) }, (_, index) =>
    pcm.subarray(index * packetSize, (index + 1) * packetSize),
  );
  return { packets, intervalMs: (1000 * SAMPLE_FRAMES_PER_PACKET) / sampleRateHz };
}

/** The bytes that a sink receives from one complete playback of `clip`. */
export function concatenateClip({ codecConfig, packets }: MediaClip) {
  return Buffer.concat(codecConfig ? [codecConfig, ...packets] : packets);
}
