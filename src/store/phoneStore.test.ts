import { createRecordStorage } from '@/services/storage/recordStorage';

import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createSimulatedClock } from '../../dev/fakes/simulatedClock';
import storedRecord from '../../test/fixtures/storage/phones.v1.json';

import { createPhoneStore } from './phoneStore';

const FIRST_PHONE = {
  id: 'first',
  name: 'Pixel 9',
  peerMac: '3a:11:22:33:44:55',
  bluetoothAddress: 'A4:11:22:33:44:55',
  lastIpHint: null,
  pairedAt: '2027-05-01T09:30:00.000Z',
};
const SECOND_PHONE = { ...FIRST_PHONE, id: 'second', peerMac: '', bluetoothAddress: null };

function setUpStore(items: Record<string, string> = {}) {
  const store = createPhoneStore(
    createRecordStorage(createMemoryStorage(items), createSimulatedClock()),
  );
  return { store, listIds: () => store.getState().phones.map(({ id }) => id) };
}

it('opens a version 1 record', async () => {
  const { store } = setUpStore({ phones: JSON.stringify(storedRecord) });
  await store.load();
  expect(store.getState()).toEqual(storedRecord.value);
});

it.each([
  ['trims the name', '  Pixel 9 \n', 'Pixel 9'],
  ['cuts the name to 40 characters', 'x'.repeat(200), 'x'.repeat(40)],
  ['does not split a surrogate pair', '🏍'.repeat(41), '🏍'.repeat(40)],
])('%s', (_title, name, expectedName) => {
  expect(setUpStore().store.savePhone({ ...FIRST_PHONE, name }).name).toBe(expectedName);
});

it('refuses a blank name', () => {
  const { store } = setUpStore();
  store.savePhone(FIRST_PHONE);
  expect(store.renamePhone('first', '   ')).toBe(false);
  expect(store.getPhone('first')?.name).toBe('Pixel 9');
});

it('updates the record when a phone pairs again', () => {
  const { store } = setUpStore();
  store.savePhone(FIRST_PHONE);
  store.savePhone({ ...FIRST_PHONE, id: 'new', name: 'Renamed', bluetoothAddress: null });
  expect(store.getState().phones).toEqual([
    { ...FIRST_PHONE, name: 'Renamed', lastConnectedAt: null },
  ]);
});

it('merges two records that turn out to share a Bluetooth address', () => {
  const { store, listIds } = setUpStore();
  store.savePhone(FIRST_PHONE);
  store.savePhone(SECOND_PHONE);
  store.updatePhone('second', { bluetoothAddress: FIRST_PHONE.bluetoothAddress });
  expect(listIds()).toEqual(['second']);
});

it('keeps two phones whose addresses are both unknown', () => {
  const { store, listIds } = setUpStore();
  store.savePhone(SECOND_PHONE);
  store.savePhone({ ...SECOND_PHONE, id: 'third' });
  expect(listIds()).toEqual(['third', 'second']);
});

it('lists the last connected phone first', () => {
  const { store, listIds } = setUpStore();
  store.savePhone(FIRST_PHONE);
  store.savePhone(SECOND_PHONE);
  store.markConnected('first', '2027-05-02T08:00:00.000Z');
  expect(listIds()).toEqual(['first', 'second']);
});
