import type { InstalledApp } from '@/types/system';
import { createEmitter } from '@/utils/createEmitter';

const PACKAGE_NAME = 'org.binnacle.headunit';
const OWN_APP: InstalledApp = {
  id: `${PACKAGE_NAME}/.MainActivity`,
  label: 'Binnacle',
  iconUri: null,
};

/** Each entry is a label, a background colour, and an outline on a 24 x 24 grid. */
const SAMPLE_APPS = [
  ['Browser', '#1A73E8', 'M12 3a9 9 0 1 0 .01 0M3 12h18M12 3c-5 5-5 13 0 18c5-5 5-13 0-18'],
  ['Calculator', '#455A64', 'M4 8h6M7 5v6M14 8h6M14 15h6M14 19h6M5 15l4 4M9 15l-4 4'],
  ['Calendar', '#D93025', 'M4 6h16v14H4zM4 11h16M8 3v4M16 3v4'],
  ['Camera', '#37474F', 'M3 8h4l2-3h6l2 3h4v11H3zM12 10a3 3 0 1 0 .01 0'],
  ['Clock', '#3949AB', 'M12 3a9 9 0 1 0 .01 0M12 7v5l3 2'],
  ['Compass', '#00897B', 'M12 3a9 9 0 1 0 .01 0M15.5 8.5l-2 5-5 2 2-5z'],
  ['Files', '#F29900', 'M3 6h6l2 2h10v11H3z'],
  ['Fuel Log', '#C2185B', 'M12 3c4 5 6 8 6 12a6 6 0 0 1-12 0c0-4 2-7 6-12'],
  ['Gallery', '#8E24AA', 'M4 5h16v14H4zM4 16l5-5 4 4 3-2 4 3'],
  ['Météo', '#039BE5', 'M7 18a4 4 0 0 1 0-8a5.5 5.5 0 0 1 10.5 1a3.5 3.5 0 0 1-.5 7z'],
  ['Music', '#E64A19', 'M9 18V6l10-2v12M9 18a2 2 0 1 1 0-.01M19 16a2 2 0 1 1 0-.01'],
  ['Notes', '#9E7B00', 'M6 3h12v18H6zM9 8h6M9 12h6M9 16h3'],
  ['Offline Maps', '#188038', 'M3 6l6-2 6 2 6-2v14l-6 2-6-2-6 2zM9 4v14M15 6v14'],
  ['Podcasts', '#6A1B9A', 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM6 11a6 6 0 0 0 12 0M12 17v4'],
  ['Radio', '#AD1457', 'M3 9h18v11H3zM6 9l11-5M8 12.5a2 2 0 1 0 .01 0M14 13h4M14 16h4'],
  ['Torch', '#EF6C00', 'M13 3L6 13h5l-1 8 8-11h-6z'],
  ['Tyre Pressure Monitor', '#546E7A', 'M6 19a9 9 0 1 1 12 0zM12 13l4-5'],
] as const;

function drawIcon(color: string, outline: string): string {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-9 -9 42 42">' +
    `<circle cx="12" cy="12" r="21" fill="${color}"/>` +
    `<path d="${outline}" fill="none" stroke="#fff" stroke-width="1.8" ` +
    'stroke-linecap="round" stroke-linejoin="round"/></svg>';
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function createFakeApp(label: string, iconUri: string | null = null): InstalledApp {
  return { id: `org.example.${encodeURIComponent(label)}/.MainActivity`, label, iconUri };
}

export function createFakeLauncher() {
  const appsEmitter = createEmitter();
  const homeKeyEmitter = createEmitter();

  const launcher = {
    packageName: PACKAGE_NAME,
    /** The apps other than this one. */
    apps: SAMPLE_APPS.map(([label, color, outline]) =>
      createFakeApp(label, drawIcon(color, outline)),
    ).reverse(),
    launchedAppIds: [] as string[],
    failsListing: false,
    failsLaunch: false,
    failsHomeChooser: false,
    /** Whether this app is the default home app. The chooser toggles it. */
    isHomeApp: false,

    async listApps() {
      if (launcher.failsListing) throw new Error('Simulated package manager failure.');
      return [OWN_APP, ...launcher.apps];
    },
    async launchApp(id: string) {
      if (launcher.failsLaunch) throw new Error(`Simulated launch failure for id "${id}".`);
      launcher.launchedAppIds.push(id);
    },
    onAppsChange: appsEmitter.subscribe,
    isDefaultHome: async () => launcher.isHomeApp,
    async openHomeChooser() {
      if (launcher.failsHomeChooser) throw new Error('Simulated missing home app chooser.');
      launcher.isHomeApp = !launcher.isHomeApp;
    },
    onHomeKey: homeKeyEmitter.subscribe,

    pressHomeKey: () => homeKeyEmitter.emit(),
    setApps(apps: InstalledApp[]) {
      launcher.apps = apps;
      appsEmitter.emit();
    },
  };
  return launcher;
}
