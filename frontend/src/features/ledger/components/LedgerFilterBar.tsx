import type { TransactionType } from '@roadtally/domain/records/ledger';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { getCategoryOptions } from '@/components/catalog-options';
import { Chip } from '@/components/Chip';
import type { ChoiceProps } from '@/components/option';
import { OptionSheet } from '@/components/OptionSheet';
import { useCatalog } from '@/hooks/use-catalog';
import type { LedgerFilter } from '@/navigation/routes';
import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-theme';

import { PeriodFilterChip } from './PeriodFilterChip';

/** An undefined value means that the filter is off. */
function FilterChip<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value | undefined> & { title: string; allLabel: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Platforms apply to income and categories to expenses, so choosing one of the three clears the others. */
export function LedgerFilterBar({
  filter,
  onChange,
}: {
  filter: LedgerFilter;
  onChange: (filter: LedgerFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { gutter } = useLayout();
  const { period } = filter;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 6, paddingHorizontal: gutter, paddingBottom: SPACING.md }}
    >
      <PeriodFilterChip value={period} onChange={(nextPeriod) => onChange({ ...filter, period: nextPeriod })} />
      <FilterChip<TransactionType>
        title={t('ledger.type')}
        allLabel={t('ledger.allTypes')}
        options={[
          { value: 'income', label: t('terms.income') },
          { value: 'expense', label: t('terms.expenses') },
        ]}
        value={filter.type}
        onChange={(type) => onChange({ period, type })}
      />
      <FilterChip<string | null>
        title={t('terms.platform')}
        allLabel={t('ledger.allPlatforms')}
        options={[
          ...catalog.platforms.map(({ id, name }) => ({ value: id, label: name })),
          { value: null, label: t('terms.noPlatform') },
        ]}
        value={filter.platformId}
        onChange={(platformId) => onChange({ period, platformId, type: platformId === null ? 'income' : undefined })}
      />
      <FilterChip<string | null>
        title={t('terms.category')}
        allLabel={t('ledger.allCategories')}
        options={[...getCategoryOptions(catalog), { value: null, label: t('terms.noCategory') }]}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ period, categoryId, type: categoryId === null ? 'expense' : undefined })}
      />
    </ScrollView>
  );
}
