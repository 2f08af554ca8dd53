import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { ChoiceProps, Option } from './option';
import { Row } from './Stack';

/** Wrapping chips for a single choice. `children` follow the chips. */
export function ChipField<Value>({
  options,
  value,
  onChange,
  children,
  ...field
}: FieldProps & ChoiceProps<Value> & { children?: ReactNode }): ReactNode {
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} gap="sm" wrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            {...option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </Row>
    </Field>
  );
}

interface MultiChipFieldProps extends FieldProps {
  options: readonly Option<string>[];
  value: string[];
  onChange: (value: string[]) => void;
}

export function MultiChipField({ options, value, onChange, ...field }: MultiChipFieldProps): ReactNode {
  function toggleValue(toggled: string): void {
    onChange(value.includes(toggled) ? value.filter((selected) => selected !== toggled) : [...value, toggled]);
  }
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} gap="sm" wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            {...option}
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
