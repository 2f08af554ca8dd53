import { formatAmountInput, type MoneyContext } from '@roadtally/domain/input/amount';
import { MAX_NOTE_LENGTH } from '@roadtally/domain/records/fields';
import type { Transaction } from '@roadtally/domain/records/ledger';
import { z } from 'zod';

import { getPhotoValue, type PhotoValue, photoValueSchema } from '@/features/photos';
import { createAmountSchema, createOptionalTextSchema, createRecordDateSchema } from '@/forms/field-schemas';

type SharedFields = Pick<
  Transaction,
  'type' | 'date' | 'platformId' | 'categoryId' | 'shiftId' | 'vehicleId' | 'note'
> & { photo: PhotoValue };
export type TransactionFormValues = SharedFields & { amount: string };
export type TransactionFormOutput = SharedFields & { amountMinor: number };

export function createTransactionFormSchema(
  money: MoneyContext,
): z.ZodType<TransactionFormOutput, TransactionFormValues> {
  const optionalId = z.string().nullable();
  return z
    .object({
      type: z.enum(['income', 'expense']),
      amount: createAmountSchema(money),
      date: createRecordDateSchema(),
      platformId: optionalId,
      categoryId: optionalId,
      shiftId: optionalId,
      vehicleId: optionalId,
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
      photo: photoValueSchema,
    })
    .transform(({ amount, ...values }) => ({
      ...values,
      amountMinor: amount,
      // The form keeps both choices, so switching the type back and forth loses neither.
      platformId: values.type === 'income' ? values.platformId : null,
      categoryId: values.type === 'expense' ? values.categoryId : null,
    }));
}

export function getTransactionFormValues(transaction: Transaction, money: MoneyContext): TransactionFormValues {
  const { type, date, platformId, categoryId, shiftId, vehicleId, note } = transaction;
  return {
    type,
    date,
    platformId,
    categoryId,
    shiftId,
    vehicleId,
    note,
    amount: formatAmountInput(transaction.amountMinor, money),
    photo: getPhotoValue(transaction.attachmentId),
  };
}
