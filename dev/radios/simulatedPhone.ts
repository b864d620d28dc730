import {
  create,
  type DescMessage,
  fromBinary,
  type MessageInitShape,
  toBinary,
} from '@bufbuild/protobuf';

import {
  BootstrapMessageId as MessageId,
  BootstrapVersionResponseSchema,
  ConnectRequestSchema,
  ConnectResponseSchema,
  CredentialsRequestSchema,
  JoinResultSchema,
  JoinStatus,
  type NetworkCredentials,
  NetworkCredentialsSchema,
} from '@/services/projection/proto';
import { BLUETOOTH_UUIDS } from '@/services/wireless/bluetoothRecords';
import {
  type BootstrapFrame,
  createBootstrapFrameDecoder,
  encodeBootstrapFrame,
} from '@/services/wireless/bootstrapFrames';
import type { Clock } from '@/types/clock';
import type { ByteStream } from '@/types/radios';
import { createScope, type Scope } from '@/utils/createScope';

import { FAKE_PHONE } from '../fakes/fakePairingLink';
import type { MemoryTransport } from '../fakes/memoryTransport';

import { runAudioGateway } from './phoneGateway';
import type { SimulatedRadios } from './simulatedRadios';

const FAILED_JOIN_DURATION_MS = 36_000;
const INVITATION_DURATION_MS = 2000;

export type PhoneIdentity = typeof FAKE_PHONE;

type WirelessBehavior = {
  /** From the hands-free connection until the phone opens the projection socket. */
  dialDelayMs: number;
  credentialsRequestDelayMs: number;
  joinDurationMs: number;
  /** When not `SUCCESS`, the phone reports it instead of joining. */
  joinStatus: JoinStatus;
  /** `dropped`: the phone closes the link at once. `absent`: it offers only the headset profile. */
  handsFree: 'normal' | 'dropped' | 'absent';
  answersVersionRequest: boolean;
};

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

type Dependencies = {
  clock: Clock;
  radios: SimulatedRadios;
  transport: MemoryTransport;
  identity?: PhoneIdentity;
};

/** A phone's wireless side. It opens its projection connection on `transport`. */
export function createSimulatedPhone(dependencies: Dependencies) {
  const { clock, transport, identity = FAKE_PHONE } = dependencies;
  const { bluetooth, wifiDirect } = dependencies.radios;
  const behavior: WirelessBehavior = {
    dialDelayMs: 200,
    credentialsRequestDelayMs: 0,
    joinDurationMs: 3500,
    joinStatus: JoinStatus.SUCCESS,
    handsFree: 'normal',
    answersVersionRequest: true,
  };
  const record = {
    atCommands: [] as string[],
    frames: [] as BootstrapFrame[],
    credentials: [] as NetworkCredentials[],
    /** Rules of the startup sequence that the head unit broke. */
    violations: [] as string[],
  };
  let isInRange = true;
  let isProjecting = false;
  let gatewayStream: ByteStream | null = null;
  let bootstrap: { stream: ByteStream; scope: Scope } | null = null;

  function sendMessage<Schema extends DescMessage>(
    messageId: MessageId,
    schema: Schema,
    fields: MessageInitShape<Schema>,
  ) {
    const body = toBinary(schema, create(schema, fields));
    bootstrap?.stream.write(encodeBootstrapFrame({ messageId, body }));
  }

  const sendJoinResult = (status: JoinStatus) =>
    sendMessage(MessageId.JOIN_RESULT, JoinResultSchema, { status });

  function joinNetwork(credentials: NetworkCredentials, scope: Scope) {
    const group = wifiDirect.getGroup();
    record.credentials.push(credentials);
    sendMessage(MessageId.CONNECT_RESPONSE, ConnectResponseSchema, { status: JoinStatus.SUCCESS });
    if (behavior.joinStatus !== JoinStatus.SUCCESS) return sendJoinResult(behavior.joinStatus);

    const fields = ['ssid', 'passphrase', 'bssid'] as const;
    if (fields.some((field) => credentials[field] !== group?.[field])) {
      record.violations.push('The credentials do not describe the current group.');
      const reportFailure = () => sendJoinResult(JoinStatus.NETWORK_UNAVAILABLE);
      return void scope.startTimeout(FAILED_JOIN_DURATION_MS, reportFailure);
    }
    scope.startTimeout(behavior.joinDurationMs, () => {
      if (wifiDirect.getGroup() !== group) return sendJoinResult(JoinStatus.NETWORK_UNAVAILABLE);
      sendJoinResult(JoinStatus.SUCCESS);
      transport.connectPhone(identity.ipAddress);
    });
  }

  function handleFrame(frame: BootstrapFrame, scope: Scope) {
    record.frames.push(frame);
    const { messageId, body } = frame;
    const isSetupMessage = [MessageId.CONNECT_REQUEST, MessageId.NETWORK_CREDENTIALS].includes(
      messageId,
    );
    if (isSetupMessage && isProjecting) record.violations.push('Setup continued after TCP.');

    if (messageId === MessageId.BOOTSTRAP_VERSION_REQUEST && behavior.answersVersionRequest) {
      const response = { major: 4, minor: 2, status: JoinStatus.SUCCESS };
      sendMessage(MessageId.BOOTSTRAP_VERSION_RESPONSE, BootstrapVersionResponseSchema, response);
    } else if (messageId === MessageId.CONNECT_REQUEST) {
      const { ipAddress, port } = fromBinary(ConnectRequestSchema, body);
      const { listener } = transport.record;
      if (listener && (listener.address !== ipAddress || listener.port !== port)) {
        record.violations.push('ConnectRequest does not name the listening endpoint.');
      }
      scope.startTimeout(behavior.credentialsRequestDelayMs, () =>
        sendMessage(MessageId.CREDENTIALS_REQUEST, CredentialsRequestSchema, {}),
      );
    } else if (messageId === MessageId.NETWORK_CREDENTIALS) {
      joinNetwork(fromBinary(NetworkCredentialsSchema, body), scope);
    }
  }

  function dialProjection() {
    if (bootstrap || !isInRange) return;
    const stream = bluetooth.dial(identity.bluetoothAddress, BLUETOOTH_UUIDS.projection);
    if (!stream) return;
    const scope = createScope(clock);
    const decodeFrames = createBootstrapFrameDecoder();
    bootstrap = { stream, scope };
    stream.onData((bytes) => decodeFrames(bytes).forEach((frame) => handleFrame(frame, scope)));
    stream.onClose(() => {
      scope.close();
      bootstrap = null;
    });
  }

  function serveGateway(uuid: string, stream: ByteStream) {
    if (behavior.handsFree === 'dropped') return stream.close();
    const scope = createScope(clock);
    const scheduleDial = () => void scope.startTimeout(behavior.dialDelayMs, dialProjection);
    gatewayStream = stream;
    stream.onClose(() => {
      scope.close();
      if (gatewayStream === stream) gatewayStream = null;
    });
    if (uuid === BLUETOOTH_UUIDS.headsetGateway) return scheduleDial();
    runAudioGateway(stream, {
      onCommand: (command) => record.atCommands.push(command),
      onProfileConnected: scheduleDial,
    });
  }

  bluetooth.addDevice({
    address: identity.bluetoothAddress,
    isReachable: () => isInRange,
    hasService: (uuid) =>
      uuid === BLUETOOTH_UUIDS.headsetGateway || behavior.handsFree !== 'absent',
    onConnection: serveGateway,
  });
  wifiDirect.addPeer({
    deviceAddress: identity.peerMac,
    name: identity.name,
    isInRange: () => isInRange,
    onInvitation: () =>
      clock.startTimeout(INVITATION_DURATION_MS, () => {
        if (isInRange) wifiDirect.addClient(identity.peerMac);
      }),
  });
  transport.subscribe((event) => {
    if (event.type === 'connected') isProjecting = event.remoteAddress === identity.ipAddress;
    if (event.type === 'closed') isProjecting = false;
  });

  return {
    identity,
    behavior,
    record,
    bond: () => bluetooth.addBond({ address: identity.bluetoothAddress, name: identity.name }),
    setInRange(shouldBeInRange: boolean) {
      isInRange = shouldBeInRange;
      if (isInRange) return;
      bluetooth.dropLink(identity.bluetoothAddress);
      wifiDirect.removeClient(identity.peerMac);
      if (isProjecting) transport.dropLink('linkTimeout');
    },
    /** Connects to the head unit's hands-free record, as a phone does when it finds a known car. */
    dialHandsFree() {
      if (!isInRange || gatewayStream) return;
      const stream = bluetooth.dial(identity.bluetoothAddress, BLUETOOTH_UUIDS.handsFree);
      if (stream) serveGateway(BLUETOOTH_UUIDS.handsFreeGateway, stream);
    },
    dialProjection,
    sendFrame: (frame: BootstrapFrame) => bootstrap?.stream.write(encodeBootstrapFrame(frame)),
    isProjecting: () => isProjecting,
    hasHandsFreeLink: () => gatewayStream !== null,
  };
}
