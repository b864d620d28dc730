import { FAKE_PHONE } from '../../dev/fakes/fakePairingLink';

export const WIFI_ONLY_RECORD = {
  id: expect.any(String),
  name: FAKE_PHONE.name,
  peerMac: FAKE_PHONE.peerMac,
  bluetoothAddress: null,
  lastIpHint: FAKE_PHONE.ipAddress,
  pairedAt: expect.stringMatching(/^2027-06-12T/),
  lastConnectedAt: null,
};

export const BONDED_RECORD = { ...WIFI_ONLY_RECORD, bluetoothAddress: FAKE_PHONE.bluetoothAddress };
