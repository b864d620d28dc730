import type { Scope } from '@/utils/createScope';

const POLL_INTERVAL_MS = 250;

/** Resolves with the first truthy result of `readValue`, or with null after about `timeoutMs`. */
export async function pollValue<Value>(
  scope: Scope,
  timeoutMs: number,
  readValue: () => Promise<Value | null | undefined>,
): Promise<Value | null> {
  for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
    const value = await scope.waitFor(readValue());
    if (value) return value;
    if (elapsedMs >= timeoutMs) return null;
    await scope.waitMs(POLL_INTERVAL_MS);
  }
}
