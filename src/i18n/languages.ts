import type { Dict } from 'i18n-js';

type Language = { nativeName: string; loadMessages(): Dict };

export const LANGUAGES = {
  en: { nativeName: 'English', loadMessages: () => require('./locales/en.json') },
  de: { nativeName: 'Deutsch', loadMessages: () => require('./locales/de.json') },
  fr: { nativeName: 'Français', loadMessages: () => require('./locales/fr.json') },
  es: { nativeName: 'Español', loadMessages: () => require('./locales/es.json') },
  it: { nativeName: 'Italiano', loadMessages: () => require('./locales/it.json') },
  pt: { nativeName: 'Português', loadMessages: () => require('./locales/pt.json') },
  nl: { nativeName: 'Nederlands', loadMessages: () => require('./locales/nl.json') },
  pl: { nativeName: 'Polski', loadMessages: () => require('./locales/pl.json') },
  cs: { nativeName: 'Čeština', loadMessages: () => require('./locales/cs.json') },
  sv: { nativeName: 'Svenska', loadMessages: () => require('./locales/sv.json') },
  tr: { nativeName: 'Türkçe', loadMessages: () => require('./locales/tr.json') },
  ru: { nativeName: 'Русский', loadMessages: () => require('./locales/ru.json') },
  uk: { nativeName: 'Українська', loadMessages: () => require('./locales/uk.json') },
  ar: { nativeName: 'العربية', loadMessages: () => require('./locales/ar.json') },
  hi: { nativeName: 'हिन्दी', loadMessages: () => require('./locales/hi.json') },
  id: { nativeName: 'Bahasa Indonesia', loadMessages: () => require('./locales/id.json') },
  vi: { nativeName: 'Tiếng Việt', loadMessages: () => require('./locales/vi.json') },
  ja: { nativeName: '日本語', loadMessages: () => require('./locales/ja.json') },
  ko: { nativeName: '한국어', loadMessages: () => require('./locales/ko.json') },
  zh: { nativeName: '简体中文', loadMessages: () => require('./locales/zh.json') },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): LanguageCode {
  for (const languageTag of languageTags) {
    const language = LANGUAGE_CODES.find((code) => code === languageTag.split('-')[0]);
    if (language) return language;
  }
  return 'en';
}
