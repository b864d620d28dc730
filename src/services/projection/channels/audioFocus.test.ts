import { collectEvents, createConnectedHarness } from '../../../../test/projection/sessionHarness';
import { AudioFocus } from '../proto';

import { CHANNEL_IDS } from './channel';

async function createPlayingHarness() {
  const harness = await createConnectedHarness();
  harness.phone.actions.playAudio('media');
  await harness.deliverMessages();
  const getMediaVolume = () => harness.transport.record.volumes.get(CHANNEL_IDS.media);
  return { ...harness, getMediaVolume };
}

it.each([
  ['media', AudioFocus.GAIN, 'gain'],
  ['system', AudioFocus.TRANSIENT_GAIN, 'transient'],
  ['guidance', AudioFocus.TRANSIENT_GAIN_GUIDANCE_ONLY, 'transientMayDuck'],
] as const)('grants focus for %s and requests it from Android', async (channel, state, gain) => {
  const { transport, phone, deliverMessages } = await createConnectedHarness();

  phone.actions.playAudio(channel);
  await deliverMessages();

  expect(phone.record.audioFocusStates).toEqual([{ state, unsolicited: false }]);
  expect(transport.record.audioFocusRequests).toEqual([gain]);
});

it('grants focus to the phone even if Android refuses it', async () => {
  const { transport, session, phone, deliverMessages } = await createConnectedHarness();
  const warnings = collectEvents(session.onWarning);
  jest.spyOn(transport, 'requestAudioFocus').mockResolvedValue(false);

  phone.actions.playAudio('media');
  await deliverMessages();

  expect(phone.record.streams.media.isStarted).toBe(true);
  expect(warnings).toEqual(['Android refused audio focus with gain=gain']);
});

it('reports the start and stop of a stream on its channel only', async () => {
  const { session, phone, deliverMessages } = await createConnectedHarness();
  const mediaEvents = collectEvents(session.onAudio('media'));
  const guidanceEvents = collectEvents(session.onAudio('guidance'));

  phone.actions.playAudio('media');
  await deliverMessages();
  phone.actions.stopAudio('media');
  await deliverMessages();

  expect(mediaEvents).toEqual([true, false]);
  expect(guidanceEvents).toEqual([]);
});

it("abandons Android's focus when the phone releases it", async () => {
  const { transport, phone, deliverMessages } = await createPlayingHarness();

  phone.actions.stopAudio('media');
  await deliverMessages();

  expect(transport.record.hasAudioFocus).toBe(false);
});

it('keeps audio and its focus during Pause', async () => {
  const { transport, session, deliverMessages } = await createPlayingHarness();

  session.pauseProjection();
  await deliverMessages();

  expect(session.getProjectionState().activeAudioChannels).toEqual(['media']);
  expect(transport.record.hasAudioFocus).toBe(true);
});

it('ducks media while guidance plays', async () => {
  const { phone, deliverMessages, getMediaVolume } = await createPlayingHarness();

  phone.actions.playAudio('guidance');
  await deliverMessages();
  expect(getMediaVolume()).toBe(0.3);

  phone.actions.stopAudio('guidance');
  await deliverMessages();
  expect(getMediaVolume()).toBe(1);
});

it("keeps Android's permanent focus when guidance interrupts media", async () => {
  const { transport, phone, deliverMessages } = await createPlayingHarness();

  phone.actions.playAudio('guidance');
  await deliverMessages();

  expect(transport.record.audioFocusRequests).toEqual(['gain']);
});

it.each([
  ['transientLoss', 0],
  ['transientLossCanDuck', 0.3],
] as const)('lowers media during a %s to volume %d', async (change, expectedVolume) => {
  const { transport, getMediaVolume } = await createPlayingHarness();

  transport.emitEvent({ type: 'audioFocusChanged', change });
  expect(getMediaVolume()).toBe(expectedVolume);

  transport.emitEvent({ type: 'audioFocusChanged', change: 'gain' });
  expect(getMediaVolume()).toBe(1);
});

it('tells the phone when another app takes focus permanently', async () => {
  const { transport, phone, deliverMessages } = await createPlayingHarness();

  transport.emitEvent({ type: 'audioFocusChanged', change: 'loss' });
  await deliverMessages();

  expect(phone.record.audioFocusStates.at(-1)).toEqual({
    state: AudioFocus.LOSS,
    unsolicited: true,
  });
});
