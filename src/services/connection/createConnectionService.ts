import type { StoreApi } from 'zustand/vanilla';

import type { TranslatorStore } from '@/i18n/translatorStore';
import { selectHasSession } from '@/store/connectionStore';
import type { PermissionStore } from '@/store/permissionStore';
import type { PhoneState, PhoneStore } from '@/store/phoneStore';
import type { Settings, SettingsStore } from '@/store/settingsStore';
import type { Clock } from '@/types/clock';
import type { ConnectionService, LinkStatus, ProjectionRequest } from '@/types/connection';
import type { AttemptOptions, PeerLink } from '@/types/peerLink';
import type {
  DisplayService,
  HealthService,
  LifecycleService,
  NotificationService,
} from '@/types/system';
import type { HeadUnitCredential } from '@/types/transport';
import { createEmitter } from '@/utils/createEmitter';

import { createDiagnostics } from './diagnostics';
import { isCertificateError } from './schedule';
import { syncSessionNotification } from './sessionNotification';
import { watchStandby } from './standby';
import { createStateMachine } from './stateMachine';
import { createVideoQualityPolicy } from './videoQuality';

/** The phone reads these once per connection. */
const PROFILE_SETTINGS = ['audioOutput', 'videoQuality', 'controlSize'] as const;

/** Resume can create the activity, whose screens subscribe only after the request. */
const RESUME_REPLAY_WINDOW_MS = 5000;

type ConnectionDependencies = {
  peerLink: PeerLink;
  clock: Clock;
  lifecycle: LifecycleService;
  notifications: NotificationService;
  display: Pick<DisplayService, 'getScreenSizePx' | 'setKeepAwake'>;
  health: HealthService;
  settings: SettingsStore;
  permissions: PermissionStore;
  phones: PhoneStore;
  credentials: Pick<StoreApi<{ credential: HeadUnitCredential | null }>, 'getState'> & {
    subscribe(listener: () => void): unknown;
  };
  translator: TranslatorStore;
};

/** Decides when to connect. The state machine decides what follows within an attempt. */
export function createConnectionService(dependencies: ConnectionDependencies): ConnectionService {
  const { peerLink, clock, lifecycle, notifications, display, health } = dependencies;
  const { settings, permissions, phones, credentials, translator } = dependencies;
  const projectionRequests = createEmitter<ProjectionRequest>();
  const videoQuality = createVideoQualityPolicy();
  const departedPhoneIds = new Set<string>();
  let hasExited = false;
  let isPairing = false;
  let resumeActionAtMs = -Infinity;

  const machine = createStateMachine({
    peerLink,
    clock,
    phones,
    isAttemptAllowed: () => phones.getState().phones.length > 0 && !isPairing && !hasExited,
    createAttemptOptions,
    onConnected({ isFirstSincePairing }) {
      const isPaused = store.getState().status === 'paused';
      if (!isFirstSincePairing && !isPaused) projectionRequests.emit('connected');
    },
    onSessionLost: videoQuality.recordSessionLoss,
  });
  const { store } = machine;
  const diagnostics = createDiagnostics({ peerLink, clock, store });
  const hasSession = () => selectHasSession(store.getState());
  const isConnectingOrConnected = () => hasSession() || store.getState().status === 'connecting';

  function createAttemptOptions(): AttemptOptions | null {
    const { credential } = credentials.getState();
    if (!credential) return null;
    const { audioOutput, controlSize, videoQuality: setting } = settings.getState();
    const screenSizePx = display.getScreenSizePx();
    const isLocationAvailable = permissions.getState().location === 'granted';
    return {
      credential,
      profile: { screenSizePx, audioOutput, controlSize, isLocationAvailable },
      selectResolution: (band) => videoQuality.selectResolution(setting, band, screenSizePx),
    };
  }

  function connect() {
    if (isConnectingOrConnected()) return;
    hasExited = false;
    machine.restart();
  }

  function exit() {
    hasExited = true;
    machine.stop();
    machine.setPaused(false);
  }

  function pause() {
    if (hasSession() || store.getState().wasSessionLost) machine.setPaused(true);
  }

  function resume() {
    machine.setPaused(false);
  }

  function handleResumeAction() {
    // Android delivers the action again when it restores the task that the action started.
    if (!hasSession()) return;
    resumeActionAtMs = clock.getMonotonicMs();
    resume();
    projectionRequests.emit('resume');
  }

  function onProjectionRequest(listener: (request: ProjectionRequest) => void) {
    if (clock.getMonotonicMs() - resumeActionAtMs <= RESUME_REPLAY_WINDOW_MS) listener('resume');
    return projectionRequests.subscribe(listener);
  }

  async function forgetPhone(phoneId: string) {
    if (!phones.getPhone(phoneId)) return;
    const { phoneId: activePhoneId } = store.getState();
    const keepsSession = hasSession() && activePhoneId !== phoneId;
    if (!keepsSession) {
      machine.stop();
      machine.setPaused(false);
    }
    phones.removePhone(phoneId);
    await peerLink.replaceNetworkCredentials();
    if (!isConnectingOrConnected()) machine.restart();
  }

  /** Skips the backoff after a change that may have removed the cause of the last failure. */
  function retryWithoutBackoff() {
    const { errorCode } = store.getState();
    if (errorCode === null || isCertificateError(errorCode)) return;
    store.setState({ errorCode: null });
    machine.restart();
  }

  function handleUnlock() {
    if (!settings.getState().autoConnectOnUnlock) return;
    machine.recordUnlock();
    connect();
  }

  function handlePresence({ phoneId, isPresent }: { phoneId: string; isPresent: boolean }) {
    if (!isPresent) {
      departedPhoneIds.add(phoneId);
      return;
    }
    const { status, errorCode } = store.getState();
    const hasReturned = departedPhoneIds.delete(phoneId);
    const isSuppressed = hasExited && !hasReturned;
    if (status !== 'searching' && !isSuppressed && !isCertificateError(errorCode)) connect();
  }

  function handlePairingChange(isOpen: boolean) {
    isPairing = isOpen;
    if (!hasSession()) machine.restart();
  }

  function handlePhonesChange(state: PhoneState, previousState: PhoneState) {
    peerLink.setListening(state.phones.length > 0);
    const wasPaired = state.phones.some(({ id, pairedAt }) =>
      previousState.phones.every((phone) => phone.id !== id || phone.pairedAt !== pairedAt),
    );
    if (wasPaired) connect();
  }

  function handleSettingsChange(state: Settings, previousState: Settings) {
    if (state.videoQuality !== previousState.videoQuality) videoQuality.reset();
    const hasProfileChanged = PROFILE_SETTINGS.some((key) => state[key] !== previousState[key]);
    const isLinkActive = isConnectingOrConnected() || store.getState().status === 'searching';
    if (hasProfileChanged && isLinkActive) machine.restart();
  }

  function watchCredential() {
    let { credential } = credentials.getState();
    credentials.subscribe(() => {
      if (credentials.getState().credential === credential) return;
      ({ credential } = credentials.getState());
      if (hasSession() || store.getState().status === 'idle') return;
      store.setState({ errorCode: null });
      machine.restart();
    });
  }

  function watchRadios() {
    let previousStatus = peerLink.getLinkStatus();
    peerLink.onLinkStatusChange((status: LinkStatus) => {
      const wasRadioEnabled =
        (status.isWifiOn && !previousStatus.isWifiOn) ||
        (status.isBluetoothOn && !previousStatus.isBluetoothOn);
      previousStatus = status;
      if (wasRadioEnabled) retryWithoutBackoff();
    });
  }

  function watchPower() {
    let { isCharging } = health.getHealth();
    watchStandby({
      clock,
      lifecycle,
      health,
      store,
      onStandby() {
        machine.stop();
        peerLink.releaseGroup();
      },
    });
    // On a vehicle's supply, power returns with the ignition.
    health.onHealthChange((nextHealth) => {
      const wasPluggedIn = nextHealth.isCharging && !isCharging;
      ({ isCharging } = nextHealth);
      if (wasPluggedIn && store.getState().status === 'idle') machine.restart();
    });
  }

  function start() {
    syncSessionNotification({ store, phones, translator, notifications });
    notifications.onAction((action) => (action === 'disconnect' ? exit() : handleResumeAction()));
    store.subscribe(({ stage }, previousState) => {
      // With the screen off, some Wi-Fi drivers filter the phone's DHCP broadcasts.
      const isJoining = stage === 'join';
      if (isJoining !== (previousState.stage === 'join')) display.setKeepAwake('join', isJoining);
    });

    peerLink.onPauseRequest(pause);
    peerLink.onPhoneExit(exit);
    peerLink.onPhonePresence(handlePresence);
    peerLink.onPairingChange(handlePairingChange);
    lifecycle.onUnlock(handleUnlock);
    lifecycle.onForegroundChange((isForeground) => {
      // The location switch has no event, so a return from the system settings replaces one.
      if (isForeground && store.getState().errorCode === 'locationOff') retryWithoutBackoff();
    });
    phones.subscribe(handlePhonesChange);
    settings.subscribe(handleSettingsChange);
    permissions.subscribe(retryWithoutBackoff);
    watchCredential();
    watchRadios();
    watchPower();

    peerLink.setListening(phones.getState().phones.length > 0);
    machine.restart();
  }

  return {
    store,
    diagnostics,
    start,
    connect,
    pause,
    resume,
    exit,
    forgetPhone,
    onProjectionRequest,
  };
}
