import { decodeMessage, normalizeText } from '../messageCodec';
import {
  AudioFocusRequestSchema,
  type AudioFocusType,
  ControlMessageId,
  DiscoveryRequestSchema,
  NavigationFocusStateSchema,
  NavigationOwner,
} from '../proto';

import type { MessageHandlers, SendMessage } from './channel';

const UNEXPECTED_MESSAGE_ID = 0x00ff;
const FRAMING_ERROR_ID = 0xffff;

type Dependencies = {
  send: SendMessage;
  onDiscoveryRequest(phoneName: string | null): void;
  onAudioFocusRequest(requestType: AudioFocusType): void;
  onShutdownRequest(): void;
  onShutdownResponse(): void;
  onWarning(warning: string): void;
};

/** Channel 0, apart from the version exchange, TLS and pings, which the transport handles. */
export function createControlHandlers({ send, ...listeners }: Dependencies): MessageHandlers {
  return {
    [ControlMessageId.DISCOVERY_REQUEST](payload) {
      const { deviceName } = decodeMessage(DiscoveryRequestSchema, payload);
      listeners.onDiscoveryRequest(normalizeText(deviceName));
    },
    [ControlMessageId.AUDIO_FOCUS_REQUEST](payload) {
      listeners.onAudioFocusRequest(decodeMessage(AudioFocusRequestSchema, payload).requestType);
    },
    [ControlMessageId.NAVIGATION_FOCUS_REQUEST]() {
      send(ControlMessageId.NAVIGATION_FOCUS_STATE, NavigationFocusStateSchema, {
        owner: NavigationOwner.PHONE,
      });
    },
    [ControlMessageId.SHUTDOWN_REQUEST]: () => listeners.onShutdownRequest(),
    [ControlMessageId.SHUTDOWN_RESPONSE]: () => listeners.onShutdownResponse(),
    [UNEXPECTED_MESSAGE_ID]: () => listeners.onWarning('The phone reported an unexpected message'),
    [FRAMING_ERROR_ID]: () => listeners.onWarning('The phone reported a framing error'),
  };
}
