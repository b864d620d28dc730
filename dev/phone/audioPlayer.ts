import type { SendMessage } from '@/services/projection/channels/channel';
import {
  AudioFocus,
  AudioFocusRequestSchema,
  AudioFocusStateSchema,
  AudioFocusType,
  ControlMessageId,
} from '@/services/projection/proto';
import type { AudioChannel } from '@/types/projection';

import type { MediaStream } from './mediaStream';
import { checkRule, decodeStrictly } from './strictDecoding';
import type { MediaClip, PhoneRecord } from './types';

const FOCUS_EXCHANGES = {
  media: { requestType: AudioFocusType.GAIN, expectedState: AudioFocus.GAIN },
  system: { requestType: AudioFocusType.TRANSIENT_GAIN, expectedState: AudioFocus.TRANSIENT_GAIN },
  guidance: {
    requestType: AudioFocusType.TRANSIENT_GAIN_MAY_DUCK,
    expectedState: AudioFocus.TRANSIENT_GAIN_GUIDANCE_ONLY,
  },
  release: { requestType: AudioFocusType.RELEASE, expectedState: AudioFocus.LOSS },
};

const EMPTY_CLIP: MediaClip = { packets: [], intervalMs: 0 };

/** Asks for audio focus before it plays, and releases it after the last stream. */
export function createAudioPlayer(sendControl: SendMessage, record: PhoneRecord) {
  const streams = new Map<AudioChannel, MediaStream>();
  const pendingRequests: { expectedState: AudioFocus; onReply?: () => void }[] = [];

  function requestFocus(purpose: keyof typeof FOCUS_EXCHANGES, onReply?: () => void) {
    const { requestType, expectedState } = FOCUS_EXCHANGES[purpose];
    pendingRequests.push({ expectedState, onReply });
    sendControl(ControlMessageId.AUDIO_FOCUS_REQUEST, AudioFocusRequestSchema, { requestType });
  }

  return {
    addStream: (channel: AudioChannel, stream: MediaStream) => streams.set(channel, stream),

    handleFocusState(payload: Uint8Array) {
      const { state, unsolicited } = decodeStrictly(AudioFocusStateSchema, payload);
      record.audioFocusStates.push({ state, unsolicited });
      if (unsolicited) {
        if (state === AudioFocus.LOSS) streams.forEach((stream) => stream.stop());
        return;
      }
      const request = pendingRequests.shift();
      checkRule(request?.expectedState === state, `Unexpected AudioFocusState with state=${state}`);
      request.onReply?.();
    },

    /** Without a sink for `channel` the audio stays on the phone, and nothing is sent. */
    playAudio(channel: AudioChannel, clip = EMPTY_CLIP) {
      const stream = streams.get(channel);
      if (stream) requestFocus(channel, () => stream.start(clip, 0));
    },

    stopAudio(channel: AudioChannel) {
      if (!record.streams[channel].isStarted) return;
      streams.get(channel)?.stop();
      const isPlaying = [...streams.keys()].some((name) => record.streams[name].isStarted);
      if (!isPlaying) requestFocus('release');
    },
  };
}
