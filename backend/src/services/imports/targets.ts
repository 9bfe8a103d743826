import { randomUUID } from 'node:crypto';
import { resolveExpenseTax } from '@hakobicho/domain/expenses/tax';
import type { ImportKind } from '@hakobicho/domain/imports/fields';
import { type ImportedRecords, toMoneyKey, toNameKey } from '@hakobicho/domain/imports/rowRules';
import { buildExpenseEntries, buildIncomeEntries } from '@hakobicho/domain/ledger/posting';
import type { BusinessContext } from '../../core/context';
import { clients } from '../../models/clients';
import { expenses } from '../../models/expenses';
import { incomes } from '../../models/incomes';
import { vehicles } from '../../models/vehicles';
import { listClientNames } from '../../repositories/clients';
import {
  insertRows,
  listExpenseSummaries,
  listIncomeSummaries,
  type MoneySummary,
} from '../../repositories/imports';
import type { InvitationRow } from '../../repositories/invitations';
import { postEntries } from '../../repositories/ledger';
import { listPlates } from '../../repositories/vehicles';
import { createInvitations } from '../team/invitations';
import { checkInvitees } from '../team/seats';

interface ImportTarget<Record> {
  /** The duplicate key of each stored record. */
  listKeys?: (context: BusinessContext) => Promise<string[]>;
  /** Returns a problem or null for each record. */
  checkRecords?: (context: BusinessContext, records: Record[]) => Promise<(string | null)[]>;
  /** Returns the invitations to mail after the commit, if there are any. */
  saveRecords: (context: BusinessContext, records: Record[]) => Promise<InvitationRow[] | void>;
}

const getSummaryKey = ({ day, party, amount }: MoneySummary): string => toMoneyKey(day, party, amount);

export const IMPORT_TARGETS: { [Kind in ImportKind]: ImportTarget<ImportedRecords[Kind]> } = {
  vehicles: {
    listKeys: async (context) => (await listPlates(context)).map(({ plate }) => plate),
    saveRecords: (context, records) => insertRows(context, vehicles, records),
  },
  clients: {
    listKeys: async (context) => (await listClientNames(context)).map(({ name }) => toNameKey(name)),
    saveRecords: (context, records) => insertRows(context, clients, records),
  },
  drivers: {
    checkRecords: (context, records) =>
      checkInvitees(
        context,
        records.map(({ email }) => email),
      ),
    saveRecords: createInvitations,
  },
  incomes: {
    listKeys: async (context) => (await listIncomeSummaries(context)).map(getSummaryKey),
    async saveRecords(context, records) {
      const clientIds = new Map(
        (await listClientNames(context)).map(({ id, name }) => [toNameKey(name), id]),
      );
      const rows = records.map((record) => ({
        ...record,
        id: randomUUID(),
        clientId: clientIds.get(toNameKey(record.payer)) ?? null,
        isDraft: false,
      }));
      await insertRows(context, incomes, rows);
      await postEntries(
        context,
        'income',
        rows.map((row) => ({ id: row.id, entries: buildIncomeEntries(row) })),
      );
    },
  },
  expenses: {
    listKeys: async (context) => (await listExpenseSummaries(context)).map(getSummaryKey),
    async saveRecords(context, records) {
      const rows = records.map((record) => ({
        ...record,
        ...resolveExpenseTax(record),
        id: randomUUID(),
        receiptPath: null,
      }));
      await insertRows(context, expenses, rows);
      await postEntries(
        context,
        'expense',
        rows.map((row) => ({ id: row.id, entries: buildExpenseEntries(row) })),
      );
    },
  },
};
