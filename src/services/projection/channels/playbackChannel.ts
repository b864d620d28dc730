import { shallow } from 'zustand/vanilla/shallow';

import type { Playback } from '@/types/projection';

import { decodeMessage, normalizeText } from '../messageCodec';
import type { ProjectionStatus } from '../projectionStatus';
import { PlaybackMessageId, PlaybackStateSchema, PlayState, TrackMetadataSchema } from '../proto';

import type { Channel } from './channel';

const INITIAL_PLAYBACK: Playback = { state: 'stopped', title: null, artist: null };

const PLAY_STATES: Partial<Record<number, Playback['state']>> = {
  [PlayState.STOPPED]: 'stopped',
  [PlayState.PLAYING]: 'playing',
  [PlayState.PAUSED]: 'paused',
};

export function createPlaybackChannel(status: ProjectionStatus): Channel {
  function updatePlayback(changes: Partial<Playback>) {
    const currentPlayback = status.observers.getProjectionState().playback;
    const playback = { ...(currentPlayback ?? INITIAL_PLAYBACK), ...changes };
    // The phone repeats its state with each new position, which must not render screens again.
    if (!shallow(playback, currentPlayback)) status.update({ playback });
  }

  return {
    handlers: {
      [PlaybackMessageId.PLAYBACK_STATE](payload) {
        const state = PLAY_STATES[decodeMessage(PlaybackStateSchema, payload).state];
        if (state) updatePlayback({ state });
      },
      [PlaybackMessageId.TRACK_METADATA](payload) {
        const { title, artist } = decodeMessage(TrackMetadataSchema, payload);
        updatePlayback({ title: normalizeText(title), artist: normalizeText(artist) });
      },
    },
    reset: () => status.update({ playback: null }),
  };
}
