import { getDocumentExpiry } from '../documents/expiry';
import type { GoalProgress } from '../goals/progress';
import type { LimitStatus } from '../limits/status';
import type { DocumentRecord } from '../records/vehicles';
import type { ReminderRecords, ReminderTarget } from './reminder';

const IMMINENT_DAYS = 3;
const GOAL_DUE_SOON_DAYS = 7;

/** Most urgent first. Documents lead, because an expired one can stop the user from working. */
const REASONS = [
  'documentPastDue',
  'documentImminent',
  'limitOver',
  'limitReached',
  'goalPastDue',
  'limitNear',
  'documentDueSoon',
  'goalDueSoon',
  'goalBehind',
] as const;

const LIMIT_REASONS = { near: 'limitNear', reached: 'limitReached', over: 'limitOver' } as const;

type Reason<Kind extends string> = Extract<(typeof REASONS)[number], `${Kind}${string}`>;

type AttentionSubject =
  | { kind: 'limit'; reason: Reason<'limit'>; limit: LimitStatus }
  | { kind: 'goal'; reason: Reason<'goal'>; progress: GoalProgress; daysLeft: number }
  | { kind: 'document'; reason: Reason<'document'>; record: DocumentRecord; daysLeft: number };

/** `rank` orders items that share a reason; lower is more urgent. */
export type AttentionItem = ReminderTarget & AttentionSubject & { rank: number };

function listLimitItems(limit: LimitStatus): AttentionItem[] {
  if (limit.state === 'within') return [];
  const reason = LIMIT_REASONS[limit.state];
  return [{ kind: 'limit', itemId: limit.budget.id, limit, reason, rank: -limit.percent }];
}

function listGoalItems(progress: GoalProgress): AttentionItem[] {
  const { goal, schedule } = progress;
  if (schedule === null) return [];
  const { pace, daysLeft } = schedule;
  const item = { kind: 'goal', itemId: goal.id, progress, daysLeft, rank: daysLeft } as const;
  if (pace === 'pastDue') return [{ ...item, reason: 'goalPastDue' }];
  if (daysLeft <= GOAL_DUE_SOON_DAYS) return [{ ...item, reason: 'goalDueSoon' }];
  return pace === 'behind' ? [{ ...item, reason: 'goalBehind' }] : [];
}

function listDocumentItems(record: DocumentRecord, now: Date): AttentionItem[] {
  const { status, daysLeft } = getDocumentExpiry(record, now);
  if (status === 'valid') return [];
  const item = { kind: 'document', itemId: record.id, record, daysLeft, rank: daysLeft } as const;
  if (status === 'pastDue') return [{ ...item, reason: 'documentPastDue' }];
  return [{ ...item, reason: daysLeft <= IMMINENT_DAYS ? 'documentImminent' : 'documentDueSoon' }];
}

/** Lists the alerts that Home shows, most urgent first. Notification settings do not affect it. */
export function listAttentionItems(
  { limits, goals, documents }: Omit<ReminderRecords, 'openShifts'>,
  now: Date,
): AttentionItem[] {
  return [
    ...limits.flatMap(listLimitItems),
    ...goals.flatMap(listGoalItems),
    ...documents.flatMap((record) => listDocumentItems(record, now)),
  ].sort((left, right) => REASONS.indexOf(left.reason) - REASONS.indexOf(right.reason) || left.rank - right.rank);
}
