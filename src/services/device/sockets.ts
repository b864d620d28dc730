import type { BluetoothRadio, ByteStream, StreamListener, TcpService } from '@/types/radios';
import { createEmitter } from '@/utils/createEmitter';

import type { SocketsModule } from '../../../modules/peer-radio';

import { logRejection } from './nativeSupport';

export type Sockets = {
  listenTcp: TcpService['listen'];
  connectTcp(address: string, port: number, timeoutMs: number): Promise<ByteStream>;
  listenRfcomm: BluetoothRadio['listen'];
  connectRfcomm: BluetoothRadio['connect'];
};

/** Receives the native events of one open socket. */
type SocketHandler = {
  handleAccept?(stream: ByteStream): void;
  handleData?(bytes: Uint8Array): void;
  handleClose(): void;
};

export function createSockets(nativeSockets: SocketsModule): Sockets {
  const handlers = new Map<number, SocketHandler>();

  function closeSocket(socketId: number) {
    if (handlers.delete(socketId)) logRejection('Sockets.close', nativeSockets.close(socketId));
  }

  function registerStream(socketId: number, remoteAddress: string): ByteStream {
    const data = createEmitter<Uint8Array>();
    const closes = createEmitter();
    const heldEvents: (() => void)[] = [];
    let isHolding = true;

    function deliverEvent(emitEvent: () => void) {
      if (isHolding) heldEvents.push(emitEvent);
      else emitEvent();
    }

    function releaseHeldEvents() {
      isHolding = false;
      while (heldEvents.length > 0) heldEvents.shift()?.();
    }

    /** Deferred, so that the caller can subscribe to both events first. */
    function scheduleRelease() {
      void Promise.resolve().then(releaseHeldEvents);
    }

    handlers.set(socketId, {
      handleData: (bytes) => deliverEvent(() => data.emit(bytes)),
      handleClose: () => deliverEvent(() => closes.emit()),
    });

    return {
      remoteAddress,
      write(bytes) {
        if (!handlers.has(socketId)) return;
        logRejection('Sockets.write', nativeSockets.write(socketId, bytes));
      },
      close() {
        heldEvents.length = 0;
        closeSocket(socketId);
      },
      onData(listener) {
        scheduleRelease();
        return data.subscribe(listener);
      },
      onClose(listener) {
        scheduleRelease();
        return closes.subscribe(listener);
      },
    };
  }

  /** Each socket is registered before it opens: its first event can precede the promise's result. */
  async function openSocket(socketId: number, opening: Promise<void>) {
    try {
      await opening;
    } catch (error) {
      handlers.delete(socketId);
      throw error;
    }
  }

  async function openListener(
    listen: (socketId: number) => Promise<void>,
    onConnection: (stream: ByteStream) => void,
  ): Promise<StreamListener> {
    const socketId = nativeSockets.createSocketId();
    const closes = createEmitter();
    handlers.set(socketId, { handleAccept: onConnection, handleClose: closes.emit });
    await openSocket(socketId, listen(socketId));
    if (!handlers.has(socketId)) throw new Error(`Listener ${socketId} closed while it opened`);
    return { close: () => closeSocket(socketId), onClose: closes.subscribe };
  }

  nativeSockets.addListener('onAccept', ({ listenerId, socketId, remoteAddress }) => {
    const stream = registerStream(socketId, remoteAddress);
    const handleAccept = handlers.get(listenerId)?.handleAccept;
    if (handleAccept) handleAccept(stream);
    else stream.close();
  });
  nativeSockets.addListener('onData', ({ socketId, bytes }) => {
    handlers.get(socketId)?.handleData?.(bytes);
  });
  nativeSockets.addListener('onClose', ({ socketId }) => {
    const handler = handlers.get(socketId);
    handlers.delete(socketId);
    handler?.handleClose();
  });

  return {
    listenTcp: ({ address, port }, onConnection) =>
      openListener((socketId) => nativeSockets.listenTcp(socketId, address, port), onConnection),
    listenRfcomm: ({ name, uuid }, onConnection) =>
      openListener((socketId) => nativeSockets.listenRfcomm(socketId, name, uuid), onConnection),
    async connectTcp(address, port, timeoutMs) {
      const socketId = nativeSockets.createSocketId();
      const stream = registerStream(socketId, address);
      await openSocket(socketId, nativeSockets.connectTcp(socketId, address, port, timeoutMs));
      return stream;
    },
    async connectRfcomm({ address, uuid }, signal) {
      throwIfAborted(signal);
      const socketId = nativeSockets.createSocketId();
      const stream = registerStream(socketId, address);
      signal.addEventListener('abort', stream.close);
      try {
        await openSocket(socketId, nativeSockets.connectRfcomm(socketId, address, uuid));
        throwIfAborted(signal);
        return stream;
      } finally {
        signal.removeEventListener('abort', stream.close);
      }
    },
  };
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
function throwIfAborted(signal: AbortSignal) {
  if (signal.aborted) throw new Error('The RFCOMM connection attempt was aborted');
}
