import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { PhoneActions } from '../phoneSession';

import type { PhoneSimulator } from './phoneSimulator';

export type PhoneCall = { id: number; method: keyof PhoneSimulator; parameters: unknown[] };
export type PhoneResult = { id: number; value?: unknown; error?: unknown };
export type PhoneReport = ReturnType<PhoneSimulator['getReport']>;

/** Runs the simulator in its own process, so that it continues while the caller is blocked. */
export function startPhoneProcess() {
  const child = fork(path.join(__dirname, 'main.ts'), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const pendingCalls = new Map<number, (result: PhoneResult) => void>();
  let nextCallId = 0;

  child.on('message', (result: PhoneResult) => {
    pendingCalls.get(result.id)?.(result);
    pendingCalls.delete(result.id);
  });
  const exited = once(child, 'exit').then(([exitCode]) => {
    const error = new Error(`The phone simulator exited with code ${exitCode}`);
    pendingCalls.forEach((settleCall, id) => settleCall({ id, error }));
  });

  async function call<Method extends keyof PhoneSimulator>(
    method: Method,
    ...parameters: Parameters<PhoneSimulator[Method]>
  ) {
    if (!child.connected) throw new Error(`Cannot call ${method}: the phone simulator has stopped`);
    const id = nextCallId++;
    const result = await new Promise<PhoneResult>((resolve) => {
      pendingCalls.set(id, resolve);
      child.send({ id, method, parameters } satisfies PhoneCall);
    });
    if (result.error) throw result.error;
    return result.value as Awaited<ReturnType<PhoneSimulator[Method]>>;
  }

  return {
    call,
    performAction: <Name extends keyof PhoneActions>(
      name: Name,
      ...parameters: Parameters<PhoneActions[Name]>
    ) => call('performAction', name, parameters),
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
