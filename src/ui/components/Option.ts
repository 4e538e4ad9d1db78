import type { IconName } from './Icon';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  readonly options: readonly Option<Value>[];
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
}
