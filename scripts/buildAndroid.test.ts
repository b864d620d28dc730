import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const emptyDirectory = mkdtempSync(path.join(tmpdir(), 'binnacle-build-'));

const SIGNED_BUILD = {
  ANDROID_HOME: emptyDirectory,
  BINNACLE_KEYSTORE_FILE: path.join(emptyDirectory, 'absent.jks'),
  BINNACLE_KEYSTORE_PASSWORD: 'store password',
  BINNACLE_SIGNING_KEY_ALIAS: 'release',
  BINNACLE_SIGNING_KEY_PASSWORD: 'key password',
};

function runBuild(variables: Record<string, string>) {
  const scriptPath = path.join(__dirname, 'buildAndroid.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, emptyDirectory], {
    encoding: 'utf8',
    env: { NODE_ENV: 'test', ...variables },
  });
}

afterAll(() => rmSync(emptyDirectory, { recursive: true }));

it.each([
  ['ANDROID_HOME is unset', {}, 'No Android SDK found. Install it and set ANDROID_HOME'],
  [
    'ANDROID_HOME does not exist',
    { ANDROID_HOME: path.join(emptyDirectory, 'absent') },
    'Correct ANDROID_HOME',
  ],
  [
    'a signing variable is unset',
    { ...SIGNED_BUILD, BINNACLE_KEYSTORE_PASSWORD: '' },
    'Set BINNACLE_KEYSTORE_PASSWORD.',
  ],
  [
    'the alias is the debug key',
    { ...SIGNED_BUILD, BINNACLE_SIGNING_KEY_ALIAS: 'AndroidDebugKey' },
    'must not sign a release',
  ],
  ['the keystore does not exist', SIGNED_BUILD, 'absent.jks, which does not exist'],
])('stops with the cause when %s', (_condition, variables, expectedMessage) => {
  expect(runBuild(variables)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
