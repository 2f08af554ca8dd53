import { FIRST_PROJECTION_DAY, type LimitStatus } from '@roadtally/domain/limits/status';
import { computeRunningTotals } from '@roadtally/domain/money/running-totals';
import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/Card';
import { LIMIT_TONES } from '@/components/limit-display';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TrendChart } from '@/components/TrendChart';
import { useFormat } from '@/i18n/use-format';

import type { LimitDetails } from '../data/limit-queries';

function ProjectionText({ limit }: { limit: LimitStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { budget, period, projectedMinor, limitMinor } = limit;
  if (projectedMinor === null) {
    const date = formatDate(addDays(period.start, FIRST_PROJECTION_DAY[budget.period] - 1), 'weekdayAndDay');
    return <Text color="secondary">{t('limits.detail.projectionPending', { date })}</Text>;
  }

  const isOver = projectedMinor > limitMinor;
  const amount = formatMoney(Math.abs(projectedMinor - limitMinor));
  const comparison = t(isOver ? 'limits.detail.projectionOver' : 'limits.detail.projectionUnder', { amount });
  return (
    <Stack gap="none" testID="limit-projection">
      <Text variant="strong">
        {t(`limits.detail.projection.${budget.period}`, { total: formatMoney(projectedMinor) })}
      </Text>
      <Text color={isOver ? 'danger' : 'secondary'}>
        {projectedMinor === limitMinor ? t('limits.detail.projectionEqual') : comparison}
      </Text>
    </Stack>
  );
}

export function LimitChartCard({ limit, dailyMinor }: Pick<LimitDetails, 'limit' | 'dailyMinor'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPeriod } = useFormat();
  const { period, spentMinor, limitMinor, projectedMinor } = limit;
  const dayCount = dailyMinor.length;
  // An expense can be dated tomorrow, so the line can extend past today.
  const plottedDayCount =
    Math.max(
      dayCount - limit.daysLeft,
      dailyMinor.findLastIndex((amount) => amount > 0),
    ) + 1;
  const points = computeRunningTotals([0, ...dailyMinor.slice(0, plottedDayCount)]).map((y, x) => ({ x, y }));
  const forecast =
    projectedMinor === null || plottedDayCount === dayCount
      ? undefined
      : { label: t('limits.detail.pace'), points: [...points.slice(-1), { x: dayCount, y: projectedMinor }] };

  return (
    <Card>
      <Text variant="overline" color="secondary" role="heading">
        {t('limits.detail.chartTitle')}
      </Text>
      <TrendChart
        description={t('limits.detail.chartDescription', {
          period: formatPeriod(period),
          spent: formatMoney(spentMinor),
          limit: formatMoney(limitMinor),
        })}
        tone={LIMIT_TONES[limit.state]}
        actual={{ label: t('limits.detail.spent'), points }}
        forecast={forecast}
        reference={{ label: t('limits.detail.limitLine', { amount: formatMoney(limitMinor) }), y: limitMinor }}
        startDate={period.start}
        dayCount={dayCount}
      />
      <Divider />
      <ProjectionText limit={limit} />
    </Card>
  );
}
