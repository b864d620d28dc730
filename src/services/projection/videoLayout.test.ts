import * as fc from 'fast-check';

import { getFuzzRunCount } from '../../../test/fuzz';

import { computeVideoGeometry } from './videoFormat';
import { computeVideoLayout, mapToContentFraction } from './videoLayout';

const GEOMETRY = { frame: { width: 1280, height: 720 }, content: { width: 1280, height: 592 } };

it('clips the margins when the view has the aspect ratio of the content', () => {
  expect(computeVideoLayout(GEOMETRY, { width: 640, height: 296 })).toEqual({
    viewport: { left: 0, top: 0, width: 640, height: 296 },
    surface: { left: 0, top: -32, width: 640, height: 360 },
  });
});

it('letterboxes the content in a taller view', () => {
  const { viewport } = computeVideoLayout(GEOMETRY, { width: 640, height: 480 });

  expect(viewport).toEqual({ left: 0, top: 92, width: 640, height: 296 });
});

it('maps a point in the letterbox to the nearest edge of the content', () => {
  const layout = computeVideoLayout(GEOMETRY, { width: 640, height: 480 });

  expect(mapToContentFraction(layout, { x: 160, y: 10 })).toEqual({ x: 0.25, y: 0 });
});

it('field case 3: never stretches the video, and fits it to the view', () => {
  const length = fc.integer({ min: 200, max: 4000 });
  const size = fc.record({ width: length, height: length });

  fc.assert(
    fc.property(size, size, (screen, view) => {
      const { viewport, surface } = computeVideoLayout(computeVideoGeometry(screen, '720p'), view);

      expect(surface.width / surface.height).toBeCloseTo(1280 / 720);
      expect(Math.min(viewport.left, viewport.top)).toBeCloseTo(0);
    }),
    { seed: 3, numRuns: getFuzzRunCount() },
  );
});
