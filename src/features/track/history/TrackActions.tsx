import { type ReactElement, useState } from 'react';

import {
  deleteTrack,
  MAXIMUM_TRACK_NAME_LENGTH,
  type TrackMetadata,
  trackNameSchema,
} from '../../../store/tracks';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { OverflowMenu } from '../../../ui/overlays/ActionMenu';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';
import { exportTrack } from '../model/exportTrack';

export function TrackActions({ metadata }: { readonly metadata: TrackMetadata }): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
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
    <>
      <OverflowMenu
        actions={[
          {
            icon: 'pencil-outline',
            label: t('common.actions.rename'),
            onPress: () => setDialog('rename'),
          },
          {
            icon: 'vector-polygon',
            label: t('gnss.boundary.action'),
            onPress: () => navigation.navigate('Boundary', { trackId: metadata.id }),
          },
          {
            icon: 'tray-arrow-up',
            label: t('track.actions.export'),
            onPress: () => void shareTrack().catch(showFailure),
          },
          {
            icon: 'trash-can-outline',
            label: t('common.actions.delete'),
            isDestructive: true,
            onPress: () => setDialog('delete'),
          },
        ]}
      />
      {dialog === 'rename' && (
        <TextPromptDialog
          title={t('track.history.renameTitle')}
          label={t('common.name')}
          initialText={metadata.name}
          schema={trackNameSchema}
          characterLimit={MAXIMUM_TRACK_NAME_LENGTH}
          onSubmit={(name) => store.tracks.updateEntity(metadata.id, { name })}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={t('track.history.deleteTitle', { name: metadata.name })}
          message={t('track.history.deleteMessage')}
          confirmLabel={t('common.actions.delete')}
          onConfirm={deleteAndLeave}
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}
