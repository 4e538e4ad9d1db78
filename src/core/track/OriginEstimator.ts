import type { LatLon } from '../geodesy/LatLon';
import {
  addPlaneVectors,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
  ZERO_PLANE_VECTOR,
} from '../math/planeVector';
import { computeSum } from '../math/statistics';
import type { LocationFix } from '../position/LocationFix';
import type { Trail } from './Trail';
import { convertToLatLon, convertToTrailFrame } from './trailFrame';

interface Sample {
  readonly fix: LocationFix;
  /** The point of the trail at the time of `fix`. */
  readonly pointIndex: number;
}

/** The origin that one fix implies, relative to a reference position. */
interface Candidate extends PlaneVector {
  readonly accuracyM: number;
}

function computeWeight({ accuracyM }: Candidate): number {
  return 1 / (1 + accuracyM ** 2);
}

function sumWeights(candidates: readonly Candidate[]): number {
  return computeSum(candidates.map(computeWeight));
}

/**
 * Locates a dead-reckoned trail by its first fixes. A receiver's first fix is its worst, and any can
 * be reflected, so the origin is the weighted mean of the largest group that agrees.
 */
export class OriginEstimator {
  private readonly samples: Sample[] = [];

  constructor(private readonly trail: Trail) {}

  /** `fix` must describe the trail's last point. */
  addFix(fix: LocationFix): void {
    this.samples.push({ fix, pointIndex: this.trail.getPointCount() - 1 });
  }

  getFixCount(): number {
    return this.samples.length;
  }

  /** Needs at least one fix. `isConfirmed` is false while no two fixes agree. */
  estimateOrigin(): { origin: LatLon; isConfirmed: boolean } {
    const reference = this.samples[this.samples.length - 1].fix;
    const candidates = this.samples.map(({ fix, pointIndex }) => ({
      ...subtractPlaneVectors(
        convertToTrailFrame(reference, fix),
        this.trail.getPosition(pointIndex),
      ),
      accuracyM: fix.accuracyM,
    }));
    const inliers = candidates
      .map((centre) =>
        candidates.filter(
          (other) => computePlaneDistanceM(centre, other) <= centre.accuracyM + other.accuracyM,
        ),
      )
      .reduce((best, group) => (sumWeights(group) > sumWeights(best) ? group : best));
    const totalWeight = sumWeights(inliers);
    const mean = inliers.reduce(
      (sum, inlier) => addPlaneVectors(sum, inlier, computeWeight(inlier) / totalWeight),
      ZERO_PLANE_VECTOR,
    );
    return { origin: convertToLatLon(reference, mean), isConfirmed: inliers.length > 1 };
  }
}
