import type { Clock } from '@/types/clock';
import type {
  DnsSdService,
  WifiDirectGroupConfig,
  WifiDirectPeer,
  WifiDirectRadio,
  WifiDirectResult,
} from '@/types/radios';
import { createEmitter } from '@/utils/createEmitter';
import { formatHex } from '@/utils/formatHex';

export const OWNER_ADDRESS = '192.168.49.1';
const PLACEHOLDER_BSSID = '02:00:00:00:00:00';

export type SimulatedGroup = {
  ssid: string;
  passphrase: string;
  bssid: string;
  frequencyMhz: number;
  clientAddresses: string[];
};

type SimulatedPeer = WifiDirectPeer & { isInRange(): boolean; onInvitation(): void };

type WifiDirectBehavior = {
  /** How the BSSID is visible to the app. `placeholder` is Android's 02:00:00:00:00:00. */
  bssidExposure: 'linkLocal' | 'hardwareAddress' | 'placeholder' | 'none';
  isBssidStable: boolean;
  /** `stalls`: a 5 GHz request is accepted, never finishes, and makes later requests busy. */
  fiveGhzSupport: 'supported' | 'refused' | 'stalls';
  /** When not `ok`, the result of every `createGroup`. */
  creationResult: WifiDirectResult;
  /** From the success callback until `getGroupInfo` has the group. */
  groupInfoDelayMs: number;
};

export type SimulatedWifiDirect = ReturnType<typeof createSimulatedWifiDirect>;

function createLinkLocalAddress(bssid: string) {
  const [first = 0, ...rest] = bssid.split(':').map((octet) => parseInt(octet, 16));
  const prefix = [0xfe, 0x80, 0, 0, 0, 0, 0, 0];
  return [...prefix, first ^ 0x02, ...rest.slice(0, 2), 0xff, 0xfe, ...rest.slice(2)];
}

export function createSimulatedWifiDirect(clock: Clock) {
  const behavior: WifiDirectBehavior = {
    bssidExposure: 'linkLocal',
    isBssidStable: false,
    fiveGhzSupport: 'supported',
    creationResult: 'ok',
    groupInfoDelayMs: 0,
  };
  const record = {
    groupConfigs: [] as (WifiDirectGroupConfig | null)[],
    groupCount: 0,
    discoveryCount: 0,
    isDiscovering: false,
    services: [] as DnsSdService[],
  };
  const enabledChange = createEmitter<boolean>();
  const groupChange = createEmitter();
  const peers: SimulatedPeer[] = [];
  let isEnabled = true;
  let isStalled = false;
  let group: SimulatedGroup | null = null;
  let groupInfoAtMs = 0;

  function setGroup(nextGroup: SimulatedGroup | null) {
    if (group === nextGroup) return;
    group = nextGroup;
    groupChange.emit();
  }

  function setClient(deviceAddress: string, isClient: boolean) {
    if (!group) return;
    const otherAddresses = group.clientAddresses.filter((address) => address !== deviceAddress);
    group.clientAddresses = isClient ? [...otherAddresses, deviceAddress] : otherAddresses;
    groupChange.emit();
  }

  function formGroup(config: WifiDirectGroupConfig | null, frequencyMhz: number) {
    record.groupCount += 1;
    const lastOctet = behavior.isBssidStable ? 0 : record.groupCount % 256;
    groupInfoAtMs = clock.getMonotonicMs() + behavior.groupInfoDelayMs;
    setGroup({
      ssid: config?.ssid ?? 'DIRECT-xy-Android',
      passphrase: config?.passphrase ?? `platform-${record.groupCount}`,
      bssid: `AA:BB:CC:DD:EE:${formatHex([lastOctet]).toUpperCase()}`,
      frequencyMhz,
      clientAddresses: [],
    });
  }

  const radio: WifiDirectRadio = {
    isEnabled: () => isEnabled,
    onEnabledChange: enabledChange.subscribe,
    async createGroup(config) {
      record.groupConfigs.push(config);
      if (behavior.creationResult !== 'ok') return behavior.creationResult;
      if (!isEnabled || group || isStalled) return 'busy';
      const frequencyMhz = config?.frequencyMhz ?? (config?.band === '5GHz' ? 5745 : 2437);
      const support = frequencyMhz > 5000 ? behavior.fiveGhzSupport : 'supported';
      if (support === 'refused') return 'error';
      if (support === 'stalls') isStalled = true;
      else formGroup(config, frequencyMhz);
      return 'ok';
    },
    async removeGroup() {
      if (!group) return 'busy';
      setGroup(null);
      return 'ok';
    },
    async cancelConnect() {
      isStalled = false;
      return 'ok';
    },
    async getGroupInfo() {
      if (!group || clock.getMonotonicMs() < groupInfoAtMs) return null;
      return {
        ...group,
        isOwner: true,
        interfaceName: 'p2p-wlan0-0',
        ownerAddress: OWNER_ADDRESS,
        bssid: behavior.bssidExposure === 'placeholder' ? PLACEHOLDER_BSSID : null,
      };
    },
    onGroupChange: groupChange.subscribe,
    async getInterfaceAddresses() {
      const exposure = behavior.bssidExposure;
      const maskedAddress = exposure === 'placeholder' ? PLACEHOLDER_BSSID : null;
      return {
        hardwareAddress:
          group && exposure === 'hardwareAddress' ? group.bssid.toLowerCase() : maskedAddress,
        ipv6Addresses:
          group && exposure === 'linkLocal' ? [createLinkLocalAddress(group.bssid)] : [],
      };
    },
    async startPeerDiscovery() {
      record.discoveryCount += 1;
      record.isDiscovering = true;
      return 'ok';
    },
    async stopPeerDiscovery() {
      record.isDiscovering = false;
      return 'ok';
    },
    getPeers: async () => peers.filter((peer) => record.isDiscovering && peer.isInRange()),
    async invitePeer(deviceAddress) {
      const peer = (await radio.getPeers()).find((other) => other.deviceAddress === deviceAddress);
      peers.find((other) => other === peer)?.onInvitation();
      return peer ? 'ok' : 'error';
    },
    async addLocalService(service) {
      record.services.push(service);
      return 'ok';
    },
    async clearLocalServices() {
      record.services = [];
      return 'ok';
    },
  };

  return {
    ...radio,
    behavior,
    record,
    setEnabled(shouldEnable: boolean) {
      if (shouldEnable === isEnabled) return;
      isEnabled = shouldEnable;
      if (!isEnabled) setGroup(null);
      enabledChange.emit(isEnabled);
    },
    /** The group as a phone's scan sees it. */
    getGroup: () => group,
    destroyGroup: () => setGroup(null),
    addPeer: (peer: SimulatedPeer) => void peers.push(peer),
    addClient: (deviceAddress: string) => setClient(deviceAddress, true),
    removeClient: (deviceAddress: string) => setClient(deviceAddress, false),
  };
}
