import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import type { TaskContext } from '../../../runtime/Task';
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
import { type LoadedTrack, loadTrack } from '../model/loadTrack';

function LoadedTrail({
  track: { metadata, trail, simplifier },
}: {
  readonly track: LoadedTrack;
}): ReactElement {
  const localization = useLocalization();
  const checkpoints = useCheckpoints(metadata.id);
  const scene: TrailScene = {
    simplifier,
    state: metadata.estimatorState,
    markers: listFinishedMarkers({ trail, checkpoints, localization }),
    userPosition: null,
    route: null,
  };
  return <TrailView scene={scene} headingDeg={null} floorChange={null} />;
}

/** Loads and draws the points of a finished track. */
export function SavedTrail({ trackId }: { readonly trackId: string }): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const isSlow = useHasLoadingDelayElapsed();
  const [cause, setCause] = useState<string | null>(null);
  const hasFailed = cause !== null;
  const task = useCallback(
    ({ signal }: TaskContext) => loadTrack(runtime, trackId, signal),
    [runtime, trackId],
  );
  const { result } = useTask(hasFailed ? null : task, (error) => setCause(getErrorMessage(error)));

  if (result !== null) {
    return <LoadedTrail track={result} />;
  }
  return (
    <View style={styles.placeholder}>
      {!hasFailed && isSlow && <Banner icon="pending" title={t('track.opening')} />}
      {hasFailed && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          title={t('track.history.unreadable')}
          details={cause}
          action={{ label: t('common.actions.retry'), onPress: () => setCause(null) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
