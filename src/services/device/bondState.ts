import type { BondEvent } from '@/types/radios';

const BOND_BONDING = 11;
const BOND_BONDED = 12;

/** Converts a `BluetoothDevice.BOND_*` value. */
export function toBondState(bondState: number): BondEvent['state'] {
  if (bondState === BOND_BONDED) return 'bonded';
  return bondState === BOND_BONDING ? 'bonding' : 'none';
}
