import { type ReactElement, useState } from 'react';

import {
  addCollection,
  collectionNameSchema,
  MAXIMUM_COLLECTION_NAME_LENGTH,
} from '../../../store/collections';
import { Button } from '../../../ui/components/Button';
import { SelectField } from '../../../ui/forms/SelectField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { dismissAndRun } from '../../../ui/overlays/dismissAndRun';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';

interface CollectionFieldProps {
  readonly collectionId: string | null;
  readonly onChange: (collectionId: string | null) => void;
}

export function CollectionField({ collectionId, onChange }: CollectionFieldProps): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const collections = useObservable(store.collections);
  const [overlay, setOverlay] = useState<'options' | 'newCollection' | null>(null);
  const noCollectionOption = { value: null, label: t('targets.noCollection') };
  const collectionOptions = [...collections]
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map(({ id, name }) => ({ value: id, label: name }));
  const selectedOption =
    collectionOptions.find(({ value }) => value === collectionId) ?? noCollectionOption;
  return (
    <>
      <SelectField
        label={t('targets.form.collection')}
        value={selectedOption.label}
        onPress={() => setOverlay('options')}
      />
      {overlay === 'options' && (
        <OptionSheet
          title={t('targets.form.collection')}
          options={[noCollectionOption, ...collectionOptions]}
          selectedValue={selectedOption.value}
          onSelect={onChange}
          onDismiss={() => setOverlay(null)}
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
      )}
      {overlay === 'newCollection' && (
        <TextPromptDialog
          title={t('targets.form.newCollection')}
          label={t('common.name')}
          initialText=""
          characterLimit={MAXIMUM_COLLECTION_NAME_LENGTH}
          schema={collectionNameSchema}
          onSubmit={(name) => onChange(addCollection(store, name).id)}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </>
  );
}
