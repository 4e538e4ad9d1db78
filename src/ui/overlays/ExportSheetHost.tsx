import type { ReactElement } from 'react';

import { deliverFile, type DeliveryMethod, type ExportedFile } from '../../runtime/exportFile';
import { Button } from '../components/Button';
import { useFailureToast } from '../hooks/useFailureToast';
import { useLocalization } from '../hooks/useLocalization';
import { useObservable } from '../hooks/useObservable';
import { useRuntime } from '../hooks/useRuntime';
import { BottomSheet } from './BottomSheet';
import { dismissAndRun } from './overlayState';

function ExportSheet({ file }: { readonly file: ExportedFile }): ReactElement {
  const { feedback, pendingExport, services } = useRuntime();
  const { t, formatter } = useLocalization();
  const showFailure = useFailureToast();
  const closeSheet = (): void => pendingExport.setValue(null);

  async function runDelivery(method: DeliveryMethod): Promise<void> {
    if ((await deliverFile(services, file, method)) === 'saved') {
      feedback.showToast({ tone: 'success', message: t('common.export.saved') });
    }
  }

  function selectMethod(method: DeliveryMethod): void {
    dismissAndRun(closeSheet, () => void runDelivery(method).catch(showFailure));
  }

  return (
    <BottomSheet
      title={t('common.export.title')}
      subtitle={formatter.isolateText(file.name)}
      onDismiss={closeSheet}
    >
      <Button
        variant="tonal"
        icon="tray-arrow-down"
        label={t('common.export.save')}
        onPress={() => selectMethod('save')}
      />
      <Button
        icon="share-variant"
        label={t('common.export.share')}
        onPress={() => selectMethod('share')}
      />
    </BottomSheet>
  );
}

/** Offers to save or share the file of `exportFile`, over whichever screen is open. */
export function ExportSheetHost(): ReactElement | null {
  const file = useObservable(useRuntime().pendingExport);
  return file && <ExportSheet file={file} />;
}
