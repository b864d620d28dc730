import type { StoreApi } from 'zustand/vanilla';

import { createConnectionStore, selectHasSession } from '@/store/connectionStore';
import type { PhoneStore } from '@/store/phoneStore';
import type { Clock } from '@/types/clock';
import type { ConnectionErrorCode, ConnectionStage, ConnectionState } from '@/types/connection';
import type { AttemptOptions, PeerLink } from '@/types/peerLink';
import { createTimer } from '@/utils/createTimer';

import {
  getRetryDelayMs,
  getUnlockRetryDelayMs,
  isCertificateError,
  STAGE_TIMEOUTS,
} from './schedule';

type StateMachine = {
  store: StoreApi<ConnectionState>;
  /** Ends any attempt or session, resets the retry schedule and starts an attempt. */
  restart(): void;
  /** Ends any attempt or session and stays idle. */
  stop(): void;
  /** Makes the next group failure eligible for the short retry that follows an unlock. */
  recordUnlock(): void;
  setPaused(isPaused: boolean): void;
};

type Dependencies = {
  peerLink: PeerLink;
  clock: Clock;
  phones: PhoneStore;
  isAttemptAllowed(): boolean;
  /** Returns null without a certificate. */
  createAttemptOptions(): AttemptOptions | null;
  onConnected(connection: { isFirstSincePairing: boolean }): void;
  onSessionLost(sessionDurationMs: number): void;
};

/** Maps link events to `ConnectionState`, and runs the stage timeouts and the retry schedule. */
export function createStateMachine(dependencies: Dependencies): StateMachine {
  const { peerLink, clock, phones } = dependencies;
  const getIsoTime = () => new Date(clock.getEpochMs()).toISOString();
  const store = createConnectionStore(getIsoTime());
  /** The stage timeout during an attempt, and the retry delay after one. */
  const timer = createTimer(clock);
  let retryIndex = 0;
  let unlockedAtMs = -Infinity;
  let connectedAtMs = 0;
  let isPaused = false;

  function setStatus(status: ConnectionState['status'], changes: Partial<ConnectionState> = {}) {
    store.setState((state) => ({
      status,
      since: status === state.status ? state.since : getIsoTime(),
      nextRetryAtEpochMs: null,
      ...changes,
    }));
  }

  function stop() {
    timer.cancel();
    peerLink.disconnect();
    setStatus('idle', { phoneId: null, stage: null, errorCode: null, wasSessionLost: false });
  }

  function startAttempt() {
    if (!dependencies.isAttemptAllowed()) return stop();
    const options = dependencies.createAttemptOptions();
    if (!options) return handleError('certificateMissing');
    setStatus('searching', { phoneId: null, stage: 'group' });
    startStageTimeout('group');
    peerLink.connect(options);
  }

  function startStageTimeout(stage: ConnectionStage) {
    const { timeoutMs, code } = STAGE_TIMEOUTS[stage];
    timer.start(timeoutMs, () => {
      peerLink.disconnect();
      handleError(code);
    });
  }

  function takeRetryDelayMs(code: ConnectionErrorCode) {
    const unlockDelayMs = getUnlockRetryDelayMs(code, clock.getMonotonicMs() - unlockedAtMs);
    unlockedAtMs = -Infinity;
    return unlockDelayMs ?? getRetryDelayMs(retryIndex++);
  }

  function handleError(errorCode: ConnectionErrorCode) {
    const state = store.getState();
    const hadSession = selectHasSession(state);
    if (hadSession) dependencies.onSessionLost(clock.getMonotonicMs() - connectedAtMs);

    const delayMs = isCertificateError(errorCode) ? null : takeRetryDelayMs(errorCode);
    if (delayMs === null) timer.cancel();
    else timer.start(delayMs, startAttempt);
    setStatus('error', {
      errorCode,
      phoneId: null,
      stage: null,
      nextRetryAtEpochMs: delayMs === null ? null : clock.getEpochMs() + delayMs,
      wasSessionLost: state.wasSessionLost || hadSession,
    });
  }

  function handleConnected({ phoneId, ipAddress }: { phoneId: string; ipAddress: string }) {
    const phone = phones.getPhone(phoneId);
    const isFirstSincePairing = !phone?.lastConnectedAt || phone.lastConnectedAt < phone.pairedAt;
    timer.cancel();
    retryIndex = 0;
    connectedAtMs = clock.getMonotonicMs();
    phones.updatePhone(phoneId, { lastIpHint: ipAddress });
    phones.markConnected(phoneId, getIsoTime());
    setStatus(isPaused ? 'paused' : 'connected', { phoneId, stage: null, wasSessionLost: false });
    dependencies.onConnected({ isFirstSincePairing });
  }

  peerLink.onStageChange((stage) => {
    startStageTimeout(stage);
    if (stage !== store.getState().stage) store.setState({ stage });
  });
  peerLink.onGroupFormed(({ phoneId }) => setStatus('connecting', { phoneId, errorCode: null }));
  peerLink.onConnected(handleConnected);
  peerLink.onError(handleError);

  return {
    store,
    restart() {
      retryIndex = 0;
      peerLink.disconnect();
      startAttempt();
    },
    stop,
    recordUnlock() {
      unlockedAtMs = clock.getMonotonicMs();
    },
    setPaused(shouldPause) {
      if (shouldPause === isPaused) return;
      isPaused = shouldPause;
      if (isPaused) peerLink.pauseProjection();
      else peerLink.resumeProjection();
      if (selectHasSession(store.getState())) setStatus(isPaused ? 'paused' : 'connected');
    },
  };
}
