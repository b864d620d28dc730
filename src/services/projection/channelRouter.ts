import type { ProjectionTransport, TransportMessage } from '@/types/transport';

import { type Channel, CHANNEL_IDS, type SendMessage } from './channels/channel';
import { encodeMessage } from './messageCodec';
import { ChannelOpenResponseSchema, ControlMessageId, Status } from './proto';

export type ChannelRouter = {
  /** Lets the phone open `channelId`. The control channel is open from the start. */
  addChannel(channelId: number, channel: Channel): void;
  createSender(channelId: number): SendMessage;
  isOpen(channelId: number): boolean;
  routeMessage(message: TransportMessage): void;
  /** Afterwards no sender of this router reaches the transport, which may serve a new phone. */
  closeAllChannels(): void;
};

/** Tracks which channels of one connection are open, and delivers messages to their handlers. */
export function createChannelRouter(transport: Pick<ProjectionTransport, 'send'>): ChannelRouter {
  const channels = new Map<number, Channel>();
  const openChannelIds = new Set<number>([CHANNEL_IDS.control]);

  function openChannel(channelId: number) {
    const isAdvertised = channels.has(channelId);
    if (isAdvertised) openChannelIds.add(channelId);
    const status = isAdvertised ? Status.SUCCESS : Status.INVALID_SERVICE;
    transport.send({
      channelId,
      messageId: ControlMessageId.CHANNEL_OPEN_RESPONSE,
      payload: encodeMessage(ChannelOpenResponseSchema, { status }),
      control: true,
    });
  }

  function closeChannel(channelId: number) {
    if (openChannelIds.delete(channelId)) channels.get(channelId)?.reset();
  }

  return {
    addChannel: (channelId, channel) => channels.set(channelId, channel),
    createSender: (channelId) => (messageId, schema, fields) => {
      if (!openChannelIds.has(channelId)) return;
      transport.send({ channelId, messageId, payload: encodeMessage(schema, fields) });
    },
    isOpen: (channelId) => openChannelIds.has(channelId),
    routeMessage({ channelId, messageId, payload }) {
      const isServiceChannel = channelId !== CHANNEL_IDS.control;
      if (isServiceChannel && messageId === ControlMessageId.CHANNEL_OPEN_REQUEST) {
        openChannel(channelId);
      } else if (isServiceChannel && messageId === ControlMessageId.CHANNEL_CLOSE) {
        closeChannel(channelId);
      } else if (openChannelIds.has(channelId)) {
        channels.get(channelId)?.handlers[messageId]?.(payload);
      }
    },
    closeAllChannels: () => [...openChannelIds].forEach(closeChannel),
  };
}
