import type { LimitScope } from '@roadtally/domain/limits/history';
import type { LimitState, LimitUsage } from '@roadtally/domain/limits/status';

import type { Catalog } from '@/db/catalog';
import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import type { Tone } from '@/theme/colors';

import { getCategoryIcon } from './catalog-options';
import type { IconName } from './Icon';

export const LIMIT_TONES: Record<LimitState, Tone> = {
  within: 'accent',
  near: 'warning',
  reached: 'danger',
  over: 'danger',
};

export function getLimitName({ categoriesById }: Catalog, { categoryId }: LimitScope): string {
  if (categoryId === null) return i18n.t('limits.allExpenses');
  return categoriesById[categoryId]?.name ?? i18n.t('terms.category');
}

export function getLimitIcon({ categoriesById }: Catalog, { categoryId }: LimitScope): IconName {
  return categoryId === null ? 'wallet-outline' : getCategoryIcon(categoriesById[categoryId]);
}

/** For example "$15.00 left" or "$5.00 over". */
export function formatLimitBalance(format: Format, { remainingMinor }: LimitUsage): string {
  const amount = format.formatMoney(Math.abs(remainingMinor));
  return i18n.t(remainingMinor < 0 ? 'limits.amountOver' : 'limits.amountLeft', { amount });
}
