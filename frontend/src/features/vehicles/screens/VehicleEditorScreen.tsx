import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDistanceUnitOptions } from '@/components/catalog-options';
import { Field } from '@/components/Field';
import { ReadingField } from '@/components/NumberFields';
import { QueryScreen } from '@/components/QueryScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { EditorScreen } from '@/forms/EditorScreen';
import { FormField } from '@/forms/FormField';
import { useEditorData } from '@/forms/use-editor-data';
import { useEditorForm, useRecordId } from '@/forms/use-editor-form';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { createVehicleFormSchema, getVehicleFormValues } from '../data/vehicle-form';
import { findVehicleSummary, type VehicleSummary } from '../data/vehicle-queries';
import { saveVehicle } from '../data/vehicle-writes';

const OPTIONAL_FIELDS = [
  { name: 'make', inputProps: { autoCapitalize: 'words' } },
  { name: 'model', inputProps: { autoCapitalize: 'words', autoCorrect: false } },
  { name: 'year', inputProps: { inputMode: 'numeric' } },
  { name: 'plate', inputProps: { autoCapitalize: 'characters', autoCorrect: false } },
] as const;

function VehicleEditor({ initial }: { initial?: VehicleSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useAccount();
  const id = useRecordId(initial?.vehicle.id);
  const { control, ...submission } = useEditorForm({
    schema: createVehicleFormSchema(format.locale),
    defaultValues: getVehicleFormValues(initial, format),
    onSubmit: async (fields, close) => {
      await store.write((writer) => saveVehicle(writer, id, fields, initial));
      showToast(t('vehicles.saved'));
      close();
    },
  });
  const odometerUnit = useWatch({ control, name: 'odometerUnit' });

  return (
    <EditorScreen title={t(initial ? 'vehicles.edit' : 'vehicles.add')} submission={submission}>
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('vehicles.name')}
            placeholder={t('vehicles.namePlaceholder')}
            autoFocus={!initial}
          />
        )}
      </FormField>
      <FormField control={control} name="odometer">
        {(field) => (
          <ReadingField
            {...field}
            label={t('vehicles.odometer')}
            placeholder={t('common.optional')}
            unit={odometerUnit}
          />
        )}
      </FormField>
      <FormField control={control} name="odometerUnit">
        {(field) => (
          <Field label={t('vehicles.odometerUnit')} hint={initial && t('vehicles.odometerUnitHint')}>
            <SegmentedControl {...field} label={t('vehicles.odometerUnit')} options={getDistanceUnitOptions()} />
          </Field>
        )}
      </FormField>
      {OPTIONAL_FIELDS.map(({ name, inputProps }) => (
        <FormField key={name} control={control} name={name}>
          {(field) => (
            <TextField {...field} {...inputProps} label={t(`vehicles.${name}`)} placeholder={t('common.optional')} />
          )}
        </FormField>
      ))}
    </EditorScreen>
  );
}

function ExistingVehicleEditor({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const summary = useEditorData({ isExisting: true }, (db) => findVehicleSummary(db, vehicleId));
  return (
    <QueryScreen title={t('vehicles.edit')} query={summary}>
      {(initial) => <VehicleEditor initial={initial} />}
    </QueryScreen>
  );
}

export function VehicleEditorScreen({ route: { params } }: ScreenProps<'VehicleEditor'>): ReactNode {
  return params ? <ExistingVehicleEditor vehicleId={params.vehicleId} /> : <VehicleEditor />;
}
