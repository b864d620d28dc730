import { Asset } from 'expo-asset';

import { TEXT_FONT_FAMILY, VALUE_FONT_FAMILY } from '@/theme/metrics';

import type { PreviewControls } from './previewControls';

const POLL_INTERVAL_MS = 20;

const FONTS = [
  {
    family: TEXT_FONT_FAMILY,
    weight: '500',
    source: require('../../assets/fonts/Inter-Medium.ttf'),
  },
  {
    family: TEXT_FONT_FAMILY,
    weight: '800',
    source: require('../../assets/fonts/Inter-ExtraBold.ttf'),
  },
  {
    family: TEXT_FONT_FAMILY,
    weight: '900',
    source: require('../../assets/fonts/Inter-Black.ttf'),
  },
  {
    family: VALUE_FONT_FAMILY,
    weight: '700',
    source: require('../../assets/fonts/BarlowSemiCondensed-Bold.ttf'),
  },
];

/** False in a development build. */
export const isBrowser = typeof document !== 'undefined';

export async function waitUntil(isSatisfied: () => boolean) {
  while (!isSatisfied()) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}

/** An Android build embeds these fonts; a browser has to load them. */
export async function loadFonts() {
  const fontFaces = FONTS.map(
    ({ family, weight, source }) =>
      new FontFace(family, `url("${Asset.fromModule(source).uri}")`, { weight }),
  );
  for (const fontFace of await Promise.all(fontFaces.map((face) => face.load()))) {
    document.fonts.add(fontFace);
  }
}

export async function clickControls(testIds: readonly string[]) {
  for (const testId of testIds) {
    const findControl = () =>
      [...document.querySelectorAll<HTMLElement>(`[data-testid="${testId}"]`)].find((element) =>
        element.checkVisibility(),
      );
    await waitUntil(() => findControl() !== undefined);
    findControl()?.click();
  }
}

/** Tells the screenshot and end-to-end runners that the scenario is showing. */
export function exposePreviewControls(controls: PreviewControls) {
  window.preview = controls;
}
