import { createSimulatedClock } from '../../../../dev/fakes/simulatedClock';
import {
  collectEvents,
  createConnectedHarness,
  createSessionHarness,
} from '../../../../test/projection/sessionHarness';
import { createProjectionStatus } from '../projectionStatus';
import { MediaMessageId, VideoFocus } from '../proto';

import { createVideoChannel } from './videoChannel';

const PROJECTED = { mode: VideoFocus.PROJECTED, unsolicited: true };
const NATIVE = { mode: VideoFocus.NATIVE, unsolicited: true };
const DECODER_FAULT = { type: 'keyFrameNeeded', cause: 'decoderFault' } as const;
const FRAME_DROPPED = { type: 'keyFrameNeeded', cause: 'frameDropped' } as const;

describe('pause and resume', () => {
  it('field case 1: Pause releases focus and Resume restores the video within 1 s', async () => {
    const { clock, transport, session, phone, deliverMessages } = await createConnectedHarness();
    const visibilityChanges = collectEvents(session.onFrame);

    session.pauseProjection();
    await deliverMessages();
    session.resumeProjection();
    await clock.advanceBy(1000);

    expect(phone.record.videoFocusStates).toEqual([PROJECTED, NATIVE, PROJECTED]);
    expect(visibilityChanges).toEqual([false, true]);
    expect(transport.record.handshakeCount).toBe(1);
  });

  it('keeps focus released for 400 ms if Resume follows Pause at once', async () => {
    const { clock, session, phone } = await createConnectedHarness();

    session.pauseProjection();
    session.resumeProjection();
    await clock.advanceBy(399);

    expect(phone.record.videoFocusStates).toEqual([PROJECTED, NATIVE]);
  });

  it('reconnects as paused after a drop while paused', async () => {
    const { transport, session, connectPhone } = await createConnectedHarness();
    const readyEvents = collectEvents(session.onReady);
    session.pauseProjection();
    transport.dropLink();

    const phone = await connectPhone();

    expect(readyEvents).toHaveLength(1);
    expect(phone.record.videoFocusStates).toEqual([NATIVE]);
  });

  it("pauses on the projected interface's exit button", async () => {
    const { session, phone, deliverMessages } = await createConnectedHarness();
    const pauseRequests = collectEvents(session.onPauseRequest);

    phone.actions.requestVideoFocus(VideoFocus.NATIVE);
    await deliverMessages();

    expect(phone.record.videoFocusStates).toEqual([PROJECTED, { ...NATIVE, unsolicited: false }]);
    expect(pauseRequests).toHaveLength(1);
    expect(session.isPaused()).toBe(true);
  });

  it("grants the phone's request for focus while the projection is visible", async () => {
    const { phone, deliverMessages } = await createConnectedHarness();

    phone.actions.requestVideoFocus(VideoFocus.PROJECTED);
    await deliverMessages();

    expect(phone.record.videoFocusStates.at(-1)).toEqual({ ...PROJECTED, unsolicited: false });
  });

  it("does not grant the phone's request for focus while paused", async () => {
    const { clock, session, phone } = await createConnectedHarness();
    session.pauseProjection();

    phone.actions.requestVideoFocus(VideoFocus.PROJECTED);
    await clock.advanceBy(5000);

    expect(phone.record.videoFocusStates).toEqual([PROJECTED, NATIVE]);
  });
});

describe('surface', () => {
  it('takes focus only once a surface exists', async () => {
    const { transport, connectPhone, deliverMessages } = createSessionHarness();
    transport.setSurfaceAvailable(false);
    const phone = await connectPhone();
    expect(phone.record.videoFocusStates).toEqual([NATIVE]);

    transport.setSurfaceAvailable(true);
    await deliverMessages();

    expect(phone.record.videoFocusStates).toEqual([NATIVE, PROJECTED]);
  });

  it('obtains a key frame for a surface that replaces another', async () => {
    const { clock, transport, phone } = await createConnectedHarness();

    transport.setSurfaceAvailable(true);
    await clock.advanceBy(1000);

    expect(phone.record.streams.video.startCount).toBe(2);
  });

  it('uses the 720p geometry when the phone declines 1080p', async () => {
    const { transport, session, connectPhone } = createSessionHarness({ resolution: '1080p' });
    transport.behavior.videoFormatIndex = 1;

    await connectPhone();

    expect(session.getProjectionState().videoGeometry?.frame).toEqual({ width: 1280, height: 720 });
  });
});

describe('recovery', () => {
  it('field case 2: one focus cycle restores the video after a decoder fault', async () => {
    const { clock, transport, session, phone } = await createConnectedHarness();
    const visibilityChanges = collectEvents(session.onFrame);

    transport.emitEvent(DECODER_FAULT);
    await clock.advanceBy(120_000);

    expect(phone.record.videoFocusStates).toEqual([PROJECTED, NATIVE, PROJECTED]);
    expect(visibilityChanges).toEqual([false, true]);
  });

  it('field case 2: a second fault waits until a minute after the first cycle', async () => {
    const { clock, transport, phone } = await createConnectedHarness();
    transport.emitEvent(DECODER_FAULT);
    await clock.advanceBy(10_000);

    transport.emitEvent(DECODER_FAULT);
    await clock.advanceBy(49_999);
    expect(phone.record.videoFocusStates).toHaveLength(3);

    await clock.advanceBy(1000);
    expect(phone.record.videoFocusStates).toHaveLength(5);
  });

  it('field case 2: a static map with no frames for 60 s triggers nothing', async () => {
    const { clock, session, phone } = await createConnectedHarness();

    await clock.advanceBy(60_000);

    expect(phone.record.videoFocusStates).toEqual([PROJECTED]);
    expect(session.getProjectionState().isVideoVisible).toBe(true);
  });

  it('does not cycle if a key frame arrives within 2 s of a dropped frame', async () => {
    const { clock, transport, phone } = await createConnectedHarness();

    transport.emitEvent(FRAME_DROPPED);
    await clock.advanceBy(1999);
    transport.emitEvent({ type: 'firstFrame' });
    await clock.advanceBy(60_000);

    expect(phone.record.videoFocusStates).toEqual([PROJECTED]);
  });

  it('stays paused if Pause interrupts a focus cycle', async () => {
    const { clock, transport, session, phone } = await createConnectedHarness();
    transport.emitEvent(DECODER_FAULT);
    await clock.advanceBy(200);

    session.pauseProjection();
    await clock.advanceBy(5000);

    expect(phone.record.videoFocusStates).toEqual([PROJECTED, NATIVE]);
  });
});

describe('decoder faults before the first frame', () => {
  async function countFocusCycles(faultCount: number) {
    const clock = createSimulatedClock();
    const onFocusRelease = jest.fn();
    const channel = createVideoChannel({
      send: jest.fn(),
      clock,
      status: createProjectionStatus(),
      geometries: [],
      canShowVideo: () => true,
      onSetup: jest.fn(),
      onFocusRelease,
      onPauseRequest: jest.fn(),
    });
    channel.handlers[MediaMessageId.MEDIA_SETUP]?.(new Uint8Array());

    for (let index = 0; index < faultCount; index++) {
      channel.handleKeyFrameNeeded('decoderFault');
      await clock.advanceBy(1000);
    }
    return onFocusRelease.mock.calls.length;
  }

  it('obtains a key frame for the software decoder at once after the second fault', async () => {
    expect(await countFocusCycles(2)).toBe(2);
  });

  it('applies the rate limit to the third fault', async () => {
    expect(await countFocusCycles(3)).toBe(2);
  });
});
