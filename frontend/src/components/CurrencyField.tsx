import { createMoneyFormatter } from '@roadtally/domain/money/format';
import countryToCurrency from 'country-to-currency';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

import type { Option } from './option';
import { SelectField } from './SelectField';

const EXAMPLE_AMOUNT_MINOR = 12_450;

/** Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount. */
function createCurrencyOption(currency: string): Option<string> {
  const name = (2)
    .toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'name' })
    .replace(/[\d.]+/, '')
    .trim();
  return { value: currency, label: `${currency} · ${name}` };
}

export function CurrencyField({
  value,
  onChange,
  error,
}: {
  value: string;
  onChange: (currency: string) => void;
  error?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const currencies = new Set([value, ...Object.values(countryToCurrency).sort()]);
  const hint = t('onboarding.currencyExample', { amount: createMoneyFormatter(value, locale)(EXAMPLE_AMOUNT_MINOR) });
  return (
    <SelectField
      label={t('terms.currency')}
      icon="cash-outline"
      options={[...currencies].map(createCurrencyOption)}
      value={value}
      onChange={onChange}
      hint={hint}
      error={error}
    />
  );
}
