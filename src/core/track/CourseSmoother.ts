import {
  addPlaneVectors,
  computePlaneBearingDeg,
  computePlaneDistanceM,
  createPlaneVector,
  type PlaneVector,
  subtractPlaneVectors,
  ZERO_PLANE_VECTOR,
} from '../math/planeVector';
import type { OrientationEstimate } from '../orientation/OrientationFilter';
import { rotateSegments } from './correctTrail';
import type { Trail } from './Trail';

interface Segment {
  /** Index of the segment's end point in the trail. */
  readonly index: number;
  readonly timestampMs: number;
  /** A vector along the level frame's measured bearing. Its length is that of the segment. */
  readonly measurement: PlaneVector;
  /** The level frame's bearing that the segment's course in the trail currently assumes. */
  appliedBearingDeg: number;
}

/**
 * A window of ±30 s spans several indoor disturbances of about 10 m, and only a few degrees of
 * gyroscope drift. Chosen on the evaluation recordings (docs/accuracy/track.md).
 */
const HALF_WINDOW_MS = 30_000;

/**
 * Revises the courses of the latest dead-reckoned segments. The gyroscope gives their shape, and
 * each takes north from the mean field along the path within `HALF_WINDOW_MS` before and after it.
 */
export class CourseSmoother {
  /** Oldest first. All were recorded in the level frame that began at `frameStartTimestampMs`. */
  private segments: Segment[] = [];
  private frameStartTimestampMs: number | null = null;
  private lastCorrectionDeg = 0;

  constructor(private readonly trail: Trail) {}

  /** Returns the clockwise rotation that the last segment got when it was added. */
  getLastCorrectionDeg(): number {
    return this.lastCorrectionDeg;
  }

  /**
   * Call this after appending a segment whose course came from `orientation`. The points up to
   * `anchorIndex` do not move.
   */
  addLastSegment(orientation: OrientationEstimate, anchorIndex: number): void {
    const { trail } = this;
    const { levelFrame, timestampMs } = orientation;
    if (levelFrame === null) {
      return;
    }
    if (levelFrame.startTimestampMs !== this.frameStartTimestampMs) {
      this.frameStartTimestampMs = levelFrame.startTimestampMs;
      this.segments = [];
    }
    const index = trail.getPointCount() - 1;
    const lengthM = computePlaneDistanceM(trail.getPoint(index - 1), trail.getPoint(index));
    this.segments.push({
      index,
      timestampMs,
      measurement: createPlaneVector(levelFrame.measuredBearingDeg, lengthM),
      appliedBearingDeg: levelFrame.estimatedBearingDeg,
    });
    while (this.segments[0].timestampMs < timestampMs - 2 * HALF_WINDOW_MS) {
      this.segments.shift();
    }
    this.reviseSegments(
      this.segments.filter(
        (segment) =>
          segment.index > anchorIndex && segment.timestampMs >= timestampMs - HALF_WINDOW_MS,
      ),
    );
  }

  /** The window of each of `recentSegments` includes the last segment, so only its start moves. */
  private reviseSegments(recentSegments: readonly Segment[]): void {
    const { segments } = this;
    const clockwiseDegByIndex = new Map<number, number>();
    let windowStartIndex = 0;
    let windowSum = segments.reduce(
      (sum, { measurement }) => addPlaneVectors(sum, measurement),
      ZERO_PLANE_VECTOR,
    );
    for (const segment of recentSegments) {
      while (segments[windowStartIndex].timestampMs < segment.timestampMs - HALF_WINDOW_MS) {
        windowSum = subtractPlaneVectors(windowSum, segments[windowStartIndex].measurement);
        windowStartIndex++;
      }
      const meanBearingDeg = computePlaneBearingDeg(windowSum);
      clockwiseDegByIndex.set(segment.index, meanBearingDeg - segment.appliedBearingDeg);
      segment.appliedBearingDeg = meanBearingDeg;
    }
    rotateSegments(this.trail, clockwiseDegByIndex);
    this.lastCorrectionDeg = clockwiseDegByIndex.get(this.trail.getPointCount() - 1) ?? 0;
  }
}
