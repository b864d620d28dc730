import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, type TestContext } from 'node:test';
import { setTimeout as waitMs } from 'node:timers/promises';

import { createProjectionSession } from '@/services/projection/projectionSession';
import type { SessionProfile } from '@/types/projection';
import type { CloseReason, HeadUnitCredential, TransportEvent } from '@/types/transport';
import { createEmitter } from '@/utils/createEmitter';

import { type Bridge, startBridge } from '../bridge/startBridge';
import { createRealTimeClock } from '../fakes/realTimeClock';
import { SAMPLE_PROFILE } from '../phone/sampleProfile';
import { generateCredentials } from '../phone/socket/certificates';
import type { ConnectionOptions } from '../phone/socket/phoneConnection';
import { type PhoneReport, startPhoneProcess } from '../phone/socket/phoneProcess';
import { LOOPBACK_ADDRESS } from '../phone/socket/phoneSimulator';
import type { MediaClip } from '../phone/types';

/** Only a failing test waits this long, so it can allow for a heavily loaded machine. */
export const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
) {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    assert.ok(performance.now() < deadlineMs, `Timeout while waiting until ${description}`);
    await waitMs(POLL_INTERVAL_MS);
  }
}

type HeadUnitOptions = {
  videoClip: MediaClip;
  profile?: Partial<SessionProfile>;
  credential?: HeadUnitCredential;
  /** Rules that the phone is expected to find broken by the end of the test. */
  expectedViolations?: string[];
};

/**
 * Starts the JVM transport and the phone's process once for the calling test file. Each test calls
 * `startHeadUnit` for a new session on top of them, which listens on loopback and has a surface.
 */
export function setUpEndToEndFixture() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'binnacle-'));
  const credentials = generateCredentials(path.join(outputDirectory, 'credentials'));
  const phone = startPhoneProcess();
  let bridge: Bridge;

  before(async () => {
    bridge = await startBridge({ outputDirectory });
  });
  after(async () => {
    await Promise.all([phone.stop(), bridge?.stop()]);
    rmSync(outputDirectory, { recursive: true });
  });

  async function waitForReport(description: string, isExpected: (report: PhoneReport) => boolean) {
    await waitUntil(description, async () => {
      const report = await phone.call('getReport');
      assert.deepEqual(report.violations, []);
      return isExpected(report);
    });
    return phone.call('getReport');
  }

  async function startHeadUnit(test: TestContext, options: HeadUnitOptions) {
    const { videoClip, credential = credentials.headUnit, expectedViolations = [] } = options;
    await phone.call('resetPhone', { credential: credentials.phone, videoClip });
    await bridge.setSurfaceAvailable(true);
    await bridge.setMicrophoneAvailable(true);
    await bridge.clearRecording();

    // The session never unsubscribes, so it gets an emitter that ends with the test.
    const events = createEmitter<TransportEvent>();
    const unsubscribe = bridge.transport.subscribe(events.emit);
    const transport = { ...bridge.transport, subscribe: events.subscribe };
    const session = createProjectionSession({ transport, clock: createRealTimeClock() });
    session.setProfile({ ...SAMPLE_PROFILE, ...options.profile });

    const closeReasons: CloseReason[] = [];
    events.subscribe((event) => event.type === 'closed' && closeReasons.push(event.reason));

    test.after(async () => {
      transport.stopListening();
      await transport.close();
      unsubscribe();
      assert.deepEqual((await phone.call('getReport')).violations, expectedViolations);
    });

    const address = LOOPBACK_ADDRESS;
    const port = await transport.listen({ address, port: 0, credential, singleSession: false });
    const waitForVideo = () =>
      waitUntil('video is visible', () => session.getProjectionState().isVideoVisible);

    return {
      bridge,
      transport,
      session,
      port,
      closeReasons,
      waitForVideo,
      /** Resolves once the first frame has been rendered and every channel is set up. */
      async startProjection(connectionOptions?: Partial<ConnectionOptions>) {
        await phone.call('connect', port, connectionOptions);
        await waitForVideo();
        await waitForReport('sensors are subscribed', ({ nightModes }) => nightModes.length > 0);
      },
      async waitForClose() {
        await waitUntil('the connection has closed', () => closeReasons.length > 0);
        return closeReasons.at(-1);
      },
    };
  }

  return { outputDirectory, credentials, phone, startHeadUnit, waitForReport };
}

/** Waits for as many bytes as `expectedBytes` has, and compares without printing them. */
export async function assertBytesArrive(readBytes: () => Buffer, expectedBytes: Buffer) {
  const description = `${expectedBytes.length} bytes have arrived`;
  await waitUntil(description, () => readBytes().length >= expectedBytes.length);
  assert.ok(readBytes().equals(expectedBytes), 'The received bytes differ from those sent');
}
