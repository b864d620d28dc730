import { create } from '@bufbuild/protobuf';

import { CHANNEL_IDS } from '@/services/projection/channels/channel';
import { encodeMessage } from '@/services/projection/messageCodec';
import {
  AudioStream,
  ControlMessageId,
  type DiscoveryResponse,
  DiscoveryResponseSchema,
  InputEventSchema,
  InputMessageId,
  MediaAckSchema,
  MediaMessageId,
  PingRequestSchema,
  PingResponseSchema,
  TouchAction,
} from '@/services/projection/proto';
import { createDiscoveryResponse } from '@/services/projection/serviceDiscovery';
import type { OutboundMessage } from '@/types/transport';

import { createConnectedHarness } from '../../test/projection/sessionHarness';
import { createSimulatedClock } from '../fakes/simulatedClock';

import { startPingMonitor } from './pingMonitor';
import { SAMPLE_PROFILE } from './sampleProfile';
import { checkDiscoveryResponse } from './serviceRules';

function createTouchMessage(action: TouchAction, x: number): OutboundMessage {
  const touch = { action, actionIndex: 0, pointers: [{ x, y: 0, pointerId: 0 }] };
  const payload = encodeMessage(InputEventSchema, { timestampNs: 0n, touch });
  return { channelId: CHANNEL_IDS.input, messageId: InputMessageId.INPUT_EVENT, payload };
}

const ACK_MESSAGE = {
  channelId: CHANNEL_IDS.video,
  messageId: MediaMessageId.MEDIA_ACK,
  payload: encodeMessage(MediaAckSchema, { sessionId: 1, ackCount: 1 }),
};

describe('messages', () => {
  it.each<[string, OutboundMessage]>([
    ['Missing required field MediaAck.session_id', { ...ACK_MESSAGE, payload: new Uint8Array() }],
    ['which is not open', { ...ACK_MESSAGE, channelId: 8 }],
    ['Wrong CONTROL flag', { ...ACK_MESSAGE, control: true }],
    ['Unexpected messageId', { ...ACK_MESSAGE, messageId: 0x8fff }],
    ['matches no unacknowledged packet', ACK_MESSAGE],
    ['outside the content', createTouchMessage(TouchAction.DOWN, 1280)],
    ['Invalid touch action=3', createTouchMessage(3 as TouchAction, 0)],
    ['do not continue', createTouchMessage(TouchAction.MOVE, 0)],
  ])('closes the connection with "%s"', async (expectedViolation, message) => {
    const { clock, transport } = await createConnectedHarness();

    transport.send(message);
    await clock.advanceBy(0);

    expect(transport.record.violations).toEqual([expect.stringContaining(expectedViolation)]);
    expect(transport.isConnected()).toBe(false);
  });

  it('stops at the end of the window and reports a missed acknowledgement', async () => {
    const { clock, transport, phone } = await createConnectedHarness();
    transport.setMediaRoutes([]);

    phone.actions.playAudio('media', {
      packets: [Uint8Array.of(0)],
      packetCount: 99,
      intervalMs: 0,
    });
    await clock.advanceBy(10_000);

    expect(phone.record.streams.media.sentPacketCount).toBe(30);
    expect(transport.record.violations).toEqual([expect.stringContaining('No MediaAck')]);
  });
});

describe('service list', () => {
  it.each<[string, (service: DiscoveryResponse['services'][number]) => unknown]>([
    ['No driving status sensor', (service) => service.sensorSource],
    ['No touch screen', (service) => service.inputSource],
    ['No system sink', (service) => service.mediaSink?.audioStream === AudioStream.SYSTEM],
    ['No microphone', (service) => service.microphoneSource],
  ])('is refused with "%s"', (expectedViolation, isOmitted) => {
    const discovery = create(DiscoveryResponseSchema, createDiscoveryResponse(SAMPLE_PROFILE));
    discovery.services = discovery.services.filter((service) => !isOmitted(service));

    expect(() => checkDiscoveryResponse(discovery)).toThrow(expectedViolation);
  });
});

describe('pings', () => {
  it.each([
    ['Missed PingResponse', ControlMessageId.PING_REQUEST, PingRequestSchema],
    ['Missed PingRequest', ControlMessageId.PING_RESPONSE, PingResponseSchema],
  ])('reports "%s" after 10 s', async (expectedViolation, sentMessageId, schema) => {
    const clock = createSimulatedClock();
    const handlers = startPingMonitor(clock, jest.fn());

    async function sendOneMessageType() {
      for (let second = 0n; second < 10n; second++) {
        handlers[sentMessageId]?.(encodeMessage(schema, { timestamp: second * 1_000_000_000n }));
        await clock.advanceBy(1000);
      }
    }

    await expect(sendOneMessageType()).rejects.toThrow(expectedViolation);
  });
});
