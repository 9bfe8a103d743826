import { reportOnField } from '@hakobicho/domain/contract/fields';
import {
  alcoholReading,
  type RollCall,
  rollCallInput,
  type RollCallInput,
  ROLL_CALL_KINDS,
} from '@hakobicho/domain/contract/safety/rollCalls';
import { assessRollCall } from '@hakobicho/domain/safety/rollCall';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { InstantField } from '../../components/form/InstantField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/rollCalls';
import { t as tSafety } from '../../i18n/messages/safety';
import type { ScreenParams } from '../../types/navigation';
import { RejectionNotice } from '../queue/QueueStatus';
import { useQueueEditor } from '../queue/useQueueEditor';
import { FlowProgress } from '../safety/FlowProgress';
import { type SavedStep, useStepCompletion } from '../safety/stepNavigation';
import { SubjectFields, useDefaultSubject } from '../safety/SubjectFields';
import { AlcoholFields, HealthFields, NOTHING_TO_REPORT } from './CheckFields';
import { ConductFields, useDefaultConduct } from './ConductFields';
import { InspectionStatusField, useKnownInspectionStatus } from './InspectionStatusField';
import { VerdictNotice } from './VerdictNotice';

/** The API reads a blank conductor as the caller, but here it means that a name was left out. */
const formInput = rollCallInput.refine(
  ({ conductorUserId, conductorName }) => conductorUserId !== null || conductorName !== '',
  reportOnField('conductorName', 'required'),
);

interface Props {
  rollCall: RollCall | undefined;
  params: NonNullable<ScreenParams['RollCallForm']>;
}

export function RollCallForm({ rollCall, params }: Props): ReactNode {
  const subject = useDefaultSubject(params);
  const conduct = useDefaultConduct(subject.driverUserId);
  const form = useSchemaForm(
    formInput,
    // The reading and the detector tick attest to a test made just now, so they never have a default.
    rollCall ?? {
      ...subject,
      ...conduct,
      kind: params.kind ?? 'pre',
      at: params.date ?? null,
      alcoholMgL: '',
      detectorUsed: false,
      vehicleRoadStatus: NOTHING_TO_REPORT,
    },
  );
  const { control } = form;
  const { errors } = useFormState({ control });
  const { saveRecord, reasonField } = useQueueEditor('roll_call', rollCall?.id, rollCall);
  const knownInspectionStatus = useKnownInspectionStatus(control);
  const [kind, reading, alcoholSigns, illness, fatigue, sleepShortage] = useWatch({
    control,
    name: ['kind', 'alcoholMgL', 'alcoholSigns', 'illness', 'fatigue', 'sleepShortage'],
  });
  const check = {
    alcoholMgL: alcoholReading.safeParse(reading).data ?? 0,
    alcoholSigns,
    illness,
    fatigue,
    sleepShortage,
  };
  const { passed } = assessRollCall(check);
  const step = kind === 'post' ? 'postRollCall' : 'preRollCall';
  const completion = useStepCompletion(step, params, passed);
  const isTimeRequired = rollCall !== undefined || params.date !== undefined;

  async function saveRollCall(input: RollCallInput): Promise<SavedStep> {
    const id = await saveRecord({
      ...input,
      // The form hides these fields for a pre-duty roll-call.
      ...(input.kind === 'pre' && { vehicleRoadStatus: '', handoverNotice: '' }),
      at: input.at ?? new Date().toISOString(),
      inspectionStatus: input.inspectionStatus ?? knownInspectionStatus,
    });
    return { ...input, id, passed };
  }

  const timeField = (
    <InstantField
      control={control}
      name="at"
      dayLabel={t('day')}
      label={t('time')}
      hint={isTimeRequired ? undefined : t('timeHint')}
      isRequired={isTimeRequired}
    />
  );
  return (
    <FormScreen
      title={tSafety(`step.${step}`)}
      form={form}
      onSubmit={saveRollCall}
      summary={<VerdictNotice check={check} />}
      {...completion}
    >
      {params.flow && <FlowProgress step={step} />}
      <RejectionNotice recordId={rollCall?.id} />
      <Card>
        {!params.flow && (
          <ChoiceField
            control={control}
            name="kind"
            label={t('kind')}
            options={ROLL_CALL_KINDS.map((value) => ({ value, label: tSafety(`kind.${value}`) }))}
          />
        )}
        <SubjectFields control={control} record={rollCall} />
        {isTimeRequired && timeField}
      </Card>
      <AlcoholFields form={form} />
      <HealthFields form={form} kind={kind} />
      <Card>
        <ConductFields control={control} rollCall={rollCall} />
        {kind === 'pre' && <InspectionStatusField control={control} knownStatus={knownInspectionStatus} />}
        <TextField
          control={control}
          name="instructions"
          label={t('instructions')}
          placeholder={t('instructionsExample')}
        />
      </Card>
      <Collapsible
        title={t(isTimeRequired ? 'otherNotes' : 'timeAndNotes')}
        hasError={Boolean(errors.at ?? errors.handoverNotice ?? errors.otherNotes)}
      >
        {!isTimeRequired && timeField}
        {kind === 'post' && <TextField control={control} name="handoverNotice" label={t('handoverNotice')} />}
        <TextField control={control} name="otherNotes" label={t('otherNotes')} multiline />
      </Collapsible>
      {reasonField}
    </FormScreen>
  );
}
