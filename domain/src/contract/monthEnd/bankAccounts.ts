import { z } from 'zod';
import { ZENGIN_NAME_PATTERN, toZenginName } from '../../monthEnd/zenginName';
import { normalizeText } from '../../normalize';
import { normalizeInput, optionalText } from '../fields';

export const ACCOUNT_TYPES = ['ordinary', 'current', 'savings'] as const;

/** Accepts full-width digits, spaces and hyphens. */
export function digits(pattern: RegExp, problem: string, example: string): z.ZodType<string, string> {
  return normalizeInput(
    (input) => normalizeText(input).replace(/[\s-]/g, ''),
    z
      .string()
      .min(1, { abort: true })
      .regex(pattern, problem)
      .meta({ examples: [example] }),
  );
}

/** Outputs the half-width form that a 全銀 file carries, in which each character is one byte. */
export function holderName(maxLength: number): z.ZodType<string, string> {
  return normalizeInput(
    toZenginName,
    z
      .string()
      .min(1, { abort: true })
      .regex(ZENGIN_NAME_PATTERN, { error: 'bank_name_not_kana', abort: true })
      .max(maxLength, `bank_name_too_long:${maxLength}`)
      .meta({ examples: ['ヤマダ タロウ'] }),
  );
}

const bankCode = digits(/^\d{4}$/, 'bank_digit_count:4', '0005');

export const bankAccountInput = z.object({
  bankCode,
  branchCode: digits(/^\d{3}$/, 'bank_digit_count:3', '001'),
  accountType: z.enum(ACCOUNT_TYPES).default('ordinary'),
  accountNumber: digits(/^\d{1,7}$/, 'bank_account_number', '1234567'),
  holderName: holderName(30),
});
export type BankAccount = z.output<typeof bankAccountInput>;

export const bankAccount = z.object({
  bankCode: z.string(),
  branchCode: z.string(),
  accountType: z.enum(ACCOUNT_TYPES),
  accountNumber: z.string(),
  holderName: z.string(),
});

const bankEntry = z.object({ code: z.string(), name: z.string() });
export type BankEntry = z.output<typeof bankEntry>;

export const bankRoutes = {
  /** Banks by name, reading or code. With `bankCode`, that bank's branches. */
  search: {
    method: 'GET',
    path: '/banks',
    access: 'user',
    query: z.object({ bankCode: bankCode.optional(), search: optionalText(100) }),
    reply: z.array(bankEntry),
  },
} as const;
