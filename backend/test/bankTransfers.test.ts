import { createDriver } from '@hakobicho/dev/actors';
import { bankRoutes } from '@hakobicho/domain/contract/monthEnd/bankAccounts';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import { transferRoutes as routes } from '@hakobicho/domain/contract/monthEnd/transfers';
import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  BANK_ACCOUNT,
  createCarrier,
  createSentStatement,
  FULL_STATEMENT,
  selectById,
} from './support/monthEnd';
import { startTestServer } from './support/server';

const server = await startTestServer();
const REMITTER = {
  remitterCode: '0012345678',
  bankAccount: {
    bankCode: '0005',
    branchCode: '001',
    accountType: 'current',
    accountNumber: '7654321',
    holderName: '株式会社ヤマダ',
  },
};

const buildProfileRequest = ({ user }, fields = {}) => ({
  params: { userId: user.id },
  body: { bankAccount: { ...BANK_ACCOUNT, ...fields } },
});
const buildTransferRequest = (statements, date = '2027-01-29') => ({
  body: { statementIds: statements.map(({ id }) => id), date },
});

let owner, driver, statement;
beforeEach(async () => {
  server.setTime('2027-01-08T01:00:00Z');
  ({ owner, driver } = await createCarrier(server));
  await owner.call(routes.setRemitter, { body: REMITTER });
  const account = {
    bankCode: '9900',
    branchCode: '108',
    accountNumber: '１２３４５',
    holderName: 'さとう　じゅん',
  };
  await driver.call(payeeRoutes.setProfile, buildProfileRequest(driver, account));
  statement = await createSentStatement(owner, driver, FULL_STATEMENT);
});

/** 120 spaces and CRLF, with each field's bytes written at its 1-based position. */
function buildRecord(fieldsByPosition) {
  const record = Buffer.from(`${' '.repeat(120)}\r\n`);
  for (const [position, bytes] of Object.entries(fieldsByPosition))
    record.write(bytes, Number(position) - 1, 'latin1');
  return record;
}

describe('the 全銀 file', () => {
  it('matches the layout byte by byte', async () => {
    const header = buildRecord({
      1: '1',
      2: '21',
      4: '0',
      5: '0012345678',
      15: '\xB6)\xD4\xCF\xC0\xDE', // ｶ)ﾔﾏﾀﾞ
      55: '0129',
      59: '0005',
      63: '\xD0\xC2\xCB\xDE\xBC\xD5-\xB4\xCC\xBC\xDE\xB4\xB2', // ﾐﾂﾋﾞｼﾕ-ｴﾌｼﾞｴｲ
      78: '001',
      81: '\xCE\xDD\xC3\xDD', // ﾎﾝﾃﾝ
      96: '2',
      97: '7654321',
    });
    const data = buildRecord({
      1: '2',
      2: '9900',
      6: '\xD5\xB3\xC1\xD6', // ﾕｳﾁﾖ
      21: '108',
      24: '\xB2\xC1\xBE\xDE\xDB\xCA\xC1', // ｲﾁｾﾞﾛﾊﾁ
      39: '0000',
      43: '1',
      44: '0012345',
      51: '\xBB\xC4\xB3 \xBC\xDE\xD5\xDD', // ｻﾄｳ ｼﾞﾕﾝ
      81: '0000321636',
      91: '0',
      92: '0000000000',
      102: '0000000000',
      112: '7',
    });
    const trailer = buildRecord({ 1: '8', 2: '000001', 8: '000000321636' });
    const { bytes } = await owner.call(routes.file, buildTransferRequest([statement]));
    expect(Buffer.from(bytes)).toEqual(Buffer.concat([header, data, trailer, buildRecord({ 1: '9' })]));
  });

  it('counts and totals each statement once in the trailer', async () => {
    const second = await createSentStatement(owner, driver);
    const { bytes } = await owner.call(routes.file, buildTransferRequest([statement, second, statement]));
    expect(Buffer.from(bytes.slice(3 * 122, 4 * 122))).toEqual(
      buildRecord({ 1: '8', 2: '000002', 8: '000000651636' }),
    );
  });

  it('reports a driver who has no bank account', async () => {
    const second = await createSentStatement(owner, await createDriver(server, owner));
    const { details } = await owner.callForError(routes.file, buildTransferRequest([statement, second]));
    expect(details).toEqual([{ field: 'statementIds.1', problem: 'bank_account_missing' }]);
  });

  it.each([
    ['a Sunday', '2027-01-31'],
    ['a national holiday', '2027-01-11'],
    ['31 December', '2027-12-31'],
    ['a past day', '2027-01-07'],
  ])('refuses %s as the transfer date', async (_, date) => {
    const { details } = await owner.callForError(routes.file, buildTransferRequest([statement], date));
    expect(details).toEqual([{ field: 'date', problem: 'bank_closed' }]);
  });

  it('stores its transfer date on each statement', async () => {
    await owner.call(routes.file, buildTransferRequest([statement], '2027-01-25'));
    expect((await owner.call(routes.pending)).statements).toMatchObject([{ transferDate: '2027-01-25' }]);
  });

  it('is proposed for the last banking day before the due date', async () => {
    expect((await owner.call(routes.pending)).proposedDate).toBe('2027-01-29');
  });
});

describe('a paid statement', () => {
  beforeEach(() => owner.call(routes.markPaid, buildTransferRequest([statement])));

  it('is no longer pending', async () => {
    expect((await owner.call(routes.pending)).statements).toEqual([]);
  });

  it('cannot enter another file', async () => {
    expect((await owner.callForError(routes.file, buildTransferRequest([statement]))).code).toBe(
      'wrong_state',
    );
  });

  it('cannot be voided', async () => {
    expect((await owner.callForError(statementRoutes.void, selectById(statement))).code).toBe(
      'statement_paid',
    );
  });

  it('is pending again after its payment is reversed', async () => {
    await owner.call(statementRoutes.reversePayment, selectById(statement));
    expect((await owner.call(routes.pending)).statements).toMatchObject([{ id: statement.id }]);
  });
});

describe("a driver's bank account", () => {
  it.each([
    ['佐藤 健', 'bank_name_not_kana'],
    ['サトウ＆ケン', 'bank_name_not_kana'],
    ['ガ'.repeat(16), 'bank_name_too_long:30'],
  ])('reports the name %s, which the file cannot carry', async (holderName, problem) => {
    const { details } = await driver.callForError(
      payeeRoutes.setProfile,
      buildProfileRequest(driver, { holderName }),
    );
    expect(details).toEqual([{ field: 'bankAccount.holderName', problem }]);
  });

  it('cannot be read by another driver', async () => {
    const colleague = await createDriver(server, owner);
    expect(
      (await colleague.callForError(payeeRoutes.profile, { params: { userId: driver.user.id } })).status,
    ).toBe(404);
  });

  it('cannot be changed by another driver', async () => {
    const colleague = await createDriver(server, owner);
    expect((await colleague.callForError(payeeRoutes.setProfile, buildProfileRequest(driver))).status).toBe(
      404,
    );
  });

  it('notifies the admin when the driver changes it', async () => {
    await driver.call(payeeRoutes.setProfile, buildProfileRequest(driver));
    expect((await owner.call(notificationRoutes.list)).items).toMatchObject([
      { type: 'driver_bank_account_changed' },
    ]);
  });
});

describe('the bank directory', () => {
  it.each(['三菱UFJ銀行', 'みつびしゆーえふじぇい', '０００５'])('finds a bank from %s', async (search) => {
    expect((await driver.call(bankRoutes.search, { query: { search } }))[0].code).toBe('0005');
  });

  it('finds a branch of one bank', async () => {
    const branches = await driver.call(bankRoutes.search, { query: { bankCode: '9900', search: '一〇八' } });
    expect(branches).toEqual([{ code: '108', name: '一〇八' }]);
  });
});
