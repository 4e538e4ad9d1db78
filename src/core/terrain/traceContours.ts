import type { SlicedWork } from '../state/SlicedWork';

const NO_EDGE = -1;

/** A square of heights, row by row. NaN is unknown. */
export interface SampleGrid {
  readonly size: number;
  readonly heightsM: Float32Array;
}

export interface Contour {
  readonly heightM: number;
  /** Each line alternates column and row coordinates. A closed line repeats its first point. */
  readonly lines: number[][];
}

/** Maps each multiple of `intervalM` to the cells that it crosses, by their top left sample. */
function* groupCellsByLevel(
  { size, heightsM }: SampleGrid,
  intervalM: number,
): SlicedWork<Map<number, number[]>> {
  const { floor, max, min } = Math;
  const cellsByLevel = new Map<number, number[]>();

  function groupRow(row: number): void {
    for (let cell = row * size; cell < (row + 1) * size - 1; cell++) {
      const topLeftM = heightsM[cell];
      const topRightM = heightsM[cell + 1];
      const bottomLeftM = heightsM[cell + size];
      const bottomRightM = heightsM[cell + size + 1];
      // An unknown corner makes both extremes NaN, which skips the cell.
      const lowestM = min(topLeftM, topRightM, bottomLeftM, bottomRightM);
      const highestM = max(topLeftM, topRightM, bottomLeftM, bottomRightM);
      for (
        let levelM = floor(highestM / intervalM) * intervalM;
        levelM > lowestM;
        levelM -= intervalM
      ) {
        const cells = cellsByLevel.get(levelM);
        if (cells === undefined) {
          cellsByLevel.set(levelM, [cell]);
        } else {
          cells.push(cell);
        }
      }
    }
  }

  for (let row = 0; row < size - 1; row++) {
    groupRow(row);
    yield 0;
  }
  return cellsByLevel;
}

/**
 * Stores in `nextEdges` the edge through which the contour leaves each cell, and returns the edges
 * through which it enters. Edge 2i joins sample i to its right neighbour, and 2i + 1 to its lower.
 */
function linkEdges(
  { size, heightsM }: SampleGrid,
  cells: readonly number[],
  levelM: number,
  nextEdges: Int32Array,
): number[] {
  // Clockwise from the top left. Side k joins corners k and k + 1.
  const cornerOffsets = [0, 1, size + 1, size, 0];
  const edgeOffsets = [0, 3, 2 * size, 1];
  const entryEdges: number[] = [];
  cells.forEach((cell) => {
    for (let side = 0; side < 4; side++) {
      if (
        heightsM[cell + cornerOffsets[side]] < levelM &&
        heightsM[cell + cornerOffsets[side + 1]] >= levelM
      ) {
        let exitSide = (side + 1) % 4;
        while (heightsM[cell + cornerOffsets[exitSide + 1]] >= levelM) {
          exitSide = (exitSide + 1) % 4;
        }
        const entryEdge = 2 * cell + edgeOffsets[side];
        nextEdges[entryEdge] = 2 * cell + edgeOffsets[exitSide];
        entryEdges.push(entryEdge);
      }
    }
  });
  return entryEdges;
}

/** Follows `nextEdges` from `firstEdge`, and clears each link that it uses. */
function followLine(
  { size, heightsM }: SampleGrid,
  firstEdge: number,
  levelM: number,
  nextEdges: Int32Array,
): number[] {
  const line: number[] = [];
  let edge = firstEdge;
  while (edge !== NO_EDGE) {
    const isVertical = edge % 2 === 1;
    const index = edge >> 1;
    const column = index % size;
    const row = (index - column) / size;
    const endHeightM = heightsM[isVertical ? index + size : index + 1];
    const fraction = (levelM - heightsM[index]) / (endHeightM - heightsM[index]);
    line.push(isVertical ? column : column + fraction, isVertical ? row + fraction : row);
    const nextEdge = nextEdges[edge];
    nextEdges[edge] = NO_EDGE;
    edge = nextEdge;
  }
  return line;
}

/** Marching squares, for every multiple of the integer `intervalM`. A line ends where heights are unknown. */
export function* traceContours(grid: SampleGrid, intervalM: number): SlicedWork<Contour[]> {
  const cellsByLevel = yield* groupCellsByLevel(grid, intervalM);
  const nextEdges = new Int32Array(2 * grid.heightsM.length).fill(NO_EDGE);
  /** By edge, the height of the last contour that left a cell through it. */
  const exitHeightsM = new Float32Array(nextEdges.length).fill(NaN);
  const contours: Contour[] = [];
  for (const [heightM, cells] of cellsByLevel) {
    const entryEdges = linkEdges(grid, cells, heightM, nextEdges);
    entryEdges.forEach((edge) => (exitHeightsM[nextEdges[edge]] = heightM));
    const openLineStarts = entryEdges.filter((edge) => exitHeightsM[edge] !== heightM);
    const lines: number[][] = [];
    // The links that remain after the open lines form closed lines.
    openLineStarts.concat(entryEdges).forEach((edge) => {
      if (nextEdges[edge] !== NO_EDGE) {
        lines.push(followLine(grid, edge, heightM, nextEdges));
      }
    });
    contours.push({ heightM, lines });
    yield contours.length / cellsByLevel.size;
  }
  return contours;
}
