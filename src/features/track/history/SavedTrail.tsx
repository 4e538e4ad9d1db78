import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import type { TaskContext } from '../../../runtime/Task';
import type { TrackMetadata } from '../../../store/tracks';
import { Banner } from '../../../ui/components/Banner';
import { useHasLoadingDelayElapsed } from '../../../ui/hooks/useHasLoadingDelayElapsed';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useTask } from '../../../ui/hooks/useTask';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useCheckpoints } from '../CheckpointList';
import { listFinishedMarkers } from '../drawing/listMarkers';
import type { TrailScene } from '../drawing/TrailScene';
import { TrailView } from '../drawing/TrailView';
import { isHike } from '../model/hike';
import { type LoadedTrack, loadTrack } from '../model/loadTrack';

interface SavedTrackState {
  /** Null while it loads, and after a failure. */
  readonly track: LoadedTrack | null;
  readonly failureCause: string | null;
  readonly retryLoading: () => void;
}

export function useSavedTrack(trackId: string): SavedTrackState {
  const runtime = useRuntime();
  const [failureCause, setFailureCause] = useState<string | null>(null);
  const task = useCallback(
    ({ signal }: TaskContext) => loadTrack(runtime, trackId, signal),
    [runtime, trackId],
  );
  const { result } = useTask(failureCause === null ? task : null, (error) =>
    setFailureCause(getErrorMessage(error)),
  );
  return { track: result, failureCause, retryLoading: () => setFailureCause(null) };
}

interface SavedTrailProps extends SavedTrackState {
  /** Unlike `track.metadata`, it follows changes such as a new name. */
  readonly metadata: TrackMetadata;
  readonly isStatic?: boolean;
}

/** Draws the points of a finished track. */
export function SavedTrail({
  metadata,
  track,
  failureCause,
  retryLoading,
  isStatic,
}: SavedTrailProps): ReactElement {
  const localization = useLocalization();
  const checkpoints = useCheckpoints(metadata.id);
  const isSlow = useHasLoadingDelayElapsed();
  const { t } = localization;
  if (track !== null) {
    const scene: TrailScene = {
      simplifier: track.simplifier,
      state: metadata.estimatorState,
      markers: listFinishedMarkers({ trail: track.trail, metadata, checkpoints, localization }),
      userPosition: null,
      route: null,
      isOutdoorRoute: isHike(metadata, metadata.distanceM),
      isOverview: true,
    };
    return (
      <TrailView
        scene={scene}
        headingDeg={null}
        floorChange={null}
        isStatic={isStatic}
        hasLegend={!metadata.isImported && !isStatic}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      {failureCause === null && isSlow && <Banner icon="pending" title={t('track.opening')} />}
      {failureCause !== null && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          title={t('track.history.unreadable')}
          details={failureCause}
          action={{ label: t('common.actions.retry'), onPress: retryLoading }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
