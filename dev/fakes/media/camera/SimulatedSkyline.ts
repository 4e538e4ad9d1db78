import { computeSphericalDistanceM } from '../../../../src/core/geodesy/distance';
import type { LatLon } from '../../../../src/core/geodesy/LatLon';
import { completeWork } from '../../../../src/core/state/SlicedWork';
import { computeHorizon } from '../../../../src/core/terrain/Horizon';
import { createViewpoint, readSurroundings } from '../../../../src/core/terrain/surroundings';
import { createHeightTileReader } from '../../../../src/features/map/model/TerrainModel';
import type { FileStorage } from '../../../../src/services/storage/FileStorage';
import { getOfflineMapPath, OFFLINE_MAP_DIRECTORY } from '../../../../src/store/offlineMaps';
import type { Simulator } from '../../../simulator/Simulator';
import { createFakeFileStorage } from '../../storage/fakeFileStorage';
import { createFakeImageDecoder } from '../fakeImageDecoder';
import { createTerrainRidges, GENERIC_RIDGES, type Ridge } from './renderLandscape';

const UPDATE_DISTANCE_M = 50;
/** The terrain within each radius is one layer of the picture. */
const LAYER_RADII_M = [500, 1500, 3000, 5000, 8000, 14_000, Infinity];

/** The contours are written after the terrain, so these maps' terrain archives are complete. */
async function listDownloadedMapIds(fileStorage: FileStorage): Promise<string[]> {
  const paths = await fileStorage.listFiles(OFFLINE_MAP_DIRECTORY);
  return paths.flatMap((path) => {
    const [mapId] = path.slice(OFFLINE_MAP_DIRECTORY.length + 1).split('.');
    return path === getOfflineMapPath(mapId, 'contours') ? [mapId] : [];
  });
}

/** The mountains around the phone's true position, from the terrain on the simulated disk. */
export class SimulatedSkyline {
  private ridges: readonly Ridge[] = GENERIC_RIDGES;
  private origin: LatLon | null = null;
  private isLoading = false;

  constructor(private readonly simulator: Simulator) {}

  /** Starts an update when the phone has moved, and returns the previous ridges until it ends. */
  getRidges(): readonly Ridge[] {
    const { position, altitudeM } = this.simulator.getState();
    const hasMoved =
      this.origin === null || computeSphericalDistanceM(this.origin, position) > UPDATE_DISTANCE_M;
    if (hasMoved && !this.isLoading) {
      this.updateRidges(position, altitudeM).catch(console.error);
    }
    return this.ridges;
  }

  private async updateRidges(position: LatLon, altitudeM: number): Promise<void> {
    this.origin = position;
    this.isLoading = true;
    try {
      const fileStorage = createFakeFileStorage(this.simulator);
      const services = { fileStorage, imageDecoder: createFakeImageDecoder(fileStorage) };
      const readTile = createHeightTileReader(services, await listDownloadedMapIds(fileStorage));
      const grids = await readSurroundings(readTile, position);
      const viewpoint = createViewpoint(grids, { ...position, altitudeM, verticalAccuracyM: 0 });
      this.ridges = viewpoint
        ? createTerrainRidges(
            LAYER_RADII_M.map((radiusM) => completeWork(computeHorizon(viewpoint, radiusM))),
          )
        : GENERIC_RIDGES;
    } finally {
      this.isLoading = false;
    }
  }
}
