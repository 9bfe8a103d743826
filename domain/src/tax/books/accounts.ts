import { CATEGORY_RULES, type ExpenseCategory } from '../../expenses/categories';
import type { Account, LedgerEntry } from '../../ledger/entry';

/** Accounts of the books carry their names on the tax forms (勘定科目). */
export type ExpenseAccount = NonNullable<(typeof CATEGORY_RULES)[ExpenseCategory]['taxLine']> | '減価償却費';

export const ASSET_ACCOUNTS = [
  '現金',
  '普通預金',
  '売掛金',
  '車両運搬具',
  '工具器具備品',
  '一括償却資産',
  '立替金',
  '事業主貸',
] as const;
export const LIABILITY_AND_EQUITY_ACCOUNTS = ['借入金', '未払金', '事業主借', '元入金'] as const;
export const REVENUE_ACCOUNTS = ['売上高', '雑収入'] as const;

/** In the order of the blue statement. */
export const EXPENSE_ACCOUNTS: readonly ExpenseAccount[] = [
  '租税公課',
  '旅費交通費',
  '通信費',
  '接待交際費',
  '損害保険料',
  '修繕費',
  '消耗品費',
  '減価償却費',
  '給料賃金',
  '外注工賃',
  '利子割引料',
  '地代家賃',
  '燃料費',
  'リース料',
  '支払手数料',
  '雑費',
];

export const BOOK_ACCOUNTS = [
  ...ASSET_ACCOUNTS,
  ...LIABILITY_AND_EQUITY_ACCOUNTS,
  ...REVENUE_ACCOUNTS,
  ...EXPENSE_ACCOUNTS,
  '専従者給与',
] as const;
export type BookAccount = (typeof BOOK_ACCOUNTS)[number];

const BOOK_ACCOUNT_BY_LEDGER_ACCOUNT: Record<Exclude<Account, ExpenseCategory>, BookAccount> = {
  sales: '売上高',
  other_income: '雑収入',
  receivable: '売掛金',
  payable: '未払金',
  pass_through: '立替金',
  fixed_asset: '工具器具備品',
  owner_drawings: '事業主貸',
  owner_funds: '事業主借',
};

export const isExpenseCategory = (account: Account): account is ExpenseCategory => account in CATEGORY_RULES;

export const isVehicleCost = (account: Account): boolean =>
  isExpenseCategory(account) && CATEGORY_RULES[account].vehicleShare;

export function isRevenueEntry({ credit }: Pick<LedgerEntry, 'credit'>): boolean {
  return credit === 'sales' || credit === 'other_income';
}

/** A category that is no business expense is the owner's own spending. */
export function toBookAccount(account: Account): BookAccount {
  return isExpenseCategory(account)
    ? (CATEGORY_RULES[account].taxLine ?? '事業主貸')
    : BOOK_ACCOUNT_BY_LEDGER_ACCOUNT[account];
}

const CREDIT_ACCOUNTS = new Set<BookAccount>([...LIABILITY_AND_EQUITY_ACCOUNTS, ...REVENUE_ACCOUNTS]);

/** 1 for an account that a debit increases, and -1 for one that a debit decreases. */
export const getDebitSign = (account: BookAccount): 1 | -1 => (CREDIT_ACCOUNTS.has(account) ? -1 : 1);
