import { createEmitter } from '@/utils/createEmitter';

export function mockLifecycle() {
  const changes = createEmitter<boolean>();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    setForeground(value: boolean) {
      isForeground = value;
      changes.emit(value);
    },
  };
}
