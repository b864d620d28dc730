import { createTranslator } from './translator';

const GERMAN_SYSTEM = { languageTags: ['de-DE'], regionCode: 'DE', uses24HourClock: true };
const US_SYSTEM = { languageTags: ['en-US'], regionCode: 'US', uses24HourClock: false };
const LOCAL_EVENING_MS = new Date(2027, 5, 12, 17, 42).getTime();

it('follows the first supported system language', () => {
  const system = { ...GERMAN_SYSTEM, languageTags: ['fi-FI', 'pt-BR', 'en-US'] };

  expect(createTranslator(null, system).language).toBe('pt');
});

it('falls back to English for an unsupported system language', () => {
  expect(createTranslator(null, { ...GERMAN_SYSTEM, languageTags: ['fi-FI'] }).language).toBe('en');
});

it('prefers the chosen language to the system language', () => {
  expect(createTranslator('ja', GERMAN_SYSTEM).language).toBe('ja');
});

it('leaves a placeholder inside a value as text', () => {
  const { t } = createTranslator(null, US_SYSTEM);

  expect(t('projection.retryMessage', { name: '%{seconds} $&', seconds: 5 })).toBe(
    'Looking for %{seconds} $&. Next try in 5 s.',
  );
});

it('formats numbers for the locale', () => {
  expect(createTranslator(null, GERMAN_SYSTEM).formatNumber(1284.56, 1)).toBe('1.284,6');
});

it('keeps Latin digits in Arabic', () => {
  expect(createTranslator('ar', { ...US_SYSTEM, regionCode: 'EG' }).formatNumber(87)).toBe('87');
});

it.each([
  ['NumberFormat', 'formatNumber'],
  ['DateTimeFormat', 'formatDate'],
] as const)('makes %s keep the language in a region without locale data', (className, method) => {
  const constructor = jest.spyOn(Intl, className);

  createTranslator('de', US_SYSTEM)[method](0);

  expect(constructor.mock.lastCall?.[1]).toMatchObject({ localeMatcher: 'lookup' });
  constructor.mockRestore();
});

it('formats a small negative value without a sign', () => {
  expect(createTranslator(null, US_SYSTEM).formatNumber(-0.004, 2)).toBe('0.00');
});

it.each([
  [GERMAN_SYSTEM, { digits: '17:42', dayPeriod: null }],
  [US_SYSTEM, { digits: '5:42', dayPeriod: 'PM' }],
])('follows the system clock format %#', (system, expectedParts) => {
  expect(createTranslator(null, system).formatTimeParts(LOCAL_EVENING_MS)).toEqual(expectedParts);
});

it('evaluates only the active language', () => {
  const loadFrench = jest.fn(() => ({}));

  jest.isolateModules(() => {
    jest.doMock('./locales/fr.json', loadFrench);
    jest.requireActual('./translator').createTranslator('de', GERMAN_SYSTEM);
  });

  expect(loadFrench).not.toHaveBeenCalled();
});
