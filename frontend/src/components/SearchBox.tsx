import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox, type TextFieldProps } from './TextField';

const MAX_SEARCH_LENGTH = 100;

export function SearchBox(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="secondary"
      label={t('common.clearSearch')}
      onPress={() => props.onChange('')}
    />
  );
  return (
    <TextBox
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      leading={<Icon name="search" />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
