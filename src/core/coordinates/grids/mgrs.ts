import { METRES_PER_DEGREE } from '../../geodesy/earthModel';
import type { LatLon } from '../../geodesy/LatLon';
import {
  convertFromUtm,
  convertToUtm,
  getBandLetter,
  isInBand,
  isNorthernBand,
  isPolarBand,
  POLAR_ZONE,
  ZONE_COUNT,
} from './utm';

export interface MgrsReference {
  /** 1 to 60, or `POLAR_ZONE`. */
  readonly zone: number;
  readonly bandLetter: string;
  /** The column and row letters of the 100 km square, in upper case. */
  readonly squareLetters: string;
  /** Leading digits of the offsets in the square. Both have the same length, 1 to 5. */
  readonly eastingDigits: string;
  readonly northingDigits: string;
}

/** The letters of the 100 km squares. `firstColumn` and `firstRow` are in units of 100 km. */
interface SquareLettering {
  readonly columns: string;
  readonly firstColumn: number;
  readonly rows: string;
  readonly firstRow: number;
}

const SQUARE_SIZE_M = 100_000;
const MAXIMUM_DIGIT_COUNT = 5;
const MAXIMUM_NORTHING_M = 9_999_999.9999;

/** Column letters repeat every three zones, row letters every two zones and every 2,000 km. */
const UTM_COLUMNS = ['ABCDEFGH', 'JKLMNPQR', 'STUVWXYZ'];
const UTM_ROWS = ['ABCDEFGHJKLMNPQRSTUV', 'FGHJKLMNPQRSTUVABCDE'];

const SOUTH_POLAR_ROWS = { rows: 'ABCDEFGHJKLMNPQRSTUVWXYZ', firstRow: 8 };
const NORTH_POLAR_ROWS = { rows: 'ABCDEFGHJKLMNP', firstRow: 13 };
const POLAR_LETTERINGS: Record<string, SquareLettering> = {
  A: { columns: 'JKLPQRSTUXYZ', firstColumn: 8, ...SOUTH_POLAR_ROWS },
  B: { columns: 'ABCFGHJKLPQR', firstColumn: 20, ...SOUTH_POLAR_ROWS },
  Y: { columns: 'RSTUXYZ', firstColumn: 13, ...NORTH_POLAR_ROWS },
  Z: { columns: 'ABCFGHJ', firstColumn: 20, ...NORTH_POLAR_ROWS },
};

function getSquareLettering(zone: number, bandLetter: string): SquareLettering {
  if (zone === POLAR_ZONE) {
    return POLAR_LETTERINGS[bandLetter];
  }
  return {
    columns: UTM_COLUMNS[(zone - 1) % UTM_COLUMNS.length],
    firstColumn: 1,
    rows: UTM_ROWS[(zone - 1) % UTM_ROWS.length],
    firstRow: 0,
  };
}

function formatSquareOffset(coordinateM: number, decimalCount: number): string {
  const unitsPerMetre = 10 ** decimalCount;
  const offset = Math.floor(coordinateM * unitsPerMetre) % (SQUARE_SIZE_M * unitsPerMetre);
  const digits = String(offset).padStart(MAXIMUM_DIGIT_COUNT + decimalCount, '0');
  return decimalCount === 0
    ? digits
    : `${digits.slice(0, MAXIMUM_DIGIT_COUNT)}.${digits.slice(MAXIMUM_DIGIT_COUNT)}`;
}

/** The offset of the centre of the cell that `digitText`, such as "482" or "48252.12", names. */
function parseSquareOffsetM(digitText: string): number {
  const digits = digitText.replace('.', '');
  return (Number(digits) + 0.5) * (SQUARE_SIZE_M / 10 ** digits.length);
}

/**
 * For example `31U DQ 48252 11954`, or `Z BA 06113 98202` in UPS. Truncated to `decimalCount`
 * decimals of a metre. They follow a point, because seven digits would look like a UTM coordinate.
 */
export function formatMgrs(position: LatLon, decimalCount = 0): string {
  const coordinates = convertToUtm(position);
  const { zone, eastingM } = coordinates;
  // Just south of the equator the northing rounds up to 10,000 km, which is outside band M.
  const northingM = Math.min(coordinates.northingM, MAXIMUM_NORTHING_M);
  const bandLetter = getBandLetter(position.lat, coordinates);
  const { columns, firstColumn, rows, firstRow } = getSquareLettering(zone, bandLetter);
  const columnLetter = columns[Math.floor(eastingM / SQUARE_SIZE_M) - firstColumn];
  const rowLetter = rows[(Math.floor(northingM / SQUARE_SIZE_M) - firstRow) % rows.length];
  return [
    `${zone === POLAR_ZONE ? '' : String(zone).padStart(2, '0')}${bandLetter}`,
    `${columnLetter}${rowLetter}`,
    formatSquareOffset(eastingM, decimalCount),
    formatSquareOffset(northingM, decimalCount),
  ].join(' ');
}

function isWellFormed({ zone, bandLetter, eastingDigits, northingDigits }: MgrsReference): boolean {
  return (
    zone <= ZONE_COUNT &&
    (zone === POLAR_ZONE) === isPolarBand(bandLetter) &&
    eastingDigits.length === northingDigits.length &&
    eastingDigits.split('.')[0].length <= MAXIMUM_DIGIT_COUNT
  );
}

/** The centre of the cell, or null when `reference` is malformed or its square is not in its band. */
export function convertFromMgrs(reference: MgrsReference): LatLon | null {
  if (!isWellFormed(reference)) {
    return null;
  }
  const { zone, bandLetter, squareLetters, eastingDigits, northingDigits } = reference;
  const { columns, firstColumn, rows, firstRow } = getSquareLettering(zone, bandLetter);
  const columnIndex = columns.indexOf(squareLetters[0]);
  const rowIndex = rows.indexOf(squareLetters[1]);
  if (columnIndex < 0 || rowIndex < 0) {
    return null;
  }
  const eastingM = (firstColumn + columnIndex) * SQUARE_SIZE_M + parseSquareOffsetM(eastingDigits);
  const firstNorthingM = (firstRow + rowIndex) * SQUARE_SIZE_M + parseSquareOffsetM(northingDigits);

  // The band selects one repetition of the row letters. A square can straddle two bands.
  const isNorth = isNorthernBand(bandLetter);
  const periodM = rows.length * SQUARE_SIZE_M;
  for (let northingM = firstNorthingM; northingM <= MAXIMUM_NORTHING_M; northingM += periodM) {
    const position = convertFromUtm({ zone, isNorth, eastingM, northingM });
    if (isInBand(position.lat, bandLetter, SQUARE_SIZE_M / METRES_PER_DEGREE)) {
      return position;
    }
  }
  return null;
}
