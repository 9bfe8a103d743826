import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import type { RequestOf } from '@hakobicho/domain/contract/route';
import { QUESTIONS } from '@hakobicho/domain/contract/tax/answers';
import { assetRoutes } from '@hakobicho/domain/contract/tax/assets';
import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import { addMonths, getMonthPeriod } from '@hakobicho/domain/dates';
import { listYearMonths } from '@hakobicho/domain/tax/years';
import type { Actor } from '../actors';

export type AnswersInput = RequestOf<typeof taxRoutes.saveAnswers>['body'];

export const SAMPLE_FILER = {
  taxOfficeCode: '01123',
  etaxUserNumber: '0000111122223333',
  name: '山田 太郎',
  nameKana: 'ヤマダ タロウ',
  birthDate: '1985-05-01',
  postalCode: '1400002',
  address: '東京都品川区東品川1-2-3',
  isConfirmed: true,
};

const CLIENT = { name: '見本運送株式会社', address: '東京都千代田区見本町5' };

const ANNUAL_EXPENSES = [
  { category: 'vehicle_tax', vendor: '品川区', amount: 3800 },
  { category: 'toll', vendor: '首都高速道路', amount: 96_000 },
  { category: 'phone', vendor: '見本モバイル', amount: 72_000 },
  { category: 'insurance', vendor: 'みなと損害保険', amount: 156_000 },
  { category: 'repair', vendor: '見本モータース', amount: 88_000 },
  { category: 'supplies', vendor: '見本ホームセンター', amount: 45_000 },
  { category: 'garage', vendor: '見本駐車場', amount: 132_000 },
  { category: 'fuel', vendor: '見本石油', amount: 540_000 },
] as const;

/** A lone courier's year: sales of 5,280,000, expenses of 1,660,800, and a van of 1,320,000 bought in April 2025. */
export async function seedCourierYear(owner: Actor, year: number): Promise<void> {
  await owner.call(clientRoutes.create, { body: CLIENT });
  await owner.call(assetRoutes.create, {
    body: { name: '軽貨物自動車', cost: 1_320_000, acquiredOn: '2025-04-10' },
  });
  for (const month of listYearMonths(year)) {
    const dates = { workDate: getMonthPeriod(month).to, paidDate: getMonthPeriod(addMonths(month, 1)).from };
    await owner.call(incomeRoutes.create, {
      body: {
        ...dates,
        payer: CLIENT.name,
        gross: 440_000,
        deductions: [{ category: 'fees', amount: 44_000 }],
      },
    });
  }
  for (const expense of ANNUAL_EXPENSES)
    await owner.call(expenseRoutes.create, { body: { ...expense, date: `${year}-06-30` } });
}

/** Saves `answers`, with "don't know" for every other question. */
export async function answerInterview(owner: Actor, year: number, answers: AnswersInput = {}): Promise<void> {
  const unknownAnswers = Object.fromEntries(QUESTIONS.map((question) => [question, { choice: 'unknown' }]));
  await owner.call(taxRoutes.saveAnswers, {
    params: { year: String(year) },
    body: { ...unknownAnswers, ...answers },
  });
}
