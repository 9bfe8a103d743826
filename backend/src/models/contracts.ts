import type { KeyTerm } from '@hakobicho/domain/contract/contracts/contracts';
import type { SignerEvidence } from '@hakobicho/domain/contracts/contractDocument';
import { CONTRACT_STATUSES } from '@hakobicho/domain/contracts/status';
import { CONTRACT_TEMPLATES, type ContractTerms } from '@hakobicho/domain/contracts/terms';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { recordColumns, recordPrimaryKey } from './records';

export const contracts = pgTable(
  'contracts',
  {
    ...recordColumns(),
    /** No foreign key: a signed contract is the counterparty's record too, and outlives the business. */
    businessId: uuid().notNull(),
    /** The counterparty's id for the contract. `id` is unique only within the business. */
    publicId: uuid().notNull().defaultRandom().unique(),
    title: text().notNull(),
    body: text().notNull(),
    template: text({ enum: CONTRACT_TEMPLATES }),
    terms: jsonb().$type<ContractTerms>().notNull(),
    counterpartyEmail: text().notNull(),
    counterpartyName: text().notNull(),
    counterpartyAddress: text().notNull(),
    status: text({ enum: CONTRACT_STATUSES }).notNull().default('draft'),

    sentAt: instant(),
    keyTerms: jsonb().$type<KeyTerm[]>().notNull().default([]),
    textHash: text(),
    senderBusinessName: text().notNull().default(''),
    sender: jsonb().$type<SignerEvidence>(),
    senderSignatureImage: text(),
    linkTokenHash: text().unique(),
    linkExpiresAt: instant(),

    signedAt: instant(),
    signer: jsonb().$type<SignerEvidence>(),
    signatureImage: text(),
    pdfPath: text(),
    copiesMailedAt: instant(),

    declinedAt: instant(),
    declineReason: text().notNull().default(''),
    withdrawnAt: instant(),
  },
  (table) => [
    recordPrimaryKey(table),
    index().on(table.businessId, table.createdAt, table.id),
    index().on(table.counterpartyEmail, table.sentAt, table.publicId),
  ],
);
export type ContractRow = typeof contracts.$inferSelect;
