import { screen } from '@testing-library/react-native';

import type { DashboardTabParamList } from '@/navigation/types';

import { seedCalibratedMotorcycle } from '../dev/scenarios/rideSetup';
import type { DeviceSetup } from '../dev/scenarios/scenario';

import { renderApp } from './renderApp';

const FIRST_FIX_DELAY_MS = 1500;

/** Opens a dashboard tab on a calibrated, parked motorcycle that has had time for a first fix. */
export async function renderDashboard(tab: keyof DashboardTabParamList, setup: DeviceSetup = {}) {
  const app = await renderApp({
    hasPhone: false,
    route: { name: 'Dashboard', params: { screen: tab } },
    ...setup,
    async prepare(device) {
      await seedCalibratedMotorcycle(device);
      await setup.prepare?.(device);
    },
  });
  await app.advanceBy(FIRST_FIX_DELAY_MS);
  return app;
}

/** Returns the texts of the element with `testID`, joined by spaces: "87 km/h". */
export function getText(testID: string): string {
  return screen
    .getByTestId(testID)
    .findAll((node) => String(node.type) === 'Text')
    .map((node) => node.children.join(''))
    .join(' ');
}

/** Returns the value and unit of the figure that is labelled `label`. */
export function getStat(label: string): string {
  return getText(`stat-${label}`).slice(label.length + 1);
}
