import type { Vector3 } from '../math/vector3';
import { projectDirection, type Projection } from './Projection';
import type { ScreenPoint, ScreenSize } from './screenGeometry';

function isSegmentOutside(start: ScreenPoint, end: ScreenPoint, size: ScreenSize): boolean {
  return (
    (start.x < 0 && end.x < 0) ||
    (start.y < 0 && end.y < 0) ||
    (start.x > size.width && end.x > size.width) ||
    (start.y > size.height && end.y > size.height)
  );
}

/** The parts of `lines` that are on a screen of `size`. */
export function projectLines(
  lines: readonly (readonly Vector3[])[],
  projection: Projection,
  size: ScreenSize,
): ScreenPoint[][] {
  const parts: ScreenPoint[][] = [];
  for (const directions of lines) {
    let start: ScreenPoint | null = null;
    for (const direction of directions) {
      const end = projectDirection(projection, direction);
      if (start !== null && end !== null && !isSegmentOutside(start, end, size)) {
        if (parts.at(-1)?.at(-1) !== start) {
          parts.push([start]);
        }
        parts[parts.length - 1].push(end);
      }
      start = end;
    }
  }
  return parts;
}
