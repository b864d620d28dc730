import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';

import { mockNativeModule, type NativeModuleMock } from './mockNativeModule';

type Functions = Record<string, (...args: never[]) => unknown>;

/** What an idle Android 14 device with its radios on returns, by module and function. */
const IDLE_DEVICE: Record<string, Functions> = {
  BinnacleClock: { getMonotonicMs: () => performance.now() },
  BinnacleDeviceState: {
    getState: () => ({
      isWifiOn: true,
      isBluetoothOn: true,
      isLocationOn: true,
      isScreenOn: true,
      isLocked: false,
    }),
    getDeviceName: async () => 'Pixel 8',
    isPackageEnabled: async () => true,
  },
  BinnacleHealth: {
    getReading: () => ({
      thermalStatus: 0,
      hasBattery: true,
      batteryLevel: 80,
      batteryScale: 100,
      isPlugged: true,
    }),
  },
  BinnacleBluetooth: { getBondedDevices: async () => [] },
  BinnacleLauncher: { isDefaultHome: async () => false, listActivities: async () => [] },
  BinnacleProjection: { takeEvents: () => [] },
};

/** Libraries' native modules that jest-expo mocks incompletely or not at all. */
const LIBRARY_MODULES: Record<string, object> = {
  ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {} },
  ExpoIntentLauncher: {},
  ExpoLightSensor: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  },
  ExpoTopicSubscriptionModule: {},
};

const localModules = new Map<string, NativeModuleMock<Functions>>();

/** Returns the instance that the app uses. */
export function getLocalModule(name: string): NativeModuleMock<Functions> {
  const existingMock = localModules.get(name);
  if (existingMock) return existingMock;

  const mock = mockNativeModule<Functions>(name);
  for (const [functionName, implementation] of Object.entries(IDLE_DEVICE[name] ?? {})) {
    mock[functionName]?.mockImplementation(implementation);
  }
  localModules.set(name, mock);
  return mock;
}

/** Mocks the native side only. Call it before any library or local module is imported. */
export function mockDevice() {
  const modulesCore = jest.requireMock('expo-modules-core');
  const requireLibraryModule = modulesCore.requireNativeModule;
  modulesCore.requireNativeModule = (name: string) =>
    name.startsWith('Binnacle')
      ? getLocalModule(name)
      : (LIBRARY_MODULES[name] ?? requireLibraryModule(name));

  // jest-expo simulates Expo Go, which cannot run this app.
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  jest.doMock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
  );
  jest.doMock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
}

/** Evaluates an entry file, and renders the component that it registers as the activity would. */
export function startEntry(entryPath: 'index' | 'companion/index') {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual(`../../${entryPath}`);
  const rootComponent = registerComponent.mock.lastCall?.[1]();
  if (!rootComponent) throw new Error(`${entryPath}.ts registered no component.`);
  render(createElement(rootComponent));
}
