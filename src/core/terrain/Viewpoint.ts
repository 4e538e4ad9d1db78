import { computeInitialBearingDeg } from '../geodesy/bearing';
import { computeSphericalDistanceM } from '../geodesy/distance';
import { MEAN_EARTH_RADIUS_M, METRES_PER_DEGREE } from '../geodesy/earthModel';
import type { LatLon } from '../geodesy/LatLon';
import { unwrapLongitudeDeg } from '../map/viewport';
import { toRadians } from '../math/angles';
import { REFRACTION_COEFFICIENT } from '../projection/elevationAngle';
import { computeEdgeDistanceM, type HeightGrid, projectToGrid, sampleHeightM } from './HeightGrid';
import { MAXIMUM_HEIGHT_M, TERRAIN_TILE_SIZE_PX } from './terrainTiles';

/** Times the squared distance, how far the refracted surface falls below the horizontal plane. */
const CURVATURE_PER_M = (1 - REFRACTION_COEFFICIENT) / (2 * MEAN_EARTH_RADIUS_M);
/** Nearer terrain is ignored: there, an error of a few metres in the data or the position is degrees. */
export const NEAR_FIELD_RADIUS_M = 100;
/**
 * A ray advances by this fraction of its height above the terrain, so it can miss only a feature
 * that is more than twice as high as it is wide.
 */
const STEP_PER_CLEARANCE = 0.5;
const MINIMUM_STEP_PX = 0.5;
const GAP_STEP_PX = 8;
/** Higher above the terrain, the height only sets the step, so one pixel replaces the interpolation. */
const INTERPOLATED_CLEARANCE_PX = 2;

export interface Ray {
  readonly azimuthDeg: number;
  /** Defaults to `NEAR_FIELD_RADIUS_M`. */
  readonly startDistanceM?: number;
  readonly endDistanceM: number;
  /** Terrain below this tangent of the apparent altitude is skipped. */
  readonly minimumSlope: number;
  /** Ends the ray at the first terrain above `minimumSlope`, instead of finding the highest. */
  readonly stopsAtTerrain?: boolean;
}

export interface RayResult {
  /** The tangent of the terrain's highest apparent altitude, and at least `minimumSlope`. */
  slope: number;
  /** Where the terrain has `slope`. Null when none exceeds `minimumSlope`. */
  ridgeDistanceM: number | null;
  /** Where heights are first missing. Null when none is. */
  gapDistanceM: number | null;
}

export interface TerrainPoint {
  readonly azimuthDeg: number;
  readonly distanceM: number;
  readonly heightM: number;
  /** The pixel size of the grid that has `heightM`. */
  readonly pixelSizeM: number;
}

interface DetailLevel {
  readonly grid: HeightGrid;
  readonly pixelSizeM: number;
  /** The radius around the viewpoint that `grid` contains. */
  readonly radiusM: number;
  /** The viewpoint's column and row in `grid`. */
  readonly originX: number;
  readonly originY: number;
}

/** Traces lines of sight over the terrain, with the Earth's curvature and standard refraction. */
export class Viewpoint {
  private readonly levels: readonly DetailLevel[];
  /** The relative increase of Web Mercator's scale per metre northwards. */
  private readonly mercatorGrowthPerM: number;

  /** Each of `grids` contains `position`; the finest is first. `altitudeM` is that of the eye. */
  constructor(
    grids: readonly HeightGrid[],
    readonly position: LatLon,
    readonly altitudeM: number,
  ) {
    const parallelLengthM = 360 * METRES_PER_DEGREE * Math.cos(toRadians(position.lat));
    this.mercatorGrowthPerM = Math.tan(toRadians(position.lat)) / MEAN_EARTH_RADIUS_M;
    this.levels = grids.map((grid) => {
      const { x: originX, y: originY } = projectToGrid(grid, position);
      const pixelSizeM = parallelLengthM / (TERRAIN_TILE_SIZE_PX * 2 ** grid.zoom);
      return { grid, pixelSizeM, originX, originY, radiusM: computeEdgeDistanceM(grid, position) };
    });
  }

  /** The tangent of the apparent altitude of a point at `heightM` above mean sea level. */
  computeSlope(distanceM: number, heightM: number): number {
    return (heightM - this.altitudeM) / distanceM - CURVATURE_PER_M * distanceM;
  }

  /** The inverse of `computeSlope`. */
  computeHeightM(distanceM: number, slope: number): number {
    return this.altitudeM + (slope + CURVATURE_PER_M * distanceM) * distanceM;
  }

  /** Null where no grid has a height. */
  locatePoint(point: LatLon): TerrainPoint | null {
    // The grids are continuous across the antimeridian.
    const lon = unwrapLongitudeDeg(point.lon, this.position.lon);
    for (const { grid, pixelSizeM } of this.levels) {
      const heightM = sampleHeightM(grid, { lat: point.lat, lon });
      if (heightM !== null) {
        const azimuthDeg = computeInitialBearingDeg(this.position, point);
        const distanceM = computeSphericalDistanceM(this.position, point);
        return { azimuthDeg, distanceM, heightM, pixelSizeM };
      }
    }
    return null;
  }

  /** Where a grid ends or has no height, the ray continues in the next. */
  traceRay(ray: Ray): RayResult {
    const result: RayResult = { slope: ray.minimumSlope, ridgeDistanceM: null, gapDistanceM: null };
    let distanceM = ray.startDistanceM ?? NEAR_FIELD_RADIUS_M;
    for (const level of this.levels) {
      const endM = Math.min(level.radiusM, ray.endDistanceM);
      const isAboveAllTerrain =
        result.slope > 0 && this.computeHeightM(distanceM, result.slope) > MAXIMUM_HEIGHT_M;
      if (distanceM < endM && !isAboveAllTerrain) {
        distanceM = this.traceSegment(level, ray, distanceM, result);
      }
    }
    return result;
  }

  /** Updates `result`, and returns the distance at which the next level continues. */
  private traceSegment(level: DetailLevel, ray: Ray, startM: number, result: RayResult): number {
    const { altitudeM, levels, mercatorGrowthPerM } = this;
    const { grid, pixelSizeM, originX, originY } = level;
    const { width, heightsM } = grid;
    const endM = Math.min(level.radiusM, ray.endDistanceM);
    // The great circle in Web Mercator, to second order in the distance: within 50 m at 150 km.
    const sine = Math.sin(toRadians(ray.azimuthDeg));
    const cosine = Math.cos(toRadians(ray.azimuthDeg));
    const linearX = sine / pixelSizeM;
    const linearY = -cosine / pixelSizeM;
    const quadraticX = (mercatorGrowthPerM * sine * cosine) / pixelSizeM;
    const quadraticY = (mercatorGrowthPerM * (sine * sine - 0.5)) / pixelSizeM;
    const minimumStepM = MINIMUM_STEP_PX * pixelSizeM;
    const interpolatedClearanceM = INTERPOLATED_CLEARANCE_PX * pixelSizeM;
    let { slope } = result;
    let stepM = minimumStepM;
    // `sampleHeightM` and `computeHeightM` are inlined: an interpreter runs this 200,000 times.
    for (let distanceM = startM; distanceM < endM; distanceM += stepM) {
      const x = originX + (linearX + quadraticX * distanceM) * distanceM;
      const y = originY + (linearY + quadraticY * distanceM) * distanceM;
      const column = x | 0;
      const row = y | 0;
      const index = row * width + column;
      const sightHeightM = altitudeM + (slope + CURVATURE_PER_M * distanceM) * distanceM;
      const upperLeftM = heightsM[index];
      let clearanceM = sightHeightM - upperLeftM;
      if (clearanceM < interpolatedClearanceM) {
        const lowerLeftM = heightsM[index + width];
        const upperM = upperLeftM + (x - column) * (heightsM[index + 1] - upperLeftM);
        const lowerM = lowerLeftM + (x - column) * (heightsM[index + width + 1] - lowerLeftM);
        clearanceM = sightHeightM - upperM - (y - row) * (lowerM - upperM);
      }
      if (stepM > minimumStepM && (clearanceM < 0 || clearanceM < slope * stepM)) {
        // The terrain is higher than one end of the step, which may have passed a cliff's edge.
        distanceM -= stepM;
        stepM /= 2;
      } else if (clearanceM >= 0) {
        const safeStepM = STEP_PER_CLEARANCE * clearanceM;
        stepM = safeStepM > minimumStepM ? safeStepM : minimumStepM;
      } else if (clearanceM < 0) {
        slope -= clearanceM / distanceM;
        result.slope = slope;
        result.ridgeDistanceM = distanceM;
        if (ray.stopsAtTerrain) {
          return Infinity;
        }
        stepM = minimumStepM;
      } else if (level !== levels[levels.length - 1]) {
        // `clearanceM` is NaN.
        return distanceM;
      } else {
        result.gapDistanceM ??= distanceM;
        stepM = GAP_STEP_PX * pixelSizeM;
      }
    }
    return endM;
  }
}
