import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

function isEqualJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Applies a change of `defaultValues` to the fields that the user has not edited. */
export function useCurrentDefaults<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  defaultValues: Values,
): void {
  const previousDefaultsRef = useRef(defaultValues);

  useEffect(() => {
    const previousDefaults = previousDefaultsRef.current;
    if (isEqualJson(previousDefaults, defaultValues)) return;
    previousDefaultsRef.current = defaultValues;

    // `keepDirtyValues` would merge an edited photo or platform list with the new one, key by key.
    const names = Object.keys(defaultValues) as FieldPath<Values>[];
    const uneditedNames = names.filter((name) => isEqualJson(form.getValues(name), previousDefaults[name]));
    form.reset(defaultValues, { keepValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true });
    for (const name of uneditedNames) form.setValue(name, defaultValues[name], { shouldDirty: true });
    const hasErrors = names.some((name) => form.getFieldState(name).invalid);
    if (hasErrors) void form.trigger();
  }, [form, defaultValues]);
}
