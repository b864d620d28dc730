import type { Clock } from '@/types/clock';
import type { DeviceServices } from '@/types/services';
import type { BuildInfo } from '@/types/system';

import { createFakePeerLink, type FakePeerLink, type LinkScript } from '../fakePeerLink';
import { createRideSimulator } from '../ride/rideSimulator';

import { createFakeProjectionSurface } from './FakeProjectionSurface';
import { createFakeLauncher } from './fakeLauncher';
import {
  createFakeDisplay,
  createFakeFiles,
  createFakeHealth,
  createFakeKeys,
  createFakeLifecycle,
  createFakeLocale,
  createFakeNotifications,
  createFakePermissions,
  createFakeSystem,
} from './fakeSystem';
import { createMemoryStorage } from './memoryStorage';
import { createSeededRandom } from './seededRandom';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A stand-in for every device service, with the controls that tests and scenarios use. */
export function createFakeDevice(clock: Clock) {
  const ride = createRideSimulator(clock);
  const linkScript: Partial<LinkScript> = {};
  let peerLink: FakePeerLink | undefined;

  const createPeerLink: DeviceServices['createPeerLink'] = ({ phones }) =>
    (peerLink = createFakePeerLink({ clock, phones, script: linkScript }));

  function getPeerLink() {
    if (!peerLink) throw new Error('getPeerLink requires createAppServices to have run.');
    return peerLink;
  }

  return {
    createPeerLink,
    ProjectionSurface: createFakeProjectionSurface(getPeerLink),
    buildInfo: {
      version: '0.1.0',
      apiLevel: 34,
      sourceUrl: null,
      credentialPem: null,
    } as BuildInfo,
    clock,
    display: createFakeDisplay(),
    files: createFakeFiles(),
    health: createFakeHealth(),
    keys: createFakeKeys(),
    keyValueStorage: createMemoryStorage(),
    launcher: createFakeLauncher(),
    lifecycle: createFakeLifecycle(),
    locale: createFakeLocale(),
    location: ride.location,
    motion: ride.motion,
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    random: createSeededRandom(),
    secureStorage: createMemoryStorage(),
    system: createFakeSystem(),

    ride,
    /** The script that the fake link starts with. Later changes go to `getPeerLink().script`. */
    linkScript,
    getPeerLink,
  };
}
