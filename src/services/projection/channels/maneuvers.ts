import type { Maneuver, ManeuverKind } from '@/types/projection';

import { type LegacyTurn, LegacyTurnType, ManeuverType, type RouteStep, TurnSide } from '../proto';

type Side = Maneuver['side'];

const LEGACY_SIDES: Partial<Record<number, Side>> = {
  [TurnSide.LEFT]: 'left',
  [TurnSide.RIGHT]: 'right',
};

const LEGACY_KINDS: Partial<Record<number, ManeuverKind>> = {
  [LegacyTurnType.DEPART]: 'depart',
  [LegacyTurnType.NAME_CHANGE]: 'straight',
  [LegacyTurnType.SLIGHT]: 'slightTurn',
  [LegacyTurnType.NORMAL]: 'turn',
  [LegacyTurnType.SHARP]: 'sharpTurn',
  [LegacyTurnType.U_TURN]: 'uTurn',
  [LegacyTurnType.ON_RAMP]: 'onRamp',
  [LegacyTurnType.OFF_RAMP]: 'offRamp',
  [LegacyTurnType.FORK]: 'fork',
  [LegacyTurnType.MERGE]: 'merge',
  [LegacyTurnType.ROUNDABOUT_ENTER]: 'roundabout',
  [LegacyTurnType.ROUNDABOUT_EXIT]: 'roundabout',
  [LegacyTurnType.ROUNDABOUT_ENTER_AND_EXIT]: 'roundabout',
  [LegacyTurnType.STRAIGHT]: 'straight',
  [LegacyTurnType.BOAT_FERRY]: 'ferry',
  [LegacyTurnType.TRAIN_FERRY]: 'ferry',
  [LegacyTurnType.DESTINATION]: 'destination',
};

const ROUTE_MANEUVERS: Partial<Record<number, [ManeuverKind, Side]>> = {
  [ManeuverType.DEPART]: ['depart', null],
  [ManeuverType.NAME_CHANGE]: ['straight', null],
  [ManeuverType.KEEP_LEFT]: ['keep', 'left'],
  [ManeuverType.KEEP_RIGHT]: ['keep', 'right'],
  [ManeuverType.SLIGHT_LEFT]: ['slightTurn', 'left'],
  [ManeuverType.SLIGHT_RIGHT]: ['slightTurn', 'right'],
  [ManeuverType.NORMAL_LEFT]: ['turn', 'left'],
  [ManeuverType.NORMAL_RIGHT]: ['turn', 'right'],
  [ManeuverType.SHARP_LEFT]: ['sharpTurn', 'left'],
  [ManeuverType.SHARP_RIGHT]: ['sharpTurn', 'right'],
  [ManeuverType.U_TURN_LEFT]: ['uTurn', 'left'],
  [ManeuverType.U_TURN_RIGHT]: ['uTurn', 'right'],
  [ManeuverType.ON_RAMP_SLIGHT_LEFT]: ['onRamp', 'left'],
  [ManeuverType.ON_RAMP_SLIGHT_RIGHT]: ['onRamp', 'right'],
  [ManeuverType.ON_RAMP_NORMAL_LEFT]: ['onRamp', 'left'],
  [ManeuverType.ON_RAMP_NORMAL_RIGHT]: ['onRamp', 'right'],
  [ManeuverType.ON_RAMP_SHARP_LEFT]: ['onRamp', 'left'],
  [ManeuverType.ON_RAMP_SHARP_RIGHT]: ['onRamp', 'right'],
  [ManeuverType.ON_RAMP_U_TURN_LEFT]: ['onRamp', 'left'],
  [ManeuverType.ON_RAMP_U_TURN_RIGHT]: ['onRamp', 'right'],
  [ManeuverType.OFF_RAMP_SLIGHT_LEFT]: ['offRamp', 'left'],
  [ManeuverType.OFF_RAMP_SLIGHT_RIGHT]: ['offRamp', 'right'],
  [ManeuverType.OFF_RAMP_NORMAL_LEFT]: ['offRamp', 'left'],
  [ManeuverType.OFF_RAMP_NORMAL_RIGHT]: ['offRamp', 'right'],
  [ManeuverType.FORK_LEFT]: ['fork', 'left'],
  [ManeuverType.FORK_RIGHT]: ['fork', 'right'],
  [ManeuverType.MERGE_LEFT]: ['merge', 'left'],
  [ManeuverType.MERGE_RIGHT]: ['merge', 'right'],
  [ManeuverType.MERGE]: ['merge', null],
  [ManeuverType.ROUNDABOUT_ENTER]: ['roundabout', null],
  [ManeuverType.ROUNDABOUT_EXIT]: ['roundabout', null],
  [ManeuverType.ROUNDABOUT_CLOCKWISE]: ['roundabout', null],
  [ManeuverType.ROUNDABOUT_CLOCKWISE_WITH_ANGLE]: ['roundabout', null],
  [ManeuverType.ROUNDABOUT_COUNTERCLOCKWISE]: ['roundabout', null],
  [ManeuverType.ROUNDABOUT_COUNTERCLOCKWISE_WITH_ANGLE]: ['roundabout', null],
  [ManeuverType.STRAIGHT]: ['straight', null],
  [ManeuverType.BOAT_FERRY]: ['ferry', null],
  [ManeuverType.TRAIN_FERRY]: ['ferry', null],
  [ManeuverType.DESTINATION]: ['destination', null],
  [ManeuverType.DESTINATION_STRAIGHT]: ['destination', null],
  [ManeuverType.DESTINATION_LEFT]: ['destination', 'left'],
  [ManeuverType.DESTINATION_RIGHT]: ['destination', 'right'],
};

function createManeuver(kind: ManeuverKind, side: Side, exitNumber: number): Maneuver {
  return { kind, side, exitNumber: kind === 'roundabout' && exitNumber > 0 ? exitNumber : null };
}

export function convertLegacyManeuver({ turnType, side, exitNumber }: LegacyTurn): Maneuver {
  return createManeuver(
    LEGACY_KINDS[turnType] ?? 'unknown',
    LEGACY_SIDES[side] ?? null,
    exitNumber,
  );
}

export function convertRouteManeuver({ maneuver }: RouteStep): Maneuver {
  const maneuverType = maneuver?.maneuverType ?? ManeuverType.UNKNOWN;
  const [kind, side] = ROUTE_MANEUVERS[maneuverType] ?? ['unknown', null];
  return createManeuver(kind, side, maneuver?.exitNumber ?? 0);
}
