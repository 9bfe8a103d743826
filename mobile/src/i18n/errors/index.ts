import type { ErrorCode } from '@hakobicho/domain/contract/errors';
import { formatNumber } from '@hakobicho/domain/money';
import { defineMessages, type Messages } from '../defineMessages';
import { coreErrorMessages } from './core';
import { fieldErrorMessages } from './fields';

const messages = { ...coreErrorMessages, ...fieldErrorMessages } satisfies Messages<ErrorCode>;

export const tError = defineMessages('errors', messages);

/** Translates a field problem such as `required` or `too_long:200`. */
export function translateProblem(problem: string): string {
  const [key = '', value] = problem.split(':');
  return tError(key in messages ? (key as keyof typeof messages) : 'invalid', {
    value: formatNumber(Number(value)),
  });
}
