import { formatReadingInput } from '@roadtally/domain/input/reading';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { getPlatformOptions } from '@/components/catalog-options';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/ToastHost';
import { getCurrentOdometer, ODOMETER_TOPICS } from '@/db/odometer';
import { FormField } from '@/forms/FormField';
import { useEditorForm } from '@/forms/use-editor-form';
import { useCatalog } from '@/hooks/use-catalog';
import { useInitialData, useStoreQuery } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { ScannableReadingField } from '../components/ScannableReadingField';
import { ShiftSetupFields } from '../components/ShiftSetupFields';
import { createShiftFormSchema, getShiftFormValues, type ShiftFormValues } from '../data/shift-form';
import { getUsualShiftSetup } from '../data/shift-queries';
import { startShift } from '../data/shift-writes';

function StartShiftForm({ defaultValues }: { defaultValues: ShiftFormValues }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const { store } = useAccount();

  const { form, control, submit, isSubmitting, errorMessage } = useEditorForm({
    schema: createShiftFormSchema(format, { requiresPlatform: getPlatformOptions(catalog).length > 0 }),
    defaultValues,
    onSubmit: async ({ platformIds, vehicleId, startOdometer }, close) => {
      const odometerUnit = catalog.vehicles.find(({ id }) => id === vehicleId)?.odometerUnit ?? format.distanceUnit;
      const shift = await store.write((writer) =>
        startShift(writer, { mode: 'odometer', platformIds, vehicleId, odometerUnit, startOdometer }),
      );
      if (shift === null) showToast(t('shifts.alreadyOpen'), 'error');
      close();
    },
  });

  const selectedVehicleId = useWatch({ control, name: 'vehicleId' });
  const vehicle = catalog.vehicles.find(({ id }) => id === selectedVehicleId) ?? null;
  const unit = vehicle?.odometerUnit ?? format.distanceUnit;
  const lastOdometer =
    useStoreQuery({
      key: ['currentOdometer', vehicle, unit],
      topics: ODOMETER_TOPICS,
      read: (db) => getCurrentOdometer(db, vehicle, unit),
    }).data ?? null;

  // Offers the vehicle's last reading, unless the user has typed or scanned one.
  useEffect(() => {
    if (!form.getFieldState('startOdometer').isDirty)
      form.resetField('startOdometer', { defaultValue: formatReadingInput(lastOdometer, format.locale) });
  }, [form, lastOdometer, format.locale]);

  const hint =
    lastOdometer === null
      ? t('shifts.noOdometerHint')
      : t('shifts.lastReadingHint', { reading: format.formatReading(lastOdometer, unit) });
  return (
    <Screen
      title={t('shifts.start')}
      error={errorMessage}
      footer={<Button icon="play" label={t('shifts.start')} isBusy={isSubmitting} onPress={submit} />}
    >
      <ShiftSetupFields control={control} />
      <FormField control={control} name="startOdometer">
        {(field) => (
          <ScannableReadingField
            {...field}
            label={t('shifts.startReading')}
            unit={unit}
            hint={hint}
            lastOdometer={lastOdometer}
          />
        )}
      </FormField>
    </Screen>
  );
}

export function StartShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const catalog = useCatalog();
  const defaultValues = useInitialData(async (db) => {
    const now = new Date();
    return getShiftFormValues(
      { ...(await getUsualShiftSetup(db, catalog, now)), startAt: now.toISOString(), endAt: null },
      locale,
    );
  });
  return (
    <QueryScreen title={t('shifts.start')} query={defaultValues}>
      {(values) => <StartShiftForm defaultValues={values} />}
    </QueryScreen>
  );
}
