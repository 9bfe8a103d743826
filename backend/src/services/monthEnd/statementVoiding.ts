import { getJstDay } from '@hakobicho/domain/dates';
import { completeStatement } from '@hakobicho/domain/monthEnd/statement';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { StatementRow } from '../../models/statements';
import { repostEntries } from '../../repositories/ledger';
import { statementRepository } from '../../repositories/statements';
import { moveWorkToStatement, releaseWork } from '../../repositories/workLinks';
import { appendHistory } from '../history';
import { notifyDrivers } from './notifications';
import { getPayee } from './payees';
import { getStatementLabel } from './statements';

export function voidStatement(
  outerContext: BusinessContext,
  id: string,
  reason: string,
): Promise<StatementRow> {
  return withBusinessLock(outerContext, async (context) => {
    const before = await statementRepository.get(context, id);
    if (before.voidedAt) return before;
    if (before.status === 'draft')
      throw new AppError('wrong_state', `Cannot void statement ${id} with status draft`);
    if (before.paidDate)
      throw new AppError('statement_paid', `Cannot void statement ${id} with paidDate ${before.paidDate}`);

    const after = await statementRepository.update(context, id, { voidedAt: context.now().toISOString() });
    await repostEntries(context, 'statement', id, []);
    await releaseWork(context, 'statement', id);
    const label = getStatementLabel(before);
    await appendHistory(context, { recordType: 'statement', label, action: 'voided', before, reason });
    await notifyDrivers(context, 'statement_voided', [after]);
    return after;
  });
}

/** Repeating it returns the same replacement. */
export function reissueStatement(
  outerContext: BusinessContext,
  id: string,
  reason: string,
): Promise<StatementRow> {
  return withBusinessLock(outerContext, async (context) => {
    const original = await statementRepository.get(context, id);
    if (original.replacementId) return statementRepository.get(context, original.replacementId);
    // Voiding released the work records, so a copy would pay them a second time.
    if (original.voidedAt) throw new AppError('wrong_state', `Cannot reissue void statement ${id}`);

    const payee = await getPayee(context, original.driverUserId);
    const replacement = await statementRepository.insert(context, {
      ...completeStatement(original, payee, getJstDay(context.now())),
      driverName: payee.displayName,
      replacedNumber: original.number,
    });
    await moveWorkToStatement(context, id, replacement.id);
    await statementRepository.update(context, id, { replacementId: replacement.id });
    await voidStatement(context, id, reason);
    return replacement;
  });
}
