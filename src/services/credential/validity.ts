import type { StoredCredential } from './credentialRecord';

/**
 * Only advisory: the phone checks the period against its own clock, and a device without
 * internet often has the wrong date.
 */
export function getValidity(
  period: Pick<StoredCredential, 'validFromEpochMs' | 'expiresAtEpochMs'>,
  nowEpochMs: number,
): 'valid' | 'expired' | 'notYetValid' {
  if (nowEpochMs < period.validFromEpochMs) return 'notYetValid';
  return nowEpochMs > period.expiresAtEpochMs ? 'expired' : 'valid';
}
