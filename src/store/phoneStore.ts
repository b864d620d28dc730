import { z } from 'zod';

import type { RecordDefinition } from '@/services/storage/recordDefinition';
import type { RecordStorage } from '@/services/storage/recordStorage';
import type { PairedPhone } from '@/types/connection';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export const MAX_PHONE_NAME_LENGTH = 40;

/** Trims `name` and cuts it to 40 code points, so that no surrogate pair is split. */
export const phoneNameSchema = z
  .string()
  .transform((name) => [...name.trim()].slice(0, MAX_PHONE_NAME_LENGTH).join('').trimEnd())
  .pipe(z.string().min(1));

const pairedPhoneSchema = z.object({
  id: z.string().min(1),
  name: phoneNameSchema,
  peerMac: z.string(),
  bluetoothAddress: z.string().nullable(),
  lastIpHint: z.string().nullable(),
  pairedAt: z.iso.datetime(),
  lastConnectedAt: z.iso.datetime().nullable(),
});

/** `phones` is ordered by the most recent pairing or connection, latest first. */
export type PhoneState = { phones: PairedPhone[] };

type PhoneChanges = Partial<Pick<PairedPhone, 'bluetoothAddress' | 'lastIpHint'>>;

export type PhoneStore = PersistedStore<PhoneState> & {
  getPhone(phoneId: string | null): PairedPhone | undefined;
  /**
   * Adds `phone`, or updates the record that has its `id`, `peerMac` or `bluetoothAddress`.
   * Returns the stored record, which keeps its earlier `id`. Throws if the name is blank.
   */
  savePhone(phone: Omit<PairedPhone, 'lastConnectedAt'>): PairedPhone;
  /** Removes any other record that has the same `bluetoothAddress`. */
  updatePhone(phoneId: string, changes: PhoneChanges): void;
  /** Returns false, and changes nothing, if `name` is blank. */
  renamePhone(phoneId: string, name: string): boolean;
  markConnected(phoneId: string, connectedAt: string): void;
  /** Screens call `ConnectionService.forgetPhone`, which disconnects first. */
  removePhone(phoneId: string): void;
};

export const phonesRecord: RecordDefinition<PhoneState> = {
  key: 'phones',
  version: 1,
  schema: z.object({ phones: z.array(pairedPhoneSchema) }),
};

type PhoneIdentity = Pick<PairedPhone, 'id' | 'peerMac' | 'bluetoothAddress'>;

function isSamePhone(first: PhoneIdentity, second: PhoneIdentity) {
  return (['id', 'peerMac', 'bluetoothAddress'] as const).some(
    (field) => first[field] && first[field].toUpperCase() === second[field]?.toUpperCase(),
  );
}

export function createPhoneStore(storage: RecordStorage): PhoneStore {
  const store = createPersistedStore(storage, phonesRecord, { phones: [] });
  const getPhones = () => store.getState().phones;
  const getPhone = (phoneId: string | null) => getPhones().find(({ id }) => id === phoneId);

  function moveToFront(phone: PairedPhone) {
    store.setState({
      phones: [phone, ...getPhones().filter((other) => !isSamePhone(other, phone))],
    });
  }

  function applyChanges(phoneId: string, changes: Partial<PairedPhone>) {
    const phone = getPhone(phoneId);
    if (!phone) return;
    const updatedPhone = { ...phone, ...changes };
    store.setState({
      phones: getPhones()
        .filter((other) => other === phone || !isSamePhone(other, updatedPhone))
        .map((other) => (other === phone ? updatedPhone : other)),
    });
  }

  return {
    ...store,
    getPhone,
    savePhone(phone) {
      const previous = getPhones().find((other) => isSamePhone(other, phone));
      const savedPhone = {
        ...phone,
        id: previous?.id ?? phone.id,
        name: phoneNameSchema.parse(phone.name),
        bluetoothAddress: phone.bluetoothAddress ?? previous?.bluetoothAddress ?? null,
        lastConnectedAt: previous?.lastConnectedAt ?? null,
      };
      moveToFront(savedPhone);
      return savedPhone;
    },
    updatePhone: applyChanges,
    renamePhone(phoneId, name) {
      const result = phoneNameSchema.safeParse(name);
      if (result.success) applyChanges(phoneId, { name: result.data });
      return result.success;
    },
    markConnected(phoneId, connectedAt) {
      const phone = getPhone(phoneId);
      if (phone) moveToFront({ ...phone, lastConnectedAt: connectedAt });
    },
    removePhone: (phoneId) =>
      store.setState({ phones: getPhones().filter(({ id }) => id !== phoneId) }),
  };
}
