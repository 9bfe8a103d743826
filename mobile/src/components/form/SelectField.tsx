import { normalizeText } from '@hakobicho/domain/normalize';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Dropdown } from 'react-native-element-dropdown';
import { tCommon } from '../../i18n/messages/common';
import { FONT_FAMILIES } from '../../theme/fonts';
import { useTheme } from '../../theme/useTheme';
import type { Option } from '../Chips';
import { Icon } from '../Icon';
import { INPUT_CLASSES } from '../Input';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface Props<Values extends FieldValues, Output, Value> extends FieldProps<Values, Output> {
  options: Option<Value>[];
  onSelect?: (value: Value) => void;
}

function matchesSearch(keyword: string, label: string): boolean {
  return normalizeText(label).toLowerCase().includes(normalizeText(keyword).toLowerCase());
}

export function SelectField<Values extends FieldValues, Output, Value>(
  props: Props<Values, Output, Value>,
): ReactNode {
  const { control, name, options, onSelect, ...layout } = props;
  const { field, fieldState } = useController({ control, name });
  const { colors, toStyle } = useTheme();
  // Dropdown mutates its items and treats null as no selection, so it gets copies with string keys.
  const items = options.map((option) => ({ ...option, key: String(option.value) }));
  return (
    <Field {...layout} problem={fieldState.error?.message}>
      <Dropdown
        mode="modal"
        data={items}
        labelField="label"
        valueField="key"
        value={String(field.value)}
        onChange={({ value }: Option<Value>) => {
          field.onChange(value);
          onSelect?.(value);
        }}
        accessibilityLabel={layout.label}
        placeholder={tCommon('select')}
        search={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
        searchPlaceholder={tCommon('search')}
        searchPlaceholderTextColor={colors.muted}
        searchQuery={matchesSearch}
        autoScroll={false}
        fontFamily={FONT_FAMILIES.medium}
        activeColor={colors['accent-wash']}
        backgroundColor={colors.scrim}
        style={toStyle(INPUT_CLASSES, 'gap-0', fieldState.invalid && 'border-danger')}
        containerStyle={toStyle('my-20 w-76 overflow-hidden rounded-2xl border-line bg-card')}
        inputSearchStyle={toStyle('rounded-xl border-line-strong text-primary')}
        placeholderStyle={toStyle('py-3 text-base text-muted')}
        selectedTextStyle={toStyle('py-3 text-base text-primary')}
        selectedTextProps={{ numberOfLines: 1 }}
        renderRightIcon={() => <Icon name="chevron-down" size={18} />}
        renderItem={({ label }: Option<Value>, isSelected) => (
          <Text className={['px-4 py-3', isSelected && 'font-bold text-accent']}>{label}</Text>
        )}
      />
    </Field>
  );
}
