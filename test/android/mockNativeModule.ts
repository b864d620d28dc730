import { createEmitter } from '@/utils/createEmitter';

import { readKotlinModules } from './kotlinModules';

export type NativeModuleMock<Module> = jest.Mocked<Module> & {
  sendEvent(eventName: string, payload?: unknown): void;
  getListenerCount(eventName: string): number;
};

/** Has exactly the functions and events that the Kotlin module `name` declares. */
export function mockNativeModule<Module>(name: string): NativeModuleMock<Module> {
  const definition = readKotlinModules().find((candidate) => candidate.name === name);
  if (!definition) throw new Error(`No Kotlin module is named "${name}".`);

  const emitters = new Map(definition.events.map((event) => [event, createEmitter<unknown>()]));
  const functions = Object.entries(definition.functions).map(([functionName, { isAsync }]) => [
    functionName,
    isAsync ? jest.fn(async () => undefined) : jest.fn(),
  ]);

  function getEmitter(eventName: string) {
    const emitter = emitters.get(eventName);
    if (!emitter) throw new Error(`${name} declares no event "${eventName}".`);
    return emitter;
  }

  return {
    ...Object.fromEntries(functions),
    addListener: (eventName: string, listener: (payload: unknown) => void) => ({
      remove: getEmitter(eventName).subscribe(listener),
    }),
    sendEvent: (eventName: string, payload?: unknown) => getEmitter(eventName).emit(payload),
    getListenerCount: (eventName: string) => getEmitter(eventName).getListenerCount(),
  };
}
