import type { ReactElement } from 'react';

import { deleteTrack, type TrackMetadata } from '../../../store/tracks';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { exportTrack } from '../model/exportTrack';
import { TrackMenu } from '../TrackMenu';

export function TrackActions({ metadata }: { readonly metadata: TrackMetadata }): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();
  const { feedback, store } = runtime;

  async function shareTrack(): Promise<void> {
    if (!(await exportTrack(runtime, metadata.id))) {
      feedback.showToast({ tone: 'warning', message: t('track.history.noCoordinates') });
    }
  }

  function deleteAndLeave(): void {
    navigation.goBack();
    deleteTrack(store, metadata.id);
  }

  return (
    <TrackMenu
      subject="history"
      name={metadata.name}
      otherActions={[
        {
          icon: 'vector-polygon',
          label: t('survey.boundary.action'),
          onPress: () => navigation.navigate('Boundary', { trackId: metadata.id }),
        },
        {
          icon: 'tray-arrow-up',
          label: t('track.actions.export'),
          onPress: () => void shareTrack().catch(showFailure),
        },
      ]}
      onRename={(name) => store.tracks.updateEntity(metadata.id, { name })}
      onDelete={deleteAndLeave}
    />
  );
}
