import {
  computeEnuAxes,
  convertEcefToEnu,
  convertEcefToGeodetic,
  convertEnuToEcef,
  type GeodeticPosition,
} from '../../geodesy/ecef';
import {
  addVectors,
  scaleVector,
  subtractVectors,
  type Vector3,
  ZERO_VECTOR,
} from '../../math/vector3';
import type { FixType, Solution } from '../model/Solution';

const FIX_RANKS: Readonly<Record<FixType, number>> = { single: 0, float: 1, fixed: 2 };
/** A lower bound of 1 mm keeps the weight 1 / `accuracyM`² finite. */
const MINIMUM_ACCURACY_M = 0.001;

type Sample = Pick<Solution, 'fixType' | 'position' | 'positionEcefM' | 'accuracyM'>;

export interface AveragedPoint {
  readonly position: GeodeticPosition;
  readonly fixType: FixType;
  readonly sampleCount: number;
  /** Weighted root mean square of the samples' horizontal distances from `position`. */
  readonly scatterM: number;
  /**
   * The samples' typical accuracy, or `scatterM` if that is larger. It is not divided by the root
   * of `sampleCount`, because multipath and atmospheric errors persist for many minutes.
   */
  readonly accuracyM: number;
}

/** Weighted sums of east, north and up offsets from `origin`. */
interface WeightedSums {
  readonly origin: Sample;
  sampleCount: number;
  weight: number;
  offsetM: Vector3;
  squaredDistanceM2: number;
}

/** The inverse-variance mean of the solutions that have the best fix type seen so far. */
export class PointAverager {
  private sums: WeightedSums | null = null;

  /** A better fix type restarts the mean. A worse one is ignored. */
  addSample(sample: Sample): void {
    if (this.sums === null || FIX_RANKS[sample.fixType] > FIX_RANKS[this.sums.origin.fixType]) {
      this.sums = {
        origin: sample,
        sampleCount: 0,
        weight: 0,
        offsetM: ZERO_VECTOR,
        squaredDistanceM2: 0,
      };
    }
    const { sums } = this;
    if (sample.fixType !== sums.origin.fixType) {
      return;
    }
    const weight = Math.max(sample.accuracyM, MINIMUM_ACCURACY_M) ** -2;
    const offsetM = convertEcefToEnu(
      subtractVectors(sample.positionEcefM, sums.origin.positionEcefM),
      computeEnuAxes(sums.origin.position),
    );
    sums.sampleCount += 1;
    sums.weight += weight;
    sums.offsetM = addVectors(sums.offsetM, scaleVector(offsetM, weight));
    sums.squaredDistanceM2 += weight * (offsetM.x ** 2 + offsetM.y ** 2);
  }

  /** Returns null before the first sample. */
  computePoint(): AveragedPoint | null {
    if (this.sums === null) {
      return null;
    }
    const { origin, sampleCount, weight, offsetM, squaredDistanceM2 } = this.sums;
    const meanM = scaleVector(offsetM, 1 / weight);
    const meanEcefM = convertEnuToEcef(meanM, computeEnuAxes(origin.position));
    const varianceM2 = squaredDistanceM2 / weight - meanM.x ** 2 - meanM.y ** 2;
    const scatterM = Math.sqrt(Math.max(0, varianceM2));
    return {
      position: convertEcefToGeodetic(addVectors(origin.positionEcefM, meanEcefM)),
      fixType: origin.fixType,
      sampleCount,
      scatterM,
      accuracyM: Math.max(Math.sqrt(sampleCount / weight), scatterM),
    };
  }
}
