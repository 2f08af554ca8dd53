import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { listRecords } from '@/db/records';
import { sumTransactions } from '@/db/totals';
import { readGoalDetails } from '@/features/goals/data/goal-queries';
import {
  claimCelebrations,
  deleteContribution,
  deleteGoal,
  saveContribution,
  saveGoal,
} from '@/features/goals/data/goal-writes';

import { buildGoal } from '../support/planning-builders';
import { openTestStore } from '../support/test-phone';

/** A goal of 4,000.00. */
async function createGoal(openingMinor: number | null) {
  const store = await openTestStore();
  const goal = buildGoal().record;
  const save = () => store.write((writer) => saveGoal(writer, goal.id, { ...goal, openingMinor }));
  await save();
  return {
    store,
    goal,
    save,
    readDetails: async () => (await readGoalDetails(store.db, goal.id, new Date()))!,
    contribute: (amountMinor: number, id: string = randomUUID(), date = new Date().toISOString()) =>
      store.write((writer) => saveContribution(writer, goal.id, id, { amountMinor, date })),
  };
}

test('what is saved already becomes one contribution, however often the goal is saved', async () => {
  const { save, readDetails } = await createGoal(50_000);
  await save();
  expect((await readDetails()).progress).toMatchObject({ savedMinor: 50_000, openingMinor: 50_000 });
});

test('150.25 withdrawn from a reached goal of 4,000.00 leaves 3,849.75 and makes it active', async () => {
  const { contribute, readDetails } = await createGoal(400_000);
  expect((await readDetails()).progress.status).toBe('reached');
  await contribute(-15_025);
  expect((await readDetails()).progress).toMatchObject({ savedMinor: 384_975, status: 'active' });
});

test('a withdrawal above the balance is refused', async () => {
  const { contribute, readDetails } = await createGoal(5000);
  expect(await contribute(-5001)).toEqual({ availableMinor: 5000 });
  expect((await readDetails()).progress.savedMinor).toBe(5000);
});

test('a corrected withdrawal is checked without its stored amount', async () => {
  const { contribute, readDetails } = await createGoal(5000);
  const withdrawalId = randomUUID();
  await contribute(-4000, withdrawalId);
  await contribute(-5000, withdrawalId);
  expect((await readDetails()).progress.savedMinor).toBe(0);
});

test('a contribution that covers a withdrawal cannot be deleted', async () => {
  const { store, goal, contribute, readDetails } = await createGoal(null);
  const depositId = randomUUID();
  await contribute(5000, depositId);
  await contribute(-4000);
  await store.write((writer) => deleteContribution(writer, goal.id, depositId));
  expect((await readDetails()).progress.savedMinor).toBe(1000);
});

test('the history orders a backdated contribution by its date', async () => {
  const { contribute, readDetails } = await createGoal(5000);
  await contribute(1000, randomUUID(), '2020-01-01T00:00:00Z');
  expect((await readDetails()).history.map(({ balanceMinor }) => balanceMinor)).toEqual([1000, 6000]);
});

test('contributions are not transactions', async () => {
  const { store, contribute } = await createGoal(5000);
  await contribute(-1000);
  expect(await sumTransactions(store.db, {})).toEqual({ incomeMinor: 0, expenseMinor: 0, transactionCount: 0 });
});

test('each target is celebrated once', async () => {
  const { store, goal } = await createGoal(500_000);
  const raisedGoal = { ...goal, targetMinor: 500_000 };
  const claimedGoals = await store.write((writer) => claimCelebrations(writer, [goal, goal, raisedGoal]));
  expect(claimedGoals).toEqual([goal, raisedGoal]);
});

test('deleting a goal deletes its contributions', async () => {
  const { store, goal } = await createGoal(5000);
  await store.write((writer) => deleteGoal(writer, goal.id));
  expect(await listRecords(store.db, 'goalContribution')).toEqual([]);
});
