import { pricedLineInput } from '@hakobicho/domain/contract/invoices';
import { deductionInput } from '@hakobicho/domain/contract/monthEnd/deductions';
import {
  type Statement,
  statementInput,
  statementRoutes,
} from '@hakobicho/domain/contract/monthEnd/statements';
import { getToday } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { calculateStatementTotals } from '@hakobicho/domain/monthEnd/statement';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Card, Section } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { type SchemaForm, useSchemaForm } from '../../components/form/useSchemaForm';
import { t as tInvoices } from '../../i18n/messages/invoices';
import { t } from '../../i18n/messages/statements';
import { BLANK_LINE, proposeDates } from '../invoices/formValues';
import { InvoiceLineFields } from '../invoices/InvoiceLineFields';
import { StatementDeductionFields } from './StatementDeductionFields';
import { StatementHeaderFields } from './StatementHeaderFields';

function createStatementValues(): Partial<z.input<typeof statementInput>> {
  const issueDate = getToday();
  const { workFrom, workTo, dueDate } = proposeDates(issueDate);
  return {
    periodStart: workFrom,
    periodEnd: workTo,
    issueDate,
    dueDate,
    lines: [BLANK_LINE],
    deductions: [],
  };
}

/** The transfer for the lines and deductions that are valid so far. */
function LiveTransfer({ control }: Pick<SchemaForm<typeof statementInput>, 'control'>): ReactNode {
  const [lines, deductions = []] = useWatch({ control, name: ['lines', 'deductions'] });
  const { transfer } = calculateStatementTotals({
    lines: lines.flatMap((line) => pricedLineInput.safeParse(line).data ?? []),
    deductions: deductions.flatMap((deduction) => deductionInput.safeParse(deduction).data ?? []),
  });
  return <DetailRows rows={[{ label: t('transfer'), value: formatYen(transfer), isTotal: true }]} />;
}

interface Props {
  draft: Statement | undefined;
  onSaved: (statement: Statement) => void;
}

export function StatementForm({ draft, onSaved }: Props): ReactNode {
  const form = useSchemaForm(statementInput, draft ?? createStatementValues());
  const { saveRecord } = useRecordEditor(statementRoutes, draft?.id);
  return (
    <FormScreen
      title={t(draft ? 'edit' : 'add')}
      form={form}
      submitLabel={tInvoices('saveDraft')}
      onSubmit={saveRecord}
      onSuccess={onSaved}
      summary={<LiveTransfer control={form.control} />}
    >
      <StatementHeaderFields form={form} isNew={!draft} />
      <FormProvider {...form}>
        <InvoiceLineFields />
        <Section title={t('deductions')}>
          <StatementDeductionFields hasRecurringField />
        </Section>
      </FormProvider>
      <Card>
        <TextField control={form.control} name="notes" label={tInvoices('notes')} multiline />
      </Card>
    </FormScreen>
  );
}
