import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { createAppServices } from '@/services/createAppServices';
import type { ProjectionSurfaceProps } from '@/types/transport';

import { App } from '../App';
import { createFakeDevice } from '../dev/fakes/fakeDevice';
import { seedDevice } from '../dev/fakes/seedDevice';
import { createSimulatedClock } from '../dev/fakes/simulatedClock';
import type { DeviceSetup } from '../dev/scenarios/scenario';

// The timers of React Navigation, FlatList and toasts would otherwise fire outside `act`.
jest.useFakeTimers();

function ProjectionSurface(props: ProjectionSurfaceProps) {
  return <View testID="projection-surface" {...props} />;
}

/**
 * Starts the whole app on fake device services and a simulated clock. The paired phone is in range
 * and connects after 2 s of `advanceBy`, which opens Projection if Home is in front.
 */
export async function renderApp(setup: DeviceSetup = {}) {
  const clock = createSimulatedClock(setup.startTime ? Date.parse(setup.startTime) : undefined);
  const device = createFakeDevice(clock);
  device.ProjectionSurface = ProjectionSurface;
  await seedDevice(device, setup);

  const services = createAppServices(device);
  const advanceBy = (durationMs) => act(() => clock.advanceBy(durationMs));

  async function mount() {
    render(<App services={services} />);
    await advanceBy(0);
  }

  async function navigate(route) {
    act(() => navigationRef.navigate(route.name, route.params));
    await advanceBy(0);
  }

  await services.start();
  await mount();
  if (setup.route) await navigate(setup.route);

  return {
    services,
    device,
    clock,
    advanceBy,
    navigate,
    /** Presses the control with this accessible name. */
    async press(name, role = 'button') {
      fireEvent.press(screen.getByRole(role, { name }));
      await advanceBy(0);
    },
    /** Destroys the React tree, as Android does with the activity. */
    unmount: () => screen.unmount(),
    remount: mount,
    /** Kills the process and starts the app again on what was stored. */
    async restart(nextSetup: DeviceSetup = {}) {
      await advanceBy(0);
      screen.unmount();
      return renderApp({
        startTime: new Date(clock.getEpochMs()).toISOString(),
        ...nextSetup,
        prepare(nextDevice) {
          nextDevice.keyValueStorage.items = new Map(device.keyValueStorage.items);
          nextDevice.secureStorage.items = new Map(device.secureStorage.items);
          return nextSetup.prepare?.(nextDevice);
        },
      });
    },
  };
}
