import { type ReactElement, useCallback, useState } from 'react';

import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import type { TaskContext } from '../../../runtime/Task';
import { Banner } from '../../../ui/components/Banner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useEntity } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useTask } from '../../../ui/hooks/useTask';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { measureTrackBoundary } from '../model/measureTrackBoundary';
import { BoundaryView, SaveBoundaryButton } from './BoundaryView';
import { CollectionBoundary } from './CollectionBoundary';

function WalkedBoundary({ trackId }: { readonly trackId: string }): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const name = useEntity(runtime.store.tracks, trackId)?.name ?? '';
  const [cause, setCause] = useState<string | null>(null);
  const task = useCallback(
    ({ signal }: TaskContext) => measureTrackBoundary(runtime, trackId, signal),
    [runtime, trackId],
  );
  const { result } = useTask(task, (error) => setCause(getErrorMessage(error)));

  function renderBanner(): ReactElement {
    if (cause !== null) {
      return (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t('track.history.unreadable')}
          details={cause}
        />
      );
    }
    return result === null ? (
      <Banner icon="pending" title={t('track.opening')} />
    ) : (
      <Banner
        tone="warning"
        icon="map-marker-off-outline"
        title={t('survey.boundary.noCoordinates')}
      />
    );
  }

  return (
    <Screen>
      <AppBar title={name}>
        <SaveBoundaryButton
          name={name}
          boundary={result?.boundary ?? null}
          accuracyM={result?.accuracyM ?? null}
        />
      </AppBar>
      {result?.boundary ? (
        <BoundaryView boundary={result.boundary} source="track" accuracyM={result.accuracyM} />
      ) : (
        <ScreenContent>{renderBanner()}</ScreenContent>
      )}
    </Screen>
  );
}

/** The area and the perimeter that a collection's points or a track enclose. */
export function BoundaryScreen({ route: { params } }: StackScreenProps<'Boundary'>): ReactElement {
  return 'trackId' in params ? (
    <WalkedBoundary trackId={params.trackId} />
  ) : (
    <CollectionBoundary collectionId={params.collectionId} />
  );
}
