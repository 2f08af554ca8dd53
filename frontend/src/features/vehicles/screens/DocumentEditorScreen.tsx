import { DOCUMENT_KINDS, type DocumentKind } from '@roadtally/domain/records/vehicles';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getVehicleOptions } from '@/components/catalog-options';
import { ChipField } from '@/components/ChipField';
import { CalendarDateField } from '@/components/DateFields';
import { QueryScreen } from '@/components/QueryScreen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { findRecord } from '@/db/records';
import { PhotoField, writeWithPhoto } from '@/features/photos';
import { useNotificationPrompt } from '@/features/reminders';
import { EditorScreen } from '@/forms/EditorScreen';
import { FormField } from '@/forms/FormField';
import { useEditorData } from '@/forms/use-editor-data';
import { useEditorForm, useRecordId } from '@/forms/use-editor-form';
import { useCatalog } from '@/hooks/use-catalog';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { DOCUMENT_KIND_ICONS } from '../components/document-display';
import {
  createDocumentFormSchema,
  type DocumentFormValues,
  getDocumentFormValues,
  getNewDocumentValues,
} from '../data/document-form';

interface DocumentEditorProps {
  defaultValues: DocumentFormValues;
  documentId?: string;
}

function DocumentEditor({ defaultValues, documentId }: DocumentEditorProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const catalog = useCatalog();
  const promptForNotifications = useNotificationPrompt();
  const id = useRecordId(documentId);
  const { form, control, ...submission } = useEditorForm({
    schema: createDocumentFormSchema(),
    defaultValues,
    onSubmit: async ({ photo, ...fields }, close) => {
      await writeWithPhoto(account, photo, 'doc', (writer, attachmentId) =>
        writer.save('documentRecord', id, { ...fields, attachmentId }),
      );
      showToast(t('documents.saved'));
      close();
      await promptForNotifications();
    },
  });
  const kind = useWatch({ control, name: 'kind' });
  const kindOptions = DOCUMENT_KINDS.map((value) => ({
    value,
    label: t(`documents.kinds.${value}`),
    icon: DOCUMENT_KIND_ICONS[value],
  }));

  /** A license defaults to no vehicle, so that deleting a vehicle does not delete the driver's own document. */
  function selectKind(nextKind: DocumentKind): void {
    if (nextKind === kind) return;
    form.setValue('kind', nextKind, { shouldDirty: true });
    if (nextKind === 'license') form.setValue('vehicleId', null);
    else if (kind === 'license') form.setValue('vehicleId', form.getValues('vehicleId') ?? defaultValues.vehicleId);
  }

  return (
    <EditorScreen title={t(documentId === undefined ? 'documents.add' : 'documents.edit')} submission={submission}>
      <ChipField label={t('documents.kind')} options={kindOptions} value={kind} onChange={selectKind} />
      <FormField control={control} name="expiresAt">
        {(field) => <CalendarDateField {...field} label={t('documents.expiresAt')} />}
      </FormField>
      {catalog.vehicles.length > 0 && (
        <FormField control={control} name="vehicleId">
          {(field) => <ChipField {...field} label={t('terms.vehicle')} options={getVehicleOptions(catalog)} />}
        </FormField>
      )}
      <FormField control={control} name="remindDaysBefore">
        {(field) => (
          <TextField
            {...field}
            label={t('documents.remindDaysBefore')}
            hint={t('documents.remindDaysHint')}
            inputMode="numeric"
            trailing={<Text color="secondary">{t('documents.remindDaysUnit')}</Text>}
          />
        )}
      </FormField>
      <FormField control={control} name="title">
        {(field) => (
          <TextField
            {...field}
            label={t('documents.titleField')}
            hint={t('documents.titleHint')}
            placeholder={t(`documents.kinds.${kind}`)}
          />
        )}
      </FormField>
      <FormField control={control} name="photo">
        {(field) => <PhotoField {...field} />}
      </FormField>
    </EditorScreen>
  );
}

export function DocumentEditorScreen({ route: { params } }: ScreenProps<'DocumentEditor'>): ReactNode {
  const editorProps = useEditorData(
    { isExisting: 'documentId' in params },
    async (db): Promise<DocumentEditorProps | null> => {
      if ('vehicleId' in params) return { defaultValues: getNewDocumentValues(params.vehicleId) };
      const record = await findRecord(db, 'documentRecord', params.documentId);
      return record && { documentId: record.id, defaultValues: getDocumentFormValues(record) };
    },
  );
  return (
    <QueryScreen title="" query={editorProps}>
      {(props) => <DocumentEditor {...props} />}
    </QueryScreen>
  );
}
