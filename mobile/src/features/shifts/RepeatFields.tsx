import { addDays, getWeekday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { DateField } from '../../components/form/DateField';
import { Field } from '../../components/form/Field';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getWeekdayNames } from '../../i18n/format';
import { t } from '../../i18n/messages/shifts';
import type { shiftFormSchema } from './formValues';

/** Four weeks, counting the first day. */
const DEFAULT_REPEAT_DAYS = 27;
/** Seven 44-point buttons do not fit a narrow phone, so the weekend takes a second row. */
const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function WeekdayPicker({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}): ReactNode {
  return (
    <Row role="group" aria-label={t('repeatWeekdays')} className="-m-0.5 flex-wrap gap-0">
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const isChecked = weekdays.includes(weekday);
        return (
          <Box key={weekday} className="w-1/5 p-0.5">
            <Touchable
              role="checkbox"
              aria-checked={isChecked}
              onPress={() =>
                onChange(isChecked ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday])
              }
              className={[
                'items-center rounded-xl border border-line-strong',
                isChecked && 'border-accent-solid bg-accent-solid',
              ]}
            >
              <Text variant="label" className={isChecked && 'text-white'}>
                {getWeekdayNames()[weekday]}
              </Text>
            </Touchable>
          </Box>
        );
      })}
    </Row>
  );
}

interface Props {
  form: SchemaForm<typeof shiftFormSchema>;
  /** Undefined while the form is invalid. */
  shiftCount: number | undefined;
}

export function RepeatFields({ form, shiftCount }: Props): ReactNode {
  const { control } = form;
  const { field: repeatUntil } = useController({ control, name: 'repeatUntil' });
  const { field: repeatWeekdays } = useController({ control, name: 'repeatWeekdays' });
  const day = useWatch({ control, name: 'day' });
  // An empty list means the weekday of `day`, as in the contract.
  const weekdays = repeatWeekdays.value?.length ? repeatWeekdays.value : [getWeekday(day)];
  const isRepeating = Boolean(repeatUntil.value);

  function setRepeating(isChecked: boolean): void {
    repeatUntil.onChange(isChecked ? addDays(day, DEFAULT_REPEAT_DAYS) : null);
  }

  return (
    <Card>
      <Checkbox label={t('repeat')} isChecked={isRepeating} onChange={setRepeating} />
      {isRepeating && (
        <>
          <Field label={t('repeatWeekdays')}>
            <WeekdayPicker weekdays={weekdays} onChange={repeatWeekdays.onChange} />
          </Field>
          <DateField
            control={control}
            name="repeatUntil"
            label={t('repeatUntil')}
            hint={shiftCount === undefined ? undefined : t('repeatSummary', { shiftCount })}
            isRequired
          />
        </>
      )}
    </Card>
  );
}
