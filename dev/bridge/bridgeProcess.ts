import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { TransportEvent } from '@/types/transport';

import { buildBridge } from '../native/buildKotlin';
import { findJava } from '../native/tools';

type Parameter = string | number | boolean | Uint8Array | CallParameters;
type CallParameters = { [name: string]: Parameter | Parameter[] | undefined };

type BridgeOutput =
  | { event: TransportEvent }
  | { id: number; result?: unknown; error?: { code: string; message: string } };

type PendingCall = { resolve(result: unknown): void; reject(error: Error): void };

function encodeParameter(parameter: Parameter) {
  if (parameter instanceof Uint8Array) return Buffer.from(parameter).toString('base64');
  return typeof parameter === 'object' ? encodeParameters(parameter) : String(parameter);
}

/** The format that kotlin/Request.kt parses. */
function encodeParameters(parameters: CallParameters): string {
  const query = new URLSearchParams();
  for (const [name, value = []] of Object.entries(parameters)) {
    for (const item of Array.isArray(value) ? value : [value]) {
      query.append(name, encodeParameter(item));
    }
  }
  return query.toString();
}

function reviveBytes(_key: string, value: unknown) {
  const isBytes = typeof value === 'object' && value !== null && 'base64' in value;
  return isBytes ? new Uint8Array(Buffer.from(String(value.base64), 'base64')) : value;
}

/** Starts the JVM, compiling it first if needed, and exchanges one line per call or event. */
export function startBridgeProcess(
  outputDirectory: string,
  onEvent: (event: TransportEvent) => void,
) {
  const classpath = buildBridge().join(path.delimiter);
  const child = spawn(
    findJava(),
    ['-Xmx128m', '-cp', classpath, 'org.binnacle.bridge.BridgeKt', outputDirectory],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const pendingCalls = new Map<number, PendingCall>();
  let nextCallId = 0;

  createInterface({ input: child.stdout }).on('line', (line) => {
    const output = JSON.parse(line, reviveBytes) as BridgeOutput;
    if ('event' in output) return onEvent(output.event);
    const pendingCall = pendingCalls.get(output.id);
    pendingCalls.delete(output.id);
    if (output.error) pendingCall?.reject(Object.assign(new Error(), output.error));
    else pendingCall?.resolve(output.result);
  });

  const exited = once(child, 'close').then(([exitCode]) => {
    // Calls that are pending during `stop` are abandoned, like those of a process that has ended.
    if (child.stdin.writableEnded) return;
    const error = new Error(`The bridge exited with code ${exitCode}`);
    for (const pendingCall of pendingCalls.values()) pendingCall.reject(error);
  });

  return {
    call<Result = void>(method: string, parameters: CallParameters = {}) {
      return new Promise<Result>((resolve, reject) => {
        if (!child.stdin.writable) throw new Error(`Cannot call ${method}: the bridge has stopped`);
        const id = nextCallId++;
        pendingCalls.set(id, { resolve, reject });
        child.stdin.write(`${encodeParameters({ ...parameters, id, method })}\n`);
      });
    },
    isRunning: () => child.stdin.writable,
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
