import { createOwner } from '@hakobicho/dev/actors';
import { dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { statementRoutes as routes } from '@hakobicho/domain/contract/monthEnd/statements';
import { transferRoutes } from '@hakobicho/domain/contract/monthEnd/transfers';
import { sumBy } from '@hakobicho/domain/money';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { ledgerEntries } from '../src/models/ledger';
import { createCarrier, createSentStatement, FULL_STATEMENT, selectById } from './support/monthEnd';
import { startTestServer } from './support/server';

const server = await startTestServer();
let owner, driver, driverAsOwner, statement;
beforeEach(async () => {
  server.setTime('2027-01-08T01:00:00Z');
  ({ owner, driver } = await createCarrier(server));
  driverAsOwner = await createOwner(server, { email: driver.user.email, business: { name: 'さとう便' } });
  statement = await createSentStatement(owner, driver, { ...FULL_STATEMENT, issueDate: '2026-12-31' });
});

const getDashboard = (actor) => actor.call(dashboardRoutes.get, { query: { month: '2026-12' } });
const buildBookRequest = (record, target = driverAsOwner) => ({
  ...selectById(record),
  body: { targetBusinessId: target.businessId },
});

async function getDebitBalance({ businessId }, account) {
  const entries = await server.services.db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.businessId, businessId));
  return sumBy(
    entries,
    ({ debit, credit, amount }) => (debit === account ? amount : 0) - (credit === account ? amount : 0),
  );
}

async function confirmAndBook(record) {
  await driver.call(routes.confirm, selectById(record));
  return driver.call(routes.book, buildBookRequest(record));
}

describe("the operator's books", () => {
  it('hold the gross pay of 464,640 as outsourcing', async () => {
    expect(await getDebitBalance(owner, 'outsourcing')).toBe(464_640);
  });

  it('hold royalty and lease of 84,964 as income', async () => {
    expect((await getDashboard(owner)).otherIncome).toBe(84_964);
  });

  it('keep the advance, the insurance and the tolls out of profit', async () => {
    expect((await getDashboard(owner)).profit).toBe(84_964 - 464_640);
  });

  it('owe the transfer of 321,636', async () => {
    expect(await getDebitBalance(owner, 'payable')).toBe(-321_636);
  });

  it('owe nothing after payment', async () => {
    await owner.call(transferRoutes.markPaid, { body: { statementIds: [statement.id], date: '2027-01-29' } });
    expect(await getDebitBalance(owner, 'payable')).toBe(0);
  });

  it('hold nothing of a void statement', async () => {
    await owner.call(routes.void, selectById(statement));
    expect(await getDashboard(owner)).toMatchObject({ sales: 0, expenses: 0 });
  });
});

describe("the driver's books", () => {
  it('hold the gross pay of 464,640 as income', async () => {
    await confirmAndBook(statement);
    expect((await getDashboard(driverAsOwner)).sales).toBe(464_640);
  });

  it.each([
    ['fees', 46_464],
    ['lease', 38_500],
    ['insurance', 12_000],
  ])('hold %s of %i as an expense', async (account, expectedAmount) => {
    await confirmAndBook(statement);
    expect(await getDebitBalance(driverAsOwner, account)).toBe(expectedAmount);
  });

  it('keep the advance and the tolls out of profit', async () => {
    await confirmAndBook(statement);
    expect((await getDashboard(driverAsOwner)).profit).toBe(464_640 - 84_964 - 12_000);
  });

  it('are owed the transfer of 321,636', async () => {
    await confirmAndBook(statement);
    expect(await getDebitBalance(driverAsOwner, 'receivable')).toBe(321_636);
  });
});

describe('pay of 300,000 less a royalty of 30,000 and a lease of 25,000', () => {
  beforeEach(async () => {
    await owner.call(routes.void, selectById(statement));
    const deductions = [
      { kind: 'royalty', amount: 30_000 },
      { kind: 'lease', amount: 25_000 },
    ];
    await confirmAndBook(await createSentStatement(owner, driver, { deductions }));
  });

  it("is a payable of 269,500 in the operator's books", async () => {
    expect(await getDebitBalance(owner, 'payable')).toBe(-269_500);
  });

  it("is a receivable of 269,500 in the driver's books", async () => {
    expect(await getDebitBalance(driverAsOwner, 'receivable')).toBe(269_500);
  });
});

describe('booking a statement', () => {
  it('needs its confirmation', async () => {
    expect((await driver.callForError(routes.book, buildBookRequest(statement))).code).toBe(
      'statement_unconfirmed',
    );
  });

  it('happens once under concurrent requests for two businesses', async () => {
    const secondBusiness = await createOwner(server, { email: driver.user.email });
    await driver.call(routes.confirm, selectById(statement));
    const targets = [driverAsOwner, secondBusiness, driverAsOwner, secondBusiness];
    await Promise.all(targets.map((target) => driver.call(routes.book, buildBookRequest(statement, target))));
    expect((await getDashboard(driverAsOwner)).sales + (await getDashboard(secondBusiness)).sales).toBe(
      464_640,
    );
  });

  it('refuses a business of which the driver is not the admin', async () => {
    await driver.call(routes.confirm, selectById(statement));
    expect((await driver.callForError(routes.book, buildBookRequest(statement, owner))).status).toBe(404);
  });

  it('replaces the income of the statement that it corrects', async () => {
    await confirmAndBook(statement);
    const replacement = await owner.call(routes.reissue, selectById(statement));
    await owner.call(routes.send, selectById(replacement));
    await confirmAndBook(replacement);
    expect((await driverAsOwner.call(incomeRoutes.list)).items).toMatchObject([
      { note: '支払明細書 P2026-0002' },
    ]);
  });

  it("replaces the income of a void statement whose work joined a later month's statement", async () => {
    await confirmAndBook(statement);
    await owner.call(routes.void, selectById(statement));
    const january = { periodStart: '2027-01-01', periodEnd: '2027-01-31', lines: statement.lines };
    await confirmAndBook(await createSentStatement(owner, driver, january));
    expect((await getDashboard(driverAsOwner)).sales).toBe(464_640);
  });

  it('warns of income that the driver already entered for that operator and period', async () => {
    const body = { payer: 'やまだ軽運送', gross: 464_640, workDate: '2026-12-31' };
    const { id } = await driverAsOwner.call(incomeRoutes.create, { body });
    expect((await driver.call(routes.booking, selectById(statement))).businesses).toMatchObject([
      { overlaps: [{ id }] },
    ]);
  });
});
