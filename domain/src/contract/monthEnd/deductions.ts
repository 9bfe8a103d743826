import { z } from 'zod';
import { DEDUCTION_KINDS, excludeDeductions } from '../../monthEnd/deductions';
import { allowBlank, decimal, optionalText, reportOnField, wholeNumber } from '../fields';

export const MAX_DEDUCTIONS = 20;

// フリーランス法 bars deducting the transfer fee, even by agreement.
export const BANK_FEE_PATTERN = /(振り?込み?|送金)\s*(手数料|料)|(bank|transfer)\s*(fee|charge)/i;

export const deductionInput = z
  .object({
    kind: z.enum(DEDUCTION_KINDS),
    note: optionalText(100),
    /** A royalty's share of the pay before tax. When it is set, `amount` is calculated. */
    percent: allowBlank(decimal(0.01, 100, 2)),
    /** Before tax. */
    amount: allowBlank(wholeNumber(0, 9_999_999)),
    /** Whether the driver's later statements repeat it. */
    isRecurring: z.boolean().default(false),
  })
  .refine(({ kind, percent }) => percent === null || kind === 'royalty', reportOnField('percent', 'invalid'))
  .superRefine(({ percent, amount }, context) => {
    if (percent !== null || amount !== null) return;
    for (const field of ['amount', 'percent'])
      context.addIssue({ code: 'custom', path: [field], message: 'required' });
  })
  .refine(({ note }) => !BANK_FEE_PATTERN.test(note), reportOnField('note', 'deduction_is_bank_fee'));
export type DeductionInput = z.output<typeof deductionInput>;

export const deductionsInput = z
  .array(deductionInput)
  .max(MAX_DEDUCTIONS, { abort: true })
  // Kind and note identify a recurring deduction.
  .superRefine((deductions, context) => {
    for (const [index, item] of deductions.entries()) {
      const earlierRecurring = deductions.slice(0, index).filter(({ isRecurring }) => isRecurring);
      if (item.isRecurring && excludeDeductions([item], earlierRecurring).length === 0)
        context.addIssue({ code: 'custom', path: [index, 'note'], message: 'deduction_repeated' });
    }
  });

export const deduction = z.object({
  kind: z.enum(DEDUCTION_KINDS),
  note: z.string(),
  percent: z.number().nullable(),
  amount: z.number(),
  isRecurring: z.boolean(),
});
export type Deduction = z.output<typeof deduction>;
