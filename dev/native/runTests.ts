import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildBridge, buildModuleTests, listTestSources, PROJECT_DIRECTORY } from './buildKotlin';
import { exportFrameVectors } from './exportFrameVectors';
import {
  findJava,
  findJUnitJars,
  findKotlinCompiler,
  findOnPath,
  runCommand,
  runMain,
  runNodeTests,
} from './tools';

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

runMain(() => {
  // Looked up first, so that a missing tool is reported before any compilation.
  findJava();
  findKotlinCompiler();
  findJUnitJars();
  findOnPath('ffmpeg');
  findOnPath('openssl');

  const moduleNames = readdirSync(path.join(PROJECT_DIRECTORY, 'modules'));
  const results = moduleNames.map(runJUnitTests);
  // Built here, so that no test's timeout includes the compilation.
  buildBridge();
  results.push(runNodeTests(__dirname));
  if (results.includes(false)) process.exitCode = 1;
});
