import {
  type Contract,
  contractInput,
  type ContractInput,
  contractRoutes,
} from '@hakobicho/domain/contract/contracts/contracts';
import type { Sender } from '@hakobicho/domain/contracts/newDraft';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useRecordEditor } from '../../../components/form/useRecordEditor';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n/messages/contractTerms';
import { BodyField } from './BodyField';
import { CounterpartyFields } from './CounterpartyFields';
import { OtherTermFields } from './OtherTermFields';
import { PaymentFields } from './PaymentFields';
import { SenderRoleField } from './SenderRoleField';
import { SubjectFields } from './SubjectFields';

interface Props {
  title: string;
  /** Undefined for a new contract. */
  draftId: string | undefined;
  sender: Sender;
  initialValues: ContractInput;
  onSaved: (contract: Contract) => void;
}

export function ContractForm({ title, draftId, sender, initialValues, onSaved }: Props): ReactNode {
  const form = useSchemaForm(contractInput, initialValues);
  const { saveRecord } = useRecordEditor(contractRoutes, draftId);
  const { template } = initialValues;
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('saveDraft')}
      onSubmit={saveRecord}
      onSuccess={onSaved}
    >
      {template === 'vehicle_lease' && <Notice tone="caution" message={t('leaseCaution')} />}
      <Card>
        <TextField control={form.control} name="title" label={t('title')} isRequired />
        <SenderRoleField form={form} template={template} sender={sender} />
      </Card>
      <CounterpartyFields form={form} />
      {template ? (
        <>
          <SubjectFields form={form} template={template} />
          <PaymentFields form={form} template={template} />
          <OtherTermFields form={form} template={template} />
        </>
      ) : (
        <BodyField control={form.control} name="body" isRequired />
      )}
    </FormScreen>
  );
}
