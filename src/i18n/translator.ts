import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural';

import type { SystemLocale } from '@/types/system';

import { createFormatters, type Formatters } from './formatters';
import { LANGUAGES, selectLanguage, type LanguageCode } from './languages';
import type englishMessages from './locales/en.json';

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = KeyPaths<typeof englishMessages>;

/** `values.count` selects the plural form. Numbers are formatted as integers for the locale. */
type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export type Translator = Formatters & { language: LanguageCode; isRtl: boolean; t: Translate };

/** `chosenLanguage` null follows the system. */
export function createTranslator(chosenLanguage: string | null, system: SystemLocale): Translator {
  const language = selectLanguage([chosenLanguage ?? '', ...system.languageTags]);
  const formatters = createFormatters(language, system);

  const i18n = new I18n({ [language]: LANGUAGES[language].loadMessages() }, { locale: language });
  i18n.pluralization.register(language, (_i18n, count) => [pluralRules[language](count)]);
  // One pass: the default would also expand a placeholder that occurs in a phone's name.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value: unknown = values[name];
      return typeof value === 'number' ? formatters.formatNumber(value) : String(value);
    });

  return {
    ...formatters,
    language,
    isRtl: language === 'ar',
    t: (key, values) => i18n.t(key, values),
  };
}
