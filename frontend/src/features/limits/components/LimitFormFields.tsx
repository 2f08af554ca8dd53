import { parseAmount } from '@roadtally/domain/input/amount';
import { parseAlertPercent } from '@roadtally/domain/limits/alert-percent';
import { hasSameScope } from '@roadtally/domain/limits/history';
import { computeAlertMinor } from '@roadtally/domain/limits/status';
import { type Budget, LIMIT_PERIODS } from '@roadtally/domain/records/planning';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getLimitIcon, getLimitName } from '@/components/limit-display';
import { AmountField } from '@/components/NumberFields';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectField } from '@/components/SelectField';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { FormField } from '@/forms/FormField';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';

import type { LimitFormValues } from '../data/limit-form';
import type { LimitFields } from '../data/limit-writes';
import { RecentSpendingCard } from './RecentSpendingCard';

interface LimitFormFieldsProps {
  control: Control<LimitFormValues, unknown, LimitFields>;
  /** The stored limit, when one is being edited. */
  budget?: Budget;
}

export function LimitFormFields({ control, budget }: LimitFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const [amount, period, categoryId, alertAt] = useWatch({
    control,
    name: ['amount', 'period', 'categoryId', 'alertAt'],
  });
  const scope = { period, categoryId };
  const parsedAmount = parseAmount(amount, format);
  const limitMinor = parsedAmount.ok ? parsedAmount.value : null;
  const amountHint = budget && hasSameScope(budget, scope) ? t(`limits.editor.keepsHistory.${period}`) : undefined;

  const periodOptions = LIMIT_PERIODS.map((value) => ({ value, label: t(`limits.editor.periods.${value}`) }));
  // The selected category stays listed after it is deleted.
  const categoryIds = new Set([null, ...catalog.categories.map(({ id }) => id), categoryId]);
  const categoryOptions = [...categoryIds].map((id) => ({
    value: id,
    label: getLimitName(catalog, { period, categoryId: id }),
    icon: getLimitIcon(catalog, { period, categoryId: id }),
  }));

  function getAlertHint(): string | undefined {
    const alertAtPct = parseAlertPercent(alertAt);
    if (alertAtPct === 100) return t('limits.editor.alertHintAtLimit');
    if (alertAtPct === null || limitMinor === null) return undefined;
    return t('limits.editor.alertHint', { amount: format.formatMoney(computeAlertMinor(limitMinor, alertAtPct)) });
  }

  return (
    <>
      <FormField control={control} name="period">
        {(field) => <SegmentedControl {...field} label={t('periods.label')} options={periodOptions} />}
      </FormField>
      <FormField control={control} name="amount">
        {(field) => <AmountField {...field} label={t('limits.editor.amount')} size="large" hint={amountHint} />}
      </FormField>
      <FormField control={control} name="categoryId">
        {(field) => (
          <SelectField
            {...field}
            label={t('limits.editor.category')}
            icon={getLimitIcon(catalog, scope)}
            options={categoryOptions}
          />
        )}
      </FormField>
      <FormField control={control} name="alertAt">
        {(field) => (
          <TextField
            {...field}
            label={t('limits.editor.alertAt')}
            hint={getAlertHint()}
            inputMode="numeric"
            selectTextOnFocus
            trailing={<Text color="secondary">{t('limits.editor.percentOfLimit')}</Text>}
          />
        )}
      </FormField>
      <RecentSpendingCard scope={scope} limitMinor={limitMinor} />
    </>
  );
}
