import type { SkyObject } from '../../astronomy/SkyObject';
import { containsPoint, type ScreenPoint } from '../screenGeometry';
import type { SkyLabel } from './layoutSkyLabels';
import type { SkyFrame } from './SkyFrame';

/** Half of the minimum touch target of 48 dp. */
const TOUCH_RADIUS_DP = 24;
/** Each dp of a symbol's radius subtracts 5 dp from its distance, which favours bright stars. */
const RADIUS_WEIGHT = 5;
const MAXIMUM_WEIGHTED_RADIUS_DP = 4;

/** The object whose name or symbol a tap at `point` most likely means. */
export function findObjectAt(
  point: ScreenPoint,
  frame: SkyFrame,
  labels: readonly SkyLabel[],
): SkyObject | null {
  const content = labels.find(({ rectangle }) => containsPoint(rectangle, point))?.request.content;
  if (content !== undefined && 'object' in content) {
    return content.object;
  }
  let bestObject: SkyObject | null = null;
  let bestCost = Infinity;
  const symbols = [...frame.bodies, ...frame.satellites, ...frame.deepSkyObjects, ...frame.stars];
  for (const { object, x, y, radius } of symbols) {
    const distance = Math.hypot(x - point.x, y - point.y);
    const cost = distance - RADIUS_WEIGHT * Math.min(radius, MAXIMUM_WEIGHTED_RADIUS_DP);
    if (distance <= TOUCH_RADIUS_DP && cost < bestCost) {
      bestObject = object;
      bestCost = cost;
    }
  }
  return bestObject;
}
