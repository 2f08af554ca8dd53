import { MAX_NAME_LENGTH } from '@roadtally/domain/records/fields';
import { useLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getDistanceUnitOptions } from '@/components/catalog-options';
import { CurrencyField } from '@/components/CurrencyField';
import { Field } from '@/components/Field';
import { ReadingField } from '@/components/NumberFields';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { allowBlank, createOptionalTextSchema, createReadingSchema } from '@/forms/field-schemas';
import { FormField } from '@/forms/FormField';
import { useSubmitForm } from '@/forms/use-submit-form';
import { useAccount } from '@/session/account';

import { PlatformsStep } from '../components/PlatformsStep';
import { type Step, StepLayout } from '../components/StepLayout';
import { completeOnboarding } from '../data/complete-onboarding';
import { getRegionalDefaults } from '../data/regional-defaults';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { store, userId } = useAccount();
  const [locale] = useLocales();
  const defaults = getRegionalDefaults(locale);
  const [step, setStep] = useState<Step>('units');
  const [currency, setCurrency] = useState(defaults.currency);
  const [distanceUnit, setDistanceUnit] = useState(defaults.distanceUnit);
  const [platformNames, setPlatformNames] = useState<string[]>([]);

  const { control, submit, isSubmitting, errorMessage } = useSubmitForm({
    schema: z
      .object({
        name: createOptionalTextSchema(MAX_NAME_LENGTH),
        odometer: allowBlank(createReadingSchema(locale.languageTag)),
      })
      .refine(({ name, odometer }) => name !== '' || odometer === null, {
        path: ['name'],
        message: t('onboarding.vehicle.nameRequired'),
      }),
    defaultValues: { name: '', odometer: '' },
    onSubmit: (vehicle) =>
      store.write((writer) =>
        completeOnboarding(writer, userId, { settings: { currency, distanceUnit }, platformNames, vehicle }),
      ),
  });

  if (step === 'units') {
    return (
      <StepLayout step="units" onContinue={() => setStep('platforms')}>
        <CurrencyField value={currency} onChange={setCurrency} />
        <Field label={t('terms.distanceUnit')}>
          <SegmentedControl
            label={t('terms.distanceUnit')}
            options={getDistanceUnitOptions()}
            value={distanceUnit}
            onChange={setDistanceUnit}
          />
        </Field>
      </StepLayout>
    );
  }
  if (step === 'platforms') {
    return (
      <PlatformsStep
        suggestedNames={defaults.platformNames}
        selectedNames={platformNames}
        onChange={setPlatformNames}
        onBack={() => setStep('units')}
        onContinue={() => setStep('vehicle')}
      />
    );
  }
  return (
    <StepLayout
      step="vehicle"
      onBack={() => setStep('platforms')}
      onContinue={submit}
      isBusy={isSubmitting}
      error={errorMessage}
    >
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('onboarding.vehicle.name')}
            placeholder={t('onboarding.vehicle.namePlaceholder')}
          />
        )}
      </FormField>
      <FormField control={control} name="odometer">
        {(field) => (
          <ReadingField
            {...field}
            label={t('onboarding.vehicle.odometer')}
            placeholder={t('common.optional')}
            unit={distanceUnit}
          />
        )}
      </FormField>
    </StepLayout>
  );
}
