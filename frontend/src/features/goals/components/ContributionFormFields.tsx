import type { GoalProgress } from '@roadtally/domain/goals/progress';
import { formatAmountInput, parseAmount } from '@roadtally/domain/input/amount';
import type { GoalContribution, SavingsGoal } from '@roadtally/domain/records/planning';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DateTimeField } from '@/components/DateFields';
import { AmountField } from '@/components/NumberFields';
import { ProgressBar } from '@/components/ProgressBar';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { FormField } from '@/forms/FormField';
import { useFormat } from '@/i18n/use-format';

import {
  applyDirection,
  CONTRIBUTION_DIRECTIONS,
  type ContributionDirection,
  type ContributionFormValues,
} from '../data/contribution-form';
import type { ContributionFields } from '../data/goal-writes';

interface Preset {
  name: 'fillAll' | 'fillWeek' | 'fillRemaining';
  amountMinor: number;
}

function listPresets(
  { savedMinor, remainingMinor, schedule }: GoalProgress,
  direction: ContributionDirection,
): Preset[] {
  if (direction === 'withdrawal') return [{ name: 'fillAll', amountMinor: savedMinor }];
  const remainder: Preset = { name: 'fillRemaining', amountMinor: remainingMinor };
  if (schedule === null || schedule.perWeekMinor === remainingMinor) return [remainder];
  return [{ name: 'fillWeek', amountMinor: schedule.perWeekMinor }, remainder];
}

function BalancePreview({ goal, balanceMinor }: { goal: SavingsGoal; balanceMinor: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card gap="sm">
      <Text variant="overline" color="secondary" numberOfLines={2}>
        {goal.name}
      </Text>
      <Text variant="heading" color={balanceMinor < 0 ? 'danger' : 'text'}>
        {t('goals.card.amountOfTarget', { saved: formatMoney(balanceMinor), target: formatMoney(goal.targetMinor) })}
      </Text>
      <ProgressBar
        label={goal.name}
        fraction={balanceMinor / goal.targetMinor}
        tone={balanceMinor >= goal.targetMinor ? 'positive' : 'accent'}
      />
      <Text variant="caption" color="secondary">
        {t('goals.contribution.notExpense')}
      </Text>
    </Card>
  );
}

interface ContributionFormFieldsProps {
  control: Control<ContributionFormValues, unknown, ContributionFields>;
  progress: GoalProgress;
  /** The stored contribution, when one is being corrected. */
  contribution?: GoalContribution;
}

export function ContributionFormFields({ control, progress, contribution }: ContributionFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [direction, amount] = useWatch({ control, name: ['direction', 'amount'] });
  const parsedAmount = parseAmount(amount, format);
  const typedMinor = parsedAmount.ok ? applyDirection(direction, parsedAmount.value) : 0;
  const balanceMinor = progress.savedMinor - (contribution?.amountMinor ?? 0) + typedMinor;
  const presets = contribution ? [] : listPresets(progress, direction).filter(({ amountMinor }) => amountMinor > 0);
  const directionOptions = CONTRIBUTION_DIRECTIONS.map((value) => ({
    value,
    label: t(`goals.contribution.${value}.action`),
  }));

  return (
    <>
      <FormField control={control} name="direction">
        {(field) => (
          <SegmentedControl {...field} label={t('goals.contribution.direction')} options={directionOptions} />
        )}
      </FormField>
      <FormField control={control} name="amount">
        {(field) => (
          <>
            <AmountField {...field} label={t('terms.amount')} size="large" autoFocus={contribution === undefined} />
            {presets.length > 0 && (
              <Row gap="sm" wrap>
                {presets.map(({ name, amountMinor }) => (
                  <Chip
                    key={name}
                    label={t(`goals.contribution.${name}`, { amount: format.formatMoney(amountMinor) })}
                    onPress={() => field.onChange(formatAmountInput(amountMinor, format))}
                  />
                ))}
              </Row>
            )}
          </>
        )}
      </FormField>
      <FormField control={control} name="date">
        {(field) => <DateTimeField {...field} label={t('terms.dateTime')} />}
      </FormField>
      <BalancePreview goal={progress.goal} balanceMinor={balanceMinor} />
    </>
  );
}
