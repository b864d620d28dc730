import { createStore } from 'zustand/vanilla';

import { createLinkEvents } from '@/services/connection/linkEvents';
import { createPairingLink } from '@/services/pairing/createPairingLink';
import { createProjectionSession } from '@/services/projection/projectionSession';
import type { PermissionStore } from '@/store/permissionStore';
import type { PhoneStore } from '@/store/phoneStore';
import type { Clock } from '@/types/clock';
import type { LinkStatus } from '@/types/connection';
import type { AttemptOptions, PeerLink } from '@/types/peerLink';
import type { BluetoothLinkEvent, ByteStream, Radios } from '@/types/radios';
import type { LocationService } from '@/types/sensors';
import type { KeyValueStorage } from '@/types/storage';
import type { BuildInfo, RandomService } from '@/types/system';
import type { ProjectionTransport } from '@/types/transport';

import { type Attempt, type AttemptDependencies, startAttempt } from './attempt';
import { type BluetoothService, createBluetoothRecords } from './bluetoothRecords';
import { findBluetoothBlocker, listBondedPhones } from './bluetoothStatus';
import { getBand } from './groupCreation';
import { createGroupOwner } from './groupOwner';
import { createNetworkProfileStore } from './networkProfile';
import { createPhonePresence } from './phonePresence';

const DISPLAY_NAME = 'Binnacle';

type WirelessDependencies = {
  radios: Radios;
  transport: ProjectionTransport;
  clock: Clock;
  random: RandomService;
  secureStorage: KeyValueStorage;
  buildInfo: Pick<BuildInfo, 'apiLevel' | 'version'>;
  phones: PhoneStore;
  permissions: PermissionStore;
  location: Pick<LocationService, 'isEnabled'>;
};

/** Bluetooth starts a session and Wi-Fi Direct carries it. See docs/connection.md. */
export function createWirelessPeerLink(dependencies: WirelessDependencies): PeerLink {
  const { radios, transport, clock, random, buildInfo, phones, permissions } = dependencies;
  const { bluetooth, wifiDirect } = radios;
  const events = createLinkEvents();
  const session = createProjectionSession({ transport, clock });
  const profiles = createNetworkProfileStore(dependencies);
  const groupOwner = createGroupOwner({
    ...dependencies,
    wifiDirect,
    apiLevel: buildInfo.apiLevel,
    profiles,
  });
  const presence = createPhonePresence(clock, events.phonePresence.emit);
  const records = createBluetoothRecords({ bluetooth, clock, onConnection: handleStream });
  const linkStatus = createStore<LinkStatus>(() => ({
    isWifiOn: wifiDirect.isEnabled(),
    isBluetoothOn: bluetooth.isEnabled(),
    bondedPhoneIds: [],
    group: null,
  }));
  const attemptDependencies: AttemptDependencies = {
    ...dependencies,
    bluetooth,
    wifiDirect,
    session,
    groupOwner,
    records,
    presence,
    events,
    async getIdentity() {
      const { unitId } = await profiles.getProfile();
      return { unitId, displayName: DISPLAY_NAME, softwareVersion: buildInfo.version };
    },
    onSocketOpen: updateRecords,
    onEnd: disconnect,
  };
  let attempt: Attempt | null = null;
  let lastShutdown = Promise.resolve();
  let isListening = false;

  function findPhone(address: string) {
    return phones.getState().phones.find((phone) => phone.bluetoothAddress === address);
  }

  /** A phone sees only the records that are published when it bonds, so pairing needs them too. */
  function updateRecords() {
    const isNeeded =
      groupOwner.store.getState().isPairing || (isListening && !attempt?.hasSocket());
    records.setPublished(isNeeded && !findBluetoothBlocker(attemptDependencies));
  }

  async function updateBluetoothStatus() {
    updateRecords();
    linkStatus.setState({ isBluetoothOn: bluetooth.isEnabled() });
    const bondedPhones = await listBondedPhones(attemptDependencies);
    linkStatus.setState({ bondedPhoneIds: bondedPhones.map(({ id }) => id) });
  }

  function handleStream(service: BluetoothService, stream: ByteStream) {
    const phone = findPhone(stream.remoteAddress);
    if (phone) presence.recordContact(phone.id);
    if (phone && attempt) attempt.acceptStream(service, phone, stream);
    else stream.close();
  }

  function handleBluetoothLink({ address, isConnected }: BluetoothLinkEvent) {
    const phone = findPhone(address);
    if (!phone) return;
    if (isConnected) presence.recordContact(phone.id);
    else presence.recordLinkLoss(phone.id);
  }

  function connect(options: AttemptOptions) {
    attempt ??= startAttempt(attemptDependencies, options, lastShutdown);
  }

  function disconnect() {
    if (!attempt) return;
    lastShutdown = attempt.close();
    attempt = null;
    updateRecords();
  }

  bluetooth.onLinkChange(handleBluetoothLink);
  bluetooth.onBondChange(updateBluetoothStatus);
  bluetooth.onEnabledChange((isEnabled) => {
    // Android reports no link events for an adapter that is turning off.
    if (!isEnabled) phones.getState().phones.forEach(({ id }) => presence.recordLinkLoss(id));
    void updateBluetoothStatus();
  });
  permissions.subscribe(updateBluetoothStatus);
  phones.subscribe(updateBluetoothStatus);
  wifiDirect.onEnabledChange((isWifiOn) => linkStatus.setState({ isWifiOn }));
  groupOwner.store.subscribe(({ group, bssidSource, isPairing }, previousState) => {
    linkStatus.setState({
      group: group && { band: getBand(group), frequencyMhz: group.frequencyMhz, bssidSource },
    });
    if (isPairing === previousState.isPairing) return;
    updateRecords();
    events.pairingChange.emit(isPairing);
  });

  return {
    ...session,
    ...createPairingLink({ radios, groupOwner, clock, random }),
    ...events.subscriptions,
    setListening(shouldListen) {
      isListening = shouldListen;
      void updateBluetoothStatus();
    },
    connect,
    disconnect,
    releaseGroup: groupOwner.releaseGroup,
    replaceNetworkCredentials: groupOwner.replaceCredentials,
    getLinkStatus: linkStatus.getState,
    onLinkStatusChange: (listener) => linkStatus.subscribe((status) => listener(status)),
    async getStatistics() {
      const statistics = await transport.getStatistics();
      if (!statistics) return null;
      const { renderedVideoFrameCount, roundTripMs } = statistics;
      return { renderedFrameCount: renderedVideoFrameCount, roundTripMs };
    },
  };
}
