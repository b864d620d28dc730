import type { MessageHandlers, SendMessage } from '@/services/projection/channels/channel';
import type {
  AudioFocus,
  DiscoveryResponse,
  Status,
  TouchAction,
  VideoFocus,
} from '@/services/projection/proto';
import type { Clock } from '@/types/clock';

export type PhoneBehavior = {
  deviceName: string;
  /** The time that the user takes to accept a new head unit. `Infinity` never accepts. */
  consentDelayMs: number;
  /** The video format to use if the head unit offers it. */
  videoFormatIndex: number;
  answersShutdown: boolean;
};

export const DEFAULT_PHONE_BEHAVIOR: PhoneBehavior = {
  deviceName: 'Simulated phone',
  consentDelayMs: 0,
  videoFormatIndex: 0,
  answersShutdown: true,
};

/** Media that starts again from its first packet on each `MediaStart`. */
export type MediaClip = {
  codecConfig?: Uint8Array;
  packets: readonly Uint8Array[];
  /** Defaults to the number of `packets`. A higher count repeats them. */
  packetCount?: number;
  /** 0 sends as fast as the acknowledgement window allows. */
  intervalMs: number;
};

export type StreamRecord = {
  startCount: number;
  isStarted: boolean;
  sentPacketCount: number;
  ackedPacketCount: number;
  /** From the time at which the last acknowledged packet was due to its acknowledgement. */
  latencyMs: number;
};

type ReceivedTouch = {
  action: TouchAction;
  actionIndex: number;
  pointers: { x: number; y: number; pointerId: number }[];
};

/** What the phone has observed on one connection. */
export type PhoneRecord = {
  discovery: DiscoveryResponse | null;
  streams: Record<'video' | 'media' | 'guidance' | 'system', StreamRecord>;
  videoFocusStates: { mode: VideoFocus; unsolicited: boolean }[];
  audioFocusStates: { state: AudioFocus; unsolicited: boolean }[];
  touches: ReceivedTouch[];
  keys: { keyCode: number; pressed: boolean }[];
  nightModes: boolean[];
  drivingRestrictions: number[];
  locations: { latitudeE7: number; longitudeE7: number; speedE3: number }[];
  microphoneStatuses: Status[];
  microphonePackets: Uint8Array[];
  shutdownMessage: 'request' | 'response' | null;
};

export function createPhoneRecord(): PhoneRecord {
  const createStreamRecord = (): StreamRecord => ({
    startCount: 0,
    isStarted: false,
    sentPacketCount: 0,
    ackedPacketCount: 0,
    latencyMs: 0,
  });
  return {
    discovery: null,
    streams: {
      video: createStreamRecord(),
      media: createStreamRecord(),
      guidance: createStreamRecord(),
      system: createStreamRecord(),
    },
    videoFocusStates: [],
    audioFocusStates: [],
    touches: [],
    keys: [],
    nightModes: [],
    drivingRestrictions: [],
    locations: [],
    microphoneStatuses: [],
    microphonePackets: [],
    shutdownMessage: null,
  };
}

/** What the phone's side of one channel works with. A timeout that throws reports a violation. */
export type ChannelContext = {
  clock: Clock;
  record: PhoneRecord;
  send: SendMessage;
  sendRaw(messageId: number, payload: Uint8Array): void;
};

export type PhoneChannel = {
  /** A message without a handler is a violation. */
  handlers: MessageHandlers;
  onOpen?(): void;
};
