import { getConstellations, getMessierObjects, getStars } from '../../astronomy/catalogs';
import { computeEquatorialDirection } from '../../astronomy/frames';
import type { Constellation, DeepSkyObject, SkyObject, Star } from '../../astronomy/SkyObject';
import {
  computeCentroid,
  computeDotProduct,
  normalizeVector,
  type Vector3,
} from '../../math/vector3';

const DEEP_SKY_RADIUS_DP = 7;

/** An object of the sky map before projection. */
export interface SkySymbol<Subject extends SkyObject = SkyObject> {
  readonly object: Subject;
  /** A unit vector: J2000 in a `SymbolCatalog`, and airless ENU elsewhere. */
  readonly direction: Vector3;
  /** In dp, at every zoom. */
  readonly radius: number;
}

/** The lines of a constellation. `direction` points to its name label. */
export interface ConstellationFigure extends SkySymbol<Constellation> {
  readonly lines: readonly (readonly Vector3[])[];
  /** The axis and half-angle of a cone that contains `lines`. */
  readonly axis: Vector3;
  readonly extentRad: number;
}

export interface SymbolCatalog {
  /** Brightest first. */
  readonly stars: readonly SkySymbol<Star>[];
  /** Brightest first. */
  readonly deepSkyObjects: readonly SkySymbol<DeepSkyObject>[];
  /** Most prominent first. */
  readonly figures: readonly ConstellationFigure[];
}

let cachedCatalog: SymbolCatalog | null = null;

function createStarSymbol(star: Star): SkySymbol<Star> {
  return {
    object: star,
    direction: computeEquatorialDirection(star),
    radius: 3.6 * 0.75 ** star.magnitude,
  };
}

function createDeepSkySymbol(object: DeepSkyObject): SkySymbol<DeepSkyObject> {
  return { object, direction: computeEquatorialDirection(object), radius: DEEP_SKY_RADIUS_DP };
}

function createFigure(object: Constellation): ConstellationFigure {
  const lines = object.lines.map((line) => line.map(computeEquatorialDirection));
  const vertices = lines.flat();
  const axis = normalizeVector(computeCentroid(vertices));
  const extentRad = Math.acos(
    Math.min(...vertices.map((vertex) => computeDotProduct(vertex, axis))),
  );
  const direction = computeEquatorialDirection(object);
  return { object, direction, radius: 0, lines, axis, extentRad };
}

export function getSymbolCatalog(): SymbolCatalog {
  cachedCatalog ??= {
    stars: getStars().map(createStarSymbol),
    deepSkyObjects: getMessierObjects()
      .map(createDeepSkySymbol)
      .sort((first, second) => first.object.magnitude - second.object.magnitude),
    figures: getConstellations()
      .map(createFigure)
      .sort((first, second) => first.object.rank - second.object.rank),
  };
  return cachedCatalog;
}
