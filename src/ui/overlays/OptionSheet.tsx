import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { SelectionProps } from '../components/Option';
import { RadioRow } from '../components/RadioRow';
import { BottomSheet } from './BottomSheet';
import { dismissAndRun } from './overlayState';

interface OptionSheetProps<Value> extends SelectionProps<Value>, PropsWithChildren {
  readonly title: string;
  /** Called whenever the sheet closes, also just before `onSelect`. */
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
      <View role="radiogroup">
        {options.map(({ value, label, description }) => (
          <RadioRow
            key={String(value)}
            title={label}
            subtitle={description}
            isSelected={value === selectedValue}
            onPress={() => dismissAndRun(onDismiss, () => onSelect(value))}
          />
        ))}
      </View>
      {children}
    </BottomSheet>
  );
}
