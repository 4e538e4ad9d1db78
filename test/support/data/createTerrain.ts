import { METRES_PER_DEGREE } from '../../../src/core/geodesy/earthModel';
import { projectToTile, unprojectFromTile } from '../../../src/core/map/tiles/tileGrid';
import { toRadians } from '../../../src/core/math/angles';
import { TERRAIN_TILE_SIZE_PX } from '../../../src/core/terrain/terrainTiles';

const SIZE_PX = 400;

/** Grids of zoom 12, 10 and 8 around `center`. At 47° of latitude they extend 2.6, 10 and 41 km. */
export function createTerrain(
  center,
  computeHeightM: (eastM: number, northM: number, zoom: number) => number,
) {
  const eastMetresPerDegree = METRES_PER_DEGREE * Math.cos(toRadians(center.lat));
  return [12, 10, 8].map((zoom) => {
    const { x, y } = projectToTile(center, zoom);
    const left = Math.round(x * TERRAIN_TILE_SIZE_PX) - SIZE_PX / 2;
    const top = Math.round(y * TERRAIN_TILE_SIZE_PX) - SIZE_PX / 2;
    const offsets = Array.from({ length: SIZE_PX }, (_, index) => {
      const { lat, lon } = unprojectFromTile({
        zoom,
        x: (left + index + 0.5) / TERRAIN_TILE_SIZE_PX,
        y: (top + index + 0.5) / TERRAIN_TILE_SIZE_PX,
      });
      return {
        eastM: (lon - center.lon) * eastMetresPerDegree,
        northM: (lat - center.lat) * METRES_PER_DEGREE,
      };
    });
    const heightsM = new Float32Array(
      offsets.flatMap(({ northM }) =>
        offsets.map(({ eastM }) => computeHeightM(eastM, northM, zoom)),
      ),
    );
    return { zoom, left, top, width: SIZE_PX, height: SIZE_PX, heightsM };
  });
}
