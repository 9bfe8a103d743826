import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { StatementRow } from '../../models/statements';
import { inquiryRepository } from '../../repositories/inquiries';
import { statementRepository } from '../../repositories/statements';
import { openInquiry } from '../team/inquiries';
import { notifyStatementConfirmed } from './notifications';
import { statementService } from './statements';

/** A confirmation is valid only from the payee, so the admin cannot act for them. */
export async function getOwnStatement(context: BusinessContext, id: string): Promise<StatementRow> {
  const statement = await statementService.get(context, id);
  if (statement.driverUserId !== context.user.id)
    throw new AppError('forbidden', `The caller is not the driver of statement ${id}`);
  return statement;
}

async function getAnswerableStatement(context: BusinessContext, id: string): Promise<StatementRow> {
  const statement = await getOwnStatement(context, id);
  if (statement.voidedAt || statement.status === 'draft')
    throw new AppError('wrong_state', `Statement ${id} is void or a draft`);
  return statement;
}

export function confirmStatement(outerContext: BusinessContext, id: string): Promise<StatementRow> {
  return withBusinessLock(outerContext, async (context) => {
    const statement = await getAnswerableStatement(context, id);
    if (statement.confirmedAt) return statement;
    await notifyStatementConfirmed(context, statement);
    return statementRepository.update(context, id, { confirmedAt: context.now().toISOString() });
  });
}

/** A statement has one inquiry, so repeating this changes nothing while that inquiry exists. */
export function questionStatement(
  outerContext: BusinessContext,
  id: string,
  message: string,
): Promise<StatementRow> {
  return withBusinessLock(outerContext, async (context) => {
    const statement = await getAnswerableStatement(context, id);
    if (statement.confirmedAt) throw new AppError('wrong_state', `Statement ${id} is already confirmed`);
    const existing = statement.inquiryId && (await inquiryRepository.find(context, statement.inquiryId));
    if (existing && !existing.deletedAt) return statement;

    const inquiry = await openInquiry(context, {
      subject: `支払明細書 ${statement.number} について`,
      body: message,
    });
    return statementRepository.update(context, id, {
      inquiryId: inquiry.id,
      questionedAt: context.now().toISOString(),
    });
  });
}
