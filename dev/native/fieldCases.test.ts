import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as waitMs } from 'node:timers/promises';

import { CHANNEL_IDS } from '@/services/projection/channels/channel';
import { VideoFocus } from '@/services/projection/proto';

import {
  getMaxTapErrorPx,
  SCREEN_SHAPES,
  tapCornersAndCenter,
} from '../../test/projection/tapTargets';
import {
  concatenateClip,
  generateAudioClip,
  generateVideoClip,
  VIDEO_FRAME_RATE,
} from '../phone/socket/mediaClips';

import { assertBytesArrive, setUpEndToEndFixture, waitUntil } from './endToEndFixture';

const ONE_FOCUS_CYCLE = [VideoFocus.PROJECTED, VideoFocus.NATIVE, VideoFocus.PROJECTED];

const { phone, startHeadUnit, waitForReport } = setUpEndToEndFixture();
/** After one second the phone sends no more video, and no key frame unless focus changes. */
const videoClip = generateVideoClip(1, 1000);

async function getFocusModes() {
  return (await phone.call('getReport')).videoFocusStates.map(({ mode }) => mode);
}

const waitForVideoStop = () =>
  waitForReport('video has stopped', ({ streams }) => !streams.video.isStarted);

test('field case 1: Pause and Resume restore the video with one handshake', async (t) => {
  const { session, startProjection, waitForVideo } = await startHeadUnit(t, { videoClip });
  await startProjection();

  session.pauseProjection();
  await waitForVideoStop();
  session.resumeProjection();
  await waitForVideo();

  assert.deepEqual(await getFocusModes(), ONE_FOCUS_CYCLE);
  assert.equal((await phone.call('getReport')).handshakeCount, 1);
});

test('audio plays while the projection is paused', async (t) => {
  const { bridge, session, startProjection } = await startHeadUnit(t, { videoClip });
  const clip = generateAudioClip({ sampleRateHz: 48_000, channelCount: 2, durationS: 2 });
  await startProjection();
  await phone.performAction('playAudio', 'media', clip);

  session.pauseProjection();
  await waitForVideoStop();

  await assertBytesArrive(() => bridge.readAudio(CHANNEL_IDS.media), concatenateClip(clip));
  assert.ok((await bridge.getRecording()).hasAudioFocus);
});

test('field case 2: one focus cycle restores the video after a decoder fault', async (t) => {
  const { bridge, startProjection, waitForVideo } = await startHeadUnit(t, { videoClip });
  await startProjection();

  await bridge.injectDecoderFault();
  await waitForReport('video has restarted', ({ streams }) => streams.video.startCount === 2);
  await waitForVideo();

  assert.deepEqual(await getFocusModes(), ONE_FOCUS_CYCLE);
});

test('field case 2: a static map with no frames for 60 s triggers nothing', async (t) => {
  const { closeReasons, startProjection } = await startHeadUnit(t, {
    videoClip: { ...videoClip, packetCount: 1 },
  });
  await startProjection();

  await waitMs(60_000);

  assert.deepEqual(await getFocusModes(), [VideoFocus.PROJECTED]);
  assert.deepEqual(closeReasons, []);
});

for (const { name, view, content } of SCREEN_SHAPES) {
  test(`field case 3: taps on a ${name} view arrive within 2 px`, async (t) => {
    const profile = { screenSizePx: view };
    const { session, startProjection } = await startHeadUnit(t, { videoClip, profile });
    await startProjection();

    tapCornersAndCenter(session, view);

    const { touches } = await waitForReport('10 touches', (report) => report.touches.length === 10);
    assert.ok(getMaxTapErrorPx(touches, content) <= 2, JSON.stringify(touches));
  });
}

test('field case 4: latency is normal within 5 s of video after a 2 s stall', async (t) => {
  const { closeReasons, transport, startProjection } = await startHeadUnit(t, {
    videoClip: { ...videoClip, packetCount: Infinity },
  });
  await startProjection();
  const firstDelayedFrame = (await phone.call('getReport')).streams.video.ackedPacketCount;

  await phone.call('stallLink', 2000);

  // Counted in frames rather than elapsed time: those due during the stall, and 5 s more.
  const stallEndFrame = firstDelayedFrame + 2 * VIDEO_FRAME_RATE;
  const { streams } = await waitForReport(
    'the latency is below 300 ms',
    ({ streams: { video } }) => video.ackedPacketCount >= stallEndFrame && video.latencyMs < 300,
  );
  assert.ok(streams.video.ackedPacketCount <= stallEndFrame + 5 * VIDEO_FRAME_RATE);
  assert.equal((await transport.getStatistics())?.droppedVideoFrameCount, 0);
  assert.deepEqual(closeReasons, []);
});

test('field case 5: a destroyed and recreated surface needs no second handshake', async (t) => {
  const { bridge, startProjection, waitForVideo } = await startHeadUnit(t, { videoClip });
  await startProjection();

  await bridge.setSurfaceAvailable(false);
  await waitForVideoStop();
  await bridge.setSurfaceAvailable(true);
  await waitForVideo();

  assert.deepEqual(await getFocusModes(), ONE_FOCUS_CYCLE);
  assert.equal((await phone.call('getReport')).handshakeCount, 1);
});

test('field case 12: with audio on the phone, system audio takes no audio focus', async (t) => {
  const profile = { audioOutput: 'phone' } as const;
  const { bridge, startProjection } = await startHeadUnit(t, { videoClip, profile });
  const clip = generateAudioClip({ sampleRateHz: 16_000, channelCount: 1, durationS: 0.5 });
  await startProjection();

  await phone.performAction('playAudio', 'system', clip);

  await waitUntil('the audio plays', () => bridge.readAudio(CHANNEL_IDS.system).length > 0);
  assert.deepEqual((await bridge.getRecording()).audioFocusRequests, []);
});
