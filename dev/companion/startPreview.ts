import type { Clock } from '@/types/clock';
import type { PairingService } from '@/types/pairing';

import { createSetupFlow } from '../../companion/src/services/createSetupFlow';
import { isBrowser, loadFonts, exposePreviewControls, waitUntil } from '../browser/page';
import { createRealTimeClock } from '../fakes/realTimeClock';
import { readScenarioOptions } from '../scenarios/scenarioOptions';

import { createFakeCompanionDevice } from './fakeCompanionDevice';
import { companionScenarios } from './scenarios';
import { createSimulatedHeadUnit } from './simulatedHeadUnit';

const USER_REACTION_MS = 2000;

/** Simulates the head unit's user: logs each code, accepts each request and reopens Pairing. */
function operateHeadUnit(pairing: PairingService, clock: Clock) {
  function reopenPairing() {
    pairing.close();
    pairing.open();
  }

  pairing.store.subscribe(({ step, code }, previous) => {
    if (code && code !== previous.code)
      console.log(`The simulated head unit shows the code ${code}.`);
    if (step === previous.step) return;
    if (step === 'request') clock.startTimeout(USER_REACTION_MS, pairing.acceptRequest);
    if (step === 'paired') clock.startTimeout(USER_REACTION_MS, reopenPairing);
  });
}

export async function startPreview() {
  const { scenario, theme, language } = await readScenarioOptions(companionScenarios);
  const clock = createRealTimeClock();
  const headUnit = await createSimulatedHeadUnit(clock);
  const device = createFakeCompanionDevice(clock, headUnit.radios);
  const flow = createSetupFlow(device);

  if (language) device.locale.systemLocale.languageTags = [language];
  if (!scenario) operateHeadUnit(headUnit.pairing, clock);
  if (isBrowser) await loadFonts();
  headUnit.pairing.open();
  await waitUntil(() => headUnit.pairing.store.getState().step === 'waiting');

  void waitUntil(() => !device.display.isSplashVisible).then(async () => {
    await scenario?.run?.({ flow, device, headUnit, waitUntil });
    if (isBrowser) {
      exposePreviewControls({
        scenarioNames: companionScenarios.map(({ name }) => name),
        setLanguage(code) {
          device.locale.systemLocale = { ...device.locale.systemLocale, languageTags: [code] };
          device.lifecycle.setForeground(true);
        },
        pauseClock: clock.pause,
      });
    }
  });
  return { services: device, flow, theme };
}
