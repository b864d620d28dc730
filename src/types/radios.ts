import type { Subscribe } from '@/utils/createEmitter';

/** A connected RFCOMM or TCP socket. */
export type ByteStream = {
  /** The peer's upper-case Bluetooth address, or its IPv4 address. */
  remoteAddress: string;
  /** Queues `bytes`. Ignored once the stream is closed; an I/O error closes the stream. */
  write(bytes: Uint8Array): void;
  /** Sends the queued bytes, then closes. Idempotent. Does not emit `onClose`. */
  close(): void;
  /** Both events are held until the microtask after the first subscription to either. */
  onData: Subscribe<Uint8Array>;
  /** The peer closed the stream, or an I/O error occurred. */
  onClose: Subscribe;
};

export type StreamListener = {
  /** Stops accepting. Accepted streams stay open. Idempotent. Does not emit `onClose`. */
  close(): void;
  /** The platform closed the listener, as it does when its radio restarts. */
  onClose: Subscribe;
};

export type TcpService = {
  /** Binds `address` only, with `SO_REUSEADDR`. Rejects if the bind fails. */
  listen(
    endpoint: { address: string; port: number },
    onConnection: (stream: ByteStream) => void,
  ): Promise<StreamListener>;
};

/** The outcome of a `WifiP2pManager` action. `denied` stands for a `SecurityException`. */
export type WifiDirectResult = 'ok' | 'busy' | 'unsupported' | 'denied' | 'error';

/** A persistent group. Requires API 29. At most one of `frequencyMhz` and `band` is set. */
export type WifiDirectGroupConfig = {
  ssid: string;
  passphrase: string;
  frequencyMhz?: number;
  band?: '2.4GHz' | '5GHz';
};

export type WifiDirectGroupInfo = {
  isOwner: boolean;
  ssid: string;
  passphrase: string | null;
  interfaceName: string | null;
  /** Null below API 29. */
  frequencyMhz: number | null;
  /** The owner's IPv4 address, from `requestConnectionInfo`. */
  ownerAddress: string | null;
  /** `getGroupOwnerBssid()` from API 36, unfiltered. */
  bssid: string | null;
  /** The device addresses of the clients that joined through Wi-Fi Direct. */
  clientAddresses: string[];
};

export type InterfaceAddresses = {
  /** `NetworkInterface.getHardwareAddress()` as `aa:bb:cc:dd:ee:ff`, unfiltered. */
  hardwareAddress: string | null;
  /** The 16 bytes of each IPv6 address. */
  ipv6Addresses: number[][];
};

export type WifiDirectPeer = { deviceAddress: string; name: string };

export type DnsSdService = {
  instanceName: string;
  serviceType: string;
  txtRecord: Record<string, string>;
};

/** One call per `WifiP2pManager` action. Every method resolves, even if Android does not answer. */
export type WifiDirectRadio = {
  isEnabled(): boolean;
  onEnabledChange: Subscribe<boolean>;
  /** With a null `config` the platform chooses the SSID, passphrase and band. */
  createGroup(config: WifiDirectGroupConfig | null): Promise<WifiDirectResult>;
  removeGroup(): Promise<WifiDirectResult>;
  cancelConnect(): Promise<WifiDirectResult>;
  getGroupInfo(): Promise<WifiDirectGroupInfo | null>;
  /** `WIFI_P2P_CONNECTION_CHANGED_ACTION`: the group or its client list changed. */
  onGroupChange: Subscribe;
  getInterfaceAddresses(interfaceName: string): Promise<InterfaceAddresses>;
  /** Also makes this device discoverable. Android stops discovery after about two minutes. */
  startPeerDiscovery(): Promise<WifiDirectResult>;
  stopPeerDiscovery(): Promise<WifiDirectResult>;
  getPeers(): Promise<WifiDirectPeer[]>;
  /** `connect` with push-button setup, which invites the peer while this device owns a group. */
  invitePeer(deviceAddress: string): Promise<WifiDirectResult>;
  addLocalService(service: DnsSdService): Promise<WifiDirectResult>;
  clearLocalServices(): Promise<WifiDirectResult>;
};

/** `address` is upper case. */
export type BluetoothDevice = { address: string; name: string | null };

export type BondEvent = BluetoothDevice & { state: 'none' | 'bonding' | 'bonded' };

/** `ACTION_ACL_CONNECTED` and `ACTION_ACL_DISCONNECTED`. */
export type BluetoothLinkEvent = { address: string; isConnected: boolean };

/** Bluetooth Classic. Sockets are secure RFCOMM. */
export type BluetoothRadio = {
  isEnabled(): boolean;
  onEnabledChange: Subscribe<boolean>;
  /** The name that other devices see, or null without the permission. */
  getAdapterName(): Promise<string | null>;
  /** Empty while the adapter is off or the permission is denied. */
  getBondedDevices(): Promise<BluetoothDevice[]>;
  onBondChange: Subscribe<BondEvent>;
  onLinkChange: Subscribe<BluetoothLinkEvent>;
  /** Shows the system's prompt and resolves with true if the user is known to have agreed. */
  requestDiscoverable(durationS: number): Promise<boolean>;
  /** Publishes an SDP record. Rejects if the platform refuses it. */
  listen(
    record: { name: string; uuid: string },
    onConnection: (stream: ByteStream) => void,
  ): Promise<StreamListener>;
  /** Rejects if the device is absent or refuses. Aborting `signal` closes the socket and rejects. */
  connect(target: { address: string; uuid: string }, signal: AbortSignal): Promise<ByteStream>;
};

export type Radios = { wifiDirect: WifiDirectRadio; bluetooth: BluetoothRadio; tcp: TcpService };
