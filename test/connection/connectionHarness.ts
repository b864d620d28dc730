import { createStore } from 'zustand/vanilla';

import { createTranslatorStore } from '@/i18n/translatorStore';
import { createConnectionService } from '@/services/connection/createConnectionService';
import { createRecordStorage } from '@/services/storage/recordStorage';
import { createWirelessPeerLink } from '@/services/wireless/createWirelessPeerLink';
import { createPermissionStore } from '@/store/permissionStore';
import { createPhoneStore } from '@/store/phoneStore';
import { createSettingsStore } from '@/store/settingsStore';
import type { ConnectionState, ProjectionRequest } from '@/types/connection';
import type { PeerLink } from '@/types/peerLink';
import type { HeadUnitCredential } from '@/types/transport';

import { createFakePeerLink, FAKE_PHONE } from '../../dev/fakePeerLink';
import {
  createFakeDisplay,
  createFakeHealth,
  createFakeLifecycle,
  createFakeLocale,
  createFakeNotifications,
  createFakePermissions,
} from '../../dev/fakes/fakeSystem';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createMemoryTransport } from '../../dev/fakes/memoryTransport';
import { createSeededRandom } from '../../dev/fakes/seededRandom';
import { createSimulatedClock } from '../../dev/fakes/simulatedClock';
import { createSimulatedPhone, type PhoneIdentity } from '../../dev/radios/simulatedPhone';
import { createSimulatedRadios } from '../../dev/radios/simulatedRadios';
import { SECOND_PHONE } from '../secondPhone';

export const createCredential = (): HeadUnitCredential => ({
  certificateChain: [Uint8Array.of(0x30, 0)],
  privateKeyPkcs8: Uint8Array.of(0x30, 0),
});

/** The device services and stores, with `FAKE_PHONE` paired. A phone's id is its name. */
async function createEnvironment() {
  const clock = createSimulatedClock();
  const storage = createRecordStorage(createMemoryStorage(), clock);
  const permissionService = createFakePermissions();
  const permissions = createPermissionStore(permissionService);
  const settings = createSettingsStore(storage, null);
  const phones = createPhoneStore(storage);
  const lifecycle = createFakeLifecycle();

  function pairPhone({ name, peerMac, bluetoothAddress, ipAddress }: PhoneIdentity) {
    const pairedAt = new Date(clock.getEpochMs()).toISOString();
    phones.savePhone({
      id: name,
      name,
      peerMac,
      bluetoothAddress,
      lastIpHint: ipAddress,
      pairedAt,
    });
  }

  await permissions.refresh();
  pairPhone(FAKE_PHONE);
  return {
    clock,
    permissions,
    settings,
    phones,
    lifecycle,
    pairPhone,
    display: createFakeDisplay(),
    health: createFakeHealth(),
    notifications: createFakeNotifications(),
    credentials: createStore(() => ({
      credential: createCredential() as HeadUnitCredential | null,
    })),
    translator: createTranslatorStore({
      settingsStore: settings,
      locale: createFakeLocale(),
      lifecycle,
    }),
  };
}

type Environment = Awaited<ReturnType<typeof createEnvironment>>;

export async function createFakeLinkSetup() {
  const environment = await createEnvironment();
  return { ...environment, peerLink: createFakePeerLink(environment) };
}

export async function createWirelessLinkSetup({ apiLevel = 34 } = {}) {
  const environment = await createEnvironment();
  const { clock } = environment;
  const radios = createSimulatedRadios({ clock });
  const transport = createMemoryTransport({ clock });
  const phone = createSimulatedPhone({ clock, radios, transport });
  const location = { isOn: true, isEnabled: async () => location.isOn };
  const linkDependencies = {
    ...environment,
    radios,
    transport,
    location,
    random: createSeededRandom(),
    secureStorage: createMemoryStorage(),
    buildInfo: { apiLevel, version: '0.1.0' },
  };
  phone.bond();

  return {
    ...linkDependencies,
    ...radios,
    phone,
    peerLink: createWirelessPeerLink(linkDependencies),
    /** Returns a second phone that is bonded and in range, but not paired. */
    addSecondPhone() {
      const secondPhone = createSimulatedPhone({
        clock,
        radios,
        transport,
        identity: SECOND_PHONE,
      });
      secondPhone.bond();
      return secondPhone;
    },
  };
}

/** Adds a `ConnectionService` that the test starts with `connection.start()`. */
function addConnectionService<Setup extends Environment & { peerLink: PeerLink }>(setup: Setup) {
  const { clock } = setup;
  const connection = createConnectionService(setup);
  const getState = connection.store.getState;
  const projectionRequests: ProjectionRequest[] = [];
  const statuses: ConnectionState['status'][] = [];
  connection.onProjectionRequest((request) => projectionRequests.push(request));
  connection.store.subscribe(({ status }, previousState) => {
    if (status !== previousState.status) statuses.push(status);
  });

  /** Advances the clock until the state has `expected`'s fields. Resolves with the time taken. */
  async function waitUntil(expected: Partial<ConnectionState>, timeoutMs = 60_000) {
    const startMs = clock.getMonotonicMs();
    const fields = Object.keys(expected) as (keyof ConnectionState)[];
    await clock.advanceBy(0);
    while (fields.some((field) => getState()[field] !== expected[field])) {
      if (clock.getMonotonicMs() - startMs >= timeoutMs) expect(getState()).toMatchObject(expected);
      await clock.advanceBy(100);
    }
    return clock.getMonotonicMs() - startMs;
  }

  function startUntil(expected: Partial<ConnectionState>, timeoutMs?: number) {
    connection.start();
    return waitUntil(expected, timeoutMs);
  }

  return { ...setup, connection, getState, projectionRequests, statuses, waitUntil, startUntil };
}

export const createFakeHarness = async () => addConnectionService(await createFakeLinkSetup());

export const createWirelessHarness = async (options?: { apiLevel: number }) =>
  addConnectionService(await createWirelessLinkSetup(options));

export type WirelessHarness = Awaited<ReturnType<typeof createWirelessHarness>>;

/** The real link, after a session that the user has ended with Exit. */
export async function createExitedHarness() {
  const harness = await createWirelessHarness();
  await harness.startUntil({ status: 'connected' });
  harness.connection.exit();
  await harness.clock.advanceBy(1000);
  return harness;
}
