import { collectEvents, createConnectedHarness } from '../../../../test/projection/sessionHarness';
import { PlayState } from '../proto';

it('combines the play state and the track', async () => {
  const { session, phone, deliverMessages } = await createConnectedHarness();

  phone.actions.setPlayState(PlayState.PLAYING);
  phone.actions.sendTrack({ title: 'Été 東京', artist: 'Example Band' });
  await deliverMessages();

  expect(session.getProjectionState().playback).toEqual({
    state: 'playing',
    title: 'Été 東京',
    artist: 'Example Band',
  });
});

it('truncates long text', async () => {
  const { session, phone, deliverMessages } = await createConnectedHarness();

  phone.actions.sendTrack({ title: 'a'.repeat(10_000), artist: 'Example Band' });
  await deliverMessages();

  expect(session.getProjectionState().playback).toMatchObject({ title: 'a'.repeat(200) });
});

it('reports blank text as absent', async () => {
  const { session, phone, deliverMessages } = await createConnectedHarness();

  phone.actions.sendTrack({ title: 'First Track', artist: ' ' });
  await deliverMessages();

  expect(session.getProjectionState().playback).toMatchObject({ artist: null });
});

it('does not report a repeated play state as a change', async () => {
  const { session, phone, deliverMessages } = await createConnectedHarness();
  const states = collectEvents(session.onProjectionStateChange);

  phone.actions.setPlayState(PlayState.PLAYING);
  phone.actions.setPlayState(PlayState.PLAYING);
  await deliverMessages();

  expect(states).toHaveLength(1);
});
