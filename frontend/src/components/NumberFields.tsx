import { formatAmountInput } from '@roadtally/domain/input/amount';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export function AmountField(props: TextFieldProps): ReactNode {
  const format = useFormat();
  const symbol = (
    <Text variant={props.size === 'large' ? 'title' : 'strong'} color="secondary">
      {format.currencySymbol}
    </Text>
  );
  return <TextField inputMode="decimal" placeholder={formatAmountInput(0, format)} leading={symbol} {...props} />;
}

/** An odometer reading or a distance. */
export function ReadingField({ unit, ...props }: TextFieldProps & { unit: DistanceUnit }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      trailing={
        <Text variant="strong" color="secondary">
          {t(`units.${unit}.symbol`)}
        </Text>
      }
      {...props}
    />
  );
}
