import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { toRadians } from '../../../core/math/angles';
import { clampToRange } from '../../../core/math/numbers';
import {
  ANCHOR_RADII,
  type MarkerLayout,
  type PlacedMarker,
  STEM_INSET_DP,
} from '../../../core/projection/layoutMarkers';
import { createCirclePath, type ScreenSize } from '../../../core/projection/screenGeometry';
import type { Observable } from '../../../core/state/Observable';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useAppTheme } from '../../../ui/theme/AppTheme';

function createAnchorPath({ request: { anchor, kind } }: PlacedMarker): string {
  return createCirclePath(anchor, ANCHOR_RADII[kind]);
}

function createStemPath({ request: { anchor, kind }, rectangle }: PlacedMarker): string {
  if (anchor === null || kind === 'time') {
    return '';
  }
  // A label at the side of the screen is not centred on its anchor, so its stem slants.
  const endX = clampToRange(
    anchor.x,
    rectangle.left + STEM_INSET_DP,
    rectangle.right - STEM_INSET_DP,
  );
  const endY = clampToRange(anchor.y, rectangle.top, rectangle.bottom);
  const startY = anchor.y + Math.sign(endY - anchor.y) * ANCHOR_RADII[kind];
  return `M${anchor.x} ${startY}L${endX} ${endY}`;
}

/** A dot on each place in view and a ring around each sky object, with stems to their labels. */
export const MarkerAnchors = memo(function MarkerAnchors({
  layout,
  size,
}: {
  readonly layout: Observable<MarkerLayout>;
  readonly size: ScreenSize;
}): ReactElement {
  const { colors } = useAppTheme();
  const linePath = useSharedValue('');
  const dotPath = useSharedValue('');
  const rotationRad = useSharedValue(0);
  const transform = useDerivedValue(() => [{ rotate: rotationRad.get() }]);
  useLiveListener(layout, ({ placedMarkers: markers, rotationDeg }) => {
    rotationRad.set(toRadians(rotationDeg));
    const places = markers.filter(({ request }) => request.kind !== 'sky');
    const skyObjects = markers.filter(({ request }) => request.kind === 'sky');
    linePath.set([...markers.map(createStemPath), ...skyObjects.map(createAnchorPath)].join(''));
    dotPath.set(places.map(createAnchorPath).join(''));
  });
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group origin={{ x: size.width / 2, y: size.height / 2 }} transform={transform}>
          <Group style="stroke">
            {/* Dark casings keep the lines visible against a bright sky. */}
            <Path path={linePath} color={colors.background} opacity={0.3} strokeWidth={3.5} />
            <Path path={linePath} color={colors.onSurface} strokeWidth={1.5} />
            <Path path={dotPath} color={colors.background} strokeWidth={3} />
          </Group>
          <Path path={dotPath} color={colors.onSurface} />
        </Group>
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
