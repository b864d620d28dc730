// Exports the release bundle of both apps, and fails if one is too large or holds development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE = /^(\/\.\.)*\/(dev|test)\/|\.test\.tsx?$/;

function exportBundle(projectDirectory: string) {
  const outputDirectory = path.resolve(projectDirectory, 'dist');
  const exportArguments = ['export', '--platform', 'android', '--source-maps'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/android');
  const bytecodeName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bytecodeName) throw new Error(`No Hermes bytecode in ${bundleDirectory}.`);
  const bytecodePath = path.join(bundleDirectory, bytecodeName);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return { bytecodeBytes: statSync(bytecodePath).size, sources };
}

for (const projectDirectory of ['.', 'companion']) {
  const { bytecodeBytes, sources } = exportBundle(projectDirectory);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  console.log(JSON.stringify({ projectDirectory, bytecodeBytes, sourceCount: sources.length }));

  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`The bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`The bundle holds development code: ${developmentSources.join(', ')}.`);
  }
}
