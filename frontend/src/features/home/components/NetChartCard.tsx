import type { PeriodKind } from '@roadtally/domain/time/periods';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/BarChart';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { DateStyle } from '@/i18n/date-format';
import { useFormat } from '@/i18n/use-format';

import type { ChartBucket } from '../data/home-summary';

const BUCKET_NAME_STYLES: Record<PeriodKind, DateStyle> = {
  day: 'hour',
  week: 'weekdayAndDay',
  month: 'weekdayAndDay',
  year: 'monthAndYear',
};
const AXIS_STYLES = { day: 'hour', week: 'weekday', year: 'narrowMonth' } as const;
const MONTH_AXIS_STEP_DAYS = 7;

export function NetChartCard({ kind, buckets }: { kind: PeriodKind; buckets: ChartBucket[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [selectedStartAt, setSelectedStartAt] = useState<string>();
  const highestNet = Math.max(...buckets.map((bucket) => bucket.netMinor));
  const selectedBucket = buckets.find((bucket) => bucket.startAt === selectedStartAt);
  const bestBucket = buckets.find((bucket) => bucket.netMinor === highestNet && highestNet > 0);
  const captionBucket = selectedBucket ?? bestBucket;

  function describeBucket(
    { startAt, netMinor }: ChartBucket,
    key: 'home.chartBar' | 'home.chartBest' = 'home.chartBar',
  ): string {
    const name = format.formatDate(startAt, BUCKET_NAME_STYLES[kind]);
    return t(key, {
      label: kind === 'day' ? t('home.chartFrom', { time: name }) : name,
      amount: format.formatMoney(netMinor),
    });
  }

  function getAxisLabel({ startAt }: ChartBucket, index: number): string | undefined {
    if (kind !== 'month') return format.formatDate(startAt, AXIS_STYLES[kind]);
    return index % MONTH_AXIS_STEP_DAYS === 0 ? format.formatNumber(index + 1) : undefined;
  }

  return (
    <Card gap="xs">
      <Text variant="overline" color="secondary" role="heading">
        {t(`home.chartTitle.${kind}`)}
      </Text>
      {captionBucket && (
        <Text variant="label">
          {describeBucket(captionBucket, selectedBucket ? 'home.chartBar' : 'home.chartBest')}
        </Text>
      )}
      <BarChart
        description={
          buckets
            .filter((bucket) => bucket.netMinor !== 0)
            .map((bucket) => describeBucket(bucket))
            .join('; ') || t(`home.chartTitle.${kind}`)
        }
        bars={buckets.map((bucket, index) => ({
          value: bucket.netMinor,
          color: bucket.netMinor < 0 ? 'dangerFill' : 'accentFill',
          label: getAxisLabel(bucket, index),
        }))}
        onPressBar={(index) => setSelectedStartAt(buckets[index]?.startAt)}
      />
    </Card>
  );
}
