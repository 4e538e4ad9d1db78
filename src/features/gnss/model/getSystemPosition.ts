import type { Position, PositionState } from '../../../runtime/position/PositionState';

/** The current position, if it is the chipset's own. */
export function getSystemPosition({ status, position }: PositionState): Position | null {
  return status === 'active' && position?.fixType === undefined ? position : null;
}
