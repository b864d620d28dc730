import type { CancelTimeout, Clock } from '@/types/clock';

/** Owns timeouts, subscriptions and sockets, so that one `close` releases all of them. */
export type Scope = {
  signal: AbortSignal;
  /** Cleanups run in reverse order, or at once if the scope is closed. */
  addCleanup(cleanup: () => void): void;
  startTimeout(delayMs: number, onTimeout: () => void): CancelTimeout;
  /** Settles like `promise`, or rejects as soon as the scope closes. */
  waitFor<Value>(promise: Promise<Value>): Promise<Value>;
  /** Rejects as soon as the scope closes. */
  waitMs(delayMs: number): Promise<void>;
  /** The child closes with this scope, and can be closed earlier. */
  createChild(): Scope;
  close(): void;
};

export function createScope(clock: Clock): Scope {
  const controller = new AbortController();
  const cleanups = new Set<() => void>();

  function registerCleanup(cleanup: () => void) {
    if (controller.signal.aborted) cleanup();
    else cleanups.add(cleanup);
    return () => void cleanups.delete(cleanup);
  }

  function startTimeout(delayMs: number, onTimeout: () => void) {
    const cancel = clock.startTimeout(delayMs, () => {
      unregister();
      onTimeout();
    });
    const unregister = registerCleanup(cancel);
    return () => {
      unregister();
      cancel();
    };
  }

  async function waitFor<Value>(promise: Promise<Value>) {
    const value = await new Promise<Value>((resolve, reject) => {
      const unregister = registerCleanup(() => reject(new Error('The scope was closed.')));
      void promise.then(resolve, reject).then(unregister);
    });
    if (controller.signal.aborted) throw new Error('The scope was closed.');
    return value;
  }

  return {
    signal: controller.signal,
    addCleanup: registerCleanup,
    startTimeout,
    waitFor,
    waitMs: (delayMs) => waitFor(new Promise((resolve) => startTimeout(delayMs, resolve))),
    createChild() {
      const child = createScope(clock);
      child.addCleanup(registerCleanup(child.close));
      return child;
    },
    close() {
      if (controller.signal.aborted) return;
      controller.abort();
      for (const cleanup of [...cleanups].reverse()) cleanup();
      cleanups.clear();
    },
  };
}
