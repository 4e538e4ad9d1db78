import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RouteDirection } from '../../../core/track/guidance/planRoute';
import type { TrackMetadata } from '../../../store/tracks';
import type { Action } from '../../../ui/components/Action';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { ListGroup } from '../../../ui/components/ListGroup';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useEntity } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import { type StackScreenProps, useAppNavigation } from '../../../ui/navigation/routes';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { CheckpointList } from '../CheckpointList';
import { BackdropControl, FloorHeightRow } from '../trackOptions';
import { TrackReadings } from '../TrackReadings';
import { useTrackPhase, useTrackRecorder } from '../useTrackRecorder';
import { DownloadRouteRow } from './DownloadRouteRow';
import { SavedTrail } from './SavedTrail';
import { TrackActions } from './TrackActions';

const DRAWING_HEIGHT_FRACTION = 0.46;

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

  const forward: Action = {
    icon: 'navigation-variant-outline',
    label: t('track.actions.follow'),
    onPress: () => followTrack('to_end'),
  };
  const backward: Action = {
    icon: 'arrow-u-left-top',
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

export function TrackDetailScreen({ route }: StackScreenProps<'TrackDetail'>): ReactElement {
  const { tracks } = useRuntime().store;
  const { formatter } = useLocalization();
  const { height } = useWindowDimensions();
  const metadata = useEntity(tracks, route.params.trackId);
  if (metadata === undefined) {
    return (
      <Screen>
        <AppBar />
      </Screen>
    );
  }
  const { id, estimatorState, durationMs } = metadata;
  return (
    <Screen footer={<GuidanceButtons metadata={metadata} />}>
      <AppBar title={metadata.name}>
        <TrackActions metadata={metadata} />
      </AppBar>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <View style={{ minHeight: height * DRAWING_HEIGHT_FRACTION }}>
          <SavedTrail trackId={id} />
        </View>
        <View style={styles.details}>
          <Card style={styles.summary}>
            <AppText variant="titleMedium" style={styles.date}>
              {formatter.formatDayAndTime(Date.parse(metadata.startedAt))}
            </AppText>
            <TrackReadings
              distanceM={metadata.distanceM}
              stepCount={metadata.isImported ? null : metadata.steps}
              durationMs={durationMs > 0 ? durationMs : null}
            />
          </Card>
          <DownloadRouteRow metadata={metadata} />
          <BackdropControl hasCoordinates={estimatorState.origin !== null} />
          <CheckpointList trackId={id} />
          {estimatorState.altimeter !== null && (
            <ListGroup>
              <FloorHeightRow
                floorHeightM={estimatorState.floorHeightM}
                onChange={(floorHeightM) =>
                  tracks.updateEntity(id, { estimatorState: { ...estimatorState, floorHeightM } })
                }
              />
            </ListGroup>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8, gap: 12 },
  summary: { paddingHorizontal: 8, paddingVertical: 14, gap: 8 },
  date: { paddingHorizontal: 8 },
});
