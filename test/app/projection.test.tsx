import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getActiveScreenName, navigationRef } from '@/navigation/navigationRef';
import { MENU_TIMEOUT_MS } from '@/screens/Projection/ProjectionMenu';

import { renderProjection, touchVideo } from '../projectionHelpers';
import { renderApp } from '../renderApp';

it('is immersive and keeps the screen on while projecting', async () => {
  const { device } = await renderProjection();

  expect(device.display.isImmersive).toBe(true);
  expect(device.display.keepAwakeTags).toContain('projection');
});

it('restores the system bars and the screen timeout on leaving', async () => {
  const { device, press } = await renderProjection();

  await press('Open menu');
  await press('Pause');

  expect(device.display.isImmersive).toBe(false);
  expect(device.display.keepAwakeTags).not.toContain('projection');
});

it('forwards each finger as a fraction of the content', async () => {
  const { link } = await renderProjection();

  touchVideo('Start', [0, 400, 180]);
  touchVideo('Start', [1, 200, 90]);
  touchVideo('End', [0, 400, 180]);

  expect(link.record.touches).toEqual([
    { phase: 'down', pointerId: 0, x: 0.5, y: 0.5 },
    { phase: 'down', pointerId: 1, x: 0.25, y: 0.25 },
    { phase: 'up', pointerId: 0, x: 0.5, y: 0.5 },
  ]);
});

it('lifts a finger that is still down when the screen closes', async () => {
  const { link, device } = await renderProjection();
  touchVideo('Start', [0, 400, 180]);

  act(() => device.launcher.pressHomeKey());

  expect(link.record.touches.at(-1)).toMatchObject({ phase: 'up', pointerId: 0 });
});

it('opens the menu when the edge handle is dragged', async () => {
  await renderProjection();

  act(() =>
    fireGestureHandler(getByGestureTestId('edge-drag'), [
      { state: State.ACTIVE, translationX: -40 },
    ]),
  );

  expect(screen.getByRole('button', { name: 'Exit' })).toBeOnTheScreen();
});

it('closes an unused menu', async () => {
  const { press, advanceBy } = await renderProjection();
  await press('Open menu');

  await advanceBy(MENU_TIMEOUT_MS);

  expect(screen.queryByRole('button', { name: 'Exit' })).toBeNull();
});

it('closes the menu, not the screen, on Back', async () => {
  const { press } = await renderProjection();
  await press('Open menu');

  act(() => navigationRef.goBack());

  expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});

it('ends the session on Exit', async () => {
  const { press } = await renderProjection();

  await press('Open menu');
  await press('Exit');

  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

it('pauses the video while the Dashboard is open', async () => {
  const { press, link } = await renderProjection();

  await press('Open menu');
  await press('Dashboard');

  expect(getActiveScreenName()).toBe('Dashboard');
  expect(link.record.isPaused).toBe(true);
});

it('returns to Home when the phone asks for a pause', async () => {
  const { link } = await renderProjection();

  act(() => link.requestPause());

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('counts down to the next attempt after the link is lost', async () => {
  const { link } = await renderProjection();

  act(() => link.dropLink());

  expect(screen.getByText('Connection lost — reconnecting')).toBeOnTheScreen();
  expect(screen.getByText('Looking for Pixel 9. Next try in 2 s.')).toBeOnTheScreen();
});

it('shows the video again after reconnecting', async () => {
  const { link, advanceBy } = await renderProjection();

  act(() => link.dropLink());
  await advanceBy(5000);

  expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});

it('offers pairing when no phone is paired', async () => {
  const { press } = await renderApp({ hasPhone: false, route: { name: 'Projection' } });

  await press('Pair a phone');

  expect(getActiveScreenName()).toBe('Pairing');
});

it('does not take the screen when a phone connects while Settings is open', async () => {
  const { advanceBy, services } = await renderApp({ route: { name: 'Settings' } });

  await advanceBy(3000);

  expect(services.connection.store.getState().status).toBe('connected');
  expect(getActiveScreenName()).toBe('Settings');
});

it('tells the phone that the vehicle is moving', async () => {
  const { link, device, advanceBy } = await renderProjection();

  device.ride.setRide({ speedKmh: 50 });
  await advanceBy(8000);

  expect(link.record.isDriving).toBe(true);
});

it('switches the phone to night mode after sunset', async () => {
  const { link } = await renderProjection({ startTime: '2027-06-21T21:00:00Z' });

  expect(link.record.isNight).toBe(true);
});
