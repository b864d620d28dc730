import type { InstalledApp } from '@/types/system';

type AppIndex = { app: InstalledApp; searchText: string }[];

/** Latin, Greek and Cyrillic accents, and Arabic vowel marks. Other scripts' marks are letters. */
const ACCENT_PATTERN = /[\u0300-\u036f\u064b-\u065f]/g;
const SEPARATOR_PATTERN = /[\s\-_.,:&'’]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .replace(UNDECOMPOSED_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Sorts `apps` for `language` and normalizes each label once, instead of on every keystroke. */
export function createAppIndex(apps: InstalledApp[], language: string): AppIndex {
  const collator = new Intl.Collator(language, { numeric: true });
  return [...apps]
    .sort((first, second) => collator.compare(first.label, second.label))
    .map((app) => ({ app, searchText: normalizeText(app.label) }));
}

/**
 * Returns the apps whose label contains `query`, ignoring case, accents and separators.
 * Labels that start with it come first.
 */
export function searchApps(index: AppIndex, query: string): InstalledApp[] {
  const searchText = normalizeText(query);
  const prefixMatches: InstalledApp[] = [];
  const otherMatches: InstalledApp[] = [];

  for (const entry of index) {
    const matchIndex = entry.searchText.indexOf(searchText);
    if (matchIndex === 0) prefixMatches.push(entry.app);
    else if (matchIndex > 0) otherMatches.push(entry.app);
  }
  return [...prefixMatches, ...otherMatches];
}
