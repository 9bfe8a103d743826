import {
  type NewShiftInput,
  type SeriesScope,
  type Shift,
  shiftRoutes,
} from '@hakobicho/domain/contract/team/shifts';
import { getJstDay } from '@hakobicho/domain/dates';
import { expandWeekly } from '@hakobicho/domain/team/shifts';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { Field, FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n/messages/shifts';
import { useMemberOptions } from '../team/useMembers';
import { shiftFormSchema, type ShiftFormValues } from './formValues';
import { ShiftWarnings } from './ShiftWarnings';
import { RepeatFields } from './RepeatFields';

const SCOPES: SeriesScope[] = ['single', 'following'];

interface Props {
  title: string;
  /** Undefined for a new shift. */
  shift: Shift | undefined;
  initialValues: ShiftFormValues;
}

export function ShiftForm({ title, shift, initialValues }: Props): ReactNode {
  const form = useSchemaForm(shiftFormSchema, initialValues);
  const { control } = form;
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const [scope, setScope] = useState<SeriesScope>('single');
  const memberOptions = useMemberOptions(shift?.driverUserId);
  const { saveRecord: createShift } = useRecordEditor(shiftRoutes, undefined);

  const input = shiftFormSchema.safeParse(useWatch({ control })).data;
  const isOvernight = input !== undefined && getJstDay(input.start) !== getJstDay(input.end);
  // Once saved, the shift would overlap its own stored copy.
  const isUnsaved = !isSubmitting && !isSubmitSuccessful;

  function saveShift(body: NewShiftInput): Promise<Shift> {
    if (!shift) return createShift(body);
    return mutateApi(shiftRoutes.update, { params: { id: shift.id }, query: { scope }, body });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={saveShift}
      summary={input && isUnsaved && <ShiftWarnings body={{ ...input, id: shift?.id, scope }} />}
    >
      <Card>
        <SelectField
          control={control}
          name="driverUserId"
          label={t('driver')}
          options={memberOptions}
          isRequired
        />
        <DateField control={control} name="day" label={t('day')} isRequired />
        <FieldRow>
          <TextField
            control={control}
            name="start"
            label={t('start')}
            hint={t('timeHint')}
            keyboard="integer"
            selectTextOnFocus
            isRequired
            className="flex-1"
          />
          <TextField
            control={control}
            name="end"
            label={t('end')}
            hint={isOvernight ? t('endsNextDay') : undefined}
            keyboard="integer"
            selectTextOnFocus
            isRequired
            className="flex-1"
          />
        </FieldRow>
        <TextField control={control} name="note" label={t('note')} />
      </Card>
      {!shift && <RepeatFields form={form} shiftCount={input && expandWeekly(input, input).length} />}
      {Boolean(shift?.seriesId) && (
        <Card>
          <Field label={t('scope')}>
            <SegmentedControl
              label={t('scope')}
              options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
          </Field>
        </Card>
      )}
    </FormScreen>
  );
}
