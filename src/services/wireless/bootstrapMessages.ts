import { clearField, clone, create, fromBinary, toBinary } from '@bufbuild/protobuf';

import {
  BootstrapMessageId,
  BootstrapVersionRequestSchema,
  BootstrapVersionResponseSchema,
  ConnectReason,
  ConnectRequestSchema,
  ConnectResponseSchema,
  JoinResultSchema,
  JoinStatus,
  NetworkCredentialsSchema,
  Persistence,
  Security,
  type UnitIdentity,
  UnitIdentitySchema,
} from '@/services/projection/proto';
import type { ConnectionErrorCode } from '@/types/connection';

import { type BootstrapFrame, encodeBootstrapFrame } from './bootstrapFrames';

const BOOTSTRAP_VERSION = { major: 4, minor: 2 };

const JOIN_ERROR_CODES: Partial<Record<number, ConnectionErrorCode>> = {
  [JoinStatus.INCOMPATIBLE_VERSION]: 'phoneRefused',
  [JoinStatus.ALREADY_PROJECTING]: 'phoneRefused',
  [JoinStatus.CHECK_PHONE]: 'phoneRefused',
  [JoinStatus.CHANNEL_INACCESSIBLE]: 'channelUnsupported',
  [JoinStatus.NO_SUPPORTED_CHANNEL]: 'channelUnsupported',
  [JoinStatus.WIFI_DISABLED]: 'phoneWifiOff',
  [JoinStatus.PHONE_WIFI_DISABLED]: 'phoneWifiOff',
};

export type Endpoint = { address: string; port: number };
export type NetworkCredentials = { ssid: string; passphrase: string; bssid: string };

export type PhoneMessage =
  | { type: 'versionResponse' }
  | { type: 'credentialsRequest' }
  | { type: 'joinProgress' }
  | { type: 'failure'; code: ConnectionErrorCode }
  | { type: 'ping'; body: Uint8Array }
  /** An unknown id, or a body that does not decode. */
  | { type: 'ignored' };

/** Names no `tcp_endpoint`: the phone would store it and stop using Bluetooth. */
export function encodeVersionRequest(identity: UnitIdentity, frequencyMhz: number | null) {
  // The vehicle type belongs to service discovery only.
  const bootstrapIdentity = clone(UnitIdentitySchema, identity);
  clearField(bootstrapIdentity, UnitIdentitySchema.field.vehicleType);
  const message = create(BootstrapVersionRequestSchema, {
    ...BOOTSTRAP_VERSION,
    frequenciesMhz: frequencyMhz ? [frequencyMhz] : [],
    identity: bootstrapIdentity,
  });
  const body = toBinary(BootstrapVersionRequestSchema, message);
  return encodeBootstrapFrame({ messageId: BootstrapMessageId.BOOTSTRAP_VERSION_REQUEST, body });
}

export function encodeConnectRequest({ address, port }: Endpoint) {
  const reason = ConnectReason.USER_REQUEST;
  const message = create(ConnectRequestSchema, { ipAddress: address, port, reason });
  const body = toBinary(ConnectRequestSchema, message);
  return encodeBootstrapFrame({ messageId: BootstrapMessageId.CONNECT_REQUEST, body });
}

/** The network is dynamic, so the phone stores no BSSID that the next group would invalidate. */
export function encodeNetworkCredentials(credentials: NetworkCredentials) {
  const message = create(NetworkCredentialsSchema, {
    ...credentials,
    security: Security.WPA2_PERSONAL,
    persistence: Persistence.DYNAMIC,
  });
  const body = toBinary(NetworkCredentialsSchema, message);
  return encodeBootstrapFrame({ messageId: BootstrapMessageId.NETWORK_CREDENTIALS, body });
}

export function encodePingResponse(body: Uint8Array) {
  return encodeBootstrapFrame({ messageId: BootstrapMessageId.BOOTSTRAP_PING_RESPONSE, body });
}

function interpretJoinStatus(status: JoinStatus): PhoneMessage {
  if (status === JoinStatus.SUCCESS) return { type: 'joinProgress' };
  return { type: 'failure', code: JOIN_ERROR_CODES[status] ?? 'joinFailed' };
}

/** Other statuses are advisory here: a 2.4 GHz group always yields NO_SUPPORTED_CHANNEL. */
function interpretVersionStatus(status: JoinStatus): PhoneMessage {
  return status === JoinStatus.INCOMPATIBLE_VERSION
    ? interpretJoinStatus(status)
    : { type: 'versionResponse' };
}

export function decodePhoneMessage({ messageId, body }: BootstrapFrame): PhoneMessage {
  try {
    switch (messageId) {
      case BootstrapMessageId.BOOTSTRAP_VERSION_RESPONSE:
        return interpretVersionStatus(fromBinary(BootstrapVersionResponseSchema, body).status);
      case BootstrapMessageId.CREDENTIALS_REQUEST:
        return { type: 'credentialsRequest' };
      case BootstrapMessageId.CONNECT_RESPONSE:
        return interpretJoinStatus(fromBinary(ConnectResponseSchema, body).status);
      case BootstrapMessageId.JOIN_RESULT:
        return interpretJoinStatus(fromBinary(JoinResultSchema, body).status);
      case BootstrapMessageId.BOOTSTRAP_PING:
        return { type: 'ping', body };
      default:
        return { type: 'ignored' };
    }
  } catch {
    return { type: 'ignored' };
  }
}
