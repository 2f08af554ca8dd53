import { formatReadingInput } from '@roadtally/domain/input/reading';
import {
  type DistanceUnit,
  distanceUnitSchema,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '@roadtally/domain/records/fields';
import { MAX_VEHICLE_YEAR, MIN_VEHICLE_YEAR } from '@roadtally/domain/records/vehicles';
import { z } from 'zod';

import {
  allowBlank,
  createOptionalTextSchema,
  createReadingSchema,
  createRequiredTextSchema,
} from '@/forms/field-schemas';
import { i18n } from '@/i18n/i18n';

import { createIntegerSchema } from './integer-schema';
import type { VehicleSummary } from './vehicle-queries';
import type { VehicleFields } from './vehicle-writes';

type VehicleFormValues = Record<'name' | 'make' | 'model' | 'year' | 'plate' | 'odometer', string> & {
  odometerUnit: DistanceUnit;
};

export function createVehicleFormSchema(locale: string): z.ZodType<VehicleFields, VehicleFormValues> {
  const optionalName = allowBlank(createOptionalTextSchema(MAX_NAME_LENGTH));
  return z.object({
    name: createRequiredTextSchema(MAX_TITLE_LENGTH),
    odometer: allowBlank(createReadingSchema(locale)),
    odometerUnit: distanceUnitSchema,
    make: optionalName,
    model: optionalName,
    year: allowBlank(createIntegerSchema(MIN_VEHICLE_YEAR, MAX_VEHICLE_YEAR, i18n.t('vehicles.yearInvalid'))),
    plate: optionalName,
  });
}

/** Returns the values of a new vehicle when `summary` is undefined. */
export function getVehicleFormValues(
  summary: VehicleSummary | undefined,
  { locale, distanceUnit }: { locale: string; distanceUnit: DistanceUnit },
): VehicleFormValues {
  const vehicle = summary?.vehicle;
  return {
    name: vehicle?.name ?? '',
    odometer: formatReadingInput(summary?.odometer ?? null, locale),
    odometerUnit: vehicle?.odometerUnit ?? distanceUnit,
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: String(vehicle?.year ?? ''),
    plate: vehicle?.plate ?? '',
  };
}
