import type { UnitIdentity } from '@/services/projection/proto';
import type { ConnectionErrorCode } from '@/types/connection';
import type { ByteStream } from '@/types/radios';
import { createEmitter, type Subscribe } from '@/utils/createEmitter';
import type { Scope } from '@/utils/createScope';
import { createTimer } from '@/utils/createTimer';

import { createBootstrapFrameDecoder } from './bootstrapFrames';
import {
  decodePhoneMessage,
  encodeConnectRequest,
  encodeNetworkCredentials,
  encodePingResponse,
  encodeVersionRequest,
  type Endpoint,
  type NetworkCredentials,
  type PhoneMessage,
} from './bootstrapMessages';
import { getErrorCode } from './connectionError';

/** Some Bluetooth stacks drop a write that immediately follows the accept. */
const FIRST_WRITE_DELAY_MS = 300;
const VERSION_RESPONSE_TIMEOUT_MS = 3000;
const CREDENTIALS_REQUEST_TIMEOUT_MS = 15_000;

type BootstrapOptions = {
  stream: ByteStream;
  /** Owns the socket, which must answer pings for the whole session or the phone redials. */
  socketScope: Scope;
  /** Closed when TCP connects: credentials sent after that would make the phone reassociate. */
  exchangeScope: Scope;
  getIdentity(): Promise<UnitIdentity>;
  getFrequencyMhz(): number | null;
  /** Resolves once the group exists and the projection port is bound. */
  openEndpoint(): Promise<Endpoint>;
  /** Called for each request, so that the answer describes the group that exists then. */
  readCredentials(): Promise<NetworkCredentials>;
  /** The phone has the credentials or is already on the network. Repeats on progress. */
  onJoinProgress(): void;
  onFailure(code: ConnectionErrorCode): void;
};

function readPhoneMessages(
  stream: ByteStream,
  scope: Scope,
  emit: (message: PhoneMessage) => void,
) {
  const decodeFrames = createBootstrapFrameDecoder();
  scope.addCleanup(
    stream.onData((bytes) => {
      for (const message of decodeFrames(bytes).map(decodePhoneMessage)) {
        if (message.type === 'ping') stream.write(encodePingResponse(message.body));
        else emit(message);
      }
    }),
  );
}

/** Older phones send no version response, so this also resolves after a timeout. */
function waitForVersionResponse(scope: Scope, onMessage: Subscribe<PhoneMessage>) {
  return new Promise<void>((resolve) => {
    scope.startTimeout(VERSION_RESPONSE_TIMEOUT_MS, resolve);
    scope.addCleanup(onMessage(({ type }) => type === 'versionResponse' && resolve()));
  });
}

/** Gives the phone the projection endpoint and the network over its RFCOMM socket. */
export function startBootstrap(options: BootstrapOptions) {
  const { stream, socketScope, exchangeScope: scope } = options;
  const messages = createEmitter<PhoneMessage>();
  const credentialsRequestTimer = createTimer(scope);
  let hasSentEndpoint = false;
  let hasEarlyCredentialsRequest = false;
  let isJoining = false;

  function reportError(error: unknown) {
    if (!scope.signal.aborted) options.onFailure(getErrorCode(error, 'groupFailed'));
  }

  function reportJoinProgress() {
    credentialsRequestTimer.cancel();
    isJoining = true;
    options.onJoinProgress();
  }

  async function sendCredentials() {
    stream.write(encodeNetworkCredentials(await scope.waitFor(options.readCredentials())));
    reportJoinProgress();
  }

  function handleMessage(message: PhoneMessage) {
    if (message.type === 'failure') options.onFailure(message.code);
    if (message.type === 'joinProgress' && hasSentEndpoint) reportJoinProgress();
    if (message.type !== 'credentialsRequest') return;
    if (hasSentEndpoint) sendCredentials().catch(reportError);
    else hasEarlyCredentialsRequest = true;
  }

  async function exchangeVersions() {
    await scope.waitMs(FIRST_WRITE_DELAY_MS);
    const identity = await scope.waitFor(options.getIdentity());
    const versionResponse = waitForVersionResponse(scope, messages.subscribe);
    stream.write(encodeVersionRequest(identity, options.getFrequencyMhz()));
    await versionResponse;
  }

  async function sendEndpoint() {
    // The phone waits only about 12 s for the first message, so that does not wait for the group.
    const [endpoint] = await scope.waitFor(
      Promise.all([options.openEndpoint(), exchangeVersions()]),
    );
    hasSentEndpoint = true;
    credentialsRequestTimer.start(CREDENTIALS_REQUEST_TIMEOUT_MS, () =>
      options.onFailure('phoneNotResponding'),
    );
    stream.write(encodeConnectRequest(endpoint));
    if (hasEarlyCredentialsRequest) await sendCredentials();
  }

  socketScope.addCleanup(() => stream.close());
  scope.addCleanup(messages.subscribe(handleMessage));
  scope.addCleanup(
    stream.onClose(() => {
      if (!isJoining) options.onFailure('phoneRefused');
    }),
  );
  sendEndpoint().catch(reportError);
  readPhoneMessages(stream, socketScope, messages.emit);
}
