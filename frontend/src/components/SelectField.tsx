import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FieldProps, PickerField } from './Field';
import type { IconName } from './Icon';
import type { ChoiceProps } from './option';
import { OptionSheet } from './OptionSheet';

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value> & { icon?: IconName }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? t('common.none');
  return (
    <>
      <PickerField {...field} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
