import type { Clock } from '@/types/clock';
import type { BluetoothRadio, ByteStream } from '@/types/radios';
import { createScope, type Scope } from '@/utils/createScope';

export const BLUETOOTH_UUIDS = {
  projection: '4de17a00-52cb-11e6-bdf4-0800200c9a66',
  handsFree: '0000111e-0000-1000-8000-00805f9b34fb',
  handsFreeGateway: '0000111f-0000-1000-8000-00805f9b34fb',
  headsetGateway: '00001112-0000-1000-8000-00805f9b34fb',
};

const RECORD_NAMES = { projection: 'Binnacle projection', handsFree: 'Binnacle hands-free' };
/** Android can refuse a record that closely follows another. */
const PUBLISH_ATTEMPT_COUNT = 3;
const PUBLISH_RETRY_DELAY_MS = 1500;

export type BluetoothService = keyof typeof RECORD_NAMES;

export type BluetoothRecords = {
  setPublished(shouldPublish: boolean): void;
  /** Resolves with whether the projection record is published, retrying an earlier failure. */
  ensurePublished(): Promise<boolean>;
  /** Reopens the listeners if they are published. A listener can fail without a close event. */
  refreshRecords(): void;
};

type Dependencies = {
  bluetooth: BluetoothRadio;
  clock: Clock;
  onConnection(service: BluetoothService, stream: ByteStream): void;
};

/** The two RFCOMM listeners. They are reopened if the platform closes one. */
export function createBluetoothRecords(dependencies: Dependencies): BluetoothRecords {
  const { bluetooth, clock, onConnection } = dependencies;
  let publication: { scope: Scope; isPublished: Promise<boolean> } | null = null;

  async function openListener(service: BluetoothService, scope: Scope) {
    const listener = await bluetooth.listen(
      { name: RECORD_NAMES[service], uuid: BLUETOOTH_UUIDS[service] },
      (stream) => onConnection(service, stream),
    );
    scope.addCleanup(() => listener.close());
    scope.addCleanup(
      listener.onClose(() => scope.startTimeout(PUBLISH_RETRY_DELAY_MS, republishRecords)),
    );
  }

  async function publishRecord(service: BluetoothService, scope: Scope) {
    for (let index = 0; index < PUBLISH_ATTEMPT_COUNT && !scope.signal.aborted; index += 1) {
      try {
        if (index > 0) await scope.waitMs(PUBLISH_RETRY_DELAY_MS);
        await scope.waitFor(openListener(service, scope));
        return true;
      } catch {
        continue;
      }
    }
    return false;
  }

  async function publishRecords(scope: Scope) {
    const isPublished = await publishRecord('projection', scope);
    // A refusal is tolerated: some platforms already publish a hands-free record.
    if (isPublished) void publishRecord('handsFree', scope);
    return isPublished;
  }

  function republishRecords() {
    publication?.scope.close();
    const scope = createScope(clock);
    publication = { scope, isPublished: publishRecords(scope) };
    return publication.isPublished;
  }

  return {
    setPublished(shouldPublish) {
      if (shouldPublish && !publication) void republishRecords();
      if (shouldPublish) return;
      publication?.scope.close();
      publication = null;
    },
    async ensurePublished() {
      if (await publication?.isPublished) return true;
      return publication !== null && republishRecords();
    },
    refreshRecords() {
      if (publication) void republishRecords();
    },
  };
}
