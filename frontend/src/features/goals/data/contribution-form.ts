import type { MoneyContext } from '@roadtally/domain/input/amount';
import { z } from 'zod';

import { createAmountSchema, createRecordDateSchema } from '@/forms/field-schemas';
import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import type { ContributionFields, Overdraft } from './goal-writes';

export const CONTRIBUTION_DIRECTIONS = ['deposit', 'withdrawal'] as const;
export type ContributionDirection = (typeof CONTRIBUTION_DIRECTIONS)[number];

export type ContributionFormValues = { direction: ContributionDirection; amount: string; date: string };

export function getDirection(amountMinor: number): ContributionDirection {
  return amountMinor < 0 ? 'withdrawal' : 'deposit';
}

export function applyDirection(direction: ContributionDirection, amountMinor: number): number {
  return direction === 'withdrawal' ? -amountMinor : amountMinor;
}

export function createContributionFormSchema(
  money: MoneyContext,
): z.ZodType<ContributionFields, ContributionFormValues> {
  return z
    .object({
      direction: z.enum(CONTRIBUTION_DIRECTIONS),
      amount: createAmountSchema(money),
      date: createRecordDateSchema(),
    })
    .transform(({ direction, amount, date }) => ({ amountMinor: applyDirection(direction, amount), date }));
}

export function describeOverdraft({ availableMinor }: Overdraft, { formatMoney }: Format): string {
  return availableMinor < 0
    ? i18n.t('goals.contribution.uncoveredWithdrawals')
    : i18n.t('goals.contribution.overdraft', { amount: formatMoney(availableMinor) });
}
