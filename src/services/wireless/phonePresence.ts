import type { CancelTimeout, Clock } from '@/types/clock';

/**
 * An idle Bluetooth link closes within seconds even while the phone is in range, so only a longer
 * silence counts as a departure.
 */
const DEPARTURE_DELAY_MS = 2 * 60_000;

export type PhonePresence = {
  recordContact(phoneId: string): void;
  recordLinkLoss(phoneId: string): void;
  /** Whether a Bluetooth link to the phone is up. */
  isLinked(phoneId: string): boolean;
};

export function createPhonePresence(
  clock: Clock,
  onChange: (event: { phoneId: string; isPresent: boolean }) => void,
): PhonePresence {
  const linkedPhoneIds = new Set<string>();
  const cancelDepartureById = new Map<string, CancelTimeout>();

  return {
    recordContact(phoneId) {
      linkedPhoneIds.add(phoneId);
      cancelDepartureById.get(phoneId)?.();
      onChange({ phoneId, isPresent: true });
    },
    recordLinkLoss(phoneId) {
      if (!linkedPhoneIds.delete(phoneId)) return;
      cancelDepartureById.set(
        phoneId,
        clock.startTimeout(DEPARTURE_DELAY_MS, () => onChange({ phoneId, isPresent: false })),
      );
    },
    isLinked: (phoneId) => linkedPhoneIds.has(phoneId),
  };
}
