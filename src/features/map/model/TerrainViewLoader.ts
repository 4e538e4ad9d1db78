import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { HeightGrid } from '../../../core/terrain/HeightGrid';
import { computeHorizon, type Horizon } from '../../../core/terrain/Horizon';
import { createViewpoint, type ViewerPosition } from '../../../core/terrain/surroundings';
import type { Viewpoint } from '../../../core/terrain/Viewpoint';
import { runInSlices } from '../../../runtime/Task';
import type { TerrainModel } from './TerrainModel';

/** The finest grid still extends 3 km from a viewer this far from its centre. */
const GRID_REUSE_RADIUS_M = 1000;

export interface TerrainView {
  readonly viewpoint: Viewpoint;
  readonly horizon: Horizon;
}

/** Keeps the decoded terrain, 25 MB, between the views of a moving user. */
export class TerrainViewLoader {
  private surroundings: { center: LatLon; grids: Promise<HeightGrid[]> } | null = null;

  constructor(private readonly terrain: Pick<TerrainModel, 'readSurroundings'>) {}

  /** Null where no detailed terrain is stored. */
  async loadView(viewer: ViewerPosition, signal?: AbortSignal): Promise<TerrainView | null> {
    const viewpoint = createViewpoint(await this.loadGrids(viewer), viewer);
    return (
      viewpoint && { viewpoint, horizon: await runInSlices(computeHorizon(viewpoint), { signal }) }
    );
  }

  /** Call it when the stored terrain has changed. */
  discardGrids(): void {
    this.surroundings = null;
  }

  private async loadGrids(center: LatLon): Promise<HeightGrid[]> {
    if (
      this.surroundings === null ||
      computeSphericalDistanceM(this.surroundings.center, center) > GRID_REUSE_RADIUS_M
    ) {
      this.surroundings = { center, grids: this.terrain.readSurroundings(center) };
    }
    try {
      return await this.surroundings.grids;
    } catch (error) {
      this.discardGrids();
      throw error;
    }
  }
}
