import { STANDARD_RATE, type TaxRate, UNTAXED } from '../money';

interface CategoryRule {
  /** The line of the tax forms, or null for what is no business expense. */
  taxLine: string | null;
  taxed: boolean;
  /** Whether the vehicle's business share applies. */
  vehicleShare: boolean;
}

export const CATEGORY_RULES = {
  fuel: { taxLine: '燃料費', taxed: true, vehicleShare: true },
  toll: { taxLine: '旅費交通費', taxed: true, vehicleShare: false },
  parking: { taxLine: '旅費交通費', taxed: true, vehicleShare: false },
  travel: { taxLine: '旅費交通費', taxed: true, vehicleShare: false },
  repair: { taxLine: '修繕費', taxed: true, vehicleShare: true },
  lease: { taxLine: 'リース料', taxed: true, vehicleShare: true },
  garage: { taxLine: '地代家賃', taxed: true, vehicleShare: true },
  insurance: { taxLine: '損害保険料', taxed: false, vehicleShare: true },
  vehicle_tax: { taxLine: '租税公課', taxed: false, vehicleShare: true },
  interest: { taxLine: '利子割引料', taxed: false, vehicleShare: true },
  phone: { taxLine: '通信費', taxed: true, vehicleShare: false },
  supplies: { taxLine: '消耗品費', taxed: true, vehicleShare: false },
  outsourcing: { taxLine: '外注工賃', taxed: true, vehicleShare: false },
  fees: { taxLine: '支払手数料', taxed: true, vehicleShare: false },
  entertainment: { taxLine: '接待交際費', taxed: true, vehicleShare: false },
  cargo_insurance: { taxLine: '損害保険料', taxed: false, vehicleShare: false },
  taxes: { taxLine: '租税公課', taxed: false, vehicleShare: false },
  wages: { taxLine: '給料賃金', taxed: false, vehicleShare: false },
  other: { taxLine: '雑費', taxed: true, vehicleShare: false },
  social_insurance: { taxLine: null, taxed: false, vehicleShare: false },
  private: { taxLine: null, taxed: false, vehicleShare: false },
} as const satisfies Record<string, CategoryRule>;

export type ExpenseCategory = keyof typeof CATEGORY_RULES;
export const EXPENSE_CATEGORIES = Object.keys(CATEGORY_RULES) as [ExpenseCategory, ...ExpenseCategory[]];

export const ASSET_THRESHOLD = 100_000;

export function getDefaultTaxRate(category: ExpenseCategory): TaxRate {
  return CATEGORY_RULES[category].taxed ? STANDARD_RATE : UNTAXED;
}

export function isBusinessExpense(category: ExpenseCategory): boolean {
  return CATEGORY_RULES[category].taxLine !== null;
}

/** Whether to ask if a purchase is a lasting asset. Fuel or rent never is, whatever it costs. */
export function mayBeAsset(category: ExpenseCategory, amount: number): boolean {
  return amount >= ASSET_THRESHOLD && ['supplies', 'repair', 'other'].includes(category);
}
