import { z } from 'zod';
import { day, id } from '../fields';
import { BUSINESS_PATH, fileReply, noReply } from '../route';
import { bankAccount, bankAccountInput, digits, holderName } from './bankAccounts';
import { statement } from './statements';

export const remitterInput = z.object({
  /** 委託者コード, which the bank issues. */
  remitterCode: digits(/^\d{10}$/, 'bank_digit_count:10', '0123456789'),
  bankAccount: bankAccountInput.extend({ holderName: holderName(40) }),
});

const remitter = z.object({ remitterCode: z.string(), bankAccount });
export type Remitter = z.output<typeof remitter>;

export const transferInput = z.object({ statementIds: z.array(id).min(1).max(500), date: day });
export type TransferInput = z.output<typeof transferInput>;

const pendingTransfers = z.object({
  remitter: remitter.nullable(),
  /** For a new file: the last banking day up to the earliest due date, or else the next banking day. */
  proposedDate: z.string(),
  /** Sent and not yet paid, earliest due date first. */
  statements: z.array(statement.extend({ hasBankAccount: z.boolean() })),
});
export type PendingTransfers = z.output<typeof pendingTransfers>;

const path = `${BUSINESS_PATH}/bank-transfers` as const;

export const transferRoutes = {
  pending: { method: 'GET', path, access: 'admin', reply: pendingTransfers },
  setRemitter: {
    method: 'PUT',
    path: `${path}/remitter`,
    access: 'admin',
    body: remitterInput,
    reply: remitter,
  },
  file: { method: 'POST', path: `${path}/file`, access: 'admin', body: transferInput, reply: fileReply },
  markPaid: { method: 'POST', path: `${path}/paid`, access: 'admin', body: transferInput, reply: noReply },
} as const;
