import { getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import { beforeEach, describe, expect, it } from 'vitest';

import { addPlatform } from '@/db/platforms';
import { findRecord, listRecords } from '@/db/records';
import { outbox } from '@/db/schema/local';
import type { Store } from '@/db/store';
import { RecordDeletedError } from '@/db/writer';
import { deleteCategory, listCategoryUsage } from '@/features/settings/data/categories';
import { getCurrencyChangeRule } from '@/features/settings/data/currency-change';
import { hasCompletedFirstPull } from '@/sync/pull';

import { buildChange, buildExpense, buildOnboardingChanges, FUEL_ID, UBER_ID } from '../support/builders';
import { insertChanges, openTestStore } from '../support/test-phone';

const CHARGING_ID = getDefaultCategoryId('charging');
const FUEL_LIMIT = buildChange('budget', { categoryId: FUEL_ID, period: 'month', limitMinor: 10_000 });

let store: Store;

beforeEach(async () => {
  store = await openTestStore();
  await insertChanges(store, buildOnboardingChanges(crypto.randomUUID()));
});

describe('addPlatform', () => {
  it('adds no second platform for an equivalent name', async () => {
    await store.write((writer) => addPlatform(writer, 'uber '));
    expect(await listRecords(store.db, 'platform')).toMatchObject([{ name: 'Uber' }, { name: 'DoorDash' }]);
  });

  it('restores an archived platform with an equivalent name', async () => {
    await store.write((writer) => writer.update('platform', UBER_ID, { archived: true }));
    expect(await store.write((writer) => addPlatform(writer, 'UBER'))).toMatchObject({ id: UBER_ID, archived: false });
  });
});

describe('deleteCategory', () => {
  beforeEach(() => insertChanges(store, [buildExpense(3000), buildExpense(4000), FUEL_LIMIT]));

  it('moves expenses to the replacement', async () => {
    await store.write((writer) => deleteCategory(writer, FUEL_ID, CHARGING_ID));
    const [firstUsage] = await listCategoryUsage(store.db);
    expect(firstUsage).toMatchObject({ category: { id: CHARGING_ID }, expenseCount: 2 });
  });

  it("deletes the category's limits", async () => {
    await store.write((writer) => deleteCategory(writer, FUEL_ID, CHARGING_ID));
    expect(await listRecords(store.db, 'budget')).toEqual([]);
  });

  it('queues every moved record for sync', async () => {
    await store.db.delete(outbox);
    await store.write((writer) => deleteCategory(writer, FUEL_ID, CHARGING_ID));
    const entries = await store.db.select().from(outbox).orderBy(outbox.entity);
    expect(entries.map((entry) => entry.entity)).toEqual(['budget', 'category', 'transaction', 'transaction']);
  });

  it('keeps the category when the replacement was deleted', async () => {
    await store.write((writer) => deleteCategory(writer, CHARGING_ID, null));
    await expect(store.write((writer) => deleteCategory(writer, FUEL_ID, CHARGING_ID))).rejects.toThrow(
      RecordDeletedError,
    );
    expect(await findRecord(store.db, 'category', FUEL_ID)).not.toBeNull();
  });
});

describe('getCurrencyChangeRule', () => {
  beforeEach(() => store.write((writer) => hasCompletedFirstPull.write(writer, true)));

  it('allows any currency while no amount exists', async () => {
    expect(await getCurrencyChangeRule(store.db, 'USD', 'JPY')).toBe('allowed');
  });

  it('needs a confirmation for equal decimals once an amount exists', async () => {
    await insertChanges(store, [buildExpense(3000)]);
    expect(await getCurrencyChangeRule(store.db, 'USD', 'EUR')).toBe('needsConfirmation');
  });

  it.each([buildExpense(3000), FUEL_LIMIT, buildChange('savingsGoal', { name: 'Tires', targetMinor: 40_000 })])(
    'refuses other decimals once a $entity exists',
    async (change) => {
      await insertChanges(store, [change]);
      expect(await getCurrencyChangeRule(store.db, 'USD', 'JPY')).toBe('refused');
    },
  );

  it('refuses other decimals until the first pull completes', async () => {
    await store.write((writer) => hasCompletedFirstPull.write(writer, false));
    expect(await getCurrencyChangeRule(store.db, 'USD', 'KWD')).toBe('refused');
  });
});
