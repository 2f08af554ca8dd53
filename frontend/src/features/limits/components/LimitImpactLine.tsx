import { parseAmount } from '@roadtally/domain/input/amount';
import { isInPeriod } from '@roadtally/domain/time/periods';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { formatLimitBalance, getLimitName, LIMIT_TONES } from '@/components/limit-display';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { LIMIT_TOPICS } from '@/db/limits';
import { useCatalog } from '@/hooks/use-catalog';
import { useToday } from '@/hooks/use-clock';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import { type ColorName, TONES } from '@/theme/colors';

import { type LimitImpact, listLimitBaselines, listLimitImpacts } from '../data/limit-impact';

interface LimitImpactLineProps {
  transactionId: string;
  /** The text of the amount field. */
  amount: string;
  categoryId: string | null;
  date: string;
}

function getImpactColor(impact: LimitImpact | undefined): ColorName {
  return impact === undefined || impact.state === 'within' ? 'secondary' : TONES[LIMIT_TONES[impact.state]].text;
}

/** Shows what an unsaved expense leaves of each limit it touches. Typing the amount runs no query. */
export function LimitImpactLine({ transactionId, amount, categoryId, date }: LimitImpactLineProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const today = useToday();
  const baselines = useStoreQuery({
    key: ['limitBaselines', transactionId, date, today],
    topics: LIMIT_TOPICS,
    read: (db) => listLimitBaselines(db, transactionId, new Date(date), today),
    keepsPreviousData: true,
  });
  const parsedAmount = parseAmount(amount, format);
  const amountMinor = parsedAmount.ok ? parsedAmount.value : 0;
  const impacts = listLimitImpacts(baselines.data ?? [], categoryId, amountMinor);
  if (impacts.length === 0) return null;

  function describeImpact(impact: LimitImpact): string {
    const values = { name: getLimitName(catalog, impact.budget), balance: formatLimitBalance(format, impact) };
    return isInPeriod(today, impact.period)
      ? t(`limits.impact.current.${impact.budget.period}`, values)
      : t('limits.impact.other', { ...values, period: format.formatPeriod(impact.period) });
  }

  const alertImpact = impacts.find(({ state }) => state !== 'within');
  return (
    <Row gap="xs" align="flex-start" testID="limit-impact">
      <Icon name={alertImpact ? 'warning-outline' : 'wallet-outline'} size={16} color={getImpactColor(alertImpact)} />
      <Text variant="label" color="secondary" fill>
        {impacts.map((impact, index) => (
          <Fragment key={impact.budget.id}>
            {index > 0 && ' · '}
            <Text variant="label" color={getImpactColor(impact)}>
              {describeImpact(impact)}
            </Text>
          </Fragment>
        ))}
      </Text>
    </Row>
  );
}
