import type { FixType } from '../gnss/model/Solution';
import type { LocationFix } from '../position/LocationFix';

/** A measured position of the antenna, without dead reckoning. */
export interface SurveyFix extends LocationFix {
  /** Absent for a fix of the system. */
  readonly fixType?: FixType;
  readonly usedSatelliteCount?: number | null;
  /** True when the receiver reports no accuracy, so that `accuracyM` is only a typical value. */
  readonly isAccuracyAssumed?: boolean;
}
