// A lemniscate of Gerono around (0, 0), with y down. `phase` in [0, 1] is one loop from the centre.

const HALF_WIDTH = 112;
const HALF_HEIGHT = 48;
const SEGMENT_COUNT = 120;

export function computeLoopPoint(phase: number): { x: number; y: number } {
  'worklet';
  const angleRad = 2 * Math.PI * phase;
  return { x: HALF_WIDTH * Math.sin(angleRad), y: -HALF_HEIGHT * Math.sin(2 * angleRad) };
}

export const VERTEX_PHASES = Array.from(
  { length: SEGMENT_COUNT + 1 },
  (_, index) => index / SEGMENT_COUNT,
);
const VERTICES = VERTEX_PHASES.map((phase) => computeLoopPoint(phase));

function computeArcLengths(): number[] {
  const arcLengths = [0];
  for (let index = 1; index < VERTICES.length; index++) {
    const start = VERTICES[index - 1];
    const end = VERTICES[index];
    arcLengths.push(arcLengths[index - 1] + Math.hypot(end.x - start.x, end.y - start.y));
  }
  return arcLengths;
}

/** The length of `LOOP_PATH` up to each of `VERTEX_PHASES`. */
export const VERTEX_ARC_LENGTHS = computeArcLengths();
export const LOOP_LENGTH = VERTEX_ARC_LENGTHS[SEGMENT_COUNT];
export const LOOP_PATH = `M${VERTICES.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
