import type { ReactElement } from 'react';

import { collectionNameSchema, MAXIMUM_COLLECTION_NAME_LENGTH } from '../../../store/collections';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';

interface CollectionNameDialogProps {
  /** Omitted for a new collection. */
  readonly currentName?: string;
  readonly onSubmit: (name: string) => void;
  readonly onDismiss: () => void;
}

export function CollectionNameDialog({
  currentName,
  ...handlers
}: CollectionNameDialogProps): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();

  // Imports and backup merges identify a collection by its name, in any letter case.
  function findConflict(name: string): string | undefined {
    const isDuplicate = store.collections
      .getValue()
      .some(
        (other) => other.name !== currentName && other.name.toLowerCase() === name.toLowerCase(),
      );
    return isDuplicate ? t('targets.collections.duplicateName') : undefined;
  }

  return (
    <TextPromptDialog
      {...handlers}
      title={t(currentName === undefined ? 'targets.form.newCollection' : 'common.actions.rename')}
      label={t('common.name')}
      initialText={currentName ?? ''}
      characterLimit={MAXIMUM_COLLECTION_NAME_LENGTH}
      schema={collectionNameSchema}
      findConflict={findConflict}
    />
  );
}
