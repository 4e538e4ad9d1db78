import { type ReactElement, useState } from 'react';

import type { Measurement } from '../../../store/measurements';
import { IconButton } from '../../../ui/components/IconButton';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';

export function RemovePhotoButton({
  measurement,
}: {
  readonly measurement: Measurement;
}): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);

  function removePhoto(): void {
    runtime.store.measurements.updateEntity(measurement.id, { photoUri: null, photoCamera: null });
  }

  return (
    <>
      <IconButton
        variant="tonal"
        icon="image-remove-outline"
        label={t('measure.photo.remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="image-off-outline"
          title={t('measure.photo.removeTitle')}
          message={t('measure.photo.removeMessage')}
          confirmLabel={t('measure.photo.remove')}
          isDestructive
          onConfirm={removePhoto}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
