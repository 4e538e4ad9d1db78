import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { RouteDirection } from '../../../core/track/guidance/planRoute';
import type { TrackMetadata } from '../../../store/tracks';
import type { Action } from '../../../ui/components/Action';
import { Banner } from '../../../ui/components/Banner';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useEntity } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import { type StackScreenProps, useAppNavigation } from '../../../ui/navigation/routes';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { ExpandButton } from '../../map/canvas/ExpandButton';
import { CheckpointList, useCheckpoints } from '../CheckpointList';
import { ElevationCard } from '../hike/ElevationCard';
import { useElevation } from '../hike/useElevation';
import { isHike } from '../model/hike';
import type { ElevationRequest } from '../model/loadElevation';
import { BackdropControl, FloorHeightRow } from '../trackOptions';
import { useTrackPhase, useTrackRecorder } from '../useTrackRecorder';
import { DownloadRouteRow } from './DownloadRouteRow';
import { SavedTrail, useSavedTrack } from './SavedTrail';
import { TrackActions } from './TrackActions';
import { TrackSummary } from './TrackSummary';

const DRAWING_HEIGHT_FRACTION = 0.36;

function GuidanceButtons({ metadata }: { readonly metadata: TrackMetadata }): ReactElement {
  const track = useTrackRecorder();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const phase = useTrackPhase();
  if (phase !== 'inactive') {
    return <Banner icon="record-circle-outline" title={t('track.history.busy')} />;
  }

  function followTrack(direction: RouteDirection): void {
    track.followTrack(metadata.id, direction);
    navigation.popTo('Tabs', { screen: 'Track' });
  }

  if (metadata.parking) {
    return (
      <Button icon="car" label={t('track.car.return')} onPress={() => followTrack('to_start')} />
    );
  }
  const forward: Action = {
    icon: 'navigation',
    label: t('track.actions.follow'),
    onPress: () => followTrack('to_end'),
  };
  const backward: Action = {
    icon: metadata.isImported ? 'swap-vertical' : 'arrow-u-left-top',
    label: t(metadata.isImported ? 'track.actions.reverse' : 'track.actions.return'),
    onPress: () => followTrack('to_start'),
  };
  return (
    <ButtonRow>
      <Button variant="tonal" {...(metadata.isImported ? backward : forward)} />
      <Button {...(metadata.isImported ? forward : backward)} />
    </ButtonRow>
  );
}

function RecordingFacts({ metadata }: { readonly metadata: TrackMetadata }): ReactElement {
  const { tracks } = useRuntime().store;
  const { t, formatter } = useLocalization();
  const { id, estimatorState, isImported, durationMs } = metadata;
  return (
    <ListGroup>
      <ReadingRow
        label={t(
          isImported && durationMs === 0 ? 'track.history.imported' : 'track.history.recorded',
        )}
        value={formatter.formatDayAndTime(Date.parse(metadata.startedAt))}
      />
      {isImported && durationMs > 0 && (
        <ReadingRow
          label={t('track.readings.duration')}
          value={formatter.formatDuration(durationMs)}
        />
      )}
      {!isImported && (
        <ReadingRow
          label={t('track.readings.steps')}
          value={formatter.formatNumber(metadata.steps)}
        />
      )}
      {estimatorState.altimeter !== null && (
        <FloorHeightRow
          floorHeightM={estimatorState.floorHeightM}
          onChange={(floorHeightM) =>
            tracks.updateEntity(id, { estimatorState: { ...estimatorState, floorHeightM } })
          }
        />
      )}
    </ListGroup>
  );
}

function TrackDetails({ metadata }: { readonly metadata: TrackMetadata }): ReactElement {
  const { height } = useWindowDimensions();
  const navigation = useAppNavigation();
  const { id, distanceM, estimatorState } = metadata;
  const savedTrack = useSavedTrack(id);
  const checkpoints = useCheckpoints(id);
  const { track, failureCause } = savedTrack;
  const hasProfile = isHike(metadata, distanceM) && failureCause === null;
  const elevationRequest = useMemo(
    (): ElevationRequest | null =>
      hasProfile && track !== null
        ? { trail: track.trail, state: track.metadata.estimatorState, gapPolicy: 'skip_gaps' }
        : null,
    [hasProfile, track],
  );
  const elevation = useElevation(elevationRequest);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.details}
    >
      <Card
        fill="background"
        style={[styles.drawing, { minHeight: height * DRAWING_HEIGHT_FRACTION }]}
      >
        <SavedTrail {...savedTrack} metadata={metadata} isStatic />
        {track && <ExpandButton onPress={() => navigation.navigate('TrackMap', { trackId: id })} />}
      </Card>
      <TrackSummary metadata={metadata} ascentM={elevation?.profile?.ascentM ?? null} />
      {hasProfile && <ElevationCard elevation={elevation} checkpoints={checkpoints} />}
      {track && <DownloadRouteRow name={metadata.name} track={track} />}
      <CheckpointList trackId={id} />
      <RecordingFacts metadata={metadata} />
      <BackdropControl hasCoordinates={estimatorState.origin !== null} />
    </ScrollView>
  );
}

export function TrackDetailScreen({ route }: StackScreenProps<'TrackDetail'>): ReactElement {
  const metadata = useEntity(useRuntime().store.tracks, route.params.trackId);
  if (metadata === undefined) {
    return (
      <Screen>
        <AppBar />
      </Screen>
    );
  }
  return (
    <Screen footer={<GuidanceButtons metadata={metadata} />}>
      <AppBar title={metadata.name}>
        <TrackActions metadata={metadata} />
      </AppBar>
      <TrackDetails key={metadata.id} metadata={metadata} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8, gap: 12 },
  drawing: { borderWidth: 1 },
});
