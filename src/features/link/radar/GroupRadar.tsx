import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Circle, G, Line } from 'react-native-svg';

import { type Destination, isLocated } from '../../../runtime/destinations/Destination';
import { computeLeg } from '../../../runtime/destinations/Leg';
import { getDestinationColor } from '../../../ui/components/DestinationBadge';
import { useSettings } from '../../../ui/hooks/useSettings';
import { computeDialSize, DIAL_MARGIN } from '../../../ui/instruments/dial/dialGeometry';
import { DialDrawing, DialLayer } from '../../../ui/instruments/dial/DialLayer';
import type { Viewpoint } from '../../../ui/instruments/DistanceAndArrow';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { BEZEL_WIDTH, RadarFace, RING_FRACTIONS } from './RadarFace';
import { type RadarPoint, selectRangeM, spreadPins } from './radarLayout';
import { RadarPin } from './RadarPin';
import { RingLabel } from './RingLabel';

const MAXIMUM_RADIUS = 148;
const RADIUS_PER_WINDOW_HEIGHT = 0.21;
/** Keeps the pins off the user's marker. */
const MINIMUM_PIN_RADIUS = 36;
/** Pins have labels while each has this much of the face, in square dp. */
const MINIMUM_LABELLED_PIN_AREA = 6000;
const LABELLED_PINS = { size: 32, spacing: 54, hasLabel: true };
const CROWDED_PINS = { size: 26, spacing: 32, hasLabel: false };

interface PinLeaderProps {
  readonly exactPoint: RadarPoint;
  readonly pinPoint: RadarPoint;
  readonly color: string;
}

/** Joins a displaced pin to its exact position. An undisplaced pin covers it. */
function PinLeader({ exactPoint, pinPoint, color }: PinLeaderProps): ReactElement {
  const dot = computePolarPoint(exactPoint.trueBearingDeg, exactPoint.radius);
  const pin = computePolarPoint(pinPoint.trueBearingDeg, pinPoint.radius);
  return (
    <G>
      <Line x1={dot.x} y1={dot.y} x2={pin.x} y2={pin.y} stroke={color} />
      <Circle cx={dot.x} cy={dot.y} r={3} fill={color} />
    </G>
  );
}

interface GroupRadarProps {
  readonly destinations: readonly Destination[];
  readonly viewpoint: Viewpoint;
  readonly isSharing: boolean;
  readonly highlightedId: string | null;
}

/** The group around the user, heading up and to a linear scale. */
export function GroupRadar({
  destinations,
  viewpoint,
  isSharing,
  highlightedId,
}: GroupRadarProps): ReactElement {
  const theme = useAppTheme();
  const { units } = useSettings();
  const { width, height } = useWindowDimensions();
  const northUpHeadingDeg = useSharedValue(0);
  const trueHeadingDeg = viewpoint.trueHeadingDeg ?? northUpHeadingDeg;
  const radius = Math.min(
    MAXIMUM_RADIUS,
    width / 2 - DIAL_MARGIN,
    RADIUS_PER_WINDOW_HEIGHT * height,
  );
  const faceRadius = radius - BEZEL_WIDTH;
  const size = computeDialSize(radius);

  const legs = destinations
    .filter(isLocated)
    .flatMap((destination) => computeLeg(viewpoint.positionState, destination) ?? []);
  const rangeM = selectRangeM(Math.max(0, ...legs.map(({ distanceM }) => distanceM)), units);
  const hasRoomForLabels = Math.PI * faceRadius ** 2 >= legs.length * MINIMUM_LABELLED_PIN_AREA;
  const { spacing, ...pinProps } = hasRoomForLabels ? LABELLED_PINS : CROWDED_PINS;
  const exactPoints = legs.map(({ trueBearingDeg, distanceM }) => ({
    trueBearingDeg,
    radius: (faceRadius * distanceM) / rangeM,
  }));
  const pinPoints = spreadPins(exactPoints, {
    spacing,
    minimumRadius: MINIMUM_PIN_RADIUS,
    maximumRadius: faceRadius - 0.65 * pinProps.size,
  });

  return (
    <View aria-hidden style={[styles.radar, { width: size, height: size }]}>
      <RadarFace
        radius={radius}
        trueHeadingDeg={trueHeadingDeg}
        hasHeading={viewpoint.trueHeadingDeg !== null}
        isSharing={isSharing}
      />
      {RING_FRACTIONS.map((fraction) => (
        <RingLabel
          key={fraction}
          distanceM={fraction * rangeM}
          offsetY={Math.min(fraction * faceRadius, faceRadius - 12)}
          pinPoints={pinPoints}
          arePinsNamed={hasRoomForLabels}
          trueHeadingDeg={trueHeadingDeg}
        />
      ))}
      <DialLayer trueHeadingDeg={trueHeadingDeg}>
        <DialDrawing radius={radius}>
          {highlightedId === null &&
            legs.map(({ destination }, index) => (
              <PinLeader
                key={destination.id}
                exactPoint={exactPoints[index]}
                pinPoint={pinPoints[index]}
                color={getDestinationColor(destination, theme)}
              />
            ))}
        </DialDrawing>
      </DialLayer>
      {legs.map(({ destination }, index) => (
        <RadarPin
          key={destination.id}
          {...pinProps}
          destination={destination}
          point={pinPoints[index]}
          trueHeadingDeg={trueHeadingDeg}
          highlightedId={highlightedId}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The radar needs only a third of `DIAL_MARGIN`.
  radar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginVertical: -16,
  },
});
