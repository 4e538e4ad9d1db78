import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { LatLon } from '../../../core/geodesy/LatLon';
import {
  computeBoundsCenter,
  fitCamera,
  MAXIMUM_ZOOM,
  projectPosition,
} from '../../../core/map/viewport';
import { completeWork } from '../../../core/state/SlicedWork';
import { traceContours } from '../../../core/terrain/traceContours';
import type { OfflineMap } from '../../../store/offlineMaps';
import { Icon } from '../../../ui/components/Icon';
import { useTask } from '../../../ui/hooks/useTask';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import { MAP_PALETTES } from '../canvas/mapPalettes';
import type { TerrainModel } from '../model/TerrainModel';
import { useMapModel } from '../useMapModel';

const SIZE = 56;
const ROUTE_SIZE = 40;
const SAMPLE_COUNT = 29;
const CONTOUR_COUNT = 7;
const SAMPLED_EXTENT = { zoom: 9, marginM: 5000 };

/** An SVG path of the contours around `center`. Empty on level or unknown ground. */
async function traceRelief(terrain: TerrainModel, center: LatLon): Promise<string> {
  const grid = await terrain.readGrid(center, SAMPLED_EXTENT);
  const heightsM = new Float32Array(SAMPLE_COUNT ** 2).map((_, index) => {
    const row = Math.floor((Math.floor(index / SAMPLE_COUNT) * grid.height) / SAMPLE_COUNT);
    const column = Math.floor(((index % SAMPLE_COUNT) * grid.width) / SAMPLE_COUNT);
    return grid.heightsM[row * grid.width + column];
  });
  const knownHeightsM = Array.from(heightsM).filter((heightM) => !Number.isNaN(heightM));
  const intervalM = Math.max(
    10,
    Math.round((Math.max(...knownHeightsM) - Math.min(...knownHeightsM)) / CONTOUR_COUNT),
  );
  const scale = SIZE / (SAMPLE_COUNT - 1);
  return completeWork(traceContours({ size: SAMPLE_COUNT, heightsM }, intervalM))
    .flatMap(({ lines }) => lines)
    .map((line) => `M${line.map((coordinate) => (coordinate * scale).toFixed(1)).join(' ')}`)
    .join('');
}

function createRoutePath(route: readonly LatLon[]): string {
  const camera = fitCamera(route, { width: ROUTE_SIZE, height: ROUTE_SIZE }, MAXIMUM_ZOOM);
  const points = route.map((point) =>
    projectPosition(point, camera, { width: SIZE, height: SIZE }),
  );
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}`;
}

/** The relief and the route of a downloaded area, or an icon. */
export function MapThumbnail({ map }: { readonly map: OfflineMap }): ReactElement {
  const { terrain } = useMapModel();
  const { colors, name } = useAppTheme();
  const palette = MAP_PALETTES[name];
  const task = useCallback(
    async () => ({ path: await traceRelief(terrain, computeBoundsCenter(map)) }),
    [map, terrain],
  );
  const reliefPath = useTask(map.hasTerrain ? task : null).result?.path;
  const route = map.area?.route;
  return (
    <View
      aria-hidden
      style={[
        styles.thumbnail,
        { backgroundColor: map.area ? palette.forest : colors.surfaceVariant },
      ]}
    >
      {reliefPath || route ? (
        <Svg width={SIZE} height={SIZE} fill="none" strokeLinejoin="round" strokeLinecap="round">
          {reliefPath ? (
            <Path
              d={reliefPath}
              stroke={palette.contour}
              strokeWidth={0.7}
              strokeOpacity={route ? 0.35 : 0.8}
            />
          ) : null}
          {route && <Path d={createRoutePath(route)} stroke={colors.primary} strokeWidth={2.5} />}
        </Svg>
      ) : (
        <Icon name={map.area ? 'map-outline' : 'file-outline'} color="onSurfaceVariant" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    marginVertical: 14,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
