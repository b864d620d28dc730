// Writes every scenario of both apps, in each appearance, to build/screenshots.
import { availableParallelism } from 'node:os';

import { findChromium, runMain } from '../native/tools';

import { applyAppearance, pauseScenario } from './openScenario';
import { formatAppearance, PREVIEW_APPS, type PreviewApp } from './previewApps';
import { startPreviewSession } from './previewSession';

const OUTPUT_DIRECTORY = 'build/screenshots';

async function captureApp(app: PreviewApp) {
  const session = await startPreviewSession(app);
  const pendingNames = session.scenarioNames.values();

  async function capturePendingScenarios() {
    for (const scenarioName of pendingNames) {
      const { page } = await session.openPage(scenarioName);
      await pauseScenario(page);
      for (const appearance of app.appearances) {
        await applyAppearance(page, appearance);
        const directory = `${OUTPUT_DIRECTORY}/${app.name}/${formatAppearance(appearance)}`;
        await page.screenshot({ path: `${directory}/${scenarioName}.png` });
      }
      await page.close();
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, capturePendingScenarios));
  await session.stopSession();
  console.log(
    `Wrote ${session.scenarioNames.length} scenarios to ${OUTPUT_DIRECTORY}/${app.name}.`,
  );
}

async function captureApps() {
  for (const app of PREVIEW_APPS) await captureApp(app);
}

runMain(() => {
  findChromium();
  void captureApps();
});
