import {
  type Invoice,
  invoiceInput,
  invoiceRoutes,
  pricedLineInput,
} from '@hakobicho/domain/contract/invoices';
import { calculateTotals, type Totals } from '@hakobicho/domain/invoicing/totals';
import { formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { type SchemaForm, useSchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/invoices';
import { useClients } from '../clients/options';
import { createInvoiceValues, proposeDates } from './formValues';
import { InvoiceHeaderFields } from './InvoiceHeaderFields';
import { InvoiceLineFields } from './InvoiceLineFields';
import { TotalsRows } from './TotalsRows';

type ControlProps = Pick<SchemaForm<typeof invoiceInput>, 'control'>;

/** Totals of the lines that are valid so far. */
function useLiveTotals({ control }: ControlProps): Totals {
  const [lines = [], taxIncluded = false] = useWatch({ control, name: ['lines', 'taxIncluded'] });
  return calculateTotals({
    lines: lines.flatMap((line) => pricedLineInput.safeParse(line).data ?? []),
    taxIncluded,
  });
}

function LiveBreakdown(props: ControlProps): ReactNode {
  return <TotalsRows totals={useLiveTotals(props)} />;
}

function LiveTotal(props: ControlProps): ReactNode {
  return (
    <DetailRows rows={[{ label: t('total'), value: formatYen(useLiveTotals(props).total), isTotal: true }]} />
  );
}

interface Props {
  draft?: Invoice;
  copySource?: Invoice;
  onSaved: (invoice: Invoice) => void;
}

export function InvoiceForm({ draft, copySource, onSaved }: Props): ReactNode {
  const clients = useClients().data ?? [];
  const form = useSchemaForm(invoiceInput, draft ?? createInvoiceValues(clients, copySource));
  const { saveRecord } = useRecordEditor(invoiceRoutes, draft?.id);
  const { control } = form;
  return (
    <FormScreen
      title={t(draft ? 'edit' : 'add')}
      form={form}
      submitLabel={t('saveDraft')}
      onSubmit={saveRecord}
      onSuccess={onSaved}
      summary={<LiveTotal control={control} />}
    >
      <InvoiceHeaderFields form={form} clients={clients} isNew={!draft} />
      <FormProvider {...form}>
        <InvoiceLineFields getDefaultDays={() => proposeDates(form.getValues('issueDate'))} />
      </FormProvider>
      <Card>
        <LiveBreakdown control={control} />
        <TextField control={control} name="notes" label={t('notes')} multiline />
      </Card>
    </FormScreen>
  );
}
