import { normalizeDegrees } from '../../core/math/angles';
import { classifyHeadingAccuracy } from '../../core/orientation/heading';
import type { OrientationEstimate } from '../../core/orientation/OrientationFilter';
import { createObservable, mapObservable, type Observable } from '../../core/state/Observable';
import type { NorthReference } from '../../store/settings';
import type { Runtime } from '../Runtime';
import { createCompassHeading, type Heading } from './observeHeading';

/** Sensors restart when the user returns to the screen. The dial keeps its value for this long. */
const HEADING_TIMEOUT_MS = 500;
/** A problem must start or end for this long to be reported, so that its banner does not flicker. */
const PROBLEM_DEBOUNCE_MS = 1000;

export type HeadingProblem = 'disturbed' | 'outdated' | 'poor';

interface CompassState extends Heading {
  readonly problem: HeadingProblem | null;
}

export type CompassObservable = Observable<CompassState | null>;

/** The heading from `northRef`, or from magnetic north while true north is unknown. */
export function selectHeadingDeg(heading: Heading, northRef: NorthReference): number {
  return (northRef === 'true' ? heading.trueHeadingDeg : null) ?? heading.magneticHeadingDeg;
}

function findProblem(
  heading: Heading,
  estimate: OrientationEstimate | null,
): HeadingProblem | null {
  if (heading.source === 'course') {
    return null;
  }
  const accuracy = classifyHeadingAccuracy(heading.errorDeg);
  // The gyroscope bridges a short disturbance, which then needs no action from the user.
  if (estimate?.isFieldDisturbed && accuracy !== 'good') {
    return 'disturbed';
  }
  if (estimate?.isCalibrationOutdated) {
    return 'outdated';
  }
  return accuracy === 'poor' ? 'poor' : null;
}

/** The heading as the Compass screen shows it, without brief gaps and brief problems. */
export function observeCompassState({
  heading,
  orientation,
  services,
}: Pick<Runtime, 'heading' | 'orientation' | 'services'>): CompassObservable {
  const state = createObservable<CompassState | null>(null, startSource);
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let problemChangeTimestampMs: number | null = null;

  function startSource(): () => void {
    const unsubscribe = heading.subscribe(updateState);
    problemChangeTimestampMs = null;
    updateState(heading.getValue());
    return () => {
      unsubscribe();
      clearTimeout(expiryTimer);
    };
  }

  function debounceProblem(problem: HeadingProblem | null): HeadingProblem | null {
    const reportedProblem = state.getValue()?.problem ?? null;
    if (problem === reportedProblem) {
      problemChangeTimestampMs = null;
      return problem;
    }
    const nowMs = services.clock.getMonotonicTimeMs();
    problemChangeTimestampMs ??= nowMs;
    return nowMs - problemChangeTimestampMs >= PROBLEM_DEBOUNCE_MS ? problem : reportedProblem;
  }

  function updateState(currentHeading: Heading | null): void {
    clearTimeout(expiryTimer);
    if (currentHeading === null) {
      expiryTimer = setTimeout(() => state.setValue(null), HEADING_TIMEOUT_MS);
      return;
    }
    const problem = debounceProblem(findProblem(currentHeading, orientation.getValue()));
    state.setValue({ ...currentHeading, problem });
  }

  return state;
}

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
