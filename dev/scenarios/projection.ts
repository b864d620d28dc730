import { stallAtJoin, waitForError } from './home';
import type { Scenario } from './scenario';

const route = { name: 'Projection' } as const;

export const projectionScenarios: Scenario[] = [
  { name: 'projection', route, isConnected: true },
  { name: 'projection-menu', route, isConnected: true, press: ['edge-handle'] },
  {
    name: 'projection-overlay',
    route,
    isConnected: true,
    settings: { rideOverlay: true, projectionNight: 'on' },
    prepare: ({ ride }) => ride.setRide({ speedKmh: 40, leanDeg: 24 }),
  },
  {
    name: 'projection-touch-lock',
    route,
    isConnected: true,
    run: ({ services }) => services.touchLock.lock(),
  },
  {
    name: 'projection-waiting-for-video',
    route,
    isConnected: true,
    run: async ({ services, device, waitUntil }) => {
      await waitUntil(() => device.display.isImmersive);
      services.peerLink.pauseProjection();
    },
  },
  { name: 'projection-connecting', route, run: stallAtJoin },
  {
    name: 'projection-lost',
    route,
    isConnected: true,
    run: ({ device }) => device.getPeerLink().setPhoneInRange(false),
  },
  { name: 'projection-no-phone', route, hasPhone: false },
  {
    name: 'projection-idle',
    route,
    isConnected: true,
    run: async ({ device, waitUntil }) => {
      await waitUntil(() => device.display.isImmersive);
      device.getPeerLink().exitFromPhone();
    },
  },
  {
    name: 'projection-certificate-rejected',
    route,
    prepare: (device) => (device.linkScript.failure = 'certificateRejected'),
    run: waitForError,
  },
  {
    name: 'projection-server-unreachable',
    route,
    prepare: (device) => (device.linkScript.failure = 'serverUnreachable'),
    run: waitForError,
  },
];
