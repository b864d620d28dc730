// The entry point of the phone's process. phoneProcess.ts starts it and sends the calls.
import type { PhoneCall, PhoneResult } from './phoneProcess';
import { createPhoneSimulator } from './phoneSimulator';

const simulator = createPhoneSimulator();

async function executeCall({ id, method, parameters }: PhoneCall): Promise<PhoneResult> {
  try {
    return { id, value: await Reflect.apply(simulator[method], undefined, parameters) };
  } catch (error) {
    return { id, error };
  }
}

process.on('message', async (call: PhoneCall) => process.send?.(await executeCall(call)));
process.on('disconnect', () => process.exit());
