import type { ReactElement } from 'react';

import type { Target } from '../../store/targets';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';

interface RemoveTargetDialogProps {
  readonly target: Target;
  readonly onDismiss: () => void;
}

export function RemoveTargetDialog({ target, onDismiss }: RemoveTargetDialogProps): ReactElement {
  const { feedback, store } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();

  function removeTarget(): void {
    // The previous screen can be the detail of this target.
    navigation.popToTop();
    store.targets.deleteEntity(target.id);
    feedback.showToast({ message: t('navigate.remove.done', { name: target.name }) });
  }

  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      title={t('navigate.remove.title', { name: target.name })}
      message={t('navigate.remove.message')}
      confirmLabel={t('navigate.remove.confirm')}
      onConfirm={removeTarget}
      onDismiss={onDismiss}
    />
  );
}
