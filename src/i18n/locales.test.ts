import { LANGUAGE_CODES, LANGUAGES } from './languages';

const isPlural = (message) => typeof message.one === 'string' || typeof message.other === 'string';

/** Returns `[key, message]` pairs, where a message is a string or an object of plural forms. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, message]) =>
    typeof message === 'string' || isPlural(message)
      ? [[prefix + name, message]]
      : flattenMessages(message, `${prefix}${name}.`),
  );
}

const findPlaceholders = (text) => [...new Set(text.match(/%\{[^}]*\}?/g))].sort();

const englishMessages = new Map(flattenMessages(LANGUAGES.en.loadMessages()));

it('has 20 languages', () => {
  expect(LANGUAGE_CODES).toHaveLength(20);
});

describe.each(LANGUAGE_CODES)('locale %s', (language) => {
  const messages = flattenMessages(LANGUAGES[language].loadMessages());

  it('has exactly the English keys', () => {
    expect(messages.map(([key]) => key).sort()).toEqual([...englishMessages.keys()].sort());
  });

  it('has the English placeholders in every message', () => {
    const wrongKeys = messages.filter(([key, message]) => {
      const english = englishMessages.get(key);
      const expectedPlaceholders = findPlaceholders(english.other ?? english).join();
      const texts = typeof message === 'string' ? [message] : Object.values(message);
      return texts.some(
        (text) => text.trim() === '' || findPlaceholders(text).join() !== expectedPlaceholders,
      );
    });

    expect(wrongKeys).toEqual([]);
  });

  it('has every CLDR plural form', () => {
    const expectedForms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const incompleteKeys = messages.filter(
      ([key, message]) =>
        isPlural(englishMessages.get(key)) && expectedForms.some((form) => !message[form]),
    );

    expect(incompleteKeys).toEqual([]);
  });
});
