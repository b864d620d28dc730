import type { Clock } from '@/types/clock';
import type { ByteStream, TcpService } from '@/types/radios';

import { createListenerTable } from './listenerTable';
import { createSimulatedBluetooth } from './simulatedBluetooth';
import {
  createSimulatedWifiDirect,
  OWNER_ADDRESS,
  type SimulatedWifiDirect,
} from './simulatedWifiDirect';
import { createStreamPair, type StreamPair } from './streamPair';

export type SimulatedRadios = ReturnType<typeof createSimulatedRadios>;

function createSimulatedTcp(wifiDirect: SimulatedWifiDirect) {
  const listeners = createListenerTable<number>();
  const pairs = new Set<StreamPair>();

  function dropStreams() {
    for (const pair of [...pairs]) pair.drop();
  }

  // A listener stays bound to an address that has gone, as on Android. Only streams fail.
  wifiDirect.onGroupChange(() => {
    if (!wifiDirect.getGroup()) dropStreams();
  });

  const service: TcpService = {
    async listen({ address, port }, onConnection) {
      if (address !== OWNER_ADDRESS || !wifiDirect.getGroup() || listeners.find(port)) {
        throw new Error(`Cannot bind ${address}:${port}.`);
      }
      return listeners.open(port, onConnection);
    },
  };

  return {
    ...service,
    /** The client at `ipAddress` connects to `port`. Returns its end, or null if refused. */
    dial(ipAddress: string, port: number): ByteStream | null {
      const listener = listeners.find(port);
      if (!listener || !wifiDirect.getGroup()) return null;
      const pair: StreamPair = createStreamPair(ipAddress, () => pairs.delete(pair));
      pairs.add(pair);
      listener.onConnection(pair.headUnit);
      return pair.phone;
    },
    dropStreams,
    listOpenPorts: listeners.listKeys,
    getOpenStreamCount: () => pairs.size,
  };
}

/** `Radios` without hardware. Each radio adds `behavior`, `record` and the remote side's actions. */
export function createSimulatedRadios({ clock }: { clock: Clock }) {
  const wifiDirect = createSimulatedWifiDirect(clock);
  return {
    wifiDirect,
    bluetooth: createSimulatedBluetooth(clock),
    tcp: createSimulatedTcp(wifiDirect),
  };
}
