import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import { getLibraryTable, getRowPosition, type IndexMask } from './libraryRows';

/**
 * Lower is better, and `Infinity` excludes a row. It must not fall with `distanceM` or rise with
 * `importance`, so that a block's nearest edge and greatest importance bound the cost of its rows.
 */
export type CostFunction = (distanceM: number, importance: number) => number;

interface RowSelection {
  readonly mask: IndexMask;
  /** With null, every distance is 0. */
  readonly origin: LatLon | null;
  readonly computeCost: CostFunction;
  readonly limit: number;
}

interface Candidate {
  readonly rowIndex: number;
  readonly cost: number;
}

export const computeDistanceCost: CostFunction = (distanceM) => distanceM;

function compareCosts(first: { cost: number }, second: { cost: number }): number {
  return first.cost - second.cost;
}

/** Up to `limit` rows of `mask`, lowest cost first. It reads only the blocks that can hold one. */
export function selectRows({ mask, origin, computeCost, limit }: RowSelection): number[] {
  if (limit < 1) {
    return [];
  }
  const { blocks, importances } = getLibraryTable();
  const measureDistanceM = (position: LatLon): number =>
    origin === null ? 0 : computeSphericalDistanceM(origin, position);
  const bounds = blocks
    .map((block) => {
      const distanceM = Math.max(0, measureDistanceM(block) - block.radiusM);
      return { block, distanceM, cost: computeCost(distanceM, block.maximumImportance) };
    })
    .filter(({ cost }) => cost < Infinity)
    .sort(compareCosts);

  let candidates: Candidate[] = [];
  let cutoffCost = Infinity;
  for (const { block, distanceM: minimumDistanceM, cost: minimumCost } of bounds) {
    if (minimumCost >= cutoffCost) {
      break;
    }
    const { startIndex, endIndex } = block;
    for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
      // The bound spares most rows the trigonometry.
      if (
        mask[rowIndex] === 1 &&
        computeCost(minimumDistanceM, importances[rowIndex]) < cutoffCost
      ) {
        const cost = computeCost(measureDistanceM(getRowPosition(rowIndex)), importances[rowIndex]);
        if (cost < cutoffCost) {
          candidates.push({ rowIndex, cost });
        }
      }
    }
    if (candidates.length >= 2 * limit) {
      candidates = candidates.sort(compareCosts).slice(0, limit);
      cutoffCost = candidates[limit - 1].cost;
    }
  }
  return candidates
    .sort(compareCosts)
    .slice(0, limit)
    .map(({ rowIndex }) => rowIndex);
}
