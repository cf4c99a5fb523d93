export type Option<Value> = Readonly<{
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  description?: string;
}>;

/** The props of every control that selects one of several options. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
};

export function findSelectedOption<Value>({
  options,
  selectedValue,
}: ChoiceProps<Value>): Option<Value> | undefined {
  return options.find((option) => option.value === selectedValue);
}
