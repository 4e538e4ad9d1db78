import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { MINIMUM_TOUCH_SIZE, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { TrailGrid, type TrailGridProps } from './TrailGrid';
import { TrailLegend } from './TrailLegend';
import { TrailMap } from './TrailMap';

const MINIMUM_HEIGHT = 176;

interface TrailViewProps extends TrailGridProps {
  /** Controls at the top, which overlap the grid and precede the map. */
  readonly toolbar?: ReactNode;
}

/** The trail on the backdrop that the user chose. */
export function TrailView({ toolbar, ...gridProps }: TrailViewProps): ReactElement {
  const { scene } = gridProps;
  const backdrop = useObservable(useRuntime().store.trailBackdrop);
  const mapOrigin = backdrop === 'map' ? scene.state.origin : null;
  return (
    <>
      <View style={styles.drawing}>
        {mapOrigin === null && <TrailGrid {...gridProps} />}
        {toolbar !== undefined && <View style={styles.toolbar}>{toolbar}</View>}
        {mapOrigin !== null && <TrailMap scene={scene} origin={mapOrigin} />}
      </View>
      {scene.route === null && <TrailLegend simplifier={scene.simplifier} />}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, minHeight: MINIMUM_HEIGHT },
  toolbar: {
    paddingStart: SCREEN_MARGIN,
    paddingEnd: SCREEN_MARGIN + MINIMUM_TOUCH_SIZE + 8,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
