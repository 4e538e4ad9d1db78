import { type ReactElement, useState } from 'react';

import type { Measurement } from '../../../store/measurements';
import { Button } from '../../../ui/components/Button';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { attachPickedPhoto } from './attachPickedPhoto';

/** Adds a photo to a measurement that has none, and otherwise removes it. */
export function PhotoButton({ measurement }: { readonly measurement: Measurement }): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function removePhoto(): void {
    runtime.store.measurements.updateEntity(measurement.id, { photoUri: null, photoCamera: null });
  }

  if (measurement.photoUri === null) {
    return (
      <Button
        variant="tonal"
        icon="image-plus-outline"
        label={t('measure.photo.add')}
        onPress={() => void attachPickedPhoto(runtime, measurement.id).catch(showFailure)}
      />
    );
  }
  return (
    <>
      <Button
        variant="tonal"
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
