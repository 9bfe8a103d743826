import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@hakobicho/domain/expenses/categories';
import { TAX_RATES, type TaxRate, UNTAXED } from '@hakobicho/domain/money';
import type { Option } from '../../components/Chips';
import { t, tCategory } from '../../i18n/messages/expenses';

export function getCategoryOptions(): Option<ExpenseCategory>[] {
  return EXPENSE_CATEGORIES.map((value) => ({ value, label: tCategory(value) }));
}

export function getTaxRateOptions(untaxedLabel = t('untaxed')): Option<TaxRate>[] {
  return TAX_RATES.map((value) => ({ value, label: value === UNTAXED ? untaxedLabel : `${value}%` }));
}
