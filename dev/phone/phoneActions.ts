import type { SendMessage } from '@/services/projection/channels/channel';
import {
  ControlMessageId,
  LegacyTurnDistanceSchema,
  LegacyTurnSchema,
  type LegacyTurnType,
  type ManeuverType,
  MediaMessageId,
  MicrophoneRequestSchema,
  NavigationActivitySchema,
  NavigationMessageId,
  NavigationState,
  PlaybackMessageId,
  PlaybackStateSchema,
  type PlayState,
  RoutePositionSchema,
  RouteStateSchema,
  ShutdownReason,
  ShutdownRequestSchema,
  TrackMetadataSchema,
  type TurnSide,
  type VideoFocus,
  VideoFocusRequestSchema,
} from '@/services/projection/proto';

export type ChannelName = 'control' | 'video' | 'microphone' | 'navigation' | 'playback';

type Turn = { road: string; distanceM: number; exitNumber?: number };

/** What the phone's user and apps can do. An action on a service that is not open does nothing. */
export function createPhoneActions(createSender: (name: ChannelName) => SendMessage) {
  const sendControl = createSender('control');
  const sendVideo = createSender('video');
  const sendMicrophone = createSender('microphone');
  const sendNavigation = createSender('navigation');
  const sendPlayback = createSender('playback');

  function setNavigationState(state: NavigationState) {
    sendNavigation(NavigationMessageId.NAVIGATION_ACTIVITY, NavigationActivitySchema, { state });
  }

  return {
    setNavigationState,
    sendRouteTurn({ road, distanceM, ...maneuver }: Turn & { maneuverType: ManeuverType }) {
      setNavigationState(NavigationState.ACTIVE);
      sendNavigation(NavigationMessageId.ROUTE_STATE, RouteStateSchema, {
        steps: [{ maneuver, road: { name: road } }],
      });
      sendNavigation(NavigationMessageId.ROUTE_POSITION, RoutePositionSchema, {
        nextStep: { distance: { distanceM } },
      });
    },
    sendLegacyTurn({ distanceM, ...turn }: Turn & { turnType: LegacyTurnType; side: TurnSide }) {
      setNavigationState(NavigationState.ACTIVE);
      sendNavigation(NavigationMessageId.LEGACY_TURN, LegacyTurnSchema, turn);
      sendNavigation(NavigationMessageId.LEGACY_TURN_DISTANCE, LegacyTurnDistanceSchema, {
        distanceM,
        durationS: 0,
      });
    },
    sendTrack(track: { title: string; artist: string; artwork?: Uint8Array }) {
      sendPlayback(PlaybackMessageId.TRACK_METADATA, TrackMetadataSchema, track);
    },
    setPlayState(state: PlayState) {
      sendPlayback(PlaybackMessageId.PLAYBACK_STATE, PlaybackStateSchema, { state });
    },
    requestVideoFocus(mode: VideoFocus) {
      sendVideo(MediaMessageId.VIDEO_FOCUS_REQUEST, VideoFocusRequestSchema, { mode });
    },
    setMicrophoneOpen(open: boolean) {
      sendMicrophone(MediaMessageId.MICROPHONE_REQUEST, MicrophoneRequestSchema, {
        open,
        maxUnacked: 2,
      });
    },
    requestShutdown() {
      sendControl(ControlMessageId.SHUTDOWN_REQUEST, ShutdownRequestSchema, {
        reason: ShutdownReason.USER_ACTION,
      });
    },
  };
}
