import { addMonths, getMonth, getToday } from '@hakobicho/domain/dates';
import type { Sample } from './business';
import { seedExpenses, seedPlatformIncome } from './expenses';
import { seedInvoices } from './invoices';
import { FIRST_MONTH } from './volumes';

export async function seedMoney(sample: Sample): Promise<void> {
  for (let month = FIRST_MONTH; month <= getMonth(getToday()); month = addMonths(month, 1)) {
    await seedInvoices(sample, month);
    await seedExpenses(sample, month);
    await seedPlatformIncome(sample, month);
  }
}
