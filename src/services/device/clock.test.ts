import type { ClockModule } from '../../../modules/peer-radio';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createNativeClock } from './clock';

function startTimeout(delayMs: number) {
  const native = mockNativeModule<ClockModule>('BinnacleClock');
  const onTimeout = jest.fn();
  const cancel = createNativeClock(native).startTimeout(delayMs, onTimeout);
  const timeoutId = native.startTimeout.mock.lastCall?.[0];
  return { native, onTimeout, cancel, timeoutId };
}

it('calls back once when both the handler and the alarm fire', () => {
  const { native, onTimeout, timeoutId } = startTimeout(20_000);

  native.sendEvent('onTimeout', { timeoutId });
  native.sendEvent('onTimeout', { timeoutId });

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

it('ignores an event that was in flight when the timeout was cancelled', () => {
  const { native, onTimeout, cancel, timeoutId } = startTimeout(100);

  cancel();
  native.sendEvent('onTimeout', { timeoutId });

  expect(native.cancelTimeout).toHaveBeenCalledWith(timeoutId);
  expect(onTimeout).not.toHaveBeenCalled();
});

it.each([
  [299.2, 300, false],
  [300_000, 300_000, true],
])('starts %d ms as %d ms with wakesDevice %s', (delayMs, expectedDelayMs, wakesDevice) => {
  const { native, timeoutId } = startTimeout(delayMs);

  expect(native.startTimeout).toHaveBeenCalledWith(timeoutId, expectedDelayMs, wakesDevice);
});
