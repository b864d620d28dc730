import * as fc from 'fast-check';

import { createScope } from '@/utils/createScope';

import { createSimulatedClock } from '../../../dev/fakes/simulatedClock';
import { createStreamPair } from '../../../dev/radios/streamPair';
import { getFuzzRunCount } from '../../../test/fuzz';

import { createLineDecoder, runHandsFreeExchange } from './handsFree';

const SETUP_COMMANDS = ['AT+BRSF=0\r', 'AT+CIND=?\r', 'AT+CIND?\r', 'AT+CMER=3,0,0,1\r'];
const FUZZ_OPTIONS = { seed: 111, numRuns: getFuzzRunCount(500) };

function setUpExchange() {
  const clock = createSimulatedClock();
  const scope = createScope(clock);
  const { headUnit, phone } = createStreamPair('A4:11:22:33:44:55');
  const commands: string[] = [];
  phone.onData((bytes) => commands.push(Buffer.from(bytes).toString()));
  runHandsFreeExchange(headUnit, scope);

  async function sendResponse(...chunks: (string | Uint8Array)[]) {
    for (const chunk of chunks) phone.write(Buffer.from(chunk));
    await clock.advanceBy(0);
  }
  return { clock, scope, commands, sendResponse };
}

it('sends the first command without waiting for the phone', async () => {
  const { commands, sendResponse } = setUpExchange();
  await sendResponse();
  expect(commands).toEqual(SETUP_COMMANDS.slice(0, 1));
});

it('waits for a final result and ignores other lines', async () => {
  const { commands, sendResponse } = setUpExchange();
  await sendResponse('\r\n+BRSF: 3943\r\n', '\r\nRING\r\n', '\r\n+CIEV: 2,1\r\n');
  expect(commands).toHaveLength(1);
});

it.each(['OK', 'ERROR', '+CME ERROR: 4'])('continues after %s', async (result) => {
  const { commands, sendResponse } = setUpExchange();
  await sendResponse(`\r\n${result}\r\n`);
  expect(commands).toEqual(SETUP_COMMANDS.slice(0, 2));
});

it('reads a result that is split across reads', async () => {
  const { commands, sendResponse } = setUpExchange();
  await sendResponse('\r\nO', 'K\r', '\n');
  expect(commands).toHaveLength(2);
});

it('sends a keepalive 2 s after each later result', async () => {
  const { clock, commands, sendResponse } = setUpExchange();
  await sendResponse('\r\nOK\r\n'.repeat(4));
  await clock.advanceBy(1999);
  expect(commands).toEqual(SETUP_COMMANDS);
  await clock.advanceBy(1);
  expect(commands).toEqual([...SETUP_COMMANDS, 'AT+CIND?\r']);
});

describe('fuzzing', () => {
  const chunksArbitrary = fc.array(
    fc.oneof(
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      fc.constantFrom('\r\n', 'OK', '\r\nOK\r\n', 'ERROR').map((text) => Buffer.from(text)),
    ),
    { maxLength: 30, size: 'max' },
  );

  it('decodes the same bounded lines however the stream is split', () => {
    fc.assert(
      fc.property(chunksArbitrary, (chunks) => {
        const lines = chunks.flatMap(createLineDecoder());
        expect(lines).toEqual(createLineDecoder()(Buffer.concat(chunks)));
        expect(lines.filter(({ length }) => length > 64)).toEqual([]);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('keeps the command order and at most one timeout on any input', () =>
    fc.assert(
      fc.asyncProperty(chunksArbitrary, async (chunks) => {
        const { clock, commands, sendResponse } = setUpExchange();
        await sendResponse(...chunks);
        expect(commands).toEqual(SETUP_COMMANDS.slice(0, commands.length));
        expect(clock.getPendingTimeoutCount()).toBeLessThanOrEqual(1);
      }),
      FUZZ_OPTIONS,
    ));
});
