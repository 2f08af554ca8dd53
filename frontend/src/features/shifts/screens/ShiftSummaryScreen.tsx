import { parseAmount } from '@roadtally/domain/input/amount';
import { computeTotals } from '@roadtally/domain/totals/totals';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { AmountField } from '@/components/NumberFields';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TotalsCard } from '@/components/TotalsCard';
import { RouteCard } from '@/features/tracking';
import { createOptionalAmountSchema } from '@/forms/field-schemas';
import { FormField } from '@/forms/FormField';
import { useEditorForm } from '@/forms/use-editor-form';
import { useCatalog } from '@/hooks/use-catalog';
import { useToday } from '@/hooks/use-clock';
import { useInitialData } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { findShiftDetails, type ShiftDetails } from '../data/shift-queries';
import { addShiftIncome } from '../data/shift-writes';

function ShiftSummaryForm({ shift, sums, transactions }: ShiftDetails): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { platformsById } = useCatalog();
  const { store } = useAccount();
  const platformIds = shift.platformIds.length > 0 ? shift.platformIds : [null];

  const { control, submit, isSubmitting, errorMessage } = useEditorForm({
    schema: z.object({
      entries: z.array(
        z.object({ platformId: z.string().nullable(), amountMinor: createOptionalAmountSchema(format) }),
      ),
    }),
    defaultValues: { entries: platformIds.map((platformId) => ({ platformId, amountMinor: '' })) },
    onSubmit: async ({ entries }, close) => {
      await store.write((writer) => addShiftIncome(writer, shift, entries));
      close();
    },
  });

  const typedEntries = useWatch({ control, name: 'entries' });
  const typedMinor = typedEntries
    .map((entry) => parseAmount(entry.amountMinor, format))
    .reduce((sum, result) => sum + (result.ok ? result.value : 0), 0);

  function describeLoggedIncome(platformId: string | null): string | undefined {
    const loggedMinor = transactions
      .filter((transaction) => transaction.type === 'income' && transaction.platformId === platformId)
      .reduce((sum, transaction) => sum + transaction.amountMinor, 0);
    return loggedMinor === 0 ? undefined : t('shifts.summary.logged', { amount: format.formatMoney(loggedMinor) });
  }

  return (
    <Screen
      title={t('shifts.summary.title')}
      error={errorMessage}
      footer={<Button label={t('common.done')} isBusy={isSubmitting} onPress={submit} />}
    >
      <Text variant="heading" role="heading">
        {t('shifts.summary.earnings')}
      </Text>
      {typedEntries.map(({ platformId }, index) => (
        <FormField key={platformId} control={control} name={`entries.${index}.amountMinor`}>
          {(field) => (
            <AmountField
              {...field}
              label={platformsById[platformId ?? '']?.name ?? t('terms.income')}
              hint={describeLoggedIncome(platformId)}
            />
          )}
        </FormField>
      ))}
      {!isSameDay(shift.startAt, today) && (
        <Text variant="caption" color="secondary">
          {t('shifts.summary.datedOn', { date: format.formatDate(shift.startAt, 'weekdayAndDay') })}
        </Text>
      )}
      <TotalsCard totals={computeTotals({ ...sums, incomeMinor: sums.incomeMinor + typedMinor }, [shift], today)} />
      {shift.pointCount > 0 && <RouteCard shift={shift} />}
    </Screen>
  );
}

export function ShiftSummaryScreen({ route }: ScreenProps<'ShiftSummary'>): ReactNode {
  const { t } = useTranslation();
  const details = useInitialData((db) => findShiftDetails(db, route.params.shiftId));
  return (
    <QueryScreen title={t('shifts.summary.title')} query={details}>
      {(data) => <ShiftSummaryForm {...data} />}
    </QueryScreen>
  );
}
