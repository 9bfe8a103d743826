import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { type Driver, driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import type { Terms } from '@hakobicho/domain/invoicing/terms';
import type { ReactNode } from 'react';
import { callApi } from '../../../api/client';
import { useAction } from '../../../api/mutations';
import { useApiQuery } from '../../../api/queries';
import { Card, Section } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { t } from '../../../i18n/messages/contractTerms';
import { useClients } from '../../clients/options';
import { PREFILL_OPTIONS, PrefillSelect, type PrefillSource } from './PrefillSelect';
import type { TermFieldsProps } from './TermTextFields';

export function CounterpartyFields({ form }: Pick<TermFieldsProps, 'form'>): ReactNode {
  const { control, setValue } = form;
  const drivers = useApiQuery(driverRoutes.list, {}).data?.drivers ?? [];
  const clients = useClients().data ?? [];

  function fillCounterparty(name: string, email: string, address: string): void {
    setValue('counterpartyName', name, PREFILL_OPTIONS);
    setValue('counterpartyEmail', email, PREFILL_OPTIONS);
    setValue('counterpartyAddress', address, PREFILL_OPTIONS);
  }

  function fillPaymentTerms(terms: Terms): void {
    for (const name of ['closingDay', 'paymentMonths', 'paymentDay'] as const)
      setValue(`terms.${name}`, terms[name]);
  }

  const driverPrefill = useAction(async ({ userId, displayName, email }: Driver) => {
    fillCounterparty(displayName, email, '');
    const terms = await callApi(payeeRoutes.terms, { params: { userId } });
    // Another counterparty may have been selected while the request was in flight.
    if (form.getValues('counterpartyEmail') === email) fillPaymentTerms(terms);
  });

  const driverSources = drivers
    .filter(({ status }) => status === 'active')
    .map((driver): PrefillSource => ({
      id: driver.userId,
      label: driver.displayName,
      fillFields: () => driverPrefill.mutate(driver),
    }));
  const clientSources = clients.map((client): PrefillSource => ({
    id: client.id,
    label: client.name,
    fillFields() {
      fillCounterparty(client.name, client.email ?? '', client.address);
      fillPaymentTerms(client);
    },
  }));

  return (
    <Section title={t('counterpartySection')}>
      <Card>
        <PrefillSelect label={t('chooseCounterparty')} sources={[...driverSources, ...clientSources]} />
        <TextField
          control={control}
          name="counterpartyEmail"
          label={t('counterpartyEmail')}
          keyboard="email"
          isRequired
        />
        <TextField control={control} name="counterpartyName" label={t('counterpartyName')} />
        <TextField control={control} name="counterpartyAddress" label={t('counterpartyAddress')} />
      </Card>
    </Section>
  );
}
