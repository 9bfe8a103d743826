import type { BankAccount } from '../contract/monthEnd/bankAccounts';
import type { Day } from '../dates';
import { sumBy } from '../money';
import { toZenginName, ZENGIN_NAME_PATTERN } from './zenginName';

const RECORD_LENGTH = 120;
const INSTITUTION_NAME_LENGTH = 15;
const PAYEE_ACCOUNT_TYPES = { ordinary: '1', current: '2', savings: '4' };
const REMITTER_ACCOUNT_TYPES = { ordinary: '1', current: '2', savings: '9' };

export interface NamedAccount extends BankAccount {
  /** Readings of the bank and the branch. They may be empty: banks route by the codes. */
  bankKana: string;
  branchKana: string;
}

interface TransferBatch {
  remitterCode: string;
  remitterAccount: NamedAccount;
  date: Day;
  transfers: { account: NamedAccount; amount: number }[];
}

const formatDigits = (value: string | number, length: number): string => String(value).padStart(length, '0');

function formatHolderName(name: string, length: number): string {
  if (!ZENGIN_NAME_PATTERN.test(name) || name.length > length)
    throw new RangeError(`Expected holderName of at most ${length} Zengin characters`);
  return name.padEnd(length);
}

/** Truncates without separating a kana from its voicing mark. */
function formatInstitutionName(kana: string): string {
  const name = toZenginName(kana).replace(/[^0-9A-Z ｱ-ﾟ-]/g, '');
  const splitsVoicingMark = /[ﾞﾟ]/.test(name.charAt(INSTITUTION_NAME_LENGTH));
  return name.slice(0, INSTITUTION_NAME_LENGTH - (splitsVoicingMark ? 1 : 0)).padEnd(INSTITUTION_NAME_LENGTH);
}

function formatBranch({ bankCode, bankKana, branchCode, branchKana }: NamedAccount): string {
  return bankCode + formatInstitutionName(bankKana) + branchCode + formatInstitutionName(branchKana);
}

/** The text of a 総合振込 file. Every character is one byte in Shift_JIS. */
export function buildZenginText({ remitterCode, remitterAccount, date, transfers }: TransferBatch): string {
  const header = [
    '1', // データ区分
    '21', // 種別コード: 総合振込
    '0', // コード区分: JIS
    remitterCode,
    formatHolderName(remitterAccount.holderName, 40),
    date.slice(5).replace('-', ''),
    formatBranch(remitterAccount),
    REMITTER_ACCOUNT_TYPES[remitterAccount.accountType],
    formatDigits(remitterAccount.accountNumber, 7),
  ];
  const dataRecords = transfers.map(({ account, amount }) => [
    '2', // データ区分
    formatBranch(account),
    '0000', // 手形交換所番号
    PAYEE_ACCOUNT_TYPES[account.accountType],
    formatDigits(account.accountNumber, 7),
    formatHolderName(account.holderName, 30),
    formatDigits(amount, 10),
    '0', // 新規コード
    formatDigits(0, 20), // 顧客コード1, 2
    '7', // 振込指定区分: テレ振込
  ]);
  const totalAmount = sumBy(transfers, ({ amount }) => amount);
  const trailer = ['8', formatDigits(transfers.length, 6), formatDigits(totalAmount, 12)];
  const end = ['9'];
  return [header, ...dataRecords, trailer, end]
    .map((fields) => `${fields.join('').padEnd(RECORD_LENGTH)}\r\n`)
    .join('');
}
