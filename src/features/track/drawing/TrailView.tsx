import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { MINIMUM_TOUCH_SIZE, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { TrailGrid, type TrailGridProps } from './TrailGrid';
import { TrailLegend } from './TrailLegend';
import { TrailMap } from './TrailMap';

const MINIMUM_GRID_HEIGHT = 152;
/** Includes the toolbar. */
const MINIMUM_MAP_HEIGHT = 240;

interface TrailViewProps extends TrailGridProps {
  /** Controls that form a column in the grid's top corner, or a row above the map. */
  readonly toolbar?: ReactNode;
}

/** The trail on the backdrop that the user chose. */
export function TrailView({ toolbar, ...gridProps }: TrailViewProps): ReactElement {
  const { scene } = gridProps;
  const backdrop = useObservable(useRuntime().store.trailBackdrop);
  const mapOrigin = backdrop === 'map' ? scene.state.origin : null;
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
      {scene.route === null && <TrailLegend simplifier={scene.simplifier} />}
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
