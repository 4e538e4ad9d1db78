import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { MAGNETIC_MARKER_SIZE } from '../../../core/compass/pinMetrics';
import { AppText } from '../../components/AppText';
import { useAppTheme } from '../../theme/AppTheme';
import { computeFaceRadius, type RotatingPartProps } from './dialGeometry';
import { DialDrawing, DialLayer, UprightMarker } from './DialLayer';
import { selectLabelMetrics } from './DialScale';

// Lengths of the magnetic marker, in dp.
/** From the face edge to its centre. */
const MARKER_INSET = 4;
/** From its centre to that of a scale label. It applies on a small dial. */
const MINIMUM_LABEL_DISTANCE = 20;

/** From the centre of a dial of `radius` to that of the circled M. */
export function computeMagneticMarkerRadius(radius: number): number {
  return Math.min(
    computeFaceRadius(radius) - MARKER_INSET,
    selectLabelMetrics(radius).radiusRatio * radius - MINIMUM_LABEL_DISTANCE,
  );
}

interface NorthMarkerProps extends RotatingPartProps {
  /** With null, true north is unknown: `trueHeadingDeg` is magnetic and the triangle is hollow. */
  readonly declinationDeg: number | null;
}

/** The triangle in the tick ring. */
export const TrueNorthMarker = memo(function TrueNorthMarker({
  radius,
  trueHeadingDeg,
  declinationDeg,
}: NorthMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <DialLayer trueHeadingDeg={trueHeadingDeg}>
      <DialDrawing radius={radius}>
        {/* Hides the tick under the triangle. */}
        <Path d={`M0 ${1 - radius}v16`} stroke={colors.surface} strokeWidth={4} />
        <Path
          d={`M0 ${3 - radius}l7.5 14h-15Z`}
          fill={declinationDeg === null ? colors.surface : colors.primary}
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </DialDrawing>
    </DialLayer>
  );
});

/** The circled M at the edge of the face. */
export const MagneticNorthMarker = memo(function MagneticNorthMarker({
  radius,
  trueHeadingDeg,
  declinationDeg,
}: NorthMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  const markerColors = { backgroundColor: colors.background, borderColor: colors.onSurface };
  return (
    <UprightMarker
      trueBearingDeg={declinationDeg ?? 0}
      trueHeadingDeg={trueHeadingDeg}
      orbitRadius={computeMagneticMarkerRadius(radius)}
    >
      <View style={[styles.marker, markerColors]}>
        <AppText script="latin" weight={600} allowFontScaling={false} style={styles.letter}>
          M
        </AppText>
      </View>
    </UprightMarker>
  );
});

const styles = StyleSheet.create({
  marker: {
    width: MAGNETIC_MARKER_SIZE,
    height: MAGNETIC_MARKER_SIZE,
    borderRadius: MAGNETIC_MARKER_SIZE / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letter: { fontSize: 10, lineHeight: 13 },
});
