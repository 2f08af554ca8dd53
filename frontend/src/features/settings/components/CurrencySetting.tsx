import { getCurrencyDecimals } from '@roadtally/domain/money/currencies';
import { createMoneyFormatter } from '@roadtally/domain/money/format';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { CurrencyField } from '@/components/CurrencyField';
import { showToast } from '@/components/ToastHost';
import { useAction } from '@/hooks/use-action';
import { i18n } from '@/i18n/i18n';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { type CurrencyChangeRule, getCurrencyChangeRule } from '../data/currency-change';

const EXAMPLE_AMOUNT_MINOR = 10_000;

function describeRefusal(current: string, next: string): string {
  return i18n.t('settings.currency.refused', {
    current,
    next,
    currentDecimals: String(getCurrencyDecimals(current)),
    nextDecimals: String(getCurrencyDecimals(next)),
  });
}

/** The confirmation is inline, because iOS cannot present a sheet while the currency list is closing. */
export function CurrencySetting(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, userId } = useAccount();
  const [request, setRequest] = useState<{ currency: string; rule: CurrencyChangeRule } | null>(null);

  async function saveCurrency(currency: string): Promise<void> {
    await store.write((writer) => writer.update('profile', userId, { currency }));
    setRequest(null);
    showToast(t('settings.currency.changed', { currency }));
  }

  const confirmation = useAction(saveCurrency);
  const selection = useAction(async (currency: string) => {
    if (currency === format.currency) return setRequest(null);
    const rule = await getCurrencyChangeRule(store.db, format.currency, currency);
    return rule === 'allowed' ? saveCurrency(currency) : setRequest({ currency, rule });
  });

  return (
    <>
      <CurrencyField
        value={format.currency}
        onChange={selection.run}
        error={request?.rule === 'refused' ? describeRefusal(format.currency, request.currency) : undefined}
      />
      {request?.rule === 'needsConfirmation' && (
        <Banner
          tone="warning"
          title={t('settings.currency.confirmTitle')}
          message={t('settings.currency.confirmMessage', {
            before: format.formatMoney(EXAMPLE_AMOUNT_MINOR),
            after: createMoneyFormatter(request.currency, format.locale)(EXAMPLE_AMOUNT_MINOR),
          })}
          actions={[
            {
              label: t('settings.currency.confirm', { currency: request.currency }),
              onPress: () => confirmation.run(request.currency),
            },
            { label: t('settings.currency.cancel', { currency: format.currency }), onPress: () => setRequest(null) },
          ]}
        />
      )}
    </>
  );
}
