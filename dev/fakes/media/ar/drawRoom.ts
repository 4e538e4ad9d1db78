import {
  computeCentroid,
  interpolateVectors,
  type Vector3,
} from '../../../../src/core/math/vector3';
import type { ArCamera } from '../../../../src/core/measure/ArFrame';
import { listSegments } from '../../../../src/core/measure/polyline';
import { ViewProjector } from '../../../../src/core/measure/ViewProjector';
import { PICTURE_CORNERS_M, RUG_CORNERS_M, WALL_Z_M } from './room';

interface Face {
  readonly color: string;
  readonly verticesM: readonly Vector3[];
}

const EXTENT_M = 8;
const BOARD_WIDTH_M = 0.2;
const BOARD_LENGTH_M = 2;
const BOARD_GAP_M = 0.006;
const BOARD_COLORS = ['#76573C', '#6B4D34', '#7F5F42', '#715238', '#664A33'];
const BACKGROUND_COLOR = '#3A2B1E';

function createWallFace(color: string, points: readonly [number, number][]): Face {
  return { color, verticesM: points.map(([x, y]) => ({ x, y, z: WALL_Z_M })) };
}

function createWallBand(color: string, heightM: number): Face {
  return createWallFace(color, [
    [-EXTENT_M, 0],
    [-EXTENT_M, heightM],
    [EXTENT_M, heightM],
    [EXTENT_M, 0],
  ]);
}

function createScaledFace(color: string, cornersM: readonly Vector3[], scale: number): Face {
  const centerM = computeCentroid(cornersM);
  return { color, verticesM: cornersM.map((corner) => interpolateVectors(centerM, corner, scale)) };
}

function listFloorBoards(): Face[] {
  const boards: Face[] = [];
  for (let columnIndex = 0; columnIndex < (2 * EXTENT_M) / BOARD_WIDTH_M; columnIndex += 1) {
    const leftM = columnIndex * BOARD_WIDTH_M - EXTENT_M;
    const rightM = leftM + BOARD_WIDTH_M - BOARD_GAP_M;
    const staggerM = (columnIndex * 0.7) % BOARD_LENGTH_M;
    for (let startM = WALL_Z_M - staggerM; startM < EXTENT_M; startM += BOARD_LENGTH_M) {
      const endM = startM + BOARD_LENGTH_M - BOARD_GAP_M;
      boards.push({
        color: BOARD_COLORS[boards.length % BOARD_COLORS.length],
        verticesM: [
          { x: leftM, y: 0, z: startM },
          { x: rightM, y: 0, z: startM },
          { x: rightM, y: 0, z: endM },
          { x: leftM, y: 0, z: endM },
        ],
      });
    }
  }
  return boards;
}

const RUG_EDGE_MIDPOINTS_M = listSegments(RUG_CORNERS_M, true).map(({ start, end }) =>
  interpolateVectors(start, end, 0.5),
);

/** Back to front. */
const FACES: readonly Face[] = [
  ...listFloorBoards(),
  createWallBand('#77766F', EXTENT_M),
  createWallBand('#A9A79F', 0.09),
  createScaledFace('#36535A', RUG_CORNERS_M, 1),
  createScaledFace('#7A9594', RUG_CORNERS_M, 0.9),
  createScaledFace('#3B5B62', RUG_CORNERS_M, 0.88),
  createScaledFace('#476A70', RUG_EDGE_MIDPOINTS_M, 0.8),
  createScaledFace('#3B5B62', RUG_EDGE_MIDPOINTS_M, 0.55),
  createScaledFace('#26221E', PICTURE_CORNERS_M, 1),
  createScaledFace('#9AAAB5', PICTURE_CORNERS_M, 0.95),
  createWallFace('#5C708A', [
    [-0.95, 1.335],
    [-0.35, 2.3],
    [0.1, 1.75],
    [0.45, 2.05],
    [0.95, 1.335],
  ]),
];

export function drawRoom(context: CanvasRenderingContext2D, camera: ArCamera): void {
  const { width, height } = context.canvas;
  const projector = new ViewProjector(camera, { width, height });
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);
  for (const { color, verticesM } of FACES) {
    context.beginPath();
    projector.projectPolygon(verticesM).forEach(({ x, y }) => context.lineTo(x, y));
    context.fillStyle = color;
    context.fill();
  }
}
