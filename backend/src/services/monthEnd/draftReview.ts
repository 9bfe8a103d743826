import type { ClosingDraft, ClosingWarning } from '@hakobicho/domain/contract/monthEnd/closing';
import { validateForIssue } from '@hakobicho/domain/invoicing/status';
import { findOverlaps, hasOverlappingStatement } from '@hakobicho/domain/monthEnd/overlaps';
import { getLatestDueDate, getStatementPeriod } from '@hakobicho/domain/monthEnd/statement';
import { getWorkPeriod, mergePeriods } from '@hakobicho/domain/monthEnd/workLines';
import type { Scope } from '../../database/scope';
import type { IncomeRow } from '../../models/incomes';
import type { StatementRow } from '../../models/statements';
import { listBookedIncomes } from '../../repositories/bookedIncomes';
import { listDraftIncomes } from '../../repositories/incomes';
import { type InvoiceDraftRow, listInvoicesDraftedFromWork } from '../../repositories/invoices';
import { listDraftStatements, listManualStatements } from '../../repositories/statements';

export function listWarnings(conditions: Partial<Record<ClosingWarning, boolean>>): ClosingWarning[] {
  return (Object.keys(conditions) as ClosingWarning[]).filter((warning) => conditions[warning]);
}

function reviewInvoice(invoice: InvoiceDraftRow): ClosingDraft {
  const { id, clientName, lines, issueDate, total, clientEmail } = invoice;
  const isReady = validateForIssue(invoice).length === 0;
  return {
    id,
    documentType: 'invoice',
    name: clientName,
    period: lines.length > 0 ? getWorkPeriod(lines) : { from: issueDate, to: issueDate },
    total,
    isReady,
    isMailable: clientEmail !== null,
    warnings: listWarnings({
      incomplete: !isReady,
      zero_rate: lines.some(({ unitPrice }) => unitPrice === 0),
    }),
  };
}

function reviewIncome({ id, payer, workFrom, workDate, gross, tolls }: IncomeRow): ClosingDraft {
  return {
    id,
    documentType: 'income',
    name: payer,
    period: { from: workFrom ?? workDate, to: workDate },
    total: gross + tolls,
    isReady: true,
    isMailable: false,
    warnings: [],
  };
}

function reviewStatement(statement: StatementRow, manualStatements: StatementRow[]): ClosingDraft {
  const { id, driverUserId, driverName, dueDate, lines, total } = statement;
  const period = getStatementPeriod(statement);
  return {
    id,
    documentType: 'statement',
    name: driverName,
    period,
    total,
    isReady: total >= 0,
    isMailable: false,
    warnings: listWarnings({
      negative_transfer: total < 0,
      overlap: hasOverlappingStatement(manualStatements, { ...period, id, driverUserId }),
      due_date_late: dueDate > getLatestDueDate(statement),
      zero_rate: lines.some(({ unitPrice }) => unitPrice === 0),
    }),
  };
}

async function reviewStatements(scope: Scope): Promise<ClosingDraft[]> {
  const drafts = await listDraftStatements(scope);
  if (drafts.length === 0) return [];
  const manualStatements = await listManualStatements(scope, mergePeriods(drafts.map(getStatementPeriod)));
  return drafts.map((draft) => reviewStatement(draft, manualStatements));
}

async function listOverlappingIds(scope: Scope, drafts: ClosingDraft[]): Promise<string[]> {
  if (drafts.length === 0) return [];
  const booked = await listBookedIncomes(scope, mergePeriods(drafts.map(({ period }) => period)));
  const draftIds = new Set(drafts.map(({ id }) => id));
  return booked
    .filter((record) => draftIds.has(record.id) && findOverlaps(booked, record).length > 0)
    .map(({ id }) => id);
}

/** Every draft statement, and the invoices and income records drafted from work. */
export async function listClosingDrafts(scope: Scope): Promise<ClosingDraft[]> {
  const salesDrafts = [
    ...(await listInvoicesDraftedFromWork(scope)).map(reviewInvoice),
    ...(await listDraftIncomes(scope)).map(reviewIncome),
  ];
  const overlappingIds = await listOverlappingIds(scope, salesDrafts);
  return [
    ...salesDrafts.map((draft) => ({
      ...draft,
      warnings: [...draft.warnings, ...listWarnings({ overlap: overlappingIds.includes(draft.id) })],
    })),
    ...(await reviewStatements(scope)),
  ];
}
