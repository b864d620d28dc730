import type { ConnectionErrorCode } from '@/types/connection';
import type { BluetoothRadio, ByteStream } from '@/types/radios';
import type { Scope } from '@/utils/createScope';

import { BLUETOOTH_UUIDS } from './bluetoothRecords';
import { runHandsFreeExchange } from './handsFree';

const CONNECT_TIMEOUT_MS = 18_000;
const PROJECTION_SOCKET_TIMEOUT_MS = 15_000;

/** The headset profile has no AT exchange. */
export type WakeLink = { stream: ByteStream; profile: 'handsFree' | 'headset' };

type WakeTarget = {
  bluetooth: BluetoothRadio;
  address: string;
  isLinked(): boolean;
  onProgress(): void;
};

async function connectGateway(parentScope: Scope, target: WakeTarget, uuid: string) {
  const controller = new AbortController();
  const scope = parentScope.createChild();
  let isPending = true;
  scope.addCleanup(() => isPending && controller.abort());
  scope.startTimeout(CONNECT_TIMEOUT_MS, scope.close);
  target.onProgress();

  const stream = await target.bluetooth
    .connect({ address: target.address, uuid }, controller.signal)
    .catch(() => null);
  isPending = false;
  scope.close();
  if (!controller.signal.aborted) return stream;
  stream?.close();
  return null;
}

/** Resolves with null if the phone is absent or refuses, or if `scope` closes. */
export async function openWakeLink(scope: Scope, target: WakeTarget): Promise<WakeLink | null> {
  const handsFreeStream = await connectGateway(scope, target, BLUETOOTH_UUIDS.handsFreeGateway);
  if (handsFreeStream) return { stream: handsFreeStream, profile: 'handsFree' };
  // Paging an absent phone a second time would only double the wait.
  if (scope.signal.aborted || !target.isLinked()) return null;
  const headsetStream = await connectGateway(scope, target, BLUETOOTH_UUIDS.headsetGateway);
  return headsetStream && { stream: headsetStream, profile: 'headset' };
}

/**
 * Holds `link` open until `scope` closes. Resolves with the failure that applies if the phone has
 * not opened its projection socket by then.
 */
export function holdWakeLink({ stream, profile }: WakeLink, scope: Scope) {
  return new Promise<ConnectionErrorCode>((resolve) => {
    scope.addCleanup(() => stream.close());
    scope.addCleanup(stream.onClose(() => resolve('handsFreeDropped')));
    scope.startTimeout(PROJECTION_SOCKET_TIMEOUT_MS, () => resolve('phoneNotResponding'));
    if (profile === 'handsFree') runHandsFreeExchange(stream, scope);
  });
}
