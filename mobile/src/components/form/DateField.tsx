import { type Day, formatSlashedDay, getMonth, getToday } from '@hakobicho/domain/dates';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { tCommon } from '../../i18n/messages/common';
import { Box, Row } from '../Box';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { INPUT_CLASSES } from '../Input';
import { MonthCalendar } from '../MonthCalendar';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  onSelect?: (day: Day | null) => void;
};

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  onSelect,
  ...layout
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const day = (value as Day | null) || undefined;
  const [visibleMonth, setVisibleMonth] = useState<string>();
  const text = day ? formatSlashedDay(day) : '—';

  function openCalendar(): void {
    // Otherwise iOS refocuses the previous text input, and scrolls back to it, when the sheet closes.
    Keyboard.dismiss();
    setVisibleMonth(getMonth(day ?? getToday()));
  }

  function selectDay(selectedDay: Day | null): void {
    onChange(selectedDay);
    onSelect?.(selectedDay);
    setVisibleMonth(undefined);
  }

  return (
    <Field {...layout} fieldRef={ref} problem={fieldState.error?.message}>
      <Touchable
        aria-label={`${layout.label} ${text}`}
        onPress={openCalendar}
        className={[INPUT_CLASSES, 'flex-row items-center gap-0 pr-2', fieldState.invalid && 'border-danger']}
      >
        <Text className="flex-1">{text}</Text>
        <Icon name="calendar-outline" size={16} color="accent" />
      </Touchable>
      {visibleMonth !== undefined && (
        <Sheet title={layout.label} onClose={() => setVisibleMonth(undefined)}>
          {/* The height fits six weeks, so the month buttons do not move between months. */}
          <Box className="min-h-90">
            <MonthCalendar
              month={visibleMonth}
              onMonthChange={setVisibleMonth}
              selectedDay={day}
              onDayPress={selectDay}
            />
          </Box>
          <Row>
            {!layout.isRequired && (
              <Button
                label={tCommon('clear')}
                variant="secondary"
                onPress={() => selectDay(null)}
                className="flex-1"
              />
            )}
            <Button
              label={tCommon('today')}
              variant="tinted"
              onPress={() => selectDay(getToday())}
              className="flex-1"
            />
          </Row>
        </Sheet>
      )}
    </Field>
  );
}
