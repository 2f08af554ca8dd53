import { getDocumentExpiry } from '@roadtally/domain/documents/expiry';
import type { GoalProgress } from '@roadtally/domain/goals/progress';
import type { LimitStatus } from '@roadtally/domain/limits/status';
import type { DocumentRecord } from '@roadtally/domain/records/vehicles';
import type { Reminder, ReminderSubject } from '@roadtally/domain/reminders/reminder';

import { formatLimitBalance, getLimitName } from '@/components/limit-display';
import type { Catalog } from '@/db/catalog';
import type { NotificationRequest } from '@/device/notifications';
import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

type NotificationText = Pick<NotificationRequest, 'title' | 'body'>;

export interface TextContext {
  catalog: Catalog;
  format: Format;
}

function describeLimit(limit: LimitStatus, { catalog, format }: TextContext): NotificationText {
  const { budget, state } = limit;
  return {
    title: i18n.t(`reminders.limit.${state === 'within' ? 'near' : state}`, {
      name: getLimitName(catalog, budget),
      percent: format.formatPercent(limit.percent / 100),
      period: i18n.t(`reminders.limit.periods.${budget.period}`),
    }),
    body: i18n.t('reminders.limit.body', {
      spent: format.formatMoney(limit.spentMinor),
      limit: format.formatMoney(limit.limitMinor),
      balance: formatLimitBalance(format, limit),
    }),
  };
}

/** The text repeats weekly while the app is closed, so it holds no figure that depends on the date. */
function describeGoal({ goal, percent, savedMinor, remainingMinor }: GoalProgress, format: Format): NotificationText {
  const amounts = {
    saved: format.formatMoney(savedMinor),
    target: format.formatMoney(goal.targetMinor),
    remaining: format.formatMoney(remainingMinor),
  };
  return {
    title: i18n.t('reminders.goal.title', { name: goal.name, percent: format.formatPercent(percent / 100) }),
    body:
      goal.dueDate === null
        ? i18n.t('reminders.goal.body', amounts)
        : i18n.t('reminders.goal.bodyWithDueDate', { ...amounts, date: format.formatDate(goal.dueDate) }),
  };
}

function describeDocument(record: DocumentRecord, format: Format, deliveredAt: Date): NotificationText {
  const { title } = record;
  const { daysLeft } = getDocumentExpiry(record, deliveredAt);
  const body = i18n.t('reminders.document.body', { date: format.formatDate(record.expiresAt) });
  if (daysLeft > 0) return { title: i18n.t('reminders.document.upcoming', { title, count: daysLeft }), body };
  return { title: i18n.t(daysLeft === 0 ? 'reminders.document.today' : 'reminders.document.expired', { title }), body };
}

function describeSubject(subject: ReminderSubject, context: TextContext, deliveredAt: Date): NotificationText {
  switch (subject.kind) {
    case 'limit':
      return describeLimit(subject.limit, context);
    case 'goal':
      return describeGoal(subject.progress, context.format);
    case 'document':
      return describeDocument(subject.record, context.format, deliveredAt);
    case 'shift':
      return {
        title: i18n.t('reminders.shift.title'),
        body: i18n.t('reminders.shift.body', { start: context.format.formatDateTime(subject.shift.startAt) }),
      };
  }
}

export function buildNotificationRequest(
  { key, subject, trigger }: Reminder,
  context: TextContext,
  now: Date,
): NotificationRequest {
  const text = describeSubject(subject, context, trigger.type === 'date' ? new Date(trigger.at) : now);
  return {
    ...text,
    id: key,
    trigger,
    target: { kind: subject.kind, itemId: subject.itemId },
    fingerprint: JSON.stringify([text, trigger]),
  };
}
