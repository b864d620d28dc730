import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CONFIG_FILES = ['app.json', 'app.config.ts', 'package.json'];
const LINKED_DIRECTORIES = ['node_modules', 'assets', 'modules', 'plugins', 'companion/assets'];

const RADIO_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_STATE',
  'INTERNET',
  'NEARBY_WIFI_DEVICES',
];

const HEAD_UNIT_PERMISSIONS = [
  ...RADIO_PERMISSIONS,
  'BLUETOOTH_ADVERTISE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'HIGH_SAMPLING_RATE_SENSORS',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'WAKE_LOCK',
];

/** Prebuild runs on a copy, so that it leaves a developer's android/ directories alone. */
const copyDirectory = fs.mkdtempSync(path.join(tmpdir(), 'binnacle-prebuild-'));

function runTool(args: string[], cwd: string): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1' };
  return execFileSync('npx', args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** The source directory of each Expo module that Gradle would link, by package name. */
function resolveLinkedModules(projectName: string): Map<string, string> {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'];
  const modules: { packageName: string; projects: { sourceDir: string }[] }[] = JSON.parse(
    runTool(args, path.join(ROOT_DIRECTORY, projectName)),
  ).modules;
  return new Map(modules.map((entry) => [entry.packageName, entry.projects[0]?.sourceDir ?? '']));
}

async function prebuildProject(projectName: string) {
  const projectDirectory = path.join(copyDirectory, projectName);
  const appDirectory = path.join(projectDirectory, 'android/app');
  runTool(['expo', 'prebuild', '--platform', 'android', '--no-install'], projectDirectory);
  const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } =
    AndroidConfig.Manifest;
  const document = await readAndroidManifestAsync(`${appDirectory}/src/main/AndroidManifest.xml`);
  return {
    manifest: document.manifest,
    application: getMainApplicationOrThrow(document),
    activity: getMainActivityOrThrow(document),
    linkedModules: resolveLinkedModules(projectName),
    readAppFile: (filePath: string) => fs.readFileSync(path.join(appDirectory, filePath), 'utf8'),
  };
}

type Project = Awaited<ReturnType<typeof prebuildProject>>;

/** What the manifest merger leaves of the app's and its Expo modules' permissions. */
function getMergedPermissions({ manifest, linkedModules }: Project): string[] {
  const names = new Set<string>();
  for (const sourceDirectory of linkedModules.values()) {
    const manifestPath = path.join(sourceDirectory, 'src/main/AndroidManifest.xml');
    const xml = fs.existsSync(manifestPath) ? fs.readFileSync(manifestPath, 'utf8') : '';
    for (const [, name = ''] of xml.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)) {
      names.add(name);
    }
  }
  for (const { $ } of manifest['uses-permission'] ?? []) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
    else names.add($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

function getCategories({ activity }: Project): string[] {
  const categories = (activity['intent-filter'] ?? []).flatMap((filter) => filter.category ?? []);
  return categories.map(({ $ }) => $['android:name']);
}

let headUnit: Project;
let companion: Project;

beforeAll(async () => {
  fs.mkdirSync(path.join(copyDirectory, 'companion'));
  for (const name of CONFIG_FILES.flatMap((file) => [file, `companion/${file}`])) {
    fs.copyFileSync(path.join(ROOT_DIRECTORY, name), path.join(copyDirectory, name));
  }
  for (const name of LINKED_DIRECTORIES) {
    fs.symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(copyDirectory, name), 'junction');
  }
  headUnit = await prebuildProject('.');
  companion = await prebuildProject('companion');
}, 300_000);

afterAll(() => fs.rmSync(copyDirectory, { recursive: true }));

describe.each([
  ['the head unit', () => headUnit],
  ['the companion', () => companion],
])('%s', (_name, getProject) => {
  it('turns backup off', () => {
    expect(getProject().application.$['android:allowBackup']).toBe('false');
  });

  it('limits the legacy Bluetooth permissions to API 30', () => {
    expect(getProject().manifest['uses-permission']).toEqual(
      expect.arrayContaining(
        ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN'].map((name) => ({
          $: { 'android:name': name, 'android:maxSdkVersion': '30' },
        })),
      ),
    );
  });

  it('overrides the debug key of the release build type', () => {
    const assignments = getProject()
      .readAppFile('build.gradle')
      .match(/signingConfig .*/g);

    expect(assignments?.at(-1)).toBe(
      'signingConfig = releaseKeystorePath ? signingConfigs.release : null',
    );
  });

  it('turns R8 on', () => {
    expect(getProject().readAppFile('../gradle.properties')).toContain(
      'android.enableMinifyInReleaseBuilds=true',
    );
  });

  it('embeds each weight of Inter', () => {
    const fontFamily = getProject().readAppFile('src/main/res/font/xml_inter.xml');

    expect(fontFamily.match(/(?<=fontWeight=")\d+/g)).toEqual(['500', '800', '900']);
  });

  it('has every permission explained in docs/privacy.md', () => {
    const page = fs.readFileSync(path.join(ROOT_DIRECTORY, 'docs/privacy.md'), 'utf8');

    const permissions = getMergedPermissions(getProject());

    expect(permissions.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
  });
});

describe('the head unit', () => {
  it('has exactly the permissions that it needs', () => {
    expect(getMergedPermissions(headUnit)).toEqual([...HEAD_UNIT_PERMISSIONS].sort());
  });

  it('can be the home app', () => {
    expect(getCategories(headUnit)).toContain('android.intent.category.HOME');
  });

  it('follows the sensor between both landscapes', () => {
    expect(headUnit.activity.$['android:screenOrientation']).toBe('sensorLandscape');
  });

  it('stays in landscape on an Android 16 tablet', () => {
    const name = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

    expect(headUnit.activity).toMatchObject({
      property: [{ $: { 'android:name': name, 'android:value': 'true' } }],
    });
  });

  it('replaces a previous activity before React starts', () => {
    expect(headUnit.readAppFile('src/main/java/org/binnacle/headunit/MainActivity.kt')).toMatch(
      /^ +[\w.]+\.SingleActivity\.replacePrevious\(this\)\n[^}]*super\.onCreate\(/m,
    );
  });

  it('keeps its activity when a remote connects', () => {
    expect(headUnit.activity.$['android:configChanges']?.split('|')).toContain('navigation');
  });

  it('declares the session service as private', () => {
    expect(headUnit.application.service).toContainEqual({
      $: {
        'android:name': 'org.binnacle.peerradio.session.SessionService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'connectedDevice|mediaPlayback|microphone|location',
      },
    });
  });

  it('does not initialise Firebase', () => {
    const name = 'com.google.firebase.provider.FirebaseInitProvider';

    expect(headUnit.application).toMatchObject({
      provider: [{ $: { 'android:name': name, 'tools:node': 'remove' } }],
    });
  });

  it('routes key events through the launcher module', () => {
    expect(headUnit.readAppFile('src/main/java/org/binnacle/headunit/MainActivity.kt')).toMatch(
      /KeyEventRouter\.dispatchKeyEvent\(event\) \|\| super\.dispatchKeyEvent\(event\)\n\}\n$/,
    );
  });

  it('links all local modules', () => {
    expect([...headUnit.linkedModules.keys()]).toEqual(
      expect.arrayContaining(['launcher', 'peer-radio', 'projection']),
    );
  });
});

describe('the companion', () => {
  it('has exactly the permissions that it needs', () => {
    expect(getMergedPermissions(companion)).toEqual(
      [...RADIO_PERMISSIONS, 'BLUETOOTH_SCAN'].sort(),
    );
  });

  it('links peer-radio and no other local module', () => {
    const localModules = fs.readdirSync(path.join(ROOT_DIRECTORY, 'modules'));

    expect(localModules.filter((name) => companion.linkedModules.has(name))).toEqual([
      'peer-radio',
    ]);
  });

  it('declares no service', () => {
    expect(companion.application.service).toBeUndefined();
  });

  it('cannot be the home app', () => {
    expect(getCategories(companion)).not.toContain('android.intent.category.HOME');
  });

  it('is portrait', () => {
    expect(companion.activity.$['android:screenOrientation']).toBe('portrait');
  });

  it('can see whether Android Auto is installed', () => {
    expect(companion.manifest.queries).toMatchObject([
      { package: [{ $: { 'android:name': 'com.google.android.projection.gearhead' } }] },
    ]);
  });
});
