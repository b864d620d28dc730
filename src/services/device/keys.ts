import { KeyCode } from '@/services/input/keyCodes';
import type { ProjectionControls, ProjectionState } from '@/types/projection';
import type { KeyService } from '@/types/system';

import type { KeysModule } from '../../../modules/launcher';

import { logRejection, toUnsubscribe } from './nativeSupport';

/** `KeyEvent.ACTION_*` */
const KEY_ACTION = { down: 0, up: 1 };

export function createKeyService(nativeKeys: KeysModule): KeyService {
  return {
    onKey: (listener) =>
      toUnsubscribe(
        nativeKeys.addListener('onKey', ({ keyCode, action, repeatCount }) => {
          const isPressed = action === KEY_ACTION.down && repeatCount === 0;
          if (isPressed || action === KEY_ACTION.up) listener({ keyCode, isPressed });
        }),
      ),
    setCapturedKeyCodes(keyCodes) {
      nativeKeys.setCapturedKeyCodes(keyCodes);
      // An active media session takes the headset's buttons away from other apps.
      const capturesMediaKeys = keyCodes.includes(KeyCode.playPause);
      logRejection('setMediaSessionActive', nativeKeys.setMediaSessionActive(capturesMediaKeys));
    },
  };
}

/** Until the phone reports a player, its media stream is the only indication. */
function isMediaPlaying({ playback, activeAudioChannels }: ProjectionState): boolean {
  return playback ? playback.state === 'playing' : activeAudioChannels.includes('media');
}

/** A Bluetooth headset's button sends Play or Pause according to the media session's state. */
export function syncMediaSessionState(
  nativeKeys: KeysModule,
  projection: Pick<ProjectionControls, 'onProjectionStateChange'>,
): void {
  let wasPlaying = false;
  projection.onProjectionStateChange((state) => {
    const isPlaying = isMediaPlaying(state);
    if (isPlaying === wasPlaying) return;
    wasPlaying = isPlaying;
    logRejection('setMediaPlaying', nativeKeys.setMediaPlaying(isPlaying));
  });
}
