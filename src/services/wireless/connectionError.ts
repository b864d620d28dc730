import type { ConnectionErrorCode } from '@/types/connection';

export class ConnectionError extends Error {
  readonly code: ConnectionErrorCode;

  constructor(code: ConnectionErrorCode) {
    super(`Connection failed with code "${code}".`);
    this.code = code;
  }
}

export function getErrorCode(error: unknown, fallback: ConnectionErrorCode): ConnectionErrorCode {
  return error instanceof ConnectionError ? error.code : fallback;
}
