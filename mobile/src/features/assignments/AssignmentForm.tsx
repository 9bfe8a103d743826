import {
  type Assignment,
  assignmentInput,
  assignmentRoutes,
} from '@hakobicho/domain/contract/monthEnd/assignments';
import { WORK_UNITS } from '@hakobicho/domain/monthEnd/rates';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t as tBusiness } from '../../i18n/messages/business';
import { t } from '../../i18n/messages/workRecords';
import { ArchivedNotice } from '../business/ArchivedNotice';
import { ClientField } from '../clients/ClientField';
import { RateFields } from './RateFields';

export function AssignmentForm({ assignment }: { assignment: Assignment | undefined }): ReactNode {
  const form = useSchemaForm(
    assignmentInput,
    assignment ?? { unit: 'parcel', rates: [{ from: null, billRate: '', payRate: '' }] },
  );
  const { saveRecord, deletion } = useRecordEditor(
    assignmentRoutes,
    assignment?.id,
    tBusiness('archiveOnDelete'),
  );
  const { control } = form;
  const unitOptions = WORK_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }));
  return (
    <FormScreen
      title={t(assignment ? 'editAssignment' : 'addAssignment')}
      form={form}
      onSubmit={saveRecord}
      deletion={deletion}
    >
      {assignment?.archivedAt && (
        <ArchivedNotice
          restoreRecord={() => mutateApi(assignmentRoutes.restore, { params: { id: assignment.id } })}
        />
      )}
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('assignmentName')}
          hint={t('assignmentNameHint')}
          isRequired
        />
        <ClientField control={control} name="clientId" />
        <ChoiceField control={control} name="unit" label={t('unit')} options={unitOptions} />
      </Card>
      <RateFields form={form} />
    </FormScreen>
  );
}
