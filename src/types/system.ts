import type { Subscribe } from '@/utils/createEmitter';

export type PermissionName =
  'location' | 'nearbyWifi' | 'bluetooth' | 'notifications' | 'microphone';

/** `blocked`: Android no longer shows the prompt. `approximate` applies to location only. */
export type PermissionStatus = 'granted' | 'approximate' | 'denied' | 'blocked';

/** A permission that does not exist at the device's API level reports `granted`. */
export type PermissionService = {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
};

export type SystemSettingsPage = 'wifi' | 'hotspot' | 'bluetooth' | 'location' | 'date' | 'app';

export type SystemService = {
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  playChime(): void;
};

export type LifecycleService = {
  /** Whether the activity is resumed. */
  isForeground(): boolean;
  onForegroundChange: Subscribe<boolean>;
  isScreenOn(): boolean;
  onScreenChange: Subscribe<boolean>;
  onUnlock: Subscribe;
};

export type DisplayService = {
  /** Keeps the screen on until every `tag` is released. */
  setKeepAwake(tag: string, isEnabled: boolean): void;
  /** Hides or shows the system bars. */
  setImmersive(isImmersive: boolean): void;
  /** Applies the theme to the window background and the navigation bar. */
  setWindowTheme(theme: { isDark: boolean; backgroundColor: string }): void;
  hideSplashScreen(): void;
  /** Size of the whole panel in physical pixels, with `width` the longer side. */
  getScreenSizePx(): { width: number; height: number };
};

export type SessionNotificationAction = 'resume' | 'disconnect';

export type SessionNotification = {
  channelName: string;
  title: string;
  actions: { id: SessionNotificationAction; label: string }[];
  /** Whether the service holds the Wi-Fi and wake locks. */
  holdsLocks: boolean;
};

/** The foreground service and its ongoing notification. */
export type NotificationService = {
  /** Starts the service or updates its notification. */
  showSessionNotification(notification: SessionNotification): void;
  /** Stops the service. */
  hideSessionNotification(): void;
  onAction: Subscribe<SessionNotificationAction>;
};

export type InstalledApp = {
  /** The flattened component name: one package can have several launchable activities. */
  id: string;
  label: string;
  iconUri: string | null;
};

export type LauncherService = {
  /** This app's package. */
  readonly packageName: string;
  /** Launchable apps, this one included, in no particular order. */
  listApps(): Promise<InstalledApp[]>;
  launchApp(id: string): Promise<void>;
  onAppsChange: Subscribe;
  isDefaultHome(): Promise<boolean>;
  /** Opens the system's home app chooser and resolves once it has opened. */
  openHomeChooser(): Promise<void>;
  onHomeKey: Subscribe;
};

/** `keyCode` is an Android key code. Auto-repeat events are not reported. */
export type HardwareKeyEvent = { keyCode: number; isPressed: boolean };

export type KeyService = {
  /** Every key of a remote or keyboard, and media buttons, whether captured or not. */
  onKey: Subscribe<HardwareKeyEvent>;
  /** Captured keys reach `onKey` only. Android handles the others as usual, moving the focus. */
  setCapturedKeyCodes(keyCodes: readonly number[]): void;
};

export type DeviceHealth = {
  /** Android's `PowerManager.THERMAL_STATUS_*` value: 0 is none, 3 is severe, 6 is shutdown. */
  thermalStatus: number;
  batteryPercent: number;
  isCharging: boolean;
};

export type HealthService = {
  getHealth(): DeviceHealth;
  onHealthChange: Subscribe<DeviceHealth>;
};

export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

export type FileService = {
  /** Resolves with an empty list if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  shareTextFile(name: string, text: string): Promise<void>;
};

export type SystemLocale = {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
};

export type LocaleService = { getSystemLocale(): SystemLocale };

/** Cryptographically secure. */
export type RandomService = {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
};

export type BuildInfo = {
  version: string;
  apiLevel: number;
  sourceUrl: string | null;
  /** The PEM certificate and key that the builder named, if any. */
  credentialPem: string | null;
};
