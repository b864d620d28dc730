import * as fc from 'fast-check';

import { getFuzzRunCount } from '../../../test/fuzz';

import { deriveBssidFromIpv6, parseBssid } from './bssid';

const toBytes = (hex: string) => [...Buffer.from(hex, 'hex')];

it('derives the BSSID from an EUI-64 link-local address', () => {
  expect(deriveBssidFromIpv6(toBytes('fe80000000000000a8bbccfffeddeeff'))).toBe(
    'AA:BB:CC:DD:EE:FF',
  );
});

it.each([
  ['a privacy address', 'fe800000000000001c2d3e4f5a6b7c8d'],
  ['a global address', '20010db800000000a8bbccfffeddeeff'],
  ['an address built from the placeholder', 'fe80000000000000000000fffe000000'],
])('derives nothing from %s', (_title, hex) => {
  expect(deriveBssidFromIpv6(toBytes(hex))).toBeNull();
});

it.each(['02:00:00:00:00:00', '00:00:00:00:00:00', 'ff:ff:ff:ff:ff:ff', 'aa:bb:cc', '', null])(
  'rejects %p',
  (text) => expect(parseBssid(text)).toBeNull(),
);

it('accepts other addresses that start with 02', () => {
  expect(parseBssid('02:1a:00:00:00:0b')).toBe('02:1A:00:00:00:0B');
});

it('inverts EUI-64 for any hardware address', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 6, maxLength: 6 }), ([first = 0, ...rest]) => {
      const suffix = [first ^ 0x02, ...rest.slice(0, 2), 0xff, 0xfe, ...rest.slice(2)];
      const text = [first, ...rest].map((octet) => octet.toString(16).padStart(2, '0')).join(':');
      expect(deriveBssidFromIpv6([...toBytes('fe80000000000000'), ...suffix])).toBe(
        parseBssid(text),
      );
    }),
    { seed: 64, numRuns: getFuzzRunCount() },
  );
});
