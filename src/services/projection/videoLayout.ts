import type { Point, Size, VideoGeometry } from '@/types/projection';
import { clamp } from '@/utils/clamp';

type Rectangle = Size & { left: number; top: number };

type VideoLayout = {
  /** The visible content, relative to the view. It must clip its children. */
  viewport: Rectangle;
  /** The whole encoded frame, relative to `viewport`. Its margins lie outside `viewport`. */
  surface: Rectangle;
};

function centerWithin(container: Size, size: Size, scale: number): Rectangle {
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    left: (container.width - width) / 2,
    top: (container.height - height) / 2,
    width,
    height,
  };
}

/** Fits the content into `view` with one scale for both axes. The result is in `view`'s unit. */
export function computeVideoLayout({ frame, content }: VideoGeometry, view: Size): VideoLayout {
  const scale = Math.min(view.width / content.width, view.height / content.height);
  const viewport = centerWithin(view, content, scale);
  return { viewport, surface: centerWithin(viewport, frame, scale) };
}

/** Maps `viewPoint` to fractions of the content. A point outside maps to the nearest edge. */
export function mapToContentFraction({ viewport }: VideoLayout, viewPoint: Point): Point {
  return {
    x: clamp((viewPoint.x - viewport.left) / viewport.width, 0, 1),
    y: clamp((viewPoint.y - viewport.top) / viewport.height, 0, 1),
  };
}
