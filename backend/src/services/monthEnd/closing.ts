import type {
  ClosingOverview,
  DocumentType,
  DraftInput,
  IssueInput,
  IssueResult,
} from '@hakobicho/domain/contract/monthEnd/closing';
import { type Day, getJstDay, getMonthPeriod, type Period } from '@hakobicho/domain/dates';
import { getBillingPeriod } from '@hakobicho/domain/invoicing/terms';
import pMap from 'p-map';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { clientRepository } from '../../repositories/clients';
import { invoiceRepository } from '../../repositories/invoices';
import { listUnbilledRecords } from '../../repositories/openWork';
import { confirmIncome } from '../incomes';
import { issueInvoices } from '../invoicing/issuing';
import { mailInvoice } from '../invoicing/mailing';
import { buildClientBatches, draftIncomes, draftInvoices } from './clientBatches';
import { draftStatements, listDriverBatches } from './driverBatches';
import { getMonthOverview } from './overview';
import { sendStatements } from './statementSending';

const MAIL_CONCURRENCY = 10;

/** Reads and links the work under the business lock, so a concurrent or repeated run finds none left. */
export async function draftMonth(
  outerContext: BusinessContext,
  { month, partyIds, isDatedAtClosing }: DraftInput,
): Promise<ClosingOverview> {
  const today = getJstDay(outerContext.now());
  const isSelected = (partyId: string, period: Period): boolean =>
    partyIds?.includes(partyId) ?? period.to <= today;
  const getIssueDate = (period: Period): Day => (isDatedAtClosing ? period.to : today);

  await withBusinessLock(outerContext, async (context) => {
    const records = await listUnbilledRecords(context, getMonthPeriod(month).to);
    const allClientBatches = await buildClientBatches(context, records, (closingDay) =>
      getBillingPeriod(month, closingDay),
    );
    const clientBatches = allClientBatches.filter(({ client, period }) => isSelected(client.id, period));
    const invoicedBatches = clientBatches.filter(({ client }) => client.billingMethod === 'invoice');
    const noticeBatches = clientBatches.filter(({ client }) => client.billingMethod === 'notice');
    await draftInvoices(context, invoicedBatches, getIssueDate);
    await draftIncomes(context, noticeBatches);

    const allDriverBatches = await listDriverBatches(context, month);
    const driverBatches = allDriverBatches.filter(({ payee, period }) => isSelected(payee.userId, period));
    await draftStatements(context, month, driverBatches, getIssueDate);
  });
  return getMonthOverview(outerContext, month);
}

/** Returns the invoice when its mail failed. Skips one that is already mailed or has no address. */
async function mailIssuedInvoice(context: BusinessContext, id: string): Promise<IssueResult['failedMails']> {
  const { clientId, clientName, mailedAt } = await invoiceRepository.get(context, id);
  const { email } = await clientRepository.get(context, requireFound(clientId));
  if (mailedAt || !email) return [];
  try {
    // The invoice's id is also the mail's, so concurrent runs send one mail.
    await mailInvoice(context, id, { id, to: email, message: '' });
    return [];
  } catch (error) {
    if (error instanceof AppError) return [{ id, clientName }];
    throw error;
  }
}

/** Issues all of `documents` or none. Mail follows the commit. */
export async function issueDocuments(
  outerContext: BusinessContext,
  { documents, shouldMail }: IssueInput,
): Promise<IssueResult> {
  const getIds = (type: DocumentType): string[] =>
    documents.filter(({ documentType }) => documentType === type).map(({ id }) => id);

  await withBusinessLock(outerContext, async (context) => {
    await sendStatements(context, getIds('statement'));
    await issueInvoices(context, getIds('invoice'));
    for (const id of getIds('income')) await confirmIncome(context, id);
  });
  const failures = await pMap(
    shouldMail ? getIds('invoice') : [],
    (id) => mailIssuedInvoice(outerContext, id),
    {
      concurrency: MAIL_CONCURRENCY,
    },
  );
  return { failedMails: failures.flat() };
}
