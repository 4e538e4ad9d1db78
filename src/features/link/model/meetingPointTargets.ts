import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { MeetingPoint } from '../../../core/link-protocol/MeetingPoint';
import type { AppStore } from '../../../store/AppStore';
import { addTarget, type Target } from '../../../store/targets';

/** Covers the rounding of coordinates in a message. */
const SAME_PLACE_RADIUS_M = 0.1;

export const MEETING_POINT_APPEARANCE: Pick<Target, 'colour' | 'icon'> = {
  colour: 'yellow',
  icon: 'people',
};

export function hasTargetAt(point: MeetingPoint, targets: readonly Target[]): boolean {
  return targets.some((target) => computeSphericalDistanceM(point, target) <= SAME_PLACE_RADIUS_M);
}

/** The target does not record who sent the meeting point. */
export function saveMeetingPoint(
  store: AppStore,
  { name, lat, lon, altitudeM }: MeetingPoint,
): void {
  addTarget(store, { ...MEETING_POINT_APPEARANCE, name, lat, lon, alt: altitudeM, source: 'link' });
}
