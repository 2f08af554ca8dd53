import { randomUUID } from 'node:crypto';

import { getGoalProgress } from '@roadtally/domain/goals/progress';
import { getLimitStatus } from '@roadtally/domain/limits/status';
import { listAttentionItems } from '@roadtally/domain/reminders/attention';
import { groupByEntity } from '@roadtally/domain/sync/protocol';
import { expect, test } from 'vitest';

import { listGoalProgress } from '@/db/goals';
import { listLimitStatuses } from '@/db/limits';
import { putRecords } from '@/db/records';

import { buildDemoChanges } from '../../dev/demo/demo-changes';
import { buildBudget, buildGoal, buildInsurance } from '../support/planning-builders';
import { openTestStore } from '../support/test-phone';

test('Home lists only what needs attention, most urgent first', () => {
  const now = new Date('2027-03-10T12:00');
  const limits = [1000, 8500, 12_000].map((spentMinor) => getLimitStatus(buildBudget().record, spentMinor, now));
  const goals = [null, '2027-09-01', '2027-03-15', '2027-03-01'].map((dueDate) => {
    const goal = buildGoal({ dueDate, createdAt: '2027-01-01T12:00:00Z' }).record;
    return getGoalProgress(goal, { savedMinor: 0, openingMinor: 0 }, now);
  });
  const documents = ['2027-09-01', '2027-03-20', '2027-03-11', '2027-03-09'].map((date) => buildInsurance(date).record);

  expect(listAttentionItems({ limits, goals, documents }, now).map(({ reason }) => reason)).toEqual([
    'documentPastDue',
    'documentImminent',
    'limitOver',
    'goalPastDue',
    'limitNear',
    'documentDueSoon',
    'goalDueSoon',
    'goalBehind',
  ]);
});

test.each(['2027-02-01T00:01', '2027-03-14T12:00', '2027-06-16T08:00', '2027-10-31T23:59', '2028-02-29T18:00'])(
  'the demo account built at %s has limits and goals in each state',
  async (localTime) => {
    const now = new Date(localTime);
    const store = await openTestStore();
    await store.write(async ({ tx }) => {
      for (const [entity, records] of groupByEntity(buildDemoChanges(randomUUID(), now)))
        await putRecords(tx, entity, records);
    });

    const limitStates = (await listLimitStatuses(store.db, now)).map(({ state }) => state);
    const goalStates = (await listGoalProgress(store.db, now)).map(({ schedule, status }) => schedule?.pace ?? status);
    expect(limitStates).toEqual(['over', 'reached', 'near', 'within']);
    expect(goalStates.sort()).toEqual(['active', 'ahead', 'archived', 'behind', 'onTrack', 'pastDue', 'reached']);
  },
);
