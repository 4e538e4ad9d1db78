export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

export interface OptionControlProps<Value> {
  readonly label: string;
  readonly value: Value;
  readonly options: readonly Option<NoInfer<Value>>[];
  readonly onChange: (value: NoInfer<Value>) => void;
}
