import type { Shift } from '@roadtally/domain/records/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ReadingField } from '@/components/NumberFields';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { findRecord } from '@/db/records';
import { useLiveRoute } from '@/features/tracking';
import { createReadingSchema } from '@/forms/field-schemas';
import { FormField } from '@/forms/FormField';
import { useEditorForm } from '@/forms/use-editor-form';
import { useInitialData } from '@/hooks/use-store-query';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { switchToOdometer } from '../data/shift-writes';

function SwitchToOdometerForm({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDistance } = useFormat();
  const { store } = useAccount();
  const gpsDistanceM = useLiveRoute(shift.id)?.gpsDistanceM ?? 0;

  const { control, submit, isSubmitting, errorMessage } = useEditorForm({
    schema: z.object({ reading: createReadingSchema(locale) }),
    defaultValues: { reading: '' },
    onSubmit: async ({ reading }, close) => {
      await store.write((writer) => switchToOdometer(writer, shift.id, reading));
      close();
    },
  });

  return (
    <Screen
      title={t('shifts.switch.title')}
      error={errorMessage}
      footer={<Button label={t('shifts.switch.confirm')} isBusy={isSubmitting} onPress={submit} />}
    >
      <FormField control={control} name="reading">
        {(field) => (
          <ReadingField
            {...field}
            label={t('shifts.switch.reading')}
            hint={t('shifts.switch.hint')}
            unit={shift.odometerUnit}
            size="large"
            autoFocus
          />
        )}
      </FormField>
      {gpsDistanceM > 0 && (
        <Banner tone="positive" message={t('shifts.switch.kept', { distance: formatDistance(gpsDistanceM) })} />
      )}
    </Screen>
  );
}

export function SwitchToOdometerScreen({ route }: ScreenProps<'SwitchToOdometer'>): ReactNode {
  const { t } = useTranslation();
  const shiftQuery = useInitialData((db) => findRecord(db, 'shift', route.params.shiftId));
  return (
    <QueryScreen title={t('shifts.switch.title')} query={shiftQuery}>
      {(shift) => <SwitchToOdometerForm shift={shift} />}
    </QueryScreen>
  );
}
