import { fireEvent, screen } from '@testing-library/react-native';

import { createSettingsRoute } from '../../dev/scenarios/settings';
import { renderSettings, startRiding, stopRiding } from '../renderSettings';

async function renderRenameDialog(typedName: string) {
  const app = await renderSettings('phones');
  await app.press('Rename Pixel 9');
  fireEvent.changeText(screen.getByTestId('phone-name'), typedName);
  return app;
}

it('shows when the phone last connected', async () => {
  await renderSettings('phones');

  expect(screen.getByText(/^Last connected 1[12] Jun 2027/)).toBeOnTheScreen();
});

it('marks the connected phone', async () => {
  const { advanceBy } = await renderSettings('phones');

  await advanceBy(3000);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it('keeps a trimmed new name after a restart', async () => {
  const { press, restart } = await renderRenameDialog('  Tank bag  ');
  await press('Save');

  await restart({ route: createSettingsRoute('phones') });

  expect(screen.getByText('Tank bag', { normalizer: (text) => text })).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  const { services, press } = await renderRenameDialog('   ');

  await press('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(services.phoneStore.getState().phones[0].name).toBe('Pixel 9');
});

it('hides the rename dialog while riding and restores the typed name', async () => {
  const app = await renderRenameDialog('Tank b');

  await startRiding(app);
  expect(screen.queryByTestId('phone-name')).toBeNull();

  await stopRiding(app);
  expect(screen.getByTestId('phone-name')).toHaveDisplayValue('Tank b');
});

it('keeps the phone when forgetting is cancelled', async () => {
  const { services, press } = await renderSettings('phones');

  await press('Forget Pixel 9');
  await press('Cancel');

  expect(services.phoneStore.getState().phones).toHaveLength(1);
});

it('disconnects the connected phone before it removes it', async () => {
  const { services, advanceBy, press } = await renderSettings('phones');
  await advanceBy(3000);
  const statusesAtRemoval: string[] = [];
  services.phoneStore.subscribe(() =>
    statusesAtRemoval.push(services.connection.store.getState().status),
  );

  await press('Forget Pixel 9');
  await press('Forget');

  expect(statusesAtRemoval).toEqual(['idle']);
});

it('has no phone after forgetting it and restarting', async () => {
  const { press, restart } = await renderSettings('phones');
  await press('Forget Pixel 9');
  await press('Forget');

  await restart({ route: createSettingsRoute('phones') });

  expect(screen.getByText('No phone paired')).toBeOnTheScreen();
});
