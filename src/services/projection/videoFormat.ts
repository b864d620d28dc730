import { create } from '@bufbuild/protobuf';

import type { ControlSize, Size, VideoGeometry, VideoResolution } from '@/types/projection';

import { Codec, FrameRate, Resolution, type VideoFormat, VideoFormatSchema } from './proto';

const FRAMES: Record<VideoResolution, { resolution: Resolution; size: Size }> = {
  '480p': { resolution: Resolution.LANDSCAPE_480P, size: { width: 800, height: 480 } },
  '720p': { resolution: Resolution.LANDSCAPE_720P, size: { width: 1280, height: 720 } },
  '1080p': { resolution: Resolution.LANDSCAPE_1080P, size: { width: 1920, height: 1080 } },
};

const MARGIN_ALIGNMENT_PX = 4;
const BASELINE_DENSITY_DPI = 160;
const SQUARE_PIXEL_ASPECT_E4 = 10_000;
/** The smallest display that the phone lays out correctly. */
const MINIMUM_CONTENT_SIZE_DP: Size = { width: 748, height: 450 };
/** Fractions of the maximum density. `small` gives a 19.5:9 screen the two-pane layout. */
const DENSITY_FRACTIONS: Record<ControlSize, number> = { small: 0.75, medium: 0.875, large: 1 };

function alignMargin(marginPx: number) {
  return Math.max(0, Math.round(marginPx / MARGIN_ALIGNMENT_PX) * MARGIN_ALIGNMENT_PX);
}

/** Gives the content the aspect ratio of `screenSizePx` in landscape. */
export function computeVideoGeometry(
  screenSizePx: Size,
  resolution: VideoResolution,
): VideoGeometry {
  const frame = FRAMES[resolution].size;
  const aspectRatio =
    Math.max(screenSizePx.width, screenSizePx.height) /
    Math.min(screenSizePx.width, screenSizePx.height);
  return {
    frame,
    content: {
      width: frame.width - alignMargin(frame.width - frame.height * aspectRatio),
      height: frame.height - alignMargin(frame.height - frame.width / aspectRatio),
    },
  };
}

function computeDensityDpi(content: Size, controlSize: ControlSize) {
  const maximumScale = Math.min(
    content.width / MINIMUM_CONTENT_SIZE_DP.width,
    content.height / MINIMUM_CONTENT_SIZE_DP.height,
  );
  return Math.floor(BASELINE_DENSITY_DPI * maximumScale * DENSITY_FRACTIONS[controlSize]);
}

export function createVideoFormat(
  screenSizePx: Size,
  resolution: VideoResolution,
  controlSize: ControlSize,
): VideoFormat {
  const { frame, content } = computeVideoGeometry(screenSizePx, resolution);
  return create(VideoFormatSchema, {
    resolution: FRAMES[resolution].resolution,
    frameRate: FrameRate.FPS_30,
    marginWidth: frame.width - content.width,
    marginHeight: frame.height - content.height,
    density: computeDensityDpi(content, controlSize),
    pixelAspectE4: SQUARE_PIXEL_ASPECT_E4,
    codec: Codec.H264_BASELINE,
  });
}
