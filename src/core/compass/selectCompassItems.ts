import { computeSphericalDistanceM } from '../geodesy/distance';
import { METRES_PER_DEGREE } from '../geodesy/earthModel';
import type { LatLon } from '../geodesy/LatLon';
import { type NearestItem, selectNearest } from '../geodesy/selectNearest';
import { normalizeSignedDegrees } from '../math/angles';
import { clampToRange } from '../math/numbers';
import type { LocationFix } from '../position/LocationFix';

export const MAXIMUM_PIN_COUNT = 8;

/** Closer than this, the scatter of consecutive fixes makes the bearing meaningless. */
const MINIMUM_HERE_RADIUS_M = 5;
/** A coarse fix must not report a target several streets away as "Here". */
const MAXIMUM_HERE_RADIUS_M = 50;

/** Both lists are ordered nearest first. */
export interface CompassItems<Item> {
  /** Within the position error, so their bearings are not shown. */
  readonly hereItems: readonly NearestItem<Item>[];
  readonly pinnedItems: readonly NearestItem<Item>[];
}

function computeHereRadiusM(accuracyM: number): number {
  return clampToRange(accuracyM, MINIMUM_HERE_RADIUS_M, MAXIMUM_HERE_RADIUS_M);
}

/** Whether `point` is so close to `fix` that the bearing between them is meaningless. */
export function isWithinPositionError(
  fix: Pick<LocationFix, 'lat' | 'lon' | 'accuracyM'>,
  point: LatLon,
): boolean {
  return computeSphericalDistanceM(fix, point) <= computeHereRadiusM(fix.accuracyM);
}

/** Selects the items at `fix` and the `maximumPinCount` nearest of the others. */
export function selectCompassItems<Item extends LatLon>(
  fix: Pick<LocationFix, 'lat' | 'lon' | 'accuracyM'>,
  items: readonly Item[],
  maximumPinCount = MAXIMUM_PIN_COUNT,
): CompassItems<Item> {
  const hereRadiusDeg = computeHereRadiusM(fix.accuracyM) / METRES_PER_DEGREE;
  // This runs for each fix, and the latitude test spares almost every item the trigonometry.
  const hereCount = items.filter(
    (item) => Math.abs(item.lat - fix.lat) <= hereRadiusDeg && isWithinPositionError(fix, item),
  ).length;
  const nearestItems = selectNearest(fix, items, hereCount + maximumPinCount);
  return {
    hereItems: nearestItems.slice(0, hereCount),
    pinnedItems: nearestItems.slice(hereCount),
  };
}

/** Like `selectCompassItems`, but `otherItems` get only the pins that `priorityItems` leave. */
export function selectCompassItemsByPriority<Item extends LatLon>(
  fix: Pick<LocationFix, 'lat' | 'lon' | 'accuracyM'>,
  priorityItems: readonly Item[],
  otherItems: readonly Item[],
): CompassItems<Item> {
  const usedPinCount = selectCompassItems(fix, priorityItems).pinnedItems.length;
  const { hereItems, pinnedItems } = selectCompassItems(
    fix,
    otherItems,
    MAXIMUM_PIN_COUNT - usedPinCount,
  );
  const selectedItems = [...hereItems, ...pinnedItems].map(({ item }) => item);
  return selectCompassItems(fix, [...priorityItems, ...selectedItems]);
}

/** The item that needs the smallest turn from `trueHeadingDeg`; the first one in a tie. */
export function findClosestToHeading<Item extends { readonly bearingDeg: number }>(
  items: readonly Item[],
  trueHeadingDeg: number,
): Item | undefined {
  const turnsDeg = items.map(({ bearingDeg }) =>
    Math.abs(normalizeSignedDegrees(bearingDeg - trueHeadingDeg)),
  );
  return items[turnsDeg.indexOf(Math.min(...turnsDeg))];
}
