import type { DisplaySettings } from '@roadtally/domain/records/account';
import { createDefaultCategories, getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import type { Transaction } from '@roadtally/domain/records/ledger';
import type { Shift } from '@roadtally/domain/records/shifts';
import type { Change } from '@roadtally/domain/sync/protocol';

import { defaultCategories } from '@/i18n/en/onboarding';
import { PLATFORM_COLORS } from '@/theme/colors';

import { buildChange } from '../../dev/demo/build-change';

export { buildChange };

export const UBER_ID = '00000000-0000-4000-8000-000000000001';
export const DOORDASH_ID = '00000000-0000-4000-8000-000000000002';
export const FUEL_ID = getDefaultCategoryId('fuel');

/** The records that onboarding writes: a profile, the default categories, Uber and DoorDash. */
export function buildOnboardingChanges(userId: string, settings: Partial<DisplaySettings> = {}): Change[] {
  return [
    buildChange('profile', { id: userId, currency: 'USD', distanceUnit: 'mi', ...settings }),
    ...createDefaultCategories((key) => defaultCategories[key]).map((category) => buildChange('category', category)),
    buildChange('platform', {
      id: UBER_ID,
      name: 'Uber',
      color: PLATFORM_COLORS.blue,
      createdAt: '2020-01-01T00:00:00Z',
    }),
    buildChange('platform', {
      id: DOORDASH_ID,
      name: 'DoorDash',
      color: PLATFORM_COLORS.red,
      createdAt: '2020-01-02T00:00:00Z',
    }),
  ];
}

export function buildIncome(amountMinor: number, fields: Partial<Transaction> = {}) {
  return buildChange('transaction', {
    type: 'income',
    amountMinor,
    date: new Date().toISOString(),
    platformId: UBER_ID,
    ...fields,
  });
}

export function buildExpense(amountMinor: number, fields: Partial<Transaction> = {}) {
  return buildChange('transaction', {
    type: 'expense',
    amountMinor,
    date: new Date().toISOString(),
    categoryId: FUEL_ID,
    ...fields,
  });
}

/** An odometer shift, open unless `fields.endAt` is set. */
export function buildShift(fields: Partial<Shift> = {}) {
  return buildChange('shift', {
    mode: 'odometer',
    status: fields.endAt ? 'closed' : 'open',
    startAt: new Date().toISOString(),
    odometerUnit: 'mi',
    platformIds: [UBER_ID],
    ...fields,
  });
}
