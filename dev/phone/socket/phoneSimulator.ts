import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import type { PhoneActions } from '../phoneSession';
import { createPhoneRecord, DEFAULT_PHONE_BEHAVIOR, type MediaClip } from '../types';

import type { PhoneCredential } from './certificates';
import { MAX_FRAGMENT_SIZE } from './framing';
import {
  type ConnectionOptions,
  type PhoneConnection,
  startPhoneConnection,
} from './phoneConnection';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const DEFAULT_OPTIONS: ConnectionOptions = {
  ...DEFAULT_PHONE_BEHAVIOR,
  refusesVersion: false,
  fragmentSizes: [MAX_FRAGMENT_SIZE],
  interleavesChannels: false,
  maxWriteSize: Infinity,
};

type PhoneSetup = { credential: PhoneCredential; videoClip: MediaClip };
export type PhoneSimulator = ReturnType<typeof createPhoneSimulator>;

/** A phone on loopback TCP, with one connection at a time. Every result can be serialised. */
export function createPhoneSimulator() {
  let setup: PhoneSetup | null = null;
  let connection: PhoneConnection | null = null;
  let handshakeCount = 0;
  let violations: string[] = [];

  function getConnection() {
    if (!connection) throw new Error('The phone has not connected');
    return connection;
  }

  function startConnection(socket: Socket, options: Partial<ConnectionOptions>) {
    if (!setup) throw new Error('resetPhone must be called before the phone connects');
    connection = startPhoneConnection(socket, {
      ...setup,
      options: { ...DEFAULT_OPTIONS, ...options },
      onHandshake: () => handshakeCount++,
      onViolation: (violation) => violations.push(violation),
    });
  }

  return {
    async resetPhone(nextSetup: PhoneSetup) {
      await connection?.dropLink();
      setup = nextSetup;
      connection = null;
      handshakeCount = 0;
      violations = [];
    },
    async connect(port: number, options: Partial<ConnectionOptions> = {}) {
      const socket = connect(port, LOOPBACK_ADDRESS);
      await once(socket, 'connect');
      startConnection(socket, options);
    },
    /** Accepts one connection, as Android Auto's head unit server does. Resolves with the port. */
    async listen() {
      const server = createServer((socket) => {
        server.close();
        startConnection(socket, {});
      });
      await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
      return (server.address() as AddressInfo).port;
    },
    performAction(name: keyof PhoneActions, parameters: unknown[]) {
      const session = getConnection().getSession();
      if (!session) throw new Error(`Cannot perform ${name} before the handshake has completed`);
      Reflect.apply(session.actions[name], undefined, parameters);
    },
    stallLink: (durationMs: number) => getConnection().stallLink(durationMs),
    dropLink: () => getConnection().dropLink(),
    endWithBytes(bytes: Uint8Array) {
      getConnection().endWithBytes(bytes);
    },
    /** The record of the latest connection, and totals since `resetPhone`. */
    getReport: () => ({
      ...(connection?.getSession()?.record ?? createPhoneRecord()),
      handshakeCount,
      violations,
    }),
  };
}
