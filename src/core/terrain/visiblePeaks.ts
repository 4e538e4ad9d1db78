import type { MapPlace } from '../map/places/MapPlace';
import { clampToRange } from '../math/numbers';
import { computeMean } from '../math/statistics';
import type { ViewAngles } from '../projection/viewRotation';
import type { SlicedWork } from '../state/SlicedWork';
import { convertSlopeToDegrees, type Horizon, sampleAltitudeDeg } from './Horizon';
import type { Viewpoint } from './Viewpoint';

/** The data rounds a summit off by up to this height plus one pixel size. More is a wrong survey. */
const SUMMIT_ROUNDING_M = 30;
/** Terrain within this distance plus one pixel size is the summit itself, which cannot hide it. */
const SUMMIT_RADIUS_M = 50;
/** The skyline at these azimuth offsets is what a peak stands out from. */
const PROMINENCE_OFFSETS_DEG = [-4, -2, 2, 4];

export interface VisiblePeak extends ViewAngles {
  readonly place: MapPlace;
}

/** Null when terrain hides `place`, or when the terrain up to it is not all known. */
export function locateVisiblePeak(viewpoint: Viewpoint, place: MapPlace): VisiblePeak | null {
  const point = viewpoint.locatePoint(place);
  if (point === null || point.distanceM <= SUMMIT_RADIUS_M) {
    return null;
  }
  const { azimuthDeg, distanceM, heightM, pixelSizeM } = point;
  const summitHeightM = clampToRange(
    place.altitudeM ?? heightM,
    heightM,
    heightM + SUMMIT_ROUNDING_M + pixelSizeM,
  );
  const slope = viewpoint.computeSlope(distanceM, summitHeightM);
  const { ridgeDistanceM, gapDistanceM } = viewpoint.traceRay({
    azimuthDeg,
    endDistanceM: distanceM - SUMMIT_RADIUS_M - pixelSizeM,
    minimumSlope: slope,
    stopsAtTerrain: true,
  });
  return ridgeDistanceM === null && gapDistanceM === null
    ? { place, azimuthDeg, altitudeDeg: convertSlopeToDegrees(slope) }
    : null;
}

/** Negative for a peak in front of higher terrain. */
function computeProminenceDeg(peak: VisiblePeak, { altitudesDeg }: Horizon): number {
  const skylineAltitudesDeg = PROMINENCE_OFFSETS_DEG.map((offsetDeg) =>
    sampleAltitudeDeg(altitudesDeg, peak.azimuthDeg + offsetDeg),
  );
  return peak.altitudeDeg - computeMean(skylineAltitudesDeg);
}

/** The visible ones of `places`. Those that stand out most from `horizon` are first. */
export function* findVisiblePeaks(
  viewpoint: Viewpoint,
  horizon: Horizon,
  places: readonly MapPlace[],
): SlicedWork<VisiblePeak[]> {
  const entries: { peak: VisiblePeak; prominenceDeg: number }[] = [];
  for (let index = 0; index < places.length; index++) {
    const peak = locateVisiblePeak(viewpoint, places[index]);
    if (peak !== null) {
      entries.push({ peak, prominenceDeg: computeProminenceDeg(peak, horizon) });
    }
    yield index / places.length;
  }
  return entries
    .sort((first, second) => second.prominenceDeg - first.prominenceDeg)
    .map(({ peak }) => peak);
}
