import { createStore } from 'zustand/vanilla';

import type { AudioChannel, ProjectionControls, ProjectionState } from '@/types/projection';
import type { Subscribe } from '@/utils/createEmitter';

export const INITIAL_PROJECTION_STATE: ProjectionState = {
  isVideoVisible: false,
  activeAudioChannels: [],
  videoGeometry: null,
  nextTurn: null,
  playback: null,
};

export type ProjectionStatus = {
  /** The read side, to be spread into `ProjectionControls`. */
  observers: Pick<
    ProjectionControls,
    'getProjectionState' | 'onProjectionStateChange' | 'onFrame' | 'onAudio'
  >;
  update(changes: Partial<ProjectionState>): void;
  setAudioActive(channel: AudioChannel, isActive: boolean): void;
  reset(): void;
};

/** Holds `ProjectionState` and derives the frame and audio events from its changes. */
export function createProjectionStatus(): ProjectionStatus {
  const store = createStore(() => INITIAL_PROJECTION_STATE);

  function observeFlag(selectFlag: (state: ProjectionState) => boolean): Subscribe<boolean> {
    return (listener) =>
      store.subscribe((state, previousState) => {
        if (selectFlag(state) !== selectFlag(previousState)) listener(selectFlag(state));
      });
  }

  return {
    observers: {
      getProjectionState: store.getState,
      onProjectionStateChange: (listener) => store.subscribe((state) => listener(state)),
      onFrame: observeFlag((state) => state.isVideoVisible),
      onAudio: (channel) => observeFlag((state) => state.activeAudioChannels.includes(channel)),
    },
    update: (changes) => store.setState(changes),
    setAudioActive(channel, isActive) {
      const otherChannels = store.getState().activeAudioChannels.filter((name) => name !== channel);
      store.setState({
        activeAudioChannels: isActive ? [...otherChannels, channel] : otherChannels,
      });
    },
    reset: () => store.setState(INITIAL_PROJECTION_STATE, true),
  };
}
