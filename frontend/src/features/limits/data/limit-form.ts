import { formatAmountInput, type MoneyContext } from '@roadtally/domain/input/amount';
import { parseAlertPercent } from '@roadtally/domain/limits/alert-percent';
import { hasSameScope, type LimitScope } from '@roadtally/domain/limits/history';
import { type Budget, DEFAULT_ALERT_PERCENT, LIMIT_PERIODS } from '@roadtally/domain/records/planning';
import { z } from 'zod';

import { createAmountSchema } from '@/forms/field-schemas';
import { i18n } from '@/i18n/i18n';

import type { LimitFields } from './limit-writes';

export type LimitFormValues = LimitScope & { amount: string; alertAt: string };

/** `takenScopes` are the scopes that other limits already cover. */
export function createLimitFormSchema(
  money: MoneyContext,
  takenScopes: LimitScope[],
): z.ZodType<LimitFields, LimitFormValues> {
  return z
    .object({
      amount: createAmountSchema(money),
      period: z.enum(LIMIT_PERIODS),
      categoryId: z.string().nullable(),
      alertAt: z
        .string()
        .transform(parseAlertPercent)
        .pipe(z.number(i18n.t('limits.editor.alertInvalid'))),
    })
    .superRefine((values, context) => {
      if (!takenScopes.some((scope) => hasSameScope(scope, values))) return;
      const message = i18n.t(`limits.editor.duplicate.${values.period}`);
      context.addIssue({ code: 'custom', path: ['categoryId'], message });
    })
    .transform(({ amount, alertAt, ...scope }) => ({ ...scope, limitMinor: amount, alertAtPct: alertAt }));
}

export function getLimitFormValues(budget: Budget | undefined, money: MoneyContext): LimitFormValues {
  return {
    amount: budget === undefined ? '' : formatAmountInput(budget.limitMinor, money),
    period: budget?.period ?? 'month',
    categoryId: budget?.categoryId ?? null,
    alertAt: String(budget?.alertAtPct ?? DEFAULT_ALERT_PERCENT),
  };
}
