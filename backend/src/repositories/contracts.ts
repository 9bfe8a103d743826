import {
  CONTRACT_SUMMARY_FIELDS,
  type ContractSummary,
} from '@hakobicho/domain/contract/contracts/contracts';
import type { Page, PageQuery } from '@hakobicho/domain/contract/records';
import { and, eq, inArray, isNull, ne, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { users } from '../models/accounts';
import { businesses } from '../models/businesses';
import { type ContractRow, contracts } from '../models/contracts';
import { contains } from './filters';
import { defineKeyset } from './keyset';
import { createPagedList, createRecordRepository, toPage } from './records';

const { publicId, status, sentAt, withdrawnAt, counterpartyEmail } = contracts;
const orderBy = [contracts.createdAt];
const latestFirst = defineKeyset('desc', [sentAt], publicId);

export const contractRepository = createRecordRepository(contracts, { orderBy, direction: 'desc' });

export const listContractSummaries = createPagedList(contracts, {
  orderBy,
  direction: 'desc',
  fields: CONTRACT_SUMMARY_FIELDS,
  filters: {
    status: (state) => sql`(case when ${withdrawnAt} is null then ${status} else 'withdrawn' end) = ${state}`,
    search: contains(contracts.title, contracts.counterpartyName, counterpartyEmail),
  },
});

const filterByRecipient = (email: string): SQL | undefined =>
  and(eq(counterpartyEmail, email), ne(status, 'draft'), isNull(contracts.deletedAt));

export async function listReceivedContracts(
  db: Db,
  email: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ContractSummary>> {
  const { title, senderBusinessName, counterpartyName, signedAt, declinedAt } = contracts;
  const rows = await db
    .select({
      id: publicId,
      title,
      status,
      senderBusinessName,
      counterpartyName,
      counterpartyEmail,
      sentAt,
      signedAt,
      declinedAt,
      withdrawnAt,
    })
    .from(contracts)
    .where(and(filterByRecipient(email), latestFirst.filterAfter(cursor)))
    .orderBy(...latestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

async function findContract(db: Db, condition: SQL | undefined): Promise<ContractRow | undefined> {
  return (await db.select().from(contracts).where(condition))[0];
}

export function findReceivedContract(db: Db, email: string, id: string): Promise<ContractRow | undefined> {
  return findContract(db, and(filterByRecipient(email), eq(publicId, id)));
}

export function findContractByLink(db: Db, tokenHash: string): Promise<ContractRow | undefined> {
  return findContract(db, and(eq(contracts.linkTokenHash, tokenHash), isNull(contracts.deletedAt)));
}

/** Deletes the contracts of `businessIds` or to `email` that have neither party left. Returns their PDF paths. */
export async function deleteOrphanedContracts(
  db: Db,
  businessIds: string[],
  email: string,
): Promise<string[]> {
  const rows = await db
    .delete(contracts)
    .where(
      and(
        or(inArray(contracts.businessId, businessIds), eq(counterpartyEmail, email)),
        notExists(db.select().from(businesses).where(eq(businesses.id, contracts.businessId))),
        notExists(db.select().from(users).where(eq(users.email, counterpartyEmail))),
      ),
    )
    .returning({ pdfPath: contracts.pdfPath });
  return rows.flatMap(({ pdfPath }) => pdfPath ?? []);
}
