import encodedRows from '../../../assets/geoid/egm96.json';
import { normalizeDegrees } from '../math/angles';
import { clampToRange } from '../math/numbers';
import { decodeGeoidRow, GRID_COLUMN_COUNT, GRID_ROW_COUNT, GRID_SPACING_DEG } from './geoidGrid';
import type { LatLon } from './LatLon';

/** Rows are decoded on first use. One row takes 6 kB and covers 28 km of latitude. */
const decodedRows = new Map<number, Float32Array>();

function getRowHeightsM(rowIndex: number): Float32Array {
  const heightsM = decodedRows.get(rowIndex) ?? decodeGeoidRow(encodedRows[rowIndex]);
  decodedRows.set(rowIndex, heightsM);
  return heightsM;
}

function interpolateRow(rowIndex: number, longitudeDeg: number): number {
  const heightsM = getRowHeightsM(rowIndex);
  const column = normalizeDegrees(longitudeDeg) / GRID_SPACING_DEG;
  const westIndex = Math.floor(column);
  const eastIndex = (westIndex + 1) % GRID_COLUMN_COUNT;
  return heightsM[westIndex] + (heightsM[eastIndex] - heightsM[westIndex]) * (column - westIndex);
}

/** Height of mean sea level (EGM96) above the WGS 84 ellipsoid. NaN for a NaN coordinate. */
export function getGeoidHeightM(position: LatLon): number {
  if (Number.isNaN(position.lat)) {
    return NaN;
  }
  const row = (90 - position.lat) / GRID_SPACING_DEG;
  const northIndex = clampToRange(Math.floor(row), 0, GRID_ROW_COUNT - 2);
  const northHeightM = interpolateRow(northIndex, position.lon);
  const southHeightM = interpolateRow(northIndex + 1, position.lon);
  return northHeightM + (southHeightM - northHeightM) * (row - northIndex);
}

export function convertToSeaLevelAltitudeM(position: LatLon, ellipsoidHeightM: number): number {
  return ellipsoidHeightM - getGeoidHeightM(position);
}

export function convertToEllipsoidHeightM(position: LatLon, altitudeM: number): number {
  return altitudeM + getGeoidHeightM(position);
}
