import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import type { Graticule, GraticuleLine } from '../../../core/map/computeGraticule';
import { type MapCamera, projectPosition } from '../../../core/map/viewport';
import { normalizeSignedDegrees } from '../../../core/math/angles';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import type { Observable } from '../../../core/state/Observable';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { getFontFamily } from '../../../ui/theme/typography';

const FONT_SIZE = 11;
const EDGE_MARGIN = 12;
/** Keeps the distance rings and their labels from crossing the longitudes. */
const LABEL_BAND_HEIGHT = 28;
/** Half the width of the longest longitude label. */
const SIDE_CLEARANCE = 36;
/** The height of the notice of missing tiles. */
const TOP_CLEARANCE = 120;
/** The height of the longitude labels and the scale bar. */
const BOTTOM_CLEARANCE = 64;

interface GraticuleLabelsProps {
  readonly graticule: Graticule;
  readonly liveCamera: Observable<MapCamera>;
  readonly size: ScreenSize;
  /** The part of `size.height` that no panel covers. */
  readonly visibleHeight: number;
}

/** With a decimal point in every language, like all coordinates in the app. */
function formatLabel({ angleDeg, fractionDigitCount }: GraticuleLine): string {
  return `${normalizeSignedDegrees(angleDeg).toFixed(fractionDigitCount).replace('-', '−')}°`;
}

/** Latitudes along the left edge and longitudes along the bottom edge. */
export function GraticuleLabels({
  graticule,
  liveCamera,
  size,
  visibleHeight,
}: GraticuleLabelsProps): ReactElement {
  const { colors } = useAppTheme();
  const camera = useObservable(liveCamera);
  const parallels = graticule.parallels
    .map((line) => ({ line, y: projectPosition({ lat: line.angleDeg, lon: 0 }, camera, size).y }))
    .filter(
      ({ line, y }) => line.isMajor && y > TOP_CLEARANCE && y < visibleHeight - BOTTOM_CLEARANCE,
    );
  const meridians = graticule.meridians
    .map((line) => ({ line, x: projectPosition({ lat: 0, lon: line.angleDeg }, camera, size).x }))
    .filter(({ line, x }) => line.isMajor && x > SIDE_CLEARANCE && x < size.width - SIDE_CLEARANCE);
  return (
    <View aria-hidden style={styles.labels}>
      <Svg width={size.width} height={visibleHeight}>
        <Rect
          y={visibleHeight - LABEL_BAND_HEIGHT}
          width={size.width}
          height={LABEL_BAND_HEIGHT}
          fill={colors.background}
        />
        <G
          fill={colors.onSurfaceVariant}
          fontFamily={getFontFamily('latin', 400)}
          fontSize={FONT_SIZE}
        >
          {parallels.map(({ line, y }) => (
            <Text key={line.angleDeg} x={EDGE_MARGIN} y={y - 5}>
              {formatLabel(line)}
            </Text>
          ))}
          {meridians.map(({ line, x }) => (
            <Text key={line.angleDeg} x={x} y={visibleHeight - EDGE_MARGIN} textAnchor="middle">
              {formatLabel(line)}
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { position: 'absolute', inset: 0, direction: 'ltr', pointerEvents: 'none' },
});
