import { normalizeDegrees } from '../../../core/math/angles';
import { computeHeadingDeg } from '../../../core/orientation/heading';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { createObservable, type Observable } from '../../../core/state/Observable';
import type { TrackStatus } from '../../../core/track/TrackEstimator';
import type { Runtime } from '../../../runtime/Runtime';

/** The direction in which the user faces, in degrees in the trail frame. */
export function observeTrailHeading(
  { heading, orientation }: Pick<Runtime, 'heading' | 'orientation'>,
  status: Observable<TrackStatus>,
): Observable<number | null> {
  const trailHeadingDeg = createObservable<number | null>(null, startSources);

  function startSources(): () => void {
    return combineSubscriptions(
      heading.subscribe(updateHeading),
      orientation.subscribe(updateHeading),
      () => trailHeadingDeg.setValue(null),
    );
  }

  function updateHeading(): void {
    const estimate = orientation.getValue();
    // Without a magnetometer the filter's north is arbitrary, but the steps use the same one.
    const filterHeadingDeg = estimate && computeHeadingDeg(estimate.deviceToMagneticEnu);
    const headingDeg = heading.getValue()?.magneticHeadingDeg ?? filterHeadingDeg;
    const { magneticNorthDeg } = status.getValue().state;
    trailHeadingDeg.setValue(
      headingDeg === null ? null : normalizeDegrees(headingDeg + magneticNorthDeg),
    );
  }

  return trailHeadingDeg;
}
