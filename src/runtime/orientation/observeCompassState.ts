import { classifyHeadingAccuracy } from '../../core/orientation/heading';
import type { OrientationEstimate } from '../../core/orientation/OrientationFilter';
import { createObservable, type Observable } from '../../core/state/Observable';
import type { NorthReference } from '../../store/settings';
import type { Runtime } from '../Runtime';
import type { Heading } from './observeHeading';

/** Sensors restart when the user returns to the screen. The dial keeps its value for this long. */
const HEADING_TIMEOUT_MS = 500;
/** A problem must start or end for this long to be reported, so that its banner does not flicker. */
const PROBLEM_DEBOUNCE_MS = 1000;

export type HeadingProblem = 'disturbed' | 'outdated' | 'poor';

export interface CompassState extends Heading {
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
