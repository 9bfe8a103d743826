import { createDriver } from '@hakobicho/dev/actors';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { statementRoutes as routes } from '@hakobicho/domain/contract/monthEnd/statements';
import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { inquiryRoutes } from '@hakobicho/domain/contract/team/inquiries';
import { beforeEach, describe, expect, it } from 'vitest';
import { markMemberRemoved } from '../src/repositories/memberships';
import {
  createCarrier,
  createDraftStatement,
  createSentStatement,
  FULL_STATEMENT,
  selectById,
} from './support/monthEnd';
import { extractPdfText } from './support/pdf';
import { startTestServer } from './support/server';

const RECURRING_LEASE = { kind: 'lease', amount: 35_000, isRecurring: true };

const server = await startTestServer();
let owner, driver;
beforeEach(async () => {
  server.setTime('2027-01-08T01:00:00Z');
  ({ owner, driver } = await createCarrier(server));
});

const readPdfText = async (statement) =>
  extractPdfText((await owner.call(routes.pdf, selectById(statement))).bytes);

const getRecurringDeductions = async () =>
  (await owner.call(payeeRoutes.terms, { params: { userId: driver.user.id } })).deductions;

describe('a draft statement', () => {
  it('needs only a driver, a period and lines', async () => {
    expect(await createDraftStatement(owner, driver)).toMatchObject({
      status: 'draft',
      total: 330_000,
      dueDate: '2027-01-31',
    });
  });

  it('has a PDF marked as a draft', async () => {
    expect(await readPdfText(await createDraftStatement(owner, driver))).toContain('明細書番号下書き');
  });

  it('remembers only its recurring deductions for the driver', async () => {
    const deductions = [RECURRING_LEASE, { kind: 'advance', amount: 50_000 }];
    await createDraftStatement(owner, driver, { deductions });
    expect(await getRecurringDeductions()).toMatchObject([{ kind: 'lease', amount: 35_000 }]);
  });

  it("does not revert the driver's terms when it is saved again", async () => {
    const params = { userId: driver.user.id };
    const draft = await createDraftStatement(owner, driver, { deductions: [RECURRING_LEASE] });
    await owner.call(payeeRoutes.setTerms, {
      params,
      body: { deductions: [{ ...RECURRING_LEASE, amount: 38_000 }] },
    });
    await owner.call(routes.update, { ...selectById(draft), body: draft });
    expect(await getRecurringDeductions()).toMatchObject([{ amount: 38_000 }]);
  });

  it('replaces a recurring deduction whose note was edited', async () => {
    const draft = await createDraftStatement(owner, driver, { deductions: [RECURRING_LEASE] });
    const body = { ...draft, deductions: [{ ...RECURRING_LEASE, note: '12月分' }] };
    await owner.call(routes.update, { ...selectById(draft), body });
    expect(await getRecurringDeductions()).toMatchObject([{ note: '12月分' }]);
  });

  it("replaces a deduction of the driver's terms that it repeats under another note", async () => {
    await createDraftStatement(owner, driver, { deductions: [RECURRING_LEASE] });
    await createDraftStatement(owner, driver, { deductions: [{ ...RECURRING_LEASE, note: '1月分' }] });
    expect(await getRecurringDeductions()).toMatchObject([{ note: '1月分' }]);
  });

  it('remembers a second recurring deduction of the same kind', async () => {
    const draft = await createDraftStatement(owner, driver, { deductions: [RECURRING_LEASE] });
    const body = { ...draft, deductions: [RECURRING_LEASE, { ...RECURRING_LEASE, note: '2台目' }] };
    await owner.call(routes.update, { ...selectById(draft), body });
    expect(await getRecurringDeductions()).toMatchObject([{ note: '' }, { note: '2台目' }]);
  });

  it('cannot be sent while deductions exceed the pay', async () => {
    const draft = await createDraftStatement(owner, driver, {
      deductions: [{ kind: 'advance', amount: 400_000 }],
    });
    expect((await owner.callForError(routes.send, selectById(draft))).code).toBe('statement_negative');
  });

  it.each(['get', 'pdf', 'confirm'])('answers 404 to its driver on %s', async (action) => {
    const draft = await createDraftStatement(owner, driver);
    expect((await driver.callForError(routes[action], selectById(draft))).status).toBe(404);
  });

  it("is not in its driver's list", async () => {
    await createDraftStatement(owner, driver);
    expect((await driver.call(routes.list, { query: { filter: 'draft' } })).items).toEqual([]);
  });
});

describe('a sent statement', () => {
  it('notifies its driver once', async () => {
    const statement = await createSentStatement(owner, driver);
    await owner.call(routes.send, selectById(statement));
    const { items } = await driver.call(notificationRoutes.list);
    expect(items).toMatchObject([{ targetRoute: 'StatementDetail', targetId: statement.id }]);
  });

  it('gets its own number under concurrent requests', async () => {
    const statements = await Promise.all([1, 2, 3].map(() => createSentStatement(owner, driver)));
    expect(statements.map(({ number }) => number).sort()).toEqual(['P2027-0001', 'P2027-0002', 'P2027-0003']);
  });

  it('cannot be deleted', async () => {
    const statement = await createSentStatement(owner, driver);
    expect((await owner.callForError(routes.remove, selectById(statement))).code).toBe('statement_locked');
  });

  it.each(['get', 'pdf', 'confirm'])('answers 404 to another driver on %s', async (action) => {
    const statement = await createSentStatement(owner, driver);
    const colleague = await createDriver(server, owner);
    expect((await colleague.callForError(routes[action], selectById(statement))).status).toBe(404);
  });
});

describe("a removed driver's last statement", () => {
  let statement;
  beforeEach(async () => {
    await markMemberRemoved(
      { db: server.services.db, businessId: owner.businessId },
      driver.user.id,
      '2026-12-31T01:00:00Z',
    );
    statement = await createSentStatement(owner, driver);
  });

  it('is in their list', async () => {
    expect((await driver.call(routes.list)).items).toMatchObject([{ id: statement.id }]);
  });

  it('can be confirmed', async () => {
    expect((await driver.call(routes.confirm, selectById(statement))).confirmedAt).not.toBeNull();
  });

  it('can be questioned', async () => {
    await driver.call(routes.question, { ...selectById(statement), body: { message: '個数が違います' } });
    expect((await owner.call(inquiryRoutes.list)).items).toHaveLength(1);
  });
});

describe('the PDF', () => {
  it.each([
    ['the author', 'やまだ軽運送'],
    ["the driver's registration number", '佐藤健登録番号T9011101097073'],
    ['the days of work', '2026/12/01〜12/31宅配'],
    ['the pay and its tax', '10%対象（税抜）¥422,400消費税（10%）¥42,240'],
    ['the deductions and their tax', '10%対象（税抜）¥77,240消費税（10%）¥7,724'],
    ['the due date', 'お支払期日2027年1月31日'],
    ['the transfer', 'お振込金額¥321,636'],
  ])('shows %s', async (_, expectedText) => {
    await driver.call(payeeRoutes.setProfile, {
      params: { userId: driver.user.id },
      body: { invoiceRegNo: 'T9011101097073' },
    });
    expect(await readPdfText(await createSentStatement(owner, driver, FULL_STATEMENT))).toContain(
      expectedText,
    );
  });

  it('shows the tax-inclusive total for an unregistered driver', async () => {
    expect(await readPdfText(await createSentStatement(owner, driver))).toContain('10%対象（税込）¥330,000');
  });
});

describe("the driver's reply", () => {
  let statement;
  beforeEach(async () => {
    statement = await createSentStatement(owner, driver);
  });
  const questionStatement = () =>
    driver.call(routes.question, { ...selectById(statement), body: { message: '個数が違います' } });

  it('records the confirmation time', async () => {
    expect((await driver.call(routes.confirm, selectById(statement))).confirmedAt).toBe(
      '2027-01-08T01:00:00.000Z',
    );
  });

  it('cannot come from the admin', async () => {
    expect((await owner.callForError(routes.confirm, selectById(statement))).code).toBe('forbidden');
  });

  it('opens an inquiry when it is a question', async () => {
    const { inquiryId } = await questionStatement();
    const { messages } = await owner.call(inquiryRoutes.get, { params: { id: inquiryId } });
    expect(messages).toMatchObject([{ body: '個数が違います' }]);
  });

  it('opens one inquiry when the question is repeated', async () => {
    await Promise.all([questionStatement(), questionStatement()]);
    expect((await owner.call(inquiryRoutes.list)).items).toHaveLength(1);
  });

  it('is refused on a void statement', async () => {
    await owner.call(routes.void, selectById(statement));
    expect((await driver.callForError(routes.confirm, selectById(statement))).code).toBe('wrong_state');
  });
});

describe('reissuing', () => {
  let original, replacement;
  beforeEach(async () => {
    original = await createSentStatement(owner, driver, FULL_STATEMENT);
    replacement = await owner.call(routes.reissue, selectById(original));
  });

  it('voids the original', async () => {
    expect((await owner.call(routes.get, selectById(original))).voidedAt).not.toBeNull();
  });

  it('returns a draft copy', () => {
    expect(replacement).toMatchObject({ status: 'draft', lines: original.lines, total: original.total });
  });

  it('returns the same copy when repeated', async () => {
    expect((await owner.call(routes.reissue, selectById(original))).id).toBe(replacement.id);
  });

  it('names the original on the new PDF', async () => {
    expect(await readPdfText(replacement)).toContain('P2027-0001を修正');
  });
});
