import {
  containsPoint,
  containsRectangle,
  createBoundingSquare,
  createCenteredRectangle,
  isClearOf,
  type ScreenPoint,
  type ScreenRectangle,
} from '../projection/screenGeometry';

/** In order of preference. */
const NAME_SIDES = ['top', 'right', 'left', 'bottom'] as const;
export type NameSide = (typeof NAME_SIDES)[number];

/** In dp. `spacing` is from the centre of a marker to the nearest edge of its name. */
export const MARKER_NAME_LAYOUT = { spacing: 20, height: 24, maximumWidth: 160 };
const MARKER_RADIUS_DP = 16;
/** Estimates of a name's width, which is not measured. */
const CHARACTER_WIDTH_DP = 7;
const NAME_PADDING_DP = 18;
/** A name may cross a line, but not lie along it. */
const MAXIMUM_HIDDEN_LENGTH_DP = 40;

export interface ScreenMarker extends ScreenPoint {
  /** Null for a marker that needs no name. */
  readonly name: string | null;
}

export interface NameFrame {
  readonly view: ScreenRectangle;
  /** What buttons and instruments cover of `view`. */
  readonly controlAreas: readonly ScreenRectangle[];
}

type Segment = readonly [start: ScreenPoint, end: ScreenPoint];

/** From the centre of a marker to the centre of a name that is `widthDp` wide. */
export function computeNameOffset(side: NameSide, widthDp: number): ScreenPoint {
  const { spacing, height } = MARKER_NAME_LAYOUT;
  const x = spacing + widthDp / 2;
  const y = spacing + height / 2;
  return { top: { x: 0, y: -y }, right: { x, y: 0 }, left: { x: -x, y: 0 }, bottom: { x: 0, y } }[
    side
  ];
}

function computeNameRectangle(
  { x, y }: ScreenPoint,
  name: string,
  side: NameSide,
): ScreenRectangle {
  const { height, maximumWidth } = MARKER_NAME_LAYOUT;
  const width = Math.min(maximumWidth, name.length * CHARACTER_WIDTH_DP + NAME_PADDING_DP);
  const offset = computeNameOffset(side, width);
  return createCenteredRectangle({ x: x + offset.x, y: y + offset.y }, { width, height });
}

/** The length of the part of a segment that is inside `rectangle`, by Liang–Barsky clipping. */
function measureCoveredLength([start, end]: Segment, rectangle: ScreenRectangle): number {
  const width = end.x - start.x;
  const height = end.y - start.y;
  // A division by zero gives an infinite fraction of the right sign, except exactly on an edge.
  const xFractions = [(rectangle.left - start.x) / width, (rectangle.right - start.x) / width];
  const yFractions = [(rectangle.top - start.y) / height, (rectangle.bottom - start.y) / height];
  const entryFraction = Math.max(0, Math.min(...xFractions), Math.min(...yFractions));
  const exitFraction = Math.min(1, Math.max(...xFractions), Math.max(...yFractions));
  return exitFraction > entryFraction
    ? (exitFraction - entryFraction) * Math.hypot(width, height)
    : 0;
}

/** An imported waypoint, for example, is both a target and a checkpoint. */
function isSamePlace(first: ScreenMarker, second: ScreenMarker): boolean {
  return (
    first.name === second.name &&
    Math.hypot(first.x - second.x, first.y - second.y) < 2 * MARKER_RADIUS_DP
  );
}

function isBeside([start, end]: Segment, { left, top, right, bottom }: ScreenRectangle): boolean {
  return (
    Math.max(start.x, end.x) < left ||
    Math.min(start.x, end.x) > right ||
    Math.max(start.y, end.y) < top ||
    Math.min(start.y, end.y) > bottom
  );
}

function sumCoveredLengths(
  lines: readonly (readonly ScreenPoint[])[],
  rectangle: ScreenRectangle,
): number {
  let lengthDp = 0;
  for (const points of lines) {
    for (let index = 1; index < points.length; index++) {
      const segment: Segment = [points[index - 1], points[index]];
      lengthDp += isBeside(segment, rectangle) ? 0 : measureCoveredLength(segment, rectangle);
    }
  }
  return lengthDp;
}

/**
 * For each of `markers`, the side on which its name is in view and overlaps no control, marker or
 * earlier name, or null if there is none. Of several, it takes the one that hides the least of `lines`.
 */
export function selectNameSides(
  markers: readonly ScreenMarker[],
  lines: readonly (readonly ScreenPoint[])[],
  { view, controlAreas }: NameFrame,
): (NameSide | null)[] {
  const occupiedRectangles = [
    ...controlAreas,
    ...markers.map((marker) => createBoundingSquare(marker, MARKER_RADIUS_DP)),
  ];
  return markers.map((marker, index) => {
    const { name } = marker;
    if (
      name === null ||
      !containsPoint(view, marker) ||
      markers.slice(0, index).some((other) => isSamePlace(other, marker))
    ) {
      return null;
    }
    const best = NAME_SIDES.map((side) => ({
      side,
      rectangle: computeNameRectangle(marker, name, side),
    }))
      .filter(
        ({ rectangle }) =>
          containsRectangle(view, rectangle) && isClearOf(rectangle, occupiedRectangles),
      )
      .map((candidate) => ({ ...candidate, cost: sumCoveredLengths(lines, candidate.rectangle) }))
      .filter(({ cost }) => cost <= MAXIMUM_HIDDEN_LENGTH_DP)
      .sort((first, second) => first.cost - second.cost)
      .at(0);
    if (best === undefined) {
      return null;
    }
    occupiedRectangles.push(best.rectangle);
    return best.side;
  });
}
