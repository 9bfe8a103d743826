import type { ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { tCommon } from '../i18n/messages/common';
import { Input } from './Input';

const DEBOUNCE_MS = 250;

export function SearchInput({
  placeholder,
  onSearch,
}: {
  placeholder: string;
  onSearch: (text: string) => void;
}): ReactNode {
  const handleChange = useDebouncedCallback(onSearch, DEBOUNCE_MS);
  return (
    <Input
      icon="search-outline"
      aria-label={tCommon('search')}
      placeholder={placeholder}
      onChangeText={handleChange}
      maxLength={100}
      autoCapitalize="none"
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}
