import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type Control, type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useAction } from '@/hooks/use-action';

export interface SubmitFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  onSubmit: (values: Output) => Promise<unknown>;
}

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** Why `onSubmit` failed. The form keeps its values. */
  errorMessage: string | null;
}

export interface SubmitForm<Values extends FieldValues, Output> extends Submission {
  form: UseFormReturn<Values, unknown, Output>;
  control: Control<Values, unknown, Output>;
}

/** A validated form that runs one submission at a time. */
export function useSubmitForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SubmitFormOptions<Values, Output>): SubmitForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const action = useAction(() => form.handleSubmit((values) => onSubmit(values))(), 'inline');

  // A rule can span fields, so once errors are showing, every change validates the whole form.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type, isSubmitted }) => type === 'change' && isSubmitted && void form.trigger(),
      }),
    [form],
  );

  return {
    form,
    control: form.control,
    submit: () => action.run(),
    isSubmitting: action.isRunning,
    errorMessage: action.errorMessage,
  };
}
