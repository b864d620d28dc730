import { toBondState } from '@/services/device/bondState';
import { toUnsubscribe } from '@/services/device/nativeSupport';

import type { BluetoothModule } from '../../../../modules/peer-radio';
import type { BluetoothClient } from '../../types/services';

export function createBluetoothClient(nativeBluetooth: BluetoothModule): BluetoothClient {
  function createBond(address: string) {
    return new Promise<void>((resolve, reject) => {
      const subscription = nativeBluetooth.addListener('onBondChange', (event) => {
        const state = toBondState(event.bondState);
        if (event.address !== address || state === 'bonding') return;
        subscription.remove();
        if (state === 'bonded') resolve();
        else reject(new Error('The bond was refused or timed out'));
      });

      function rejectBond(error: unknown) {
        subscription.remove();
        reject(error);
      }

      nativeBluetooth.createBond(address).then((hasBegun) => {
        if (!hasBegun) rejectBond(new Error('BluetoothDevice.createBond returned false'));
      }, rejectBond);
    });
  }

  return {
    getAdapterName: () => nativeBluetooth.getAdapterName().catch(() => null),
    async listBondedDevices() {
      const devices = await nativeBluetooth.getBondedDevices();
      return devices.flatMap(({ name, address }) => (name === null ? [] : [{ name, address }]));
    },
    onDeviceFound: (listener) =>
      toUnsubscribe(
        nativeBluetooth.addListener('onDeviceFound', ({ name, address }) => {
          if (name !== null) listener({ name, address });
        }),
      ),
    async startDiscovery() {
      const hasStarted = await nativeBluetooth.startDiscovery();
      if (!hasStarted) throw new Error('BluetoothAdapter.startDiscovery returned false');
    },
    async stopDiscovery() {
      await nativeBluetooth.cancelDiscovery().catch(() => false);
    },
    createBond,
  };
}
