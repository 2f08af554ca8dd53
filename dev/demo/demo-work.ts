import { randomUUID } from 'node:crypto';

import { type DefaultCategoryKey, getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import type { Change } from '@roadtally/domain/sync/protocol';
import { addDays, addMinutes, startOfDay, subMinutes } from 'date-fns';

import { buildChange } from './build-change';
import { createRandomInt } from './seeded-random';

const DAY_COUNT = 130;
const MONTHLY_INTERVAL_DAYS = 30;
export const DEMO_INITIAL_ODOMETER = 41_250;

export interface DemoContext {
  now: Date;
  vehicleId: string;
  platformIds: string[];
}

interface RecurringExpense {
  category: DefaultCategoryKey;
  intervalDays: number;
  amountRange: [number, number];
  notes: string[];
}

const RECURRING_EXPENSES: RecurringExpense[] = [
  {
    category: 'fuel',
    intervalDays: 3,
    amountRange: [2900, 4400],
    notes: ['Shell', 'Costco Gas', 'Chevron', 'Circle K'],
  },
  { category: 'food', intervalDays: 4, amountRange: [650, 1480], notes: ['Lunch', 'Coffee and a bagel', 'Tacos'] },
  { category: 'tolls', intervalDays: 5, amountRange: [225, 700], notes: ['Bridge', 'Express lane'] },
  { category: 'parking', intervalDays: 11, amountRange: [300, 900], notes: ['Airport lot', 'Downtown meter'] },
  { category: 'other', intervalDays: 17, amountRange: [1200, 1800], notes: ['Car wash'] },
  { category: 'phone', intervalDays: MONTHLY_INTERVAL_DAYS, amountRange: [4500, 4500], notes: ['Phone plan'] },
  {
    category: 'insurance',
    intervalDays: MONTHLY_INTERVAL_DAYS,
    amountRange: [14_800, 14_800],
    notes: ['Rideshare policy'],
  },
];

/** Builds about four months of shifts, income and expenses that end shortly before `now`. */
export function buildDemoWork({ now, vehicleId, platformIds }: DemoContext): Change[] {
  const getRandomInt = createRandomInt(1);
  const changes: Change[] = [];
  let odometer = DEMO_INITIAL_ODOMETER;

  for (let daysAgo = DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const day = startOfDay(addDays(now, -daysAgo));
    const durationMinutes = daysAgo === 0 ? 190 : getRandomInt(250, 480);
    const start = daysAgo === 0 ? subMinutes(now, durationMinutes + 5) : addMinutes(day, getRandomInt(420, 720));
    const end = addMinutes(start, durationMinutes);

    const isDayOff = day.getDay() === 2 && daysAgo > 0;
    const shiftId = isDayOff ? null : randomUUID();

    RECURRING_EXPENSES.forEach(({ category, intervalDays, amountRange, notes }, index) => {
      if ((daysAgo + index * 3) % intervalDays !== 0) return;
      const date = addMinutes(start, getRandomInt(10, durationMinutes - 10)).toISOString();
      const fields = {
        amountMinor: getRandomInt(...amountRange),
        note: notes[getRandomInt(0, notes.length - 1)],
        categoryId: getDefaultCategoryId(category),
      };
      changes.push(
        buildChange('transaction', {
          type: 'expense',
          date,
          vehicleId,
          shiftId: intervalDays < MONTHLY_INTERVAL_DAYS ? shiftId : null,
          ...fields,
        }),
      );
    });

    if (shiftId === null) continue;
    const shiftPlatformIds = platformIds.filter(
      (_id, index) => index === daysAgo % 2 || (index > 1 && getRandomInt(0, 2) === 0),
    );
    const startOdometer = odometer + getRandomInt(0, 9);
    odometer = startOdometer + Math.round((durationMinutes * getRandomInt(15, 22)) / 60);
    const shift = buildChange('shift', {
      id: shiftId,
      mode: 'odometer',
      status: 'closed',
      odometerUnit: 'mi',
      vehicleId,
      platformIds: shiftPlatformIds,
      startAt: start.toISOString(),
      endAt: end.toISOString(),
      startOdometer,
      endOdometer: odometer,
    });
    changes.push(shift);

    for (const platformId of shiftPlatformIds) {
      const amountMinor = Math.round((durationMinutes * getRandomInt(2100, 3150)) / 60 / shiftPlatformIds.length);
      changes.push(
        buildChange('transaction', {
          type: 'income',
          amountMinor,
          date: end.toISOString(),
          platformId,
          vehicleId,
          shiftId,
        }),
      );
    }
  }
  return changes;
}
