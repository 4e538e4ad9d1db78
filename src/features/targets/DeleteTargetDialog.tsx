import type { ReactElement } from 'react';

import type { Target } from '../../store/targets';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';

interface DeleteTargetDialogProps {
  readonly target: Target;
  readonly onDismiss: () => void;
}

export function DeleteTargetDialog({ target, onDismiss }: DeleteTargetDialogProps): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={t('targets.remove.title')}
      message={t('targets.remove.message', { name: target.name })}
      confirmLabel={t('common.actions.delete')}
      isDestructive
      onConfirm={() => store.targets.deleteEntity(target.id)}
      onDismiss={onDismiss}
    />
  );
}
