import { MAX_NAME_LENGTH } from '@roadtally/domain/records/fields';
import { normalizeName } from '@roadtally/domain/records/names';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MultiChipField } from '@/components/ChipField';
import { TextField } from '@/components/TextField';

import { StepLayout } from './StepLayout';

interface PlatformsStepProps {
  suggestedNames: string[];
  selectedNames: string[];
  onChange: (names: string[]) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function PlatformsStep({
  suggestedNames,
  selectedNames,
  onChange,
  onBack,
  onContinue,
}: PlatformsStepProps): ReactNode {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const names = [...new Set([...suggestedNames, ...selectedNames])];

  /** Selects the typed name, reusing an equivalent listed one, and returns the new selection. */
  function selectTypedName(): string[] {
    if (normalizeName(typedName) === '') return selectedNames;
    const name = names.find((listedName) => normalizeName(listedName) === normalizeName(typedName)) ?? typedName.trim();
    const selection = [...new Set([...selectedNames, name])];
    onChange(selection);
    setTypedName('');
    return selection;
  }

  function continueIfValid(): void {
    setHasTriedToContinue(true);
    if (selectTypedName().length > 0) onContinue();
  }

  return (
    <StepLayout
      step="platforms"
      onBack={onBack}
      onContinue={continueIfValid}
      error={hasTriedToContinue && selectedNames.length === 0 ? t('onboarding.platforms.required') : null}
    >
      <MultiChipField
        label={t('terms.platforms')}
        options={names.map((name) => ({ value: name, label: name }))}
        value={selectedNames}
        onChange={onChange}
      />
      <TextField
        label={t('onboarding.platforms.otherLabel')}
        placeholder={t('onboarding.platforms.otherPlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        value={typedName}
        onChange={setTypedName}
        onSubmitEditing={selectTypedName}
        trailing={<Button variant="text" size="small" label={t('common.add')} onPress={selectTypedName} />}
      />
    </StepLayout>
  );
}
