import { computeDistanceRate, computeHourlyRate, type Totals } from '@roadtally/domain/totals/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

import { Card, Divider } from './Card';
import { Figure } from './Figure';
import { Stack } from './Stack';
import { StatRow } from './Stat';
import { Text } from './Text';

interface TotalsCardProps {
  totals: Totals;
  /** The net of shifts with an unknown distance, which the rate per distance leaves out. */
  unmeasuredNetMinor?: number;
}

/** Net profit and the figures behind it, for a period or a shift. */
export function TotalsCard({ totals, unmeasuredNetMinor = 0 }: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDistance, formatDuration, distanceUnit } = useFormat();
  const { netMinor, incomeMinor, expenseMinor, distanceM, durationMs } = totals;

  return (
    <Card>
      <Stack gap="none">
        <Text variant="overline" color="secondary">
          {t('terms.netProfit')}
        </Text>
        <Figure variant="hero" color={netMinor < 0 ? 'danger' : 'text'} testID="net-profit">
          {formatMoney(netMinor)}
        </Figure>
      </Stack>
      <StatRow
        stats={[
          { label: t('terms.income'), value: formatMoney(incomeMinor), color: 'positive', testID: 'total-income' },
          { label: t('terms.expenses'), value: formatMoney(expenseMinor), testID: 'total-expenses' },
        ]}
      />
      <Divider />
      <StatRow
        variant="strong"
        stats={[
          { label: t(`units.${distanceUnit}.name`), value: formatDistance(distanceM), testID: 'total-distance' },
          { label: t('terms.hours'), value: formatDuration(durationMs), testID: 'total-hours' },
        ]}
      />
      <StatRow
        variant="strong"
        stats={[
          {
            label: t(`units.${distanceUnit}.netPer`),
            value: formatMoney(computeDistanceRate(netMinor - unmeasuredNetMinor, distanceM, distanceUnit)),
            testID: 'net-per-distance',
          },
          {
            label: t('terms.netPerHour'),
            value: formatMoney(computeHourlyRate(netMinor, durationMs)),
            testID: 'net-per-hour',
          },
        ]}
      />
      {unmeasuredNetMinor !== 0 && !!distanceM && (
        <Text variant="caption" color="secondary">
          {t('home.unmeasuredShifts', { rate: t(`units.${distanceUnit}.netPer`) })}
        </Text>
      )}
    </Card>
  );
}
