import { normalizeSignedDegrees } from '../math/angles';
import { computeSphericalDistanceM } from './distance';
import type { LatLon } from './LatLon';

export interface PolylineSample extends LatLon {
  /** Along the line, from its first point. */
  readonly distanceM: number;
}

/** A point every `spacingM` along `points`, and the last one. Segments are linear in degrees. */
export function samplePolyline(points: readonly LatLon[], spacingM: number): PolylineSample[] {
  const samples: PolylineSample[] = [];
  let startDistanceM = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const lengthM = computeSphericalDistanceM(start, end);
    while (samples.length * spacingM < startDistanceM + lengthM) {
      const distanceM = samples.length * spacingM;
      const fraction = (distanceM - startDistanceM) / lengthM;
      const eastwardDeg = fraction * normalizeSignedDegrees(end.lon - start.lon);
      samples.push({
        lat: start.lat + fraction * (end.lat - start.lat),
        lon: normalizeSignedDegrees(start.lon + eastwardDeg),
        distanceM,
      });
    }
    startDistanceM += lengthM;
  }
  const lastPoint = points.at(-1);
  if (lastPoint !== undefined) {
    samples.push({ lat: lastPoint.lat, lon: lastPoint.lon, distanceM: startDistanceM });
  }
  return samples;
}
