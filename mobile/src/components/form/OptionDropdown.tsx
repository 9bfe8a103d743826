import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { tCommon } from '../../i18n/messages/common';
import { FONT_FAMILIES } from '../../theme/fonts';
import { useTheme } from '../../theme/useTheme';
import type { Option } from '../Chips';
import { Icon } from '../Icon';
import { MAX_FONT_SCALE, Text } from '../Text';
import type { OptionListProps } from './OptionSheet';

export function OptionDropdown<Value>({
  label,
  options,
  selectedOption,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  const { colors, toStyle } = useTheme();
  // Dropdown mutates its items and treats null as no selection, so it gets copies with string keys.
  const items = options.map((option) => ({ ...option, key: String(option.value) }));
  const heading = (
    <Text variant="label" role="heading" className="px-4 pb-2 pt-4">
      {label}
    </Text>
  );
  return (
    <Dropdown
      mode="modal"
      data={items}
      labelField="label"
      valueField="key"
      value={selectedOption && String(selectedOption.value)}
      onChange={({ value }: Option<Value>) => onSelect(value)}
      onFocus={() => Keyboard.dismiss()}
      accessibilityLabel={selectedOption?.label ?? tCommon('select')}
      flatListProps={{ role: 'group', accessibilityLabel: label, ListHeaderComponent: heading }}
      placeholder={tCommon('select')}
      autoScroll={false}
      // The default reverses the options when the field is near the bottom of the window.
      inverted={false}
      fontFamily={FONT_FAMILIES.medium}
      activeColor={colors['accent-wash']}
      backgroundColor={colors.scrim}
      containerStyle={toStyle('my-20 w-76 overflow-hidden rounded-2xl border-line bg-card')}
      placeholderStyle={toStyle('py-3 text-base font-medium text-muted')}
      selectedTextStyle={toStyle('py-3 text-base font-medium text-primary')}
      selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
      renderRightIcon={() => <Icon name="chevron-down" size={18} />}
      renderItem={(option: Option<Value>, isSelected) => (
        <Text className={['px-4 py-3', isSelected && 'font-bold text-accent']}>{option.label}</Text>
      )}
    />
  );
}
