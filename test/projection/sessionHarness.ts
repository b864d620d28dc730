import { CHANNEL_IDS, type SendMessage } from '@/services/projection/channels/channel';
import { encodeMessage } from '@/services/projection/messageCodec';
import { createProjectionSession } from '@/services/projection/projectionSession';
import type { SessionProfile } from '@/types/projection';
import type { Subscribe } from '@/utils/createEmitter';

import { createMemoryTransport } from '../../dev/fakes/memoryTransport';
import { createSimulatedClock } from '../../dev/fakes/simulatedClock';
import { SAMPLE_PROFILE } from '../../dev/phone/sampleProfile';

export type SessionHarness = ReturnType<typeof createSessionHarness>;

export function collectEvents<Event>(subscribe: Subscribe<Event>): Event[] {
  const events: Event[] = [];
  subscribe((event) => events.push(event));
  return events;
}

/** The real session joined to the strict phone simulator, on simulated time. */
export function createSessionHarness(profile: Partial<SessionProfile> = {}) {
  const clock = createSimulatedClock();
  const transport = createMemoryTransport({ clock });
  const session = createProjectionSession({ transport, clock });
  session.setProfile({ ...SAMPLE_PROFILE, ...profile });

  return {
    clock,
    transport,
    session,
    /** Resolves with the phone once the handshake and everything that follows at once is done. */
    async connectPhone() {
      const credential = { certificateChain: [], privateKeyPkcs8: new Uint8Array() };
      await transport.listen({ address: '127.0.0.1', port: 0, credential, singleSession: true });
      transport.connectPhone();
      await clock.advanceBy(transport.behavior.handshakeDurationMs);
      return transport.getPhone();
    },
    /** Delivers the messages in flight, and throws if the phone found a rule broken. */
    async deliverMessages() {
      await clock.advanceBy(0);
      expect(transport.record.violations).toEqual([]);
    },
    /** Sends to the session directly, bypassing the phone simulator. */
    createInjector(channel: keyof typeof CHANNEL_IDS): SendMessage {
      return (messageId, schema, fields) =>
        transport.emitEvent({
          type: 'message',
          channelId: CHANNEL_IDS[channel],
          messageId,
          payload: encodeMessage(schema, fields),
        });
    },
  };
}

export async function createConnectedHarness(profile: Partial<SessionProfile> = {}) {
  const harness = createSessionHarness(profile);
  const phone = await harness.connectPhone();
  await harness.deliverMessages();
  return { ...harness, phone };
}
