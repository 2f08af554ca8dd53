import type { IconName } from './Icon';

/** One choice in a chip field, select field, segmented control or radio group. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  dotColor?: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
