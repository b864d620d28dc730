export type Unsubscribe = () => void;

/** Registers `listener` and returns the function that removes it. */
export type Subscribe<Event = void> = (listener: (event: Event) => void) => Unsubscribe;

export type Emitter<Event = void> = {
  subscribe: Subscribe<Event>;
  emit(event: Event): void;
  getListenerCount(): number;
};

export function createEmitter<Event = void>(): Emitter<Event> {
  // Replaced rather than mutated, so a listener can subscribe or unsubscribe during `emit`.
  let listeners: readonly ((event: Event) => void)[] = [];

  return {
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((candidate) => candidate !== listener);
      };
    },
    emit(event) {
      for (const listener of listeners) listener(event);
    },
    getListenerCount: () => listeners.length,
  };
}
