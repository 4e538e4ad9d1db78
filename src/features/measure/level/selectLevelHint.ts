import { isFlatSide } from '../../../core/measure/inclination';
import type { EnglishResources } from '../../../i18n/resources';
import type { LevelReading } from './observeLevel';

type LevelHint = keyof EnglishResources['measure']['level']['hints'];

/** The highest part of a flat phone, clockwise from its top edge. */
const FLAT_HINTS: readonly LevelHint[] = [
  'top',
  'topRight',
  'right',
  'bottomRight',
  'bottom',
  'bottomLeft',
  'left',
  'topLeft',
];

/** Returns the part of the phone to lower, or `level`. */
export function selectLevelHint({ side, pitchDeg, rollDeg, isLevel }: LevelReading): LevelHint {
  if (isLevel) {
    return 'level';
  }
  if (!isFlatSide(side)) {
    return rollDeg > 0 ? 'left' : 'right';
  }
  const sectorIndex = Math.round(Math.atan2(-rollDeg, pitchDeg) / (Math.PI / 4));
  return FLAT_HINTS[(sectorIndex + FLAT_HINTS.length) % FLAT_HINTS.length];
}
