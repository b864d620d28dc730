import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { chromium } from 'playwright-core';

import { findChromium } from '../native/tools';

import { findLayoutProblems } from './findLayoutProblems';

const createText = (style, text = 'Headlights on') =>
  `<div data-text="complete" style="${style}">${text}</div>`;

const CASES = [
  ['truncated text', createText('width: 40px; overflow: hidden; white-space: nowrap'), /^Clipped/],
  [
    'text that leaves its card',
    `<div style="height: 8px; background: red">${createText('')}</div>`,
    /^Clipped/,
  ],
  ['a broken word', createText('width: 40px; overflow-wrap: anywhere'), /^Word broken/],
  ['overlapping text', createText('') + createText('margin-top: -12px'), /overlaps/],
  ['a small font', createText('font-size: 12px'), /^Font below/],
  [
    'a small touch target',
    '<button style="width: 72px; height: 71px">Reset</button>',
    /^Touch target/,
  ],
];

let browser;
before(async () => (browser = await chromium.launch({ executablePath: findChromium() })));
after(() => browser.close());

for (const [description, html, expectedPattern] of CASES) {
  test(`the layout check reports ${description}`, async () => {
    const page = await browser.newPage();
    await page.setContent(`<script>__name = (target) => target</script>${html}`);

    assert.match((await page.evaluate(findLayoutProblems, 72)).join(), expectedPattern);
  });
}
