import type { ErrorCode } from '@hakobicho/domain/contract/errors';
import { formatNumber } from '@hakobicho/domain/money';
import { defineMessages, type Messages } from '../defineMessages';
import { coreErrorMessages } from './core';
import { assistantErrorMessages } from './assistant';
import { billingErrorMessages } from './billing';
import { contractErrorMessages } from './contracts';
import { importErrorMessages } from './imports';
import { jobErrorMessages } from './jobs';
import { monthEndErrorMessages } from './monthEnd';
import { notificationErrorMessages } from './notifications';
import { receiptErrorMessages } from './receipts';
import { safetyErrorMessages } from './safety';
import { taxErrorMessages } from './tax';
import { teamErrorMessages } from './team';
import { fieldErrorMessages } from './fields';

const messages = {
  ...coreErrorMessages,
  ...fieldErrorMessages,
  ...safetyErrorMessages,
  ...teamErrorMessages,
  ...billingErrorMessages,
  ...notificationErrorMessages,
  ...receiptErrorMessages,
  ...importErrorMessages,
  ...monthEndErrorMessages,
  ...assistantErrorMessages,
  ...taxErrorMessages,
  ...contractErrorMessages,
  ...jobErrorMessages,
} satisfies Messages<ErrorCode>;

export const tError = defineMessages('errors', messages);

/** Translates a field problem such as `required` or `too_long:200`. */
export function translateProblem(problem: string): string {
  const [key = '', value] = problem.split(':');
  return tError(key in messages ? (key as keyof typeof messages) : 'invalid', {
    value: formatNumber(Number(value)),
  });
}
