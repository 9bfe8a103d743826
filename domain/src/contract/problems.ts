import type { z } from 'zod';

/** One invalid field. `problem` is a translation key, such as `required` or `too_long:200`. */
export interface FieldProblem {
  field: string;
  problem: string;
}

export function toProblemKey(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  switch (issue.code) {
    case 'too_big':
      if (issue.origin === 'string') return `too_long:${issue.maximum}`;
      return `${issue.origin === 'array' ? 'too_many' : 'too_big'}:${issue.maximum}`;
    case 'too_small':
      return issue.origin === 'string' || issue.origin === 'array'
        ? 'required'
        : `too_small:${issue.minimum}`;
    case 'invalid_type':
      if (issue.expected === 'int') return 'not_whole';
      return issue.expected === 'number' ? 'not_number' : 'invalid';
    case 'invalid_format':
      if (issue.format === 'email') return 'not_email';
      return issue.format === 'date' || issue.format === 'datetime' ? 'not_date' : 'invalid';
    default:
      return 'invalid';
  }
}

export function toFieldProblems(error: z.ZodError): FieldProblem[] {
  return error.issues.map((issue) => ({ field: issue.path.join('.') || 'body', problem: issue.message }));
}
