import { SURVEY_ACCURACY_M } from '../../../core/guidance/arrival';
import { rotatePlaneVector } from '../../../core/math/planeVector';
import { METRES_PER_KILOMETRE } from '../../../core/units/length';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Formatter } from '../../../i18n/Localization';
import type { StakeOut } from './observeStakeOut';

export type MoveDirection =
  'forward' | 'back' | 'right' | 'left' | 'north' | 'south' | 'east' | 'west';

export interface Move {
  readonly direction: MoveDirection;
  readonly lengthM: number;
}

/** The way to the point as two perpendicular moves. Without a heading, they follow the compass points. */
export function listMoves({ offset }: StakeOut, trueHeadingDeg: number | null): Move[] {
  const { eastM, northM } = rotatePlaneVector(offset, -(trueHeadingDeg ?? 0));
  const [up, down, right, left]: readonly MoveDirection[] =
    trueHeadingDeg === null
      ? ['north', 'south', 'east', 'west']
      : ['forward', 'back', 'right', 'left'];
  return [
    { direction: northM >= 0 ? up : down, lengthM: Math.abs(northM) },
    { direction: eastM >= 0 ? right : left, lengthM: Math.abs(eastM) },
  ];
}

/** "40 cm" on the bullseye, "12.34 m" beyond it, and "~12 m" for a fix of metres. */
export function formatStakeOutDistance(
  { distanceM, fix, rangeM, canConfirm }: StakeOut,
  formatter: Formatter,
): Quantity {
  if (rangeM !== null) {
    return formatter.formatShortLength(distanceM, { positivePrefix: canConfirm ? undefined : '~' });
  }
  return fix.accuracyM <= SURVEY_ACCURACY_M && distanceM < METRES_PER_KILOMETRE
    ? formatter.formatLength(distanceM, { fractionDigitCount: 2 })
    : formatter.formatDistance(distanceM, { positivePrefix: '~' });
}

/** The radius around the pole in which the point probably is. */
export function formatSearchRadius({ distanceM, fix }: StakeOut, formatter: Formatter): Quantity {
  const radiusM = distanceM + fix.accuracyM;
  return radiusM < 1 ? formatter.formatShortLength(radiusM) : formatter.formatDistance(radiusM);
}
