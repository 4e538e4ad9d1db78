import { decode, encode } from 'pluscodes';

import type { LatLon } from '../../geodesy/LatLon';
import { normalizeSignedDegrees } from '../../math/angles';

/** Number of characters before the `+` of a full code. */
export const FULL_PREFIX_LENGTH = 8;

/** An 11-digit code is a cell of at most 2.8 × 3.5 m. */
const DIGIT_COUNT = 11;
const CELL_HEIGHT_DEG = 1 / 40_000;
const CELL_WIDTH_DEG = 1 / 32_000;
/** Each further digit divides the cell into this grid. */
const GRID_ROW_COUNT = 5;
const GRID_COLUMN_COUNT = 4;
const DIGITS = '23456789CFGHJMPQRVWX';

function snapToCellCenter(angleDeg: number, cellSizeDeg: number): number {
  // The epsilon keeps a decimal value that is on a cell edge from rounding into the lower cell.
  return (Math.floor(angleDeg / cellSizeDeg + 1e-6) + 0.5) * cellSizeDeg;
}

/** For example `8FW4V75V+9R6`. It resolves about `decimalCount` (0 to 3) decimals of a metre. */
export function formatPlusCode(position: LatLon, decimalCount = 0): string {
  const extraDigitCount = decimalCount === 0 ? 0 : decimalCount + 1;
  const heightDeg = CELL_HEIGHT_DEG / GRID_ROW_COUNT ** extraDigitCount;
  const widthDeg = CELL_WIDTH_DEG / GRID_COLUMN_COUNT ** extraDigitCount;
  // pluscodes rounds the first ten digits and the others separately. On a cell edge they can
  // disagree by 14 m, so it receives the cell centre.
  const latitude = snapToCellCenter(Math.min(position.lat, 90 - heightDeg), heightDeg);
  const longitude = snapToCellCenter(position.lon, widthDeg);
  const code = encode({ latitude, longitude }, DIGIT_COUNT + extraDigitCount);
  if (code === null) {
    throw new RangeError(`No Plus Code exists for lat ${position.lat}, lon ${position.lon}`);
  }
  return code;
}

/** Applies the digits after the eleventh, which pluscodes loses by rounding to 11 cm. */
function refineCellCenter(center: LatLon, extraDigits: string): LatLon {
  let lat = snapToCellCenter(center.lat, CELL_HEIGHT_DEG);
  let lon = snapToCellCenter(center.lon, CELL_WIDTH_DEG);
  let heightDeg = CELL_HEIGHT_DEG;
  let widthDeg = CELL_WIDTH_DEG;
  for (const digit of extraDigits) {
    const cellIndex = DIGITS.indexOf(digit);
    heightDeg /= GRID_ROW_COUNT;
    widthDeg /= GRID_COLUMN_COUNT;
    lat += (Math.floor(cellIndex / GRID_COLUMN_COUNT) - (GRID_ROW_COUNT - 1) / 2) * heightDeg;
    lon += ((cellIndex % GRID_COLUMN_COUNT) - (GRID_COLUMN_COUNT - 1) / 2) * widthDeg;
  }
  return { lat, lon };
}

/** The cell centre of a full, upper-case `code`, or null when it is invalid. */
export function decodePlusCode(code: string): LatLon | null {
  const standardLength = DIGIT_COUNT + '+'.length;
  const cell = decode(code.slice(0, standardLength));
  if (cell === null || cell.latitude > 90 || cell.longitude > 180) {
    return null;
  }
  const center = { lat: cell.latitude, lon: cell.longitude };
  const extraDigits = code.slice(standardLength);
  return extraDigits === '' ? center : refineCellCenter(center, extraDigits);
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
