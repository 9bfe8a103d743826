import { normalizeText } from '@hakobicho/domain/normalize';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';
import { tCommon } from '../../i18n/messages/common';
import { useTheme } from '../../theme/useTheme';
import { Box } from '../Box';
import type { Option } from '../Chips';
import { Icon } from '../Icon';
import { SearchInput } from '../SearchInput';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface OptionListProps<Value> {
  label: string;
  options: Option<Value>[];
  selectedOption: Option<Value> | undefined;
  onSelect: (value: Value) => void;
}

const toSearchKey = (text: string): string => normalizeText(text).toLowerCase();

export function OptionSheet<Value>({
  label,
  options,
  selectedOption,
  onSelect,
  onClose,
}: OptionListProps<Value> & { onClose: () => void }): ReactNode {
  const { toStyle } = useTheme();
  const [searchText, setSearchText] = useState('');
  const searchKey = toSearchKey(searchText);

  function renderOption({ item }: { item: Option<Value> }): ReactElement {
    const isSelected = item === selectedOption;
    return (
      <Touchable
        role="radio"
        testID={item.label}
        aria-checked={isSelected}
        onPress={() => onSelect(item.value)}
        className={['flex-row items-center gap-3 rounded-xl p-3', isSelected && 'bg-accent-wash']}
      >
        <Text className={['flex-1', isSelected && 'font-bold text-accent']}>{item.label}</Text>
        {isSelected && <Icon name="checkmark" color="accent" />}
      </Touchable>
    );
  }

  return (
    <Sheet title={label} isScrollable={false} onClose={onClose}>
      <Box className="px-4 pb-2">
        <SearchInput placeholder={tCommon('search')} onSearch={setSearchText} />
      </Box>
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={options.filter((option) => toSearchKey(option.label).includes(searchKey))}
        keyExtractor={({ value }) => String(value)}
        renderItem={renderOption}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={toStyle('px-4 pb-4')}
        ListEmptyComponent={
          <Text variant="caption" className="p-6 text-center">
            {tCommon('noResults')}
          </Text>
        }
      />
    </Sheet>
  );
}
