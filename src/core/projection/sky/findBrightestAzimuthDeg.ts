import { getNamedStars } from '../../astronomy/catalogs';
import { computeEquatorialDirection, convertEnuToHorizontal } from '../../astronomy/frames';
import type { BodyId } from '../../astronomy/SkyObject';
import { convertEcefToEnu } from '../../geodesy/ecef';
import { normalizeSignedDegrees } from '../../math/angles';
import type { SkyScene } from './SkyScene';

/** Design values: how many bright stars each body is worth. */
const BODY_WEIGHTS: Partial<Record<BodyId, number>> = {
  moon: 4,
  venus: 4,
  jupiter: 3,
  mars: 2,
  saturn: 2,
  mercury: 1,
};
const BRIGHT_STAR_COUNT = 22;
const AZIMUTH_STEP_DEG = 5;
/** The part of the sky that a view of the horizon shows clearly. */
const VIEW_LIMITS_DEG = { halfWidth: 46, lowest: 5, highest: 50 };

/** The azimuth toward which a view of the horizon has the most bright objects near its middle. */
export function findBrightestAzimuthDeg({ bodies, enuAxes }: SkyScene): number {
  const stars = getNamedStars()
    .slice(0, BRIGHT_STAR_COUNT)
    .map((star) => ({
      direction: convertEcefToEnu(computeEquatorialDirection(star), enuAxes),
      weight: 1,
    }));
  const objects = bodies
    .map(({ object, direction }) => ({ direction, weight: BODY_WEIGHTS[object.id] ?? 0 }))
    .concat(stars)
    .map(({ direction, weight }) => ({ ...convertEnuToHorizontal(direction), weight }))
    .filter(
      ({ altitudeDeg }) =>
        altitudeDeg > VIEW_LIMITS_DEG.lowest && altitudeDeg < VIEW_LIMITS_DEG.highest,
    );
  const scores = Array.from({ length: 360 / AZIMUTH_STEP_DEG }, (_, index) =>
    objects.reduce((score, { azimuthDeg, weight }) => {
      const offset =
        normalizeSignedDegrees(azimuthDeg - index * AZIMUTH_STEP_DEG) / VIEW_LIMITS_DEG.halfWidth;
      return score + weight * Math.max(0, 1 - offset ** 4);
    }, 0),
  );
  return scores.indexOf(Math.max(...scores)) * AZIMUTH_STEP_DEG;
}
