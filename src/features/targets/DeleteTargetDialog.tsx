import type { ReactElement } from 'react';

import type { Target } from '../../store/targets';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';

interface DeleteTargetDialogProps {
  readonly target: Target;
  /** Called just before the deletion, so that the screens which show the target can close. */
  readonly onConfirm?: () => void;
  readonly onDismiss: () => void;
}

export function DeleteTargetDialog({
  target,
  onConfirm,
  onDismiss,
}: DeleteTargetDialogProps): ReactElement {
  const { feedback, store } = useRuntime();
  const { t } = useLocalization();

  function deleteTarget(): void {
    onConfirm?.();
    store.targets.deleteEntity(target.id);
    feedback.confirmSave({ message: t('targets.remove.done', { name: target.name }) });
  }

  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={t('targets.remove.title')}
      message={t('targets.remove.message', { name: target.name })}
      confirmLabel={t('common.actions.delete')}
      isDestructive
      onConfirm={deleteTarget}
      onDismiss={onDismiss}
    />
  );
}
