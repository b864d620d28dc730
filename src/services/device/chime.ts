import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import { logRejection } from './nativeSupport';

/**
 * Keeps expo-audio's default audio mode: `setAudioModeAsync` turns the speakerphone on, which
 * would take the microphone away from a headset.
 */
export function createChime(): () => void {
  let player: AudioPlayer | undefined;

  async function playFromStart() {
    player ??= createAudioPlayer(require('../../../assets/sounds/chime.wav'));
    await player.seekTo(0);
    player.play();
  }

  return () => logRejection('playChime', playFromStart());
}
