import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import type { CategoryUsage } from '../data/categories';

const COUNT_NAMES = ['expenseCount', 'limitCount'] as const;

/** For example, "1,204 expenses, 1 limit". */
export function describeCategoryUsage(usage: CategoryUsage, format: Format): string {
  const items = COUNT_NAMES.filter((name) => usage[name] > 0).map((name) =>
    i18n.t(`settings.categories.${name}`, { count: usage[name], formattedCount: format.formatNumber(usage[name]) }),
  );
  return items.length === 0 ? i18n.t('settings.categories.unused') : items.join(', ');
}
