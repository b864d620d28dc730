import { fireEvent, screen, within } from '@testing-library/react-native';

import type { SettingsSection } from '@/navigation/types';

import type { DeviceSetup } from '../dev/scenarios/scenario';
import { createSettingsRoute } from '../dev/scenarios/settings';

import { renderApp } from './renderApp';

export function renderSettings(section: SettingsSection, setup: DeviceSetup = {}) {
  return renderApp({ ...setup, route: createSettingsRoute(section) });
}

export function getOption(settingName: string, label: string) {
  return within(screen.getByTestId(`setting-${settingName}`)).getByRole('radio', { name: label });
}

export function chooseOption(settingName: string, label: string) {
  fireEvent.press(getOption(settingName, label));
}

/** Rides at 40 km/h until the speed lock closes. */
export async function startRiding({ device, advanceBy }) {
  device.ride.setRide({ speedKmh: 40 });
  await advanceBy(5000);
}

export async function stopRiding({ device, advanceBy }) {
  device.ride.park();
  await advanceBy(10_000);
}
