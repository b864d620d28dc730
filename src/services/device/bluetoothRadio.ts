import { ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { sendIntent } from 'expo-linking';

import type { BluetoothRadio } from '@/types/radios';

import type { BluetoothModule } from '../../../modules/peer-radio';

import { toBondState } from './bondState';
import type { ObservedFlag } from './deviceState';
import { logRejection, toUnsubscribe } from './nativeSupport';
import type { Sockets } from './sockets';

const ACTION_REQUEST_DISCOVERABLE = 'android.bluetooth.adapter.action.REQUEST_DISCOVERABLE';

async function requestDiscoverable(durationS: number): Promise<boolean> {
  try {
    const { resultCode } = await startActivityAsync(ACTION_REQUEST_DISCOVERABLE, {
      extra: { 'android.bluetooth.adapter.extra.DISCOVERABLE_DURATION': durationS },
    });
    // If the user agrees, `resultCode` is the duration and not `ResultCode.Success`.
    return resultCode !== ResultCode.Canceled;
  } catch {
    // expo-intent-launcher rejects while an earlier result is pending. `sendIntent` reports no
    // answer and cannot pass an integer extra, so Android's default of 120 s applies.
    logRejection('sendIntent', sendIntent(ACTION_REQUEST_DISCOVERABLE));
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
