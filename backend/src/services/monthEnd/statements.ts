import { isDeepStrictEqual } from 'node:util';
import { type DeductionInput, MAX_DEDUCTIONS } from '@hakobicho/domain/contract/monthEnd/deductions';
import type { StatementFilter, StatementInput } from '@hakobicho/domain/contract/monthEnd/statements';
import type { FileReply } from '@hakobicho/domain/contract/route';
import { getJstDay } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { excludeDeductions, findRenamedDeductions } from '@hakobicho/domain/monthEnd/deductions';
import { completeStatement } from '@hakobicho/domain/monthEnd/statement';
import { buildStatementDocument } from '@hakobicho/domain/monthEnd/statementDocument';
import { toPdfFile } from '../../adapters/pdf';
import type { BusinessContext } from '../../core/context';
import { AppError, createFieldError, createNotFoundError } from '../../core/errors';
import type { StatementRow } from '../../models/statements';
import { getBusiness } from '../../repositories/businesses';
import { type Payee, savePayee } from '../../repositories/payees';
import { statementRepository } from '../../repositories/statements';
import { countLinkedWork, releaseWork } from '../../repositories/workLinks';
import { assertOwnRecord } from '../driverAccess';
import { createRecordService, type RecordService } from '../records';
import { getPayee } from './payees';

const FILTER_CONDITIONS: Record<StatementFilter, object> = {
  draft: { status: 'draft' },
  unpaid: { status: 'sent', isPaid: false, isVoid: false },
  paid: { isPaid: true },
  void: { isVoid: true },
};

/** Skips unchanged deductions, so that saving an older draft does not revert the driver's terms. */
async function saveRecurringDeductions(
  context: BusinessContext,
  payee: Payee,
  deductions: DeductionInput[],
  previousDeductions: DeductionInput[] | undefined,
): Promise<void> {
  const changed = deductions.filter(
    (deduction) =>
      deduction.isRecurring &&
      !previousDeductions?.some((previous) => isDeepStrictEqual(previous, deduction)),
  );
  if (changed.length === 0) return;
  // A new statement starts from the driver's terms.
  const renamed = findRenamedDeductions(previousDeductions ?? payee.deductions, deductions);
  const recurring = [...excludeDeductions(payee.deductions, [...changed, ...renamed]), ...changed];
  if (recurring.length > MAX_DEDUCTIONS) throw createFieldError('deductions', `too_many:${MAX_DEDUCTIONS}`);
  await savePayee(context, payee.userId, { deductions: recurring });
}

const draftService = createRecordService({
  type: 'statement',
  repository: statementRepository,
  async toValues(context, input: StatementInput, before) {
    const isDriverChanged = before && before.driverUserId !== input.driverUserId;
    if (isDriverChanged && (await countLinkedWork(context, 'statement', before.id)) > 0)
      throw createFieldError('driverUserId', 'work_linked');

    const payee = await getPayee(context, input.driverUserId);
    await saveRecurringDeductions(context, payee, input.deductions, before?.deductions);
    return { ...completeStatement(input, payee, getJstDay(context.now())), driverName: payee.displayName };
  },
  assertVisible(context, statement) {
    assertOwnRecord(context, statement);
    if (context.role !== 'admin' && statement.status === 'draft') throw createNotFoundError();
  },
  assertChangeable(_, { status }) {
    if (status !== 'draft')
      throw new AppError('statement_locked', `Expected statement status draft, got ${status}`);
  },
  afterRemove: (context, { id }) => releaseWork(context, 'statement', id),
});

export const statementService: RecordService<StatementInput, StatementRow> = {
  ...draftService,
  list: (context, query) =>
    draftService.list(context, {
      ...query,
      ...FILTER_CONDITIONS[query.filter as StatementFilter],
      ...(context.role !== 'admin' && { driverUserId: context.user.id, isSent: true }),
    }),
};

export function getStatementLabel({ number, driverName, total }: StatementRow): string {
  return `${number} ${driverName} ${formatYen(total)}`;
}

/** A sent statement returns its stored PDF. A draft is rendered on each request. */
export async function getStatementPdf(context: BusinessContext, id: string): Promise<FileReply> {
  const statement = await statementService.get(context, id);
  const name = `支払明細書_${statement.number ?? '下書き'}`;
  if (statement.pdfPath) return toPdfFile(name, await context.files.read(statement.pdfPath));
  const { invoiceRegNo: driverRegNo } = await getPayee(context, statement.driverUserId);
  const document = buildStatementDocument({ ...statement, driverRegNo }, await getBusiness(context));
  return toPdfFile(name, await context.pdf.render(document));
}
