import { day, time } from '@hakobicho/domain/contract/fields';
import { newShiftInput, type Shift } from '@hakobicho/domain/contract/team/shifts';
import { getJstDay, getJstTime } from '@hakobicho/domain/dates';
import { buildInterval } from '@hakobicho/domain/team/shifts';
import { z } from 'zod';

/** The form takes a day and two times. The contract's rules then apply to the resulting timestamps. */
export const shiftFormSchema = z
  .object({ ...newShiftInput.shape, day, start: time, end: time })
  .transform((values): z.input<typeof newShiftInput> => ({
    ...values,
    ...buildInterval(values.day, values.start, values.end),
  }))
  .pipe(newShiftInput);

export type ShiftFormValues = z.input<typeof shiftFormSchema>;

export const DEFAULT_SHIFT_VALUES = {
  start: '08:00',
  end: '18:00',
  note: '',
  repeatUntil: null,
  repeatWeekdays: [],
};

export function toShiftFormValues({ driverUserId, start, end, note }: Shift): ShiftFormValues {
  return { driverUserId, note, day: getJstDay(start), start: getJstTime(start), end: getJstTime(end) };
}
