import type { Client } from '@hakobicho/domain/contract/clients';
import type { invoiceInput } from '@hakobicho/domain/contract/invoices';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { t as tClients } from '../../i18n/messages/clients';
import { t } from '../../i18n/messages/invoices';
import { ClientField } from '../clients/ClientField';
import { getHonorificOptions } from '../clients/options';
import { proposeDates } from './formValues';

interface Props {
  form: SchemaForm<typeof invoiceInput>;
  clients: Client[];
  isNew: boolean;
}

export function InvoiceHeaderFields({ form, clients, isNew }: Props): ReactNode {
  const { control, getValues, setValue } = form;
  const findClient = (): Client | undefined => clients.find(({ id }) => id === getValues('clientId'));
  const [proposal, setProposal] = useState(() => proposeDates(getValues('issueDate'), findClient()));

  /** Replaces the dates that still hold the previous proposal. Dates that the user changed are kept. */
  function updateProposedDates(): void {
    if (!isNew) return;
    const next = proposeDates(getValues('issueDate'), findClient());
    if (getValues('dueDate') === proposal.dueDate) setValue('dueDate', next.dueDate);
    getValues('lines')?.forEach(({ workFrom, workTo }, index) => {
      if (workFrom !== proposal.workFrom || workTo !== proposal.workTo) return;
      setValue(`lines.${index}.workFrom`, next.workFrom);
      setValue(`lines.${index}.workTo`, next.workTo);
    });
    setProposal(next);
  }

  function handleClientSelect(): void {
    setValue('honorific', findClient()?.honorific);
    updateProposedDates();
  }

  const priceBasisOptions = [
    { value: false, label: t('taxExcluded') },
    { value: true, label: t('taxIncluded') },
  ];
  return (
    <Card>
      <ClientField control={control} name="clientId" onSelect={handleClientSelect} />
      <ChoiceField
        control={control}
        name="honorific"
        label={tClients('honorific')}
        options={getHonorificOptions()}
      />
      <FieldRow>
        <DateField
          control={control}
          name="issueDate"
          label={t('issueDate')}
          isRequired
          onSelect={updateProposedDates}
          className="flex-1"
        />
        <DateField control={control} name="dueDate" label={t('dueDate')} isRequired className="flex-1" />
      </FieldRow>
      <ChoiceField control={control} name="taxIncluded" label={t('priceBasis')} options={priceBasisOptions} />
    </Card>
  );
}
