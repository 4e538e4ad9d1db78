import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { type PlaneVector, computePlaneDistanceM } from '../../../core/dead-reckoning/planeVector';
import { AppText } from '../../../ui/components/AppText';
import { HeadingMarker } from '../../../ui/map/PositionMarker';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MARKER_NAME_COLORS, MARKER_SIZE, MarkerBadge } from './MarkerBadge';
import { rotateScreenVector } from './TrailCamera';
import type { TrailMarker, TrailScene } from './TrailScene';
import { MOVE_TIMING, type TrailCameraControl } from './useTrailCamera';

const LABEL_WIDTH = 128;
/** A marker that is closer than this to another has no label, unless it is the next one. */
const MINIMUM_LABEL_SPACING_DP = 56;

interface AnchorProps extends PropsWithChildren {
  readonly position: PlaneVector;
  readonly control: TrailCameraControl;
}

/** Keeps `children` upright and centred on `position`. */
function Anchor({ position: { eastM, northM }, control, children }: AnchorProps): ReactElement {
  const { liveCamera, upBearingDeg } = control;
  const livePosition = useSharedValue({ eastM, northM });
  useEffect(
    () => livePosition.set(withTiming({ eastM, northM }, MOVE_TIMING)),
    [eastM, livePosition, northM],
  );
  const style = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const { x, y } = rotateScreenVector(
      (livePosition.get().eastM - camera.eastM) * camera.dpPerM,
      (camera.northM - livePosition.get().northM) * camera.dpPerM,
      -upBearingDeg.get(),
    );
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.anchor, style]}>{children}</Animated.View>;
}

function hasLabel(marker: TrailMarker, markers: readonly TrailMarker[], dpPerM: number): boolean {
  const isDistant = (other: TrailMarker): boolean =>
    computePlaneDistanceM(other.position, marker.position) * dpPerM >= MINIMUM_LABEL_SPACING_DP;
  return marker.state === 'next' || markers.every((other) => other === marker || isDistant(other));
}

interface GridMarkersProps {
  readonly scene: TrailScene;
  readonly control: TrailCameraControl;
  readonly headingDeg: SharedValue<number> | null;
}

export function GridMarkers({ scene, control, headingDeg }: GridMarkersProps): ReactElement {
  const { colors } = useAppTheme();
  const { upBearingDeg, settledCamera } = control;
  const screenHeadingDeg = useDerivedValue(() => (headingDeg?.get() ?? 0) - upBearingDeg.get());
  return (
    <>
      {scene.markers.map((marker) => (
        <Anchor key={marker.id} position={marker.position} control={control}>
          <MarkerBadge symbol={marker.symbol} state={marker.state} />
          {hasLabel(marker, scene.markers, settledCamera.dpPerM) && (
            <View style={styles.labelFrame}>
              <AppText
                variant="labelLarge"
                color={MARKER_NAME_COLORS[marker.state]}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={[styles.label, { backgroundColor: `${colors.background}D0` }]}
              >
                {marker.name}
              </AppText>
            </View>
          )}
        </Anchor>
      ))}
      {scene.userPosition && (
        <Anchor position={scene.userPosition} control={control}>
          <HeadingMarker
            headingDeg={headingDeg && screenHeadingDeg}
            // The current leg lies under the cone, in the primary colour.
            coneColor={scene.route === null ? 'primary' : 'onSurface'}
          />
        </Anchor>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', alignItems: 'center' },
  labelFrame: {
    position: 'absolute',
    top: MARKER_SIZE + 6,
    width: LABEL_WIDTH,
    alignItems: 'center',
  },
  label: { maxWidth: LABEL_WIDTH, paddingHorizontal: 5, borderRadius: 6, overflow: 'hidden' },
});
