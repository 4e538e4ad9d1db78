import { computeFloorChange } from '../dead-reckoning/Altimeter';
import { findStandstillStartIndex } from './elevators';
import type { TrackStatus } from './TrackEstimator';
import { hasFix, type Trail } from './Trail';

/**
 * Returns the height at which the user last was outdoors, or that of the start. `anchorIndex` is the
 * trail's last corrected point: later points keep its source for some seconds without a fix.
 */
export function findOutdoorHeightM(trail: Trail, anchorIndex: number): number {
  for (let index = anchorIndex; index > 0; index--) {
    if (hasFix(trail.getPoint(index))) {
      // The points of an elevator ride inherit the source of the point where it began.
      return trail.getPoint(findStandstillStartIndex(trail, index)).heightM ?? 0;
    }
  }
  return 0;
}

/** Floors above `outdoorHeightM`. Null without a barometer, and outdoors, where a rise is terrain. */
export function countIndoorFloors(
  { position, state }: TrackStatus,
  outdoorHeightM: number,
): number | null {
  return state.altimeter === null || hasFix(position)
    ? null
    : computeFloorChange(state.altimeter.heightM - outdoorHeightM, state.floorHeightM);
}
