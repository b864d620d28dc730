import type { ComponentType } from 'react';

import type { PermissionStore } from '@/store/permissionStore';
import type { PhoneStore } from '@/store/phoneStore';

import type { Clock } from './clock';
import type { PeerLink } from './peerLink';
import type { LocationService, MotionService } from './sensors';
import type { KeyValueStorage } from './storage';
import type {
  BuildInfo,
  DisplayService,
  FileService,
  HealthService,
  KeyService,
  LauncherService,
  LifecycleService,
  LocaleService,
  NotificationService,
  PermissionService,
  RandomService,
  SystemService,
} from './system';
import type { ProjectionSurfaceProps } from './transport';

/** Everything that depends on the hardware. index.ts passes the real ones; dev/ and tests, fakes. */
export type DeviceServices = {
  createPeerLink(stores: { phones: PhoneStore; permissions: PermissionStore }): PeerLink;
  ProjectionSurface: ComponentType<ProjectionSurfaceProps>;
  buildInfo: BuildInfo;
  clock: Clock;
  display: DisplayService;
  files: FileService;
  health: HealthService;
  keys: KeyService;
  keyValueStorage: KeyValueStorage;
  launcher: LauncherService;
  lifecycle: LifecycleService;
  locale: LocaleService;
  location: LocationService;
  motion: MotionService;
  notifications: NotificationService;
  permissions: PermissionService;
  random: RandomService;
  secureStorage: KeyValueStorage;
  system: SystemService;
};
