import type { Browser, Page } from 'playwright-core';

import { emulateAndroidText } from './emulateAndroidText';
import type { Appearance } from './previewApps';

/** The first load also bundles the app. */
const LOAD_TIMEOUT_MS = 300_000;
const READY_TIMEOUT_MS = 90_000;
/** Lets sensor filters and gauges reach their values. */
const SETTLE_DURATION_MS = 500;

/** Opens a scenario. `problems` collects console errors and requests that leave `serverUrl`. */
export async function openScenario(
  browser: Browser,
  serverUrl: string,
  scenarioName: string,
  appearance: Appearance,
) {
  const page = await browser.newPage({
    viewport: appearance,
    colorScheme: appearance.theme,
    reducedMotion: 'reduce',
    timezoneId: 'Europe/Berlin',
  });
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  await page.route(
    (url) => url.origin !== serverUrl,
    (route) => {
      problems.push(`External request: ${route.request().url()}`);
      return route.abort();
    },
  );
  // tsx wraps named functions in this helper, which the functions passed to `evaluate` then need.
  await page.addInitScript('globalThis.__name = (target) => target;');

  const query = new URLSearchParams({ scenario: scenarioName, language: appearance.language });
  try {
    await page.goto(`${serverUrl}/?${query}`, { timeout: LOAD_TIMEOUT_MS });
    await page.waitForFunction(() => window.preview, null, { timeout: READY_TIMEOUT_MS });
  } catch (cause) {
    await page.close();
    throw new Error(`Scenario "${scenarioName}" did not load. ${problems.join(' ')}`, { cause });
  }
  return { page, problems };
}

export async function pauseScenario(page: Page) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.evaluate(() => window.preview?.pauseClock());
}

async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // `onLayout` reports after one frame and a timeout, and its result renders in the next frame.
    for (let frameCount = 0; frameCount < 4; frameCount += 1)
      await new Promise(requestAnimationFrame);
  });
}

export async function applyAppearance(page: Page, appearance: Appearance) {
  await page.emulateMedia({ colorScheme: appearance.theme });
  // `useColorScheme` misses the change if its component renders before the browser reports it.
  await waitForLayout(page);
  await page.setViewportSize(appearance);
  await page.evaluate((language) => window.preview?.setLanguage(language), appearance.language);
  // Twice: larger text changes the layout, and a screen can respond with other sizes.
  for (let pass = 0; pass < 2; pass += 1) {
    await waitForLayout(page);
    await page.evaluate(emulateAndroidText, appearance.fontScale);
  }
}
