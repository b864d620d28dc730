import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';

class MissingToolError extends Error {
  constructor(tool: string, remedy: string) {
    super(`Missing tool: ${tool}. ${remedy}`);
  }
}

const DEBIAN_JAR_DIRECTORY = '/usr/share/java';

function findFile(directories: string[], fileName: string) {
  return directories.map((directory) => path.join(directory, fileName)).find(existsSync);
}

function findExecutable(name: string, remedy: string, homeDirectory?: string) {
  const searchPath = process.env.PATH?.split(path.delimiter) ?? [];
  const directories = homeDirectory ? [path.join(homeDirectory, 'bin'), ...searchPath] : searchPath;
  const executable = findFile(directories, name);
  if (!executable) throw new MissingToolError(name, remedy);
  return executable;
}

export function findJava() {
  return findExecutable(
    'java',
    'Install JDK 17 and add it to PATH, or set JAVA_HOME.',
    process.env.JAVA_HOME,
  );
}

export function findKotlinCompiler() {
  return findExecutable(
    'kotlinc',
    'Install Kotlin 2.1 and add it to PATH, or set KOTLIN_HOME.',
    process.env.KOTLIN_HOME,
  );
}

export function findChromium() {
  const remedy = 'Install Chromium and add it to PATH, or set CHROMIUM_PATH.';
  return process.env.CHROMIUM_PATH ?? findExecutable('chromium', remedy);
}

export function findOnPath(name: 'ffmpeg' | 'openssl') {
  return findExecutable(name, `Install ${name} and add it to PATH.`);
}

/** Returns the path of a jar that ships with the Kotlin compiler. */
export function findKotlinLibrary(jarName: string) {
  const installDirectory = path.resolve(realpathSync(findKotlinCompiler()), '../..');
  // Homebrew's kotlinc is a wrapper script, with the distribution in libexec.
  const directories = ['lib', 'libexec/lib'].map((name) => path.join(installDirectory, name));
  const jar = findFile(directories, jarName);
  if (!jar) throw new MissingToolError(jarName, `It is not in ${directories.join(' or ')}.`);
  return jar;
}

export function findJUnitJars() {
  const jars =
    process.env.JUNIT_CLASSPATH?.split(path.delimiter) ??
    ['junit4.jar', 'hamcrest.jar'].map((name) => path.join(DEBIAN_JAR_DIRECTORY, name));
  if (!jars.every(existsSync)) {
    throw new MissingToolError(
      'JUnit 4',
      'Install the junit4 package, or set JUNIT_CLASSPATH to the JUnit and Hamcrest jars.',
    );
  }
  return jars;
}

/** Runs a command on this process's terminal and returns whether it succeeded. */
export function runCommand(executable: string, commandArguments: string[]) {
  return spawnSync(executable, commandArguments, { stdio: 'inherit' }).status === 0;
}

/** Runs the `*.test.ts` files of `directory` one at a time, because they depend on real time. */
export function runNodeTests(directory: string) {
  const testFiles = readdirSync(directory)
    .filter((file) => file.endsWith('.test.ts'))
    .map((file) => path.join(directory, file));
  const options = ['--import', 'tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];
  return runCommand(process.execPath, [...options, ...testFiles]);
}

/** Runs a command-line entry point, and prints a missing tool without a stack trace. */
export function runMain(main: () => void) {
  try {
    main();
  } catch (error) {
    if (!(error instanceof MissingToolError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
