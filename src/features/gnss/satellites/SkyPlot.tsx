import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Text as SvgText } from 'react-native-svg';

import { getSatelliteNumber, getSatelliteSystem } from '../../../core/gnss/model/SatelliteId';
import {
  createCenteredRectangle,
  isClearOf,
  type ScreenPoint,
} from '../../../core/projection/screenGeometry';
import { AppText } from '../../../ui/components/AppText';
import { UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { computePolarPoint, createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { BASELINE_OFFSET, GRID_MARGIN, SkyGrid } from '../../../ui/instruments/SkyGrid';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { getFontFamily, TYPE_SCALE } from '../../../ui/theme/typography';
import { countSatellites, type TrackedSatellite } from '../model/GnssState';
import { MarkerIcon, SatelliteMarker } from './SatelliteMarker';

/** A marker and a two-digit label both fit a box of this size, in dp. */
const BOX = { width: 14, height: 12 };

/** Below, above, right and left. */
const LABEL_OFFSETS: readonly ScreenPoint[] = [
  { x: 0, y: 14 },
  { x: 0, y: -14 },
  { x: 15, y: 0 },
  { x: -15, y: 0 },
];

/** The offset of each marker's label; null where every side has a marker or an earlier label. */
function layoutSatelliteLabels(markers: readonly ScreenPoint[]): (ScreenPoint | null)[] {
  const occupiedBoxes = markers.map((marker) => createCenteredRectangle(marker, BOX));
  return markers.map((marker) => {
    for (const offset of LABEL_OFFSETS) {
      const label = createCenteredRectangle(
        { x: marker.x + offset.x, y: marker.y + offset.y },
        BOX,
      );
      if (isClearOf(label, occupiedBoxes)) {
        occupiedBoxes.push(label);
        return offset;
      }
    }
    return null;
  });
}

const PLOT_SIZE = 288;
const HORIZON_RADIUS = PLOT_SIZE / 2 - GRID_MARGIN;
/** From this screen width, at the default text size, the legend fits in the plot's corners. */
const CORNER_LEGEND_WIDTH = 360;

interface SkyPlotProps {
  readonly satellites: readonly TrackedSatellite[];
}

function SatelliteLayer({ satellites }: SkyPlotProps): ReactElement[] {
  const { colors } = useAppTheme();
  const markers = satellites.flatMap(({ direction, ...satellite }) => {
    if (direction === null) {
      return [];
    }
    const radius = HORIZON_RADIUS * (1 - Math.max(0, direction.elevationDeg) / 90);
    return { ...satellite, ...computePolarPoint(direction.azimuthDeg, radius) };
  });
  const labelOffsets = layoutSatelliteLabels(markers);
  return markers.map(({ satelliteId, isUsed, x, y }, index) => {
    const labelOffset = labelOffsets[index];
    return (
      <G key={satelliteId} transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
        <SatelliteMarker
          system={getSatelliteSystem(satelliteId)}
          variant={isUsed ? 'used' : 'unused'}
        />
        {labelOffset && (
          <SvgText
            x={labelOffset.x}
            y={labelOffset.y + BASELINE_OFFSET}
            textAnchor="middle"
            fontFamily={getFontFamily('latin', 400)}
            fontSize={TYPE_SCALE.labelMedium.fontSize}
            fill={colors.onSurfaceVariant}
          >
            {getSatelliteNumber(satelliteId)}
          </SvgText>
        )}
      </G>
    );
  });
}

/** The sky seen from above: north is up and the zenith is at the centre. */
export const SkyPlot = memo(function SkyPlot({ satellites }: SkyPlotProps): ReactElement {
  const { t } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const counts = countSatellites(satellites);
  return (
    <View accessible role="img" aria-label={t('gnss.sky.description', counts)}>
      <Svg
        width={PLOT_SIZE}
        height={PLOT_SIZE}
        viewBox={createCenteredViewBox(PLOT_SIZE)}
        style={styles.plot}
      >
        <SkyGrid horizonRadius={HORIZON_RADIUS} />
        <SatelliteLayer satellites={satellites} />
      </Svg>
      <View style={[styles.legend, width / fontScale >= CORNER_LEGEND_WIDTH && styles.inCorners]}>
        <View style={styles.keys}>
          {(['used', 'unused'] as const).map((variant) => (
            <View key={variant} style={styles.key}>
              <MarkerIcon system="gps" variant={variant} />
              <AppText variant="labelMedium" weight={400} color="onSurfaceVariant">
                {t(`gnss.sky.${variant}`)}
              </AppText>
            </View>
          ))}
        </View>
        <View>
          <AppText variant="titleMedium" align="end">
            {satellites.length === 0 ? UNKNOWN_VALUE : t('gnss.sky.count', counts)}
          </AppText>
          <AppText variant="labelMedium" weight={400} color="onSurfaceVariant" align="end">
            {t('gnss.sky.satellites')}
          </AppText>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { alignSelf: 'center', marginTop: -6 },
  legend: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  inCorners: { marginTop: -38 },
  keys: { gap: 4 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
