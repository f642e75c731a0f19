import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ placeholder, query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      aria-label={placeholder}
      placeholder={placeholder}
      icon="search"
      value={query}
      onChangeText={onChangeQuery}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      accessory={
        query !== '' && (
          <IconButton isPlain icon="x" label={t('common.clearSearch')} onPress={() => onChangeQuery('')} />
        )
      }
    />
  );
}
