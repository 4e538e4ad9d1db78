import { MS_PER_SECOND } from '../units/time';
import type { LocationFix } from './LocationFix';

export const GNSS_PROVIDER = 'gps';

/** Design value: another provider replaces GNSS once its fix is 10 s later than `intervalMs`. */
const GNSS_TIMEOUT_MS = 10_000;

/** Half the period of a 1 Hz receiver, so that jitter does not postpone a fix by a period. */
const INTERVAL_TOLERANCE_MS = 500;

/** Design value: a fix that more than halves `accuracyM` is accepted before `intervalMs` ends. */
const EARLY_ACCURACY_RATIO = 0.5;

/** The error of an accepted fix is assumed to grow at running speed, 5 m/s. */
const ERROR_GROWTH_MPS = 5;

interface ProviderFix {
  readonly fix: LocationFix;
  /** The Android provider. Undefined on iOS. */
  readonly provider: string | undefined;
}

function shouldReplaceFix(previous: ProviderFix, next: ProviderFix, intervalMs: number): boolean {
  const elapsedMs = next.fix.timestampMs - previous.fix.timestampMs;
  if (elapsedMs <= 0) {
    return false;
  }
  if (next.provider === GNSS_PROVIDER) {
    // Android has already applied `intervalMs` to this provider.
    return true;
  }
  if (next.fix.accuracyM < previous.fix.accuracyM * EARLY_ACCURACY_RATIO) {
    return true;
  }
  const previousErrorM = previous.fix.accuracyM + (ERROR_GROWTH_MPS * elapsedMs) / MS_PER_SECOND;
  // iOS selects among its sources itself.
  if (next.provider !== undefined && next.fix.accuracyM > previousErrorM) {
    return false;
  }
  return previous.provider === GNSS_PROVIDER
    ? elapsedMs >= intervalMs + GNSS_TIMEOUT_MS
    : elapsedMs >= intervalMs - INTERVAL_TOLERANCE_MS;
}

/**
 * Returns a stateful predicate that reduces the fixes of all providers to one sequence in time
 * order, with about one fix per `intervalMs`.
 */
export function createFixFilter(intervalMs: number): (candidate: ProviderFix) => boolean {
  let previous: ProviderFix | null = null;

  return (candidate) => {
    if (previous !== null && !shouldReplaceFix(previous, candidate, intervalMs)) {
      return false;
    }
    previous = candidate;
    return true;
  };
}
