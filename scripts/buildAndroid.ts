/**
 * Builds a signed release APK, or with `--development` a development build.
 * Usage: tsx scripts/buildAndroid.ts <project directory> [--development]
 */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const SIGNING_VARIABLE_NAMES = [
  'BINNACLE_KEYSTORE_FILE',
  'BINNACLE_KEYSTORE_PASSWORD',
  'BINNACLE_SIGNING_KEY_ALIAS',
  'BINNACLE_SIGNING_KEY_PASSWORD',
];
const DEBUG_KEY_ALIAS = 'androiddebugkey';
const IS_WINDOWS = process.platform === 'win32';

function assertSdkExists() {
  const sdkDirectory = process.env.ANDROID_HOME || process.env.ANDROID_SDK_ROOT;
  if (!sdkDirectory) {
    throw new Error('No Android SDK found. Install it and set ANDROID_HOME to its directory.');
  }
  if (!existsSync(sdkDirectory)) {
    throw new Error(`No Android SDK found in ${sdkDirectory}. Correct ANDROID_HOME.`);
  }
}

/** Returns the keystore's absolute path, because Gradle runs in another directory. */
function resolveReleaseKeystore(): string {
  const missingNames = SIGNING_VARIABLE_NAMES.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release needs your signing key. Set ${missingNames.join(', ')}.`);
  }
  if (process.env.BINNACLE_SIGNING_KEY_ALIAS?.toLowerCase() === DEBUG_KEY_ALIAS) {
    throw new Error(
      'BINNACLE_SIGNING_KEY_ALIAS names the debug key, which must not sign a release.',
    );
  }
  const keystorePath = path.resolve(process.env.BINNACLE_KEYSTORE_FILE ?? '');
  if (!existsSync(keystorePath)) {
    throw new Error(`BINNACLE_KEYSTORE_FILE names ${keystorePath}, which does not exist.`);
  }
  return keystorePath;
}

function runCommand(command: string, args: string[], cwd: string, env: NodeJS.ProcessEnv) {
  // On Windows both commands are batch files, which only a shell can start.
  const result = spawnSync(command, args, { cwd, env, stdio: 'inherit', shell: IS_WINDOWS });
  if (result.status !== 0) {
    const cause = result.error?.message ?? `exit status ${result.status ?? result.signal}`;
    throw new Error(`"${command} ${args.join(' ')}" failed: ${cause}.`);
  }
}

function buildApk() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { development: { type: 'boolean' } },
  });
  const projectDirectory = path.resolve(positionals[0] ?? '.');
  const androidDirectory = path.join(projectDirectory, 'android');
  const variant = values.development ? 'debug' : 'release';

  assertSdkExists();
  const env: NodeJS.ProcessEnv = {
    ...process.env,
    // android/ is generated and untracked, so `--clean` needs no confirmation.
    EXPO_NO_GIT_STATUS: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: values.development ? 'development' : 'production',
  };
  if (variant === 'release') env.BINNACLE_KEYSTORE_FILE = resolveReleaseKeystore();

  const prebuildArgs = ['expo', 'prebuild', '--platform', 'android', '--clean', '--no-install'];
  runCommand('npx', prebuildArgs, projectDirectory, env);
  const gradleTask = values.development ? ':app:assembleDebug' : ':app:assembleRelease';
  runCommand(IS_WINDOWS ? 'gradlew.bat' : './gradlew', [gradleTask], androidDirectory, env);

  const apkPath = path.join(
    androidDirectory,
    `app/build/outputs/apk/${variant}/app-${variant}.apk`,
  );
  console.log(`Built ${apkPath}`);
}

try {
  buildApk();
} catch (error) {
  console.error(`${error instanceof Error ? error.message : String(error)} See docs/building.md.`);
  process.exitCode = 1;
}
