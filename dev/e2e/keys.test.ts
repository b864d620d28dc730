import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { LONG_PRESS_MS } from '@/services/input/remoteControl';

import { HEAD_UNIT } from './previewApps';
import { startPreviewSession } from './previewSession';

const MAX_KEY_PRESS_COUNT = 30;

let session;
before(async () => (session = await startPreviewSession(HEAD_UNIT)));
after(() => session.stopSession());

/** Moves the focus to `control` with the arrow keys alone, as a rider would, and presses Enter. */
async function activateByKeys(page, control) {
  await control.waitFor();
  for (let pressCount = 0; pressCount < MAX_KEY_PRESS_COUNT; pressCount += 1) {
    const key = await control.evaluate((element) => {
      if (element === document.activeElement) return 'Enter';
      const target = element.getBoundingClientRect();
      const origin = document.activeElement.getBoundingClientRect();
      if (target.left >= origin.right - 1) return 'ArrowRight';
      if (target.right <= origin.left + 1) return 'ArrowLeft';
      return target.top >= origin.top ? 'ArrowDown' : 'ArrowUp';
    });
    await page.keyboard.press(key);
    if (key === 'Enter') return;
  }
  assert.fail(`The focus did not reach ${control} within ${MAX_KEY_PRESS_COUNT} key presses.`);
}

async function openPausedHome(context) {
  const { page } = await session.openPage('home-paused');
  context.after(() => page.close());
  const activate = (name, role = 'button') =>
    activateByKeys(page, page.getByRole(role, { name: new RegExp(`^${name}`) }));
  const longPress = (key) => page.keyboard.press(key, { delay: LONG_PRESS_MS * 2 });
  return { page, activate, longPress };
}

test('field case 15: Home, Dashboard, Apps, Settings and Projection work by keys alone', async (context) => {
  const { page, activate, longPress } = await openPausedHome(context);

  await activate('Dashboard');
  await activate('Lean', 'tab');
  await page.getByText('Max left').waitFor();
  await activate('Home');

  await activate('Apps');
  await page.getByRole('textbox').waitFor();
  await page.keyboard.press('Escape');

  await activate('Settings');
  await activate('Light', 'radio');
  await page.getByRole('radio', { name: 'Light', checked: true }).waitFor();
  await page.keyboard.press('Escape');

  await activate('Projection');
  await page.getByTestId('edge-handle').waitFor();
  await page.keyboard.press('ArrowDown');
  await page.getByText('0 touches, 2 key events').waitFor();

  await longPress('Enter');
  await activate('Exit');
  await page.getByText('Idle').waitFor();
});

test('a focused control has a visible ring', async (context) => {
  const { page } = await openPausedHome(context);

  await page.keyboard.press('ArrowDown');

  await page.waitForFunction(() => getComputedStyle(document.activeElement).outlineWidth === '4px');
});

test('a click on the video reaches the phone', async (context) => {
  const { page, activate } = await openPausedHome(context);
  await activate('Resume');
  await page.getByTestId('edge-handle').waitFor();

  await page.mouse.click(400, 180);

  await page.getByText('2 touches, 0 key events').waitFor();
});
