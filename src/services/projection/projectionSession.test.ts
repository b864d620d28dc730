import {
  collectEvents,
  createConnectedHarness,
  createSessionHarness,
} from '../../../test/projection/sessionHarness';

import { CHANNEL_IDS } from './channels/channel';
import { decodeMessage } from './messageCodec';
import { INITIAL_PROJECTION_STATE } from './projectionStatus';
import {
  ChannelCloseSchema,
  ChannelOpenRequestSchema,
  ChannelOpenResponseSchema,
  ControlMessageId,
  ManeuverType,
  MediaMessageId,
  MediaSetupSchema,
  PlaybackMessageId,
  Status,
} from './proto';

describe('connection', () => {
  it('shows video once the strict phone has accepted the session', async () => {
    const { session } = await createConnectedHarness();

    expect(session.getProjectionState()).toMatchObject({
      isVideoVisible: true,
      videoGeometry: { frame: { width: 1280, height: 720 }, content: { width: 1280, height: 592 } },
    });
  });

  it('reports discovery only after the user consents on the phone', async () => {
    const { clock, transport, session, connectPhone } = createSessionHarness();
    const discoveryRequests = collectEvents(session.onDiscoveryRequest);
    transport.behavior.consentDelayMs = 60_000;

    await connectPhone();
    expect(discoveryRequests).toEqual([]);

    await clock.advanceBy(60_000);
    expect(discoveryRequests).toEqual([{ phoneName: 'Simulated phone' }]);
  });

  it('reports ready once, even if the phone repeats the video setup', async () => {
    const { session, connectPhone, createInjector } = createSessionHarness();
    const readyEvents = collectEvents(session.onReady);
    await connectPhone();

    createInjector('video')(MediaMessageId.MEDIA_SETUP, MediaSetupSchema, { codec: 3 });

    expect(readyEvents).toHaveLength(1);
  });

  it('registers the media routes before it sends the service list', async () => {
    const { transport, connectPhone } = createSessionHarness();
    const send = jest.spyOn(transport, 'send');
    const setMediaRoutes = jest.spyOn(transport, 'setMediaRoutes');

    await connectPhone();

    expect(setMediaRoutes.mock.invocationCallOrder[0]).toBeLessThan(
      send.mock.invocationCallOrder[0] ?? 0,
    );
  });

  it('clears the projection state when the link drops', async () => {
    const { transport, session, phone, deliverMessages } = await createConnectedHarness();
    phone.actions.playAudio('media');
    phone.actions.sendTrack({ title: 'First Track', artist: 'Example Band' });
    phone.actions.sendRouteTurn({ maneuverType: ManeuverType.STRAIGHT, road: 'A1', distanceM: 9 });
    await deliverMessages();

    transport.dropLink();

    expect(session.getProjectionState()).toEqual(INITIAL_PROJECTION_STATE);
  });

  it('leaves no timeout pending after a drop during a focus cycle', async () => {
    const { clock, transport, deliverMessages } = await createConnectedHarness();
    transport.emitEvent({ type: 'keyFrameNeeded', cause: 'decoderFault' });
    await deliverMessages();

    transport.dropLink();

    expect(clock.getPendingTimeoutCount()).toBe(0);
  });
});

describe('channels', () => {
  it('refuses to open a channel that it did not advertise', async () => {
    const { transport, createInjector } = await createConnectedHarness({ audioOutput: 'phone' });
    const send = jest.spyOn(transport, 'send').mockImplementation();

    createInjector('media')(ControlMessageId.CHANNEL_OPEN_REQUEST, ChannelOpenRequestSchema, {
      priority: 0,
      channelId: CHANNEL_IDS.media,
    });

    const statuses = send.mock.calls.map(
      ([{ payload }]) => decodeMessage(ChannelOpenResponseSchema, payload).status,
    );
    expect(statuses).toEqual([Status.INVALID_SERVICE]);
  });

  it('sends nothing on a channel that the phone has closed', async () => {
    const { transport, session, createInjector } = await createConnectedHarness();
    const send = jest.spyOn(transport, 'send');

    createInjector('input')(ControlMessageId.CHANNEL_CLOSE, ChannelCloseSchema, {});
    session.sendKey(85, true);

    expect(send).not.toHaveBeenCalled();
  });

  it('drops a malformed message with a warning and stays connected', async () => {
    const { transport, session } = await createConnectedHarness();
    const warnings = collectEvents(session.onWarning);

    transport.emitEvent({
      type: 'message',
      channelId: CHANNEL_IDS.playback,
      messageId: PlaybackMessageId.TRACK_METADATA,
      payload: Uint8Array.of(0x0a, 0x7f),
    });

    expect(warnings).toEqual(['Malformed TrackMetadata of 2 bytes dropped on channelId=9']);
    expect(transport.isConnected()).toBe(true);
  });
});

describe('end', () => {
  it('shuts down in agreement with the phone', async () => {
    const { session, phone } = await createConnectedHarness();
    const endEvents = collectEvents(session.onEnd);

    await session.shutdown();

    expect(phone.record.shutdownMessage).toBe('request');
    expect(endEvents).toEqual([{ initiator: 'headUnit', wasReady: true, hasShownFrame: true }]);
  });

  it('closes after 500 ms if the phone does not answer the shutdown request', async () => {
    const { clock, transport, session } = await createConnectedHarness();
    transport.behavior.answersShutdown = false;

    const shutdown = session.shutdown();
    await clock.advanceBy(499);
    expect(transport.isConnected()).toBe(true);

    await clock.advanceBy(1);
    await shutdown;
    expect(transport.isConnected()).toBe(false);
  });

  it("answers the phone's shutdown request and names the phone as initiator", async () => {
    const { session, phone, deliverMessages } = await createConnectedHarness();
    const endEvents = collectEvents(session.onEnd);

    phone.actions.requestShutdown();
    await deliverMessages();

    expect(phone.record.shutdownMessage).toBe('response');
    expect(endEvents).toMatchObject([{ initiator: 'phone' }]);
  });

  it('reports a drop before the first frame', async () => {
    const { transport, session, connectPhone } = createSessionHarness();
    const endEvents = collectEvents(session.onEnd);
    transport.setSurfaceAvailable(false);
    await connectPhone();

    transport.dropLink('linkTimeout');

    expect(endEvents).toEqual([{ initiator: 'link', wasReady: true, hasShownFrame: false }]);
  });
});
