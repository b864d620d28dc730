import { isFieldSet } from '@bufbuild/protobuf';
import { shallow } from 'zustand/vanilla/shallow';

import type { Maneuver } from '@/types/projection';

import { decodeMessage, normalizeText } from '../messageCodec';
import type { ProjectionStatus } from '../projectionStatus';
import {
  DistanceSchema,
  LegacyTurnDistanceSchema,
  LegacyTurnSchema,
  NavigationActivitySchema,
  NavigationMessageId,
  NavigationState,
  RoutePositionSchema,
  RouteStateSchema,
} from '../proto';

import type { Channel } from './channel';
import { convertLegacyManeuver, convertRouteManeuver } from './maneuvers';

/** Reduces the legacy and the route form of navigation status to one `NextTurn`. */
export function createNavigationChannel(status: ProjectionStatus): Channel {
  const getNextTurn = () => status.observers.getProjectionState().nextTurn;
  const clearTurn = () => status.update({ nextTurn: null });

  function setTurn(maneuver: Maneuver, road: string | null) {
    const currentTurn = getNextTurn();
    // The distance arrives separately: a repeated turn keeps it, and a new turn must not.
    if (currentTurn?.road === road && shallow(currentTurn.maneuver, maneuver)) return;
    status.update({ nextTurn: { maneuver, road, distanceM: null } });
  }

  function setDistance(distanceM: number) {
    const currentTurn = getNextTurn();
    if (!currentTurn) return;
    status.update({ nextTurn: { ...currentTurn, distanceM: distanceM < 0 ? null : distanceM } });
  }

  return {
    handlers: {
      [NavigationMessageId.NAVIGATION_STOP]: clearTurn,
      [NavigationMessageId.NAVIGATION_ACTIVITY](payload) {
        const { state } = decodeMessage(NavigationActivitySchema, payload);
        if (state !== NavigationState.ACTIVE) clearTurn();
      },
      [NavigationMessageId.LEGACY_TURN](payload) {
        const turn = decodeMessage(LegacyTurnSchema, payload);
        setTurn(convertLegacyManeuver(turn), normalizeText(turn.road));
      },
      [NavigationMessageId.LEGACY_TURN_DISTANCE](payload) {
        setDistance(decodeMessage(LegacyTurnDistanceSchema, payload).distanceM);
      },
      [NavigationMessageId.ROUTE_STATE](payload) {
        const [step] = decodeMessage(RouteStateSchema, payload).steps;
        if (step) setTurn(convertRouteManeuver(step), normalizeText(step.road?.name));
        else clearTurn();
      },
      [NavigationMessageId.ROUTE_POSITION](payload) {
        const distance = decodeMessage(RoutePositionSchema, payload).nextStep?.distance;
        if (distance && isFieldSet(distance, DistanceSchema.field.distanceM)) {
          setDistance(distance.distanceM);
        }
      },
    },
    reset: clearTurn,
  };
}
