import type { CancelTimeout, Clock } from '@/types/clock';

const OVERHEATED_UPDATE_INTERVAL_MS = 500;

/**
 * Calls `onUpdate` for each event of `subscribe`. With `isOverheating`, the events of one interval
 * are merged into a single call at its end. Returns the function that unsubscribes.
 */
export function throttleSubscription(
  subscribe: (listener: () => void) => () => void,
  onUpdate: () => void,
  { clock, isOverheating }: { clock: Clock; isOverheating: boolean },
): () => void {
  if (!isOverheating) return subscribe(onUpdate);

  let cancelTimeout: CancelTimeout | null = null;
  const unsubscribe = subscribe(() => {
    cancelTimeout ??= clock.startTimeout(OVERHEATED_UPDATE_INTERVAL_MS, () => {
      cancelTimeout = null;
      onUpdate();
    });
  });
  return () => {
    unsubscribe();
    cancelTimeout?.();
  };
}
