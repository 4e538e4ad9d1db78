import { type ReactElement, useState } from 'react';

import {
  MAXIMUM_MEASUREMENT_NAME_LENGTH,
  type Measurement,
  measurementNameSchema,
} from '../../../store/measurements';
import { IconButton } from '../../../ui/components/IconButton';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';

/** The Rename and Delete buttons of the app bar, with their dialogs. */
export function MeasurementActions({
  measurement: { id, name },
}: {
  readonly measurement: Measurement;
}): ReactElement {
  const { store, feedback } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);

  function deleteMeasurement(): void {
    navigation.goBack();
    store.measurements.deleteEntity(id);
    feedback.confirmSave({ message: t('measure.detail.deleted') });
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.actions.rename')}
        onPress={() => setOpenDialog('rename')}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common.actions.delete')}
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog === 'rename' && (
        <TextPromptDialog
          title={t('common.actions.rename')}
          label={t('common.name')}
          initialText={name}
          characterLimit={MAXIMUM_MEASUREMENT_NAME_LENGTH}
          schema={measurementNameSchema}
          onSubmit={(newName) => store.measurements.updateEntity(id, { name: newName })}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('measure.detail.deleteTitle', { name })}
          message={t('measure.detail.deleteMessage')}
          confirmLabel={t('common.actions.delete')}
          isDestructive
          onConfirm={deleteMeasurement}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
