import { z } from 'zod';

import { phoneNameSchema } from '@/store/phoneStore';

export const SETUP_PROTOCOL_VERSION = 1;
export const SETUP_SERVICE_TYPE = '_binnacle._tcp';
export const SETUP_PORT = 5290;
export const PAIRING_CODE_LENGTH = 6;

/** The time that the companion has to rejoin the recreated group and report its BSSID. */
export const BSSID_CHECK_TIMEOUT_MS = 90_000;

export const pairingCodeSchema = z.string().length(PAIRING_CODE_LENGTH).regex(/^\d+$/);

export const bssidSchema = z.mac().nullable();

/** Line breaks and bidirectional overrides would let a name rearrange the text around it. */
export const requestedNameSchema = z
  .string()
  .transform((name) => name.replace(/[\p{Cc}\u2028-\u202e\u2066-\u2069]+/gu, ' '))
  .pipe(phoneNameSchema);

const tokenSchema = z.string().min(1).max(64);
const bluetoothNameSchema = z.string().max(248).nullable();

export const companionMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('pairRequest'),
    code: pairingCodeSchema,
    phoneName: requestedNameSchema,
    bssid: bssidSchema,
  }),
  z.object({ type: z.literal('bssidReport'), token: tokenSchema, bssid: bssidSchema }),
  z.object({ type: z.literal('alreadyBonded'), bluetoothName: bluetoothNameSchema }),
  z.object({ type: z.literal('bondSkipped') }),
]);

const rejectionReasonSchema = z.enum([
  'wrongCode',
  'declined',
  'busy',
  'rateLimited',
  'malformed',
  'unsupportedVersion',
]);

export const headUnitMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pending') }),
  z.object({ type: z.literal('rejected'), reason: rejectionReasonSchema }),
  z.object({ type: z.literal('bssidCheckRequest'), token: tokenSchema }),
  z.object({
    type: z.literal('accepted'),
    bssidStatus: z.enum(['derived', 'stable', 'unstable', 'unknown']),
  }),
  z.object({ type: z.literal('bondInvitation'), bluetoothName: bluetoothNameSchema }),
  z.object({ type: z.literal('finished'), hasBluetoothBond: z.boolean() }),
]);

export type CompanionMessage = z.infer<typeof companionMessageSchema>;
export type HeadUnitMessage = z.infer<typeof headUnitMessageSchema>;
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;
