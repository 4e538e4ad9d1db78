import { type ReactElement, useState } from 'react';

import {
  type Collection,
  moveCollection,
  setCollectionVisibility,
} from '../../../store/collections';
import type { Target } from '../../../store/targets';
import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import type { MenuAction } from '../../../ui/overlays/ActionMenu';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { formatTargetCount } from '../formatTargetCount';
import { useExportActions } from '../useExportActions';
import { createVisibilityAction } from '../useTargetActions';
import { CollectionNameDialog } from './CollectionNameDialog';
import { CollectionTile } from './CollectionTile';
import { DeleteCollectionDialog } from './DeleteCollectionDialog';

interface CollectionRowProps {
  readonly collection: Collection;
  readonly targets: readonly Target[];
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** A tap opens the collection's actions. */
export function CollectionRow({
  collection,
  targets,
  isFirst,
  isLast,
}: CollectionRowProps): ReactElement {
  const { store } = useRuntime();
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const [overlay, setOverlay] = useState<'actions' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { id, name } = collection;
  const countText = formatTargetCount(targets.length, localization);
  const isHidden = targets.length > 0 && targets.every((target) => !target.showOnCompass);

  const exportActions = useExportActions(name, targets);
  const actions: (MenuAction | false)[] = [
    {
      icon: 'pencil-outline',
      label: t('common.actions.rename'),
      onPress: () => setOverlay('rename'),
    },
    !isFirst && {
      icon: 'arrow-up',
      label: t('targets.collections.moveUp'),
      onPress: () => moveCollection(store, id, -1),
    },
    !isLast && {
      icon: 'arrow-down',
      label: t('targets.collections.moveDown'),
      onPress: () => moveCollection(store, id, 1),
    },
    targets.length > 0 &&
      createVisibilityAction(!isHidden, () => setCollectionVisibility(store, id, isHidden), t),
    {
      icon: 'vector-polygon',
      label: t('survey.boundary.action'),
      onPress: () => navigation.navigate('Boundary', { collectionId: id }),
    },
    ...exportActions,
    {
      icon: 'trash-can-outline',
      label: t('common.actions.delete'),
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <ListRow
        leading={<CollectionTile targets={targets} />}
        title={name}
        subtitle={isHidden ? `${countText} · ${t('targets.list.hidden')}` : countText}
        trailing={<Icon name="dots-vertical" color="onSurfaceVariant" />}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet
          title={name}
          subtitle={countText}
          actions={actions.filter((action) => action !== false)}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'rename' && (
        <CollectionNameDialog
          currentName={name}
          onSubmit={(newName) => store.collections.updateEntity(id, { name: newName })}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteCollectionDialog
          collection={collection}
          targetCount={targets.length}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
