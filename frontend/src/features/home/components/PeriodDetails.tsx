import { formatCalendarDate } from '@roadtally/domain/time/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useCatalog } from '@/hooks/use-catalog';
import { useOpenLedger } from '@/navigation/use-open-ledger';

import type { HomeSummary } from '../data/home-summary';
import { BreakdownCard } from './BreakdownCard';
import { NetChartCard } from './NetChartCard';

/** The chart and breakdowns of a period, or its empty state. */
export function PeriodDetails({ summary }: { summary: HomeSummary }): ReactNode {
  const { t } = useTranslation();
  const { platformsById, categoriesById } = useCatalog();
  const openLedger = useOpenLedger();
  const { transactionCount, shiftCount } = summary.totals;
  const period = { kind: summary.period.kind, date: formatCalendarDate(summary.period.start) };

  if (!summary.hasAnyRecords)
    return <EmptyState icon="wallet-outline" title={t('home.emptyTitle')} message={t('home.emptyMessage')} />;
  if (transactionCount === 0)
    return (
      shiftCount === 0 && (
        <EmptyState
          icon="calendar-outline"
          tone="neutral"
          title={t('home.emptyPeriodTitle')}
          message={t('home.emptyPeriodMessage')}
        />
      )
    );

  return (
    <>
      <NetChartCard kind={period.kind} buckets={summary.buckets} />
      <BreakdownCard
        title={t('home.incomeByPlatform')}
        entries={summary.incomeByPlatform.map((entry) => {
          const platform = platformsById[entry.id ?? ''];
          return { ...entry, name: platform?.name ?? t('terms.noPlatform'), color: platform?.color };
        })}
        onSelect={(platformId) => openLedger({ period, type: 'income', platformId })}
      />
      <BreakdownCard
        title={t('home.spendingByCategory')}
        entries={summary.expenseByCategory.map((entry) => ({
          ...entry,
          name: categoriesById[entry.id ?? '']?.name ?? t('terms.noCategory'),
        }))}
        onSelect={(categoryId) => openLedger({ period, type: 'expense', categoryId })}
      />
    </>
  );
}
