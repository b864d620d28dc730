import type { ConnectionErrorCode, ConnectionStage } from '@/types/connection';

const EARLY_RETRY_DELAYS_MS = [2000, 5000, 10_000];
const MAX_RETRY_DELAY_MS = 30_000;
const UNLOCK_RETRY_DELAY_MS = 1500;
const UNLOCK_RETRY_WINDOW_MS = 3000;

type StageTimeout = { timeoutMs: number; code: ConnectionErrorCode };

/** How long each stage may go without progress, and the failure reported after that. */
export const STAGE_TIMEOUTS: Record<ConnectionStage, StageTimeout> = {
  group: { timeoutMs: 20_000, code: 'groupBusy' },
  wake: { timeoutMs: 20_000, code: 'phoneNotFound' },
  invite: { timeoutMs: 20_000, code: 'phoneNotFound' },
  bootstrap: { timeoutMs: 20_000, code: 'phoneNotResponding' },
  join: { timeoutMs: 45_000, code: 'joinFailed' },
  handshake: { timeoutMs: 20_000, code: 'handshakeFailed' },
  consent: { timeoutMs: 120_000, code: 'consentTimeout' },
};

/** `retryIndex` counts the retries since the schedule was last reset, from 0. */
export function getRetryDelayMs(retryIndex: number): number {
  return EARLY_RETRY_DELAYS_MS[retryIndex] ?? MAX_RETRY_DELAY_MS;
}

/**
 * Android restores while-in-use location, which group creation needs, slightly after the unlock
 * broadcast. Returns null if the failure has another cause.
 */
export function getUnlockRetryDelayMs(code: ConnectionErrorCode, sinceUnlockMs: number) {
  const isUnlockRace = code === 'groupFailed' && sinceUnlockMs <= UNLOCK_RETRY_WINDOW_MS;
  return isUnlockRace ? UNLOCK_RETRY_DELAY_MS : null;
}

/** Repeating an attempt with the same certificate would only repeat the phone's error screen. */
export function isCertificateError(code: ConnectionErrorCode | null): boolean {
  return code === 'certificateMissing' || code === 'certificateRejected';
}
