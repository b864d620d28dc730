import { createStore } from 'zustand/vanilla';

import { createLinkEvents } from '@/services/connection/linkEvents';
import { KeyCode } from '@/services/input/keyCodes';
import { createProjectionStatus } from '@/services/projection/projectionStatus';
import { computeVideoGeometry } from '@/services/projection/videoFormat';
import type { PhoneStore } from '@/store/phoneStore';
import type { Clock } from '@/types/clock';
import type { ConnectionErrorCode, ConnectionStage, LinkStatus } from '@/types/connection';
import type { AttemptOptions, PeerLink } from '@/types/peerLink';
import type { NextTurn, Playback, TouchChange, VideoResolution } from '@/types/projection';
import type { LocationFix } from '@/types/sensors';
import type { HardwareKeyEvent } from '@/types/system';
import { createEmitter } from '@/utils/createEmitter';
import { createTimer } from '@/utils/createTimer';

import {
  createFakePairingLink,
  FAKE_PHONE,
  type FakePairingControls,
  type PairingScript,
} from './fakes/fakePairingLink';

export { FAKE_PHONE };

const STAGES: ConnectionStage[] = ['group', 'wake', 'bootstrap', 'join', 'handshake', 'consent'];
const FRAMES_PER_SECOND = 30;
const ROUND_TRIP_MS = 14;

/** Changes apply from the next stage. */
export type LinkScript = PairingScript & {
  /** They total 2 s. `Infinity` stalls a stage, and a `consent` of 0 is skipped. */
  stageDurationsMs: Record<ConnectionStage, number>;
  /** When set, every attempt fails with this code. `phoneRefused` is a refusal. */
  failure: ConnectionErrorCode | null;
  isPhoneInRange: boolean;
  /** The player that each session starts with. */
  playback: Playback | null;
  nextTurn: NextTurn | null;
};

/** What the head unit sent. */
type LinkRecord = {
  touches: TouchChange[];
  keys: HardwareKeyEvent[];
  locations: LocationFix[];
  attemptCount: number;
  handshakeCount: number;
  profile: (AttemptOptions['profile'] & { resolution: VideoResolution }) | null;
  isPaused: boolean;
  isNight: boolean;
  isDriving: boolean;
  isListening: boolean;
  credentialReplacementCount: number;
};

export type FakePeerLink = PeerLink &
  FakePairingControls & {
    script: LinkScript;
    record: LinkRecord;
    /** Fails the current attempt or session. */
    dropLink(code?: ConnectionErrorCode): void;
    /** Also reports the phone's arrival or departure, and drops the link on departure. */
    setPhoneInRange(isInRange: boolean): void;
    setLinkStatus(changes: Partial<LinkStatus>): void;
    setPlayback(playback: Playback | null): void;
    setNextTurn(nextTurn: NextTurn | null): void;
    /** The user taps the exit button of the projected interface. */
    requestPause(): void;
    /** The user ends the session on the phone. */
    exitFromPhone(): void;
    emitWarning(warning: string): void;
  };

function createDefaultScript(): LinkScript {
  return {
    sendsPairRequest: true,
    completesBond: true,
    advertisingFailure: null,
    bondFailure: null,
    bssidStatus: 'derived',
    stageDurationsMs: {
      group: 100,
      wake: 400,
      invite: 0,
      bootstrap: 300,
      join: 800,
      handshake: 400,
      consent: 0,
    },
    failure: null,
    isPhoneInRange: true,
    playback: { state: 'playing', title: 'Coast Road', artist: 'The Switchbacks' },
    nextTurn: null,
  };
}

type Dependencies = { clock: Clock; phones: PhoneStore; script?: Partial<LinkScript> };

/** A scripted link to the first paired phone. It needs no radio, socket or certificate check. */
export function createFakePeerLink(dependencies: Dependencies): FakePeerLink {
  const { clock, phones } = dependencies;
  const script = { ...createDefaultScript(), ...dependencies.script };
  const record: LinkRecord = {
    touches: [],
    keys: [],
    locations: [],
    attemptCount: 0,
    handshakeCount: 0,
    profile: null,
    isPaused: false,
    isNight: false,
    isDriving: false,
    isListening: false,
    credentialReplacementCount: 0,
  };
  const events = createLinkEvents();
  const pauseRequests = createEmitter();
  const warnings = createEmitter<string>();
  const projection = createProjectionStatus();
  const timer = createTimer(clock);
  const linkStatus = createStore<LinkStatus>(() => ({
    isWifiOn: true,
    isBluetoothOn: true,
    bondedPhoneIds: getBondedPhoneIds(),
    group: null,
  }));
  let phase: 'idle' | 'attempt' | 'session' = 'idle';
  let connectedAtMs = 0;

  function getBondedPhoneIds() {
    return phones.getState().phones.flatMap((phone) => (phone.bluetoothAddress ? [phone.id] : []));
  }

  function disconnect() {
    timer.cancel();
    phase = 'idle';
    projection.reset();
  }

  function dropLink(code: ConnectionErrorCode = 'connectionLost') {
    if (phase === 'idle') return;
    disconnect();
    events.error.emit(code);
  }

  function setPlayback(playback: Playback | null) {
    script.playback = playback;
    if (phase !== 'session') return;
    projection.update({ playback });
    const playsOnDevice = record.profile?.audioOutput === 'device';
    projection.setAudioActive('media', playsOnDevice && playback?.state === 'playing');
  }

  function setPaused(isPaused: boolean) {
    record.isPaused = isPaused;
    if (phase === 'session') projection.update({ isVideoVisible: !isPaused });
  }

  function startSession(phoneId: string, { profile, selectResolution }: AttemptOptions) {
    const resolution = selectResolution(linkStatus.getState().group?.band ?? 'unknown');
    phase = 'session';
    connectedAtMs = clock.getMonotonicMs();
    record.handshakeCount += 1;
    record.profile = { ...profile, resolution };
    projection.update({
      videoGeometry: computeVideoGeometry(profile.screenSizePx, resolution),
      nextTurn: script.nextTurn,
    });
    events.connected.emit({ phoneId, ipAddress: FAKE_PHONE.ipAddress });
    setPaused(record.isPaused);
    setPlayback(script.playback);
  }

  function enterStage(stageIndex: number, options: AttemptOptions) {
    const stage = STAGES[stageIndex];
    const phoneId = phones.getState().phones[0]?.id;
    if (stage === 'wake') {
      if (!linkStatus.getState().isWifiOn) return dropLink('wifiOff');
      if (script.failure) return dropLink(script.failure);
      if (!linkStatus.getState().group) {
        linkStatus.setState({
          group: { band: '5GHz', frequencyMhz: 5180, bssidSource: 'linkLocal' },
        });
      }
    }
    if (!phoneId || (stage === 'bootstrap' && !script.isPhoneInRange)) {
      return dropLink('phoneNotFound');
    }
    if (!stage) return startSession(phoneId, options);

    const durationMs = script.stageDurationsMs[stage];
    if (stage === 'consent' && durationMs === 0) return startSession(phoneId, options);
    if (durationMs < Infinity) timer.start(durationMs, () => enterStage(stageIndex + 1, options));
    events.stageChange.emit(stage);
    if (stage === 'bootstrap') events.groupFormed.emit({ phoneId });
  }

  phones.subscribe(() => linkStatus.setState({ bondedPhoneIds: getBondedPhoneIds() }));

  return {
    ...events.subscriptions,
    ...projection.observers,
    ...createFakePairingLink({ clock, script, onPairingChange: events.pairingChange.emit }),

    setListening: (isListening) => void (record.isListening = isListening),
    connect(options) {
      if (phase !== 'idle') return;
      phase = 'attempt';
      record.attemptCount += 1;
      timer.start(0, () => enterStage(0, options));
    },
    disconnect,
    releaseGroup: () => linkStatus.setState({ group: null }),
    replaceNetworkCredentials: async () => void (record.credentialReplacementCount += 1),
    getLinkStatus: linkStatus.getState,
    onLinkStatusChange: (listener) => linkStatus.subscribe((status) => listener(status)),
    async getStatistics() {
      if (phase !== 'session') return null;
      const durationS = (clock.getMonotonicMs() - connectedAtMs) / 1000;
      const renderedFrameCount = Math.round(durationS * FRAMES_PER_SECOND);
      return { renderedFrameCount, roundTripMs: ROUND_TRIP_MS };
    },

    sendTouch(change) {
      if (phase === 'session') record.touches.push(change);
    },
    sendKey(keyCode, isPressed) {
      if (phase !== 'session') return;
      record.keys.push({ keyCode, isPressed });
      const { playback } = script;
      if (keyCode !== KeyCode.playPause || isPressed || !playback) return;
      setPlayback({ ...playback, state: playback.state === 'playing' ? 'paused' : 'playing' });
    },
    sendLocation(fix) {
      if (phase === 'session') record.locations.push(fix);
    },
    pauseProjection: () => setPaused(true),
    resumeProjection: () => setPaused(false),
    setNightMode: (isNight) => void (record.isNight = isNight),
    setDriving: (isDriving) => void (record.isDriving = isDriving),
    onPauseRequest: pauseRequests.subscribe,
    onWarning: warnings.subscribe,
    emitWarning: warnings.emit,

    script,
    record,
    dropLink,
    setPhoneInRange(isInRange) {
      script.isPhoneInRange = isInRange;
      if (!isInRange) dropLink(phase === 'session' ? 'connectionLost' : 'phoneNotFound');
      const phoneId = phones.getState().phones[0]?.id;
      if (phoneId) events.phonePresence.emit({ phoneId, isPresent: isInRange });
    },
    setLinkStatus: (changes) => linkStatus.setState(changes),
    setPlayback,
    setNextTurn(nextTurn) {
      script.nextTurn = nextTurn;
      if (phase === 'session') projection.update({ nextTurn });
    },
    requestPause() {
      setPaused(true);
      pauseRequests.emit();
    },
    exitFromPhone() {
      if (phase !== 'session') return;
      disconnect();
      events.phoneExit.emit();
    },
  };
}
