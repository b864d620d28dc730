import { MAX_WRONG_CODE_COUNT } from '@/services/pairing/createPairingService';
import type { ConnectionErrorCode } from '@/types/connection';
import type { PermissionName, PermissionStatus } from '@/types/system';

import type { LinkScript } from '../fakePeerLink';

import type { Scenario, ScenarioContext } from './scenario';

type PairingSetup = {
  script?: Partial<LinkScript>;
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  run?: Scenario['run'];
};

function createPairingScenario(name: string, { script, permissions, run }: PairingSetup): Scenario {
  return {
    name,
    hasPhone: false,
    route: { name: 'Pairing' },
    prepare(device) {
      Object.assign(device.linkScript, { sendsPairRequest: false, completesBond: false }, script);
      Object.assign(device.permissions.statuses, permissions);
    },
    run,
  };
}

function createErrorScenario(
  name: string,
  advertisingFailure: ConnectionErrorCode,
  permissions?: PairingSetup['permissions'],
) {
  return createPairingScenario(name, { script: { advertisingFailure }, permissions });
}

function waitForStep({ services, waitUntil }: ScenarioContext, step: 'waiting' | 'bonding') {
  return waitUntil(() => services.pairing.store.getState().step === step);
}

async function sendRequest(context: ScenarioContext, phoneName?: string) {
  await waitForStep(context, 'waiting');
  context.device.getPeerLink().sendPairRequest(phoneName ? { phoneName } : {});
}

async function acceptRequest(context: ScenarioContext) {
  await sendRequest(context);
  context.services.pairing.acceptRequest();
  await waitForStep(context, 'bonding');
}

export const pairingScenarios: Scenario[] = [
  {
    name: 'first-run',
    isFirstRun: true,
    prepare({ permissions }) {
      permissions.statuses = {
        nearbyWifi: 'denied',
        bluetooth: 'denied',
        notifications: 'denied',
        microphone: 'blocked',
      };
    },
  },
  createPairingScenario('pairing-waiting', {}),
  createPairingScenario('pairing-still-waiting', {
    async run(context) {
      await waitForStep(context, 'waiting');
      context.services.pairing.store.setState({ notice: 'stillWaiting' });
    },
  }),
  createPairingScenario('pairing-code-replaced', {
    async run(context) {
      await waitForStep(context, 'waiting');
      for (let attemptCount = 0; attemptCount < MAX_WRONG_CODE_COUNT; attemptCount += 1) {
        context.device.getPeerLink().emitPairingEvent({ type: 'wrongCode' });
      }
    },
  }),
  createPairingScenario('pairing-request', { run: (context) => sendRequest(context) }),
  createPairingScenario('pairing-request-long-name', {
    run: (context) => sendRequest(context, 'Galaxy S24 Ultra (work phone, dual SIM)'),
  }),
  createPairingScenario('pairing-checking-address', {
    async run(context) {
      await acceptRequest(context);
      context.device.getPeerLink().emitPairingEvent({ type: 'bssidCheckStarted' });
    },
  }),
  createPairingScenario('pairing-bond', { run: acceptRequest }),
  createPairingScenario('pairing-bluetooth-off', {
    script: { bondFailure: 'bluetoothOff' },
    run: acceptRequest,
  }),
  createPairingScenario('pairing-wifi-only', {
    async run(context) {
      await acceptRequest(context);
      context.services.pairing.skipBond();
    },
  }),
  createErrorScenario('pairing-wifi-off', 'wifiOff'),
  createErrorScenario('pairing-group-failed', 'groupFailed'),
  createErrorScenario('pairing-permission-denied', 'nearbyWifiDenied', { nearbyWifi: 'denied' }),
  createErrorScenario('pairing-permission-blocked', 'nearbyWifiDenied', { nearbyWifi: 'blocked' }),
  createPairingScenario('pairing-speed-locked', {
    async run(context) {
      context.device.ride.setRide({ speedKmh: 40 });
      await sendRequest(context);
      await context.waitUntil(() => context.services.ride.speedLock.getState().isLocked);
    },
  }),
];
