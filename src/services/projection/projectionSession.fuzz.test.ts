import * as fc from 'fast-check';

import type { TransportEvent } from '@/types/transport';

import { getFuzzRunCount } from '../../../test/fuzz';
import {
  createConnectedHarness,
  createSessionHarness,
  type SessionHarness,
} from '../../../test/projection/sessionHarness';

import { INITIAL_PROJECTION_STATE } from './projectionStatus';

type Step = (harness: SessionHarness) => unknown;

const FUZZ_OPTIONS = { seed: 2027, numRuns: getFuzzRunCount() };

/** Random bytes rarely parse, so most payloads are well-formed fields with arbitrary content. */
const { payload } = fc.letrec<{ payload: number[]; field: number[] }>((tie) => {
  const fieldNumber = fc.integer({ min: 1, max: 6 });
  const varint = fc.oneof(
    fc.nat(20).map((value) => [value]),
    fc.constant([...Array<number>(9).fill(0xff), 0x01]),
  );
  const bytes = fc.array(fc.nat(0xff), { maxLength: 12 });
  return {
    field: fc.oneof(
      { maxDepth: 3 },
      fc.tuple(fieldNumber, varint).map(([number, value]) => [number << 3, ...value]),
      fc
        .tuple(fieldNumber, tie('payload'))
        .map(([number, value]) => [(number << 3) | 2, value.length & 0x7f, ...value]),
    ),
    payload: fc.oneof(
      { weight: 1, arbitrary: bytes },
      { weight: 3, arbitrary: fc.array(tie('field'), { maxLength: 3 }).map((all) => all.flat()) },
    ),
  };
});

const message: fc.Arbitrary<TransportEvent> = fc.record({
  type: fc.constant('message' as const),
  channelId: fc.nat(11),
  messageId: fc.oneof(fc.nat(24), fc.integer({ min: 0x8000, max: 0x8009 }), fc.constant(0xffff)),
  payload: payload.map((values) => Uint8Array.from(values)),
});

const measurement = fc.option(fc.double());
const touch = fc.record({
  phase: fc.constantFrom('down', 'move', 'up'),
  pointerId: fc.nat(12),
  x: fc.oneof(fc.double(), fc.double({ min: 0, max: 1 })),
  y: fc.double({ min: 0, max: 1 }),
});
const fix = fc.record({
  latitudeDeg: fc.double(),
  longitudeDeg: fc.double(),
  accuracyM: measurement,
  speedMps: measurement,
  ellipsoidAltitudeM: measurement,
  verticalAccuracyM: measurement,
});

function createStep<Value>(
  arbitrary: fc.Arbitrary<Value>,
  apply: (harness: SessionHarness, value: Value) => unknown,
): fc.Arbitrary<Step> {
  return arbitrary.map((value) => (harness) => apply(harness, value));
}

const headUnitStep = fc.oneof(
  { weight: 8, arbitrary: createStep(touch, ({ session }, change) => session.sendTouch(change)) },
  createStep(fc.tuple(fc.nat(130), fc.boolean()), ({ session }, key) => session.sendKey(...key)),
  createStep(fix, ({ session }, value) => session.sendLocation(value)),
  createStep(fc.boolean(), ({ session }, isNight) => session.setNightMode(isNight)),
  createStep(fc.boolean(), ({ session }, isPaused) =>
    isPaused ? session.pauseProjection() : session.resumeProjection(),
  ),
  createStep(fc.boolean(), ({ transport }, value) => transport.setSurfaceAvailable(value)),
  createStep(fc.constantFrom('decoderFault', 'frameDropped'), ({ transport }, cause) =>
    transport.emitEvent({ type: 'keyFrameNeeded', cause }),
  ),
  createStep(fc.nat(3000), ({ clock }, durationMs) => clock.advanceBy(durationMs)),
);

it('survives any messages from a phone, and serves the next connection', async () => {
  const messages = fc.array(message, { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(messages, fc.boolean(), async (events, hasDiscovered) => {
      const { clock, transport, session, connectPhone } = createSessionHarness();
      transport.behavior.consentDelayMs = hasDiscovered ? 0 : Infinity;
      await connectPhone();

      events.forEach(transport.emitEvent);
      transport.dropLink();
      expect(session.getProjectionState()).toEqual(INITIAL_PROJECTION_STATE);
      expect(clock.getPendingTimeoutCount()).toBe(0);

      transport.behavior.consentDelayMs = 0;
      session.resumeProjection();
      await connectPhone();
      expect(session.getProjectionState().isVideoVisible).toBe(true);
    }),
    FUZZ_OPTIONS,
  );
});

it("breaks none of the phone's rules for any input, and always regains the video", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(headUnitStep, { maxLength: 60, size: 'max' }), async (steps) => {
      const harness = await createConnectedHarness();

      for (const step of steps) await step(harness);
      harness.session.resumeProjection();
      if (!harness.transport.isSurfaceAvailable()) harness.transport.setSurfaceAvailable(true);
      await harness.clock.advanceBy(61_000);

      expect(harness.transport.record.violations).toEqual([]);
      expect(harness.session.getProjectionState().isVideoVisible).toBe(true);
    }),
    FUZZ_OPTIONS,
  );
});
