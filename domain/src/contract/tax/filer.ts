import { z } from 'zod';
import { convertToKatakana, normalizeText } from '../../normalize';
import { isEtaxText, normalizeEtaxText } from '../../tax/etax/characters';
import { allowBlank, day, normalizeInput, optionalText, reportOnField, text } from '../fields';

function digitString(pattern: RegExp, problem: string): z.ZodType<string, string> {
  return normalizeInput(
    (input) => normalizeText(input).replace(/[\s〒-]/g, ''),
    z.string().min(1, { abort: true }).regex(pattern, problem),
  );
}

function etaxText(maxLength: number): z.ZodType<string, string> {
  return normalizeInput(normalizeEtaxText, text(maxLength).refine(isEtaxText, 'tax_character'));
}

const normalizeKana = (input: string): string => convertToKatakana(input.normalize('NFKC'));

/** What e-Tax needs about the filer. It has no field for a マイナンバー. */
export const filerInput = z
  .object({
    taxOfficeCode: digitString(/^\d{5}$/, 'invalid'),
    /** 利用者識別番号. */
    etaxUserNumber: digitString(/^\d{16}$/, 'tax_user_number'),
    name: etaxText(30),
    nameKana: normalizeInput(normalizeKana, text(59).regex(/^[ァ-ー ]*$/, 'tax_katakana')),
    birthDate: day,
    postalCode: digitString(/^\d{7}$/, 'tax_postal_code'),
    address: etaxText(100),
    /** An ordinary deposit account for a refund: all three fields or none. */
    bankName: optionalText(15),
    branchName: optionalText(15),
    accountNumber: allowBlank(digitString(/^\d{1,8}$/, 'invalid')),
  })
  .refine(
    ({ bankName, branchName, accountNumber }) =>
      [0, 3].includes([bankName, branchName, accountNumber].filter(Boolean).length),
    reportOnField('accountNumber', 'tax_account_incomplete'),
  );
export type Filer = z.output<typeof filerInput>;

export const etaxInput = filerInput.safeExtend({
  /** The user has checked salary, withholding, asset sales and prepaid tax. */
  isConfirmed: z.boolean().refine((isConfirmed) => isConfirmed, 'tax_confirmation'),
});
