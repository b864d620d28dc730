import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildBridge, buildModuleTests, listTestSources, PROJECT_DIRECTORY } from './buildKotlin';
import { exportFrameVectors } from './exportFrameVectors';
import { findJava, findJUnitJars, findKotlinCompiler, findOnPath, runMain } from './tools';

function runCommand(executable: string, commandArguments: string[]) {
  const options = { cwd: PROJECT_DIRECTORY, stdio: 'inherit' } as const;
  return spawnSync(executable, commandArguments, options).status === 0;
}

function getClassName(source: string) {
  const packageName = /^package (\S+)/m.exec(readFileSync(source, 'utf8'))?.[1];
  return `${packageName}.${path.basename(source, '.kt')}`;
}

function runJUnitTests(moduleName: string) {
  const testClasses = listTestSources(moduleName)
    .filter((source) => source.endsWith('Test.kt'))
    .map(getClassName);
  if (testClasses.length === 0) return true;
  console.log(`JUnit: modules/${moduleName}`);
  return runCommand(findJava(), [
    `-DframeVectorsFile=${exportFrameVectors()}`,
    ...['-cp', buildModuleTests(moduleName).join(path.delimiter)],
    'org.junit.runner.JUnitCore',
    ...testClasses,
  ]);
}

function runTypeScriptTests() {
  buildBridge();
  const testFiles = readdirSync(__dirname)
    .filter((file) => file.endsWith('.test.ts'))
    .map((file) => path.join(__dirname, file));
  // One file at a time, because they stream media in real time.
  const options = ['--import', 'tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];
  return runCommand(process.execPath, [...options, ...testFiles]);
}

runMain(() => {
  // Looked up first, so that a missing tool is reported before any compilation.
  findJava();
  findKotlinCompiler();
  findJUnitJars();
  findOnPath('ffmpeg');
  findOnPath('openssl');

  const moduleNames = readdirSync(path.join(PROJECT_DIRECTORY, 'modules'));
  const results = [...moduleNames.map(runJUnitTests), runTypeScriptTests()];
  if (results.includes(false)) process.exitCode = 1;
});
