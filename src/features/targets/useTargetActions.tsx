import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';

import {
  MAXIMUM_TARGET_NAME_LENGTH,
  type Target,
  targetNameSchema,
  updateTarget,
} from '../../store/targets';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import type { MenuAction } from '../../ui/overlays/ActionMenu';
import { TextPromptDialog } from '../../ui/overlays/TextPromptDialog';
import { CollectionPicker } from './collections/CollectionPicker';
import { DeleteTargetDialog } from './DeleteTargetDialog';
import { useWatchToggle } from './useWatchToggle';

interface OpenDialog {
  readonly kind: 'rename' | 'move' | 'delete';
  readonly target: Target;
}

interface TargetActions {
  readonly listActions: (target: Target) => MenuAction[];
  /** The dialog that an action has opened. The caller renders it. */
  readonly dialog: ReactElement | null;
}

export function createVisibilityAction(
  isShown: boolean,
  onPress: () => void,
  t: TFunction,
): MenuAction {
  return isShown
    ? { icon: 'eye-off-outline', label: t('targets.actions.hide'), onPress }
    : { icon: 'eye-outline', label: t('targets.actions.show'), onPress };
}

function TargetDialog({
  kind,
  target,
  onDismiss,
}: OpenDialog & { readonly onDismiss: () => void }): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  switch (kind) {
    case 'rename':
      return (
        <TextPromptDialog
          title={t('common.actions.rename')}
          label={t('common.name')}
          initialText={target.name}
          characterLimit={MAXIMUM_TARGET_NAME_LENGTH}
          schema={targetNameSchema}
          onSubmit={(name) => updateTarget(store, target.id, { name })}
          onDismiss={onDismiss}
        />
      );
    case 'move':
      return (
        <CollectionPicker
          collectionId={target.collectionId}
          onChange={(collectionId) => updateTarget(store, target.id, { collectionId })}
          onDismiss={onDismiss}
        />
      );
    case 'delete':
      return <DeleteTargetDialog target={target} onDismiss={onDismiss} />;
  }
}

/** The menu that the list and Target detail share. */
export function useTargetActions(): TargetActions {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const toggleWatch = useWatchToggle();
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);

  function listActions(target: Target): MenuAction[] {
    const toggleVisibility = (): void =>
      updateTarget(store, target.id, { showOnCompass: !target.showOnCompass });
    return [
      {
        icon: 'pencil-outline',
        label: t('common.actions.rename'),
        onPress: () => setOpenDialog({ kind: 'rename', target }),
      },
      {
        icon: 'folder-move-outline',
        label: t('targets.actions.move'),
        onPress: () => setOpenDialog({ kind: 'move', target }),
      },
      {
        icon: 'angle-acute',
        label: t('targets.projection.action'),
        onPress: () =>
          navigation.navigate('AddTarget', { tab: 'projection', originTargetId: target.id }),
      },
      {
        icon: target.showOnWatch ? 'watch-export' : 'watch',
        label: t(target.showOnWatch ? 'watch.actions.remove' : 'watch.actions.send'),
        onPress: () => toggleWatch(target),
      },
      {
        icon: 'bullseye',
        label: t('survey.stakeOut.action'),
        onPress: () => navigation.navigate('StakeOut', { targetId: target.id }),
      },
      createVisibilityAction(target.showOnCompass, toggleVisibility, t),
      {
        icon: 'trash-can-outline',
        label: t('common.actions.delete'),
        isDestructive: true,
        onPress: () => setOpenDialog({ kind: 'delete', target }),
      },
    ];
  }

  return {
    listActions,
    dialog: openDialog && <TargetDialog {...openDialog} onDismiss={() => setOpenDialog(null)} />,
  };
}
