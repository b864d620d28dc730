import type {
  DeviceHealth,
  HardwareKeyEvent,
  PermissionName,
  PermissionStatus,
  PickedFile,
  SessionNotification,
  SessionNotificationAction,
  SystemLocale,
  SystemSettingsPage,
} from '@/types/system';
import { createEmitter } from '@/utils/createEmitter';

// Each fake implements its interface from src/types/system.ts, records what the app asked for in
// public fields, and has extra methods that simulate Android or the user.

export function createFakePermissions() {
  const permissions = {
    statuses: {} as Partial<Record<PermissionName, PermissionStatus>>,
    /** The user's answer to each prompt. A missing status or answer means granted. */
    answers: {} as Partial<Record<PermissionName, PermissionStatus>>,
    getStatus: async (name: PermissionName) => permissions.statuses[name] ?? 'granted',
    request: async (name: PermissionName) =>
      (permissions.statuses[name] = permissions.answers[name] ?? 'granted'),
  };
  return permissions;
}

export function createFakeSystem() {
  const system = {
    openedPages: [] as SystemSettingsPage[],
    openedUrls: [] as string[],
    chimeCount: 0,
    openSettings: async (page: SystemSettingsPage) => void system.openedPages.push(page),
    openUrl: async (url: string) => void system.openedUrls.push(url),
    playChime: () => void (system.chimeCount += 1),
  };
  return system;
}

export function createFakeLifecycle() {
  const foregroundEmitter = createEmitter<boolean>();
  const screenEmitter = createEmitter<boolean>();
  const unlockEmitter = createEmitter();
  let isForeground = true;
  let isScreenOn = true;

  function setForeground(value: boolean) {
    isForeground = value;
    foregroundEmitter.emit(value);
  }
  function setScreenOn(value: boolean) {
    isScreenOn = value;
    screenEmitter.emit(value);
  }

  return {
    isForeground: () => isForeground,
    onForegroundChange: foregroundEmitter.subscribe,
    isScreenOn: () => isScreenOn,
    onScreenChange: screenEmitter.subscribe,
    onUnlock: unlockEmitter.subscribe,
    setForeground,
    lockScreen() {
      setForeground(false);
      setScreenOn(false);
    },
    unlockScreen() {
      setScreenOn(true);
      unlockEmitter.emit();
      setForeground(true);
    },
  };
}

export function createFakeDisplay() {
  const display = {
    keepAwakeTags: new Set<string>(),
    isImmersive: false,
    isSplashVisible: true,
    windowTheme: null as { isDark: boolean } | null,
    screenSizePx: { width: 2400, height: 1080 },
    setKeepAwake(tag: string, isEnabled: boolean) {
      if (isEnabled) display.keepAwakeTags.add(tag);
      else display.keepAwakeTags.delete(tag);
    },
    setImmersive: (isImmersive: boolean) => void (display.isImmersive = isImmersive),
    setWindowTheme: (theme: { isDark: boolean }) => void (display.windowTheme = theme),
    hideSplashScreen: () => void (display.isSplashVisible = false),
    getScreenSizePx: () => display.screenSizePx,
  };
  return display;
}

export function createFakeNotifications() {
  const actionEmitter = createEmitter<SessionNotificationAction>();
  const notifications = {
    current: null as SessionNotification | null,
    showSessionNotification: (value: SessionNotification) => void (notifications.current = value),
    hideSessionNotification: () => void (notifications.current = null),
    onAction: actionEmitter.subscribe,
    pressAction: actionEmitter.emit,
  };
  return notifications;
}

export function createFakeKeys() {
  const keyEmitter = createEmitter<HardwareKeyEvent>();
  const keys = {
    capturedKeyCodes: [] as readonly number[],
    onKey: keyEmitter.subscribe,
    setCapturedKeyCodes: (keyCodes: readonly number[]) => void (keys.capturedKeyCodes = keyCodes),
    emitKey: (keyCode: number, isPressed: boolean) => keyEmitter.emit({ keyCode, isPressed }),
    pressKey(keyCode: number) {
      keys.emitKey(keyCode, true);
      keys.emitKey(keyCode, false);
    },
  };
  return keys;
}

export function createFakeHealth() {
  const healthEmitter = createEmitter<DeviceHealth>();
  let health: DeviceHealth = { thermalStatus: 0, batteryPercent: 80, isCharging: true };

  return {
    getHealth: () => health,
    onHealthChange: healthEmitter.subscribe,
    setHealth(changes: Partial<DeviceHealth>) {
      health = { ...health, ...changes };
      healthEmitter.emit(health);
    },
  };
}

export function createFakeFiles() {
  const files = {
    /** What the user selects in the next picker. */
    selectedFiles: [] as PickedFile[],
    sharedFiles: [] as { name: string; text: string }[],
    pickFiles: async () => files.selectedFiles,
    shareTextFile: async (name: string, text: string) =>
      void files.sharedFiles.push({ name, text }),
  };
  return files;
}

export function createFakeLocale() {
  const locale = {
    systemLocale: {
      languageTags: ['en-IE'],
      regionCode: 'IE',
      uses24HourClock: true,
    } as SystemLocale,
    getSystemLocale: () => locale.systemLocale,
  };
  return locale;
}
