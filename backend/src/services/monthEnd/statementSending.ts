import type { Statement } from '@hakobicho/domain/contract/monthEnd/statements';
import { getYear } from '@hakobicho/domain/dates';
import { groupBy } from '@hakobicho/domain/collections';
import { buildStatementDocument } from '@hakobicho/domain/monthEnd/statementDocument';
import { buildStatementEntries } from '@hakobicho/domain/monthEnd/statementEntries';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { StatementRow } from '../../models/statements';
import { getBusiness } from '../../repositories/businesses';
import { postEntries } from '../../repositories/ledger';
import { getPayees } from '../../repositories/payees';
import { getMaxStatementSerial, statementRepository } from '../../repositories/statements';
import { attachPdfs } from '../storedPdfs';
import { notifyDrivers } from './notifications';

/** Skips statements that are already sent. */
async function loadSendableDrafts(context: BusinessContext, ids: string[]): Promise<StatementRow[]> {
  const drafts: StatementRow[] = [];
  for (const id of new Set(ids)) {
    const statement = await statementRepository.get(context, id);
    if (statement.voidedAt) throw new AppError('wrong_state', `Cannot send void statement ${id}`);
    if (statement.total < 0)
      throw new AppError('statement_negative', `Statement ${id} has total ${statement.total}`);
    if (statement.status === 'draft') drafts.push(statement);
  }
  return drafts;
}

/** Adds the number, such as `P2027-0001`, and the driver's current name and registration number. */
async function addPrintedDetails(context: BusinessContext, drafts: StatementRow[]): Promise<StatementRow[]> {
  const payees = await getPayees(context);
  const statements: StatementRow[] = [];
  for (const [prefix, draftsOfYear] of groupBy(drafts, ({ issueDate }) => `P${getYear(issueDate)}`)) {
    let serial = await getMaxStatementSerial(context, prefix);
    for (const draft of draftsOfYear) {
      serial += 1;
      const { displayName, invoiceRegNo } = requireFound(payees.get(draft.driverUserId));
      const number = `${prefix}-${String(serial).padStart(4, '0')}`;
      statements.push({ ...draft, number, driverName: displayName, driverRegNo: invoiceRegNo });
    }
  }
  return statements;
}

/** Sends all of `ids` or none. The PDFs are on disk before the commit. */
export function sendStatements(outerContext: BusinessContext, ids: string[]): Promise<void> {
  return withBusinessLock(outerContext, async (context) => {
    const drafts = await addPrintedDetails(context, await loadSendableDrafts(context, ids));
    const issuer = await getBusiness(context);
    const printedDrafts = await attachPdfs(context, drafts, (draft) => buildStatementDocument(draft, issuer));

    const sentAt = context.now().toISOString();
    const sent: StatementRow[] = [];
    for (const { id, number, driverName, driverRegNo, pdfPath } of printedDrafts) {
      const values = { status: 'sent', sentAt, number, driverName, driverRegNo, pdfPath } as const;
      sent.push(await statementRepository.update(context, id, values));
    }
    const sources = sent.map((statement) => ({
      id: statement.id,
      entries: buildStatementEntries(statement),
    }));
    await postEntries(context, 'statement', sources);
    await notifyDrivers(context, 'statement_sent', sent);
  });
}

export async function sendStatement(context: BusinessContext, id: string): Promise<Statement> {
  await sendStatements(context, [id]);
  return statementRepository.get(context, id);
}
