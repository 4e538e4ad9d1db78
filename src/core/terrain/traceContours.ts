import type { SlicedWork } from '../state/SlicedWork';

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
 * Returns the edges through which the contour enters a cell, and stores in `exitOffsets` the
 * difference from each to the edge through which it leaves. Edge 2i joins sample i to its right
 * neighbour, and 2i + 1 to its lower.
 */
function linkEdges(
  { size, heightsM }: SampleGrid,
  cells: readonly number[],
  levelM: number,
  exitOffsets: Int16Array,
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
        exitOffsets[entryEdge] = edgeOffsets[exitSide] - edgeOffsets[side];
        entryEdges.push(entryEdge);
      }
    }
  });
  return entryEdges;
}

/** Follows `exitOffsets` from `firstEdge`, and clears each link that it uses. */
function followLine(
  { size, heightsM }: SampleGrid,
  firstEdge: number,
  levelM: number,
  exitOffsets: Int16Array,
): number[] {
  const line: number[] = [];
  let edge = firstEdge;
  let exitOffset: number;
  do {
    const isVertical = edge % 2 === 1;
    const index = edge >> 1;
    const column = index % size;
    const row = (index - column) / size;
    const endHeightM = heightsM[isVertical ? index + size : index + 1];
    const fraction = (levelM - heightsM[index]) / (endHeightM - heightsM[index]);
    line.push(isVertical ? column : column + fraction, isVertical ? row + fraction : row);
    exitOffset = exitOffsets[edge];
    exitOffsets[edge] = 0;
    edge += exitOffset;
  } while (exitOffset !== 0);
  return line;
}

/** Marching squares, for every multiple of the integer `intervalM`. A line ends where heights are unknown. */
export function* traceContours(grid: SampleGrid, intervalM: number): SlicedWork<Contour[]> {
  const cellsByLevel = yield* groupCellsByLevel(grid, intervalM);
  const exitOffsets = new Int16Array(2 * grid.heightsM.length);
  /** 1 for an edge through which the current contour leaves a cell. */
  const exitFlags = new Uint8Array(exitOffsets.length);
  const contours: Contour[] = [];
  for (const [heightM, cells] of cellsByLevel) {
    const entryEdges = linkEdges(grid, cells, heightM, exitOffsets);
    entryEdges.forEach((edge) => (exitFlags[edge + exitOffsets[edge]] = 1));
    const openLineStarts = entryEdges.filter((edge) => exitFlags[edge] === 0);
    entryEdges.forEach((edge) => (exitFlags[edge + exitOffsets[edge]] = 0));
    const lines: number[][] = [];
    // The links that remain after the open lines form closed lines.
    openLineStarts.concat(entryEdges).forEach((edge) => {
      if (exitOffsets[edge] !== 0) {
        lines.push(followLine(grid, edge, heightM, exitOffsets));
      }
    });
    contours.push({ heightM, lines });
    yield contours.length / cellsByLevel.size;
  }
  return contours;
}
