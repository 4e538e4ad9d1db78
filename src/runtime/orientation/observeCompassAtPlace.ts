import { normalizeDegrees } from '../../core/math/angles';
import { mapObservable } from '../../core/state/Observable';
import type { Runtime } from '../Runtime';
import { type CompassObservable, observeCompassState } from './observeCompassState';
import { createCompassHeading, type Heading } from './observeHeading';

type CompassRuntime = Pick<Runtime, 'heading' | 'orientation' | 'services'>;

// `runtime.heading` has no true north without a recent fix. These functions take the declination of
// a last known or chosen place instead.

function applyDeclination(heading: Heading | null, declinationDeg: number): Heading | null {
  if (heading === null || heading.source === 'course') {
    return heading;
  }
  const trueHeadingDeg = normalizeDegrees(heading.magneticHeadingDeg + declinationDeg);
  return { ...heading, declinationDeg, trueHeadingDeg };
}

/** In a vehicle or without a magnetometer, it follows the direction of travel. */
export function observeCompassAtPlace(
  runtime: CompassRuntime,
  declinationDeg: number,
): CompassObservable {
  const heading = mapObservable(runtime.heading, (value) =>
    applyDeclination(value, declinationDeg),
  );
  return observeCompassState({ ...runtime, heading });
}

/** Always describes where the phone points, as a sky or camera view needs. */
export function observePointingCompass(
  runtime: CompassRuntime,
  declinationDeg: number | null,
): CompassObservable {
  const heading = mapObservable(runtime.orientation, (estimate) =>
    createCompassHeading(estimate, declinationDeg),
  );
  return observeCompassState({ ...runtime, heading });
}
