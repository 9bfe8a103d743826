import type { Client } from '../contract/clients';
import type { Invoice, InvoiceInput } from '../contract/invoices';
import { calculateTotals } from './totals';

type Draft = Pick<Invoice, keyof InvoiceInput | 'clientName' | 'subtotal' | 'taxByRate' | 'total'>;

/** Adds the totals and fills in what was left out. A line with no day of work has the issue date. */
export function completeDraft(input: InvoiceInput, client?: Pick<Client, 'name' | 'honorific'>): Draft {
  const { subtotal, taxByRate, total } = calculateTotals(input);
  return {
    ...input,
    clientName: client?.name ?? '',
    honorific: input.honorific ?? client?.honorific ?? 'onchu',
    lines: input.lines.map((line) => {
      const workFrom = line.workFrom ?? line.workTo ?? input.issueDate;
      return { ...line, workFrom, workTo: line.workTo ?? workFrom };
    }),
    subtotal,
    taxByRate,
    total,
  };
}
