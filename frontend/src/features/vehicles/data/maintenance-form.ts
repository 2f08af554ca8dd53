import { formatAmountInput, type MoneyContext } from '@roadtally/domain/input/amount';
import { formatReadingInput } from '@roadtally/domain/input/reading';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@roadtally/domain/records/fields';
import type { MaintenanceRecord } from '@roadtally/domain/records/vehicles';
import { z } from 'zod';

import { getPhotoValue, type PhotoValue, photoValueSchema } from '@/features/photos';
import {
  allowBlank,
  createOptionalAmountSchema,
  createOptionalTextSchema,
  createReadingSchema,
  createRecordDateSchema,
  createRequiredTextSchema,
} from '@/forms/field-schemas';

type SharedFields = Pick<MaintenanceRecord, 'serviceType' | 'date' | 'note'> & { photo: PhotoValue };
export type MaintenanceFormValues = SharedFields & { cost: string; odometer: string };
type MaintenanceFormOutput = SharedFields & Pick<MaintenanceRecord, 'costMinor' | 'odometer'>;

export function createMaintenanceFormSchema(
  money: MoneyContext,
): z.ZodType<MaintenanceFormOutput, MaintenanceFormValues> {
  return z
    .object({
      serviceType: createRequiredTextSchema(MAX_TITLE_LENGTH),
      cost: createOptionalAmountSchema(money),
      date: createRecordDateSchema(),
      odometer: allowBlank(createReadingSchema(money.locale)),
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
      photo: photoValueSchema,
    })
    .transform(({ cost, ...values }) => ({ ...values, costMinor: cost }));
}

export function getNewMaintenanceValues(now: Date): MaintenanceFormValues {
  return { serviceType: '', cost: '', date: now.toISOString(), odometer: '', note: '', photo: null };
}

export function getMaintenanceFormValues(record: MaintenanceRecord, money: MoneyContext): MaintenanceFormValues {
  return {
    serviceType: record.serviceType,
    cost: record.costMinor === null ? '' : formatAmountInput(record.costMinor, money),
    date: record.date,
    odometer: formatReadingInput(record.odometer, money.locale),
    note: record.note,
    photo: getPhotoValue(record.attachmentId),
  };
}
