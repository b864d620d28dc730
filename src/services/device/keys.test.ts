import type { KeysModule } from '../../../modules/launcher';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createKeyService } from './keys';

it('field case 15: reports one press and one release for a held key', () => {
  const native = mockNativeModule<KeysModule>('BinnacleKeys');
  const listener = jest.fn();
  createKeyService(native).onKey(listener);

  native.sendEvent('onKey', { keyCode: 66, action: 0, repeatCount: 0 });
  native.sendEvent('onKey', { keyCode: 66, action: 0, repeatCount: 1 });
  native.sendEvent('onKey', { keyCode: 66, action: 1, repeatCount: 0 });

  expect(listener.mock.calls).toEqual([
    [{ keyCode: 66, isPressed: true }],
    [{ keyCode: 66, isPressed: false }],
  ]);
});

it.each([
  [[66, 85], true],
  [[66], false],
])('with captured keys %j sets the media session active: %s', (keyCodes, isActive) => {
  const native = mockNativeModule<KeysModule>('BinnacleKeys');

  createKeyService(native).setCapturedKeyCodes(keyCodes);

  expect(native.setMediaSessionActive).toHaveBeenCalledWith(isActive);
});
