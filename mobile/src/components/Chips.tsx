import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice filter that scrolls horizontally. */
export function Chips<Value>({ options, value, onChange }: Props<Value>): ReactNode {
  const { toStyle } = useTheme();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={toStyle('-mx-4 shrink-0 grow-0')}
      contentContainerStyle={toStyle('gap-2 px-4')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={[
              'rounded-full border border-line-strong px-4',
              isSelected && 'border-accent-solid bg-accent-solid',
            ]}
          >
            <Text variant="label" className={isSelected && 'text-white'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
