import { isBrowser, waitUntil } from './page';

/** Types into the text field with `testID`, once it exists. On a device this is left to the user. */
export async function typeText(testID: string, text: string) {
  if (!isBrowser) return;
  const findField = () => document.querySelector<HTMLInputElement>(`[data-testid="${testID}"]`);
  await waitUntil(() => findField() !== null);
  findField()?.focus();
  document.execCommand('insertText', false, text);
}
