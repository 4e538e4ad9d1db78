import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { TrackMetadata } from '../../../store/tracks';
import { AppText } from '../../../ui/components/AppText';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';

const THUMBNAIL_SIZE = 56;
const THUMBNAIL_PADDING = 11;
const GRID_PATH = 'M14 0V56M28 0V56M42 0V56M0 14H56M0 28H56M0 42H56';

function scaleCoordinate(fraction: number): number {
  return THUMBNAIL_PADDING + fraction * (THUMBNAIL_SIZE - 2 * THUMBNAIL_PADDING);
}

function TrackThumbnail({ thumbnail }: Pick<TrackMetadata, 'thumbnail'>): ReactElement {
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

export function HistoryRow({ metadata }: { readonly metadata: TrackMetadata }): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const time = formatter.formatDayAndTime(Date.parse(metadata.startedAt));
  const distance = formatter.formatDistance(metadata.distanceM);
  const duration = formatter.formatDuration(metadata.durationMs);
  return (
    <ListRow
      hasChevron
      stacksTrailing
      maximumLineCount={2}
      leading={<TrackThumbnail thumbnail={metadata.thumbnail} />}
      title={metadata.name}
      subtitle={`${formatter.formatDay(Date.parse(metadata.startedAt))} · ${metadata.isImported ? t('track.history.imported') : duration.text}`}
      trailing={<AppText variant="titleMedium">{distance.text}</AppText>}
      aria-label={`${metadata.name}, ${distance.spokenText}, ${time}`}
      onPress={() => navigation.navigate('TrackDetail', { trackId: metadata.id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { marginVertical: 14, borderRadius: RADII.field, overflow: 'hidden' },
});
