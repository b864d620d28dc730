import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleService } from '@/types/system';

export function createLocaleService(): LocaleService {
  return {
    getSystemLocale() {
      const locales = getLocales();
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        regionCode: locales[0].regionCode,
        uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
      };
    },
  };
}
