import type { Socket } from 'node:net';

import type { MessageHandlers } from '@/services/projection/channels/channel';
import { encodeMessage } from '@/services/projection/messageCodec';
import { AuthCompleteSchema, ControlMessageId, Status } from '@/services/projection/proto';
import type { OutboundMessage } from '@/types/transport';

import { createRealTimeClock } from '../../fakes/realTimeClock';
import { createGuardedClock } from '../guardedClock';
import { CONTROL_CHANNEL_ID, type PhoneSession, startPhoneSession } from '../phoneSession';
import { startPingMonitor } from '../pingMonitor';
import { decodeVersionRequest, encodeVersionResponse } from '../rawMessages';
import { checkRule, decodeStrictly } from '../strictDecoding';
import type { MediaClip, PhoneBehavior } from '../types';

import type { PhoneCredential } from './certificates';
import { createFrameSender, type WireOptions } from './frameSender';
import { createFrameParser, createMessageAssembler, type Frame, isEncrypted } from './framing';
import { createTlsServer } from './tlsServer';

const PHONE_VERSION = { major: 1, minor: 7 };

export type ConnectionOptions = PhoneBehavior & WireOptions & { refusesVersion: boolean };

type Dependencies = {
  credential: PhoneCredential;
  videoClip: MediaClip;
  options: ConnectionOptions;
  onHandshake(): void;
  onViolation(violation: string): void;
};

export type PhoneConnection = ReturnType<typeof startPhoneConnection>;

/** The phone's side of one TCP connection: frames, version exchange, TLS and pings. */
export function startPhoneConnection(socket: Socket, dependencies: Dependencies) {
  const { credential, videoClip, options } = dependencies;
  const clock = createGuardedClock(createRealTimeClock(), reportViolation);
  const parseFrames = createFrameParser();
  const assembleMessage = createMessageAssembler();
  const tls = createTlsServer(credential, {
    onHandshakeData: (records) => sendControl(ControlMessageId.TLS_HANDSHAKE, records, false),
    onError: reportViolation,
  });
  const sender = createFrameSender(socket, tls, options);
  let hasAcceptedVersion = false;
  let session: PhoneSession | null = null;
  let pingHandlers: MessageHandlers = {};
  let receivedFrames = Promise.resolve();

  function reportViolation(error: unknown) {
    if (socket.destroyed) return;
    dependencies.onViolation(error instanceof Error ? error.message : String(error));
    socket.destroy();
  }

  function sendControl(messageId: number, payload: Uint8Array, encrypted: boolean) {
    sender.sendMessage({ channelId: CONTROL_CHANNEL_ID, messageId, payload }, encrypted);
  }

  function answerVersionRequest(payload: Uint8Array) {
    const { major } = decodeVersionRequest(payload);
    hasAcceptedVersion = major === PHONE_VERSION.major && !options.refusesVersion;
    const status = hasAcceptedVersion ? Status.SUCCESS : Status.INCOMPATIBLE_VERSION;
    const response = encodeVersionResponse({ ...PHONE_VERSION, status });
    sendControl(ControlMessageId.VERSION_RESPONSE, response, false);
  }

  function startSession(payload: Uint8Array) {
    const { status } = decodeStrictly(AuthCompleteSchema, payload);
    checkRule(status === Status.SUCCESS, `AuthComplete has status=${status}`);
    dependencies.onHandshake();
    pingHandlers = startPingMonitor(clock, (messageId, schema, fields) =>
      sendControl(messageId, encodeMessage(schema, fields), true),
    );
    session = startPhoneSession({
      clock,
      behavior: options,
      videoClip,
      sendMessage: (message) => sender.sendMessage(message, true),
      closeConnection: sender.closeAfterQueuedFrames,
      onViolation: reportViolation,
    });
  }

  function receiveHandshakeMessage({ channelId, messageId, payload }: OutboundMessage) {
    checkRule(channelId === CONTROL_CHANNEL_ID, `Plaintext on channelId=${channelId}`);
    if (messageId === ControlMessageId.VERSION_REQUEST && !hasAcceptedVersion) {
      answerVersionRequest(payload);
    } else if (messageId === ControlMessageId.TLS_HANDSHAKE && hasAcceptedVersion) {
      tls.receiveHandshakeData(payload);
    } else if (messageId === ControlMessageId.AUTH_COMPLETE && tls.isSecured()) {
      startSession(payload);
    } else {
      throw new Error(`Unexpected messageId=${messageId} during the handshake`);
    }
  }

  async function receiveFrame(frame: Frame) {
    checkRule(
      isEncrypted(frame) === (session !== null),
      `A frame with flags=${frame.flags} ${session ? 'after' : 'before'} AuthComplete`,
    );
    const payload = session ? await tls.decrypt(frame.payload) : frame.payload;
    const message = assembleMessage({ ...frame, payload });
    if (!message) return;

    const pingHandler = message.channelId === CONTROL_CHANNEL_ID && pingHandlers[message.messageId];
    if (pingHandler) pingHandler(message.payload);
    else if (session) session.receiveMessage(message);
    else receiveHandshakeMessage(message);
  }

  socket.setNoDelay(true);
  socket.on('data', (chunk) => {
    for (const frame of parseFrames(chunk)) {
      receivedFrames = receivedFrames.then(() => receiveFrame(frame)).catch(reportViolation);
    }
  });
  // A reset by the head unit breaks no rule, and `close` follows it.
  socket.on('error', () => {});

  // The head unit's last frames can still be in decryption when the socket closes.
  const closed = new Promise((resolve) => socket.once('close', resolve)).then(async () => {
    await receivedFrames;
    session?.stop();
    clock.cancelAllTimeouts();
    tls.destroy();
  });

  return {
    closed,
    getSession: () => session,
    /** Holds back both directions, and then delivers everything at once. */
    async stallLink(durationMs: number) {
      socket.cork();
      socket.pause();
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      socket.uncork();
      socket.resume();
    },
    /** Writes `bytes` outside any frame, and closes the socket. */
    endWithBytes: (bytes: Uint8Array) => socket.end(bytes),
    dropLink() {
      if (socket.writable) socket.resetAndDestroy();
      return closed;
    },
  };
}
