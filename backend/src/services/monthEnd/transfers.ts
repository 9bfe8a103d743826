import type { PendingTransfers, TransferInput } from '@hakobicho/domain/contract/monthEnd/transfers';
import type { FileReply } from '@hakobicho/domain/contract/route';
import { type Day, getJstDay } from '@hakobicho/domain/dates';
import { buildStatementEntries } from '@hakobicho/domain/monthEnd/statementEntries';
import { buildZenginText } from '@hakobicho/domain/monthEnd/zenginFile';
import iconv from 'iconv-lite';
import { addInstitutionNames, findBankingDay, isBankingDay } from '../../adapters/bankDirectory';
import type { BusinessContext } from '../../core/context';
import { AppError, createFieldError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { StatementRow } from '../../models/statements';
import { repostEntries } from '../../repositories/ledger';
import { findRemitter, getPayees } from '../../repositories/payees';
import { listUnpaidStatements, statementRepository } from '../../repositories/statements';
import { appendHistory } from '../history';
import { notifyDrivers } from './notifications';
import { getStatementLabel } from './statements';

export async function getPendingTransfers(context: BusinessContext): Promise<PendingTransfers> {
  const statements = await listUnpaidStatements(context);
  const payees = await getPayees(context);
  const today = getJstDay(context.now());
  const earliestDueDate = statements.find(({ transferDate }) => transferDate === null)?.dueDate;
  const lastTimelyDate = findBankingDay(earliestDueDate ?? today, -1);
  return {
    remitter: (await findRemitter(context)) ?? null,
    proposedDate: lastTimelyDate >= today ? lastTimelyDate : findBankingDay(today, 1),
    statements: statements.map((statement) => ({
      ...statement,
      hasBankAccount: Boolean(payees.get(statement.driverUserId)?.bankAccount),
    })),
  };
}

async function loadSentStatements(context: BusinessContext, ids: string[]): Promise<StatementRow[]> {
  const statements: StatementRow[] = [];
  for (const id of new Set(ids)) {
    const statement = await statementRepository.get(context, id);
    if (statement.status !== 'sent' || statement.voidedAt)
      throw new AppError('wrong_state', `Statement ${id} is void or a draft`);
    statements.push(statement);
  }
  return statements;
}

/** Fails instead of leaving a statement out, so that no driver is silently unpaid. */
export function exportTransferFile(
  outerContext: BusinessContext,
  { statementIds, date }: TransferInput,
): Promise<FileReply> {
  return withBusinessLock(outerContext, async (context) => {
    if (date < getJstDay(context.now()) || !isBankingDay(date)) throw createFieldError('date', 'bank_closed');
    const remitter = await findRemitter(context);
    if (!remitter) throw new AppError('remitter_missing', 'The business has no remitter account');
    const statements = await loadSentStatements(context, statementIds);
    const payees = await getPayees(context);

    const transfers = statements.map(({ id, driverUserId, paidDate, total }) => {
      if (paidDate) throw new AppError('wrong_state', `Statement ${id} has paidDate ${paidDate}`);
      const field = `statementIds.${statementIds.indexOf(id)}`;
      if (total === 0) throw createFieldError(field, 'too_small:1');
      const account = payees.get(driverUserId)?.bankAccount;
      if (!account) throw createFieldError(field, 'bank_account_missing');
      return { account: addInstitutionNames(account), amount: total };
    });
    const remitterAccount = addInstitutionNames(remitter.bankAccount);
    const text = buildZenginText({ remitterCode: remitter.remitterCode, remitterAccount, date, transfers });

    for (const { id } of statements) await statementRepository.update(context, id, { transferDate: date });
    return {
      name: `zengin_${date.replaceAll('-', '')}.txt`,
      contentType: 'text/plain; charset=shift_jis',
      bytes: iconv.encode(text, 'cp932'),
    };
  });
}

async function setPaidDate(
  context: BusinessContext,
  id: string,
  paidDate: Day | null,
): Promise<StatementRow> {
  const statement = await statementRepository.update(context, id, { paidDate });
  await repostEntries(context, 'statement', id, buildStatementEntries(statement));
  return statement;
}

/** A statement that is already paid keeps its date. */
export function markStatementsPaid(
  outerContext: BusinessContext,
  { statementIds, date }: TransferInput,
): Promise<void> {
  return withBusinessLock(outerContext, async (context) => {
    const unpaid = (await loadSentStatements(context, statementIds)).filter(({ paidDate }) => !paidDate);
    for (const { id } of unpaid) await setPaidDate(context, id, date);
    await notifyDrivers(context, 'statement_paid', unpaid);
  });
}

export function reverseStatementPayment(
  outerContext: BusinessContext,
  id: string,
  reason: string,
): Promise<StatementRow> {
  return withBusinessLock(outerContext, async (context) => {
    const before = await statementRepository.get(context, id);
    if (!before.paidDate) return before;
    const label = getStatementLabel(before);
    await appendHistory(context, { recordType: 'statement', label, action: 'reversed', before, reason });
    return setPaidDate(context, id, null);
  });
}
