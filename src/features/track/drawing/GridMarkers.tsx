import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type NameFrame, type NameSide, selectNameSides } from '../../../core/map/selectNameSides';
import type { PlaneVector } from '../../../core/math/planeVector';
import type { ScreenPoint } from '../../../core/projection/screenGeometry';
import { MarkerName } from '../../map/canvas/MarkerName';
import { CONE_RADIUS, HeadingMarker } from '../../map/canvas/PositionMarker';
import { getMarkerColor, MarkerBadge } from './MarkerBadge';
import {
  computeDrawnBounds,
  MOVE_TIMING,
  rotateScreenVector,
  type TrailCameraControl,
} from './TrailCamera';
import { listTrailPolylines, type TrailScene } from './TrailScene';

/** The names are laid out again after the view has turned this far. */
const LAYOUT_STEP_DEG = 20;
const LINE_TOLERANCE_DP = 4;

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

/** Follows `upBearingDeg` in steps, so that a turning view renders only now and then. */
function useLayoutBearing({ upBearingDeg }: TrailCameraControl): number {
  const [layoutBearingDeg, setLayoutBearing] = useState(0);
  useAnimatedReaction(
    () => upBearingDeg.get(),
    (bearingDeg) => {
      if (Math.abs(bearingDeg - layoutBearingDeg) >= LAYOUT_STEP_DEG) {
        scheduleOnRN(setLayoutBearing, bearingDeg);
      }
    },
  );
  return layoutBearingDeg;
}

/** For each marker of `scene`. During guidance only the next one has a name. */
function useNameSides({ scene, control, nameFrame }: GridMarkersProps): (NameSide | null)[] {
  const { markers, userPosition, route, isOverview } = scene;
  const camera = control.settledCamera;
  const upBearingDeg = useLayoutBearing(control);
  const projectToView = ({ eastM, northM }: PlaneVector): ScreenPoint =>
    rotateScreenVector(
      (eastM - camera.eastM) * camera.dpPerM,
      (camera.northM - northM) * camera.dpPerM,
      -upBearingDeg,
    );
  const screenMarkers = markers.map(({ position, name, state }) => ({
    ...projectToView(position),
    name: isOverview || state === 'next' ? name : null,
  }));
  const userMarkers = userPosition ? [{ ...projectToView(userPosition), name: null }] : [];
  const { left, top, right, bottom } = nameFrame.view;
  const bounds = computeDrawnBounds(camera, { width: right - left, height: bottom - top });
  const lines = [
    ...listTrailPolylines(scene, LINE_TOLERANCE_DP / camera.dpPerM, bounds).map(
      ({ points }) => points,
    ),
    route?.shortcut ?? [],
  ];
  // The user's cone, which points up in a turning view, would be drawn over a name.
  const cones = control.isRotated
    ? userMarkers.map((user) => [user, { x: user.x, y: user.y - CONE_RADIUS }])
    : [];
  return selectNameSides(
    [...screenMarkers, ...userMarkers],
    [...cones, ...lines.map((points) => points.map(projectToView))],
    nameFrame,
  );
}

interface GridMarkersProps {
  readonly scene: TrailScene;
  readonly control: TrailCameraControl;
  readonly headingDeg: SharedValue<number> | null;
  readonly nameFrame: NameFrame;
}

export function GridMarkers(props: GridMarkersProps): ReactElement {
  const { scene, control, headingDeg } = props;
  const { upBearingDeg } = control;
  const screenHeadingDeg = useDerivedValue(() => (headingDeg?.get() ?? 0) - upBearingDeg.get());
  const nameSides = useNameSides(props);
  // The next marker is drawn last, above any that it overlaps.
  const entries = scene.markers
    .map((marker, index) => ({ marker, side: nameSides[index] }))
    .sort(
      (first, second) =>
        Number(first.marker.state === 'next') - Number(second.marker.state === 'next'),
    );
  return (
    <>
      {entries.map(({ marker, side }) => (
        <Anchor key={marker.id} position={marker.position} control={control}>
          <MarkerBadge {...marker} />
          {side !== null && (
            <MarkerName name={marker.name} side={side} color={getMarkerColor(marker)} />
          )}
        </Anchor>
      ))}
      {scene.userPosition && (
        <Anchor position={scene.userPosition} control={control}>
          <HeadingMarker
            headingDeg={headingDeg && screenHeadingDeg}
            // During guidance, only the current leg may have the accent colour.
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
