import { getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import type { Change } from '@roadtally/domain/sync/protocol';
import { formatCalendarDate } from '@roadtally/domain/time/dates';
import { addDays, subDays } from 'date-fns';

import { buildChange } from './build-change';
import { DEMO_INITIAL_ODOMETER, type DemoContext } from './demo-work';

const SERVICES = [
  { serviceType: 'Oil change', daysAgo: 112, milesDriven: 1780, costMinor: 7995, note: '0W-16 synthetic' },
  { serviceType: 'Front brake pads', daysAgo: 67, milesDriven: 6240, costMinor: 21_400, note: '12-month warranty' },
  { serviceType: 'Oil change and tyre rotation', daysAgo: 23, milesDriven: 10_610, costMinor: 10_450, note: '' },
];

const DOCUMENTS = [
  { kind: 'inspection', title: 'Rideshare inspection', daysLeft: 9 },
  { kind: 'insurance', title: 'Insurance', daysLeft: 74 },
  { kind: 'registration', title: 'Registration', daysLeft: 201 },
  { kind: 'license', title: 'Driving licence', daysLeft: 820 },
] as const;

export function buildDemoVehicleRecords({ now, vehicleId }: DemoContext): Change[] {
  const serviceChanges = SERVICES.flatMap(({ daysAgo, milesDriven, ...fields }) => {
    const date = subDays(now, daysAgo).toISOString();
    const expense = buildChange('transaction', {
      type: 'expense',
      amountMinor: fields.costMinor,
      date,
      categoryId: getDefaultCategoryId('maintenance'),
      vehicleId,
      note: fields.serviceType,
    });
    const service = buildChange('maintenanceRecord', {
      ...fields,
      vehicleId,
      date,
      odometer: DEMO_INITIAL_ODOMETER + milesDriven,
      transactionId: expense.record.id,
    });
    return [expense, service];
  });
  const documentChanges = DOCUMENTS.map(({ kind, title, daysLeft }) =>
    buildChange('documentRecord', {
      kind,
      title,
      vehicleId: kind === 'license' ? null : vehicleId,
      expiresAt: formatCalendarDate(addDays(now, daysLeft)),
    }),
  );
  return [...serviceChanges, ...documentChanges];
}
