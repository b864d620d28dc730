import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
  utimesSync,
} from 'node:fs';
import path from 'node:path';

import { findJUnitJars, findKotlinCompiler, findKotlinLibrary } from './tools';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/kotlin');

const PLATFORM_IMPORT = /^import (android|androidx|expo|com\.facebook)\./m;
// Java 8 is the newest class library that resembles Android API 24.
const COMPILER_OPTIONS = ['-Werror', '-Xjdk-release=1.8'];
const STALE_OUTPUT_AGE_MS = 10 * 60_000;

/** Lists the Kotlin files under a project directory that compile without the Android SDK. */
function listJvmSources(relativeDirectory: string) {
  const directory = path.join(PROJECT_DIRECTORY, relativeDirectory);
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.kt'))
    .sort()
    .map((file) => path.join(directory, file))
    .filter((file) => !PLATFORM_IMPORT.test(readFileSync(file, 'utf8')));
}

/** Keeps recently used outputs, which a concurrent process may still be running or writing. */
function removeStaleOutputs(targetDirectory: string) {
  for (const name of readdirSync(targetDirectory)) {
    const output = path.join(targetDirectory, name);
    const modifiedAtMs = statSync(output, { throwIfNoEntry: false })?.mtimeMs ?? Date.now();
    if (Date.now() - modifiedAtMs > STALE_OUTPUT_AGE_MS) rmSync(output, { recursive: true });
  }
}

/**
 * Compiles `sources` and returns the classpath that runs them. The output directory is named after
 * a hash of the inputs, so an unchanged target is not compiled again.
 */
function buildKotlin(target: string, sources: string[], dependencies: string[] = []) {
  const compiler = findKotlinCompiler();
  const classpath = [...new Set([findKotlinLibrary('kotlin-stdlib.jar'), ...dependencies])];
  const hash = createHash('sha256');
  hash.update(JSON.stringify([realpathSync(compiler), COMPILER_OPTIONS, classpath, sources]));
  for (const source of sources) hash.update(readFileSync(source));

  const targetDirectory = path.join(BUILD_DIRECTORY, target);
  const outputDirectory = path.join(targetDirectory, hash.digest('hex').slice(0, 16));
  if (!existsSync(outputDirectory)) {
    console.error(`Compiling ${target} (${sources.length} Kotlin files)`);
    mkdirSync(targetDirectory, { recursive: true });
    removeStaleOutputs(targetDirectory);
    const temporaryDirectory = mkdtempSync(path.join(targetDirectory, 'partial-'));
    const options = ['-cp', classpath.join(path.delimiter), '-d', temporaryDirectory];
    try {
      execFileSync(compiler, [...COMPILER_OPTIONS, '-module-name', target, ...options, ...sources]);
      if (!existsSync(outputDirectory)) renameSync(temporaryDirectory, outputDirectory);
    } finally {
      rmSync(temporaryDirectory, { recursive: true, force: true });
    }
  }
  utimesSync(outputDirectory, new Date(), new Date());
  return [outputDirectory, ...classpath];
}

function buildModule(moduleName: string) {
  return buildKotlin(moduleName, listJvmSources(`modules/${moduleName}/android/src/main`));
}

export function listTestSources(moduleName: string) {
  return listJvmSources(`modules/${moduleName}/android/src/test`);
}

export function buildModuleTests(moduleName: string) {
  const testLibraries = ['kotlin-test.jar', 'kotlin-test-junit.jar'].map(findKotlinLibrary);
  const dependencies = [...buildModule(moduleName), ...testLibraries, ...findJUnitJars()];
  return buildKotlin(`${moduleName}-tests`, listTestSources(moduleName), dependencies);
}

export function buildBridge() {
  return buildKotlin('bridge', listJvmSources('dev/bridge/kotlin'), buildModule('projection'));
}

export function buildTransportBenchmark() {
  const sources = [
    ...listJvmSources('dev/benchmarks/transport'),
    ...listJvmSources('modules/projection/android/src/test/java/org/binnacle/projection/support'),
  ];
  return buildKotlin('transport-benchmark', sources, buildModule('projection'));
}
