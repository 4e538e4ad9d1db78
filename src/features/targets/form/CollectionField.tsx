import { type ReactElement, useState } from 'react';

import { SelectField } from '../../../ui/forms/SelectField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import {
  CollectionPicker,
  type CollectionSelectionProps,
  useCollectionOptions,
} from '../collections/CollectionPicker';

export function CollectionField(props: CollectionSelectionProps): ReactElement {
  const { t } = useLocalization();
  const options = useCollectionOptions(props.extraOption);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === props.collectionId);
  return (
    <>
      <SelectField
        label={t('targets.form.collection')}
        value={selectedOption?.label ?? t('targets.noCollection')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CollectionPicker {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
