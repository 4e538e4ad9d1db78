import type { FixType } from './model/Solution';

export type PositionSource = 'engine' | 'system';

interface Estimate {
  /** Horizontal radius of 68% confidence. */
  readonly accuracyM: number;
}

/** A switch moves the position by metres, which a smaller gain in accuracy does not justify. */
const MAXIMUM_ACCURACY_RATIO = 0.8;
const MINIMUM_ADVANTAGE_DURATION_MS = 10_000;

/**
 * Decides when the engine's solution replaces the system's fix. The app returns to the system's fix
 * as soon as that is more accurate, so the margin and the delay here form a hysteresis.
 */
export class PositionSourceSelector {
  private advantageStartTimestampMs: number | null = null;

  /** `systemFix` is null when the app has no current fix, or already uses the engine's. */
  selectSource(
    solution: (Estimate & { readonly fixType: FixType }) | null,
    systemFix: Estimate | null,
    timestampMs: number,
  ): PositionSource {
    if (solution === null || systemFix === null) {
      this.advantageStartTimestampMs = null;
      return solution === null ? 'system' : 'engine';
    }
    if (solution.accuracyM > MAXIMUM_ACCURACY_RATIO * systemFix.accuracyM) {
      this.advantageStartTimestampMs = null;
      return 'system';
    }
    this.advantageStartTimestampMs ??= timestampMs;
    const isSustained =
      timestampMs - this.advantageStartTimestampMs >= MINIMUM_ADVANTAGE_DURATION_MS;
    // The advantage of a corrected solution is not a fluctuation, so it needs no delay.
    return isSustained || solution.fixType !== 'single' ? 'engine' : 'system';
  }
}
