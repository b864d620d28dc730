import { createVideoFormat } from './videoFormat';

const PHONE_SCREEN = { width: 2340, height: 1080 };
const TABLET_SCREEN = { width: 1920, height: 1200 };

it.each([
  [PHONE_SCREEN, '720p', { marginWidth: 0, marginHeight: 128, density: 210 }],
  [PHONE_SCREEN, '1080p', { marginWidth: 0, marginHeight: 192, density: 315 }],
  [TABLET_SCREEN, '720p', { marginWidth: 128, marginHeight: 0, density: 246 }],
  [TABLET_SCREEN, '1080p', { marginWidth: 192, marginHeight: 0, density: 369 }],
] as const)(
  'computes the margins and maximum density for %j at %s',
  (screen, resolution, expected) => {
    expect(createVideoFormat(screen, resolution, 'large')).toMatchObject(expected);
  },
);

it('treats a screen size in portrait as landscape', () => {
  expect(createVideoFormat({ width: 1080, height: 2340 }, '720p', 'large')).toEqual(
    createVideoFormat(PHONE_SCREEN, '720p', 'large'),
  );
});

it('gives a 19.5:9 screen the 1240 dp of the two-pane layout with small controls', () => {
  const { density } = createVideoFormat(PHONE_SCREEN, '720p', 'small');

  expect((1280 * 160) / density).toBeGreaterThanOrEqual(1240);
});
