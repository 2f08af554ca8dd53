import { getPeriod, isInPeriod, type Period, type PeriodKind } from '@roadtally/domain/time/periods';
import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TotalsCard } from '@/components/TotalsCard';
import { ConfirmEmailBanner } from '@/features/auth';
import { AttentionList } from '@/features/reminders';
import { ScansToReview } from '@/features/scan';
import { OpenShiftCards } from '@/features/shifts';
import { SyncIndicator, SyncNotices } from '@/features/sync-status';
import { useNow, useToday } from '@/hooks/use-clock';

import { PeriodDetails } from '../components/PeriodDetails';
import { QuickActions } from '../components/QuickActions';
import { useHomeSummary } from '../hooks/use-home-summary';

function getTimeOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const timeOfDay = getTimeOfDay(useNow(millisecondsInMinute).getHours());
  // Without a date, the selection follows today across midnight.
  const [selection, setSelection] = useState<{ kind: PeriodKind; date?: Date }>({ kind: 'week' });
  const period = getPeriod(selection.kind, selection.date ?? today);
  const summary = useHomeSummary(period);
  // The chart is slower to render than the figures, so it must not delay them.
  const deferredSummary = useDeferredValue(summary.data);

  function selectPeriod(selected: Period): void {
    setSelection({ kind: selected.kind, date: isInPeriod(today, selected) ? undefined : selected.start });
  }

  return (
    <Screen
      variant="tab"
      title={t(`home.greeting.${timeOfDay}`)}
      headerActions={<SyncIndicator />}
      footer={<QuickActions />}
    >
      <SyncNotices />
      <OpenShiftCards />
      <PeriodSwitcher period={period} today={today} onChange={selectPeriod} />
      <QueryView query={summary}>
        {(data) => <TotalsCard totals={data.totals} unmeasuredNetMinor={data.unmeasuredNetMinor} />}
      </QueryView>
      <ScansToReview />
      <AttentionList />
      {deferredSummary && <PeriodDetails summary={deferredSummary} />}
      {deferredSummary?.hasAnyRecords && <ConfirmEmailBanner />}
    </Screen>
  );
}
