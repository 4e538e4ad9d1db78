import { type ReactElement, useState } from 'react';

import { findOrAddCollection, sortCollections } from '../../../store/collections';
import { Button } from '../../../ui/components/Button';
import type { Option } from '../../../ui/components/Option';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import { CollectionNameDialog } from './CollectionNameDialog';

export interface CollectionSelectionProps {
  /** Null for no collection. */
  readonly collectionId: string | null;
  /** Comes before the collections. Its value must not be a valid ID. */
  readonly extraOption?: Option<string>;
  readonly onChange: (collectionId: string | null) => void;
}

export function useCollectionOptions(extraOption?: Option<string>): Option<string | null>[] {
  const { t } = useLocalization();
  const collections = useObservable(useRuntime().store.collections);
  return [
    ...(extraOption ? [extraOption] : []),
    { value: null, label: t('targets.noCollection') },
    ...sortCollections(collections).map(({ id, name }) => ({ value: id, label: name })),
  ];
}

/** A sheet that chooses or creates a collection. It is visible while mounted. */
export function CollectionPicker({
  collectionId,
  extraOption,
  onChange,
  onDismiss,
}: CollectionSelectionProps & { readonly onDismiss: () => void }): ReactElement | null {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const options = useCollectionOptions(extraOption);
  const [overlay, setOverlay] = useState<'options' | 'newCollection' | null>('options');

  if (overlay === 'newCollection') {
    return (
      <CollectionNameDialog
        onSubmit={(name) => onChange(findOrAddCollection(store, name).id)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    overlay && (
      <OptionSheet
        title={t('targets.form.collection')}
        options={options}
        selectedValue={collectionId}
        onSelect={onChange}
        onDismiss={onDismiss}
      >
        <Button
          variant="tonal"
          icon="folder-plus-outline"
          label={t('targets.form.newCollection')}
          onPress={() =>
            dismissAndRun(
              () => setOverlay(null),
              () => setOverlay('newCollection'),
            )
          }
        />
      </OptionSheet>
    )
  );
}
