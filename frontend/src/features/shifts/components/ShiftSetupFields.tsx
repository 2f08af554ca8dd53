import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getPlatformOptions, getVehicleOptions } from '@/components/catalog-options';
import { ChipField, MultiChipField } from '@/components/ChipField';
import { FormField } from '@/forms/FormField';
import { useCatalog } from '@/hooks/use-catalog';

import type { ShiftFormOutput, ShiftFormValues } from '../data/shift-form';

export function ShiftSetupFields({
  control,
}: {
  control: Control<ShiftFormValues, unknown, ShiftFormOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  return (
    <>
      <FormField control={control} name="platformIds">
        {(field) => (
          <MultiChipField {...field} label={t('terms.platforms')} options={getPlatformOptions(catalog, field.value)} />
        )}
      </FormField>
      {catalog.vehicles.length > 0 && (
        <FormField control={control} name="vehicleId">
          {(field) => <ChipField {...field} label={t('terms.vehicle')} options={getVehicleOptions(catalog)} />}
        </FormField>
      )}
    </>
  );
}
