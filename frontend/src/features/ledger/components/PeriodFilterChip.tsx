import { formatCalendarDate, parseCalendarDate } from '@roadtally/domain/time/dates';
import { getPeriod, type Period } from '@roadtally/domain/time/periods';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/i18n/use-format';
import type { LedgerFilter } from '@/navigation/routes';

type PeriodFilter = LedgerFilter['period'];

export function PeriodFilterChip({
  value,
  onChange,
}: {
  value: PeriodFilter;
  onChange: (period: PeriodFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const period = value && getPeriod(value.kind, parseCalendarDate(value.date));
  // The sheet is open while this is set.
  const [draft, setDraft] = useState<Period | null>(null);

  function applyPeriod(selected?: Period): void {
    setDraft(null);
    onChange(selected && { kind: selected.kind, date: formatCalendarDate(selected.start) });
  }

  return (
    <>
      <Chip
        label={period ? format.formatPeriodName(period, today) : t('ledger.allTime')}
        trailingIcon="chevron-down"
        isSelected={period !== undefined}
        onPress={() => setDraft(period ?? getPeriod('month', today))}
      />
      {draft && (
        <Sheet
          title={t('periods.label')}
          onClose={() => setDraft(null)}
          footer={
            <>
              <Button label={t('ledger.showPeriod')} onPress={() => applyPeriod(draft)} />
              <Button variant="text" label={t('ledger.allTime')} onPress={() => applyPeriod()} />
            </>
          }
        >
          <PeriodSwitcher period={draft} today={today} onChange={setDraft} />
        </Sheet>
      )}
    </>
  );
}
