import Big from 'big.js';
import type { Deduction, DeductionInput } from '../contract/monthEnd/deductions';
import type { ExpenseCategory } from '../expenses/categories';
import type { Account } from '../ledger/entry';
import { STANDARD_RATE, type TaxRate, UNTAXED } from '../money';

export const DEDUCTION_KINDS = ['royalty', 'lease', 'insurance', 'advance'] as const;
type DeductionKind = (typeof DEDUCTION_KINDS)[number];

interface DeductionRule {
  /** Printed on the statement. */
  label: string;
  taxRate: TaxRate;
  /** The account that the operator credits. */
  operatorAccount: Account;
  /** The category in the driver's own books. */
  driverCategory: ExpenseCategory;
}

export const DEDUCTION_RULES: Record<DeductionKind, DeductionRule> = {
  royalty: {
    label: 'ロイヤリティ',
    taxRate: STANDARD_RATE,
    operatorAccount: 'other_income',
    driverCategory: 'fees',
  },
  lease: {
    label: '車両リース料',
    taxRate: STANDARD_RATE,
    operatorAccount: 'other_income',
    driverCategory: 'lease',
  },
  insurance: {
    label: '保険料',
    taxRate: UNTAXED,
    operatorAccount: 'pass_through',
    driverCategory: 'insurance',
  },
  advance: {
    label: '前払金の返済',
    taxRate: UNTAXED,
    operatorAccount: 'owner_funds',
    driverCategory: 'private',
  },
};

/** Fills in the amount of each share of `netPay`, rounded down. */
export function resolveDeductions(deductions: readonly DeductionInput[], netPay: number): Deduction[] {
  return deductions.map((deduction) => ({
    ...deduction,
    amount:
      deduction.percent === null
        ? (deduction.amount ?? 0)
        : new Big(netPay).times(deduction.percent).div(100).round(0, Big.roundDown).toNumber(),
  }));
}

interface DeductionIdentity {
  kind: DeductionKind;
  note?: string;
}

/** The `deductions` whose kind and note match none of `excluded`. */
export function excludeDeductions<Item extends DeductionIdentity>(
  deductions: readonly Item[],
  excluded: readonly DeductionIdentity[],
): Item[] {
  return deductions.filter(
    ({ kind, note }) => !excluded.some((other) => other.kind === kind && other.note === note),
  );
}

/** The `previous` deductions that `current` has under another note. */
export function findRenamedDeductions<Item extends DeductionIdentity>(
  previous: readonly Item[],
  current: readonly DeductionInput[],
): Item[] {
  const added = excludeDeductions(current, previous).filter(({ isRecurring }) => isRecurring);
  return excludeDeductions(previous, current).filter(({ kind }) =>
    added.some((other) => other.kind === kind),
  );
}

export function formatDeduction(
  { kind, percent, note }: Deduction,
  label = DEDUCTION_RULES[kind].label,
): string {
  return [label, percent !== null && `${percent}%`, note].filter(Boolean).join(' ');
}
