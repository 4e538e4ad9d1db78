import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { MINIMUM_TOUCH_SIZE, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { hasOfflinePaths } from '../model/hike';
import { TrailGrid, type TrailGridProps } from './TrailGrid';
import { TrailLegend } from './TrailLegend';
import { TrailMap } from './TrailMap';
import type { TrailScene } from './TrailScene';

const MINIMUM_GRID_HEIGHT = 152;
/** Includes the toolbar. */
const MINIMUM_MAP_HEIGHT = 240;

interface TrailViewProps extends TrailGridProps {
  /** Controls that form a column in the grid's top corner, or a row above the map. */
  readonly toolbar?: ReactNode;
  /** Explains the line styles. */
  readonly hasLegend: boolean;
}

/** Unless the user has chosen, an outdoor route is drawn on its downloaded map, which needs no request. */
function useMapOrigin({ state: { origin }, isOutdoorRoute }: TrailScene): LatLon | null {
  const { store } = useRuntime();
  const backdrop = useObservable(store.trailBackdrop);
  const offlineMaps = useObservable(store.offlineMaps);
  const hasOfflineMap = useMemo(
    () => origin !== null && hasOfflinePaths(offlineMaps, origin),
    [offlineMaps, origin],
  );
  const showsMap = backdrop === 'auto' ? isOutdoorRoute && hasOfflineMap : backdrop === 'map';
  return showsMap ? origin : null;
}

/** The trail on the grid or on the map. */
export function TrailView({ toolbar, hasLegend, ...gridProps }: TrailViewProps): ReactElement {
  const { scene } = gridProps;
  const mapOrigin = useMapOrigin(scene);
  return (
    <>
      <View style={mapOrigin === null ? styles.grid : styles.map}>
        {mapOrigin === null && <TrailGrid {...gridProps} />}
        {toolbar !== undefined && (
          <View style={[styles.toolbar, mapOrigin === null ? styles.column : styles.row]}>
            {toolbar}
          </View>
        )}
        {mapOrigin !== null && <TrailMap scene={scene} origin={mapOrigin} />}
      </View>
      {hasLegend && <TrailLegend simplifier={scene.simplifier} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, minHeight: MINIMUM_GRID_HEIGHT },
  map: { flex: 1, minHeight: MINIMUM_MAP_HEIGHT },
  toolbar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
    gap: 8,
    pointerEvents: 'box-none',
  },
  column: { marginEnd: MINIMUM_TOUCH_SIZE + 8, alignItems: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
