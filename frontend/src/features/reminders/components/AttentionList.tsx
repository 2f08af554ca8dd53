import { listAttentionItems } from '@roadtally/domain/reminders/attention';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { listRecords } from '@/db/records';
import { useToday } from '@/hooks/use-clock';
import { useLocalValue } from '@/hooks/use-local-value';
import { useOpenShifts } from '@/hooks/use-open-shifts';
import { useGoalProgress, useLimitStatuses } from '@/hooks/use-planning';
import { useStoreQuery } from '@/hooks/use-store-query';

import { hasShownPermissionPrompt } from '../data/reminder-settings';
import { useNotificationPermission, useNotificationPrompt } from '../hooks/use-notification-permission';
import { AttentionRow } from './AttentionRow';

const COLLAPSED_ROW_COUNT = 3;

function PermissionRow(): ReactNode {
  const { t } = useTranslation();
  const showPrompt = useNotificationPrompt();
  return (
    <ListRow
      title={t('reminders.permission.offTitle')}
      subtitle={t('reminders.permission.offOnThisPhone')}
      leading={<IconTile name="notifications-off-outline" tone="neutral" />}
      onPress={() => void showPrompt()}
    />
  );
}

/** Home's limit, goal and document alerts. Renders nothing when there are none. */
export function AttentionList(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const limits = useLimitStatuses(today).data ?? [];
  const goals = useGoalProgress(today).data ?? [];
  const documents =
    useStoreQuery({
      key: ['attentionDocuments'],
      topics: ['documentRecord'],
      read: (db) => listRecords(db, 'documentRecord'),
    }).data ?? [];
  const openShifts = useOpenShifts() ?? [];
  const permission = useNotificationPermission();
  const hasShownPrompt = useLocalValue(hasShownPermissionPrompt);

  const items = listAttentionItems({ limits, goals, documents }, today);
  // Starting a shift does not ask for the permission, and neither do records that arrive by sync.
  const needsPrompt =
    permission === 'requestable' &&
    hasShownPrompt === false &&
    [limits, goals, documents, openShifts].some((records) => records.length > 0);
  if (items.length === 0 && !needsPrompt) return null;

  const toggle = {
    label: isExpanded
      ? t('reminders.attention.showFewer')
      : t('reminders.attention.showAll', { total: String(items.length) }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title={t('reminders.attention.title')} action={items.length > COLLAPSED_ROW_COUNT ? toggle : undefined}>
      <ListCard testID="attention-list">
        {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map((item) => (
          <AttentionRow key={item.itemId} item={item} />
        ))}
        {needsPrompt && <PermissionRow />}
      </ListCard>
    </Section>
  );
}
