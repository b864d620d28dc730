import type { SendMessage } from '@/services/projection/channels/channel';
import { encodeMessage } from '@/services/projection/messageCodec';
import {
  AudioStream,
  ChannelOpenRequestSchema,
  ChannelOpenResponseSchema,
  Codec,
  ControlMessageId,
  DiscoveryRequestSchema,
  DiscoveryResponseSchema,
  NavigationFocusRequestSchema,
  NavigationFocusStateSchema,
  NavigationOwner,
  type Service,
  ShutdownRequestSchema,
  ShutdownResponseSchema,
  Status,
} from '@/services/projection/proto';
import type { Clock } from '@/types/clock';
import type { AudioChannel } from '@/types/projection';
import type { OutboundMessage } from '@/types/transport';

import { createAudioPlayer } from './audioPlayer';
import { createGuardedClock } from './guardedClock';
import { createInputReceiver } from './inputReceiver';
import { createMediaStream } from './mediaStream';
import { createMicrophoneReceiver } from './microphoneReceiver';
import { type ChannelName, createPhoneActions } from './phoneActions';
import { createSensorReceiver } from './sensorReceiver';
import { checkDiscoveryResponse } from './serviceRules';
import { checkRule, decodeStrictly } from './strictDecoding';
import {
  type ChannelContext,
  createPhoneRecord,
  type MediaClip,
  type PhoneBehavior,
  type PhoneChannel,
} from './types';
import { createVideoSource, type VideoSource } from './videoSource';

export const CONTROL_CHANNEL_ID = 0;

const AUDIO_CHANNELS: Partial<Record<number, AudioChannel>> = {
  [AudioStream.GUIDANCE]: 'guidance',
  [AudioStream.SYSTEM]: 'system',
  [AudioStream.MEDIA]: 'media',
};

type Dependencies = {
  clock: Clock;
  behavior: PhoneBehavior;
  videoClip: MediaClip;
  sendMessage(message: OutboundMessage): void;
  /** Closes the connection after the messages already sent. The caller then calls `stop`. */
  closeConnection(): void;
  /** Called with the broken rule. The caller closes the connection. */
  onViolation(error: unknown): void;
};

export type PhoneSession = ReturnType<typeof startPhoneSession>;
export type PhoneActions = PhoneSession['actions'];

/**
 * The phone's side of an authenticated connection, apart from pings. It works on whole messages
 * and uses no Node API, so it serves both the socket simulator and the in-memory transport.
 */
export function startPhoneSession(dependencies: Dependencies) {
  const { behavior, sendMessage, closeConnection, onViolation } = dependencies;
  const clock = createGuardedClock(dependencies.clock, onViolation);
  const record = createPhoneRecord();
  const channels = new Map<number, PhoneChannel>();
  const channelIds = new Map<ChannelName, number>([['control', CONTROL_CHANNEL_ID]]);
  const openChannelIds = new Set([CONTROL_CHANNEL_ID]);
  let video: VideoSource | undefined;

  function sendRaw(channelId: number | undefined, messageId: number, payload: Uint8Array) {
    if (channelId === undefined || !openChannelIds.has(channelId)) return;
    sendMessage({ channelId, messageId, payload });
  }

  function createSender(name: ChannelName): SendMessage {
    return (messageId, schema, fields) =>
      sendRaw(channelIds.get(name), messageId, encodeMessage(schema, fields));
  }

  const sendControl = createSender('control');
  const audioPlayer = createAudioPlayer(sendControl, record);

  function createChannel({ channelId, mediaSink, ...service }: Service): PhoneChannel {
    const context: ChannelContext = {
      clock,
      record,
      send: (messageId, schema, fields) =>
        sendRaw(channelId, messageId, encodeMessage(schema, fields)),
      sendRaw: (messageId, payload) => sendRaw(channelId, messageId, payload),
    };
    const audioChannel = mediaSink && AUDIO_CHANNELS[mediaSink.audioStream];

    if (audioChannel) {
      const stream = createMediaStream(context, Codec.PCM, record.streams[audioChannel]);
      audioPlayer.addStream(audioChannel, stream);
      return stream;
    }
    if (mediaSink) {
      channelIds.set('video', channelId);
      video = createVideoSource(context, {
        formats: mediaSink.videoFormats,
        preferredFormatIndex: behavior.videoFormatIndex,
        clip: dependencies.videoClip,
      });
      return video;
    }
    if (service.inputSource) {
      return createInputReceiver(context, service.inputSource.keyCodes, () => {
        checkRule(video, 'Touch input without a video sink');
        return video.getContentSize();
      });
    }
    if (service.sensorSource) {
      const sensorTypes = service.sensorSource.sensors.map(({ sensorType }) => sensorType);
      return createSensorReceiver(context, sensorTypes);
    }
    if (service.microphoneSource) {
      channelIds.set('microphone', channelId);
      return createMicrophoneReceiver(context);
    }
    if (service.navigationStatus) channelIds.set('navigation', channelId);
    if (service.playbackStatus) channelIds.set('playback', channelId);
    return { handlers: {} };
  }

  function requestChannelOpen(service: Service) {
    const { channelId } = service;
    channels.set(channelId, createChannel(service));
    sendMessage({
      channelId,
      messageId: ControlMessageId.CHANNEL_OPEN_REQUEST,
      payload: encodeMessage(ChannelOpenRequestSchema, { priority: 0, channelId }),
      control: true,
    });
  }

  channels.set(CONTROL_CHANNEL_ID, {
    handlers: {
      [ControlMessageId.DISCOVERY_RESPONSE](payload) {
        checkRule(!record.discovery, 'A second DiscoveryResponse');
        const discovery = decodeStrictly(DiscoveryResponseSchema, payload);
        checkDiscoveryResponse(discovery);
        record.discovery = discovery;
        discovery.services.forEach(requestChannelOpen);
        sendControl(ControlMessageId.NAVIGATION_FOCUS_REQUEST, NavigationFocusRequestSchema, {
          owner: NavigationOwner.PHONE,
        });
      },
      [ControlMessageId.NAVIGATION_FOCUS_STATE](payload) {
        const { owner } = decodeStrictly(NavigationFocusStateSchema, payload);
        checkRule(owner === NavigationOwner.PHONE, `NavigationFocusState has owner=${owner}`);
      },
      [ControlMessageId.AUDIO_FOCUS_STATE]: audioPlayer.handleFocusState,
      [ControlMessageId.SHUTDOWN_REQUEST](payload) {
        decodeStrictly(ShutdownRequestSchema, payload);
        record.shutdownMessage = 'request';
        if (!behavior.answersShutdown) return;
        sendControl(ControlMessageId.SHUTDOWN_RESPONSE, ShutdownResponseSchema, {});
        closeConnection();
      },
      [ControlMessageId.SHUTDOWN_RESPONSE]() {
        record.shutdownMessage = 'response';
        closeConnection();
      },
    },
  });

  function routeMessage({ channelId, messageId, payload, control = false }: OutboundMessage) {
    const description = `messageId=${messageId} on channelId=${channelId}`;
    const channel = channels.get(channelId);
    const isOpenResponse = messageId === ControlMessageId.CHANNEL_OPEN_RESPONSE;
    checkRule(control === isOpenResponse, `Wrong CONTROL flag for ${description}`);

    if (channel && isOpenResponse && !openChannelIds.has(channelId)) {
      const { status } = decodeStrictly(ChannelOpenResponseSchema, payload);
      checkRule(status === Status.SUCCESS, `channelId=${channelId} refused with status=${status}`);
      openChannelIds.add(channelId);
      channel.onOpen?.();
      return;
    }
    checkRule(openChannelIds.has(channelId), `${description}, which is not open`);
    const handler = channel?.handlers[messageId];
    checkRule(handler, `Unexpected ${description}`);
    handler(payload);
  }

  if (Number.isFinite(behavior.consentDelayMs)) {
    clock.startTimeout(behavior.consentDelayMs, () => {
      sendControl(ControlMessageId.DISCOVERY_REQUEST, DiscoveryRequestSchema, {
        label: 'Android',
        deviceName: behavior.deviceName,
      });
    });
  }

  return {
    record,
    actions: {
      ...createPhoneActions(createSender),
      playAudio: audioPlayer.playAudio,
      stopAudio: audioPlayer.stopAudio,
    },
    receiveMessage(message: OutboundMessage) {
      try {
        routeMessage(message);
      } catch (error) {
        onViolation(error);
      }
    },
    stop() {
      clock.cancelAllTimeouts();
      openChannelIds.clear();
    },
  };
}
