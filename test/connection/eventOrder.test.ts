import * as fc from 'fast-check';

import { getFuzzRunCount } from '../fuzz';
import { SECOND_PHONE } from '../secondPhone';

import { createWirelessHarness } from './connectionHarness';

const RECOVERY_DURATION_MS = 180_000;

async function createTwoPhoneHarness() {
  const harness = await createWirelessHarness();
  const secondPhone = harness.addSecondPhone();
  harness.pairPhone(SECOND_PHONE);
  return { ...harness, secondPhone, hasExited: false };
}

type Harness = Awaited<ReturnType<typeof createTwoPhoneHarness>>;

const EVENTS = {
  lock: ({ lifecycle }) => lifecycle.lockScreen(),
  unlock(harness) {
    harness.hasExited = false;
    harness.lifecycle.unlockScreen();
  },
  tap(harness) {
    harness.hasExited = false;
    harness.connection.connect();
  },
  exit(harness) {
    harness.hasExited = true;
    harness.connection.exit();
  },
  pause: ({ connection }) => connection.pause(),
  resume: ({ connection }) => connection.resume(),
  wifiOff: ({ wifiDirect }) => wifiDirect.setEnabled(false),
  wifiOn: ({ wifiDirect }) => wifiDirect.setEnabled(true),
  bluetoothOff: ({ bluetooth }) => bluetooth.setEnabled(false),
  bluetoothOn: ({ bluetooth }) => bluetooth.setEnabled(true),
  destroyGroup: ({ wifiDirect }) => wifiDirect.destroyGroup(),
  failListeners: ({ bluetooth }) => bluetooth.failListeners(),
  dropSocket: ({ transport }) => transport.dropLink(),
  phoneLeaves: ({ phone }) => phone.setInRange(false),
  phoneReturns: ({ phone }) => phone.setInRange(true),
  phoneDialsHandsFree: ({ phone }) => phone.dialHandsFree(),
  phoneDialsProjection: ({ phone }) => phone.dialProjection(),
  secondPhoneLeaves: ({ secondPhone }) => secondPhone.setInRange(false),
  secondPhoneDials({ secondPhone }) {
    secondPhone.setInRange(true);
    secondPhone.dialProjection();
  },
  forgetSecondPhone: ({ connection }) => void connection.forgetPhone(SECOND_PHONE.name),
  pairSecondPhone: ({ pairPhone }) => pairPhone(SECOND_PHONE),
  changeAudioOutput: ({ settings }) =>
    settings.setState(({ audioOutput }) => ({
      audioOutput: audioOutput === 'phone' ? 'device' : 'phone',
    })),
} satisfies Record<string, (harness: Harness) => void>;

type Step = { event: keyof typeof EVENTS; delayMs: number | null };

/** A null delay runs the next event before any promise has settled. */
const stepsArbitrary = fc.array(
  fc.record({
    event: fc.constantFrom(...(Object.keys(EVENTS) as Step['event'][])),
    delayMs: fc.constantFrom(null, 0, 150, 450, 700, 1000, 4500, 6000, 40_000),
  }),
  { maxLength: 25, size: 'max' },
);

async function runSteps(
  steps: Step[],
  checkInvariants: (harness: Harness) => void = () => undefined,
) {
  const harness = await createTwoPhoneHarness();
  harness.connection.start();
  for (const { event, delayMs } of steps) {
    EVENTS[event](harness);
    if (delayMs === null) continue;
    await harness.clock.advanceBy(delayMs);
    checkInvariants(harness);
  }
  return harness;
}

function checkProperty(predicate: (steps: Step[]) => Promise<void>) {
  return fc.assert(fc.asyncProperty(stepsArbitrary, predicate), {
    seed: 5288,
    numRuns: getFuzzRunCount(),
  });
}

it('has at most one session, and names the phone that holds it', () =>
  checkProperty(async (steps) => {
    await runSteps(steps, ({ getState, phone, secondPhone, transport }) => {
      const { status, phoneId } = getState();
      const projectingNames = [phone, secondPhone]
        .filter((candidate) => candidate.isProjecting())
        .map(({ identity }) => identity.name);
      if (status === 'connected' || status === 'paused') expect(projectingNames).toEqual([phoneId]);
      expect(transport.record.violations).toEqual([]);
    });
  }));

it('leaves no timeout, socket or listener once every phone is forgotten', () =>
  checkProperty(async (steps) => {
    const { connection, clock, bluetooth, wifiDirect, transport, display } = await runSteps(steps);
    void connection.forgetPhone('Pixel 9');
    void connection.forgetPhone(SECOND_PHONE.name);
    await clock.advanceBy(RECOVERY_DURATION_MS);
    expect({
      timeoutCount: clock.getPendingTimeoutCount(),
      streamCount: bluetooth.getOpenStreamCount(),
      publishedUuids: bluetooth.listPublishedUuids(),
      isDiscovering: wifiDirect.record.isDiscovering,
      group: wifiDirect.getGroup(),
      listener: transport.record.listener,
      isConnected: transport.isConnected(),
      keepAwakeTags: [...display.keepAwakeTags],
    }).toEqual({
      timeoutCount: 0,
      streamCount: 0,
      publishedUuids: [],
      isDiscovering: false,
      group: null,
      listener: null,
      isConnected: false,
      keepAwakeTags: [],
    });
  }));

it('ends connected when a paired phone stays in range and connecting is allowed', () =>
  checkProperty(async (steps) => {
    const harness = await runSteps(steps);
    EVENTS.wifiOn(harness);
    EVENTS.bluetoothOn(harness);
    EVENTS.phoneReturns(harness);
    if (harness.hasExited) EVENTS.tap(harness);
    await harness.clock.advanceBy(RECOVERY_DURATION_MS);
    expect(harness.getState().status).toMatch(/^(connected|paused)$/);
    expect([...harness.phone.record.violations, ...harness.secondPhone.record.violations]).toEqual(
      [],
    );
  }));
