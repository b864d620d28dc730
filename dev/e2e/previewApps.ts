export type Appearance = {
  theme: 'light' | 'dark';
  width: number;
  height: number;
  language: string;
  fontScale: number;
};

export type PreviewApp = {
  name: string;
  projectDirectory: string;
  minTargetSize: number;
  /** Each scenario is captured and fully audited in these. */
  appearances: [Appearance, ...Appearance[]];
  /** Each scenario's layout is also checked at this size in every language. */
  smallestAppearance: Appearance;
};

function createAppearance(
  theme: Appearance['theme'],
  width: number,
  height: number,
  language = 'en',
  fontScale = 1,
) {
  return { theme, width, height, language, fontScale };
}

export const HEAD_UNIT: PreviewApp = {
  name: 'head-unit',
  projectDirectory: 'dev',
  minTargetSize: 72,
  appearances: [
    createAppearance('dark', 800, 360),
    createAppearance('light', 800, 360),
    createAppearance('light', 640, 360, 'de', 1.3),
    createAppearance('dark', 915, 412, 'ar'),
    createAppearance('light', 1280, 800, 'ja'),
    createAppearance('dark', 800, 1280),
  ],
  smallestAppearance: createAppearance('dark', 640, 360, 'en', 1.3),
};

const COMPANION: PreviewApp = {
  name: 'companion',
  projectDirectory: 'dev/companion',
  minTargetSize: 48,
  appearances: [
    createAppearance('dark', 412, 915),
    createAppearance('light', 412, 915),
    createAppearance('light', 360, 640, 'de', 1.3),
    createAppearance('dark', 360, 800, 'ar'),
    createAppearance('light', 360, 800, 'ja'),
  ],
  smallestAppearance: createAppearance('dark', 360, 640, 'en', 1.3),
};

export const PREVIEW_APPS = [HEAD_UNIT, COMPANION];

export function formatAppearance({ theme, width, height, language, fontScale }: Appearance) {
  return `${width}x${height}-${theme}-${language}-${fontScale}`;
}
