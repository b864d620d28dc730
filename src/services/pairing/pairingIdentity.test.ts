import { decodeRecord } from '@/services/storage/recordDefinition';
import { createRecordStorage } from '@/services/storage/recordStorage';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createSimulatedClock } from '../../../dev/fakes/simulatedClock';
import peerNameFixture from '../../../test/fixtures/storage/peerName.v1.json';

import { generatePairingCode, loadPeerName, peerNameRecord } from './pairingIdentity';

function createScriptedRandom(bytes: number[]) {
  return {
    getRandomBytes: (byteCount: number) => Uint8Array.from(bytes.splice(0, byteCount)),
    createUuid: () => '',
  };
}

describe('generatePairingCode', () => {
  it('keeps leading zeros', () => {
    expect(generatePairingCode(createScriptedRandom([0, 10, 21, 132, 243, 249]))).toBe('001239');
  });

  it('discards the bytes that would bias the digits', () => {
    expect(generatePairingCode(createScriptedRandom([250, 1, 255, 2, 3, 4, 5, 6]))).toBe('123456');
  });
});

describe('loadPeerName', () => {
  it('keeps the name that it generated first', async () => {
    const storage = createRecordStorage(createMemoryStorage(), createSimulatedClock());
    const random = createScriptedRandom([0x0f, 0x2a, 0xff, 0xff]);
    expect(await loadPeerName(storage, random)).toBe('Binnacle 0F2A');
    expect(await loadPeerName(storage, random)).toBe('Binnacle 0F2A');
  });

  it('opens a version 1 record', () => {
    expect(decodeRecord(peerNameRecord, JSON.stringify(peerNameFixture))).toBe('Binnacle 4F2A');
  });
});
