import { createStore } from 'zustand/vanilla';

export type TouchLock = ReturnType<typeof createTouchLock>;

/** Not stored: a restart must never leave the device ignoring touches. */
export function createTouchLock() {
  const store = createStore(() => ({ isLocked: false }));

  return {
    store,
    lock: () => store.setState({ isLocked: true }),
    unlock: () => store.setState({ isLocked: false }),
  };
}
