import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { type ModuleContract, MODULES_DIRECTORY, readKotlinModules } from './kotlinModules';

function readContract(declaration: ts.ClassDeclaration): ModuleContract {
  const eventMap = declaration.heritageClauses?.[0]?.types[0]?.typeArguments?.[0];
  const events = eventMap && ts.isTypeLiteralNode(eventMap) ? eventMap.members : [];
  const functions = declaration.members.filter(ts.isMethodDeclaration).map((method) => [
    method.name.getText(),
    {
      isAsync: method.type?.getText().startsWith('Promise<'),
      parameterCount: method.parameters.length,
    },
  ]);
  return {
    functions: Object.fromEntries(functions),
    events: events.map((event) => event.name?.getText() ?? '').sort(),
  };
}

/** Maps each name that a module's index.ts passes to `requireNativeModule` to its declared class. */
function readTypeScriptContracts(): Map<string, ModuleContract | undefined> {
  const contracts = new Map<string, ModuleContract | undefined>();
  for (const directory of readdirSync(MODULES_DIRECTORY, { withFileTypes: true })) {
    if (!directory.isDirectory()) continue;
    const text = readFileSync(path.join(MODULES_DIRECTORY, directory.name, 'index.ts'), 'utf8');
    const sourceFile = ts.createSourceFile('index.ts', text, ts.ScriptTarget.Latest, true);
    const classes = sourceFile.statements.filter(ts.isClassDeclaration);
    for (const [, className, name = ''] of text.matchAll(
      /requireNativeModule<(\w+)>\(\s*'(\w+)'/g,
    )) {
      const declaration = classes.find((candidate) => candidate.name?.text === className);
      contracts.set(name, declaration && readContract(declaration));
    }
  }
  return contracts;
}

const kotlinModules = readKotlinModules();
const typeScriptContracts = readTypeScriptContracts();

it('registers the same modules in Kotlin as TypeScript requires', () => {
  const kotlinNames = kotlinModules.map(({ name }) => name);

  expect(kotlinNames.sort()).toEqual([...typeScriptContracts.keys()].sort());
});

describe.each(kotlinModules)('$name', ({ name, functions, events, source }) => {
  it('declares the functions and events of its TypeScript interface', () => {
    expect({ functions, events }).toEqual(typeScriptContracts.get(name));
  });

  // Without `->` the lambda matches two overloads of `Coroutine`, which kotlinc rejects.
  it('gives each Coroutine lambda an explicit parameter list', () => {
    expect(source.match(/Coroutine \{(?!\s*(->|\w+:)).*/g)).toBeNull();
  });

  it('sends exactly the events that it declares', () => {
    const sentEvents = [...source.matchAll(/sendEvent\(\s*"(\w+)"/g)].map(([, event]) => event);

    expect([...new Set(sentEvents)].sort()).toEqual(events);
  });
});
