import { z } from 'zod';
import { TAX_YEARS } from '../../tax/years';
import { BUSINESS_PATH, fileReply } from '../route';
import { taxAnswers } from './answers';
import { etaxInput, filerInput } from './filer';
import { booksSummary, FORM_KINDS, taxPreview } from './preview';

export const TAX_RETURN_STATUSES = ['draft', 'generated'] as const;

export const BOOK_EXPORTS = ['journal_pdf', 'ledger_pdf', 'journal_csv', 'journal_yayoi'] as const;
export type BookExport = (typeof BOOK_EXPORTS)[number];

const taxFile = z.object({
  id: z.string(),
  kind: z.enum([...FORM_KINDS, 'income_xtx', 'consumption_xtx']),
  name: z.string(),
  /** Files generated together share a revision, starting at 1. */
  revision: z.number(),
  createdAt: z.string(),
  /** True for an .xtx whose format could not be checked against the agency's schema. */
  isSchemaUnverified: z.boolean(),
});
export type TaxFile = z.output<typeof taxFile>;

const taxReturn = z.object({
  year: z.literal(TAX_YEARS),
  answers: taxAnswers,
  status: z.enum(TAX_RETURN_STATUSES),
  /** Newest revision first. */
  files: z.array(taxFile),
  /** What has changed since the newest revision was generated. */
  changedSince: z.enum(['ledger', 'answers']).nullable(),
  filer: filerInput.nullable(),
  /** 国保 and 年金 recorded as expenses, which are deducted without being entered again. */
  recordedSocialInsurance: z.number(),
});
export type TaxReturn = z.output<typeof taxReturn>;

const RETURN_PATH = `${BUSINESS_PATH}/tax-returns/:year` as const;
const paid = { access: 'admin', feature: 'tax_filing' } as const;

/** Saved answers and generated files stay readable after a downgrade. */
export const taxRoutes = {
  get: { method: 'GET', path: RETURN_PATH, access: 'admin', reply: taxReturn },
  file: { method: 'GET', path: `${RETURN_PATH}/files/:id`, access: 'admin', reply: fileReply },
  saveAnswers: {
    ...paid,
    method: 'PUT',
    path: `${RETURN_PATH}/answers`,
    body: taxAnswers,
    reply: taxAnswers,
  },
  preview: { ...paid, method: 'GET', path: `${RETURN_PATH}/preview`, reply: taxPreview },
  generate: { ...paid, method: 'POST', path: `${RETURN_PATH}/generate`, reply: taxReturn },
  generateEtax: { ...paid, method: 'POST', path: `${RETURN_PATH}/etax`, body: etaxInput, reply: taxReturn },
  books: { ...paid, method: 'GET', path: `${RETURN_PATH}/books`, reply: booksSummary },
  exportBook: {
    ...paid,
    method: 'GET',
    path: `${RETURN_PATH}/books/export`,
    query: z.object({ format: z.enum(BOOK_EXPORTS) }),
    reply: fileReply,
  },
  taxOffices: {
    method: 'GET',
    path: '/tax-offices',
    access: 'user',
    reply: z.array(z.object({ code: z.string(), name: z.string() })),
  },
} as const;
