// The intervals of the automatic refresh mode are product requirements.
export const FAST_INTERVAL_MS = 1000;
const WALKING_INTERVAL_MS = 5000;
const STILL_INTERVAL_MS = 30_000;

/** Design value: a `speedMps` of 2.5 (9 km/h) is above brisk walking speed. */
export const MINIMUM_FAST_SPEED_MPS = 2.5;
/** Design value: a `speedMps` below 0.6 counts as the noise of a stationary receiver. */
const MINIMUM_WALKING_SPEED_MPS = 0.6;
/** Design value: with `accuracyM` above 30 the receiver is converging, so it is not slowed to 30 s. */
const MAXIMUM_STILL_ACCURACY_M = 30;

export interface Activity {
  /** The current fix, or null when there is none. */
  readonly fix: { readonly speedMps: number | null; readonly accuracyM: number } | null;
  /** Whether the accelerometer shows motion. It reacts long before the next fix can. */
  readonly isMoving: boolean;
}

export function selectRefreshIntervalMs({ fix, isMoving }: Activity): number {
  const speedMps = fix?.speedMps ?? 0;
  if (fix === null || speedMps >= MINIMUM_FAST_SPEED_MPS) {
    return FAST_INTERVAL_MS;
  }
  const isStill =
    !isMoving && speedMps < MINIMUM_WALKING_SPEED_MPS && fix.accuracyM <= MAXIMUM_STILL_ACCURACY_M;
  return isStill ? STILL_INTERVAL_MS : WALKING_INTERVAL_MS;
}
