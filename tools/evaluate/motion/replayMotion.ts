import type { MagnetometerCalibration } from '../../../src/core/orientation/MagnetometerCalibration';
import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import {
  type MotionBatch,
  OrientationFilter,
} from '../../../src/core/orientation/OrientationFilter';
import { TrackEstimator } from '../../../src/core/track/TrackEstimator';
import { createTrackState } from '../../../src/core/track/TrackState';
import type { Trail } from '../../../src/core/track/Trail';

/** The fields of a truth file that an estimator may receive. */
export interface Site {
  readonly declination_deg?: number;
  readonly field_inclination_deg?: number;
  readonly field_intensity_ut?: number;
}

const BATCH_INTERVAL_MS = 40;

/** Groups `samples` as the phone's sensor events do: one group for each `BATCH_INTERVAL_MS`. */
function groupSamples(samples: readonly MotionSample[]): MotionSample[][] {
  const groups: MotionSample[][] = [];
  let startIndex = 0;
  samples.forEach((sample, index) => {
    const endMs = (Math.floor(sample.timestampMs / BATCH_INTERVAL_MS) + 1) * BATCH_INTERVAL_MS;
    if ((samples.at(index + 1)?.timestampMs ?? Infinity) >= endMs) {
      groups.push(samples.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  });
  return groups;
}

/** Returns the events that `Runtime.motionBatches` emits for `samples`. */
export function createMotionBatches(
  samples: readonly MotionSample[],
  site: Site,
  calibration: MagnetometerCalibration | null = null,
): MotionBatch[] {
  const { field_intensity_ut: intensityUt, field_inclination_deg: inclinationDeg } = site;
  const filter = new OrientationFilter({
    hasGyroscope: samples.some((sample) => sample.sensor === 'gyroscope'),
  });
  filter.setCalibration(calibration);
  if (intensityUt !== undefined && inclinationDeg !== undefined) {
    filter.setExpectedField({ intensityUt, inclinationDeg });
  }
  return groupSamples(samples).flatMap((group) => filter.fuseSamples(group) ?? []);
}

/** Both of its clocks are the log's, so the `unixTimeMs` of a point is a log timestamp. */
export function createLogEstimator(trail: Trail, site: Site): TrackEstimator {
  const state = createTrackState({ magneticNorthDeg: site.declination_deg });
  return new TrackEstimator(trail, state, { timestampMs: 0, unixTimeMs: 0 });
}
