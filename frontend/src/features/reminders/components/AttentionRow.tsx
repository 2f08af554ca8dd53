import type { AttentionItem } from '@roadtally/domain/reminders/attention';
import type { ReactNode } from 'react';

import { type IconName, IconTile } from '@/components/Icon';
import { getLimitIcon, getLimitName, LIMIT_TONES } from '@/components/limit-display';
import { ListRow } from '@/components/ListRow';
import type { Catalog } from '@/db/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { useFormat } from '@/i18n/use-format';
import { type Tone, TONES } from '@/theme/colors';

import { useOpenTarget } from '../hooks/use-open-target';

interface RowContent {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

function getRowContent(item: AttentionItem, catalog: Catalog, format: Format): RowContent {
  switch (item.kind) {
    case 'limit': {
      const { budget, state, remainingMinor } = item.limit;
      return {
        title: getLimitName(catalog, budget),
        subtitle: i18n.t(`reminders.attention.${item.reason}`, {
          amount: format.formatMoney(Math.abs(remainingMinor)),
          period: i18n.t(`reminders.attention.periods.${budget.period}`),
        }),
        icon: getLimitIcon(catalog, budget),
        tone: LIMIT_TONES[state],
      };
    }
    case 'goal':
      return {
        title: item.progress.goal.name,
        subtitle: i18n.t(`reminders.attention.${item.reason}`, {
          amount: format.formatMoney(item.progress.remainingMinor),
          count: item.daysLeft,
        }),
        icon: 'flag-outline',
        tone: item.reason === 'goalPastDue' ? 'danger' : 'warning',
      };
    case 'document': {
      const isPastDue = item.reason === 'documentPastDue';
      return {
        title: item.record.title,
        subtitle: i18n.t(`reminders.attention.${isPastDue ? 'documentPastDue' : 'documentDueSoon'}`, {
          count: Math.abs(item.daysLeft),
        }),
        icon: 'document-text-outline',
        tone: isPastDue ? 'danger' : 'warning',
      };
    }
  }
}

export function AttentionRow({ item }: { item: AttentionItem }): ReactNode {
  const openTarget = useOpenTarget();
  const { title, subtitle, icon, tone } = getRowContent(item, useCatalog(), useFormat());
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      subtitleColor={TONES[tone].text}
      leading={<IconTile name={icon} tone={tone} />}
      onPress={() => openTarget(item)}
      testID="attention-row"
    />
  );
}
