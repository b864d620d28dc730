import type { Unsubscribe } from '@/utils/createEmitter';

export function toUnsubscribe(subscription: { remove(): void }): Unsubscribe {
  return () => subscription.remove();
}

/** For a native call whose caller can neither wait for it nor recover from its failure. */
export function logRejection(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}
