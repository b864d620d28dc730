import { base64Encode } from '@bufbuild/protobuf/wire';

import type { SettingsSection } from '@/navigation/types';
import { credentialRecord } from '@/services/credential/credentialRecord';
import { KeyCode } from '@/services/input/keyCodes';
import { phonesRecord } from '@/store/phoneStore';

import { typeText } from '../browser/typeText';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createFakeApp } from '../fakes/fakeLauncher';
import { PAIRED_PHONE, seedRecord } from '../fakes/seedDevice';
import { createPickedFile, seedCredential } from '../fakes/testCredential';

import type { Route, Scenario, ScenarioContext } from './scenario';

const APPS: Route = { name: 'Apps' };
const CERTIFICATE = createSettingsRoute('certificate');
const PHONES = createSettingsRoute('phones');

export function createSettingsRoute(section: SettingsSection): Route {
  return { name: 'Settings', params: { section } };
}

function startRiding({ services, device, waitUntil }: ScenarioContext) {
  device.ride.setRide({ speedKmh: 40 });
  return waitUntil(() => services.ride.speedLock.getState().isLocked);
}

function seedSeveralPhones(device: FakeDevice) {
  const otherPhone = { ...PAIRED_PHONE, bluetoothAddress: null };
  seedRecord(device, phonesRecord, {
    phones: [
      PAIRED_PHONE,
      { ...otherPhone, id: 'work', name: 'Work phone', peerMac: '02:00:00:00:00:02' },
      {
        ...otherPhone,
        id: 'long',
        name: 'The old phone that lives in the tank bag',
        peerMac: '02:00:00:00:00:03',
        lastConnectedAt: null,
      },
    ],
  });
}

/** Needs the Web Crypto API, which a browser has. */
async function selectGeneratedKey({ files }: FakeDevice) {
  const algorithm = {
    name: 'RSASSA-PKCS1-v1_5',
    modulusLength: 2048,
    publicExponent: Uint8Array.of(1, 0, 1),
    hash: 'SHA-256',
  };
  const { privateKey } = await crypto.subtle.generateKey(algorithm, true, ['sign']);
  const body = base64Encode(new Uint8Array(await crypto.subtle.exportKey('pkcs8', privateKey)));
  const label = 'PRIVATE KEY';
  files.selectedFiles = [
    createPickedFile(`-----BEGIN ${label}-----\n${body}\n-----END ${label}-----`),
  ];
}

async function pressTestKeys({ device: { keys }, waitUntil }: ScenarioContext) {
  await waitUntil(() => keys.capturedKeyCodes.includes(KeyCode.up));
  [KeyCode.up, KeyCode.down, KeyCode.enter, KeyCode.next].forEach(keys.pressKey);
  keys.emitKey(KeyCode.playPause, true);
}

export const settingsScenarios: Scenario[] = [
  { name: 'settings-display', route: createSettingsRoute('display') },
  { name: 'settings-locked', route: createSettingsRoute('display'), run: startRiding },
  { name: 'settings-phones', route: PHONES, isConnected: true },
  { name: 'settings-phones-several', route: PHONES, prepare: seedSeveralPhones },
  { name: 'settings-phones-empty', route: PHONES, hasPhone: false },
  { name: 'settings-phone-rename', route: PHONES, press: ['rename-phone'] },
  { name: 'settings-phone-forget', route: PHONES, press: ['forget-phone'] },
  { name: 'settings-projection', route: createSettingsRoute('projection') },
  {
    name: 'settings-projection-headset',
    route: createSettingsRoute('projection'),
    settings: { audioOutput: 'phone', rideOverlay: true },
  },
  { name: 'settings-ride', route: createSettingsRoute('ride') },
  { name: 'settings-system', route: createSettingsRoute('system') },
  {
    name: 'settings-system-home-app',
    route: createSettingsRoute('system'),
    prepare: ({ launcher }) => (launcher.isHomeApp = true),
  },

  { name: 'certificate-valid', route: CERTIFICATE },
  { name: 'certificate-missing', route: CERTIFICATE, hasCertificate: false },
  {
    name: 'certificate-expired',
    route: CERTIFICATE,
    prepare: ({ secureStorage }) =>
      seedCredential(secureStorage, { expiresAtEpochMs: Date.UTC(2026, 7, 24, 12) }),
  },
  { name: 'certificate-not-yet-valid', route: CERTIFICATE, startTime: '2012-01-01T09:00:00Z' },
  {
    name: 'certificate-unreadable',
    route: CERTIFICATE,
    prepare: ({ secureStorage }) => secureStorage.setItem(credentialRecord.key, '{'),
  },
  {
    name: 'certificate-refused',
    route: CERTIFICATE,
    prepare: ({ files }) => (files.selectedFiles = [createPickedFile('Packing list')]),
    press: ['import-certificate'],
  },
  {
    name: 'certificate-second-file',
    route: CERTIFICATE,
    hasCertificate: false,
    prepare: selectGeneratedKey,
    press: ['import-certificate'],
  },
  { name: 'certificate-remove', route: CERTIFICATE, press: ['remove-certificate'] },

  { name: 'language', route: { name: 'Language' } },
  { name: 'language-locked', route: { name: 'Language' }, run: startRiding },
  { name: 'key-test-waiting', route: { name: 'KeyTest' } },
  { name: 'key-test-pressed', route: { name: 'KeyTest' }, run: pressTestKeys },
  { name: 'licenses', route: { name: 'Licenses' } },
  {
    name: 'licenses-with-source',
    route: { name: 'Licenses' },
    prepare: ({ buildInfo }) => (buildInfo.sourceUrl = 'https://example.org/binnacle'),
  },
  { name: 'license-text', route: { name: 'Licenses' }, press: ['read-license'] },

  { name: 'apps', route: APPS },
  {
    name: 'apps-without-icons',
    route: APPS,
    prepare: ({ launcher }) => {
      launcher.apps = Array.from({ length: 1000 }, (_, index) => createFakeApp(`App ${index + 1}`));
    },
  },
  { name: 'apps-search', route: APPS, run: () => typeText('app-search', 'ca') },
  { name: 'apps-no-match', route: APPS, run: () => typeText('app-search', 'ferry') },
  {
    name: 'apps-loading',
    route: APPS,
    prepare: ({ launcher }) => (launcher.listApps = () => new Promise(() => {})),
  },
  { name: 'apps-empty', route: APPS, prepare: ({ launcher }) => (launcher.apps = []) },
  { name: 'apps-failed', route: APPS, prepare: ({ launcher }) => (launcher.failsListing = true) },
  {
    name: 'apps-launch-failed',
    route: APPS,
    prepare: ({ launcher }) => (launcher.failsLaunch = true),
    press: ['app'],
  },
];
