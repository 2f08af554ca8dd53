import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

/** The props that every field of the UI kit accepts. */
interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  inputRef: RefCallBack;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (field: FieldBinding<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds one form value to a field: `{(field) => <TextField {...field} label="…" />}`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: inputRef } = field;
  return children({ value, onChange, error: fieldState.error?.message, inputRef });
}
