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

/** Room for the zoom buttons and, on a map, the attribution. */
const MINIMUM_HEIGHTS = { grid: 108, map: 148 };
/** One button and the margins above and below it. */
const TOOLBAR_HEIGHT = MINIMUM_TOUCH_SIZE + 16;

interface TrailViewProps extends Omit<TrailGridProps, 'topInset'> {
  /** Controls in a row over the top of the drawing. */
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
  const { scene, isStatic } = gridProps;
  const mapOrigin = useMapOrigin(scene);
  const topInset = toolbar === undefined ? 0 : TOOLBAR_HEIGHT;
  const minHeight = topInset + MINIMUM_HEIGHTS[mapOrigin === null ? 'grid' : 'map'];
  return (
    <>
      <View style={[styles.drawing, { minHeight }]}>
        {mapOrigin === null ? (
          <TrailGrid {...gridProps} topInset={topInset} />
        ) : (
          <TrailMap scene={scene} origin={mapOrigin} isStatic={isStatic} topInset={topInset} />
        )}
        {toolbar !== undefined && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      {hasLegend && <TrailLegend simplifier={scene.simplifier} />}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1 },
  toolbar: {
    position: 'absolute',
    top: 8,
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
