import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { computePlaneDistanceM, type PlaneVector } from '../../../core/math/planeVector';
import { HeadingMarker } from '../../map/canvas/PositionMarker';
import { MarkerBadge } from './MarkerBadge';
import { MarkerLabel } from './MarkerLabel';
import { rotateScreenVector } from './TrailCamera';
import type { TrailMarker, TrailScene } from './TrailScene';
import { MOVE_TIMING, type TrailCameraControl } from './useTrailCamera';

/** A marker that is closer than this to another has no label. */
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

/** During guidance only the next marker has a label, because the others could cover the route. */
function hasLabel(marker: TrailMarker, { markers, route }: TrailScene, dpPerM: number): boolean {
  if (route !== null) {
    return marker.state === 'next';
  }
  const isDistant = (other: TrailMarker): boolean =>
    computePlaneDistanceM(other.position, marker.position) * dpPerM >= MINIMUM_LABEL_SPACING_DP;
  return markers.every((other) => other === marker || isDistant(other));
}

interface GridMarkersProps {
  readonly scene: TrailScene;
  readonly control: TrailCameraControl;
  readonly headingDeg: SharedValue<number> | null;
}

export function GridMarkers({ scene, control, headingDeg }: GridMarkersProps): ReactElement {
  const { upBearingDeg, settledCamera } = control;
  const screenHeadingDeg = useDerivedValue(() => (headingDeg?.get() ?? 0) - upBearingDeg.get());
  return (
    <>
      {scene.markers.map((marker) => (
        <Anchor key={marker.id} position={marker.position} control={control}>
          <MarkerBadge symbol={marker.symbol} state={marker.state} />
          {hasLabel(marker, scene, settledCamera.dpPerM) && (
            <MarkerLabel marker={marker} route={scene.route} upBearingDeg={upBearingDeg} />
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
  anchor: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
