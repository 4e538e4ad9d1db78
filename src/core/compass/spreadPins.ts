import { normalizeDegrees, toDegrees } from '../math/angles';
import { computeMean } from '../math/statistics';
import { MINIMUM_PIN_DISTANCE, PIN_INSET } from './pinMetrics';

/** Design value: pins whose bearings differ by less than 32° collide. */
const MINIMUM_SEPARATION_DEG = 32;
/** Design value: 4 or more colliding pins merge into one count pin. */
const MINIMUM_MERGED_COUNT = 4;

interface PinItem {
  readonly trueBearingDeg: number;
  readonly distanceM: number;
}

export interface SpreadPin<Item> {
  /** One item, or the four or more of a count pin, nearest first. */
  readonly items: readonly Item[];
  /** The bearing at which the pin is clear of its neighbours. */
  readonly spreadBearingDeg: number;
  /** 1 when the pin was spread clockwise, -1 anticlockwise, 0 when it is alone or in the middle. */
  readonly spreadSign: number;
}

/** Colliding items in clockwise order. */
type Cluster<Item> = readonly Item[];

/** A small `faceRadius` needs more than 32° to keep two pins `MINIMUM_PIN_DISTANCE` apart. */
function computePinSeparationDeg(faceRadius: number): number {
  const chordAngleRad = 2 * Math.asin(MINIMUM_PIN_DISTANCE / 2 / (faceRadius - PIN_INSET));
  return Math.max(MINIMUM_SEPARATION_DEG, Math.ceil(toDegrees(chordAngleRad)));
}

/** The clockwise angle from the first item of `cluster` to its mean bearing. */
function computeMeanOffsetDeg(cluster: Cluster<PinItem>): number {
  return computeMean(
    cluster.map(({ trueBearingDeg }) =>
      normalizeDegrees(trueBearingDeg - cluster[0].trueBearingDeg),
    ),
  );
}

function countPins(cluster: Cluster<PinItem>): number {
  return cluster.length >= MINIMUM_MERGED_COUNT ? 1 : cluster.length;
}

/** Positive when the pins of `cluster` collide with those of the next cluster clockwise. */
function computeOverlapDeg(
  cluster: Cluster<PinItem>,
  nextCluster: Cluster<PinItem>,
  separationDeg: number,
): number {
  const requiredDeg = ((countPins(cluster) + countPins(nextCluster)) / 2) * separationDeg;
  const actualDeg =
    normalizeDegrees(nextCluster[0].trueBearingDeg - cluster[0].trueBearingDeg) +
    computeMeanOffsetDeg(nextCluster) -
    computeMeanOffsetDeg(cluster);
  return requiredDeg - actualDeg;
}

/** Joins the two neighbours that overlap most, until none overlap. */
function clusterItems<Item extends PinItem>(
  items: readonly Item[],
  separationDeg: number,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [...items]
    .sort((first, second) => first.trueBearingDeg - second.trueBearingDeg)
    .map((item) => [item]);
  while (clusters.length > 1) {
    const overlapsDeg = clusters.map((cluster, index) =>
      computeOverlapDeg(cluster, clusters[(index + 1) % clusters.length], separationDeg),
    );
    const largestOverlapDeg = Math.max(...overlapsDeg);
    if (largestOverlapDeg <= 0) {
      break;
    }
    const index = overlapsDeg.indexOf(largestOverlapDeg);
    const nextIndex = (index + 1) % clusters.length;
    clusters[index] = [...clusters[index], ...clusters[nextIndex]];
    clusters.splice(nextIndex, 1);
  }
  return clusters;
}

function spreadCluster<Item extends PinItem>(
  cluster: Cluster<Item>,
  separationDeg: number,
): SpreadPin<Item>[] {
  const meanBearingDeg = normalizeDegrees(
    cluster[0].trueBearingDeg + computeMeanOffsetDeg(cluster),
  );
  if (countPins(cluster) === 1) {
    const items = [...cluster].sort((first, second) => first.distanceM - second.distanceM);
    return [{ items, spreadBearingDeg: meanBearingDeg, spreadSign: 0 }];
  }
  const middleIndex = (cluster.length - 1) / 2;
  return cluster.map((item, index) => ({
    items: [item],
    spreadBearingDeg: normalizeDegrees(meanBearingDeg + (index - middleIndex) * separationDeg),
    spreadSign: Math.sign(index - middleIndex),
  }));
}

/**
 * Spreads two or three colliding items symmetrically and merges four or more into one pin. The
 * result is ordered nearest first and does not depend on the heading. `faceRadius` is in dp.
 */
export function spreadPins<Item extends PinItem>(
  items: readonly Item[],
  faceRadius: number,
): SpreadPin<Item>[] {
  const separationDeg = computePinSeparationDeg(faceRadius);
  return clusterItems(items, separationDeg)
    .flatMap((cluster) => spreadCluster(cluster, separationDeg))
    .sort((first, second) => first.items[0].distanceM - second.items[0].distanceM);
}
