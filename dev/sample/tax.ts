import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { assetRoutes } from '@hakobicho/domain/contract/tax/assets';
import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import type { Sample } from './business';

/** Prepares the owner's 2026 books and leaves the interview for the user to try. */
export async function seedTax({ owner, vehicles }: Sample): Promise<void> {
  await owner.call(assetRoutes.create, {
    body: { name: vehicles[0].model, cost: 1_320_000, acquiredOn: '2025-04-10' },
  });
  await owner.call(expenseRoutes.create, {
    body: {
      date: '2026-05-18',
      vendor: '京浜冷機',
      note: '車載用冷蔵庫',
      category: 'supplies',
      amount: 165_000,
      isAsset: true,
    },
  });
  await owner.call(expenseRoutes.create, {
    body: {
      date: '2026-04-30',
      vendor: '日本年金機構',
      note: '国民年金 1年前納',
      category: 'social_insurance',
      amount: 211_220,
    },
  });
  await owner.call(taxRoutes.saveAnswers, {
    params: { year: '2026' },
    body: { balances: { bank: { opening: 850_000, closing: 1_240_000 }, openingReceivable: 1_180_000 } },
  });
}
