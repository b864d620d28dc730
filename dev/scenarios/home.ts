import { settingsRecord } from '@/store/settingsStore';

import type { Scenario, ScenarioContext } from './scenario';

const CONNECTION_CHECK = { name: 'ConnectionCheck' } as const;

export function waitForError({ services, waitUntil }: ScenarioContext) {
  return waitUntil(() => services.connection.store.getState().errorCode !== null);
}

/** Holds the attempt at the stage where the phone joins the group. */
export function stallAtJoin({ services, device, waitUntil }: ScenarioContext) {
  device.getPeerLink().script.stageDurationsMs.join = Infinity;
  device.getPeerLink().setPhoneInRange(true);
  return waitUntil(() => services.connection.store.getState().stage === 'join');
}

export const homeScenarios: Scenario[] = [
  { name: 'home-no-phone', hasPhone: false },
  { name: 'home-no-certificate', hasCertificate: false },
  { name: 'home-searching', run: waitForError },
  { name: 'home-connecting', run: stallAtJoin },
  {
    name: 'home-connected',
    isConnected: true,
    prepare: (device) => (device.linkScript.playback = null),
    run: ({ services }) => services.connection.resume(),
  },
  { name: 'home-paused', isConnected: true, run: ({ services }) => services.connection.pause() },
  { name: 'home-idle', isConnected: true, run: ({ services }) => services.connection.exit() },
  {
    name: 'home-wifi-off',
    prepare: (device) => (device.linkScript.failure = 'wifiOff'),
    run: waitForError,
  },
  {
    name: 'home-12-hour-clock',
    prepare: ({ locale }) => {
      locale.systemLocale = { languageTags: ['en-US'], regionCode: 'US', uses24HourClock: false };
    },
  },
  {
    name: 'warning-overheating',
    run: ({ device }) => device.health.setHealth({ thermalStatus: 3 }),
  },
  {
    name: 'warning-low-battery',
    run: ({ device }) => device.health.setHealth({ batteryPercent: 12, isCharging: false }),
  },
  {
    name: 'warning-write-failed',
    run: ({ services, device }) => {
      device.keyValueStorage.failsWrites = true;
      services.settingsStore.setState({ rideOverlay: true });
    },
  },
  {
    name: 'warning-corrupt-record',
    prepare: (device) => device.keyValueStorage.items.set(settingsRecord.key, '{'),
  },
  {
    name: 'crash-recovery',
    route: { name: 'Projection' },
    prepare: ({ display }) => {
      display.setImmersive = () => {
        throw new Error('Simulated render failure.');
      };
    },
  },
  {
    name: 'check-failing',
    hasCertificate: false,
    route: CONNECTION_CHECK,
    prepare: ({ permissions }) => (permissions.statuses.bluetooth = 'denied'),
    run: ({ device }) => device.getPeerLink().setLinkStatus({ isWifiOn: false }),
  },
  { name: 'check-searching', route: CONNECTION_CHECK, run: waitForError },
  {
    name: 'check-connected',
    isConnected: true,
    route: CONNECTION_CHECK,
    run: ({ services, waitUntil }) =>
      waitUntil(() => services.connection.diagnostics.getState().roundTripMs !== null),
  },
];
