import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { SelectionProps } from '../components/Option';
import { RadioRow } from '../components/RadioRow';
import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<Value> extends SelectionProps<Value>, PropsWithChildren {
  readonly title: string;
  /** Called once the sheet has slid out. `onSelect` runs before that, so it must open no overlay. */
  readonly onDismiss: () => void;
}

/** A sheet of radio options. `children` follow the options. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onDismiss,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      {(closeSheet) => (
        <>
          <View role="radiogroup">
            {options.map(({ value, label, description }) => (
              <RadioRow
                key={String(value)}
                title={label}
                subtitle={description}
                isSelected={value === selectedValue}
                onPress={() => {
                  onSelect(value);
                  closeSheet();
                }}
              />
            ))}
          </View>
          {children}
        </>
      )}
    </BottomSheet>
  );
}
