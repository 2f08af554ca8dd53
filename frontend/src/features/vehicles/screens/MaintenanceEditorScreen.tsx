import type { Vehicle } from '@roadtally/domain/records/vehicles';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/DateFields';
import { AmountField, ReadingField } from '@/components/NumberFields';
import { QueryScreen } from '@/components/QueryScreen';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { findRecord } from '@/db/records';
import { LimitImpactLine } from '@/features/limits';
import { PhotoField, writeWithPhoto } from '@/features/photos';
import { EditorScreen } from '@/forms/EditorScreen';
import { FormField } from '@/forms/FormField';
import { useEditorData } from '@/forms/use-editor-data';
import { useEditorForm, useRecordId } from '@/forms/use-editor-form';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import {
  createMaintenanceFormSchema,
  getMaintenanceFormValues,
  getNewMaintenanceValues,
  type MaintenanceFormValues,
} from '../data/maintenance-form';
import { findMaintenanceDetails } from '../data/maintenance-queries';
import { saveMaintenance, selectMaintenanceCategoryId } from '../data/maintenance-writes';

interface MaintenanceEditorProps {
  vehicle: Vehicle;
  defaultValues: MaintenanceFormValues;
  maintenanceId?: string;
  expenseId?: string | null;
}

function MaintenanceEditor({ vehicle, defaultValues, maintenanceId, expenseId }: MaintenanceEditorProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const id = useRecordId(maintenanceId);
  const isNew = maintenanceId === undefined;
  const { control, ...submission } = useEditorForm({
    schema: createMaintenanceFormSchema(format),
    defaultValues,
    onSubmit: async ({ photo, ...fields }, close) => {
      await writeWithPhoto(account, photo, 'receipt', (writer, attachmentId) =>
        saveMaintenance(writer, id, { ...fields, vehicleId: vehicle.id, attachmentId }),
      );
      showToast(t('maintenance.saved'));
      close();
    },
  });

  const [cost, date] = useWatch({ control, name: ['cost', 'date'] });
  const categoryId = selectMaintenanceCategoryId(useCatalog().categories);

  return (
    <EditorScreen title={t(isNew ? 'maintenance.add' : 'maintenance.edit')} submission={submission}>
      <FormField control={control} name="serviceType">
        {(field) => (
          <TextField
            {...field}
            label={t('maintenance.name')}
            placeholder={t('maintenance.serviceTypePlaceholder')}
            autoFocus={isNew}
          />
        )}
      </FormField>
      <FormField control={control} name="cost">
        {(field) => <AmountField {...field} label={t('maintenance.cost')} hint={t('maintenance.costHint')} />}
      </FormField>
      <LimitImpactLine transactionId={expenseId ?? id} amount={cost} categoryId={categoryId} date={date} />
      <FormField control={control} name="date">
        {(field) => <DateTimeField {...field} label={t('terms.dateTime')} />}
      </FormField>
      <FormField control={control} name="odometer">
        {(field) => (
          <ReadingField
            {...field}
            label={t('vehicles.odometer')}
            placeholder={t('common.optional')}
            unit={vehicle.odometerUnit}
          />
        )}
      </FormField>
      <FormField control={control} name="note">
        {(field) => <TextField {...field} label={t('terms.note')} placeholder={t('common.optional')} multiline />}
      </FormField>
      <FormField control={control} name="photo">
        {(field) => <PhotoField {...field} />}
      </FormField>
    </EditorScreen>
  );
}

export function MaintenanceEditorScreen({ route: { params } }: ScreenProps<'MaintenanceEditor'>): ReactNode {
  const format = useFormat();
  const editorProps = useEditorData(
    { isExisting: 'maintenanceId' in params },
    async (db): Promise<MaintenanceEditorProps | null> => {
      if ('vehicleId' in params) {
        const vehicle = await findRecord(db, 'vehicle', params.vehicleId);
        return vehicle && { vehicle, defaultValues: getNewMaintenanceValues(new Date()) };
      }
      const details = await findMaintenanceDetails(db, params.maintenanceId);
      if (details === null) return null;
      const { vehicle, record } = details;
      return {
        vehicle,
        maintenanceId: record.id,
        expenseId: record.transactionId,
        defaultValues: getMaintenanceFormValues(record, format),
      };
    },
  );

  return (
    <QueryScreen title="" query={editorProps}>
      {(props) => <MaintenanceEditor {...props} />}
    </QueryScreen>
  );
}
