import type { ReactNode } from 'react';
import { Row } from './Box';
import type { Option } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} className="items-stretch gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={[
              'flex-1 rounded-xl border border-line-strong bg-card p-1',
              isSelected && 'border-accent bg-accent-wash',
            ]}
          >
            <Text variant="label" className={['text-center', isSelected && 'text-accent']}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
