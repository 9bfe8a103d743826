import type { WorkRecordInput, workRecordInput } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { QUANTITY_FIELDS } from '@hakobicho/domain/monthEnd/rates';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { type SchemaForm, useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/workRecords';
import { useMembership } from '../../store/session';
import { RejectionNotice } from '../queue/QueueStatus';
import { useQueueEditor } from '../queue/useQueueEditor';
import { useMemberOptions } from '../team/useMembers';
import { useAssignmentLookup, useAssignmentProposal, useWorkOptions } from './useWorkOptions';
import { useWorkRecords } from './useWorkRecords';
import { workFormInput } from './workFormInput';
import { WorkQuantityFields } from './WorkQuantityFields';

type ControlProps = Pick<SchemaForm<typeof workFormInput>, 'control'>;

function DuplicateWarning({ control, recordId }: ControlProps & { recordId?: string }): ReactNode {
  const [date, driverUserId, assignmentId] = useWatch({
    control,
    name: ['date', 'driverUserId', 'assignmentId'],
  });
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const { records = [] } = useWorkRecords({ from: date, to: date, driverUserId });
  const isDuplicate = records.some(
    (record) => record.id !== recordId && record.assignmentId === assignmentId,
  );
  // Once saved, the new record itself is in the queue.
  if (!isDuplicate || isSubmitting || isSubmitSuccessful) return null;
  return <Notice tone="caution" message={t('alreadyEntered')} />;
}

function AssignmentField({ control }: ControlProps): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useMembership()?.role === 'admin';
  const selectedId = useWatch({ control, name: 'assignmentId' });
  const options = (useWorkOptions().data?.assignments ?? [])
    .filter(({ id, archivedAt }) => !archivedAt || id === selectedId)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0) {
    const action = { label: t('addAssignment'), onPress: () => navigation.navigate('AssignmentForm') };
    return isAdmin && <Notice tone="info" message={t('noAssignmentsHint')} action={action} />;
  }
  return (
    <SelectField
      control={control}
      name="assignmentId"
      label={t('assignment')}
      options={[...options, { value: null, label: t('noAssignment') }]}
    />
  );
}

interface Props {
  /** Undefined for a new record. */
  recordId?: string;
  initialValues: z.input<typeof workRecordInput>;
}

export function WorkRecordForm({ recordId, initialValues }: Props): ReactNode {
  const isAdmin = useMembership()?.role === 'admin';
  const driverOptions = useMemberOptions(initialValues.driverUserId);
  const findAssignment = useAssignmentLookup();
  const proposeAssignmentId = useAssignmentProposal();

  function requirePricedQuantity(input: WorkRecordInput, context: z.RefinementCtx): void {
    const unit = findAssignment(input.assignmentId)?.unit;
    const field = unit && QUANTITY_FIELDS[unit];
    if (field && input[field] === 0) context.addIssue({ code: 'custom', path: [field], message: 'required' });
  }

  const form = useSchemaForm(workFormInput.superRefine(requirePricedQuantity), {
    assignmentId: proposeAssignmentId(initialValues.driverUserId),
    runs: 1,
    ...initialValues,
  });
  const { control, getFieldState, setValue } = form;
  const { saveRecord, deletion, reasonField } = useQueueEditor('work_record', recordId, initialValues);
  const assignment = findAssignment(useWatch({ control, name: 'assignmentId' }));
  const proposedAssignmentId = proposeAssignmentId(useWatch({ control, name: 'driverUserId' }));

  // The proposal changes with the driver, and when the first assignment is added from this form.
  useEffect(() => {
    if (!recordId && !getFieldState('assignmentId').isDirty) setValue('assignmentId', proposedAssignmentId);
  }, [getFieldState, proposedAssignmentId, recordId, setValue]);

  return (
    <FormScreen title={t(recordId ? 'edit' : 'add')} form={form} onSubmit={saveRecord} deletion={deletion}>
      <RejectionNotice recordId={recordId} />
      <Card>
        {isAdmin && driverOptions.length > 1 && (
          <SelectField control={control} name="driverUserId" label={t('driver')} options={driverOptions} />
        )}
        <DateField control={control} name="date" label={t('date')} isRequired />
        <AssignmentField control={control} />
        <DuplicateWarning control={control} recordId={recordId} />
      </Card>
      <WorkQuantityFields control={control} unit={assignment?.unit} />
      {reasonField}
    </FormScreen>
  );
}
