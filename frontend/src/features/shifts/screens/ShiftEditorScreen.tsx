import { useNavigation } from '@react-navigation/native';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { Shift } from '@roadtally/domain/records/shifts';
import { isOpenGpsShift } from '@roadtally/domain/shifts/rules';
import { setHours } from 'date-fns/setHours';
import { startOfYesterday } from 'date-fns/startOfYesterday';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getPlatformOptions } from '@/components/catalog-options';
import { ReadingField } from '@/components/NumberFields';
import { QueryScreen } from '@/components/QueryScreen';
import { showToast } from '@/components/ToastHost';
import { findRecord } from '@/db/records';
import { EditorScreen } from '@/forms/EditorScreen';
import { FormField } from '@/forms/FormField';
import { useEditorData } from '@/forms/use-editor-data';
import { useEditorForm, useRecordId } from '@/forms/use-editor-form';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps, StackNavigation } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { ShiftSetupFields } from '../components/ShiftSetupFields';
import { ShiftTimeFields } from '../components/ShiftTimeFields';
import { createShiftFormSchema, getShiftFormValues, type ShiftFormValues } from '../data/shift-form';
import { getUsualShiftSetup } from '../data/shift-queries';
import { updateShift } from '../data/shift-writes';
import { useConfirmUnusualShift } from '../hooks/use-confirm-unusual-shift';

const PAST_SHIFT_HOURS = { start: 9, end: 17 };

interface ShiftEditorProps {
  defaultValues: ShiftFormValues;
  shift?: Shift;
}

function ShiftEditor({ defaultValues, shift }: ShiftEditorProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const navigation = useNavigation<StackNavigation>();
  const { store } = useAccount();
  const id = useRecordId(shift?.id);
  const confirmUnusualShift = useConfirmUnusualShift();

  // An existing shift keeps its unit, so its readings are never reinterpreted.
  function getUnit(vehicleId: string | null): DistanceUnit {
    return (
      shift?.odometerUnit ??
      catalog.vehicles.find((vehicle) => vehicle.id === vehicleId)?.odometerUnit ??
      format.distanceUnit
    );
  }

  const { form, control, ...submission } = useEditorForm({
    schema: createShiftFormSchema(format, {
      requiresPlatform: getPlatformOptions(catalog).length > 0,
      storedShift: shift,
    }),
    defaultValues,
    onSubmit: async (values, close) => {
      const { platformIds, vehicleId, startAt, startOdometer } = values;
      const odometerUnit = getUnit(vehicleId);
      if (!(await confirmUnusualShift(values, odometerUnit))) return;
      await store.write(async (writer) => {
        if (shift === undefined)
          await writer.save('shift', id, { ...values, odometerUnit, mode: 'odometer', status: 'closed' });
        else
          await updateShift(
            writer,
            id,
            shift.status === 'open' ? { platformIds, vehicleId, startAt, startOdometer } : values,
          );
      });
      showToast(t('shifts.saved'));
      // A past shift goes on to its summary, which takes the income.
      close(shift === undefined ? () => navigation.replace('ShiftSummary', { shiftId: id }) : undefined);
    },
  });
  const [selectedVehicleId, endAt, endOdometer] = useWatch({ control, name: ['vehicleId', 'endAt', 'endOdometer'] });
  const readingProps = { unit: getUnit(selectedVehicleId), placeholder: t('common.optional') };

  return (
    <EditorScreen title={t(shift ? 'shifts.edit' : 'shifts.addPast')} submission={submission}>
      <ShiftTimeFields form={form} isNewShift={shift === undefined} />
      <ShiftSetupFields control={control} />
      {!(shift && isOpenGpsShift(shift)) && (
        <FormField control={control} name="startOdometer">
          {(field) => <ReadingField {...field} {...readingProps} label={t('shifts.startReading')} />}
        </FormField>
      )}
      {endAt !== null && (
        <FormField control={control} name="endOdometer">
          {(field) => <ReadingField {...field} {...readingProps} label={t('shifts.endReading')} />}
        </FormField>
      )}
      {endAt !== null && (
        <FormField control={control} name="manualDistance">
          {(field) =>
            (endOdometer === '' || field.error !== undefined) && (
              <ReadingField
                {...field}
                {...readingProps}
                label={t('shifts.distance')}
                hint={t(shift?.mode === 'gps' ? 'shifts.distanceOverGpsHint' : 'shifts.distanceInsteadHint')}
              />
            )
          }
        </FormField>
      )}
    </EditorScreen>
  );
}

export function ShiftEditorScreen({ route: { params } }: ScreenProps<'ShiftEditor'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const catalog = useCatalog();
  const editorProps = useEditorData(
    { isExisting: params !== undefined },
    async (db): Promise<ShiftEditorProps | null> => {
      if (params !== undefined) {
        const shift = await findRecord(db, 'shift', params.shiftId);
        return shift && { shift, defaultValues: getShiftFormValues(shift, locale) };
      }
      const times = {
        startAt: setHours(startOfYesterday(), PAST_SHIFT_HOURS.start).toISOString(),
        endAt: setHours(startOfYesterday(), PAST_SHIFT_HOURS.end).toISOString(),
      };
      return {
        defaultValues: getShiftFormValues({ ...(await getUsualShiftSetup(db, catalog, new Date())), ...times }, locale),
      };
    },
  );
  return (
    <QueryScreen title={t(params ? 'shifts.edit' : 'shifts.addPast')} query={editorProps}>
      {(props) => <ShiftEditor {...props} />}
    </QueryScreen>
  );
}
