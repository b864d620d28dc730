import { createSetupFlow } from '../../companion/src/services/createSetupFlow';
import { createFakeCompanionDevice } from '../../dev/companion/fakeCompanionDevice';
import { createSimulatedHeadUnit } from '../../dev/companion/simulatedHeadUnit';
import { createSimulatedClock } from '../../dev/fakes/simulatedClock';

/** Longer than the join of the fake phone and than the interval between code checks. */
const JOIN_WAIT_MS = 2000;

/** The real companion flow and the real head unit pairing, on simulated radios. */
export async function createSetupHarness() {
  const clock = createSimulatedClock();
  const headUnit = await createSimulatedHeadUnit(clock);
  const { pairing, radios } = headUnit;
  pairing.open();
  await clock.advanceBy(0);

  function createPhone(script = {}) {
    const device = createFakeCompanionDevice(clock, radios);
    Object.assign(device.script, script);
    const flow = createSetupFlow(device);

    async function submitCode(code = pairing.store.getState().code) {
      if (flow.store.getState().step !== 'code') {
        await flow.start();
        flow.selectHeadUnit(flow.store.getState().headUnitNames[0]);
      }
      flow.setCode(code);
      flow.submitCode();
      await clock.advanceBy(JOIN_WAIT_MS);
    }

    /** Stops at the first step after Accept. */
    async function sendAcceptedRequest() {
      await submitCode();
      pairing.acceptRequest();
      await clock.advanceBy(0);
    }

    async function completeSetup() {
      await sendAcceptedRequest();
      await clock.advanceBy(10_000);
    }

    const getSetupState = flow.store.getState;
    return { device, flow, getSetupState, submitCode, sendAcceptedRequest, completeSetup };
  }

  return {
    ...headUnit,
    ...createPhone(),
    clock,
    headUnit,
    createPhone,
    getPairingState: pairing.store.getState,
    getPhones: () => headUnit.phones.getState().phones,
    async reopenPairing() {
      pairing.close();
      pairing.open();
      await clock.advanceBy(0);
    },
  };
}

/** The head unit cannot read its own BSSID. */
export async function createHiddenBssidHarness(isBssidStable: boolean) {
  const harness = await createSetupHarness();
  Object.assign(harness.radios.wifiDirect.behavior, { bssidExposure: 'none', isBssidStable });
  harness.radios.wifiDirect.destroyGroup();
  await harness.clock.advanceBy(0);
  return harness;
}
