import type { ConnectionErrorCode } from '@/types/connection';
import type { PermissionName, SystemSettingsPage } from '@/types/system';

export type ErrorRemedy =
  | { action: 'openSettings'; page: SystemSettingsPage }
  | { action: 'requestPermission'; permission: PermissionName }
  | { action: 'importCertificate' }
  | { action: 'pairAgain' }
  | { action: 'retry' };

/** The action that a screen offers beside `connection.errors.<code>.remedy`. */
export const ERROR_REMEDIES: Record<ConnectionErrorCode, ErrorRemedy> = {
  certificateMissing: { action: 'importCertificate' },
  certificateRejected: { action: 'importCertificate' },
  nearbyWifiDenied: { action: 'requestPermission', permission: 'nearbyWifi' },
  locationDenied: { action: 'requestPermission', permission: 'location' },
  locationOff: { action: 'openSettings', page: 'location' },
  bluetoothDenied: { action: 'requestPermission', permission: 'bluetooth' },
  wifiOff: { action: 'openSettings', page: 'wifi' },
  wifiDirectUnsupported: { action: 'retry' },
  groupFailed: { action: 'openSettings', page: 'hotspot' },
  groupBusy: { action: 'openSettings', page: 'wifi' },
  bssidUnknown: { action: 'pairAgain' },
  bluetoothOff: { action: 'openSettings', page: 'bluetooth' },
  bluetoothFailed: { action: 'openSettings', page: 'bluetooth' },
  notBonded: { action: 'pairAgain' },
  phoneNotFound: { action: 'retry' },
  handsFreeDropped: { action: 'retry' },
  phoneNotResponding: { action: 'pairAgain' },
  phoneRefused: { action: 'retry' },
  phoneWifiOff: { action: 'retry' },
  channelUnsupported: { action: 'openSettings', page: 'wifi' },
  joinFailed: { action: 'retry' },
  serverUnreachable: { action: 'retry' },
  handshakeFailed: { action: 'retry' },
  consentTimeout: { action: 'retry' },
  connectionLost: { action: 'retry' },
};
