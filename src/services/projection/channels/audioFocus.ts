import type { AudioChannel } from '@/types/projection';
import type { AudioFocusChange, AudioFocusGain, ProjectionTransport } from '@/types/transport';

import { AudioFocus, AudioFocusStateSchema, AudioFocusType, ControlMessageId } from '../proto';

import { CHANNEL_IDS, type SendMessage } from './channel';

const DUCKED_VOLUME = 0.3;

const GRANTS: Partial<Record<number, { state: AudioFocus; gain: AudioFocusGain }>> = {
  [AudioFocusType.GAIN]: { state: AudioFocus.GAIN, gain: 'gain' },
  [AudioFocusType.TRANSIENT_GAIN]: { state: AudioFocus.TRANSIENT_GAIN, gain: 'transient' },
  [AudioFocusType.TRANSIENT_GAIN_MAY_DUCK]: {
    state: AudioFocus.TRANSIENT_GAIN_GUIDANCE_ONLY,
    gain: 'transientMayDuck',
  },
};

/** After a permanent loss the phone stops by itself, and its next request must be audible. */
const MEDIA_VOLUMES: Record<AudioFocusChange, number> = {
  gain: 1,
  loss: 1,
  transientLoss: 0,
  transientLossCanDuck: DUCKED_VOLUME,
};

type Dependencies = {
  /** Sends on the control channel. */
  send: SendMessage;
  transport: Pick<
    ProjectionTransport,
    'requestAudioFocus' | 'abandonAudioFocus' | 'setChannelVolume'
  >;
  /** False when media and guidance play on the phone, which leaves Android's focus untouched. */
  isPlayingOnDevice(): boolean;
  onWarning(warning: string): void;
};

export type AudioFocusController = {
  handlePhoneRequest(requestType: AudioFocusType): void;
  handleAndroidChange(change: AudioFocusChange): void;
  handleActiveChange(channel: AudioChannel, isActive: boolean): void;
};

/** Relays audio focus between the phone and Android, and ducks media. Guidance is never ducked. */
export function createAudioFocusController({
  send,
  transport,
  isPlayingOnDevice,
  onWarning,
}: Dependencies): AudioFocusController {
  let heldGain: AudioFocusGain | null = null;
  let androidFocus: AudioFocusChange = 'gain';
  let isGuidanceActive = false;
  let mediaVolume = 1;

  function sendState(state: AudioFocus, unsolicited: boolean) {
    send(ControlMessageId.AUDIO_FOCUS_STATE, AudioFocusStateSchema, { state, unsolicited });
  }

  function updateMediaVolume() {
    const volume = Math.min(MEDIA_VOLUMES[androidFocus], isGuidanceActive ? DUCKED_VOLUME : 1);
    if (volume === mediaVolume) return;
    mediaVolume = volume;
    transport.setChannelVolume(CHANNEL_IDS.media, volume);
  }

  function setAndroidFocus(change: AudioFocusChange) {
    androidFocus = change;
    updateMediaVolume();
  }

  function requestAndroidFocus(gain: AudioFocusGain) {
    // Replacing permanent focus with a transient one would let the previous player resume.
    if (heldGain === 'gain' && gain !== 'gain') return;
    heldGain = gain;
    setAndroidFocus('gain');
    transport
      .requestAudioFocus(gain)
      .catch(() => false)
      .then((isGranted) => {
        if (!isGranted) onWarning(`Android refused audio focus with gain=${gain}`);
      });
  }

  function abandonAndroidFocus() {
    if (heldGain === null) return;
    heldGain = null;
    setAndroidFocus('gain');
    transport.abandonAudioFocus();
  }

  return {
    handlePhoneRequest(requestType) {
      // The reply never waits for Android: without a prompt grant the phone keeps the audio.
      const grant = GRANTS[requestType];
      if (grant) {
        sendState(grant.state, false);
        if (isPlayingOnDevice()) requestAndroidFocus(grant.gain);
      } else if (requestType === AudioFocusType.RELEASE) {
        sendState(AudioFocus.LOSS, false);
        abandonAndroidFocus();
      }
    },
    handleAndroidChange(change) {
      if (heldGain === null) return;
      setAndroidFocus(change);
      if (change === 'loss') {
        sendState(AudioFocus.LOSS, true);
        abandonAndroidFocus();
      }
    },
    handleActiveChange(channel, isActive) {
      if (channel !== 'guidance') return;
      isGuidanceActive = isActive;
      updateMediaVolume();
    },
  };
}
