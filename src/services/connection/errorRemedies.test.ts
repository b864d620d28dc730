import en from '@/i18n/locales/en.json';
import { CONNECTION_ERROR_CODES, CONNECTION_STAGES } from '@/types/connection';

import { ERROR_REMEDIES } from './errorRemedies';

it.each(CONNECTION_ERROR_CODES)('has a title, a remedy and an action label for %s', (code) => {
  const text = expect.stringMatching(/\w/);
  expect(en.connection.errors[code]).toEqual({ title: text, remedy: text });
  expect(en.connection.actions[ERROR_REMEDIES[code].action]).toEqual(text);
});

it('has a label for each stage', () => {
  expect(Object.keys(en.connection.stages)).toEqual(CONNECTION_STAGES);
});
