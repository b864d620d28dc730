import type { Clock } from '@/types/clock';
import type { ByteStream } from '@/types/radios';
import { createEmitter } from '@/utils/createEmitter';
import { waitMs } from '@/utils/waitMs';

import type {
  BluetoothClient,
  BluetoothDeviceInfo,
  DiscoveredService,
  PhoneService,
  PhoneSwitches,
  WifiClient,
} from '../../companion/src/types/services';
import { FAKE_PHONE } from '../fakes/fakePairingLink';
import {
  createFakeDisplay,
  createFakeLifecycle,
  createFakeLocale,
  createFakePermissions,
  createFakeSystem,
} from '../fakes/fakeSystem';
import type { SimulatedRadios } from '../radios/simulatedRadios';
import { OWNER_ADDRESS, type SimulatedGroup } from '../radios/simulatedWifiDirect';

const HEAD_UNIT_PEER_MAC = '3a:aa:bb:cc:dd:01';
const HEAD_UNIT_BLUETOOTH_ADDRESS = 'A4:AA:BB:CC:DD:01';
const CACHED_SCAN_AGE_MS = 30_000;

export type FakeCompanionDevice = ReturnType<typeof createFakeCompanionDevice>;

function createDefaultScript() {
  return {
    ...FAKE_PHONE,
    isAndroidAutoInstalled: true,
    joinDurationMs: 1000,
    bondDurationMs: 2000,
    refusesJoin: false,
    refusesBond: false,
    /** A throttled scan returns the results of the previous one. */
    isScanThrottled: false,
    bondedDevices: [] as BluetoothDeviceInfo[],
  };
}

type Dependencies = {
  clock: Clock;
  radios: SimulatedRadios;
  script: ReturnType<typeof createDefaultScript>;
};

function createFakeWifi({ clock, radios, script }: Dependencies) {
  const serviceFound = createEmitter<DiscoveredService>();
  const record = { isDiscovering: false, joinCount: 0, scanCount: 0 };
  let streams: ByteStream[] = [];
  let joinedGroup: SimulatedGroup | null = null;
  let scannedGroup: SimulatedGroup | null = null;
  let leaveCount = 0;

  const wifi: WifiClient = {
    onServiceFound: serviceFound.subscribe,
    async discoverServices(serviceType) {
      record.isDiscovering = true;
      for (const service of radios.wifiDirect.record.services) {
        if (service.serviceType !== serviceType) continue;
        serviceFound.emit({
          instanceName: service.instanceName,
          deviceAddress: HEAD_UNIT_PEER_MAC,
        });
      }
    },
    stopDiscovery: async () => void (record.isDiscovering = false),
    async joinGroup() {
      const leaveCountAtStart = leaveCount;
      record.joinCount += 1;
      await waitMs(clock, script.joinDurationMs);
      const group = radios.wifiDirect.getGroup();
      if (!group || script.refusesJoin || leaveCount !== leaveCountAtStart) {
        throw new Error('Simulated join failure.');
      }
      joinedGroup = group;
      radios.wifiDirect.addClient(script.peerMac);
      return { ssid: group.ssid, ownerIpAddress: OWNER_ADDRESS };
    },
    async leaveGroup() {
      leaveCount += 1;
      streams.forEach((stream) => stream.close());
      streams = [];
      joinedGroup = null;
      radios.wifiDirect.removeClient(script.peerMac);
    },
    async scanNetworks() {
      record.scanCount += 1;
      if (!script.isScanThrottled) scannedGroup = radios.wifiDirect.getGroup();
      if (!scannedGroup) return [];
      const ageMs = script.isScanThrottled ? CACHED_SCAN_AGE_MS : 0;
      return [{ ssid: scannedGroup.ssid, bssid: scannedGroup.bssid.toLowerCase(), ageMs }];
    },
    async connectSocket(_ipAddress, port) {
      const isJoined = joinedGroup !== null && joinedGroup === radios.wifiDirect.getGroup();
      const stream = isJoined ? radios.tcp.dial(script.ipAddress, port) : null;
      if (!stream) throw new Error(`Simulated connection failure on port ${port}.`);
      streams.push(stream);
      return stream;
    },
  };
  return { ...wifi, record, reportService: serviceFound.emit };
}

function createFakeBluetooth({ clock, radios, script }: Dependencies): BluetoothClient {
  const deviceFound = createEmitter<BluetoothDeviceInfo>();

  async function getHeadUnit() {
    const name = (await radios.bluetooth.getAdapterName()) ?? '';
    return { name, address: HEAD_UNIT_BLUETOOTH_ADDRESS };
  }

  return {
    getAdapterName: async () => script.name,
    listBondedDevices: async () => script.bondedDevices,
    onDeviceFound: deviceFound.subscribe,
    async startDiscovery() {
      const headUnit = await getHeadUnit();
      if (radios.bluetooth.record.discoverableRequestCount > 0) deviceFound.emit(headUnit);
    },
    stopDiscovery: async () => undefined,
    async createBond() {
      await waitMs(clock, script.bondDurationMs);
      if (script.refusesBond) throw new Error('Simulated bond refusal.');
      script.bondedDevices.push(await getHeadUnit());
      radios.bluetooth.addBond({ address: script.bluetoothAddress, name: script.name });
    },
  };
}

function createFakePhone({ script }: Dependencies) {
  const switchChange = createEmitter();
  let switches: PhoneSwitches = { isWifiOn: true, isBluetoothOn: true, isLocationOn: true };

  const phone: PhoneService = {
    getDeviceName: async () => script.name,
    isAndroidAutoInstalled: async () => script.isAndroidAutoInstalled,
    getSwitches: async () => switches,
    onSwitchChange: switchChange.subscribe,
  };
  function setSwitches(changes: Partial<PhoneSwitches>) {
    switches = { ...switches, ...changes };
    switchChange.emit();
  }
  return { ...phone, setSwitches };
}

/** `CompanionServices` for a phone within range of the head unit that owns `radios`. */
export function createFakeCompanionDevice(clock: Clock, radios: SimulatedRadios) {
  const script = createDefaultScript();
  const dependencies = { clock, radios, script };

  return {
    wifi: createFakeWifi(dependencies),
    bluetooth: createFakeBluetooth(dependencies),
    phone: createFakePhone(dependencies),
    permissions: createFakePermissions(),
    system: createFakeSystem(),
    lifecycle: createFakeLifecycle(),
    display: createFakeDisplay(),
    locale: createFakeLocale(),
    clock,
    script,
  };
}
