import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MODULES_DIRECTORY = path.resolve(__dirname, '../../modules');

export type ModuleContract = {
  functions: Record<string, { isAsync: boolean; parameterCount: number }>;
  events: string[];
};

type KotlinModule = ModuleContract & { name: string; source: string };

const FUNCTION_PATTERN =
  /\b(Async)?Function(?:<[^(]*>)?\(\s*"(\w+)",?\s*\)(?: Coroutine)? \{(?:\s*((?:\w+: [\w<>?,. ]+\s*)+)->)?/g;

/** Expo appends a `Promise` parameter itself. */
function countParameters(parameters = ''): number {
  return [...parameters.matchAll(/\w+: (\w+)/g)].filter(([, type]) => type !== 'Promise').length;
}

function findQuotedNames(text: string): string[] {
  return [...text.matchAll(/"(\w+)"/g)].map(([, name]) => name ?? '');
}

function parseModule(source: string): KotlinModule {
  const functions = [...source.matchAll(FUNCTION_PATTERN)].map(([, async, name, parameters]) => [
    name,
    { isAsync: async !== undefined, parameterCount: countParameters(parameters) },
  ]);
  return {
    name: /\bName\("(\w+)"\)/.exec(source)?.[1] ?? '',
    functions: Object.fromEntries(functions),
    events: findQuotedNames(/\bEvents\(([^)]*)\)/.exec(source)?.[1] ?? '').sort(),
    source,
  };
}

/** Reads the definition of each class that an expo-module.config.json in modules/ registers. */
export function readKotlinModules(): KotlinModule[] {
  return readdirSync(MODULES_DIRECTORY).flatMap((directoryName) => {
    const directory = path.join(MODULES_DIRECTORY, directoryName);
    const configPath = path.join(directory, 'expo-module.config.json');
    if (!existsSync(configPath)) return [];
    const classNames: string[] = JSON.parse(readFileSync(configPath, 'utf8')).android.modules;
    return classNames.map((className) => {
      const filePath = `${directory}/android/src/main/java/${className.replaceAll('.', '/')}.kt`;
      return parseModule(readFileSync(filePath, 'utf8'));
    });
  });
}
