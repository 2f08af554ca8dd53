import type { DisplaySettings } from '@roadtally/domain/records/account';
import { createDefaultCategories } from '@roadtally/domain/records/default-categories';

import { addPlatform } from '@/db/platforms';
import type { Writer } from '@/db/writer';
import { i18n } from '@/i18n/i18n';

export interface VehicleAnswers {
  /** Empty when the user adds no vehicle. */
  name: string;
  odometer: number | null;
}

interface OnboardingAnswers {
  settings: DisplaySettings;
  platformNames: string[];
  vehicle: VehicleAnswers;
}

export async function completeOnboarding(
  writer: Writer,
  userId: string,
  { settings, platformNames, vehicle }: OnboardingAnswers,
): Promise<void> {
  await writer.save('profile', userId, settings);
  for (const category of createDefaultCategories((key) => i18n.t(`defaultCategories.${key}`)))
    await writer.insertIfAbsent('category', category);
  for (const name of platformNames) await addPlatform(writer, name);
  if (vehicle.name === '') return;
  await writer.save('vehicle', writer.createId(), {
    name: vehicle.name,
    odometerUnit: settings.distanceUnit,
    odometerReading: vehicle.odometer,
    odometerReadAt: vehicle.odometer === null ? null : writer.now.toISOString(),
  });
}
