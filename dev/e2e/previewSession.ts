import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { chromium } from 'playwright-core';

import { findChromium } from '../native/tools';

import { openScenario } from './openScenario';
import type { PreviewApp } from './previewApps';

const SERVER_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

async function startDevServer(projectDirectory: string) {
  const port = await findFreePort();
  const serverUrl = `http://localhost:${port}`;
  const expoArguments = ['start', projectDirectory, '--localhost', '--port', String(port)];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'ignore',
  });
  process.once('exit', () => server.kill());

  for (let elapsedMs = 0; elapsedMs < SERVER_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const response = await fetch(`${serverUrl}/status`).catch(() => null);
    if (response?.ok) return { serverUrl, stopServer: () => server.kill() };
    await setTimeout(POLL_INTERVAL_MS);
  }
  server.kill();
  throw new Error(
    `"expo ${expoArguments.join(' ')}" did not answer within ${SERVER_TIMEOUT_MS} ms.`,
  );
}

/** Starts `app`'s dev server and Chromium. `SCENARIOS` is a pattern that selects scenarios by name. */
export async function startPreviewSession(app: PreviewApp) {
  const executablePath = findChromium();
  const { serverUrl, stopServer } = await startDevServer(app.projectDirectory);
  const browser = await chromium.launch({ executablePath });
  const openPage = (scenarioName: string) =>
    openScenario(browser, serverUrl, scenarioName, app.appearances[0]);

  async function stopSession() {
    await browser.close();
    stopServer();
  }

  try {
    const { page } = await openPage('');
    const allNames = await page.evaluate(() => window.preview?.scenarioNames ?? []);
    await page.close();
    const pattern = new RegExp(process.env.SCENARIOS ?? '');
    return { scenarioNames: allNames.filter((name) => pattern.test(name)), openPage, stopSession };
  } catch (error) {
    await stopSession();
    throw error;
  }
}
