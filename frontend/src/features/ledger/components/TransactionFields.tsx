import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCategoryOptions, getPlatformOptions, getVehicleOptions } from '@/components/catalog-options';
import { ChipField } from '@/components/ChipField';
import { DateTimeField } from '@/components/DateFields';
import type { FieldProps } from '@/components/Field';
import { AmountField } from '@/components/NumberFields';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { LimitImpactLine } from '@/features/limits';
import { FormField } from '@/forms/FormField';
import { useCatalog } from '@/hooks/use-catalog';

import type { TransactionFormOutput, TransactionFormValues } from '../data/transaction-form';
import { ShiftField } from './ShiftField';

interface TransactionFieldsProps {
  control: Control<TransactionFormValues, unknown, TransactionFormOutput>;
  transactionId: string;
  autoFocus?: boolean;
  messages?: Partial<Record<keyof TransactionFormValues, Pick<FieldProps, 'hint' | 'warning'>>>;
}

/** A separate component, so that typing the amount does not re-render every field. */
function TypedExpenseImpact({ control, transactionId }: TransactionFieldsProps): ReactNode {
  const [amount, categoryId, date] = useWatch({ control, name: ['amount', 'categoryId', 'date'] });
  return <LimitImpactLine transactionId={transactionId} amount={amount} categoryId={categoryId} date={date} />;
}

export function TransactionFields({
  control,
  transactionId,
  autoFocus,
  messages = {},
}: TransactionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [type, date] = useWatch({ control, name: ['type', 'date'] });

  return (
    <>
      <FormField control={control} name="amount">
        {(field) => (
          <AmountField {...field} {...messages.amount} label={t('terms.amount')} size="large" autoFocus={autoFocus} />
        )}
      </FormField>
      {type === 'expense' && <TypedExpenseImpact control={control} transactionId={transactionId} />}
      {type === 'income' && (
        <FormField control={control} name="platformId">
          {(field) => (
            <ChipField
              {...field}
              {...messages.platformId}
              label={t('terms.platform')}
              options={getPlatformOptions(catalog, [field.value])}
            />
          )}
        </FormField>
      )}
      {type === 'expense' && (
        <FormField control={control} name="categoryId">
          {(field) => (
            <ChipField
              {...field}
              {...messages.categoryId}
              label={t('terms.category')}
              options={getCategoryOptions(catalog)}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="date">
        {(field) => <DateTimeField {...field} {...messages.date} label={t('terms.dateTime')} />}
      </FormField>
      <FormField control={control} name="note">
        {(field) => (
          <TextField
            {...field}
            {...messages.note}
            label={t('terms.note')}
            placeholder={t('common.optional')}
            multiline
          />
        )}
      </FormField>
      <FormField control={control} name="shiftId">
        {(field) => <ShiftField {...field} date={date} />}
      </FormField>
      {catalog.vehicles.length > 0 && (
        <FormField control={control} name="vehicleId">
          {(field) => (
            <SelectField
              {...field}
              label={t('terms.vehicle')}
              icon="car-outline"
              options={getVehicleOptions(catalog)}
            />
          )}
        </FormField>
      )}
    </>
  );
}
