import type { LimitStatus } from '@roadtally/domain/limits/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLimitIcon, getLimitName, LIMIT_TONES } from '@/components/limit-display';
import { ProgressCard } from '@/components/ProgressCard';
import { StatRow } from '@/components/Stat';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';

/** Without `onPress`, the card heads the detail screen, whose title already names the period. */
export function LimitCard({ limit, onPress }: { limit: LimitStatus; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useFormat();
  const catalog = useCatalog();
  const { budget, state, percent, remainingMinor } = limit;
  const name = getLimitName(catalog, budget);
  const alertPercent = formatPercent(budget.alertAtPct / 100);

  return (
    <ProgressCard
      icon={getLimitIcon(catalog, budget)}
      title={name}
      subtitle={onPress ? t(`limits.card.${budget.period}`) : t('limits.card.alertAt', { alertPercent })}
      stateLabel={t(`limits.states.${state}`)}
      tone={LIMIT_TONES[state]}
      amount={formatMoney(limit.spentMinor)}
      amountCaption={t('limits.card.spentOf', { limit: formatMoney(limit.limitMinor) })}
      percent={percent}
      markerPercent={budget.alertAtPct}
      barLabel={t('limits.card.barLabel', { name, percent: formatPercent(percent / 100), alertPercent })}
      onPress={onPress}
      testID="limit-card"
    >
      <StatRow
        variant="strong"
        stats={[
          state === 'over'
            ? { label: t('limits.card.over'), value: formatMoney(-remainingMinor), color: 'danger' }
            : { label: t('limits.card.left'), value: formatMoney(remainingMinor) },
          { label: t('limits.card.perDay'), value: formatMoney(limit.remainingPerDayMinor) },
          { label: t('limits.card.daysLeft'), value: formatNumber(limit.daysLeft) },
        ]}
      />
    </ProgressCard>
  );
}
