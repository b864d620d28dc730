import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser, type Page } from 'playwright-core';

import { emulateAndroidText } from './emulateAndroidText';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const READY_TIMEOUT_MS = 90_000;

export type PageOptions = {
  scenario: string;
  theme: 'light' | 'dark';
  width: number;
  height: number;
  language: string;
  fontScale: number;
};

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory: string) =>
    BROWSER_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}

/** Opens a scenario. `problems` collects console errors and requests that leave `serverUrl`. */
export async function openScenario(browser: Browser, serverUrl: string, options: PageOptions) {
  const { scenario, theme, width, height, language, fontScale } = options;
  const page = await browser.newPage({
    viewport: { width, height },
    colorScheme: theme,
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
  await page.goto(`${serverUrl}/?${new URLSearchParams({ scenario, theme, language })}`, {
    timeout: READY_TIMEOUT_MS,
  });
  await page
    .waitForSelector('html[data-scenarios]', { state: 'attached', timeout: READY_TIMEOUT_MS })
    .catch(async () => {
      await page.close();
      throw new Error(`Scenario "${scenario}" did not become ready. ${problems.join(' ')}`);
    });
  await settlePage(page, fontScale);
  return { page, problems };
}

const ANIMATION_DURATION_MS = 500;

export async function settlePage(page: Page, fontScale: number) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.evaluate(() => document.fonts.ready);
  await page.evaluate(emulateAndroidText, fontScale);
}
