import { createFakeApp } from '../../../dev/fakes/fakeLauncher';

import { createAppIndex, searchApps } from './appSearch';

function searchLabels(labels: string[], query: string, language = 'en') {
  const index = createAppIndex(
    labels.map((label) => createFakeApp(label)),
    language,
  );
  return searchApps(index, query).map(({ label }) => label);
}

it.each([
  ['de', ['Öl', 'radio', 'Zelt']],
  ['sv', ['radio', 'Zelt', 'Öl']],
])('sorts for the language %s', (language, expectedLabels) => {
  expect(searchLabels(['Zelt', 'Öl', 'radio'], '', language)).toEqual(expectedLabels);
});

it('sorts numbers by value', () => {
  expect(searchLabels(['Radio 10', 'Radio 2'], '')).toEqual(['Radio 2', 'Radio 10']);
});

it.each([
  ['METEO', 'Météo'],
  ['métro', 'Metro'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['isik', 'IŞIK'],
  ['ıstanbul', 'İstanbul'],
  ['ban do', 'Bản đồ'],
  ['елка', 'Ёлка'],
  ['اذاعة', 'إذاعة'],
  ['ﾏｯﾌﾟ', 'マップ'],
  ['wifi', 'Wi-Fi'],
  [' maps ', 'Offline Maps'],
  ['c++ (', 'C++ (beta)'],
])('finds with "%s" the label "%s"', (query, label) => {
  expect(searchLabels([label, 'Other'], query)).toEqual([label]);
});

it('lists labels that start with the query first', () => {
  expect(searchLabels(['Podcasts', 'Scanner', 'Camera', 'Arcade'], 'ca')).toEqual([
    'Camera',
    'Arcade',
    'Podcasts',
    'Scanner',
  ]);
});
