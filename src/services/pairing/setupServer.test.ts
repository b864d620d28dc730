import * as fc from 'fast-check';

import { createSetupHarness } from '../../../test/companion/createSetupHarness';
import { getFuzzRunCount } from '../../../test/fuzz';

import { createMessageDecoder, encodeMessage } from './messageCodec';
import { headUnitMessageSchema, SETUP_PORT } from './setupProtocol';
import { FIRST_MESSAGE_TIMEOUT_MS, MAX_IDLE_SOCKET_COUNT } from './setupServer';

const WRONG_CODE = '000000';

const encodeRequest = (code: string, fields = {}) =>
  encodeMessage({ type: 'pairRequest', code, phoneName: 'Pixel 8', bssid: null, ...fields });

async function createServerHarness() {
  const harness = await createSetupHarness();

  /** Opens a socket, writes `chunks` and returns the replies, to which later ones are added. */
  async function sendChunks(...chunks: Uint8Array[]) {
    const stream = harness.radios.tcp.dial('192.168.49.23', SETUP_PORT);
    const decoder = createMessageDecoder(headUnitMessageSchema);
    const replies = [];
    stream.onData((chunk) =>
      replies.push(...decoder.decodeChunk(chunk).map(({ message }) => message)),
    );
    chunks.forEach(stream.write);
    await harness.clock.advanceBy(0);
    return replies;
  }

  async function sendWrongCodes(count: number) {
    for (let index = 0; index < count; index += 1) {
      await sendChunks(encodeRequest(WRONG_CODE));
      await harness.clock.advanceBy(1000);
    }
  }

  return { ...harness, sendChunks, sendWrongCodes, code: harness.getPairingState().code };
}

describe('setup server', () => {
  it('listens only while Pairing is open', async () => {
    const { radios, pairing } = await createServerHarness();
    expect(radios.tcp.listOpenPorts()).toEqual([SETUP_PORT]);
    pairing.close();
    expect(radios.tcp.listOpenPorts()).toEqual([]);
  });

  it('does not start if Pairing closes while the group is being created', async () => {
    const { radios, pairing, clock } = await createServerHarness();
    pairing.close();
    radios.wifiDirect.destroyGroup();
    radios.wifiDirect.behavior.groupInfoDelayMs = 3000;
    pairing.open();
    await clock.advanceBy(1000);
    pairing.close();
    await clock.advanceBy(10_000);
    expect(radios.tcp.listOpenPorts()).toEqual([]);
  });

  it('listens again when Wi-Fi returns', async () => {
    const { radios, clock, getPairingState } = await createServerHarness();
    radios.wifiDirect.setEnabled(false);
    await clock.advanceBy(0);
    expect(getPairingState().errorCode).toBe('wifiOff');
    radios.wifiDirect.setEnabled(true);
    await clock.advanceBy(0);
    expect(getPairingState()).toMatchObject({ step: 'waiting', errorCode: null });
    expect(radios.tcp.listOpenPorts()).toEqual([SETUP_PORT]);
  });

  it('publishes the peer name and not the code', async () => {
    const { radios, getPairingState } = await createServerHarness();
    expect(radios.wifiDirect.record.services).toEqual([
      {
        instanceName: getPairingState().peerName,
        serviceType: '_binnacle._tcp',
        txtRecord: { version: '1' },
      },
    ]);
  });

  it('keeps the code after four wrong codes', async () => {
    const { sendWrongCodes, sendChunks, code } = await createServerHarness();
    await sendWrongCodes(4);
    expect(await sendChunks(encodeRequest(code))).toEqual([{ type: 'pending' }]);
  });

  it('replaces the code after five wrong codes', async () => {
    const { sendWrongCodes, sendChunks, code, getPairingState } = await createServerHarness();
    await sendWrongCodes(5);
    expect(getPairingState().notice).toBe('codeReplaced');
    expect(await sendChunks(encodeRequest(code))).toEqual([
      { type: 'rejected', reason: 'wrongCode' },
    ]);
  });

  it('checks at most one code a second', async () => {
    const { sendChunks, code, clock } = await createServerHarness();
    await sendChunks(encodeRequest(WRONG_CODE));
    await clock.advanceBy(999);
    expect(await sendChunks(encodeRequest(code))).toEqual([
      { type: 'rejected', reason: 'rateLimited' },
    ]);
  });

  it('saves one record for a request that is sent twice', async () => {
    const { sendChunks, code, pairing, getPhones } = await createServerHarness();
    const replies = await sendChunks(encodeRequest(code), encodeRequest(code));
    pairing.acceptRequest();
    pairing.acceptRequest();
    expect(replies).toEqual([{ type: 'pending' }]);
    expect(getPhones()).toHaveLength(1);
  });

  it('trims a 200-character name that the client did not trim', async () => {
    const { sendChunks, code, getPairingState } = await createServerHarness();
    await sendChunks(encodeRequest(code, { phoneName: 'N'.repeat(200) }));
    expect(getPairingState().phoneName).toBe('N'.repeat(40));
  });

  it("does not give a new phone the address of a live session's phone", async () => {
    const { sendChunks, radios, groupOwner, reopenPairing, pairing, getPairingState, getPhones } =
      await createServerHarness();
    radios.wifiDirect.addClient('3a:66:77:88:99:00');
    groupOwner.holdForSession();
    await reopenPairing();
    await sendChunks(encodeRequest(getPairingState().code));
    pairing.acceptRequest();
    expect(getPhones()).toMatchObject([{ peerMac: '' }]);
  });

  it.each([
    ['another version', encodeMessage({ version: 2 }), 'unsupportedVersion'],
    ['an oversized message', new Uint8Array(5000).fill(0x20), 'malformed'],
    ['a message out of order', encodeMessage({ type: 'bondSkipped' }), 'malformed'],
    [
      'an unrequested report',
      encodeMessage({ type: 'bssidReport', token: 'a', bssid: null }),
      'malformed',
    ],
  ])('rejects %s', async (_description, bytes, reason) => {
    const { sendChunks } = await createServerHarness();
    expect(await sendChunks(bytes)).toEqual([{ type: 'rejected', reason }]);
  });

  it('closes a socket that stays silent', async () => {
    const { sendChunks, radios, clock } = await createServerHarness();
    await sendChunks();
    await clock.advanceBy(FIRST_MESSAGE_TIMEOUT_MS);
    expect(radios.tcp.getOpenStreamCount()).toBe(0);
  });

  it('limits the number of silent sockets', async () => {
    const { sendChunks } = await createServerHarness();
    for (let index = 0; index < MAX_IDLE_SOCKET_COUNT; index += 1) await sendChunks();
    expect(await sendChunks()).toEqual([{ type: 'rejected', reason: 'busy' }]);
  });

  it('withdraws a request whose socket floods the server', async () => {
    const { sendChunks, code, getPairingState, radios } = await createServerHarness();
    await sendChunks(...Array(100).fill(encodeRequest(code)));
    expect(getPairingState().step).toBe('waiting');
    expect(radios.tcp.getOpenStreamCount()).toBe(0);
  });

  it('still takes a valid request after any random input', async () => {
    const chunkArbitrary = fc.oneof(
      fc.uint8Array({ maxLength: 6000, size: 'max' }),
      fc
        .dictionary(fc.constantFrom('type', 'code', 'token', 'bssid'), fc.jsonValue())
        .map(encodeMessage),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(chunkArbitrary, { maxLength: 4 }), async (chunks) => {
        const { sendChunks, code, getPairingState } = await createServerHarness();
        await sendChunks(...chunks);
        expect(getPairingState().step).toBe('waiting');
        expect(await sendChunks(encodeRequest(code))).toEqual([{ type: 'pending' }]);
      }),
      { seed: 5290, numRuns: getFuzzRunCount(100) },
    );
  });
});
