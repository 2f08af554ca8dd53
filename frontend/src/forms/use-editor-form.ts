import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ConfirmationHost';
import { useDevice } from '@/device/device';

import { useCurrentDefaults } from './use-current-defaults';
import { type SubmitForm, type SubmitFormOptions, useSubmitForm } from './use-submit-form';

/** Leaves the screen without the discard prompt. By default it goes back. */
export type CloseEditor = (navigate?: () => void) => void;

interface EditorFormOptions<Values extends FieldValues, Output> extends Omit<
  SubmitFormOptions<Values, Output>,
  'onSubmit'
> {
  /** Saves `values`, then calls `close`. */
  onSubmit: (values: Output, close: CloseEditor) => Promise<unknown>;
}

/** A full-screen form that asks before discarding changes. */
export function useEditorForm<Values extends FieldValues, Output>({
  onSubmit,
  ...options
}: EditorFormOptions<Values, Output>): SubmitForm<Values, Output> & { close: CloseEditor } {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const navigation = useNavigation();
  // The screen stays interactive during its exit animation, when a second tap must do nothing.
  const isClosedRef = useRef(false);

  function closeEditor(navigate?: () => void): void {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    haptics.playSuccess();
    if (navigate) navigate();
    else navigation.goBack();
  }

  const submitForm = useSubmitForm<Values, Output>({
    ...options,
    onSubmit: async (values) => !isClosedRef.current && onSubmit(values, closeEditor),
  });
  useCurrentDefaults(submitForm.form, options.defaultValues);
  const { isDirty } = useFormState({ control: submitForm.control });

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosedRef.current) return navigation.dispatch(data.action);
    // The running save closes the screen, or shows its error.
    if (submitForm.isSubmitting) return;
    void requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return { ...submitForm, close: closeEditor };
}

/** Returns `existingId`, or an id fixed for the life of the form, so a repeated save writes one record. */
export function useRecordId(existingId?: string): string {
  const [newId] = useState(() => randomUUID());
  return existingId ?? newId;
}
