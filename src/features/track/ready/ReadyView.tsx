import { type ReactElement, useId, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ZERO_PLANE_VECTOR } from '../../../core/math/planeVector';
import { ANCHOR_ACCURACY_LIMIT_M } from '../../../core/track/positionError';
import { selectHistory } from '../../../store/tracks';
import { AppText } from '../../../ui/components/AppText';
import { BackgroundBanner } from '../../../ui/components/BackgroundBanner';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useIsCompactLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { Screen } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { PositionMarker } from '../../map/canvas/PositionMarker';
import { CarCard } from '../car/CarCard';
import { useParkedCar } from '../car/carHooks';
import { createSquareBounds } from '../drawing/TrailCamera';
import { createGridPath } from '../drawing/trailPaths';
import { HistoryRow } from '../history/HistoryRow';
import { SourceChip } from '../SourceChip';
import { TitleBar } from '../TitleBar';
import { useTrackRecorder } from '../useTrackRecorder';

const PICTURE = { width: 640, height: 176 };
const GRID_BOUNDS = createSquareBounds(ZERO_PLANE_VECTOR, PICTURE.width / 2);
const GRID_SPACING = 52;
const PICTURE_FRAME = { x: -PICTURE.width / 2, y: -PICTURE.height / 2, ...PICTURE };

function PositionPicture(): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const { x, y, width, height } = PICTURE_FRAME;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg {...PICTURE} viewBox={`${x} ${y} ${width} ${height}`} style={styles.grid}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.4} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={0.9} stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Path
          d={createGridPath(GRID_BOUNDS, GRID_SPACING / 2)}
          stroke={colors.outlineVariant}
          strokeOpacity={0.4}
        />
        <Path d={createGridPath(GRID_BOUNDS, GRID_SPACING)} stroke={colors.outlineVariant} />
        <Rect {...PICTURE_FRAME} fill={`url(#${gradientId})`} />
        <Circle r={34} fill={colors.primary} fillOpacity={0.11} />
      </Svg>
      <PositionMarker />
    </View>
  );
}

function StartCard({ hasPicture }: { readonly hasPicture: boolean }): ReactElement {
  const track = useTrackRecorder();
  const { t } = useLocalization();
  return (
    <Card style={styles.card}>
      {hasPicture && <PositionPicture />}
      <View style={styles.content}>
        <AppText role="heading" variant="titleLarge" align="center">
          {t('track.ready.title')}
        </AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
          {t('track.ready.message')}
        </AppText>
        <Button
          icon="record-circle-outline"
          label={t('track.ready.start')}
          onPress={() => track.startTrack()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

function ImportCard(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="map-marker-path" tone="primary" />}
        title={t('track.ready.follow')}
        subtitle={t('track.ready.followDetail')}
        aria-label={t('track.ready.follow')}
        accessibilityHint={t('track.ready.followDetail')}
        hasChevron
        onPress={() => navigation.navigate('ImportTargets')}
      />
    </Card>
  );
}

function ExpectedSourceChip(): ReactElement {
  const { status, position } = usePositionState();
  const hasUsableFix =
    status === 'active' && position !== null && position.accuracyM < ANCHOR_ACCURACY_LIMIT_M;
  return hasUsableFix ? (
    <SourceChip source="gnss" accuracyM={position.accuracyM} />
  ) : (
    <SourceChip source="dr" accuracyM={null} />
  );
}

export function ReadyView(): ReactElement {
  const { t, formatter } = useLocalization();
  const isCompact = useIsCompactLayout();
  const car = useParkedCar();
  const tracks = useObservable(useRuntime().store.tracks);
  const history = useMemo(() => selectHistory(tracks), [tracks]);
  const count = history.length;
  return (
    <Screen>
      <TitleBar title={t('common.tabs.track')}>
        <ExpectedSourceChip />
      </TitleBar>
      <FlatList
        data={history}
        keyExtractor={({ id }) => id}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {car && <CarCard car={car} />}
            <BackgroundBanner />
            <StartCard hasPicture={!isCompact && car === undefined} />
            <ImportCard />
            <SectionHeader
              title={t('track.history.title')}
              detail={
                count === 0
                  ? undefined
                  : t('track.history.count', { count, value: formatter.formatNumber(count) })
              }
            />
          </View>
        }
        ListEmptyComponent={
          <Banner
            icon="history"
            title={t('track.history.emptyTitle')}
            message={t('track.history.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === count - 1}>
            <HistoryRow metadata={item} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.sheet },
  picture: {
    height: PICTURE.height,
    marginBottom: -42,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: { position: 'absolute' },
  content: { padding: 16, gap: 4 },
  button: { marginTop: 16 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  header: { gap: 12 },
});
