import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../core/errors/getErrorMessage';
import { ListRow } from '../../ui/components/ListRow';
import { Spinner } from '../../ui/components/progressIndicators';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useNavigationLock } from '../../ui/navigation/useNavigationLock';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';
import { formatEntityCounts } from '../backup/formatEntityCounts';

export function DeleteAllRow(): ReactElement {
  const { dataDeletion, feedback, store } = useRuntime();
  const localization = useLocalization();
  const { t } = localization;
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [failureCause, setFailureCause] = useState<string | null>(null);
  useNavigationLock(isDeleting);

  async function deleteData(): Promise<void> {
    setIsDeleting(true);
    try {
      await dataDeletion.deleteAllData();
      const isWritable = store.writeError.getValue() === null;
      feedback.showToast({
        message: t(isWritable ? 'settings.deleteAll.done' : 'settings.deleteAll.doneButFull'),
      });
    } catch (error) {
      setFailureCause(getErrorMessage(error));
    }
    setIsDeleting(false);
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t('settings.deleteAll.title')}
        trailing={isDeleting && <Spinner />}
        onPress={isDeleting ? undefined : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={t('settings.deleteAll.question')}
          message={t('settings.deleteAll.message', formatEntityCounts(store, localization))}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={deleteData}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      {failureCause !== null && (
        <ConfirmDialog
          isDestructive
          icon="alert-circle-outline"
          title={t('settings.deleteAll.failed')}
          message={t('settings.deleteAll.failedMessage')}
          details={failureCause}
          confirmLabel={t('common.actions.retry')}
          onConfirm={deleteData}
          onDismiss={() => setFailureCause(null)}
        />
      )}
    </>
  );
}
