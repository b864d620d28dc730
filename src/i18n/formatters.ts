import type { SystemLocale } from '@/types/system';

import type { LanguageCode } from './languages';

export type Formatters = {
  /** Rounds to exactly `fractionDigits` decimals (default 0). */
  formatNumber(value: number, fractionDigits?: number): string;
  /** "17:42" or "5:42 PM". */
  formatTime(epochMs: number): string;
  /** The time with its AM or PM apart, for a large clock. `dayPeriod` is null on a 24 h clock. */
  formatTimeParts(epochMs: number): { digits: string; dayPeriod: string | null };
  /** "Saturday 12 June". */
  formatDate(epochMs: number): string;
  /** "12 Jun 2027, 17:42". */
  formatDateTime(epochMs: number): string;
};

/**
 * Hermes's default matcher replaces a combination that Android does not list, such as de-US, with
 * the system locale. `lookup` drops the region instead.
 */
const MATCHER_OPTIONS = { localeMatcher: 'lookup' } as const;

/** Creating an Intl formatter takes milliseconds on Hermes, so each is created once, on first use. */
function createCache<Key, Value>(createValue: (key: Key) => Value) {
  const valuesByKey = new Map<Key, Value>();
  return (key: Key) => {
    const value = valuesByKey.get(key) ?? createValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}

export function createFormatters(language: LanguageCode, system: SystemLocale): Formatters {
  // Gauges and codes use Latin digits in every language, and so does the text around them.
  const region = system.regionCode ? `-${system.regionCode}` : '';
  const locale = `${language}${region}-u-nu-latn`;

  const timeOptions: Intl.DateTimeFormatOptions = system.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const optionsByStyle = {
    time: timeOptions,
    date: { weekday: 'long', day: 'numeric', month: 'long' },
    dateTime: { day: 'numeric', month: 'short', year: 'numeric', ...timeOptions },
  } as const;

  const getDateFormat = createCache(
    (style: keyof typeof optionsByStyle) =>
      new Intl.DateTimeFormat(locale, { ...MATCHER_OPTIONS, ...optionsByStyle[style] }),
  );
  const getNumberFormat = createCache(
    (digits: number) =>
      new Intl.NumberFormat(locale, {
        ...MATCHER_OPTIONS,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

  return {
    formatNumber(value, fractionDigits = 0) {
      // Intl prints a small negative value as "-0".
      const roundsToZero = Math.abs(value) < 0.5 * 10 ** -fractionDigits;
      return getNumberFormat(fractionDigits).format(roundsToZero ? 0 : value);
    },
    formatTime: (epochMs) => getDateFormat('time').format(epochMs),
    formatTimeParts(epochMs) {
      const parts = getDateFormat('time').formatToParts(epochMs);
      const findPart = (type: string) => parts.find((part) => part.type === type)?.value;
      return {
        digits: `${findPart('hour')}:${findPart('minute')}`,
        dayPeriod: findPart('dayPeriod') ?? null,
      };
    },
    formatDate: (epochMs) => getDateFormat('date').format(epochMs),
    formatDateTime: (epochMs) => getDateFormat('dateTime').format(epochMs),
  };
}
