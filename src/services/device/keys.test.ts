import { createProjectionStatus } from '@/services/projection/projectionStatus';

import type { KeysModule } from '../../../modules/launcher';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createKeyService, syncMediaSessionState } from './keys';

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

describe('syncMediaSessionState', () => {
  const TRACK = { title: 'Title', artist: 'Artist' };

  function setUpSync() {
    const native = mockNativeModule<KeysModule>('BinnacleKeys');
    const status = createProjectionStatus();
    syncMediaSessionState(native, status.observers);
    return { status, getReportedStates: () => native.setMediaPlaying.mock.calls.flat() };
  }

  it("follows the phone's player while the media stream stays open", () => {
    const { status, getReportedStates } = setUpSync();

    status.update({ activeAudioChannels: ['media'], playback: { ...TRACK, state: 'playing' } });
    status.update({ playback: { ...TRACK, state: 'paused' } });

    expect(getReportedStates()).toEqual([true, false]);
  });

  it('follows the media stream of a phone that reports no player', () => {
    const { status, getReportedStates } = setUpSync();

    status.setAudioActive('media', true);
    status.setAudioActive('media', false);

    expect(getReportedStates()).toEqual([true, false]);
  });

  it('makes no native call for an unrelated change', () => {
    const { status, getReportedStates } = setUpSync();

    status.update({ isVideoVisible: true });

    expect(getReportedStates()).toEqual([]);
  });
});
