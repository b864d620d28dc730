import type { Clock } from '@/types/clock';
import type {
  BluetoothDevice,
  BluetoothLinkEvent,
  BluetoothRadio,
  BondEvent,
  ByteStream,
} from '@/types/radios';
import { createEmitter } from '@/utils/createEmitter';

import { createListenerTable } from './listenerTable';
import { createStreamPair, type StreamPair } from './streamPair';

const CONNECT_DURATION_MS = 400;
const ABSENT_DEVICE_TIMEOUT_MS = 12_000;

type SimulatedDevice = {
  address: string;
  isReachable(): boolean;
  hasService(uuid: string): boolean;
  onConnection(uuid: string, stream: ByteStream): void;
};

export function createSimulatedBluetooth(clock: Clock) {
  const behavior = {
    /** How many more times `listen` rejects for a UUID. */
    refusalCountByUuid: new Map<string, number>(),
  };
  const record = {
    connectRequests: [] as { address: string; uuid: string }[],
    discoverableRequestCount: 0,
  };
  const enabledChange = createEmitter<boolean>();
  const bondChange = createEmitter<BondEvent>();
  const linkChange = createEmitter<BluetoothLinkEvent>();
  const listeners = createListenerTable<string>();
  const devices: SimulatedDevice[] = [];
  const bondedDevices = new Map<string, BluetoothDevice>();
  const linkedAddresses = new Set<string>();
  const pairs = new Set<StreamPair>();
  let isEnabled = true;

  const listPairs = (address: string) =>
    [...pairs].filter(({ headUnit }) => headUnit.remoteAddress === address);

  function setLinked(address: string, isConnected: boolean) {
    if (linkedAddresses.has(address) === isConnected) return;
    if (isConnected) linkedAddresses.add(address);
    else linkedAddresses.delete(address);
    if (isEnabled) linkChange.emit({ address, isConnected });
  }

  function openPair(address: string) {
    const pair = createStreamPair(address, () => {
      pairs.delete(pair);
      if (listPairs(address).length === 0) setLinked(address, false);
    });
    pairs.add(pair);
    setLinked(address, true);
    return pair;
  }

  function waitMs(delayMs: number, signal: AbortSignal) {
    return new Promise<void>((resolve, reject) => {
      const cancelTimeout = clock.startTimeout(delayMs, resolve);
      signal.addEventListener('abort', () => {
        cancelTimeout();
        reject(new Error('The RFCOMM connection was aborted.'));
      });
    });
  }

  const radio: BluetoothRadio = {
    isEnabled: () => isEnabled,
    onEnabledChange: enabledChange.subscribe,
    getAdapterName: async () => 'Spare phone',
    getBondedDevices: async () => (isEnabled ? [...bondedDevices.values()] : []),
    onBondChange: bondChange.subscribe,
    onLinkChange: linkChange.subscribe,
    async requestDiscoverable() {
      record.discoverableRequestCount += 1;
      return true;
    },
    async listen({ uuid }, onConnection) {
      const refusalCount = behavior.refusalCountByUuid.get(uuid) ?? 0;
      behavior.refusalCountByUuid.set(uuid, refusalCount - 1);
      if (!isEnabled || refusalCount > 0) throw new Error(`The record "${uuid}" was refused.`);
      return listeners.open(uuid, onConnection);
    },
    async connect({ address, uuid }, signal) {
      record.connectRequests.push({ address, uuid });
      const device = devices.find((other) => other.address === address);
      // A device that comes into range during a page is missed until the next one.
      const isPresent = device?.isReachable();
      await waitMs(isPresent ? CONNECT_DURATION_MS : ABSENT_DEVICE_TIMEOUT_MS, signal);
      if (!isEnabled || !isPresent || !device?.isReachable()) {
        throw new Error(`Device "${address}" did not answer.`);
      }
      setLinked(address, true);
      if (!device.hasService(uuid)) throw new Error(`Device "${address}" has no "${uuid}".`);
      const pair = openPair(address);
      device.onConnection(uuid, pair.phone);
      return pair.headUnit;
    },
  };

  return {
    ...radio,
    behavior,
    record,
    setEnabled(shouldEnable: boolean) {
      if (shouldEnable === isEnabled) return;
      isEnabled = shouldEnable;
      if (!isEnabled) {
        for (const pair of [...pairs]) pair.drop();
        linkedAddresses.clear();
        listeners.failAll();
      }
      enabledChange.emit(isEnabled);
    },
    addDevice: (device: SimulatedDevice) => void devices.push(device),
    addBond(device: BluetoothDevice) {
      bondedDevices.set(device.address, device);
      bondChange.emit({ ...device, state: 'bonded' });
    },
    removeBond(address: string) {
      bondedDevices.delete(address);
      bondChange.emit({ address, name: null, state: 'none' });
    },
    /** The device at `address` connects to a record. Returns its end, or null without the record. */
    dial(address: string, uuid: string): ByteStream | null {
      if (!listeners.find(uuid)) return null;
      const pair = openPair(address);
      const listener = listeners.find(uuid);
      if (listener) listener.onConnection(pair.headUnit);
      else pair.drop();
      return pair.phone;
    },
    dropLink(address: string) {
      for (const pair of listPairs(address)) pair.drop();
      setLinked(address, false);
    },
    failListeners: listeners.failAll,
    listPublishedUuids: listeners.listKeys,
    getOpenStreamCount: () => pairs.size,
  };
}
