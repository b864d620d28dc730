import type { LinkEvents } from '@/services/connection/linkEvents';
import { createUnitIdentity } from '@/services/projection/unitIdentity';
import type { PermissionStore } from '@/store/permissionStore';
import type { PhoneStore } from '@/store/phoneStore';
import type { Clock } from '@/types/clock';
import type { ConnectionErrorCode, PairedPhone } from '@/types/connection';
import type { AttemptOptions } from '@/types/peerLink';
import type { ProjectionSession, SessionProfile } from '@/types/projection';
import type { BluetoothRadio, ByteStream, WifiDirectRadio } from '@/types/radios';
import type { ProjectionTransport } from '@/types/transport';
import type { Unsubscribe } from '@/utils/createEmitter';
import { createScope, type Scope } from '@/utils/createScope';

import type { BluetoothRecords, BluetoothService } from './bluetoothRecords';
import { type BondedPhone, findBluetoothBlocker, listBondedPhones } from './bluetoothStatus';
import { holdWakeLink, openWakeLink, type WakeLink } from './bluetoothWake';
import { startBootstrap } from './bootstrap';
import { ConnectionError, getErrorCode } from './connectionError';
import { getBand } from './groupCreation';
import type { Group, GroupOwner } from './groupOwner';
import type { PhonePresence } from './phonePresence';
import { pollValue } from './pollValue';
import { watchSession } from './sessionWatcher';
import { connectToHeadUnitServer, invitePeer, throwIfInvalidCredential } from './wifiOnlyRoute';

const PROJECTION_PORT = 5288;
/** The interface's link-local address can appear seconds after the group. */
const BSSID_TIMEOUT_MS = 15_000;

export type AttemptDependencies = {
  bluetooth: BluetoothRadio;
  wifiDirect: WifiDirectRadio;
  transport: ProjectionTransport;
  session: ProjectionSession;
  groupOwner: GroupOwner;
  records: BluetoothRecords;
  presence: PhonePresence;
  events: LinkEvents;
  clock: Clock;
  phones: PhoneStore;
  permissions: PermissionStore;
  getIdentity(): Promise<SessionProfile['identity']>;
  onSocketOpen(): void;
  /** Must call `close`. It precedes the event that reports the outcome. */
  onEnd(): void;
};

/** One connection attempt and the session that follows it. */
export type Attempt = {
  /** Takes ownership of a socket that a paired phone opened. */
  acceptStream(service: BluetoothService, phone: PairedPhone, stream: ByteStream): void;
  hasSocket(): boolean;
  /** Releases Bluetooth sockets and timeouts at once. Resolves when the transport is free. */
  close(): Promise<void>;
};

export function startAttempt(
  dependencies: AttemptDependencies,
  options: AttemptOptions,
  previousShutdown: Promise<void>,
): Attempt {
  const { bluetooth, wifiDirect, transport, session, groupOwner, events } = dependencies;
  const { credential } = options;
  const scope = createScope(dependencies.clock);
  /** The search, the wait on a wake link or the bootstrap. Each replaces the previous one. */
  let stepScope: Scope | undefined;
  let wakeLinkScope: Scope | undefined;
  let bootstrapSocketScope: Scope | undefined;
  let selectedPhone: PairedPhone | undefined;
  let releaseGroupHold: Unsubscribe | undefined;
  let hasSocket = false;
  let isConnected = false;

  function failAttempt(code: ConnectionErrorCode) {
    if (scope.signal.aborted) return;
    if (code === 'channelUnsupported') groupOwner.switchBand();
    dependencies.onEnd();
    events.error.emit(code);
  }

  function replaceStep() {
    stepScope?.close();
    stepScope = scope.createChild();
    return stepScope;
  }

  function runStep(runTask: (step: Scope) => Promise<void>) {
    const step = replaceStep();
    runTask(step).catch((error: unknown) => {
      if (!step.signal.aborted) failAttempt(getErrorCode(error, 'groupFailed'));
    });
  }

  function selectPhone(phone: PairedPhone) {
    selectedPhone = phone;
    events.groupFormed.emit({ phoneId: phone.id });
  }

  /** Creates the group and prepares the session for a socket on it. Runs once. */
  async function prepareGroup(): Promise<Group> {
    await scope.waitFor(previousShutdown);
    if (!selectedPhone) events.stageChange.emit('group');
    const group = await scope.waitFor(groupOwner.ensureGroup());
    releaseGroupHold = groupOwner.holdForSession();
    scope.addCleanup(
      groupOwner.onGroupLost(() => {
        if (!wifiDirect.isEnabled()) failAttempt('wifiOff');
        else failAttempt(isConnected ? 'connectionLost' : 'groupFailed');
      }),
    );
    const identity = await scope.waitFor(dependencies.getIdentity());
    const resolution = options.selectResolution(getBand(group));
    session.setProfile({ ...options.profile, identity, resolution });
    watchProjectionSocket();
    return group;
  }

  function watchProjectionSocket() {
    watchSession(scope, {
      transport,
      session,
      onSocketOpen() {
        hasSocket = true;
        stepScope?.close();
        wakeLinkScope?.close();
        dependencies.onSocketOpen();
      },
      onStage: events.stageChange.emit,
      onReady(ipAddress) {
        isConnected = true;
        if (selectedPhone) events.connected.emit({ phoneId: selectedPhone.id, ipAddress });
      },
      onPhoneExit() {
        dependencies.onEnd();
        events.phoneExit.emit();
      },
      onFailure: failAttempt,
    });
  }

  async function waitForBssid(step: Scope) {
    const bssid = await pollValue(step, BSSID_TIMEOUT_MS, groupOwner.resolveBssid);
    if (!bssid) throw new ConnectionError('bssidUnknown');
    return bssid;
  }

  /** Resolves only with a failure: the phone's projection socket closes `step` first. */
  async function waitOnWakeLink(step: Scope, link: WakeLink) {
    wakeLinkScope?.close();
    // The link outlives `step`: closing it before the credentials are sent aborts the phone's setup.
    wakeLinkScope = scope.createChild();
    events.stageChange.emit('wake');
    const code = await step.waitFor(holdWakeLink(link, wakeLinkScope));
    wakeLinkScope.close();
    wakeLinkScope = undefined;
    if (code === 'phoneNotResponding') dependencies.records.refreshRecords();
    return code;
  }

  async function wakePhone(step: Scope, phone: BondedPhone): Promise<ConnectionErrorCode> {
    const isLinked = () => dependencies.presence.isLinked(phone.id);
    const link = await openWakeLink(step, {
      bluetooth,
      address: phone.bluetoothAddress,
      isLinked,
      onProgress: () => events.stageChange.emit('wake'),
    });
    if (step.signal.aborted) link?.stream.close();
    else if (link) return waitOnWakeLink(step, link);
    return isLinked() ? 'handsFreeDropped' : 'phoneNotFound';
  }

  /** Resolves with false if the phone did not join the group. */
  async function connectOverWifiOnly(step: Scope, phone: PairedPhone) {
    const { peerMac, lastIpHint: address } = phone;
    const onProgress = () => events.stageChange.emit('invite');
    if (!address || !(await invitePeer(step, { wifiDirect, peerMac, onProgress }))) return false;
    if (step.signal.aborted) return false;
    selectPhone(phone);
    events.stageChange.emit('join');
    await connectToHeadUnitServer(step, transport, { address, credential });
    return true;
  }

  async function prepareBluetooth(step: Scope) {
    events.stageChange.emit('group');
    await waitForBssid(step);
    const isPublished = await step.waitFor(dependencies.records.ensurePublished());
    if (!isPublished) throw new ConnectionError('bluetoothFailed');
  }

  async function searchPhones(step: Scope) {
    await step.waitFor(preparedGroup);
    const bondedPhones = await step.waitFor(listBondedPhones(dependencies));
    const codes: ConnectionErrorCode[] = [];
    for (const phone of dependencies.phones.getState().phones) {
      const bondedPhone = bondedPhones.find(({ id }) => id === phone.id);
      if (bondedPhone) {
        if (bondedPhone === bondedPhones[0]) await prepareBluetooth(step);
        codes.push(await step.waitFor(wakePhone(step, bondedPhone)));
      } else {
        if (await step.waitFor(connectOverWifiOnly(step, phone))) return;
        codes.push(findBluetoothBlocker(dependencies) ?? 'notBonded');
      }
    }
    // A phone that answered says more about the failure than one that is absent.
    const answerCode = codes.find((code) =>
      ['handsFreeDropped', 'phoneNotResponding'].includes(code),
    );
    failAttempt(answerCode ?? codes[0] ?? 'phoneNotFound');
  }

  async function openEndpoint(step: Scope) {
    const { ownerAddress: address } = await step.waitFor(preparedGroup);
    events.stageChange.emit('bootstrap');
    await waitForBssid(step);
    const port = await transport
      .listen({ address, port: PROJECTION_PORT, credential, singleSession: true })
      .catch((error: unknown) => {
        throwIfInvalidCredential(error);
        throw error;
      });
    if (!step.signal.aborted) events.stageChange.emit('bootstrap');
    return { address, port };
  }

  function acceptProjectionStream(phone: PairedPhone, stream: ByteStream) {
    const step = replaceStep();
    bootstrapSocketScope?.close();
    bootstrapSocketScope = scope.createChild();
    selectPhone(phone);
    events.stageChange.emit('bootstrap');
    startBootstrap({
      stream,
      socketScope: bootstrapSocketScope,
      exchangeScope: step,
      getIdentity: async () =>
        createUnitIdentity({ ...options.profile, identity: await dependencies.getIdentity() }),
      getFrequencyMhz: () => groupOwner.store.getState().group?.frequencyMhz ?? null,
      openEndpoint: () => openEndpoint(step),
      async readCredentials() {
        const { ssid, passphrase } = await preparedGroup;
        return { ssid, passphrase, bssid: await waitForBssid(step) };
      },
      onJoinProgress() {
        // An open link could attract call audio, and its traffic can stall DHCP.
        wakeLinkScope?.close();
        events.stageChange.emit('join');
      },
      onFailure: failAttempt,
    });
  }

  function acceptStream(service: BluetoothService, phone: PairedPhone, stream: ByteStream) {
    const isOtherPhoneSelected = selectedPhone !== undefined && selectedPhone.id !== phone.id;
    if (service === 'projection' && !hasSocket && !isOtherPhoneSelected) {
      acceptProjectionStream(phone, stream);
    } else if (service === 'handsFree' && !selectedPhone && !wakeLinkScope) {
      runStep(async (step) => {
        const link: WakeLink = { stream, profile: 'handsFree' };
        const [code] = await Promise.all([waitOnWakeLink(step, link), preparedGroup]);
        throw new ConnectionError(code);
      });
    } else {
      stream.close();
    }
  }

  async function close() {
    scope.close();
    transport.stopListening();
    // The group must outlast the shutdown exchange, or the phone reports a lost connection.
    if (hasSocket) await session.shutdown();
    releaseGroupHold?.();
    await previousShutdown;
    await transport.close();
  }

  const preparedGroup = prepareGroup();
  runStep(searchPhones);
  return { acceptStream, hasSocket: () => hasSocket, close };
}
