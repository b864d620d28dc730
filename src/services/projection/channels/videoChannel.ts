import type { Clock } from '@/types/clock';
import type { VideoGeometry } from '@/types/projection';
import type { KeyFrameCause } from '@/types/transport';

import { decodeMessage } from '../messageCodec';
import type { ProjectionStatus } from '../projectionStatus';
import {
  MediaConfigSchema,
  MediaMessageId,
  MediaStartSchema,
  SinkState,
  VideoFocus,
  VideoFocusRequestSchema,
  VideoFocusStateSchema,
} from '../proto';

import type { Channel, SendMessage } from './channel';
import { createVideoFocusController } from './videoFocus';

const MAX_UNACKED_FRAME_COUNT = 12;
/** Frames are dropped under congestion, and a key frame requested at once would be dropped too. */
const RECOVERY_DELAYS_MS: Record<KeyFrameCause, number> = { decoderFault: 0, frameDropped: 2000 };

type Dependencies = {
  send: SendMessage;
  clock: Clock;
  status: ProjectionStatus;
  /** One per advertised format, in the advertised order. */
  geometries: readonly VideoGeometry[];
  /** Whether the session is not paused and a surface exists. */
  canShowVideo(): boolean;
  onSetup(): void;
  onFocusRelease(): void;
  onPauseRequest(): void;
};

export type VideoChannel = Channel & {
  hasFocus(): boolean;
  hasShownFrame(): boolean;
  /** Call when the result of `canShowVideo` may have changed. */
  updateFocus(): void;
  handleSurfaceChange(): void;
  handleFirstFrame(): void;
  handleKeyFrameNeeded(cause: KeyFrameCause): void;
};

export function createVideoChannel({
  send,
  clock,
  status,
  geometries,
  canShowVideo,
  ...listeners
}: Dependencies): VideoChannel {
  let isSetUp = false;
  let hasShownFrame = false;
  let hasRetriedFirstDecoder = false;

  const hideVideo = () => status.update({ isVideoVisible: false });

  const focus = createVideoFocusController({
    clock,
    canProject: () => isSetUp && canShowVideo(),
    sendFocus(isProjected, unsolicited) {
      const mode = isProjected ? VideoFocus.PROJECTED : VideoFocus.NATIVE;
      send(MediaMessageId.VIDEO_FOCUS_STATE, VideoFocusStateSchema, { mode, unsolicited });
    },
    onRelease() {
      listeners.onFocusRelease();
      hideVideo();
    },
  });

  return {
    handlers: {
      [MediaMessageId.MEDIA_SETUP]() {
        isSetUp = true;
        send(MediaMessageId.MEDIA_CONFIG, MediaConfigSchema, {
          state: SinkState.READY,
          maxUnacked: MAX_UNACKED_FRAME_COUNT,
          formatIndices: geometries.map((_, index) => index),
        });
        focus.announce();
        listeners.onSetup();
      },
      [MediaMessageId.MEDIA_START](payload) {
        const videoGeometry = geometries[decodeMessage(MediaStartSchema, payload).formatIndex];
        if (videoGeometry) status.update({ videoGeometry });
        focus.cancelScheduledCycle();
      },
      [MediaMessageId.MEDIA_STOP]: hideVideo,
      [MediaMessageId.VIDEO_FOCUS_REQUEST](payload) {
        const { mode } = decodeMessage(VideoFocusRequestSchema, payload);
        if (mode === VideoFocus.PROJECTED || mode === VideoFocus.PROJECTED_WITHOUT_INPUT) {
          focus.answerGrantRequest();
        } else if (mode === VideoFocus.NATIVE || mode === VideoFocus.NATIVE_TRANSIENT) {
          focus.answerReleaseRequest();
          listeners.onPauseRequest();
        }
      },
    },
    reset() {
      isSetUp = false;
      focus.reset();
      hideVideo();
    },
    hasFocus: focus.hasFocus,
    hasShownFrame: () => hasShownFrame,
    updateFocus: focus.update,
    // A surface that replaces another one needs a key frame, so `update` is not sufficient.
    handleSurfaceChange: focus.cycle,
    handleFirstFrame() {
      hasShownFrame = true;
      focus.cancelScheduledCycle();
      if (focus.hasFocus()) status.update({ isVideoVisible: true });
    },
    handleKeyFrameNeeded(cause) {
      // The software decoder takes over at the second fault without a frame. If the first one
      // counted towards the rate limit, such a device would start each session a minute late.
      if (cause === 'decoderFault' && !hasShownFrame && !hasRetriedFirstDecoder) {
        hasRetriedFirstDecoder = true;
        focus.cycle();
      } else {
        focus.scheduleCycle(RECOVERY_DELAYS_MS[cause]);
      }
      hideVideo();
    },
  };
}
