import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

const CONNECTION_DURATION_MS = 2500;

/** Starts the app and waits until the paired phone has connected and Projection is in front. */
export async function renderProjection(setup = {}) {
  const app = await renderApp(setup);
  await app.advanceBy(CONNECTION_DURATION_MS);
  fireEvent(screen.getByTestId('projection-video'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 800, height: 360 } },
  });
  return { ...app, link: app.device.getPeerLink() };
}

/** `phase` is `Start`, `Move` or `End`. Each touch is `[pointerId, x, y]`. */
export function touchVideo(phase, ...touches) {
  fireEvent(screen.getByTestId('projection-video'), `responder${phase}`, {
    nativeEvent: {
      changedTouches: touches.map(([identifier, locationX, locationY]) => ({
        identifier,
        locationX,
        locationY,
      })),
    },
  });
}
