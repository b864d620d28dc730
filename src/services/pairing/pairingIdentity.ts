import { z } from 'zod';

import type { RecordDefinition } from '@/services/storage/recordDefinition';
import type { RecordStorage } from '@/services/storage/recordStorage';
import type { RandomService } from '@/types/system';
import { formatHex } from '@/utils/formatHex';

import { PAIRING_CODE_LENGTH } from './setupProtocol';

/** The largest multiple of 10 that a byte can reach. Higher values would bias the digits. */
const UNBIASED_BYTE_LIMIT = 250;

export const peerNameRecord: RecordDefinition<string> = {
  key: 'peerName',
  version: 1,
  schema: z.string().min(1),
};

export function generatePairingCode(random: RandomService): string {
  let code = '';
  while (code.length < PAIRING_CODE_LENGTH) {
    for (const byte of random.getRandomBytes(PAIRING_CODE_LENGTH - code.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) code += byte % 10;
    }
  }
  return code;
}

/** Returns a name such as "Binnacle 4F2A", which is generated on first use and then kept. */
export async function loadPeerName(storage: RecordStorage, random: RandomService) {
  const storedName = await storage.readRecord(peerNameRecord);
  if (storedName) return storedName;
  const suffix = formatHex(random.getRandomBytes(2));
  const peerName = `Binnacle ${suffix.toUpperCase()}`;
  storage.writeRecord(peerNameRecord, peerName);
  return peerName;
}
