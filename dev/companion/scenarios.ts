import type { SetupFailure, SetupFlow, SetupStep } from '../../companion/src/types/setup';

import type { FakeCompanionDevice } from './fakeCompanionDevice';
import type { SimulatedHeadUnit } from './simulatedHeadUnit';

/** Longer than a screenshot takes and shorter than the flow's own timeouts. */
const STALLED_DURATION_MS = 55_000;

type CompanionContext = {
  flow: SetupFlow;
  device: FakeCompanionDevice;
  headUnit: SimulatedHeadUnit;
  waitUntil(isSatisfied: () => boolean): Promise<void>;
};

/** `run` starts on the first screen, with Pairing open on the head unit. */
type CompanionScenario = { name: string; run?(context: CompanionContext): unknown };

function waitForStep({ flow, waitUntil }: CompanionContext, step: SetupStep) {
  return waitUntil(() => flow.store.getState().step === step);
}

async function enterCode({ flow, headUnit }: CompanionContext, code?: string) {
  const pairingState = headUnit.pairing.store.getState();
  await flow.start();
  flow.selectHeadUnit(pairingState.peerName);
  flow.setCode(code ?? pairingState.code);
}

async function sendRequest(context: CompanionContext) {
  await enterCode(context);
  context.flow.submitCode();
  await context.waitUntil(() => context.headUnit.pairing.store.getState().step === 'request');
}

async function acceptRequest(context: CompanionContext, expectedStep: SetupStep) {
  await sendRequest(context);
  context.headUnit.pairing.acceptRequest();
  await waitForStep(context, expectedStep);
}

function createScenario(
  name: string,
  prepare: (context: CompanionContext) => unknown,
  run: (context: CompanionContext) => unknown,
): CompanionScenario {
  return {
    name,
    run(context) {
      prepare(context);
      return run(context);
    },
  };
}

function createRequirementScenario(
  name: string,
  prepare: (device: FakeCompanionDevice) => unknown,
) {
  return createScenario(
    name,
    ({ device }) => prepare(device),
    ({ flow }) => flow.start(),
  );
}

function createFailureScenario(name: string, failure: SetupFailure): CompanionScenario {
  return { name, run: ({ flow }) => flow.store.setState({ step: 'failed', failure }) };
}

function hideBssid({ headUnit }: CompanionContext) {
  headUnit.radios.wifiDirect.behavior.bssidExposure = 'none';
}

export const companionScenarios: CompanionScenario[] = [
  { name: 'setup-welcome' },
  createScenario(
    'setup-searching',
    ({ headUnit }) => headUnit.pairing.close(),
    ({ flow }) => flow.start(),
  ),
  {
    name: 'setup-nothing-found',
    async run({ flow, headUnit }) {
      headUnit.pairing.close();
      await flow.start();
      flow.store.setState({ isSearchSlow: true });
    },
  },
  {
    name: 'setup-head-units',
    async run({ flow, device }) {
      await flow.start();
      device.wifi.reportService({
        instanceName: 'Binnacle 9C07',
        deviceAddress: '3a:aa:bb:cc:dd:02',
      });
    },
  },
  createRequirementScenario(
    'setup-android-auto-missing',
    ({ script }) => (script.isAndroidAutoInstalled = false),
  ),
  createRequirementScenario(
    'setup-permission-denied',
    ({ permissions }) => (permissions.answers.nearbyWifi = 'denied'),
  ),
  createRequirementScenario(
    'setup-permission-blocked',
    ({ permissions }) => (permissions.answers.location = 'blocked'),
  ),
  createRequirementScenario('setup-wifi-off', ({ phone }) =>
    phone.setSwitches({ isWifiOn: false }),
  ),
  createRequirementScenario('setup-location-off', ({ phone }) =>
    phone.setSwitches({ isLocationOn: false }),
  ),
  { name: 'setup-code', run: (context) => enterCode(context, '482') },
  {
    name: 'setup-wrong-code',
    async run(context) {
      await enterCode(context, '482917');
      context.flow.submitCode();
      await waitForStep(context, 'code');
    },
  },
  {
    name: 'setup-connecting',
    async run(context) {
      context.device.script.joinDurationMs = STALLED_DURATION_MS;
      await enterCode(context);
      context.flow.submitCode();
    },
  },
  { name: 'setup-awaiting-accept', run: sendRequest },
  createScenario('setup-checking-address', hideBssid, async (context) => {
    await acceptRequest(context, 'checkingBssid');
    context.device.script.joinDurationMs = STALLED_DURATION_MS;
  }),
  createScenario(
    'setup-bond',
    ({ device }) => (device.script.bondDurationMs = STALLED_DURATION_MS),
    (context) => acceptRequest(context, 'bonding'),
  ),
  {
    name: 'setup-bond-failed',
    async run(context) {
      context.device.script.refusesBond = true;
      await acceptRequest(context, 'bonding');
      await context.waitUntil(() => context.flow.store.getState().hasBondFailed);
    },
  },
  createScenario(
    'setup-bluetooth-off',
    ({ device }) => device.phone.setSwitches({ isBluetoothOn: false }),
    (context) => acceptRequest(context, 'bonding'),
  ),
  { name: 'setup-done', run: (context) => acceptRequest(context, 'done') },
  createScenario('setup-done-address-changes', hideBssid, (context) =>
    acceptRequest(context, 'done'),
  ),
  {
    name: 'setup-done-wifi-only',
    async run(context) {
      await acceptRequest(context, 'bonding');
      context.flow.skipBond();
      await waitForStep(context, 'done');
    },
  },
  createFailureScenario('setup-unreachable', 'unreachable'),
  createFailureScenario('setup-declined', 'declined'),
  createFailureScenario('setup-busy', 'busy'),
  createFailureScenario('setup-no-answer', 'noAnswer'),
  createFailureScenario('setup-connection-lost', 'connectionLost'),
  createFailureScenario('setup-interrupted', 'interrupted'),
  createFailureScenario('setup-incompatible', 'incompatible'),
];
