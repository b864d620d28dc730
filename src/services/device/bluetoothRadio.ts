import { ResultCode, startActivityAsync } from 'expo-intent-launcher';

import type { BluetoothRadio } from '@/types/radios';

import type { BluetoothModule } from '../../../modules/peer-radio';

import { toBondState } from './bondState';
import type { ObservedFlag } from './deviceState';
import { toUnsubscribe } from './nativeSupport';
import type { Sockets } from './sockets';

async function requestDiscoverable(durationS: number): Promise<boolean> {
  try {
    const { resultCode } = await startActivityAsync(
      'android.bluetooth.adapter.action.REQUEST_DISCOVERABLE',
      { extra: { 'android.bluetooth.adapter.extra.DISCOVERABLE_DURATION': durationS } },
    );
    // If the user agrees, `resultCode` is the duration and not `ResultCode.Success`.
    return resultCode !== ResultCode.Canceled;
  } catch {
    // The permission is missing, or there is no activity to show the prompt.
    return false;
  }
}

export function createBluetoothRadio(
  nativeBluetooth: BluetoothModule,
  bluetoothSwitch: ObservedFlag,
  sockets: Sockets,
): BluetoothRadio {
  return {
    isEnabled: bluetoothSwitch.getValue,
    onEnabledChange: bluetoothSwitch.onChange,
    getAdapterName: () => nativeBluetooth.getAdapterName().catch(() => null),
    getBondedDevices: () => nativeBluetooth.getBondedDevices().catch(() => []),
    onBondChange: (listener) =>
      toUnsubscribe(
        nativeBluetooth.addListener('onBondChange', ({ address, name, bondState }) =>
          listener({ address, name, state: toBondState(bondState) }),
        ),
      ),
    onLinkChange: (listener) =>
      toUnsubscribe(nativeBluetooth.addListener('onLinkChange', listener)),
    requestDiscoverable,
    listen: sockets.listenRfcomm,
    connect: sockets.connectRfcomm,
  };
}
