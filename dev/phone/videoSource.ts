import {
  Codec,
  MediaMessageId,
  VideoFocus,
  VideoFocusStateSchema,
  type VideoFormat,
} from '@/services/projection/proto';
import type { Size } from '@/types/projection';

import { createMediaStream } from './mediaStream';
import { getContentSize } from './serviceRules';
import { checkRule, decodeStrictly } from './strictDecoding';
import type { ChannelContext, MediaClip, PhoneChannel } from './types';

type Options = { formats: readonly VideoFormat[]; preferredFormatIndex: number; clip: MediaClip };

export type VideoSource = PhoneChannel & { getContentSize(): Size };

/** Like a real phone, it starts the clip, and so sends a key frame, only when it gains focus. */
export function createVideoSource(
  context: ChannelContext,
  { formats, preferredFormatIndex, clip }: Options,
): VideoSource {
  const { record } = context;
  const stream = createMediaStream(context, Codec.H264_BASELINE, record.streams.video);

  function selectFormatIndex() {
    const formatIndices = stream.getFormatIndices();
    const formatIndex = formatIndices.includes(preferredFormatIndex)
      ? preferredFormatIndex
      : formatIndices[0];
    checkRule(formatIndex !== undefined, 'Video is used before its MediaConfig');
    return formatIndex;
  }

  return {
    onOpen: stream.onOpen,
    handlers: {
      ...stream.handlers,
      [MediaMessageId.VIDEO_FOCUS_STATE](payload) {
        const { mode, unsolicited } = decodeStrictly(VideoFocusStateSchema, payload);
        record.videoFocusStates.push({ mode, unsolicited });
        if (mode !== VideoFocus.PROJECTED) stream.stop();
        else if (!record.streams.video.isStarted) stream.start(clip, selectFormatIndex());
      },
    },
    getContentSize() {
      const format = formats[selectFormatIndex()];
      checkRule(format, 'MediaConfig names a video format that was not advertised');
      return getContentSize(format);
    },
  };
}
