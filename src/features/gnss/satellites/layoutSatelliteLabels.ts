import type { ScreenPoint } from '../../../core/projection/screenGeometry';

/** A marker and a two-digit label both fit a box of this size, in dp. */
const BOX = { width: 14, height: 12 };

/** Below, above, right and left. */
const LABEL_OFFSETS: readonly ScreenPoint[] = [
  { x: 0, y: 14 },
  { x: 0, y: -14 },
  { x: 15, y: 0 },
  { x: -15, y: 0 },
];

function areBoxesOverlapping(first: ScreenPoint, second: ScreenPoint): boolean {
  return Math.abs(first.x - second.x) < BOX.width && Math.abs(first.y - second.y) < BOX.height;
}

/** The offset of each marker's label; null where every side has a marker or an earlier label. */
export function layoutSatelliteLabels(markers: readonly ScreenPoint[]): (ScreenPoint | null)[] {
  const occupiedBoxes = [...markers];
  return markers.map((marker) => {
    for (const offset of LABEL_OFFSETS) {
      const label = { x: marker.x + offset.x, y: marker.y + offset.y };
      if (!occupiedBoxes.some((box) => areBoxesOverlapping(box, label))) {
        occupiedBoxes.push(label);
        return offset;
      }
    }
    return null;
  });
}
