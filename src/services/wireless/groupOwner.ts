import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/types/clock';
import type { BssidSource } from '@/types/connection';
import { createEmitter, type Subscribe, type Unsubscribe } from '@/utils/createEmitter';
import { createOperationQueue } from '@/utils/createOperationQueue';
import { createScope } from '@/utils/createScope';

import { type Bssid, parseBssid, readLocalBssid } from './bssid';
import { ConnectionError } from './connectionError';
import {
  createGroup,
  getBand,
  type Group,
  GROUP_CONFIG_API_LEVEL,
  readOwnedGroup,
} from './groupCreation';
import type { NetworkProfileStore } from './networkProfile';
import { pollValue } from './pollValue';
import { findMissingPrerequisite, type PrerequisiteDependencies } from './prerequisites';

export type { Group };

const GROUP_REMOVAL_TIMEOUT_MS = 3000;

type GroupState = {
  group: Group | null;
  bssidSource: BssidSource | null;
  isPairing: boolean;
};

/** The only user of `createGroup` and `removeGroup`. It runs one such operation at a time. */
export type GroupOwner = {
  store: StoreApi<GroupState>;
  /** Reuses a matching group or creates one. Rejects with a `ConnectionError`. */
  ensureGroup(): Promise<Group>;
  /** Keeps the current group if `canRecreateGroup` is false. */
  recreateGroup(): Promise<Group>;
  canRecreateGroup(): boolean;
  /** Removes the group unless pairing or a phone uses it. */
  releaseGroup(): void;
  holdForPairing(): Unsubscribe;
  /** Defers any removal while a phone is joining or projecting. */
  holdForSession(): Unsubscribe;
  replaceCredentials(): Promise<void>;
  /** Moves the next group to the other band, after a phone could not use this one's channel. */
  switchBand(): void;
  /** One attempt to read the current group's BSSID on this device. */
  detectBssid(): Promise<string | null>;
  /** Like `detectBssid`, with the companion's observation as the fallback. */
  resolveBssid(): Promise<string | null>;
  /** Records what the companion saw for the current group. Seen on two groups, it is stable. */
  recordObservedBssid(bssid: string): void;
  /** The platform removed the group. */
  onGroupLost: Subscribe;
};

type Dependencies = PrerequisiteDependencies & { clock: Clock; profiles: NetworkProfileStore };

export function createGroupOwner(dependencies: Dependencies): GroupOwner {
  const { wifiDirect, clock, apiLevel, profiles } = dependencies;
  const store = createStore<GroupState>(() => ({
    group: null,
    bssidSource: null,
    isPairing: false,
  }));
  const groupLost = createEmitter();
  const pairingHolds = new Set<object>();
  const sessionHolds = new Set<object>();
  const runExclusively = createOperationQueue();
  let pendingGroup: Promise<Group> | null = null;
  /** The group must be replaced as soon as no phone uses it. */
  let isOutdated = false;
  let prefers5Ghz = true;
  let observation: { group: Group; address: string } | null = null;

  const getGroup = () => store.getState().group;
  const setGroup = (group: Group | null) => store.setState({ group, bssidSource: null });

  function enqueueOperation<Result>(operation: () => Promise<Result>) {
    pendingGroup = null;
    return runExclusively(operation);
  }

  function markGroupLost() {
    if (!getGroup()) return;
    setGroup(null);
    groupLost.emit();
  }

  async function verifyGroup() {
    const expectedGroup = getGroup();
    const info = await wifiDirect.getGroupInfo();
    if (getGroup() === expectedGroup && info?.ssid !== expectedGroup?.ssid) markGroupLost();
  }

  async function removeGroup() {
    setGroup(null);
    isOutdated = false;
    if (!(await wifiDirect.getGroupInfo())) return;
    await wifiDirect.removeGroup();
    const isRemoved = async () => !(await wifiDirect.getGroupInfo());
    await pollValue(createScope(clock), GROUP_REMOVAL_TIMEOUT_MS, isRemoved);
  }

  async function removeOutdatedGroup() {
    if (isOutdated && sessionHolds.size === 0) await removeGroup();
  }

  async function openGroup() {
    const missingPrerequisite = await findMissingPrerequisite(dependencies);
    if (missingPrerequisite) throw new ConnectionError(missingPrerequisite);
    await removeOutdatedGroup();
    await verifyGroup();
    const currentGroup = getGroup();
    if (currentGroup) return currentGroup;

    // A group can outlive the process that created it.
    const profile = await profiles.getProfile();
    let group = await readOwnedGroup(wifiDirect);
    if (!group || (apiLevel >= GROUP_CONFIG_API_LEVEL && group.ssid !== profile.ssid)) {
      await removeGroup();
      group = await createGroup({ wifiDirect, clock, apiLevel, profile, prefers5Ghz });
    }
    setGroup(group);
    return group;
  }

  /** Concurrent callers share one request, so that retries cannot accumulate behind a slow one. */
  function ensureGroup() {
    if (pendingGroup) return pendingGroup;
    const request: Promise<Group> = enqueueOperation(openGroup).finally(() => {
      if (pendingGroup === request) pendingGroup = null;
    });
    pendingGroup = request;
    return request;
  }

  function discardGroup() {
    return enqueueOperation(() => {
      isOutdated = true;
      return removeOutdatedGroup();
    });
  }

  function addHold(holds: Set<object>, onChange: () => void) {
    const hold = {};
    holds.add(hold);
    onChange();
    return () => {
      if (holds.delete(hold)) onChange();
    };
  }

  async function readCompanionBssid(): Promise<Bssid | null> {
    const { stableBssid } = await profiles.getProfile();
    const address = observation?.group === getGroup() ? observation.address : stableBssid;
    return address ? { address, source: 'companion' } : null;
  }

  async function resolveBssid() {
    await verifyGroup();
    const group = getGroup();
    const bssid = (await readLocalBssid(wifiDirect)) ?? (await readCompanionBssid());
    if (!group || group !== getGroup() || !bssid) return null;
    store.setState({ bssidSource: bssid.source });
    return bssid.address;
  }

  function recordObservedBssid(text: string) {
    const address = parseBssid(text);
    const group = getGroup();
    if (!address || !group) return;
    if (observation && observation.group !== group) {
      profiles.setStableBssid(observation.address === address ? address : null);
    }
    observation = { group, address };
  }

  wifiDirect.onGroupChange(() => void verifyGroup());
  wifiDirect.onEnabledChange((isEnabled) => {
    if (!isEnabled) markGroupLost();
  });

  return {
    store,
    ensureGroup,
    recreateGroup() {
      if (sessionHolds.size === 0) void discardGroup();
      return ensureGroup();
    },
    canRecreateGroup: () => sessionHolds.size === 0,
    releaseGroup() {
      if (pairingHolds.size === 0) void discardGroup();
    },
    holdForPairing: () =>
      addHold(pairingHolds, () => store.setState({ isPairing: pairingHolds.size > 0 })),
    holdForSession: () =>
      addHold(sessionHolds, () => {
        if (isOutdated) void enqueueOperation(removeOutdatedGroup);
      }),
    async replaceCredentials() {
      await profiles.replaceCredentials();
      await discardGroup();
    },
    switchBand() {
      const group = getGroup();
      if (!group || apiLevel < GROUP_CONFIG_API_LEVEL) return;
      prefers5Ghz = getBand(group) !== '5GHz';
      void discardGroup();
    },
    detectBssid: async () => (await readLocalBssid(wifiDirect))?.address ?? null,
    resolveBssid,
    recordObservedBssid,
    onGroupLost: groupLost.subscribe,
  };
}
