import { type LimitScope, listEarlierPeriods } from '@roadtally/domain/limits/history';
import { getPeriod } from '@roadtally/domain/time/periods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { getLimitName } from '@/components/limit-display';
import { ProgressBar } from '@/components/ProgressBar';
import { Stack } from '@/components/Stack';
import { DetailRow } from '@/components/Stat';
import { Text } from '@/components/Text';
import { useCatalog } from '@/hooks/use-catalog';
import { useToday } from '@/hooks/use-clock';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';

import { listPeriodSpending } from '../data/limit-queries';

const RECENT_PERIOD_COUNT = 3;

/** The spending of `scope` in recent periods, with a marker at the limit being typed. */
export function RecentSpendingCard({ scope, limitMinor }: { scope: LimitScope; limitMinor: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPeriodName } = useFormat();
  const catalog = useCatalog();
  const today = useToday();
  const currentPeriod = getPeriod(scope.period, today);
  const periods = [currentPeriod, ...listEarlierPeriods(currentPeriod, RECENT_PERIOD_COUNT)];
  const { data: rows } = useStoreQuery({
    key: ['recentSpending', scope, today],
    topics: ['transaction'],
    read: (db) => listPeriodSpending(db, scope.categoryId, periods),
    keepsPreviousData: true,
  });
  if (rows === undefined) return null;

  const highestMinor = Math.max(...rows.map(({ spentMinor }) => spentMinor));
  const scaleMinor = Math.max(highestMinor, limitMinor ?? 0);
  const hasSpending = highestMinor > 0;
  return (
    <Card testID="recent-spending">
      <Text variant="overline" color="secondary" role="heading">
        {t('limits.editor.recentTitle', { name: getLimitName(catalog, scope) })}
      </Text>
      {!hasSpending && <Text color="secondary">{t('limits.editor.recentNone')}</Text>}
      {hasSpending &&
        rows.map(({ period, spentMinor }, index) => {
          const name = formatPeriodName(period, today);
          const label = index === 0 ? t('limits.editor.soFar', { period: name }) : name;
          return (
            <Stack key={label} gap="xs">
              <DetailRow label={label} value={formatMoney(spentMinor)} />
              <ProgressBar
                label={label}
                fraction={spentMinor / scaleMinor}
                tone={limitMinor !== null && spentMinor > limitMinor ? 'warning' : 'accent'}
                markerFraction={limitMinor === null ? undefined : limitMinor / scaleMinor}
              />
            </Stack>
          );
        })}
      {hasSpending && limitMinor !== null && (
        <Text variant="caption" color="secondary">
          {t('limits.editor.recentMarker', { amount: formatMoney(limitMinor) })}
        </Text>
      )}
    </Card>
  );
}
