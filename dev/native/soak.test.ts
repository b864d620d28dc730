import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setTimeout as waitMs } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import type { Bridge } from '../bridge/startBridge';
import { generateAudioClip, generateVideoClip } from '../phone/socket/mediaClips';
import type { MediaClip } from '../phone/types';

import { setUpEndToEndFixture, waitUntil } from './endToEndFixture';

const CYCLE_COUNT = 1000;
const WARM_UP_CYCLE_COUNT = 100;
const HOUR_MS = 3_600_000;
const MAX_JVM_HEAP_GROWTH_BYTE_COUNT = 1024 * 1024;
/** V8's heap includes compiled code, which varies by several hundred kilobytes. */
const MAX_JS_HEAP_GROWTH_BYTE_COUNT = 2 * 1024 * 1024;
const SAMPLE_COUNT = 5;
const SAMPLE_INTERVAL_MS = 200;
const SOAK_OPTIONS = { timeout: 600_000 };

const { phone, startHeadUnit } = setUpEndToEndFixture();
const videoClip = generateVideoClip(2, 500);

setFlagsFromString('--expose-gc');
const collectGarbage: () => void = runInNewContext('gc');

type ResourceUsage = Awaited<ReturnType<typeof measureResources>>;

/** Takes the smallest of several samples, because a closing connection still holds its buffers. */
async function measureResources(bridge: Bridge) {
  const samples = [];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    await waitMs(SAMPLE_INTERVAL_MS);
    await bridge.clearRecording();
    samples.push(await bridge.getResourceUsage());
  }
  const jvmUsage = samples.reduce((smallest, sample) =>
    sample.heapByteCount < smallest.heapByteCount ? sample : smallest,
  );
  collectGarbage();
  return { ...jvmUsage, jsHeapByteCount: process.memoryUsage().heapUsed };
}

async function assertFlatResources(t: TestContext, bridge: Bridge, initial: ResourceUsage) {
  // The threads and the socket of a connection can be released shortly after its `closed` event.
  await waitUntil(
    `the thread and socket counts are those of ${JSON.stringify(initial)}`,
    async () => {
      const { threadCount, socketCount } = await bridge.getResourceUsage();
      return threadCount <= initial.threadCount && (socketCount ?? 0) <= (initial.socketCount ?? 0);
    },
  );
  const final = await measureResources(bridge);
  t.diagnostic(JSON.stringify({ initial, final }));

  assert.ok(final.heapByteCount - initial.heapByteCount < MAX_JVM_HEAP_GROWTH_BYTE_COUNT);
  assert.ok(final.jsHeapByteCount - initial.jsHeapByteCount < MAX_JS_HEAP_GROWTH_BYTE_COUNT);
}

/** Repeats `clip` for an hour of its own time, sent as fast as it is acknowledged. */
function accelerateToOneHour(clip: MediaClip) {
  return { ...clip, packetCount: Math.ceil(HOUR_MS / clip.intervalMs), intervalMs: 0 };
}

test('1,000 connect, project and drop cycles leak nothing', SOAK_OPTIONS, async (t) => {
  const { bridge, session, port } = await startHeadUnit(t, { videoClip });
  let projectedCycleCount = 0;

  async function runCycles(cycleCount: number) {
    for (let index = 0; index < cycleCount; index++) {
      const ended = new Promise<void>((resolve) => {
        const unsubscribe = session.onEnd(({ hasShownFrame }) => {
          if (hasShownFrame) projectedCycleCount++;
          unsubscribe();
          resolve();
        });
      });
      await phone.call('connect', port);
      await ended;
    }
  }
  session.onFrame((isVisible) => isVisible && phone.call('dropLink'));

  await runCycles(WARM_UP_CYCLE_COUNT);
  const initialUsage = await measureResources(bridge);
  await runCycles(CYCLE_COUNT - WARM_UP_CYCLE_COUNT);

  assert.equal(projectedCycleCount, CYCLE_COUNT);
  await assertFlatResources(t, bridge, initialUsage);
});

test('an hour of video and audio at accelerated speed leaks nothing', SOAK_OPTIONS, async (t) => {
  const video = accelerateToOneHour(videoClip);
  const audio = accelerateToOneHour(
    generateAudioClip({ sampleRateHz: 48_000, channelCount: 2, durationS: 2 }),
  );
  const { bridge, transport, closeReasons, startProjection } = await startHeadUnit(t, {
    videoClip: video,
  });

  async function waitForProgress(fraction: number) {
    for (;;) {
      const { streams } = await phone.call('getReport');
      assert.deepEqual(closeReasons, []);
      const videoFraction = streams.video.ackedPacketCount / video.packetCount;
      const audioFraction = streams.media.ackedPacketCount / audio.packetCount;
      if (Math.min(videoFraction, audioFraction) >= fraction) return;
      // The recording would otherwise grow to about 1 GB.
      await bridge.clearRecording();
      await waitMs(200);
    }
  }

  await startProjection();
  await phone.performAction('playAudio', 'media', audio);
  await waitForProgress(0.1);
  const initialUsage = await measureResources(bridge);
  await waitForProgress(1);

  assert.equal((await transport.getStatistics())?.renderedVideoFrameCount, video.packetCount);
  await assertFlatResources(t, bridge, initialUsage);
});
