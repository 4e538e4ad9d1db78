import { computePlaneDistanceM, type PlaneVector } from '../../math/planeVector';
import type { SlicedWork } from '../../state/SlicedWork';
import { CHUNK_POINT_COUNT, type Trail } from '../Trail';

/** Half the spacing of a profile, so denser points add nothing to it. */
const MINIMUM_SAMPLE_SPACING_M = 5;

export interface HeightSample {
  /** Horizontal distance along the trail. */
  readonly distanceM: number;
  readonly heightM: number | null;
  /** The way from the previous sample was not travelled, so it has no length and no ascent. */
  readonly isAfterGap: boolean;
}

export interface TrailSample extends HeightSample, PlaneVector {
  readonly trailIndex: number;
}

/** A recording did not travel its gaps, but whoever follows a route has to cross them. */
export type GapPolicy = 'skip_gaps' | 'cross_gaps';

/** Thins `trail` out, keeping both of its ends and those of each skipped gap. */
export function* sampleHeights(trail: Trail, gapPolicy: GapPolicy): SlicedWork<TrailSample[]> {
  const lastIndex = trail.getPointCount() - 1;
  const skipsGaps = gapPolicy === 'skip_gaps';
  const samples: TrailSample[] = [];
  let previous = trail.getPosition(0);
  let distanceM = 0;
  let nextSampleM = 0;
  for (let trailIndex = 0; trailIndex <= lastIndex; trailIndex++) {
    const position = trail.getPosition(trailIndex);
    const isAfterGap = skipsGaps && trail.isAfterGap(trailIndex);
    const isSegmentEnd =
      trailIndex === lastIndex || (skipsGaps && trail.isAfterGap(trailIndex + 1));
    distanceM += isAfterGap ? 0 : computePlaneDistanceM(previous, position);
    previous = position;
    if (distanceM >= nextSampleM || isAfterGap || isSegmentEnd) {
      const { eastM, northM, heightM } = trail.getPoint(trailIndex);
      samples.push({ trailIndex, eastM, northM, distanceM, heightM, isAfterGap });
      nextSampleM = distanceM + MINIMUM_SAMPLE_SPACING_M;
    }
    if (trailIndex % CHUNK_POINT_COUNT === 0) {
      yield trailIndex / (lastIndex + 1);
    }
  }
  return samples;
}

/** Splits `samples` at each gap. No segment is empty. */
export function splitAtGaps<Sample extends HeightSample>(samples: readonly Sample[]): Sample[][] {
  const segments: Sample[][] = [];
  for (const sample of samples) {
    if (sample.isAfterGap || segments.length === 0) {
      segments.push([]);
    }
    segments[segments.length - 1].push(sample);
  }
  return segments;
}
