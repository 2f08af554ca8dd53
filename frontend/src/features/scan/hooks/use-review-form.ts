import { useEffect, useEffectEvent, useRef } from 'react';

import { createTransactionFormSchema, type TransactionFormOutput, type TransactionFormValues } from '@/features/ledger';
import { type SubmitForm, useSubmitForm } from '@/forms/use-submit-form';
import { useFormat } from '@/i18n/use-format';

import type { DraftEditor } from './use-draft-edits';

type FieldName = keyof TransactionFormValues;

/** A transaction form whose fields follow `suggestedValues` until the user edits them. */
export function useReviewForm(
  suggestedValues: TransactionFormValues,
  { edits, saveEdits }: DraftEditor,
  onSubmit: (values: TransactionFormOutput) => Promise<void>,
): SubmitForm<TransactionFormValues, TransactionFormOutput> {
  const submitForm = useSubmitForm({
    schema: createTransactionFormSchema(useFormat()),
    defaultValues: { ...suggestedValues, ...edits },
    onSubmit,
  });
  const { form } = submitForm;
  // A ref, because a keystroke can arrive between a result's render and its effect. Dirty state would
  // miss a field that the user set to its default value.
  const editedNamesRef = useRef(new Set(Object.keys(edits)));

  const recordEdit = useEffectEvent((name: FieldName) => {
    editedNamesRef.current.add(name);
    saveEdits({ [name]: form.getValues(name) });
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type, name }) => type === 'change' && recordEdit(name as FieldName),
      }),
    [form],
  );

  useEffect(() => {
    for (const name of Object.keys(suggestedValues) as FieldName[]) {
      if (editedNamesRef.current.has(name) || form.getValues(name) === suggestedValues[name]) continue;
      form.setValue(name, suggestedValues[name]);
      form.clearErrors(name);
    }
  }, [form, suggestedValues]);

  return submitForm;
}
