import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CHANNEL_IDS } from '@/services/projection/channels/channel';
import { Status } from '@/services/projection/proto';

import {
  concatenateClip,
  countDecodedFrames,
  generateAudioClip,
  generateVideoClip,
} from '../phone/socket/mediaClips';

import {
  assertBytesArrive,
  setUpEndToEndFixture,
  WAIT_TIMEOUT_MS,
  waitUntil,
} from './endToEndFixture';

const MEDIA_FORMAT = { sampleRateHz: 48_000, channelCount: 2 };
const SPEECH_FORMAT = { sampleRateHz: 16_000, channelCount: 1 };
const MEDIA_BYTES_PER_SECOND = 192_000;

const { phone, startHeadUnit, waitForReport } = setUpEndToEndFixture();
const videoClip = generateVideoClip(10);

function blockEventLoop(durationMs: number) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

test('ten seconds of 720p H.264 arrive byte-identical and decode without error', async (t) => {
  const { bridge, startProjection } = await startHeadUnit(t, { videoClip });

  await startProjection();

  await assertBytesArrive(bridge.readVideo, concatenateClip(videoClip));
  assert.equal(countDecodedFrames(bridge.readVideo()), 300);
});

test('concurrent PCM on three channels arrives intact', async (t) => {
  const { bridge, startProjection } = await startHeadUnit(t, { videoClip });
  const streams = [
    { channel: 'media', clip: generateAudioClip({ ...MEDIA_FORMAT, durationS: 3 }) },
    { channel: 'guidance', clip: generateAudioClip({ ...SPEECH_FORMAT, durationS: 2 }) },
    { channel: 'system', clip: generateAudioClip({ ...SPEECH_FORMAT, durationS: 1 }) },
  ] as const;
  await startProjection();

  for (const { channel, clip } of streams) await phone.performAction('playAudio', channel, clip);

  for (const { channel, clip } of streams) {
    await assertBytesArrive(() => bridge.readAudio(CHANNEL_IDS[channel]), concatenateClip(clip));
  }
});

test('audio has no gap while JavaScript is blocked for 2 s', async (t) => {
  const { bridge, startProjection } = await startHeadUnit(t, { videoClip });
  const clip = { ...generateAudioClip({ ...MEDIA_FORMAT, durationS: 4 }), packetCount: Infinity };
  const readAudio = () => bridge.readAudio(CHANNEL_IDS.media);
  await startProjection();
  await phone.performAction('playAudio', 'media', clip);
  await waitUntil('audio is playing', () => readAudio().length > 0);

  // JavaScript stays blocked until 2 s of PCM have been played, which exceeds the phone's window.
  const expectedByteCount = readAudio().length + 2 * MEDIA_BYTES_PER_SECOND;
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  blockEventLoop(2000);
  while (readAudio().length < expectedByteCount && performance.now() < deadlineMs) {
    blockEventLoop(20);
  }

  const playedBytes = readAudio();
  assert.ok(playedBytes.length >= expectedByteCount, 'Audio stopped while JavaScript was blocked');
  const repeatedClip = Buffer.alloc(playedBytes.length, concatenateClip(clip));
  assert.ok(playedBytes.equals(repeatedClip), 'Samples were lost while JavaScript was blocked');
});

test('media is ducked while guidance plays', async (t) => {
  const { bridge, startProjection } = await startHeadUnit(t, { videoClip });
  const getVolumes = async () => (await bridge.getRecording()).volumes[CHANNEL_IDS.media] ?? [];
  await startProjection();
  await phone.performAction(
    'playAudio',
    'media',
    generateAudioClip({ ...MEDIA_FORMAT, durationS: 1 }),
  );
  await waitUntil('media is playing', async () => (await getVolumes()).length === 1);

  await phone.performAction('playAudio', 'guidance');
  await waitUntil('media is ducked', async () => (await getVolumes()).length === 2);
  await phone.performAction('stopAudio', 'guidance');
  await waitUntil('media is restored', async () => (await getVolumes()).length === 3);

  assert.deepEqual(await getVolumes(), [1, 0.3, 1]);
});

test('microphone samples reach the phone without loss', async (t) => {
  const { startProjection } = await startHeadUnit(t, { videoClip });
  await startProjection();

  await phone.performAction('setMicrophoneOpen', true);

  // Five packets exceed the window of two, so the phone's acknowledgements are needed.
  const report = await waitForReport('5 packets', (r) => r.microphonePackets.length >= 5);
  const expectedSamples = Int16Array.from({ length: 5 * 2048 }, (_, index) => index);
  const receivedBytes = Buffer.concat(report.microphonePackets.slice(0, 5));
  assert.ok(receivedBytes.equals(Buffer.from(expectedSamples.buffer)));
});

test('the microphone is released when the phone closes it', async (t) => {
  const { bridge, startProjection } = await startHeadUnit(t, { videoClip });
  await startProjection();
  await phone.performAction('setMicrophoneOpen', true);
  await waitForReport('capture has started', (report) => report.microphonePackets.length > 0);

  await phone.performAction('setMicrophoneOpen', false);

  const report = await waitForReport('2 responses', (r) => r.microphoneStatuses.length === 2);
  assert.deepEqual(report.microphoneStatuses, [Status.SUCCESS, Status.SUCCESS]);
  await waitUntil('it is released', async () => !(await bridge.getRecording()).isMicrophoneOpen);
});

test('an unavailable microphone is refused with a negative status', async (t) => {
  const { bridge, startProjection } = await startHeadUnit(t, { videoClip });
  await bridge.setMicrophoneAvailable(false);
  await startProjection();

  await phone.performAction('setMicrophoneOpen', true);

  const report = await waitForReport('a response', (r) => r.microphoneStatuses.length > 0);
  assert.deepEqual(report.microphoneStatuses, [Status.INTERNAL_ERROR]);
});

test('fragmented and interleaved video and audio arrive intact', async (t) => {
  const shortClip = { ...videoClip, packets: videoClip.packets.slice(0, 60) };
  const audioClip = generateAudioClip({ ...MEDIA_FORMAT, durationS: 2 });
  const { bridge, startProjection } = await startHeadUnit(t, { videoClip: shortClip });

  // The first boundaries fall inside the message id and the timestamp.
  await startProjection({
    fragmentSizes: [1, 0, 4, 2000, 1, 5000],
    interleavesChannels: true,
    maxWriteSize: 613,
  });
  await phone.performAction('playAudio', 'media', audioClip);

  await assertBytesArrive(bridge.readVideo, concatenateClip(shortClip));
  await assertBytesArrive(() => bridge.readAudio(CHANNEL_IDS.media), concatenateClip(audioClip));
});
