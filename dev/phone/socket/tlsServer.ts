import { Duplex } from 'node:stream';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { createServer, type TLSSocket } from 'node:tls';

import { checkRule } from '../strictDecoding';

import type { PhoneCredential } from './certificates';

type Listeners = {
  onHandshakeData(records: Buffer): void;
  onError(error: Error): void;
};

export type TlsServer = ReturnType<typeof createTlsServer>;

/** Node's TLS server driven by buffers, because TLS records travel inside frames. */
export function createTlsServer(credential: PhoneCredential, listeners: Listeners) {
  const ciphertextChunks: Buffer[] = [];
  const plaintextChunks: Buffer[] = [];
  let secureSocket: TLSSocket | null = null;
  let isEncrypting = false;

  const recordStream = new Duplex({
    read() {},
    write(chunk: Buffer, _encoding, callback) {
      if (isEncrypting) ciphertextChunks.push(Buffer.from(chunk));
      else void forwardHandshakeData(Buffer.from(chunk));
      callback();
    },
  });

  /** Node writes its last flight before it verifies the client. A phone withholds that flight. */
  async function forwardHandshakeData(records: Buffer) {
    await waitForEventLoop();
    if (!recordStream.destroyed) listeners.onHandshakeData(records);
  }

  function acceptSocket(socket: TLSSocket) {
    socket.on('error', listeners.onError);
    if (!socket.authorized) {
      recordStream.destroy();
      listeners.onError(new Error('The head unit certificate is not trusted'));
      return;
    }
    socket.on('data', (chunk: Buffer) => plaintextChunks.push(chunk));
    secureSocket = socket;
  }

  const options = { requestCert: true, rejectUnauthorized: false };
  createServer({ ...credential, ...options, minVersion: 'TLSv1.2', maxVersion: 'TLSv1.2' })
    .on('secureConnection', acceptSocket)
    .on('tlsClientError', listeners.onError)
    .emit('connection', recordStream);

  return {
    isSecured: () => secureSocket !== null,
    receiveHandshakeData: (records: Uint8Array) => recordStream.push(records),

    /** Calls must not overlap. */
    async decrypt(records: Buffer) {
      recordStream.push(records);
      await waitForEventLoop();
      return Buffer.concat(plaintextChunks.splice(0));
    },

    /** Calls must not overlap. */
    async encrypt(plaintext: Buffer) {
      const socket = secureSocket;
      checkRule(socket, 'Encryption before the end of the handshake');
      isEncrypting = true;
      await new Promise((resolve) => socket.write(plaintext, resolve));
      return Buffer.concat(ciphertextChunks.splice(0));
    },

    destroy() {
      secureSocket?.destroy();
      recordStream.destroy();
    },
  };
}
