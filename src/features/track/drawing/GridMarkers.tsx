import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { toRadians } from '../../../core/math/angles';
import {
  computePlaneBearingDeg,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../../core/math/planeVector';
import { AppText } from '../../../ui/components/AppText';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { HeadingMarker } from '../../map/canvas/PositionMarker';
import { getMarkerColor, MARKER_SIZE, MarkerBadge } from './MarkerBadge';
import { MOVE_TIMING, rotateScreenVector, type TrailCameraControl } from './TrailCamera';
import type { RouteParts, TrailMarker, TrailScene } from './TrailScene';

const LABEL_WIDTH = 128;
/** From the centre of the marker to the centre of its label. */
const LABEL_OFFSET = MARKER_SIZE / 2 + 16;
/** The user's marker covers a label whose centre is closer than this vertically. */
const USER_CLEARANCE_DP = 24;
/** Several steps, because the direction of a single step is noisy. */
const APPROACH_LENGTH_M = 3;
/** A route within 60° of the top of the view would pass under a label below the marker. */
const MINIMUM_UPWARD_COSINE = 0.5;

/** Returns the direction in which the current leg reaches `position`, or null if it is too short. */
function computeApproachBearingDeg(
  { currentLeg, shortcut }: RouteParts,
  position: PlaneVector,
): number | null {
  const approachStart = (shortcut ?? currentLeg.at(-1))
    ?.filter((point) => computePlaneDistanceM(point, position) >= APPROACH_LENGTH_M)
    .at(-1);
  return approachStart
    ? computePlaneBearingDeg(subtractPlaneVectors(position, approachStart))
    : null;
}

interface MarkerLabelProps
  extends
    Pick<TrailScene, 'route' | 'userPosition'>,
    Pick<TrailCameraControl, 'liveCamera' | 'upBearingDeg'> {
  readonly marker: TrailMarker;
}

/**
 * The name of `marker`: below it, or above it while the route arrives from below. Near the user's
 * marker, it takes the side away from that.
 */
function MarkerLabel({
  marker,
  route,
  userPosition,
  liveCamera,
  upBearingDeg,
}: MarkerLabelProps): ReactElement {
  const { colors } = useAppTheme();
  const approachBearingDeg = route && computeApproachBearingDeg(route, marker.position);
  const userOffset = userPosition && subtractPlaneVectors(userPosition, marker.position);
  const offsetStyle = useAnimatedStyle(() => {
    const { dpPerM } = liveCamera.get();
    const userPoint =
      userOffset &&
      rotateScreenVector(
        userOffset.eastM * dpPerM,
        -userOffset.northM * dpPerM,
        -upBearingDeg.get(),
      );
    const isNearUser =
      userPoint &&
      Math.abs(userPoint.x) < LABEL_WIDTH / 2 &&
      Math.abs(Math.abs(userPoint.y) - LABEL_OFFSET) < USER_CLEARANCE_DP;
    const arrivesFromBelow =
      approachBearingDeg !== null &&
      Math.cos(toRadians(approachBearingDeg - upBearingDeg.get())) > MINIMUM_UPWARD_COSINE;
    const isAbove = isNearUser ? userPoint.y > 0 : arrivesFromBelow;
    return { transform: [{ translateY: isAbove ? -LABEL_OFFSET : LABEL_OFFSET }] };
  });
  return (
    <Animated.View style={[styles.frame, offsetStyle]}>
      <AppText
        variant="labelLarge"
        color={getMarkerColor(marker)}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { backgroundColor: `${colors.background}D0` }]}
      >
        {marker.name}
      </AppText>
    </Animated.View>
  );
}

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

/** In the heading-up view only the next marker has a label, because others could cover the route. */
function hasLabel(
  marker: TrailMarker,
  { markers, isOverview }: TrailScene,
  dpPerM: number,
): boolean {
  if (!isOverview) {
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
  // The next marker is drawn last, above any that it overlaps.
  const markers = [
    ...scene.markers.filter(({ state }) => state !== 'next'),
    ...scene.markers.filter(({ state }) => state === 'next'),
  ];
  return (
    <>
      {markers.map((marker) => (
        <Anchor key={marker.id} position={marker.position} control={control}>
          <MarkerBadge {...marker} />
          {hasLabel(marker, scene, settledCamera.dpPerM) && (
            <MarkerLabel
              marker={marker}
              route={scene.route}
              userPosition={scene.userPosition}
              liveCamera={control.liveCamera}
              upBearingDeg={upBearingDeg}
            />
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
  frame: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  label: { maxWidth: LABEL_WIDTH, paddingHorizontal: 5, borderRadius: 6, overflow: 'hidden' },
  anchor: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
