import type { RootStackParamList } from '@/navigation/types';
import type { AppServices } from '@/services/createAppServices';
import type { Settings } from '@/store/settingsStore';

import type { FakeDevice } from '../fakes/fakeDevice';

export type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** The state of a device before the app starts. Scenarios and tests share it. */
export type DeviceSetup = {
  /** Nothing is stored, as after installation. */
  isFirstRun?: boolean;
  /** Whether a phone is paired. Default: true, unless `isFirstRun`. */
  hasPhone?: boolean;
  /** Default: true. */
  hasCertificate?: boolean;
  settings?: Partial<Settings>;
  /** The wall clock at start, in ISO 8601. */
  startTime?: string;
  /** Runs before the services are created. */
  prepare?(device: FakeDevice): unknown;
  /** The screen to open above Home. */
  route?: Route;
};

export type ScenarioContext = {
  services: AppServices;
  device: FakeDevice;
  waitUntil(isSatisfied: () => boolean): Promise<void>;
};

/** A named screen and state. The phone is out of range unless `isConnected` or `prepare` says so. */
export type Scenario = DeviceSetup & {
  name: string;
  /** Waits for a session before `route` opens. */
  isConnected?: boolean;
  /** Runs after `route` has opened. */
  run?(context: ScenarioContext): unknown;
  /** The `testID` of each control to click after `run`, in order. Browser only. */
  press?: string[];
};
