import { createDefaultCategories } from '@roadtally/domain/records/default-categories';
import type { Change } from '@roadtally/domain/sync/protocol';
import { subYears } from 'date-fns';

import { defaultCategories } from '../../frontend/src/i18n/en/onboarding';
import { getNextPlatformColor } from '../../frontend/src/theme/colors';
import { buildChange } from './build-change';
import { buildDemoPlanning } from './demo-planning';
import { addDemoRoutes } from './demo-routes';
import { buildDemoVehicleRecords } from './demo-vehicle-records';
import { buildDemoWork, DEMO_INITIAL_ODOMETER } from './demo-work';

const PLATFORM_NAMES = ['Uber', 'DoorDash', 'Lyft', 'Instacart'];

export function buildDemoChanges(userId: string, now: Date): Change[] {
  const platforms = PLATFORM_NAMES.map((name, index) =>
    buildChange('platform', {
      name,
      color: getNextPlatformColor(index),
      createdAt: new Date(now.getTime() + index).toISOString(),
    }),
  );
  const vehicle = buildChange('vehicle', {
    name: 'Prius',
    make: 'Toyota',
    model: 'Prius',
    year: 2021,
    plate: '8KDR214',
    odometerUnit: 'mi',
    odometerReading: DEMO_INITIAL_ODOMETER,
    odometerReadAt: subYears(now, 1).toISOString(),
  });
  const context = { now, vehicleId: vehicle.record.id, platformIds: platforms.map((platform) => platform.record.id) };
  const ledgerChanges = [...addDemoRoutes(buildDemoWork(context)), ...buildDemoVehicleRecords(context)];

  return [
    buildChange('profile', { id: userId, currency: 'USD', distanceUnit: 'mi' }),
    ...createDefaultCategories((key) => defaultCategories[key]).map((category) => buildChange('category', category)),
    ...platforms,
    vehicle,
    ...ledgerChanges,
    ...buildDemoPlanning(context, ledgerChanges),
  ];
}
