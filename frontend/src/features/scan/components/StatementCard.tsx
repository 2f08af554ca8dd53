import { getAmountToAdd, type StatementChoice } from '@roadtally/domain/scan/reconciliation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CalendarDateField } from '@/components/DateFields';
import type { Option } from '@/components/option';
import { RadioGroup } from '@/components/RadioGroup';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { DraftEdits } from '@/db/schema/scan';
import { useCatalog } from '@/hooks/use-catalog';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { useFormat } from '@/i18n/use-format';

import { sumLoggedIncome } from '../data/ledger-matches';
import type { StatementReview } from '../data/statement-review';

const CHOICES: StatementChoice[] = ['difference', 'full'];

function getChoiceOptions(
  statementMinor: number | null,
  loggedMinor: number,
  { formatMoney }: Format,
): Option<StatementChoice>[] {
  return CHOICES.map((value) => {
    if (statementMinor === null) {
      return {
        value,
        label: i18n.t(`scan.statement.${value}Pending`),
        description: i18n.t('validation.amount.required'),
      };
    }
    const addedMinor = getAmountToAdd(statementMinor, loggedMinor, value);
    if (addedMinor === 0) {
      return {
        value,
        label: i18n.t('scan.statement.nothing'),
        description: i18n.t('scan.statement.nothingDescription'),
      };
    }
    return {
      value,
      label: i18n.t(`scan.statement.${value}`, { amount: formatMoney(addedMinor) }),
      description: i18n.t('scan.statement.total', { amount: formatMoney(loggedMinor + addedMinor) }),
    };
  });
}

interface StatementCardProps {
  statement: StatementReview;
  /** Null while the amount field holds no valid amount. */
  amountMinor: number | null;
  platformId: string | null;
  date: string;
  onEdit: (changes: DraftEdits) => void;
}

/** Compares a statement with the income already logged for its platform and period. */
export function StatementCard({ statement, amountMinor, platformId, date, onEdit }: StatementCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { platformsById } = useCatalog();
  const loggedMinor =
    useStoreQuery({
      key: ['loggedIncome', platformId, statement.range],
      topics: ['transaction'],
      read: (db) => sumLoggedIncome(db, platformId, statement.range),
      keepsPreviousData: true,
    }).data ?? null;

  return (
    <Card>
      <Row>
        <Stack gap="none" fill>
          <Text variant="overline" color="secondary" role="heading">
            {t('scan.statement.logged')}
          </Text>
          <Text>
            {t('scan.statement.scope', {
              platform: platformsById[platformId ?? '']?.name ?? t('terms.noPlatform'),
              start: format.formatDate(statement.periodStart, 'dayAndMonth'),
              end: format.formatDate(date, 'dayAndMonth'),
            })}
          </Text>
        </Stack>
        <Text variant="figure" testID="logged-income">
          {format.formatMoney(loggedMinor)}
        </Text>
      </Row>
      {loggedMinor !== null && loggedMinor > 0 && (
        <RadioGroup<StatementChoice | undefined>
          label={t('scan.statement.question')}
          options={getChoiceOptions(amountMinor, loggedMinor, format)}
          value={statement.choice ?? undefined}
          onChange={(statementChoice) => onEdit({ statementChoice })}
        />
      )}
      <CalendarDateField
        label={t('scan.statement.periodStart')}
        value={statement.periodStart}
        warning={statement.periodWarning}
        error={statement.periodError}
        onChange={(periodStart) => onEdit({ periodStart })}
      />
    </Card>
  );
}
