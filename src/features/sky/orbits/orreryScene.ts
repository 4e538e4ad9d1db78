import {
  computeHeliocentricLongitudesDeg,
  ORRERY_PLANET_IDS,
  type OrreryPlanetId,
} from '../../../core/astronomy/ephemeris';
import { clampToRange } from '../../../core/math/numbers';
import {
  estimateCaptionSize,
  layoutLabels,
  listCandidatesAround,
  type PlacedLabel,
} from '../../../core/projection/layoutLabels';
import { createBoundingSquare, type ScreenPoint } from '../../../core/projection/screenGeometry';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';

/** `orbitFraction` is relative to the outermost orbit; `radius` is in dp. Neither is to scale. */
export const PLANET_METRICS: Record<OrreryPlanetId, { orbitFraction: number; radius: number }> = {
  mercury: { orbitFraction: 0.19, radius: 3 },
  venus: { orbitFraction: 0.3, radius: 4.5 },
  earth: { orbitFraction: 0.41, radius: 5 },
  mars: { orbitFraction: 0.52, radius: 4 },
  jupiter: { orbitFraction: 0.67, radius: 10 },
  saturn: { orbitFraction: 0.79, radius: 6.5 },
  uranus: { orbitFraction: 0.91, radius: 6 },
  neptune: { orbitFraction: 1, radius: 6 },
};
export const SUN_RADIUS = 9;
const EDGE_MARGIN = 8;
const LABEL_GAP = 3;
/** A label moves this much farther from its planet when every nearer position is taken. */
const LABEL_DETOURS = [0, 7, 14, 22, 32, 44, 58];

/** Coordinates are in dp from the Sun. The arrays follow `ORRERY_PLANET_IDS`. */
export interface OrreryScene {
  readonly longitudesDeg: readonly number[];
  readonly positions: readonly ScreenPoint[];
  readonly labels: readonly PlacedLabel[];
}

export function computeOrbitRadius(planetId: OrreryPlanetId, size: number): number {
  return PLANET_METRICS[planetId].orbitFraction * (size / 2 - EDGE_MARGIN);
}

/** Half the width of the drawing, with Saturn's rings. */
function computeExtent(planetId: OrreryPlanetId): number {
  return PLANET_METRICS[planetId].radius * (planetId === 'saturn' ? 2.2 : 1);
}

/** The view from the north ecliptic pole, with the equinox to the right, in a square of `size`. */
export function computeOrreryScene(
  unixTimeMs: number,
  size: number,
  names: readonly string[],
  previousLabels: readonly PlacedLabel[],
): OrreryScene {
  const longitudesDeg = computeHeliocentricLongitudesDeg(unixTimeMs);
  const positions = ORRERY_PLANET_IDS.map((id, index) =>
    computePolarPoint(90 - longitudesDeg[index], computeOrbitRadius(id, size)),
  );
  const requests = ORRERY_PLANET_IDS.map((id, index) => {
    const labelSize = estimateCaptionSize(names[index]);
    const maximumX = Math.floor((size - labelSize.width) / 2);
    const candidates = LABEL_DETOURS.flatMap((detour) =>
      listCandidatesAround(positions[index], computeExtent(id) + LABEL_GAP + detour, labelSize),
    ).map(({ x, y }) => ({ x: clampToRange(x, -maximumX, maximumX), y }));
    return { id, size: labelSize, candidates };
  });
  // The layout adds its own gap around each obstacle, so these are smaller than the drawings.
  const obstacles = ORRERY_PLANET_IDS.map((id, index) =>
    createBoundingSquare(positions[index], computeExtent(id) - LABEL_GAP),
  );
  const sunPosition = { x: 0, y: 0 };
  const labels = layoutLabels(requests, {
    bounds: createBoundingSquare(sunPosition, size / 2),
    obstacles: [createBoundingSquare(sunPosition, 1.5 * SUN_RADIUS), ...obstacles],
    // Only an adjacent label keeps its position, so that a distant one returns to its planet.
    previousLabels: previousLabels.filter(
      ({ request, candidateIndex }) =>
        candidateIndex < request.candidates.length / LABEL_DETOURS.length,
    ),
  });
  return { longitudesDeg, positions, labels };
}
