import { Canvas, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { OverlayShapes } from '../../../core/measure/projectOverlay';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { SegmentLabel } from './SegmentLabel';
import { useOverlayColors } from './useOverlayColors';

export interface OutlineOverlayProps {
  readonly shapes: DerivedValue<OverlayShapes>;
  /** The text for each of `shapes.labelCenters`. */
  readonly labels: readonly string[];
  readonly viewSize: ScreenSize;
}

const ShapeCanvas = memo(function ShapeCanvas({
  shapes,
}: Pick<OutlineOverlayProps, 'shapes'>): ReactElement {
  const colors = useOverlayColors();
  const fillPath = useDerivedValue(() => shapes.get().fillPath);
  const segmentPath = useDerivedValue(() => shapes.get().segmentPath);
  const pointPath = useDerivedValue(() => shapes.get().pointPath);
  const pendingSegmentPath = useDerivedValue(() => shapes.get().pendingSegmentPath);
  const reticleRingPath = useDerivedValue(() => shapes.get().reticleRingPath);
  const reticleDotPath = useDerivedValue(() => shapes.get().reticleDotPath);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Path path={fillPath} color={colors.primary} opacity={0.16} />
      <Group style="stroke" strokeCap="round" strokeJoin="round">
        {/* Dark casings keep the lines visible on a bright surface. */}
        <Path path={segmentPath} color={colors.background} opacity={0.5} strokeWidth={5} />
        <Path path={pendingSegmentPath} color={colors.background} opacity={0.25} strokeWidth={5} />
        <Path path={reticleRingPath} color={colors.background} opacity={0.35} strokeWidth={5} />
        <Path path={segmentPath} color={colors.onSurface} strokeWidth={2.5} />
        <Path path={pendingSegmentPath} color={colors.onSurface} strokeWidth={3}>
          <DashPathEffect intervals={[1, 6]} />
        </Path>
        <Path path={reticleRingPath} color={colors.primary} strokeWidth={2.5} />
        <Path path={pointPath} color={colors.background} strokeWidth={3} />
      </Group>
      <Path path={pointPath} color={colors.onSurface} />
      <Path path={reticleDotPath} color={colors.primary} />
    </Canvas>
  );
});

/** Covers its parent, a live or saved camera image of `viewSize`. */
export function OutlineOverlay({ shapes, labels, viewSize }: OutlineOverlayProps): ReactElement {
  return (
    <View aria-hidden style={styles.overlay}>
      <ShapeCanvas shapes={shapes} />
      {labels.map((text, index) => (
        <SegmentLabel key={index} text={text} index={index} shapes={shapes} viewSize={viewSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
