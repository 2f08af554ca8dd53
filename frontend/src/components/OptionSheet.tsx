import { normalizeName } from '@roadtally/domain/records/names';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoiceProps } from './option';
import { RadioGroup } from './RadioGroup';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MIN_OPTIONS_FOR_SEARCH = 30;

/** Closes as soon as an option is chosen. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter((option) =>
    normalizeName(`${option.label} ${option.description ?? ''}`).includes(normalizeName(search)),
  );

  function selectValue(selected: Value): void {
    onClose();
    onChange(selected);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_OPTIONS_FOR_SEARCH && (
        <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
      )}
      {matches.length === 0 ? (
        <Text color="secondary">{t('common.noMatches')}</Text>
      ) : (
        <RadioGroup label={title} options={matches} value={value} onChange={selectValue} />
      )}
    </Sheet>
  );
}
