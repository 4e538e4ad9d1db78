import { decode, encode } from 'pluscodes';

import type { LatLon } from '../../geodesy/LatLon';
import { normalizeSignedDegrees } from '../../math/angles';

/** Number of characters before the `+` of a full code. */
export const FULL_PREFIX_LENGTH = 8;

/** An 11-digit code is a cell of at most 2.8 × 3.5 m. */
const DIGIT_COUNT = 11;
const CELL_HEIGHT_DEG = 1 / 40_000;
const CELL_WIDTH_DEG = 1 / 32_000;

function snapToCellCenter(angleDeg: number, cellSizeDeg: number): number {
  // The epsilon keeps a decimal value that is on a cell edge from rounding into the lower cell.
  return (Math.floor(angleDeg / cellSizeDeg + 1e-6) + 0.5) * cellSizeDeg;
}

/** For example `8FW4V75V+9R6`. */
export function formatPlusCode(position: LatLon): string {
  // pluscodes rounds the first ten digits and the last one separately. On a cell edge they can
  // disagree by 14 m, so it receives the cell centre.
  const latitude = snapToCellCenter(Math.min(position.lat, 90 - CELL_HEIGHT_DEG), CELL_HEIGHT_DEG);
  const longitude = snapToCellCenter(position.lon, CELL_WIDTH_DEG);
  const code = encode({ latitude, longitude }, DIGIT_COUNT);
  if (code === null) {
    throw new RangeError(`No Plus Code exists for lat ${position.lat}, lon ${position.lon}`);
  }
  return code;
}

/** The cell centre of a full, upper-case `code`, or null when it is invalid. */
export function decodePlusCode(code: string): LatLon | null {
  const cell = decode(code);
  if (cell === null || cell.latitude > 90 || cell.longitude > 180) {
    return null;
  }
  return { lat: cell.latitude, lon: cell.longitude };
}

/**
 * The centre of the cell with suffix `shortCode` that is nearest to `reference`. The `expand`
 * function of pluscodes is only correct for exactly two digits after the `+`.
 */
export function decodeShortPlusCode(shortCode: string, reference: LatLon): LatLon | null {
  const omittedLength = FULL_PREFIX_LENGTH - shortCode.indexOf('+');
  const position = decode(formatPlusCode(reference).slice(0, omittedLength) + shortCode);
  if (position === null) {
    return null;
  }
  const periodDeg = 20 ** (2 - omittedLength / 2);
  const shiftToward = (angleDeg: number, referenceDeg: number): number =>
    angleDeg + periodDeg * Math.round((referenceDeg - angleDeg) / periodDeg);
  const lat = shiftToward(position.latitude, reference.lat);
  return {
    lat: Math.abs(lat) > 90 ? lat - Math.sign(lat) * periodDeg : lat,
    lon: normalizeSignedDegrees(shiftToward(position.longitude, reference.lon)),
  };
}
