import { createPermissionStore } from '@/store/permissionStore';

import { createFakePermissions } from '../../../dev/fakes/fakeSystem';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createSeededRandom } from '../../../dev/fakes/seededRandom';
import { createSimulatedClock } from '../../../dev/fakes/simulatedClock';
import { createSimulatedWifiDirect } from '../../../dev/radios/simulatedWifiDirect';
import storedProfile from '../../../test/fixtures/storage/network.v1.json';

import { createGroupOwner } from './groupOwner';
import { createNetworkProfileStore } from './networkProfile';

const OBSERVED_BSSID = 'A2:00:11:22:33:44';

async function setUpOwner({ apiLevel = 34, storedItems = {} } = {}) {
  const clock = createSimulatedClock();
  const wifiDirect = createSimulatedWifiDirect(clock);
  const secureStorage = createMemoryStorage(storedItems);
  const random = createSeededRandom();
  const permissions = createPermissionStore(createFakePermissions());
  await permissions.refresh();

  /** Each call stands for a new process on the same device. */
  const startOwner = () =>
    createGroupOwner({
      wifiDirect,
      clock,
      apiLevel,
      permissions,
      location: { isEnabled: async () => true },
      profiles: createNetworkProfileStore({ secureStorage, clock, random }),
    });
  return { clock, wifiDirect, startOwner, owner: startOwner() };
}

describe('creation', () => {
  it('requests channel 36 with a generated SSID and passphrase', async () => {
    const { owner, wifiDirect } = await setUpOwner();
    await owner.ensureGroup();
    expect(wifiDirect.record.groupConfigs).toEqual([
      {
        ssid: expect.stringMatching(/^DIRECT-[a-z0-9]{2}-Binnacle-[a-z0-9]{4}$/),
        passphrase: expect.stringMatching(/^[a-z0-9]{26}$/),
        frequencyMhz: 5180,
      },
    ]);
  });

  it('uses the credentials of a version 1 record', async () => {
    const { owner } = await setUpOwner({ storedItems: { network: JSON.stringify(storedProfile) } });
    const { ssid, passphrase } = storedProfile.value;
    expect(await owner.ensureGroup()).toMatchObject({ ssid, passphrase });
  });

  it('leaves the configuration to the platform below API 29', async () => {
    const { owner, wifiDirect } = await setUpOwner({ apiLevel: 28 });
    await owner.ensureGroup();
    expect(wifiDirect.record.groupConfigs).toEqual([null]);
  });

  it.each(['refused', 'stalls'] as const)(
    'falls back to any band if 5 GHz is "%s"',
    async (support) => {
      const { owner, wifiDirect, clock } = await setUpOwner();
      wifiDirect.behavior.fiveGhzSupport = support;
      const group = owner.ensureGroup();
      await clock.advanceBy(16_000);
      expect(await group).toMatchObject({
        ssid: expect.stringContaining('Binnacle'),
        frequencyMhz: 2437,
      });
    },
  );

  it('waits for group information that lags behind the callback', async () => {
    const { owner, wifiDirect, clock } = await setUpOwner();
    wifiDirect.behavior.groupInfoDelayMs = 5000;
    const group = owner.ensureGroup();
    await clock.advanceBy(5000);
    expect(await group).toMatchObject({ frequencyMhz: 5180 });
  });

  it('creates one group for concurrent requests', async () => {
    const { owner, wifiDirect } = await setUpOwner();
    await Promise.all([owner.ensureGroup(), owner.ensureGroup()]);
    expect(wifiDirect.record.groupConfigs).toHaveLength(1);
  });

  it('reuses the group of an earlier process', async () => {
    const { owner, startOwner, wifiDirect, clock } = await setUpOwner();
    await owner.ensureGroup();
    await clock.advanceBy(0);
    await startOwner().ensureGroup();
    expect(wifiDirect.record.groupCount).toBe(1);
  });

  it("replaces another app's group", async () => {
    const { owner, wifiDirect } = await setUpOwner();
    await wifiDirect.createGroup({ ssid: 'DIRECT-ab-Other', passphrase: 'other-passphrase' });
    expect((await owner.ensureGroup()).ssid).toContain('Binnacle');
  });
});

describe('holds', () => {
  it('does not release a group that pairing holds', async () => {
    const { owner, wifiDirect, clock } = await setUpOwner();
    await owner.ensureGroup();
    owner.holdForPairing();
    owner.releaseGroup();
    await clock.advanceBy(0);
    expect(wifiDirect.getGroup()).not.toBeNull();
  });

  it('does not recreate a group that a session holds', async () => {
    const { owner } = await setUpOwner();
    const group = await owner.ensureGroup();
    owner.holdForSession();
    expect(await owner.recreateGroup()).toBe(group);
  });

  it('removes a group with replaced credentials when its session ends', async () => {
    const { owner, wifiDirect, clock } = await setUpOwner();
    await owner.ensureGroup();
    const releaseHold = owner.holdForSession();
    await owner.replaceCredentials();
    expect(wifiDirect.getGroup()).not.toBeNull();
    releaseHold();
    await clock.advanceBy(0);
    expect(wifiDirect.getGroup()).toBeNull();
  });
});

describe('BSSID', () => {
  async function setUpObservedGroup() {
    const setup = await setUpOwner();
    setup.wifiDirect.behavior.bssidExposure = 'placeholder';
    await setup.owner.ensureGroup();
    setup.owner.recordObservedBssid(OBSERVED_BSSID);
    return setup;
  }

  it.each([
    ['linkLocal', 'linkLocal'],
    ['hardwareAddress', 'platform'],
  ] as const)(
    'prefers a value exposed as %s to an observed one',
    async (exposure, expectedSource) => {
      const { owner, wifiDirect } = await setUpObservedGroup();
      wifiDirect.behavior.bssidExposure = exposure;
      expect(await owner.resolveBssid()).toBe(wifiDirect.getGroup()?.bssid);
      expect(owner.store.getState().bssidSource).toBe(expectedSource);
    },
  );

  it('uses an observation for the group that it was made on', async () => {
    const { owner } = await setUpObservedGroup();
    expect(await owner.resolveBssid()).toBe(OBSERVED_BSSID);
  });

  it('does not use a single observation for a later group', async () => {
    const { owner } = await setUpObservedGroup();
    owner.recordObservedBssid(OBSERVED_BSSID);
    await owner.recreateGroup();
    expect(await owner.resolveBssid()).toBeNull();
  });

  it('keeps a value seen on two groups for later groups and processes', async () => {
    const { owner, startOwner, wifiDirect, clock } = await setUpObservedGroup();
    await owner.recreateGroup();
    owner.recordObservedBssid(OBSERVED_BSSID);
    wifiDirect.destroyGroup();
    await clock.advanceBy(0);
    const laterOwner = startOwner();
    await laterOwner.ensureGroup();
    expect(await laterOwner.resolveBssid()).toBe(OBSERVED_BSSID);
  });

  it('keeps nothing if the second group had another value', async () => {
    const { owner } = await setUpObservedGroup();
    await owner.recreateGroup();
    owner.recordObservedBssid('A2:99:88:77:66:55');
    await owner.recreateGroup();
    expect(await owner.resolveBssid()).toBeNull();
  });
});
