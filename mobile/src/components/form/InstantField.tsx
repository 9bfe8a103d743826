import { time } from '@hakobicho/domain/contract/fields';
import { type Day, getJstDay, getJstTime, getToday, toInstant } from '@hakobicho/domain/dates';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController, useForm } from 'react-hook-form';
import { defineMessages } from '../../i18n/defineMessages';
import { Box } from '../Box';
import { Input } from '../Input';
import { Text } from '../Text';
import { DateField } from './DateField';
import { Field, FieldError, type FieldProps, FieldRow } from './Field';

const t = defineMessages('instantField', { example: ['例: 830', 'e.g. 830'] });

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  dayLabel: string;
  /** Shown while the field is blank. */
  defaultDay?: Day;
};

const isInstant = (value: string | null | undefined): value is `${string}Z` => value?.endsWith('Z') === true;

/** The JST day of an `InstantField` value. */
export const getFieldDay = (value: string): Day => (isInstant(value) ? getJstDay(value) : value);

/** A day and a time in JST. Until the time is valid the value is the day alone, which fails validation. */
export function InstantField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { control, name, label, dayLabel, hint, isRequired, defaultDay = getToday() } = props;
  const {
    field: { ref, onChange, ...field },
    fieldState,
  } = useController({ control, name });
  const value = field.value as string | null | undefined;
  const day = value ? getFieldDay(value) : defaultDay;
  const dayForm = useForm({ values: { day } });
  const [timeText, setTimeText] = useState(isInstant(value) ? getJstTime(value) : '');
  const problem = fieldState.error?.message;

  function changeValue(newDay: Day, newTimeText: string): void {
    setTimeText(newTimeText);
    const parsedTime = time.safeParse(newTimeText).data;
    const isBlank = !isRequired && newTimeText === '' && newDay === defaultDay;
    if (parsedTime) onChange(toInstant(newDay, parsedTime));
    else onChange(isBlank ? null : newDay);
  }

  return (
    <Box className="gap-1.5">
      <FieldRow>
        <DateField
          control={dayForm.control}
          name="day"
          label={dayLabel}
          isRequired={isRequired}
          onSelect={(newDay) => (newDay ? changeValue(newDay, timeText) : changeValue(defaultDay, ''))}
          className="flex-1"
        />
        <Field label={label} isRequired={isRequired} className="flex-1">
          <Input
            ref={ref}
            aria-label={label}
            keyboardType="number-pad"
            placeholder={t('example')}
            selectTextOnFocus
            value={timeText}
            onChangeText={(text) => changeValue(day, text)}
            onBlur={() => setTimeText(isInstant(value) ? getJstTime(value) : timeText)}
            hasError={fieldState.invalid}
          />
        </Field>
      </FieldRow>
      <FieldError problem={problem === 'not_date' ? 'not_time' : problem} />
      {hint !== undefined && <Text className="text-xs text-muted">{hint}</Text>}
    </Box>
  );
}
