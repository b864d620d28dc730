import { z } from 'zod';

import type { RecordDefinition } from '@/services/storage/recordDefinition';
import { createRecordStorage } from '@/services/storage/recordStorage';
import type { Clock } from '@/types/clock';
import type { KeyValueStorage } from '@/types/storage';
import type { RandomService } from '@/types/system';

/** 32 symbols, so that a random byte selects each with equal probability. */
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const PASSPHRASE_LENGTH = 26;

const networkProfileSchema = z.object({
  /** The phone stores its consent under this id, so it outlives the SSID and passphrase. */
  unitId: z.string().min(1),
  ssid: z.string().startsWith('DIRECT-').max(32),
  passphrase: z.string().min(8).max(63),
  /** A BSSID that the companion saw on two consecutive groups. */
  stableBssid: z.string().nullable(),
});

export type NetworkProfile = z.infer<typeof networkProfileSchema>;

const networkProfileRecord: RecordDefinition<NetworkProfile> = {
  key: 'network',
  version: 1,
  schema: networkProfileSchema,
};

export type NetworkProfileStore = {
  /** Generates and saves the profile on first use. */
  getProfile(): Promise<NetworkProfile>;
  replaceCredentials(): Promise<NetworkProfile>;
  setStableBssid(stableBssid: string | null): void;
};

type Dependencies = { secureStorage: KeyValueStorage; clock: Clock; random: RandomService };

export function createNetworkProfileStore({
  secureStorage,
  clock,
  random,
}: Dependencies): NetworkProfileStore {
  const storage = createRecordStorage(secureStorage, clock);
  let currentProfile: Promise<NetworkProfile> | undefined;

  function generateText(length: number) {
    const bytes = random.getRandomBytes(length);
    return Array.from(bytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
  }

  function generateCredentials() {
    return {
      ssid: `DIRECT-${generateText(2)}-Binnacle-${generateText(4)}`,
      passphrase: generateText(PASSPHRASE_LENGTH),
    };
  }

  function saveProfile(profile: NetworkProfile) {
    storage.writeRecord(networkProfileRecord, profile);
    return profile;
  }

  async function loadProfile() {
    return (
      (await storage.readRecord(networkProfileRecord)) ??
      saveProfile({ unitId: random.createUuid(), stableBssid: null, ...generateCredentials() })
    );
  }

  function getProfile() {
    currentProfile ??= loadProfile();
    return currentProfile;
  }

  function updateProfile(changes: Partial<NetworkProfile>) {
    currentProfile = getProfile().then((profile) => saveProfile({ ...profile, ...changes }));
    return currentProfile;
  }

  return {
    getProfile,
    replaceCredentials: () => updateProfile(generateCredentials()),
    setStableBssid: (stableBssid) => void updateProfile({ stableBssid }),
  };
}
