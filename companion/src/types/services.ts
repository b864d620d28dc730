import type { Clock } from '@/types/clock';
import type { ByteStream } from '@/types/radios';
import type {
  DisplayService,
  LifecycleService,
  LocaleService,
  PermissionService,
  SystemService,
} from '@/types/system';
import type { Subscribe } from '@/utils/createEmitter';

export type DiscoveredService = {
  /** The DNS-SD instance name, which is the head unit's peer name. */
  instanceName: string;
  /** The Wi-Fi Direct device address of its publisher. */
  deviceAddress: string;
};

export type JoinedGroup = { ssid: string; ownerIpAddress: string };

type ScannedNetwork = {
  ssid: string;
  bssid: string;
  /** Time since the radio last saw the network. Android also returns cached results. */
  ageMs: number;
};

export type WifiClient = {
  /** Responses to `discoverServices`. A service can be reported more than once. */
  onServiceFound: Subscribe<DiscoveredService>;
  /** Starts one round of DNS-SD discovery for `serviceType`, such as `_binnacle._tcp`. */
  discoverServices(serviceType: string): Promise<void>;
  stopDiscovery(): Promise<void>;
  /** Push-button join as a client. Resolves once the group is formed; it has no timeout. */
  joinGroup(deviceAddress: string): Promise<JoinedGroup>;
  /** Cancels a pending join, which then rejects, and leaves the group. Never rejects. */
  leaveGroup(): Promise<void>;
  /** Resolves when the scan ends, or at once with cached results if Android throttles it. */
  scanNetworks(): Promise<ScannedNetwork[]>;
  connectSocket(ipAddress: string, port: number, timeoutMs: number): Promise<ByteStream>;
};

export type BluetoothDeviceInfo = { name: string; address: string };

export type BluetoothClient = {
  /** The name under which other devices see this phone. */
  getAdapterName(): Promise<string | null>;
  listBondedDevices(): Promise<BluetoothDeviceInfo[]>;
  /** Named devices that `startDiscovery` finds. */
  onDeviceFound: Subscribe<BluetoothDeviceInfo>;
  /** Starts one inquiry, which Android ends after about 12 s. */
  startDiscovery(): Promise<void>;
  /** Never rejects. */
  stopDiscovery(): Promise<void>;
  /** Resolves when the bond exists; rejects if either user refuses or Android times out. */
  createBond(address: string): Promise<void>;
};

export type PhoneSwitches = { isWifiOn: boolean; isBluetoothOn: boolean; isLocationOn: boolean };

export type PhoneService = {
  /** The name in Android's "About phone", or else the model. */
  getDeviceName(): Promise<string>;
  /** Whether `com.google.android.projection.gearhead` is installed and enabled. */
  isAndroidAutoInstalled(): Promise<boolean>;
  getSwitches(): Promise<PhoneSwitches>;
  /** The Wi-Fi, Bluetooth or location switch changed. */
  onSwitchChange: Subscribe;
};

export type CompanionServices = {
  wifi: WifiClient;
  bluetooth: BluetoothClient;
  phone: PhoneService;
  /** Asked for `location` (Wi-Fi scans), `nearbyWifi` and `bluetooth` (scan and connect) only. */
  permissions: PermissionService;
  system: Pick<SystemService, 'openSettings' | 'openUrl'>;
  lifecycle: Pick<LifecycleService, 'onForegroundChange'>;
  display: Pick<DisplayService, 'setWindowTheme' | 'hideSplashScreen'>;
  locale: LocaleService;
  clock: Clock;
};
