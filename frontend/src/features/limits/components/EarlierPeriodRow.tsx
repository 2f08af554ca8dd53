import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/i18n/use-format';

import type { EarlierPeriod } from '../data/limit-queries';

type EarlierPeriodRowProps = EarlierPeriod & { today: Date; onPress: () => void };

export function EarlierPeriodRow({ period, spentMinor, limitMinor, today, onPress }: EarlierPeriodRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPeriodName } = useFormat();
  const shared = {
    title: formatPeriodName(period, today),
    value: formatMoney(spentMinor),
    onPress,
    testID: 'earlier-period',
  };
  if (limitMinor === null)
    return (
      <ListRow {...shared} subtitle={t('limits.detail.noLimit')} leading={<IconTile name="remove" tone="neutral" />} />
    );

  const isOver = spentMinor > limitMinor;
  const amount = formatMoney(Math.abs(limitMinor - spentMinor));
  const difference = t(isOver ? 'limits.amountOver' : 'limits.amountUnder', { amount });
  return (
    <ListRow
      {...shared}
      subtitle={spentMinor === limitMinor ? t('limits.states.reached') : difference}
      subtitleColor={isOver ? 'danger' : 'positive'}
      leading={isOver ? <IconTile name="arrow-up" tone="danger" /> : <IconTile name="checkmark" tone="positive" />}
      valueCaption={t('limits.detail.ofLimit', { limit: formatMoney(limitMinor) })}
    />
  );
}
