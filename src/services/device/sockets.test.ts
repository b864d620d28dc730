import type { ByteStream } from '@/types/radios';

import { flushPromises } from '../../../dev/fakes/simulatedClock';
import type { SocketsModule } from '../../../modules/peer-radio';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createSockets } from './sockets';

const SOCKET_ID = 1;
const ACCEPTED = { listenerId: SOCKET_ID, socketId: 2, remoteAddress: '192.168.49.7' };
const ENDPOINT = { address: '192.168.49.1', port: 5289 };
const TARGET = { address: 'AA:BB:CC:DD:EE:FF', uuid: '0000111f-0000-1000-8000-00805f9b34fb' };

function setUpSockets() {
  const native = mockNativeModule<SocketsModule>('BinnacleSockets');
  native.createSocketId.mockReturnValue(SOCKET_ID);
  const sockets = createSockets(native);
  const connectStream = () => sockets.connectTcp(ENDPOINT.address, ENDPOINT.port, 1000);
  const sendByte = (value: number) =>
    native.sendEvent('onData', { socketId: SOCKET_ID, bytes: Uint8Array.of(value) });
  return { native, sockets, connectStream, sendByte };
}

function recordEvents(stream: ByteStream): string[] {
  const events: string[] = [];
  stream.onData((bytes) => events.push(`data ${bytes.join()}`));
  stream.onClose(() => events.push('close'));
  return events;
}

it('holds early data and the close after it for the first subscription', async () => {
  const { native, connectStream, sendByte } = setUpSockets();
  const connecting = connectStream();
  sendByte(1);
  sendByte(2);
  native.sendEvent('onClose', { socketId: SOCKET_ID });

  const events = recordEvents(await connecting);
  await flushPromises();

  expect(events).toEqual(['data 1', 'data 2', 'close']);
});

it('delivers nothing after a local close', async () => {
  const { native, connectStream, sendByte } = setUpSockets();
  const stream = await connectStream();
  sendByte(1);
  const events = recordEvents(stream);

  stream.close();
  sendByte(2);
  native.sendEvent('onClose', { socketId: SOCKET_ID });
  await flushPromises();

  expect(events).toEqual([]);
});

it('ignores a write on a closed stream', async () => {
  const { native, connectStream } = setUpSockets();
  const stream = await connectStream();

  stream.close();
  stream.write(Uint8Array.of(1));

  expect(native.write).not.toHaveBeenCalled();
});

it('ignores a second close', async () => {
  const { native, connectStream } = setUpSockets();
  const stream = await connectStream();

  stream.close();
  stream.close();

  expect(native.close).toHaveBeenCalledTimes(1);
});

it('accepts a connection that arrives before listen resolves', async () => {
  const { native, sockets } = setUpSockets();
  const onConnection = jest.fn();

  const listening = sockets.listenTcp(ENDPOINT, onConnection);
  native.sendEvent('onAccept', ACCEPTED);
  await listening;

  expect(onConnection.mock.calls).toMatchObject([[{ remoteAddress: ACCEPTED.remoteAddress }]]);
});

it('closes a connection that was accepted while its listener closed', async () => {
  const { native, sockets } = setUpSockets();
  const onConnection = jest.fn();
  const listener = await sockets.listenTcp(ENDPOINT, onConnection);

  listener.close();
  native.sendEvent('onAccept', ACCEPTED);

  expect(onConnection).not.toHaveBeenCalled();
  expect(native.close).toHaveBeenLastCalledWith(ACCEPTED.socketId);
});

it('reports a listener that the platform closed', async () => {
  const { native, sockets } = setUpSockets();
  const onClose = jest.fn();
  (await sockets.listenTcp(ENDPOINT, jest.fn())).onClose(onClose);

  native.sendEvent('onClose', { socketId: SOCKET_ID });

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('rejects a listener that the platform closed before listen resolved', async () => {
  const { native, sockets } = setUpSockets();

  const listening = sockets.listenTcp(ENDPOINT, jest.fn());
  native.sendEvent('onClose', { socketId: SOCKET_ID });

  await expect(listening).rejects.toThrow('closed while it opened');
});

it('closes the socket and rejects when an RFCOMM attempt is aborted', async () => {
  const { native, sockets } = setUpSockets();
  const controller = new AbortController();

  const connecting = sockets.connectRfcomm(TARGET, controller.signal);
  controller.abort();

  await expect(connecting).rejects.toThrow('aborted');
  expect(native.close).toHaveBeenCalledWith(SOCKET_ID);
});

it('keeps a connected RFCOMM stream open when its signal aborts later', async () => {
  const { native, sockets } = setUpSockets();
  const controller = new AbortController();
  await sockets.connectRfcomm(TARGET, controller.signal);

  controller.abort();

  expect(native.close).not.toHaveBeenCalled();
});
