import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { Dimensions } from 'react-native';

import { getActiveScreenName, navigationRef } from '@/navigation/navigationRef';
import { createAppServices, type AppServices } from '@/services/createAppServices';
import { selectHasSession } from '@/store/connectionStore';

import {
  clickControls,
  isBrowser,
  loadFonts,
  exposePreviewControls,
  waitUntil,
} from './browser/page';
import { attachRemoteKeys } from './browser/remoteKeys';
import { createFakeDevice, type FakeDevice } from './fakes/fakeDevice';
import { createRealTimeClock } from './fakes/realTimeClock';
import { seedDevice } from './fakes/seedDevice';
import { scenarios } from './scenarios';
import type { Scenario } from './scenarios/scenario';
import { readScenarioOptions } from './scenarios/scenarioOptions';

const SCENARIO_START_TIME = '2027-06-12T15:42:00Z';

async function runScenario(scenario: Scenario, services: AppServices, device: FakeDevice) {
  if (scenario.isConnected) {
    await waitUntil(() => selectHasSession(services.connection.store.getState()));
    // The connection opens Projection by itself.
    await waitUntil(() => device.display.isImmersive);
    navigationRef.resetRoot({ routes: [{ name: 'Home' }] });
    await waitUntil(() => !device.display.isImmersive);
  }
  if (scenario.route)
    navigationRef.dispatch(CommonActions.navigate(scenario.route.name, scenario.route.params));
  await scenario.run?.({ services, device, waitUntil });
  if (isBrowser) await clickControls(scenario.press ?? []);
}

/** Rides while the Dashboard or Projection is open, and parks elsewhere so that Settings unlocks. */
function rideOnRidingScreens({ ride }: FakeDevice) {
  navigationRef.addListener('state', () => {
    const screenName = getActiveScreenName();
    if (screenName === 'Dashboard' || screenName === 'Projection') ride.startScenicRide();
    else ride.park();
  });
}

/** Without a scenario the preview starts as a new installation and keeps its data between loads. */
export async function startPreview(): Promise<AppServices> {
  const { scenario, theme, language } = await readScenarioOptions(scenarios);
  const startEpochMs = scenario && Date.parse(scenario.startTime ?? SCENARIO_START_TIME);
  const clock = createRealTimeClock(startEpochMs);
  const device = createFakeDevice(clock);

  const { width, height, scale } = Dimensions.get('window');
  device.display.screenSizePx = {
    width: Math.max(width, height) * scale,
    height: Math.min(width, height) * scale,
  };
  device.linkScript.isPhoneInRange = scenario ? Boolean(scenario.isConnected) : true;
  await seedDevice(device, scenario ?? { isFirstRun: true });

  const services = createAppServices(
    scenario ? device : { ...device, keyValueStorage: AsyncStorage },
  );
  if (isBrowser) {
    await loadFonts();
    attachRemoteKeys(device.keys, () => navigationRef.canGoBack() && navigationRef.goBack());
  }
  await services.start();
  if (theme) services.settingsStore.setState({ theme });
  if (language) services.settingsStore.setState({ language });

  void waitUntil(() => !device.display.isSplashVisible).then(async () => {
    if (scenario) await runScenario(scenario, services, device);
    else rideOnRidingScreens(device);
    if (isBrowser) {
      exposePreviewControls({
        scenarioNames: scenarios.map(({ name }) => name),
        setLanguage: (code) => services.settingsStore.setState({ language: code }),
        pauseClock: clock.pause,
      });
    }
  });
  return services;
}
