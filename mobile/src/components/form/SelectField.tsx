import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { tCommon } from '../../i18n/messages/common';
import { Box } from '../Box';
import type { Option } from '../Chips';
import { Icon } from '../Icon';
import { INPUT_CLASSES } from '../Input';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { OptionDropdown } from './OptionDropdown';
import { OptionSheet } from './OptionSheet';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface Props<Values extends FieldValues, Output, Value> extends FieldProps<Values, Output> {
  options: Option<Value>[];
  onSelect?: (value: Value) => void;
}

/** A short list opens as a dropdown. A long one opens as a searchable sheet, which avoids the keyboard. */
export function SelectField<Values extends FieldValues, Output, Value>(
  props: Props<Values, Output, Value>,
): ReactNode {
  const { control, name, options, onSelect, ...layout } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => String(option.value) === String(value));
  const text = selectedOption?.label ?? tCommon('select');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectValue(newValue: Value): void {
    setIsSheetOpen(false);
    onChange(newValue);
    onSelect?.(newValue);
  }

  const listProps = { label: layout.label, options, selectedOption, onSelect: selectValue };
  const triggerProps = {
    role: 'combobox',
    'aria-label': layout.label,
    // Both lists are modal, so the trigger is reachable only while they are closed.
    'aria-expanded': false,
    accessibilityHint: text,
  } as const;
  const triggerClasses = [INPUT_CLASSES, fieldState.invalid && 'border-danger'];
  return (
    <Field {...layout} fieldRef={ref} problem={fieldState.error?.message}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT ? (
        <Touchable
          {...triggerProps}
          onPress={openSheet}
          className={[triggerClasses, 'flex-row items-center']}
        >
          <Text numberOfLines={1} className={['flex-1 py-3', !selectedOption && 'text-muted']}>
            {text}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Touchable>
      ) : (
        // Dropdown's modal is a single accessibility element on iOS, so VoiceOver opens the sheet instead.
        <Box {...triggerProps} accessible onAccessibilityTap={openSheet} className={triggerClasses}>
          <OptionDropdown {...listProps} />
        </Box>
      )}
      {isSheetOpen && <OptionSheet {...listProps} onClose={() => setIsSheetOpen(false)} />}
    </Field>
  );
}
