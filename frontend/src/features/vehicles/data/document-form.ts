import { calendarDateSchema, MAX_TITLE_LENGTH } from '@roadtally/domain/records/fields';
import {
  DEFAULT_REMIND_DAYS_BEFORE,
  DOCUMENT_KINDS,
  type DocumentRecord,
  MAX_REMIND_DAYS_BEFORE,
} from '@roadtally/domain/records/vehicles';
import { z } from 'zod';

import { getPhotoValue, type PhotoValue, photoValueSchema } from '@/features/photos';
import { createOptionalTextSchema } from '@/forms/field-schemas';
import { i18n } from '@/i18n/i18n';

import { createIntegerSchema } from './integer-schema';

type SharedFields = Pick<DocumentRecord, 'kind' | 'title' | 'vehicleId'> & { photo: PhotoValue };
export type DocumentFormValues = SharedFields & { expiresAt: string | null; remindDaysBefore: string };
type DocumentFormOutput = SharedFields & Pick<DocumentRecord, 'expiresAt' | 'remindDaysBefore'>;

export function createDocumentFormSchema(): z.ZodType<DocumentFormOutput, DocumentFormValues> {
  const remindDaysMessage = i18n.t('documents.remindDaysInvalid', { max: String(MAX_REMIND_DAYS_BEFORE) });
  return z
    .object({
      kind: z.enum(DOCUMENT_KINDS),
      title: createOptionalTextSchema(MAX_TITLE_LENGTH),
      expiresAt: z
        .string()
        .nullable()
        .pipe(z.string(i18n.t('documents.expiresAtRequired')))
        .refine((date) => calendarDateSchema.safeParse(date).success, i18n.t('documents.expiresAtInvalid')),
      remindDaysBefore: createIntegerSchema(0, MAX_REMIND_DAYS_BEFORE, remindDaysMessage),
      vehicleId: z.string().nullable(),
      photo: photoValueSchema,
    })
    .transform((values) => ({ ...values, title: values.title || i18n.t(`documents.kinds.${values.kind}`) }));
}

export function getNewDocumentValues(vehicleId: string | null): DocumentFormValues {
  return {
    kind: 'insurance',
    title: '',
    expiresAt: null,
    remindDaysBefore: String(DEFAULT_REMIND_DAYS_BEFORE),
    vehicleId,
    photo: null,
  };
}

export function getDocumentFormValues(record: DocumentRecord): DocumentFormValues {
  const hasDefaultTitle = record.title === i18n.t(`documents.kinds.${record.kind}`);
  return {
    kind: record.kind,
    // A default title stays blank, so that it follows a change of kind.
    title: hasDefaultTitle ? '' : record.title,
    expiresAt: record.expiresAt,
    remindDaysBefore: String(record.remindDaysBefore),
    vehicleId: record.vehicleId,
    photo: getPhotoValue(record.attachmentId),
  };
}
