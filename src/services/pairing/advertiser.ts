import { ConnectionError } from '@/services/wireless/connectionError';
import type { Clock } from '@/types/clock';
import type { Radios, StreamListener } from '@/types/radios';

import type { ServerChannel } from './messageChannel';
import { SETUP_PROTOCOL_VERSION, SETUP_SERVICE_TYPE, type CompanionMessage } from './setupProtocol';
import { startSetupServer } from './setupServer';

type Options = {
  radios: Radios;
  clock: Clock;
  peerName: string;
  onFirstMessage(message: CompanionMessage, channel: ServerChannel): void;
  onListenerLost(): void;
};

/** The DNS-SD record and the setup listener, which exist together. */
export type Advertiser = {
  publish(ownerAddress: string): Promise<void>;
  /** Also cancels a pending `publish`. */
  withdraw(): void;
};

export function createAdvertiser(options: Options): Advertiser {
  const { radios, clock, peerName, onFirstMessage, onListenerLost } = options;
  let server: StreamListener | null = null;
  let withdrawalCount = 0;

  async function publish(address: string) {
    const withdrawalCountAtStart = withdrawalCount;
    const startedServer = await startSetupServer({
      tcp: radios.tcp,
      clock,
      address,
      onFirstMessage,
    });
    if (withdrawalCount !== withdrawalCountAtStart) return startedServer.close();

    server = startedServer;
    server.onClose(onListenerLost);
    const result = await radios.wifiDirect.addLocalService({
      instanceName: peerName,
      serviceType: SETUP_SERVICE_TYPE,
      txtRecord: { version: String(SETUP_PROTOCOL_VERSION) },
    });
    if (result !== 'ok') throw new ConnectionError(result === 'busy' ? 'groupBusy' : 'groupFailed');
  }

  function withdraw() {
    withdrawalCount += 1;
    if (!server) return;
    server.close();
    server = null;
    void radios.wifiDirect.clearLocalServices();
  }

  return { publish, withdraw };
}
