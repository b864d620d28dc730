import { computeVideoLayout, mapToContentFraction } from '@/services/projection/videoLayout';
import type { Point, ProjectionControls, Size } from '@/types/projection';

/** `content` is the expected size of the 720p content on a screen of `view`. */
export const SCREEN_SHAPES = [
  { name: '20:9', view: { width: 2400, height: 1080 }, content: { width: 1280, height: 576 } },
  { name: '16:10', view: { width: 1920, height: 1200 }, content: { width: 1152, height: 720 } },
  { name: '8:3', view: { width: 1920, height: 720 }, content: { width: 1280, height: 480 } },
  { name: '4:3', view: { width: 2048, height: 1536 }, content: { width: 960, height: 720 } },
];

function listCornersAndCenter({ width, height }: Size): Point[] {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: 0, y: height },
    { x: width, y: height },
    { x: width / 2, y: height / 2 },
  ];
}

/** Taps through the layout functions, as the Projection screen does. Sends 10 touch events. */
export function tapCornersAndCenter(controls: ProjectionControls, view: Size) {
  const { videoGeometry } = controls.getProjectionState();
  if (!videoGeometry) throw new Error('The session has no video geometry');
  const layout = computeVideoLayout(videoGeometry, view);
  for (const viewPoint of listCornersAndCenter(view)) {
    const fraction = mapToContentFraction(layout, viewPoint);
    controls.sendTouch({ phase: 'down', pointerId: 0, ...fraction });
    controls.sendTouch({ phase: 'up', pointerId: 0, ...fraction });
  }
}

/** The largest distance of the 10 received events from the corners and centre of `content`. */
export function getMaxTapErrorPx(touches: readonly { pointers: Point[] }[], content: Size) {
  const expectedPoints = listCornersAndCenter(content).flatMap((point) => [point, point]);
  const errorsPx = expectedPoints.map(({ x, y }, index) => {
    const pointer = touches[index]?.pointers[0];
    return pointer ? Math.hypot(pointer.x - x, pointer.y - y) : Infinity;
  });
  return Math.max(...errorsPx);
}
