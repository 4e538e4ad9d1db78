import { type ReactElement, useState } from 'react';

import { TARGET_SORT_ORDERS } from '../../../store/targets';
import { IconButton } from '../../../ui/components/IconButton';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';

export function SortButton(): ReactElement {
  const { targetSortOrder } = useRuntime().store;
  const { t } = useLocalization();
  const sortOrder = useObservable(targetSortOrder);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="sort-variant"
        label={t('targets.sort.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('targets.sort.title')}
          options={TARGET_SORT_ORDERS.map((value) => ({
            value,
            label: t(`targets.sort.${value}`),
          }))}
          selectedValue={sortOrder}
          onSelect={targetSortOrder.setValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
