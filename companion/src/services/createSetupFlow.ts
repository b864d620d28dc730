import { createStore } from 'zustand/vanilla';

import { pairingCodeSchema, requestedNameSchema } from '@/services/pairing/setupProtocol';
import { createScope, type Scope } from '@/utils/createScope';

import type { CompanionServices } from '../types/services';
import type { RequirementName, SetupFlow, SetupState } from '../types/setup';

import { startBondClient, type BondClient } from './bondClient';
import { createGroupClient } from './groupClient';
import { stopDiscovery, watchHeadUnits } from './headUnitDiscovery';
import { normalizeCode } from './normalizeCode';
import { BOND_REQUIREMENTS, createRequirementChecker, SEARCH_REQUIREMENTS } from './requirements';
import { requestPairing, type Acceptance } from './setupClient';
import { SetupError } from './setupError';

const SLOW_SEARCH_DELAY_MS = 20_000;
const FALLBACK_PHONE_NAME = 'Android';

const INITIAL_STATE: SetupState = {
  step: 'welcome',
  requirement: null,
  headUnitNames: [],
  isSearchSlow: false,
  peerName: '',
  code: '',
  codeError: null,
  failure: null,
  hasBondFailed: false,
  bssidStatus: null,
  hasBluetoothBond: false,
};

export function createSetupFlow(services: CompanionServices): SetupFlow {
  const { wifi, bluetooth, phone, lifecycle, clock } = services;
  const store = createStore<SetupState>(() => INITIAL_STATE);
  const groupClient = createGroupClient(services);
  const checker = createRequirementChecker(services);
  /** Owns the work of the current step, from `connecting` to `bonding` as one. */
  let scope = createScope(clock);
  let bondClient: BondClient | null = null;
  /** Checks the current step's requirements again. */
  let recheckRequirements: (() => Promise<void>) | null = null;

  function enterStep(changes: Partial<SetupState>) {
    scope.close();
    scope = createScope(clock);
    bondClient = null;
    recheckRequirements = null;
    store.setState({ requirement: null, failure: null, hasBondFailed: false, ...changes });
  }

  /** Runs `startWork` whenever `names` become met, in a scope that closes when one is not. */
  async function runWhileMet(names: RequirementName[], startWork: (workScope: Scope) => void) {
    const stepScope = scope;
    let workScope: Scope | null = null;

    async function checkRequirements(shouldPrompt: boolean) {
      const requirement = await checker.findUnmetRequirement(names, shouldPrompt);
      if (stepScope.signal.aborted) return;
      store.setState({ requirement });
      recheckRequirements = () => checkRequirements(false);
      if (requirement) {
        workScope?.close();
        workScope = null;
      } else if (!workScope) {
        workScope = stepScope.createChild();
        startWork(workScope);
      }
    }
    await checkRequirements(true);
  }

  function searchHeadUnits(searchScope: Scope) {
    searchScope.addCleanup(() => stopDiscovery(wifi));
    searchScope.startTimeout(SLOW_SEARCH_DELAY_MS, () => store.setState({ isSearchSlow: true }));
    watchHeadUnits(wifi, searchScope, ({ instanceName }) => {
      const { headUnitNames } = store.getState();
      if (headUnitNames.includes(instanceName)) return;
      store.setState({ headUnitNames: [...headUnitNames, instanceName] });
    });
  }

  function start() {
    enterStep({ ...INITIAL_STATE, step: 'searching' });
    return runWhileMet(SEARCH_REQUIREMENTS, searchHeadUnits);
  }

  function leaveGroupAndEnter(changes: Partial<SetupState>) {
    enterStep(changes);
    void groupClient.leave();
  }

  function retryBond() {
    store.setState({ hasBondFailed: false });
    bondClient?.startAttempt();
  }

  function startBonding({ channel, bssidStatus }: Acceptance) {
    store.setState({ step: 'bonding', bssidStatus });
    const client = startBondClient({
      bluetooth,
      channel,
      scope,
      onAttemptFailed: () => store.setState({ hasBondFailed: true }),
      onFinished: (hasBluetoothBond) =>
        leaveGroupAndEnter(
          hasBluetoothBond === null
            ? { step: 'failed', failure: 'interrupted' }
            : { step: 'done', hasBluetoothBond },
        ),
    });
    bondClient = client;
    return runWhileMet(BOND_REQUIREMENTS, (bondScope) => {
      bondScope.addCleanup(client.cancelAttempt);
      retryBond();
    });
  }

  async function pairWithHeadUnit() {
    enterStep({ step: 'connecting', codeError: null });
    const pairingScope = scope;
    const { peerName, code } = store.getState();
    try {
      const deviceName = await pairingScope.waitFor(phone.getDeviceName());
      const acceptance = await pairingScope.waitFor(
        requestPairing({
          groupClient,
          scope: pairingScope,
          peerName,
          code,
          phoneName: requestedNameSchema.catch(FALLBACK_PHONE_NAME).parse(deviceName),
          onProgress: (step) => store.setState({ step }),
        }),
      );
      await startBonding(acceptance);
    } catch (error) {
      if (pairingScope.signal.aborted) return;
      const failure = error instanceof SetupError ? error.failure : 'connectionLost';
      if (failure === 'wrongCode') enterStep({ step: 'code', codeError: 'wrongCode' });
      else leaveGroupAndEnter({ step: 'failed', failure });
    }
  }

  function submitCode() {
    const { step, code } = store.getState();
    if (step !== 'code') return;
    if (pairingCodeSchema.safeParse(code).success) void pairWithHeadUnit();
    else store.setState({ codeError: 'incomplete' });
  }

  function goBack() {
    const { step, failure } = store.getState();
    if (step === 'searching') return enterStep(INITIAL_STATE);
    // After these the head unit has saved the phone, and its code is no longer valid.
    const isCodeUsed = step === 'checkingBssid' || step === 'bonding' || failure === 'interrupted';
    if (step === 'code' || isCodeUsed || failure === 'unreachable') {
      void groupClient.leave();
      return void start();
    }
    leaveGroupAndEnter({ step: 'code', ...(failure === 'declined' && { code: '' }) });
  }

  async function resolveRequirement() {
    const { requirement } = store.getState();
    if (!requirement) return;
    await checker.resolveRequirement(requirement);
    await recheckRequirements?.();
  }

  phone.onSwitchChange(() => void recheckRequirements?.());
  lifecycle.onForegroundChange((isForeground) => isForeground && void recheckRequirements?.());

  return {
    store,
    start,
    resolveRequirement,
    selectHeadUnit: (peerName) => enterStep({ step: 'code', peerName }),
    setCode: (text) => store.setState({ code: normalizeCode(text), codeError: null }),
    submitCode,
    retryBond,
    skipBond: () => bondClient?.skip(),
    goBack,
  };
}
