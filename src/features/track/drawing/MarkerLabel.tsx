import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toRadians } from '../../../core/math/angles';
import {
  computePlaneBearingDeg,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../../core/math/planeVector';
import { AppText } from '../../../ui/components/AppText';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MARKER_NAME_COLORS, MARKER_SIZE } from './MarkerBadge';
import type { RouteParts, TrailMarker, TrailScene } from './TrailScene';
import type { TrailCameraControl } from './useTrailCamera';

const LABEL_WIDTH = 128;
/** From the centre of the marker to the centre of its label. */
const LABEL_OFFSET = MARKER_SIZE / 2 + 16;
/** Several steps, because the direction of a single step is noisy. */
const APPROACH_LENGTH_M = 3;
/** A route within 60° of the top of the view would pass under a label below the marker. */
const MINIMUM_UPWARD_COSINE = 0.5;

/** Returns the direction in which the current leg reaches `position`, or null if it is too short. */
function computeApproachBearingDeg(
  { currentLeg }: RouteParts,
  position: PlaneVector,
): number | null {
  const approachStart = currentLeg
    .at(-1)
    ?.filter((point) => computePlaneDistanceM(point, position) >= APPROACH_LENGTH_M)
    .at(-1);
  return approachStart
    ? computePlaneBearingDeg(subtractPlaneVectors(position, approachStart))
    : null;
}

interface MarkerLabelProps
  extends Pick<TrailScene, 'route'>, Pick<TrailCameraControl, 'upBearingDeg'> {
  readonly marker: TrailMarker;
}

/** The name of `marker`: below it, or above it while the route arrives from below. */
export function MarkerLabel({ marker, route, upBearingDeg }: MarkerLabelProps): ReactElement {
  const { colors } = useAppTheme();
  const approachBearingDeg = route && computeApproachBearingDeg(route, marker.position);
  const offsetStyle = useAnimatedStyle(() => {
    const isAbove =
      approachBearingDeg !== null &&
      Math.cos(toRadians(approachBearingDeg - upBearingDeg.get())) > MINIMUM_UPWARD_COSINE;
    return { transform: [{ translateY: isAbove ? -LABEL_OFFSET : LABEL_OFFSET }] };
  });
  return (
    <Animated.View style={[styles.frame, offsetStyle]}>
      <AppText
        variant="labelLarge"
        color={MARKER_NAME_COLORS[marker.state]}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { backgroundColor: `${colors.background}D0` }]}
      >
        {marker.name}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  label: { maxWidth: LABEL_WIDTH, paddingHorizontal: 5, borderRadius: 6, overflow: 'hidden' },
});
