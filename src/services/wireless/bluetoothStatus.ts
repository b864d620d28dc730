import type { PermissionStore } from '@/store/permissionStore';
import type { PhoneStore } from '@/store/phoneStore';
import type { ConnectionErrorCode, PairedPhone } from '@/types/connection';
import type { BluetoothRadio } from '@/types/radios';

type Dependencies = { bluetooth: BluetoothRadio; permissions: PermissionStore; phones: PhoneStore };

export type BondedPhone = PairedPhone & { bluetoothAddress: string };

/** Returns why no phone can be reached over Bluetooth, or null. */
export function findBluetoothBlocker({ bluetooth, permissions }: Dependencies) {
  let code: ConnectionErrorCode | null = null;
  if (!bluetooth.isEnabled()) code = 'bluetoothOff';
  else if (permissions.getState().bluetooth !== 'granted') code = 'bluetoothDenied';
  return code;
}

/** Only these may be woken: connecting to any other device opens a pairing prompt on it. */
export async function listBondedPhones(dependencies: Dependencies): Promise<BondedPhone[]> {
  if (findBluetoothBlocker(dependencies)) return [];
  const devices = await dependencies.bluetooth.getBondedDevices();
  return dependencies.phones
    .getState()
    .phones.filter((phone): phone is BondedPhone =>
      devices.some(({ address }) => address === phone.bluetoothAddress),
    );
}
