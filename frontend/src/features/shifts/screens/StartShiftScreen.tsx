import type { Shift } from '@roadtally/domain/records/shifts';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { getPlatformOptions } from '@/components/catalog-options';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/ToastHost';
import { useDevice } from '@/device/device';
import { useIsPro } from '@/features/subscription';
import { LocationAccessSheet } from '@/features/tracking';
import { useEditorForm } from '@/forms/use-editor-form';
import { useCatalog } from '@/hooks/use-catalog';
import { useInitialData } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { ShiftModeField } from '../components/ShiftModeField';
import { ShiftSetupFields } from '../components/ShiftSetupFields';
import { StartReadingField } from '../components/StartReadingField';
import { createShiftFormSchema, getShiftFormValues, type ShiftFormValues } from '../data/shift-form';
import { getUsualShiftMode, getUsualShiftSetup } from '../data/shift-queries';
import { startShift } from '../data/shift-writes';
import { useConfirmStartReading } from '../hooks/use-confirm-start-reading';

interface StartShiftFormProps {
  defaultValues: ShiftFormValues;
  defaultMode: Shift['mode'];
}

function StartShiftForm({ defaultValues, defaultMode }: StartShiftFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const { store } = useAccount();
  const { location } = useDevice();
  const confirmStartReading = useConfirmStartReading();
  const isPro = useIsPro();
  const [selectedMode, setSelectedMode] = useState(defaultMode);
  const [isAccessSheetOpen, setIsAccessSheetOpen] = useState(false);
  const mode = isPro ? selectedMode : 'odometer';

  const { form, control, submit, isSubmitting, errorMessage } = useEditorForm({
    schema: createShiftFormSchema(format, { requiresPlatform: getPlatformOptions(catalog).length > 0 }),
    defaultValues,
    onSubmit: async ({ platformIds, vehicleId, startOdometer }, close) => {
      if (mode === 'gps' && (await location.getAccess()) !== 'granted') return setIsAccessSheetOpen(true);
      const shiftVehicle = catalog.vehicles.find(({ id }) => id === vehicleId) ?? null;
      const odometerUnit = shiftVehicle?.odometerUnit ?? format.distanceUnit;
      if (mode === 'odometer' && !(await confirmStartReading(startOdometer, shiftVehicle, odometerUnit))) return;
      const shift = await store.write((writer) =>
        startShift(writer, { mode, platformIds, vehicleId, odometerUnit, startOdometer }),
      );
      if (shift === null) showToast(t('shifts.alreadyOpen'), 'error');
      close();
    },
  });

  function selectMode(nextMode: Shift['mode']): void {
    // An invalid reading in the hidden field would block the form.
    if (nextMode === 'gps') form.resetField('startOdometer');
    setSelectedMode(nextMode);
    setIsAccessSheetOpen(false);
  }

  function submitWithAccess(): void {
    setIsAccessSheetOpen(false);
    submit();
  }

  const selectedVehicleId = useWatch({ control, name: 'vehicleId' });
  const vehicle = catalog.vehicles.find(({ id }) => id === selectedVehicleId) ?? null;
  return (
    <Screen
      title={t('shifts.start')}
      error={errorMessage}
      footer={<Button icon="play" label={t('shifts.start')} isBusy={isSubmitting} onPress={submit} />}
    >
      <ShiftSetupFields control={control} />
      <ShiftModeField value={mode} isPro={isPro} onChange={selectMode} />
      {mode === 'gps' ? (
        <Banner icon="navigate-outline" message={t('shifts.mode.gpsHint')} />
      ) : (
        <StartReadingField form={form} vehicle={vehicle} unit={vehicle?.odometerUnit ?? format.distanceUnit} />
      )}
      {isAccessSheetOpen && (
        <LocationAccessSheet
          onGranted={submitWithAccess}
          onUseOdometer={() => selectMode('odometer')}
          onClose={() => setIsAccessSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function StartShiftScreen({ route }: ScreenProps<'StartShift'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const catalog = useCatalog();
  const formProps = useInitialData(async (db): Promise<StartShiftFormProps> => {
    const now = new Date();
    const setup = await getUsualShiftSetup(db, catalog, now);
    return {
      defaultValues: getShiftFormValues({ ...setup, startAt: now.toISOString(), endAt: null }, locale),
      defaultMode: route.params?.scannedReading === undefined ? await getUsualShiftMode(db, now) : 'odometer',
    };
  });
  return (
    <QueryScreen title={t('shifts.start')} query={formProps}>
      {(props) => <StartShiftForm {...props} />}
    </QueryScreen>
  );
}
