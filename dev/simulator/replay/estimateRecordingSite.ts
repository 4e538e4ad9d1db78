import { computeSphericalDistanceM } from '../../../src/core/geodesy/distance';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { computeMagneticField } from '../../../src/core/geodesy/magneticField';
import { computeMedian } from '../../../src/core/math/statistics';
import {
  computeCrossProduct,
  computeDotProduct,
  computeNorm,
  normalizeVector,
  type Vector3,
} from '../../../src/core/math/vector3';
import {
  computeFieldMismatchUt,
  convertFieldToEnu,
} from '../../../src/core/orientation/ExpectedField';
import type { SensorLogRow } from './readLogRows';

const MAXIMUM_MISMATCH_UT = 5;
const GRID_SPACING_DEG = 5;
/** Of the sites with a similar field, the nearest one is chosen. */
const DISTANCE_COST_UT_PER_M = 1 / 2_000_000;

/** Returns the median field with y horizontal and z up; null if the log has no such samples. */
function computeMedianFieldUt(rows: readonly SensorLogRow[]): Vector3 | null {
  const horizontalFieldsUt: number[] = [];
  const verticalFieldsUt: number[] = [];
  let up: Vector3 | null = null;
  for (const row of rows) {
    if (row.sensor === 'accelerometer' && computeNorm(row) > 0) {
      up = normalizeVector(row);
    } else if (row.sensor === 'magnetometer' && up !== null) {
      horizontalFieldsUt.push(computeNorm(computeCrossProduct(row, up)));
      verticalFieldsUt.push(computeDotProduct(row, up));
    }
  }
  if (verticalFieldsUt.length === 0) {
    return null;
  }
  return { x: 0, y: computeMedian(horizontalFieldsUt), z: computeMedian(verticalFieldsUt) };
}

/**
 * Returns a position whose geomagnetic field matches `rows`: `currentPosition`, if it does. At any
 * other position the orientation filter would reject the whole log as a magnetic disturbance.
 */
export function estimateRecordingSite(
  rows: readonly SensorLogRow[],
  currentPosition: LatLon,
  unixTimeMs: number,
): LatLon {
  const recordedFieldUt = computeMedianFieldUt(rows);
  if (recordedFieldUt === null) {
    return currentPosition;
  }
  const computeCostUt = (site: LatLon): number => {
    const expectedFieldUt = convertFieldToEnu(computeMagneticField(site, 0, unixTimeMs));
    const distanceM = computeSphericalDistanceM(currentPosition, site);
    return (
      computeFieldMismatchUt(recordedFieldUt, expectedFieldUt) + distanceM * DISTANCE_COST_UT_PER_M
    );
  };

  let best = { site: currentPosition, costUt: computeCostUt(currentPosition) };
  if (best.costUt <= MAXIMUM_MISMATCH_UT) {
    return currentPosition;
  }
  for (let lat = -60; lat <= 70; lat += GRID_SPACING_DEG) {
    for (let lon = -180; lon < 180; lon += GRID_SPACING_DEG) {
      const costUt = computeCostUt({ lat, lon });
      if (costUt < best.costUt) {
        best = { site: { lat, lon }, costUt };
      }
    }
  }
  return best.site;
}
