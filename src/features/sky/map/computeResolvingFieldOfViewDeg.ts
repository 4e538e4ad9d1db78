import { computeSeparationDeg } from '../../../core/astronomy/frames';
import { clampToRange } from '../../../core/math/numbers';
import {
  DEFAULT_FIELD_OF_VIEW_DEG,
  MINIMUM_FIELD_OF_VIEW_DEG,
} from '../../../core/projection/sky/projectSky';
import type { SkyScene } from '../../../core/projection/sky/SkyScene';

/** Two enlarged bodies that are this fraction of the view's width apart do not overlap. */
const RESOLVED_WIDTH_FRACTION = 0.12;

/** The default field of view, narrowed until the body `objectId` is clear of the nearest other. */
export function computeResolvingFieldOfViewDeg({ bodies }: SkyScene, objectId: string): number {
  const body = bodies.find(({ object }) => object.id === objectId);
  if (body === undefined) {
    return DEFAULT_FIELD_OF_VIEW_DEG;
  }
  const separationsDeg = bodies
    .filter((otherBody) => otherBody !== body)
    .map(({ direction }) => computeSeparationDeg(direction, body.direction));
  return clampToRange(
    Math.min(...separationsDeg) / RESOLVED_WIDTH_FRACTION,
    MINIMUM_FIELD_OF_VIEW_DEG,
    DEFAULT_FIELD_OF_VIEW_DEG,
  );
}
