import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import { Banner } from '../../../ui/components/Banner';
import { useHasLoadingDelayElapsed } from '../../../ui/hooks/useHasLoadingDelayElapsed';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useCheckpoints } from '../CheckpointList';
import { listFinishedMarkers } from '../drawing/listMarkers';
import type { TrailScene } from '../drawing/TrailScene';
import { TrailView } from '../drawing/TrailView';
import { type LoadedTrack, loadTrack } from '../model/loadTrack';

type LoadResult = { readonly track: LoadedTrack } | { readonly cause: string };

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
  const [result, setResult] = useState<LoadResult | null>(null);
  const isLoading = result === null;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const controller = new AbortController();
    loadTrack(runtime, trackId, controller.signal).then(
      (track) => setResult({ track }),
      (error) => controller.signal.aborted || setResult({ cause: getErrorMessage(error) }),
    );
    return () => controller.abort();
  }, [isLoading, runtime, trackId]);

  if (result !== null && 'track' in result) {
    return <LoadedTrail track={result.track} />;
  }
  return (
    <View style={styles.placeholder}>
      {isLoading && isSlow && <Banner icon="pending" title={t('track.opening')} />}
      {!isLoading && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          title={t('track.history.unreadable')}
          message={result.cause}
          action={{ label: t('common.actions.retry'), onPress: () => setResult(null) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
