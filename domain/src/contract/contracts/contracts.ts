import { z } from 'zod';
import { CONTRACT_STATES, CONTRACT_STATUSES } from '../../contracts/status';
import { CONTRACT_TEMPLATES, contractTerms } from '../../contracts/terms';
import { signatureImage } from '../../documents/signature';
import { allowBlank, email, normalizeInput, optionalText, reportOnField, text } from '../fields';
import { defineRecordRoutes, pageQuery, pageSchema } from '../records';
import { fileReply } from '../route';

export const MAX_CONTRACT_BODY_LENGTH = 30_000;
const MAX_LINE_COUNT = 2000;

const body = normalizeInput(
  (input) => input.replace(/\r\n?/g, '\n'),
  text(MAX_CONTRACT_BODY_LENGTH).refine(
    (value) => value.split('\n').length <= MAX_LINE_COUNT,
    `contract_too_many_lines:${MAX_LINE_COUNT}`,
  ),
);

export const contractInput = z
  .object({
    title: text(100),
    /** Left out, it is the stored body, or the template's for a new or changed `template`. */
    body: body.optional(),
    counterpartyEmail: email,
    counterpartyName: optionalText(100),
    counterpartyAddress: optionalText(200),
    template: allowBlank(z.enum(CONTRACT_TEMPLATES)),
    terms: contractTerms.prefault({}),
  })
  .refine((input) => input.template !== null || input.body !== undefined, reportOnField('body', 'required'));
export type ContractInput = z.output<typeof contractInput>;

export const signatureInput = z.object({
  signatureImage,
  /** Left out, it is the user's display name. */
  signerName: text(100).optional(),
});
export type SignatureInput = z.output<typeof signatureInput>;

const keyTerm = z.tuple([z.string(), z.string()]);
/** A label and a value: one row of 契約要項. */
export type KeyTerm = z.output<typeof keyTerm>;

const contractText = z.object({ title: z.string(), keyTerms: z.array(keyTerm), body: z.string() });
export type ContractText = z.output<typeof contractText>;

export const contractSummary = z.object({
  id: z.string(),
  title: z.string(),
  status: z.enum(CONTRACT_STATUSES),
  /** Empty for a draft. */
  senderBusinessName: z.string(),
  counterpartyName: z.string(),
  counterpartyEmail: z.string(),
  sentAt: z.string().nullable(),
  signedAt: z.string().nullable(),
  declinedAt: z.string().nullable(),
  withdrawnAt: z.string().nullable(),
});
export type ContractSummary = z.output<typeof contractSummary>;
export const CONTRACT_SUMMARY_FIELDS = contractSummary.keyof().options;

const signer = z.object({ name: z.string(), email: z.string() }).nullable();

/** The fields that both parties may read. `signer` and `signatureImage` are the counterparty's. */
export const sharedContract = contractSummary.extend({
  ...contractText.shape,
  textHash: z.string().nullable(),
  sender: signer,
  senderSignatureImage: z.string().nullable(),
  signer,
  signatureImage: z.string().nullable(),
  declineReason: z.string(),
});
export type SharedContract = z.output<typeof sharedContract>;

const contract = sharedContract.extend({
  counterpartyAddress: z.string(),
  template: z.enum(CONTRACT_TEMPLATES).nullable(),
  terms: contractTerms,
  /** Null until the signing link has been mailed. */
  linkExpiresAt: z.string().nullable(),
  /** Null until the signed PDF has been mailed to both parties. */
  copiesMailedAt: z.string().nullable(),
});
export type Contract = z.output<typeof contract>;

const routes = defineRecordRoutes({
  path: '/contracts',
  read: 'admin',
  write: 'admin',
  input: contractInput,
  record: contract,
  listQuery: pageQuery.extend({ status: z.enum(CONTRACT_STATES).optional(), search: optionalText(100) }),
});

const itemPath = routes.get.path;
const action = { method: 'POST', access: 'admin', reply: contract } as const;

export const contractRoutes = {
  ...routes,
  list: { ...routes.list, reply: pageSchema(contractSummary) },
  send: { ...action, path: `${itemPath}/send`, body: signatureInput },
  /** Mails a new link for a sent contract, or both copies of a signed one. */
  resend: { ...action, path: `${itemPath}/resend` },
  withdraw: { ...action, path: `${itemPath}/withdraw` },
  pdf: { method: 'GET', path: `${itemPath}/pdf`, access: 'admin', reply: fileReply },
} as const;
