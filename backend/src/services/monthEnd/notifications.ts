import type { Statement } from '@hakobicho/domain/contract/monthEnd/statements';
import { formatPeriod } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { getStatementPeriod } from '@hakobicho/domain/monthEnd/statement';
import type { NotificationContent } from '@hakobicho/domain/notifications/content';
import type { BusinessContext } from '../../core/context';
import type { Scope } from '../../database/scope';
import type { Payee } from '../../repositories/payees';
import { notifyAdmins, notifyInBulk, notifyUsers } from '../notifications/notify';

const DRIVER_TITLES = {
  statement_sent: { ja: '支払明細が届きました', en: 'You have a new payment statement' },
  statement_voided: { ja: '支払明細が無効になりました', en: 'A payment statement was voided' },
  statement_paid: { ja: '報酬が支払済みになりました', en: 'Your statement was marked as paid' },
};

function describeStatement(statement: Statement): Omit<NotificationContent, 'type' | 'title'> {
  const summary = `${formatPeriod(getStatementPeriod(statement))} ${formatYen(statement.total)}`;
  return { body: { ja: summary, en: summary }, targetRoute: 'StatementDetail', targetId: statement.id };
}

export function notifyDrivers(
  { db, businessId }: Scope,
  type: keyof typeof DRIVER_TITLES,
  statements: Statement[],
): Promise<void> {
  return notifyInBulk(
    db,
    statements.map((statement) => ({
      ...describeStatement(statement),
      type,
      title: DRIVER_TITLES[type],
      businessId,
      userId: statement.driverUserId,
    })),
  );
}

export function notifyStatementConfirmed(scope: Scope, statement: Statement): Promise<void> {
  const { driverName } = statement;
  return notifyAdmins(scope, {
    ...describeStatement(statement),
    type: 'statement_confirmed',
    title: { ja: `${driverName}さんが支払明細を確認しました`, en: `${driverName} confirmed a statement` },
  });
}

/** Notifies the side that did not make the change, so that pay is never redirected unnoticed. */
export function notifyBankAccountChanged(
  context: BusinessContext,
  { userId, displayName }: Payee,
): Promise<void> {
  const notification = {
    type: 'driver_bank_account_changed',
    title: { ja: '振込先口座が変更されました', en: 'A bank account was changed' },
    body: { ja: `${displayName}さんの振込先をご確認ください。`, en: `Check the account of ${displayName}.` },
    targetRoute: 'PayeeProfile',
    targetId: userId,
  };
  return context.user.id === userId
    ? notifyAdmins(context, notification)
    : notifyUsers(context, [userId], notification);
}
