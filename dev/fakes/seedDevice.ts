import { encodeRecord, type RecordDefinition } from '@/services/storage/recordDefinition';
import { phonesRecord } from '@/store/phoneStore';
import { createDefaultSettings, settingsRecord } from '@/store/settingsStore';
import type { PairedPhone } from '@/types/connection';

import { FAKE_PHONE } from '../fakePeerLink';
import type { DeviceSetup } from '../scenarios/scenario';

import type { FakeDevice } from './fakeDevice';
import { seedCredential } from './testCredential';

export const PAIRED_PHONE: PairedPhone = {
  id: '7d0c6f0e-3b1a-4c55-9a42-5f1e8b6d2c90',
  name: FAKE_PHONE.name,
  peerMac: FAKE_PHONE.peerMac,
  bluetoothAddress: FAKE_PHONE.bluetoothAddress,
  lastIpHint: FAKE_PHONE.ipAddress,
  pairedAt: '2027-05-01T09:30:00.000Z',
  lastConnectedAt: '2027-06-11T16:05:00.000Z',
};

export function seedRecord<Value>(
  device: FakeDevice,
  definition: RecordDefinition<Value>,
  value: Value,
) {
  device.keyValueStorage.items.set(definition.key, encodeRecord(definition, value));
}

export async function seedDevice(device: FakeDevice, setup: DeviceSetup) {
  const { isFirstRun = false, hasPhone = !isFirstRun, hasCertificate = true, settings } = setup;

  if (!isFirstRun || settings) {
    const defaultSettings = createDefaultSettings(device.locale.systemLocale.regionCode);
    seedRecord(device, settingsRecord, {
      ...defaultSettings,
      safetyAccepted: !isFirstRun,
      ...settings,
    });
  }
  if (hasPhone) seedRecord(device, phonesRecord, { phones: [PAIRED_PHONE] });
  if (hasCertificate) await seedCredential(device.secureStorage);
  await setup.prepare?.(device);
}
