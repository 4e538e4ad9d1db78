import type { ReactElement } from 'react';

import { collectionNameSchema, MAXIMUM_COLLECTION_NAME_LENGTH } from '../../../store/collections';
import { useLocalization } from '../../../ui/hooks/useLocalization';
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
  const { t } = useLocalization();
  return (
    <TextPromptDialog
      {...handlers}
      title={t(currentName === undefined ? 'targets.form.newCollection' : 'common.actions.rename')}
      label={t('common.name')}
      initialText={currentName ?? ''}
      characterLimit={MAXIMUM_COLLECTION_NAME_LENGTH}
      schema={collectionNameSchema}
    />
  );
}
