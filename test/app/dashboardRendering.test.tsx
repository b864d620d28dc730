import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { TOAST_DURATION_MS } from '@/components/ToastHost';
import { MAX_CHART_POINT_COUNT } from '@/components/ride/profileChart';
import { MAX_PROFILE_SAMPLE_COUNT } from '@/services/ride/altitudeProfile';
import { getTripProfileRecord, type StoredSample } from '@/services/ride/rideRecords';

import { App } from '../../App';
import { seedRecord } from '../../dev/fakes/seedDevice';
import { seedTripInProgress } from '../../dev/scenarios/rideSetup';
import { renderDashboard } from '../renderDashboard';

const SEVERE_THERMAL_STATUS = 3;
const SAMPLE_INTERVAL_MS = 20;
const MEASUREMENT_DURATION_MS = 5000;
/** Longer than any entrance animation or toast. */
const SETTLE_DURATION_MS = 10_000;

type Dashboard = Awaited<ReturnType<typeof renderDashboard>>;

function advanceAnimations(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** In several steps, because the end of one animation or timeout can start another. */
function finishAnimations() {
  for (let timeMs = 0; timeMs < SETTLE_DURATION_MS; timeMs += 1000) advanceAnimations(1000);
}

/** The paths that Reanimated last applied. They are not among the props that React rendered. */
function getArcPath(): string {
  return screen.UNSAFE_root.findAll(
    ({ props }) => props.testID === 'dial-arc' && props.jestAnimatedProps,
  )
    .map(({ props }) => props.jestAnimatedProps.value.d)
    .join();
}

/** Opens the Lean tab again inside a profiler, and returns the mock that each commit calls. */
async function profileApp({ services, unmount, navigate }: Dashboard) {
  const onCommit = jest.fn();
  unmount();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await navigate({ name: 'Dashboard', params: { screen: 'Lean' } });
  finishAnimations();
  onCommit.mockClear();
  return onCommit;
}

/**
 * Oscillates the parked vehicle's lean so that every sample differs. Each step has its own `act`,
 * because one `act` would merge all updates into a single commit.
 */
async function oscillateLean({ device, advanceBy }: Dashboard, onStep?: () => void) {
  for (let timeMs = 0; timeMs < MEASUREMENT_DURATION_MS; timeMs += SAMPLE_INTERVAL_MS) {
    device.ride.setRide({ leanDeg: 30 * Math.sin(timeMs / 300), leanKind: 'tilt' });
    await advanceBy(SAMPLE_INTERVAL_MS);
    onStep?.();
  }
}

async function countArcPositions(app: Dashboard) {
  const arcPaths = new Set<string>();
  await oscillateLean(app, () => {
    advanceAnimations(SAMPLE_INTERVAL_MS);
    arcPaths.add(getArcPath());
  });
  return arcPaths.size;
}

describe('rendering cost', () => {
  it('commits at most 10 times a second for 50 motion samples a second', async () => {
    const app = await renderDashboard('Lean');
    const onCommit = await profileApp(app);

    await oscillateLean(app);

    expect(onCommit.mock.calls.length).toBeGreaterThan(0);
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(MEASUREMENT_DURATION_MS / 100);
  });

  it('moves the arc more often than React commits', async () => {
    const app = await renderDashboard('Lean');
    const onCommit = await profileApp(app);

    const arcPositionCount = await countArcPositions(app);

    expect(arcPositionCount).toBeGreaterThan(1.5 * onCommit.mock.calls.length);
  });

  it('does not render a hidden tab', async () => {
    const app = await renderDashboard('Lean');
    const onCommit = await profileApp(app);
    await app.press('Sunset', 'tab');
    onCommit.mockClear();

    await oscillateLean(app);

    expect(onCommit).not.toHaveBeenCalled();
    expect(screen.queryByTestId('live-lean', { includeHiddenElements: true })).toBeNull();
  });

  it('unsubscribes a tab from the motion samples when it is hidden', async () => {
    const { services, press } = await renderDashboard('Speed');
    const unsubscribe = jest.fn();
    jest.spyOn(services.ride, 'onMotion').mockReturnValue(unsubscribe);
    await press('Lean', 'tab');
    expect(unsubscribe).not.toHaveBeenCalled();

    await press('Speed', 'tab');

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('draws a bounded number of points for a full profile', async () => {
    // The first fix adds the last sample.
    const profile = Array.from(
      { length: MAX_PROFILE_SAMPLE_COUNT - 1 },
      (_, index): StoredSample => [index / 2, 500 + 100 * Math.sin(index), index * 15],
    );
    const { services } = await renderDashboard('Altitude', {
      async prepare(device) {
        const tripId = await seedTripInProgress(device);
        seedRecord(device, getTripProfileRecord(tripId), profile);
      },
    });

    const line = screen.getByTestId('altitude-line', { includeHiddenElements: true });
    const pointCount = line.props.d.match(/[\d.]+/g).length / 2;

    expect(services.ride.currentTrip.getState().profile).toHaveLength(MAX_PROFILE_SAMPLE_COUNT);
    expect(pointCount).toBeGreaterThan(MAX_CHART_POINT_COUNT / 2);
    expect(pointCount).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
  });
});

describe('severe thermal status', () => {
  it('field case 19: warns and updates the gauge twice a second, and the session continues', async () => {
    const app = await renderDashboard('Lean', { hasPhone: true });
    await app.advanceBy(2000);
    const onCommit = await profileApp(app);

    act(() => app.device.health.setHealth({ thermalStatus: SEVERE_THERMAL_STATUS }));
    expect(screen.getByText(/very hot/)).toBeOnTheScreen();
    // Hiding the toast is a commit too, so the measurement starts after it.
    await app.advanceBy(TOAST_DURATION_MS);
    finishAnimations();
    onCommit.mockClear();
    const arcPositionCount = await countArcPositions(app);

    const maxUpdateCount = MEASUREMENT_DURATION_MS / 500 + 1;
    expect(arcPositionCount).toBeGreaterThan(maxUpdateCount / 2);
    expect(arcPositionCount).toBeLessThanOrEqual(maxUpdateCount);
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(maxUpdateCount);
    expect(app.services.connection.store.getState().status).toMatch(/connected|paused/);
  });
});
