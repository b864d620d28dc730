import type { TransportEvent } from '@/types/transport';

import type { ProjectionModule } from '../../../modules/projection';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createProjectionTransport } from './projectionTransport';

function setUpTransport(initialEvents: TransportEvent[] = []) {
  const native = mockNativeModule<ProjectionModule>('BinnacleProjection');
  native.takeEvents.mockReturnValueOnce(initialEvents);

  function sendEvents(...events: TransportEvent[]) {
    native.takeEvents.mockReturnValueOnce(events);
    native.sendEvent('onEventsAvailable');
  }

  return { transport: createProjectionTransport(native), sendEvents };
}

afterEach(() => jest.restoreAllMocks());

it('reports a surface that was attached before its creation', () => {
  const { transport } = setUpTransport([{ type: 'surfaceChanged', available: true }]);

  expect(transport.isSurfaceAvailable()).toBe(true);
});

it('reports the surface availability as of the event that is being delivered', () => {
  const { transport, sendEvents } = setUpTransport();
  const availabilities: boolean[] = [];
  transport.subscribe(() => availabilities.push(transport.isSurfaceAvailable()));

  sendEvents(
    { type: 'secured' },
    { type: 'surfaceChanged', available: true },
    { type: 'surfaceChanged', available: false },
  );

  expect(availabilities).toEqual([false, true, false]);
});

it('delivers the rest of a batch after a listener throws', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { transport, sendEvents } = setUpTransport();
  const closedEvent: TransportEvent = { type: 'closed', reason: 'peerClosed', detail: '' };
  const listener = jest.fn().mockImplementationOnce(() => {
    throw new Error('Listener defect');
  });
  transport.subscribe(listener);

  sendEvents({ type: 'firstFrame' }, closedEvent);

  expect(listener).toHaveBeenLastCalledWith(closedEvent);
});
