import { z } from 'zod';
import { registrationNumber } from '../../invoicing/registrationNumber';
import { termsInput } from '../clients';
import { allowBlank } from '../fields';
import { BUSINESS_PATH } from '../route';
import { bankAccount, bankAccountInput } from './bankAccounts';
import { deduction, deductionsInput } from './deductions';

export const payeeProfileInput = z.object({
  invoiceRegNo: allowBlank(registrationNumber),
  bankAccount: bankAccountInput.nullable().default(null),
});

const payeeProfile = z.object({ invoiceRegNo: z.string().nullable(), bankAccount: bankAccount.nullable() });
export type PayeeProfile = z.output<typeof payeeProfile>;

export const payTermsInput = termsInput.extend({ deductions: deductionsInput.default([]) });

const payTerms = z.object({
  closingDay: z.number(),
  paymentMonths: z.number(),
  paymentDay: z.number(),
  /** Repeated on each statement. */
  deductions: z.array(deduction.extend({ amount: z.number().nullable() })),
});
export type PayTerms = z.output<typeof payTerms>;

const path = `${BUSINESS_PATH}/payees/:userId` as const;
const profileRoute = { path: `${path}/profile`, access: 'member', reply: payeeProfile } as const;
const termsRoute = { path: `${path}/terms`, access: 'admin', reply: payTerms } as const;

/** A driver keeps their own profile. Only the admin sets the terms. */
export const payeeRoutes = {
  profile: { ...profileRoute, method: 'GET' },
  setProfile: { ...profileRoute, method: 'PUT', body: payeeProfileInput },
  terms: { ...termsRoute, method: 'GET' },
  setTerms: { ...termsRoute, method: 'PUT', body: payTermsInput },
} as const;
