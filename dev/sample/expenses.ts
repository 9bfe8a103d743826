import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { addDays, getDayInMonth, getMonthNumber, getToday, type Month } from '@hakobicho/domain/dates';
import { CATEGORY_RULES } from '@hakobicho/domain/expenses/categories';
import type { Sample } from './business';

const MONTHLY_EXPENSES = [
  { dayNumber: 1, vendor: '東品川パーキング', category: 'garage', amount: 22_000, variation: 0 },
  { dayNumber: 3, vendor: 'ENEOS 東品川SS', category: 'fuel', amount: 5200, variation: 130 },
  { dayNumber: 6, vendor: 'タイムズ 豊洲第3', category: 'parking', amount: 800, variation: 200 },
  { dayNumber: 10, vendor: '首都高速道路', category: 'toll', amount: 7920, variation: 0 },
  { dayNumber: 12, vendor: '出光 平和島SS', category: 'fuel', amount: 5600, variation: 170 },
  { dayNumber: 15, vendor: 'オートバックス', category: 'repair', amount: 4400, variation: 2200 },
  { dayNumber: 21, vendor: 'ENEOS 東品川SS', category: 'fuel', amount: 4900, variation: 210 },
  { dayNumber: 26, vendor: 'みなと損害保険', category: 'insurance', amount: 36_000, variation: 0 },
  { dayNumber: 27, vendor: '京浜オートリース', category: 'lease', amount: 85_800, variation: 0 },
  { dayNumber: 28, vendor: 'NTTドコモ', category: 'phone', amount: 7480, variation: 110 },
] as const;

export async function seedExpenses({ owner, vehicles }: Sample, month: Month): Promise<void> {
  for (const { dayNumber, vendor, category, amount, variation } of MONTHLY_EXPENSES) {
    const date = getDayInMonth(month, dayNumber);
    if (date > getToday()) return;
    const vehicleId = CATEGORY_RULES[category].vehicleShare ? vehicles[0].id : null;
    await owner.call(expenseRoutes.create, {
      body: { date, vendor, category, vehicleId, amount: amount + variation * (getMonthNumber(month) % 5) },
    });
  }
}

export async function seedPlatformIncome({ owner }: Sample, month: Month): Promise<void> {
  const workDate = getDayInMonth(month, 1);
  const paidDate = addDays(workDate, 5);
  const gross = 52_800 + 4400 * (getMonthNumber(month) % 4);
  await owner.call(incomeRoutes.create, {
    body: {
      payer: 'スポット配送アプリ',
      gross,
      deductions: [{ category: 'fees', amount: gross / 10 }],
      workDate,
      paidDate: paidDate <= getToday() ? paidDate : null,
    },
  });
}
