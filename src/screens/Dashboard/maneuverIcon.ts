import type { IconName } from '@/components/Icon';
import type { Maneuver, ManeuverKind } from '@/types/projection';

type SidedIcons = { left: IconName; right: IconName };

const SLIGHT_TURN_ICONS: SidedIcons = {
  left: 'arrow-top-left-thick',
  right: 'arrow-top-right-thick',
};

const MANEUVER_ICONS: Record<ManeuverKind, IconName | SidedIcons> = {
  unknown: 'navigation-variant',
  depart: 'arrow-up-thick',
  straight: 'arrow-up-thick',
  keep: SLIGHT_TURN_ICONS,
  slightTurn: SLIGHT_TURN_ICONS,
  turn: { left: 'arrow-left-top-bold', right: 'arrow-right-top-bold' },
  sharpTurn: { left: 'arrow-bottom-left-thick', right: 'arrow-bottom-right-thick' },
  uTurn: { left: 'arrow-u-down-left-bold', right: 'arrow-u-down-right-bold' },
  onRamp: SLIGHT_TURN_ICONS,
  offRamp: SLIGHT_TURN_ICONS,
  fork: SLIGHT_TURN_ICONS,
  merge: 'call-merge',
  roundabout: 'vector-circle-variant',
  ferry: 'ferry',
  destination: 'flag-checkered',
};

/** A turn without a side gets a neutral icon: an arrow would be a guess. */
export function getManeuverIcon({ kind, side }: Maneuver): IconName {
  const icons = MANEUVER_ICONS[kind];
  if (typeof icons === 'string') return icons;
  return side ? icons[side] : 'navigation-variant';
}
