import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { PHONE_KEY_CODES } from '@/services/projection/channels/keyCodes';
import { TouchAction } from '@/services/projection/proto';
import type { SessionEnd } from '@/types/projection';

import { generateCredentials } from '../phone/socket/certificates';
import { encodeFrame } from '../phone/socket/framing';
import { generateVideoClip } from '../phone/socket/mediaClips';
import { LOOPBACK_ADDRESS } from '../phone/socket/phoneSimulator';

import { setUpEndToEndFixture, waitUntil } from './endToEndFixture';

const MEBIBYTE = 1024 * 1024;
const ENCRYPTED_MESSAGE_FLAGS = 0x0b;

const { outputDirectory, credentials, phone, startHeadUnit, waitForReport } =
  setUpEndToEndFixture();
const videoClip = { ...generateVideoClip(1), packetCount: 1 };

test('a two-finger gesture reaches the phone', async (t) => {
  const { session, startProjection } = await startHeadUnit(t, { videoClip });
  await startProjection();

  session.sendTouch({ phase: 'down', pointerId: 0, x: 0.5, y: 0.5 });
  session.sendTouch({ phase: 'down', pointerId: 1, x: 0.75, y: 0.25 });
  session.sendTouch({ phase: 'up', pointerId: 0, x: 0.5, y: 0.5 });
  session.sendTouch({ phase: 'up', pointerId: 1, x: 0.75, y: 0.25 });

  const { touches } = await waitForReport('4 touches', (report) => report.touches.length === 4);
  const first = { x: 640, y: 296, pointerId: 0 };
  const second = { x: 960, y: 148, pointerId: 1 };
  assert.deepEqual(touches, [
    { action: TouchAction.DOWN, actionIndex: 0, pointers: [first] },
    { action: TouchAction.POINTER_DOWN, actionIndex: 1, pointers: [first, second] },
    { action: TouchAction.POINTER_UP, actionIndex: 0, pointers: [first, second] },
    { action: TouchAction.UP, actionIndex: 0, pointers: [second] },
  ]);
});

test('a key reaches the phone as one press and one release', async (t) => {
  const { session, startProjection } = await startHeadUnit(t, { videoClip });
  const keyCode = PHONE_KEY_CODES.voiceAssistant;
  await startProjection();

  session.sendKey(keyCode, true);
  session.sendKey(keyCode, false);

  const { keys } = await waitForReport('2 key events', (report) => report.keys.length === 2);
  assert.deepEqual(keys, [
    { keyCode, pressed: true },
    { keyCode, pressed: false },
  ]);
});

test("the head unit can connect to the phone's server", async (t) => {
  const { transport, waitForVideo } = await startHeadUnit(t, { videoClip });
  const port = await phone.call('listen');

  const credential = credentials.headUnit;
  await transport.connect({ address: LOOPBACK_ADDRESS, port, credential, timeoutMs: 10_000 });

  await waitForVideo();
  assert.equal((await phone.call('getReport')).handshakeCount, 1);
});

test('a shutdown by the head unit reaches the phone before the socket closes', async (t) => {
  const { session, startProjection } = await startHeadUnit(t, { videoClip });
  await startProjection();

  await session.shutdown();

  const report = await waitForReport('a shutdown', (r) => r.shutdownMessage !== null);
  assert.equal(report.shutdownMessage, 'request');
});

test('a shutdown by the phone is answered before the socket closes', async (t) => {
  const { session, startProjection } = await startHeadUnit(t, { videoClip });
  const ended = new Promise<SessionEnd>(session.onEnd);
  await startProjection();

  await phone.performAction('requestShutdown');

  const report = await waitForReport('a shutdown', (r) => r.shutdownMessage !== null);
  assert.equal(report.shutdownMessage, 'response');
  assert.equal((await ended).initiator, 'phone');
});

test('a refused version ends in versionRefused', async (t) => {
  const { port, waitForClose } = await startHeadUnit(t, { videoClip });

  await phone.call('connect', port, { refusesVersion: true });

  assert.equal(await waitForClose(), 'versionRefused');
});

test('a certificate from another root ends in certificateRejected', async (t) => {
  const { port, waitForClose } = await startHeadUnit(t, {
    videoClip,
    credential: generateCredentials(path.join(outputDirectory, 'untrusted')).headUnit,
    expectedViolations: ['The head unit certificate is not trusted'],
  });

  await phone.call('connect', port);

  assert.equal(await waitForClose(), 'certificateRejected');
});

test('the phone can connect again after the link drops', async (t) => {
  const { startProjection, waitForClose } = await startHeadUnit(t, { videoClip });
  await startProjection();
  await phone.call('dropLink');
  assert.equal(await waitForClose(), 'peerClosed');

  await startProjection();

  assert.equal((await phone.call('getReport')).handshakeCount, 2);
});

test('a message above 8 MiB is dropped, and one of 1 MiB after it arrives', async (t) => {
  const { session, transport, startProjection } = await startHeadUnit(t, { videoClip });
  const sendTrack = (title: string, artworkSize: number) =>
    phone.performAction('sendTrack', { title, artist: '', artwork: new Uint8Array(artworkSize) });
  await startProjection();

  await sendTrack('Oversized', 8 * MEBIBYTE);
  await sendTrack('Large', MEBIBYTE);

  await waitUntil('a track has arrived', () => session.getProjectionState().playback !== null);
  assert.equal(session.getProjectionState().playback?.title, 'Large');
  assert.equal((await transport.getStatistics())?.droppedMessageCount, 1);
});

const corruptFrame = encodeFrame({
  channelId: 0,
  flags: ENCRYPTED_MESSAGE_FLAGS,
  totalLength: 0,
  // An application data record of 32 bytes that fail authentication.
  payload: Buffer.concat([Buffer.of(0x17, 0x03, 0x03, 0x00, 0x20), Buffer.alloc(32)]),
});

for (const [description, bytes, expectedReason] of [
  ['corrupt ciphertext', corruptFrame, 'tlsError'],
  ['a truncated frame', corruptFrame.subarray(0, 10), 'protocolError'],
] as const) {
  test(`${description} ends in ${expectedReason}`, async (t) => {
    const { startProjection, waitForClose } = await startHeadUnit(t, { videoClip });
    await startProjection();

    await phone.call('endWithBytes', bytes);

    assert.equal(await waitForClose(), expectedReason);
  });
}
