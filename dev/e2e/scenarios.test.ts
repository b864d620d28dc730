import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { test } from 'node:test';

import axe from 'axe-core';

import { LANGUAGE_CODES } from '@/i18n/languages';

import { findLayoutProblems } from './findLayoutProblems';
import { applyAppearance, pauseScenario } from './openScenario';
import { formatAppearance, PREVIEW_APPS } from './previewApps';
import { startPreviewSession } from './previewSession';

/** Rules about the HTML document, which an Android app does not have. */
const DOCUMENT_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];

async function findAccessibilityProblems(page) {
  const { violations } = await page.evaluate((options) => window.axe.run(options), {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    rules: Object.fromEntries(DOCUMENT_RULES.map((id) => [id, { enabled: false }])),
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
    ),
  );
}

async function auditScenario(app, session, scenarioName) {
  const { page, problems } = await session.openPage(scenarioName);
  const languageAppearances = LANGUAGE_CODES.map((language) => ({
    ...app.smallestAppearance,
    language,
  }));
  await pauseScenario(page);
  await page.evaluate(axe.source);

  for (const [index, appearance] of [...app.appearances, ...languageAppearances].entries()) {
    await applyAppearance(page, appearance);
    const found = await page.evaluate(findLayoutProblems, app.minTargetSize);
    // The first two appearances are the two themes.
    if (index < 2) found.push(...(await findAccessibilityProblems(page)));
    problems.push(...found.map((problem) => `${formatAppearance(appearance)}: ${problem}`));
  }
  await page.close();
  // The crash scenario throws on purpose, and React reports that.
  return problems.filter((problem) => !problem.includes('Simulated render failure'));
}

for (const app of PREVIEW_APPS) {
  test(`${app.name} scenarios`, { concurrency: availableParallelism() }, async (context) => {
    const session = await startPreviewSession(app);
    context.after(session.stopSession);

    await Promise.all(
      session.scenarioNames.map((scenarioName) =>
        context.test(
          `${scenarioName} has no layout, accessibility or console problem`,
          async () => {
            const problems = await auditScenario(app, session, scenarioName);
            assert.equal(problems.length, 0, problems.join('\n'));
          },
        ),
      ),
    );
  });
}
