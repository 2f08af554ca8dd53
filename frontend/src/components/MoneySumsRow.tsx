import { computeNetMinor, type MoneySums } from '@roadtally/domain/totals/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

import { StatRow } from './Stat';

/** Income, expenses and net side by side. Shows dashes while `sums` loads. */
export function MoneySumsRow({ sums }: { sums: MoneySums | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <StatRow
      variant="strong"
      stats={[
        {
          label: t('terms.income'),
          value: formatMoney(sums?.incomeMinor ?? null),
          color: 'positive',
          testID: 'sum-income',
        },
        { label: t('terms.expenses'), value: formatMoney(sums?.expenseMinor ?? null), testID: 'sum-expenses' },
        { label: t('terms.net'), value: formatMoney(sums ? computeNetMinor(sums) : null), testID: 'sum-net' },
      ]}
    />
  );
}
