import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { TrackMetadata } from '../../../store/tracks';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';

const THUMBNAIL_SIZE = 56;
const THUMBNAIL_PADDING = 11;
const GRID_PATH = 'M14 0V56M28 0V56M42 0V56M0 14H56M0 28H56M0 42H56';

function scaleCoordinate(fraction: number): number {
  return THUMBNAIL_PADDING + fraction * (THUMBNAIL_SIZE - 2 * THUMBNAIL_PADDING);
}

export function TrackThumbnail({ thumbnail }: Pick<TrackMetadata, 'thumbnail'>): ReactElement {
  const { colors } = useAppTheme();
  const polylines = thumbnail.map((points) => points.map((point) => point.map(scaleCoordinate)));
  const start = polylines.at(0)?.at(0);
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.background }]}>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Path d={GRID_PATH} stroke={colors.outlineVariant} strokeOpacity={0.6} />
        <Path
          d={polylines.map((points) => `M${points.join('L')}`).join('')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {start && <Circle cx={start[0]} cy={start[1]} r={3} fill={colors.onSurface} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { marginVertical: 14, borderRadius: RADII.field, overflow: 'hidden' },
});
