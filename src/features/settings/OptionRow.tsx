import { type ReactElement, useState } from 'react';

import type { IconName } from '../../ui/components/Icon';
import { ListRow } from '../../ui/components/ListRow';
import type { SelectionProps } from '../../ui/components/Option';
import { OptionSheet } from '../../ui/overlays/OptionSheet';

interface OptionRowProps<Value> extends SelectionProps<Value> {
  readonly icon: IconName;
  readonly title: string;
  /** Defaults to the label of the selected option. */
  readonly valueText?: string;
}

/** A setting's row, which opens a sheet with its options. */
export function OptionRow<Value>({
  icon,
  title,
  valueText,
  ...selection
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find(({ value }) => value === selection.selectedValue);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={valueText ?? selectedOption?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selection} title={title} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
