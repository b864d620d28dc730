import { test } from 'node:test';

import { HEAD_UNIT } from './previewApps';
import { startPreviewSession } from './previewSession';

test('the default preview goes from the safety notice to a projection, and keeps the phone', async (context) => {
  const session = await startPreviewSession(HEAD_UNIT);
  context.after(session.stopSession);
  const { page } = await session.openPage('');

  await page.getByRole('button', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Open projection' }).click();
  await page.getByText('Simulated phone').waitFor();
  await page.reload();

  await page.getByText('Simulated phone').waitFor();
});
