// The message bodies that are not protobuf. Their integers are big-endian.
import { checkRule } from './strictDecoding';

const TIMESTAMP_SIZE = 8;

function createView(bytes: Uint8Array) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function decodeVersionRequest(payload: Uint8Array) {
  checkRule(payload.length === 4, `VersionRequest has ${payload.length} bytes`);
  const view = createView(payload);
  return { major: view.getUint16(0), minor: view.getUint16(2) };
}

export function encodeVersionResponse(response: { major: number; minor: number; status: number }) {
  const payload = new Uint8Array(6);
  const view = createView(payload);
  view.setUint16(0, response.major);
  view.setUint16(2, response.minor);
  view.setInt16(4, response.status);
  return payload;
}

export function encodeMediaData(timestampUs: bigint, data: Uint8Array) {
  const payload = new Uint8Array(TIMESTAMP_SIZE + data.length);
  createView(payload).setBigUint64(0, timestampUs);
  payload.set(data, TIMESTAMP_SIZE);
  return payload;
}

export function decodeMediaData(payload: Uint8Array) {
  return { timestampUs: createView(payload).getBigUint64(0), data: payload.slice(TIMESTAMP_SIZE) };
}
