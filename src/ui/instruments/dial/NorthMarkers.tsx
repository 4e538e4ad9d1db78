import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useAppTheme } from '../../theme/AppTheme';
import type { RotatingPartProps } from './dialGeometry';
import { DialDrawing, DialLayer, UprightMarker } from './DialLayer';

const MAGNETIC_MARKER_OFFSET = 14;

interface NorthMarkersProps extends RotatingPartProps {
  /** With null, true north is unknown: `trueHeadingDeg` is magnetic and the triangle is hollow. */
  readonly declinationDeg: number | null;
}

/** The triangle at true north and the circled M at magnetic north. */
export const NorthMarkers = memo(function NorthMarkers({
  radius,
  trueHeadingDeg,
  declinationDeg,
}: NorthMarkersProps): ReactElement {
  const { colors } = useAppTheme();
  const magneticNorth = { trueBearingDeg: declinationDeg ?? 0, trueHeadingDeg };
  const orbitRadius = radius + MAGNETIC_MARKER_OFFSET;
  return (
    <>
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
      <DialLayer {...magneticNorth}>
        <DialDrawing radius={radius}>
          <G stroke={colors.onSurface} strokeWidth={1.25}>
            <Path d={`M0 ${2 - radius}V${-orbitRadius}`} />
            <Circle cy={-orbitRadius} r={8} fill={colors.background} />
          </G>
        </DialDrawing>
      </DialLayer>
      <UprightMarker {...magneticNorth} orbitRadius={orbitRadius}>
        <AppText script="latin" weight={600} allowFontScaling={false} style={styles.letter}>
          M
        </AppText>
      </UprightMarker>
    </>
  );
});

const styles = StyleSheet.create({
  letter: { fontSize: 11, lineHeight: 14 },
});
